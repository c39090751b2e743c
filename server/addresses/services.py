"""Every write to an address."""

from collections.abc import Mapping
from decimal import Decimal

from django.db import IntegrityError, transaction
from psycopg.errors import UniqueViolation

from accounts.models import User
from addresses.codes import draw_code
from addresses.errors import AddressNotFoundError, ClassFullError
from addresses.models import UNIQUE_CODE_CONSTRAINT, AddressStatus, DigitalAddress
from geo.countries import COUNTRY_DATA_VERSION, resolve_country

MAX_ALLOCATION_ATTEMPTS = 10


def create_address(
    *,
    owner: User,
    status: AddressStatus,
    lat: Decimal,
    lng: Decimal,
    address_class: str,
    label: str,
    place_type: str,
    accuracy_m: float | None = None,
    description: str = "",
    contact_name: str = "",
) -> DigitalAddress:
    """Allocate a random code in the pin's country, or raise NoCountryError or ClassFullError."""
    country = resolve_country(lat, lng)
    for _ in range(MAX_ALLOCATION_ATTEMPTS):
        try:
            # The savepoint keeps the caller's transaction usable after a collision.
            with transaction.atomic():
                return DigitalAddress.objects.create(
                    code=draw_code(country.code, address_class),
                    owner=owner,
                    status=status,
                    country_code=country.code,
                    country_data_version=COUNTRY_DATA_VERSION,
                    address_class=address_class,
                    lat=lat,
                    lng=lng,
                    accuracy_m=accuracy_m,
                    label=label,
                    place_type=place_type,
                    description=description,
                    contact_name=contact_name,
                )
        except IntegrityError as error:
            if not _is_code_collision(error):
                raise
    raise ClassFullError


def _is_code_collision(error: IntegrityError) -> bool:
    cause = error.__cause__
    return (
        isinstance(cause, UniqueViolation) and cause.diag.constraint_name == UNIQUE_CODE_CONSTRAINT
    )


@transaction.atomic
def activate_address(address_id: int) -> DigitalAddress | None:
    """Make the address permanent and return it, or return None if it has been released."""
    address = DigitalAddress.objects.select_for_update().filter(pk=address_id).first()
    if address is not None and address.status == AddressStatus.PENDING:
        address.status = AddressStatus.ACTIVE
        address.save(update_fields=["status", "updated_at"])
    return address


@transaction.atomic
def release_address(address_id: int) -> bool:
    """Delete a pending address. Return False if it is active or already released."""
    address = DigitalAddress.objects.select_for_update().filter(pk=address_id).first()
    if address is None or address.status == AddressStatus.ACTIVE:
        return False
    address.delete()
    return True


@transaction.atomic
def update_address_details(*, owner: User, code: str, details: Mapping[str, str]) -> DigitalAddress:
    """Write the entries of `details`, keyed by field name, that differ from the stored values."""
    # The lock rechecks `owner`, so an edit cannot restore text that an erasure has just wiped.
    address = DigitalAddress.objects.select_for_update().filter(code=code, owner=owner).first()
    if address is None:
        raise AddressNotFoundError
    changes = {name: value for name, value in details.items() if getattr(address, name) != value}
    for name, value in changes.items():
        setattr(address, name, value)
    if changes:
        address.save(update_fields=[*changes, "updated_at"])
    return address


@transaction.atomic
def erase_owner_addresses(owner: User) -> None:
    """Release the pending addresses of `owner`; wipe and detach the active ones."""
    addresses = DigitalAddress.objects.filter(owner=owner)
    for address_id in addresses.filter(status=AddressStatus.PENDING).values_list("pk", flat=True):
        release_address(address_id)
    # updated_at stays: one shared timestamp would reveal which pins had the same owner.
    addresses.update(owner=None, label="", description="", contact_name="")
