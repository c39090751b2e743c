"""Every route that the proxy sends to the lookup server works with its reduced middleware."""

import sys

import pytest

from addresses.tests.factories import DigitalAddressFactory
from config.tests.production import load_production_settings


@pytest.fixture(autouse=True)
def use_lookup_middleware(settings):
    settings.MIDDLEWARE = load_production_settings("config.lookup_settings")["MIDDLEWARE"]
    del sys.modules["config.settings"]  # Other tests execute it with their own environment.


@pytest.fixture(autouse=True)
def address(user):
    return DigitalAddressFactory(code="KE7H3Q", owner=user)


@pytest.mark.parametrize("path", ["/addresses/KE7H3Q", "/addresses/mine", "/a/KE7H3Q"])
def test_address_is_served(user_client, path):
    assert "7H3Q" in user_client.get(path).text


def test_owner_edits_an_address(user_client):
    assert user_client.patch("/addresses/KE7H3Q", {"label": "Shop"}).json()["label"] == "Shop"


def test_unknown_code_gets_the_not_found_page(client):
    assert client.get("/a/KE0000").status_code == 404


def test_plain_http_is_redirected(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/addresses/KE7H3Q").url == "https://testserver/addresses/KE7H3Q"
