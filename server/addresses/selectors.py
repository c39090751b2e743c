from dataclasses import dataclass
from decimal import Decimal

from django.db.models import QuerySet

from accounts.models import User
from addresses.errors import AddressNotFoundError
from addresses.models import AddressStatus, DigitalAddress
from geo.countries import get_country_name


@dataclass(frozen=True)
class PublicAddress:
    """Everything that a guest may see. The private columns are never selected for one."""

    code: str
    country_code: str
    lat: Decimal
    lng: Decimal
    label: str
    place_type: str

    @property
    def country_name(self) -> str:
        return get_country_name(self.country_code)


# Built at import, so that a lookup only adds its code filter.
PUBLIC_ROWS = DigitalAddress.objects.filter(status=AddressStatus.ACTIVE).values(
    "code", "country_code", "lat", "lng", "label", "place_type"
)


def get_public_address(code: str) -> PublicAddress:
    """Return the active address with the canonical `code`, or raise AddressNotFoundError."""
    try:
        return PublicAddress(**PUBLIC_ROWS.get(code=code))
    except DigitalAddress.DoesNotExist:
        raise AddressNotFoundError from None


def list_owned_addresses(owner: User) -> QuerySet[DigitalAddress]:
    return DigitalAddress.objects.filter(owner=owner).order_by("-created_at", "-id")
