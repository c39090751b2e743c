import json

import pytest
from django.conf import settings

from addresses import codes
from addresses.errors import ClassFullError, InvalidCodeError

FIXTURE_PATH = settings.BASE_DIR.parent / "test" / "fixtures" / "address-codes.json"
FIXTURE = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))


@pytest.mark.parametrize("code", FIXTURE["valid"])
def test_accepts_valid_code(code):
    assert codes.is_valid_code(code)


@pytest.mark.parametrize("code", FIXTURE["invalid"])
def test_rejects_invalid_code(code):
    assert not codes.is_valid_code(code)


def test_parse_normalizes_pasted_text():
    assert codes.parse_code("\u202ake-7h\u200b3q\n") == "KE7H3Q"


def test_parse_does_not_guess_at_lookalike_letters():
    with pytest.raises(InvalidCodeError):
        codes.parse_code("KE7HOQ")


@pytest.mark.parametrize(("address_class", "length"), [("A", 6), ("B", 7), ("C", 9), ("D", 11)])
def test_drawn_code_has_the_length_of_its_class(address_class, length):
    code = codes.draw_code("KE", address_class)

    assert codes.is_valid_code(code)
    assert (code[:2], len(code)) == ("KE", length)


@pytest.mark.parametrize("code", ["KEFVCK", "KE7SEX", "KE5H1T", "SH1T42", "SEX123", "KEKKK2"])
def test_detects_denied_word(code):
    assert codes.contains_denied_word(code)


def test_ordinary_code_has_no_denied_word():
    assert not codes.contains_denied_word("KE7H3Q")


def test_draw_gives_up_when_every_suffix_is_denied(monkeypatch):
    monkeypatch.setattr(codes, "draw_suffix", lambda length: "FVCK")

    with pytest.raises(ClassFullError):
        codes.draw_code("KE", "A")
