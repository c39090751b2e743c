import pytest

from addresses.models import DigitalAddress
from addresses.tests.factories import DigitalAddressFactory
from addresses.tests.helpers import TABLE, execute_sql, execute_update, expect_refusal


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [
        ({"code": "KE7H3Q"}, "address_code_unique"),
        ({"code": "KE7H3Q", "status": "pending"}, "address_code_unique"),
        ({"code": "KE7h3q"}, "address_code_format"),
        ({"code": "KE7HOQ"}, "address_code_format"),
        ({"code": "KE7H3Q\n", "address_class": "B"}, "address_code_format"),
        ({"code": "KE7H3Q ", "address_class": "B"}, "address_code_format"),
        ({"code": "K17H3Q"}, "address_code_format"),
        ({"country_code": "UG"}, "address_prefix_matches_country"),
        ({"code": "KE7H3QA"}, "address_length_matches_class"),
        ({"code": "KE2222", "address_class": "E"}, "address_length_matches_class"),
        ({"lat": "90.000001"}, "address_lat_range"),
        ({"lng": "-180.000001"}, "address_lng_range"),
        ({"accuracy_m": -1}, "address_accuracy_range"),
        ({"status": "retired"}, "address_status_valid"),
    ],
    ids=str,
)
def test_insert_is_refused(address, values, constraint_name):
    with expect_refusal(match=constraint_name):
        DigitalAddressFactory(**values)


@pytest.mark.parametrize("column", ["lat", "lng", "accuracy_m"])
def test_nan_is_out_of_range(address, column):
    execute_sql(f"ALTER TABLE {TABLE} DISABLE TRIGGER USER")

    with expect_refusal(match="_range"):
        execute_update(address, {column: "NaN"})


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180), (0, 0)])
def test_limits_and_zero_are_valid_coordinates(db, lat, lng):
    DigitalAddressFactory(lat=lat, lng=lng)

    assert DigitalAddress.objects.values_list("lat", "lng").get() == (lat, lng)
