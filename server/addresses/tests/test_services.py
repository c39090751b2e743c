from decimal import Decimal
from unittest.mock import Mock

import pytest
from django.db import IntegrityError

from addresses import services
from addresses.errors import ClassFullError
from addresses.models import AddressStatus, DigitalAddress
from addresses.tests.factories import NAIROBI, DigitalAddressFactory
from addresses.tests.helpers import read_rows
from geo.countries import COUNTRY_DATA_VERSION
from geo.errors import NoCountryError


def create_address(owner, **overrides):
    defaults = {**NAIROBI, "address_class": "A", "label": "Home", "place_type": "home"}
    return services.create_address(owner=owner, status=AddressStatus.ACTIVE, **defaults | overrides)


@pytest.fixture
def queue_suffixes(monkeypatch):
    return lambda *suffixes: monkeypatch.setattr(
        "addresses.codes.draw_suffix", Mock(side_effect=suffixes)
    )


def test_prefix_is_the_country_of_the_pin(user):
    address = create_address(user, lat=Decimal("21.0245"), lng=Decimal("105.84117"))

    assert (address.code[:2], address.country_code) == ("VN", "VN")


def test_stores_the_country_data_version(user):
    create_address(user)

    assert DigitalAddress.objects.get().country_data_version == COUNTRY_DATA_VERSION


def test_refuses_a_pin_at_sea(user):
    with pytest.raises(NoCountryError):
        create_address(user, lat=Decimal(0), lng=Decimal(-30))


def test_one_pin_can_hold_several_codes(user):
    assert create_address(user).code != create_address(user).code


def test_tenth_attempt_can_succeed(user, address, queue_suffixes):
    queue_suffixes(*["7H3Q"] * 9, "2222")

    assert create_address(user).code == "KE2222"


def test_ten_collisions_mean_class_full(user, address, queue_suffixes):
    queue_suffixes(*["7H3Q"] * 10, "2222")

    with pytest.raises(ClassFullError):
        create_address(user)

    assert DigitalAddress.objects.count() == 1


def test_denied_words_do_not_count_as_collisions(user, queue_suffixes):
    queue_suffixes(*["FVCK"] * 20, "2222")

    assert create_address(user).code == "KE2222"


def test_other_integrity_errors_are_not_reported_as_class_full(user):
    with pytest.raises(IntegrityError, match="address_place_type_valid"):
        create_address(user, place_type="castle")


def test_erased_code_is_never_reissued(user, address, queue_suffixes):
    services.erase_owner_addresses(user)
    queue_suffixes("7H3Q", "2222")

    assert create_address(user).code == "KE2222"


def test_activation_makes_a_pending_address_active(pending_address):
    services.activate_address(pending_address.pk)

    assert DigitalAddress.objects.get().status == AddressStatus.ACTIVE


def test_repeated_activation_changes_nothing(address):
    expected_rows = read_rows()

    assert services.activate_address(address.pk) == address
    assert read_rows() == expected_rows


def test_release_deletes_a_pending_address(pending_address):
    assert services.release_address(pending_address.pk)
    assert read_rows() == []


def test_release_leaves_an_active_address(address):
    assert not services.release_address(address.pk)
    assert DigitalAddress.objects.get() == address


def test_erasure_wipes_text_and_owner_and_keeps_the_pin(user, address):
    services.erase_owner_addresses(user)

    stored = DigitalAddress.objects.get(code="KE7H3Q", **NAIROBI)
    assert (stored.owner, stored.label, stored.description, stored.contact_name) == (
        None,
        "",
        "",
        "",
    )


def test_erasure_leaves_no_timestamp(user, address):
    services.erase_owner_addresses(user)

    assert DigitalAddress.objects.get().updated_at == address.updated_at


def test_erasure_releases_pending_addresses(user, pending_address):
    services.erase_owner_addresses(user)

    assert read_rows() == []


def test_erasure_leaves_other_owners_alone(user):
    DigitalAddressFactory()
    expected_rows = read_rows()

    services.erase_owner_addresses(user)

    assert read_rows() == expected_rows
