"""Each test forces one interleaving: the second write waits on the uncommitted first one."""

from functools import partial
from unittest.mock import Mock

import pytest
from django.db import IntegrityError
from django.urls import reverse

from addresses import services
from addresses.errors import AddressNotFoundError
from addresses.models import AddressStatus, DigitalAddress
from addresses.tests.factories import NAIROBI
from addresses.tests.helpers import read_rows, run_overlapping

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def activate(pending_address):
    return partial(services.activate_address, pending_address.pk)


@pytest.fixture
def release(pending_address):
    return partial(services.release_address, pending_address.pk)


@pytest.fixture
def edit(user, pending_address):
    return partial(
        services.update_address_details, owner=user, code="KE9P2D", details={"label": "Shop"}
    )


@pytest.fixture
def erase(user):
    return partial(services.erase_owner_addresses, user)


def get_active_address():
    return DigitalAddress.objects.get(code="KE9P2D", status=AddressStatus.ACTIVE, **NAIROBI)


def test_release_during_activation_keeps_the_code(activate, release):
    assert run_overlapping(activate, release) is False
    assert get_active_address()


def test_activation_during_release_reports_the_loss(activate, release):
    assert run_overlapping(release, activate) is None
    assert read_rows() == []


def test_edit_during_activation_keeps_both(activate, edit):
    run_overlapping(activate, edit)

    assert get_active_address().label == "Shop"


def test_activation_during_edit_keeps_both(activate, edit):
    run_overlapping(edit, activate)

    assert get_active_address().label == "Shop"


def test_unlocked_save_during_activation_is_refused(activate, pending_address):
    with pytest.raises(IntegrityError, match="permanent"):
        run_overlapping(activate, pending_address.save)

    assert get_active_address()


def test_unlocked_delete_during_activation_is_refused(activate, pending_address):
    with pytest.raises(IntegrityError, match="permanent"):
        run_overlapping(activate, pending_address.delete)

    assert get_active_address()


def test_erasure_during_activation_keeps_the_code(activate, erase):
    run_overlapping(activate, erase)

    assert get_active_address().label == ""


def test_edit_during_erasure_leaves_no_text(activate, edit, erase):
    activate()

    with pytest.raises(AddressNotFoundError):
        run_overlapping(erase, edit)

    assert get_active_address().label == ""


def test_admin_edit_during_erasure_leaves_no_text(activate, erase, operator_client):
    url = reverse("admin:addresses_digitaladdress_change", args=[activate().pk])
    submit_form = partial(operator_client.post, url, {"label": "Shop", "place_type": "home"})

    assert run_overlapping(erase, submit_form).status_code == 403
    assert get_active_address().label == ""


def test_erasure_during_edit_leaves_no_text(activate, edit, erase):
    activate()

    run_overlapping(edit, erase)

    assert get_active_address().label == ""


def test_concurrent_draws_of_one_suffix_yield_two_codes(user, monkeypatch):
    monkeypatch.setattr("addresses.codes.draw_suffix", Mock(side_effect=["2222", "2222", "3333"]))
    create = partial(
        services.create_address,
        owner=user,
        status=AddressStatus.ACTIVE,
        address_class="A",
        label="Home",
        place_type="home",
        **NAIROBI,
    )

    run_overlapping(create, create)

    assert [row["code"] for row in read_rows()] == ["KE2222", "KE3333"]
