from django.urls import reverse

from addresses.models import EDITABLE_FIELDS, DigitalAddress
from addresses.services import erase_owner_addresses
from addresses.tests.factories import NAIROBI, DigitalAddressFactory
from common.large_table_admin import CappedPaginator

LIST_URL = reverse("admin:addresses_digitaladdress_changelist")
FORM_DATA = {"label": "Shop", "place_type": "business"}


def build_url(action, *args):
    return reverse(f"admin:addresses_digitaladdress_{action}", args=args)


def search_addresses(client, term):
    return list(client.get(LIST_URL, {"q": term}).context["cl"].result_list)


def test_form_has_inputs_for_the_editable_fields_only(operator_client, address):
    response = operator_client.get(build_url("change", address.pk))

    assert tuple(response.context["adminform"].form.fields) == EDITABLE_FIELDS


def test_posted_fixed_fields_are_ignored(operator_client, address):
    forged_data = {"code": "KEZZZZ", "lat": "0", "status": "pending"}

    operator_client.post(build_url("change", address.pk), FORM_DATA | forged_data)

    assert DigitalAddress.objects.get(code="KE7H3Q", status="active", **NAIROBI).label == "Shop"


def test_erased_address_cannot_be_edited(operator_client, user, address):
    erase_owner_addresses(user)

    assert operator_client.post(build_url("change", address.pk), FORM_DATA).status_code == 403


def test_erased_address_can_be_viewed(operator_client, user, address):
    erase_owner_addresses(user)

    assert "Deleted account" in operator_client.get(build_url("change", address.pk)).text


def test_add_is_forbidden(operator_client):
    assert operator_client.get(build_url("add")).status_code == 403


def test_delete_is_forbidden(operator_client, address):
    assert operator_client.post(build_url("delete", address.pk), {"post": "yes"}).status_code == 403


def test_bulk_delete_does_not_exist(operator_client, pending_address):
    data = {"action": "delete_selected", "_selected_action": pending_address.pk, "post": "yes"}

    operator_client.post(LIST_URL, data)

    assert DigitalAddress.objects.get() == pending_address


def test_search_finds_a_code_as_typed(operator_client, address, pending_address):
    assert search_addresses(operator_client, " ke-7h3q ") == [address]


def test_search_finds_the_addresses_of_an_owner(operator_client, user, address):
    DigitalAddressFactory()

    assert search_addresses(operator_client, user.email.upper()) == [address]


def test_list_stops_counting_at_the_cap_and_says_so(operator_client, monkeypatch):
    monkeypatch.setattr(CappedPaginator, "max_count", 2)
    DigitalAddressFactory.create_batch(3)

    assert "The list stops at 2 entries" in operator_client.get(LIST_URL).text


def test_list_stays_newest_first_whatever_the_url_asks(operator_client, address, pending_address):
    response = operator_client.get(LIST_URL, {"o": "0"})

    assert list(response.context["cl"].result_list) == [pending_address, address]
