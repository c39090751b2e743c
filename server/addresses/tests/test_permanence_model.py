"""Layer 2: the model refuses on its own, with the triggers disabled."""

import pytest
from django.db.models import ProtectedError

from accounts.models import User
from accounts.tests.factories import UserFactory
from addresses.errors import ImmutableFieldError, PermanentAddressError
from addresses.models import AddressStatus, DigitalAddress
from addresses.services import activate_address, erase_owner_addresses
from addresses.tests.factories import DigitalAddressFactory
from addresses.tests.helpers import TABLE, execute_sql, parametrize_fixed_columns


@pytest.fixture(autouse=True)
def disable_triggers(db):
    """The rollback of the test's transaction enables them again."""
    execute_sql(f"ALTER TABLE {TABLE} DISABLE TRIGGER USER")


def save_change(address, change):
    for name, value in change.items():
        setattr(address, name, value)
    address.save()


@parametrize_fixed_columns
def test_save_names_the_changed_fixed_fields(address, change):
    with pytest.raises(ImmutableFieldError) as raised:
        save_change(address, change)

    assert raised.value.fields.keys() == change.keys()


def test_save_refuses_to_move_a_pending_pin(pending_address):
    with pytest.raises(ImmutableFieldError):
        save_change(pending_address, {"lat": 0})


def test_save_refuses_a_transfer(address):
    with pytest.raises(ImmutableFieldError):
        save_change(address, {"owner": UserFactory()})


def test_save_refuses_a_new_instance_with_an_existing_id(address):
    with pytest.raises(ImmutableFieldError):
        DigitalAddressFactory.build(id=address.pk, owner=address.owner).save()


def test_stale_instance_cannot_undo_an_activation(pending_address):
    activate_address(pending_address.pk)

    with pytest.raises(ImmutableFieldError):
        save_change(pending_address, {"label": "Shop"})


def test_stale_instance_cannot_restore_an_erased_owner(user, address):
    erase_owner_addresses(user)

    with pytest.raises(ImmutableFieldError):
        address.save()


def test_save_accepts_an_edit(address):
    save_change(address, {"label": "Shop"})

    assert DigitalAddress.objects.get().label == "Shop"


def test_save_accepts_clearing_the_owner(address):
    save_change(address, {"owner": None})

    assert DigitalAddress.objects.get().owner is None


def test_delete_refuses_an_active_address(address):
    with pytest.raises(PermanentAddressError):
        address.delete()


def test_delete_checks_the_stored_status(address):
    address.status = AddressStatus.PENDING

    with pytest.raises(PermanentAddressError):
        address.delete()


def test_user_deletion_does_not_cascade(user, address):
    with pytest.raises(ProtectedError):
        user.delete()


def test_bulk_user_deletion_does_not_cascade(address):
    with pytest.raises(ProtectedError):
        User.objects.all().delete()
