import pytest
from rest_framework.exceptions import ValidationError

from common.serializers import UserTextField

HOUSE_EMOJI = "\U0001f3e0"


def test_length_counts_code_points_after_trimming():
    field = UserTextField(max_length=3)

    assert field.run_validation(f" {HOUSE_EMOJI * 3} ") == HOUSE_EMOJI * 3


@pytest.mark.parametrize(
    "value", [HOUSE_EMOJI * 4, "a\x00", "\ud83c", "", " \n", "\u200b\u202a", 12, None], ids=ascii
)
def test_invalid_text_is_refused(value):
    with pytest.raises(ValidationError):
        UserTextField(max_length=3).run_validation(value)


def test_invisible_optional_text_becomes_empty():
    assert UserTextField(allow_blank=True).run_validation("\u200b") == ""


def test_line_break_becomes_a_space():
    assert UserTextField().run_validation("Blue\r\ngate") == "Blue gate"


def test_multiline_text_keeps_line_breaks():
    assert UserTextField(multiline=True).run_validation("Blue\ngate") == "Blue\ngate"
