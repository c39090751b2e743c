import json
from decimal import Decimal

import pytest
from django.conf import settings

from payments.money import CURRENCY_EXPONENTS, convert_to_minor_units, format_amount

EXPONENT_FIXTURE_PATH = settings.BASE_DIR.parent / "test/fixtures/currency-exponents.json"


def test_exponents_match_those_of_the_app():
    listed_exponents = json.loads(EXPONENT_FIXTURE_PATH.read_text())

    expected = dict.fromkeys(CURRENCY_EXPONENTS, 2) | listed_exponents

    assert expected == CURRENCY_EXPONENTS


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [("19.99", "USD", 1999), ("75000.00", "UGX", 75_000), ("6.25", "KWD", 6250)],
)
def test_major_units_convert_by_the_currency_exponent(amount, currency, expected):
    assert convert_to_minor_units(Decimal(amount), currency) == expected


def test_fraction_of_a_minor_unit_is_rejected():
    with pytest.raises(ValueError, match="UGX"):
        convert_to_minor_units(Decimal("10.50"), "UGX")


@pytest.mark.parametrize(
    ("amount_minor", "currency", "expected"),
    [
        (1999, "USD", "USD 19.99"),
        (150, "USD", "USD 1.50"),
        (250_000, "KES", "KES 2,500"),
        (75_000, "UGX", "UGX 75,000"),
        (6250, "KWD", "KWD 6.250"),
    ],
)
def test_amount_is_formatted_in_major_units(amount_minor, currency, expected):
    assert format_amount(amount_minor, currency) == expected
