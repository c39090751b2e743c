import re
from html import unescape
from pathlib import Path
from unittest.mock import Mock

import pytest
from django.contrib.staticfiles import finders
from django.db import OperationalError

from addresses.models import AddressStatus
from addresses.services import erase_owner_addresses
from addresses.tests.factories import DigitalAddressFactory

pytestmark = pytest.mark.django_db

URL = "/a/KE7H3Q"


def create_address(**values):
    return DigitalAddressFactory(code="KE7H3Q", **values)


def list_links(response):
    return [unescape(url) for url in re.findall(r'<a [^>]*href="([^"]*)"', response.text)]


@pytest.mark.parametrize(
    "expected", ["KE7H3Q", "Home, blue gate", "Bus stop · Kenya", "-1.286389, 36.817223"]
)
def test_shows_the_public_fields(client, expected):
    create_address(place_type="bus_stop")

    assert expected in client.get(URL).text


def test_hides_the_private_fields(client):
    address = create_address(description="Above the bakery", contact_name="Amina")

    page = client.get(URL).text

    assert [text for text in ("bakery", "Amina", address.owner.email) if text in page] == []


def test_zero_coordinate_has_six_decimals(client):
    create_address(lat=0)

    assert "0.000000, 36.817223" in client.get(URL).text


def test_escapes_the_label(client):
    create_address(label='"><script>alert(1)</script>')

    page = client.get(URL).text

    assert "&quot;&gt;&lt;script&gt;" in page
    assert "<script" not in page


def test_erased_address_has_its_code_as_heading(client):
    erase_owner_addresses(create_address().owner)

    assert "<h1><bdi>KE7H3Q</bdi></h1>" in client.get(URL).text


def test_accepts_a_code_as_typed(client):
    create_address()

    assert client.get("/a/ke-7h3q").text == client.get(URL).text


@pytest.mark.parametrize(
    ("user_agent", "expected"),
    [
        ("Linux; Android 15", "geo:0,0?q=-1.286389,36.817223(A%20%26%20B%20%28%232%29)"),
        ("iPhone", "https://maps.apple.com/?ll=-1.286389%2C36.817223&q=A%20%26%20B%20%28%232%29"),
        ("Windows", "https://www.google.com/maps/search/?api=1&query=-1.286389%2C36.817223"),
    ],
)
def test_links_to_the_maps_app_of_the_platform(client, user_agent, expected):
    create_address(label="A & B (#2)")

    response = client.get(URL, headers={"User-Agent": user_agent})

    assert list_links(response) == [expected, "pinstead://a/KE7H3Q", "/a/KE7H3Q/plate.png"]


def test_link_preview_is_the_plate(client):
    create_address()

    assert 'og:image" content="https://pinstead.test/a/KE7H3Q/plate.png"' in client.get(URL).text


def test_loads_only_its_own_static_files(client):
    create_address()

    urls = re.findall(r'<(?:link|img|script)[^>]* (?:href|src)="([^"]*)"', client.get(URL).text)

    assert set(urls) == {"/static/sharing/logo.svg", "/static/sharing/page.css"}


def test_html_and_css_are_under_15_kb(client):
    DigitalAddressFactory(code="KE3C8RN5K2A", address_class="D", label="🏠" * 60)
    stylesheet = Path(finders.find("sharing/page.css")).read_bytes()

    assert len(client.get("/a/KE3C8RN5K2A").content) + len(stylesheet) < 15_000


@pytest.mark.parametrize("url", [URL, "/a/KE0000", "/a/US12"])
def test_page_is_not_indexed_or_cached(client, url):
    create_address()

    response = client.get(url)

    assert '<meta name="robots" content="noindex">' in response.text
    assert response["Cache-Control"] == "private, no-cache"


@pytest.mark.parametrize("url", [URL, "/a/KE0000"], ids=["pending", "unissued"])
def test_inactive_code_gets_the_not_found_page(client, url):
    create_address(status=AddressStatus.PENDING)

    response = client.get(url)

    assert response.status_code == 404
    assert "No address with this code" in response.text


def test_malformed_code_is_offered_for_correction_as_text(client):
    response = client.get('/a/"><b>KE')

    assert response.status_code == 400
    assert 'value="&quot;&gt;&lt;b&gt;KE"' in response.text


def test_search_form_leads_to_the_page(client):
    assert client.get("/a", {"code": " ke 7h3q "})["Location"] == URL


def test_search_form_explains_a_malformed_code(client):
    assert "2 country letters" in client.get("/a", {"code": "US12"}).text


@pytest.mark.parametrize("url", [URL, f"{URL}/plate.png"])
def test_shares_the_rate_limit_of_the_api(client, settings, url):
    settings.RATE_LIMIT_LOOKUP = "1/hour"
    client.get("/addresses/KE7H3Q")

    response = client.get(url)

    assert response.status_code == 429
    assert "Too many searches" in response.text
    assert int(response["Retry-After"]) > 0


def test_database_outage_gets_a_page(client, monkeypatch):
    monkeypatch.setattr("sharing.views.get_public_address", Mock(side_effect=OperationalError))

    response = client.get(URL)

    assert (response.status_code, list_links(response)) == (503, [URL])
