import pytest
from rest_framework.exceptions import ValidationError

from geo.fields import LatitudeField, LongitudeField


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (-1.286389, "-1.286389"),
        (-1.28638949, "-1.286389"),
        (1.2863896, "1.286390"),
        (0, "0.000000"),
        (-0.0000004, "0.000000"),
        (1e-05, "0.000010"),
        (-90, "-90.000000"),
    ],
)
def test_rounds_to_six_places(value, expected):
    assert str(LatitudeField().run_validation(value)) == expected


@pytest.mark.parametrize(
    "value",
    [90.000001, -91, 1e308, 10**400, "nan", "inf", "1e999", "", "north", True, None, [1]],
    ids=lambda value: repr(value)[:12],
)
def test_rejects_latitude(value):
    with pytest.raises(ValidationError):
        LatitudeField().run_validation(value)


def test_longitude_is_not_wrapped():
    with pytest.raises(ValidationError):
        LongitudeField().run_validation(396.817223)
