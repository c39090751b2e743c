from io import BytesIO
from unittest.mock import Mock

import pytest
import zxingcpp
from django.core.files.storage import InMemoryStorage
from PIL import Image

from addresses.models import AddressStatus
from addresses.tests.factories import DigitalAddressFactory
from sharing import plates

pytestmark = pytest.mark.django_db

URL = "/a/KE7H3Q/plate.png"


@pytest.fixture(autouse=True)
def storage(monkeypatch):
    storage = InMemoryStorage()
    monkeypatch.setattr(plates, "default_storage", storage)
    return storage


def decode_qr_code(content, scale=1.0):
    image = Image.open(BytesIO(content))
    image.thumbnail((image.width * scale, image.height * scale))
    return zxingcpp.read_barcode(image).text


@pytest.mark.parametrize("scale", [1.0, 0.15], ids=["print", "phone"])
@pytest.mark.parametrize(("code", "address_class"), [("KE7H3Q", "A"), ("KE3C8RN5K2A", "D")])
def test_qr_code_decodes_to_the_link(client, code, address_class, scale):
    DigitalAddressFactory(code=code, address_class=address_class)

    response = client.get(f"/a/{code}/plate.png")

    assert decode_qr_code(response.content, scale) == f"https://pinstead.test/a/{code}"


def test_is_a_png_at_300_dpi(client):
    DigitalAddressFactory(code="KE7H3Q")

    response = client.get(URL)

    assert response["Content-Type"] == "image/png"
    assert Image.open(BytesIO(response.content)).info["dpi"] == pytest.approx((300, 300), abs=0.01)


def test_uses_only_the_brand_colors():
    image = Image.open(BytesIO(plates.draw_plate("KE7H3Q"))).convert("RGB")

    colors = {"#{:02X}{:02X}{:02X}".format(*color) for _, color in image.getcolors()}

    assert colors == {plates.NAVY, plates.AMBER, plates.SLATE, plates.WHITE}


def test_second_request_is_served_from_storage(client, monkeypatch):
    DigitalAddressFactory(code="KE7H3Q")
    expected = client.get(URL).content
    monkeypatch.setattr(plates, "draw_plate", Mock(side_effect=AssertionError))

    assert client.get("/a/ke-7h3q/plate.png").content == expected


def test_new_public_url_gets_a_new_plate(client, settings):
    DigitalAddressFactory(code="KE7H3Q")
    client.get(URL)
    settings.PUBLIC_URL = "https://new.pinstead.test"

    assert decode_qr_code(client.get(URL).content) == "https://new.pinstead.test/a/KE7H3Q"


def test_pending_code_has_no_plate(client, storage):
    DigitalAddressFactory(code="KE7H3Q", status=AddressStatus.PENDING)

    assert client.get(URL).status_code == 404
    assert not storage.exists("plates")
