from unittest.mock import ANY

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from addresses.models import DigitalAddress
from addresses.tests.factories import DigitalAddressFactory
from addresses.tests.helpers import read_rows

URL = "/addresses/KE7H3Q"


def capture_queries(function):
    with CaptureQueriesContext(connection) as context:
        function()
    return [query["sql"] for query in context.captured_queries]


def test_list_requires_a_login(api_client):
    assert api_client.get("/addresses/mine").status_code == 401


def test_list_has_the_private_fields(user_client, address):
    assert user_client.get("/addresses/mine").json() == [
        {
            "code": "KE7H3Q",
            "countryCode": "KE",
            "countryName": "Kenya",
            "lat": -1.286389,
            "lng": 36.817223,
            "label": "Home, blue gate",
            "placeType": "home",
            "addressClass": "A",
            "accuracyM": 8.0,
            "description": "Second floor, above the bakery",
            "contactName": "Amina",
            "status": "active",
            "createdAt": ANY,
            "updatedAt": ANY,
        }
    ]


def test_list_has_own_addresses_newest_first(user_client, address, pending_address):
    DigitalAddressFactory()

    entries = user_client.get("/addresses/mine").json()

    assert [entry["code"] for entry in entries] == ["KE9P2D", "KE7H3Q"]


def test_list_query_count_is_the_same_at_1_and_500_entries(user_client, user, address):
    expected_count = len(capture_queries(lambda: user_client.get("/addresses/mine")))
    DigitalAddress.objects.bulk_create(DigitalAddressFactory.build_batch(499, owner=user))

    assert len(capture_queries(lambda: user_client.get("/addresses/mine"))) == expected_count


def test_edit_stores_the_four_fields(user_client, address):
    details = {"label": "Shop", "placeType": "business", "description": "", "contactName": "Juma"}

    response = user_client.patch(URL, details)

    assert details.items() <= response.json().items()
    assert user_client.get("/addresses/mine").json() == [response.json()]


def test_edit_writes_only_the_changed_columns(user_client, address):
    queries = capture_queries(
        lambda: user_client.patch(URL, {"label": "Shop", "placeType": "home"})
    )

    (update,) = (sql for sql in queries if sql.startswith('UPDATE "addresses_'))
    columns = [field.column for field in address._meta.fields if f'"{field.column}" =' in update]
    assert columns == ["id", "label", "updated_at"]


def test_edit_without_a_change_writes_nothing(user_client, address):
    expected_rows = read_rows()

    assert user_client.patch(URL, {"label": address.label}).status_code == 200
    assert read_rows() == expected_rows


def test_pending_address_can_be_edited(user_client, pending_address):
    assert user_client.patch("/addresses/KE9P2D", {"label": "Shop"}).json()["label"] == "Shop"


def test_label_length_is_counted_in_code_points(user_client, address):
    assert user_client.patch(URL, {"label": "🏠" * 60}).json()["label"] == "🏠" * 60


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("label", " "),
        ("label", None),
        ("label", "x" * 61),
        ("label", "a\x00b"),
        ("placeType", "castle"),
        ("description", "x" * 301),
        ("contactName", "x" * 61),
        ("nickname", "unknown field"),
    ],
)
def test_edit_names_the_invalid_field(user_client, address, name, value):
    error = user_client.patch(URL, {name: value}).json()["error"]

    assert (error["code"], list(error["fields"])) == ("validation_error", [name])


@pytest.mark.parametrize("body", ["null", "5", '["lat"]'])
def test_edit_body_must_be_an_object(user_client, address, body):
    assert user_client.patch(URL, body, content_type="application/json").status_code == 400


def test_edit_requires_a_login(api_client, address):
    assert api_client.patch(URL, {"label": "Shop"}).status_code == 401


def test_edit_by_another_user_is_not_found(create_client, address):
    response = create_client(UserFactory()).patch(URL, {"label": "Shop"})

    assert (response.status_code, response.json()["error"]["code"]) == (404, "address_not_found")
