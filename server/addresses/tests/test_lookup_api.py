from urllib.parse import quote

import pytest

from addresses.tests.factories import DigitalAddressFactory


def test_guest_sees_only_the_public_fields(api_client, address):
    response = api_client.get("/addresses/KE7H3Q")

    assert response.json() == {
        "code": "KE7H3Q",
        "countryCode": "KE",
        "countryName": "Kenya",
        "lat": -1.286389,
        "lng": 36.817223,
        "label": "Home, blue gate",
        "placeType": "home",
    }


def test_owner_gets_the_same_lookup_as_a_guest(api_client, user_client, address):
    url = "/addresses/KE7H3Q"

    assert user_client.get(url).json() == api_client.get(url).json()


@pytest.mark.parametrize("text", ["ke7h3q", "ke-7h3q", " KE 7H3Q\n", "KE\u0667H\u0663Q"])
def test_lookup_normalizes_the_code(api_client, address, text):
    assert api_client.get(f"/addresses/{quote(text)}").json()["code"] == "KE7H3Q"


@pytest.mark.parametrize("code", ["KE0000", "KE9P2D"], ids=["unissued", "pending"])
def test_inactive_code_is_not_found(api_client, pending_address, code):
    response = api_client.get(f"/addresses/{code}")

    assert response.status_code == 404
    assert response.json()["error"] == {
        "code": "address_not_found",
        "message": "No address with this code",
    }


@pytest.mark.parametrize("text", ["US12", "KE7H3QAB", "KE7HOQ", "KE7H%003Q", "%FF"])
def test_malformed_code_is_refused_without_a_query(api_client, text):
    response = api_client.get(f"/addresses/{text}")

    assert (response.status_code, response.json()["error"]["code"]) == (400, "invalid_code")


def test_lookup_ignores_an_invalid_token(api_client, address):
    api_client.credentials(HTTP_AUTHORIZATION="Bearer expired")

    assert api_client.get("/addresses/KE7H3Q").status_code == 200


def test_lookup_is_one_query_even_with_a_token(user_client, address, django_assert_num_queries):
    with django_assert_num_queries(1):
        user_client.get("/addresses/KE7H3Q")


def test_lookup_is_rate_limited(api_client, address, settings):
    settings.RATE_LIMIT_LOOKUP = "1/hour"
    api_client.get("/addresses/KE0000")

    assert api_client.get("/addresses/KE7H3Q").status_code == 429


def test_country_is_the_stored_one_whatever_the_pin_resolves_to(api_client, db):
    DigitalAddressFactory(code="UG7H3Q")

    assert api_client.get("/addresses/UG7H3Q").json()["countryName"] == "Uganda"
