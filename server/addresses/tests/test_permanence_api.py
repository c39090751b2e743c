"""Layer 1: the API refuses before the model or the database is asked."""

import pytest

from addresses.tests.helpers import read_rows

URL = "/addresses/KE7H3Q"
FIXED_FIELD_NAMES = (
    *("code", "lat", "lng", "countryCode", "countryName", "class", "addressClass", "accuracyM"),
    *("status", "createdAt", "updatedAt", "id", "owner", "ownerId", "country_code"),
)


@pytest.mark.parametrize("name", FIXED_FIELD_NAMES)
def test_patch_names_the_fixed_field(user_client, address, name):
    response = user_client.patch(URL, {name: "1"})

    error = response.json()["error"]
    assert response.status_code == 400
    assert (error["code"], list(error["fields"])) == ("immutable_field", [name])


def test_patch_with_a_fixed_field_applies_nothing(user_client, address):
    expected_rows = read_rows()

    user_client.patch(URL, {"label": "Moved", "lat": 0})

    assert read_rows() == expected_rows


def test_patch_refuses_a_fixed_field_with_its_current_value(user_client, address):
    assert user_client.patch(URL, {"code": "KE7H3Q"}).json()["error"]["code"] == "immutable_field"


def test_patch_cannot_activate_a_pending_address(user_client, pending_address):
    response = user_client.patch("/addresses/KE9P2D", {"status": "active"})

    assert response.json()["error"]["code"] == "immutable_field"


@pytest.mark.parametrize("method", ["PUT", "DELETE", "POST"])
def test_other_write_methods_do_not_exist(user_client, address, method):
    assert user_client.generic(method, URL).status_code == 405
