"""Resolves a pin to the country whose code becomes the permanent prefix."""

from dataclasses import dataclass
from decimal import Decimal
from importlib.metadata import version

from babel import Locale
from babel.numbers import get_territory_currencies

from geo.errors import NoCountryError
from geo.overrides import OVERRIDES, OVERRIDES_REVISION
from geo.time_zones import OPEN_SEA, ZONE_COUNTRIES, find_zone

COUNTRY_DATA_VERSION = (
    f"zones {version('timezonefinder-data')}, tzdata {version('tzdata')}, "
    f"overrides {OVERRIDES_REVISION}"
)
COUNTRY_NAMES: dict[str, str] = dict(Locale("en").territories)
FALLBACK_CURRENCY = "USD"


@dataclass(frozen=True)
class Country:
    code: str
    name: str
    currency: str


def resolve_country(lat: Decimal, lng: Decimal) -> Country:
    """Return the country at the pin, or raise NoCountryError outside all territorial waters."""
    code = _resolve_country_code(float(lat), float(lng))
    return Country(code=code, name=get_country_name(code), currency=get_currency(code))


def _resolve_country_code(lat: float, lng: float) -> str:
    zone = find_zone(lat, lng)
    for override in OVERRIDES:
        if override.matches(zone, lat, lng):
            return override.country_code
    if zone == OPEN_SEA:
        raise NoCountryError
    return ZONE_COUNTRIES[zone]


def get_country_name(country_code: str) -> str:
    """Return the English name, or the code itself, since a prefix can outlive its country."""
    return COUNTRY_NAMES.get(country_code, country_code)


def get_currency(country_code: str) -> str:
    """Return the legal tender, preferring the country's own: LSL in Lesotho, not ZAR."""
    currencies = get_territory_currencies(country_code)
    # An ISO 4217 code starts with the code of the country that issues it.
    national_currencies = [code for code in currencies if code.startswith(country_code)]
    return (national_currencies or currencies or [FALLBACK_CURRENCY])[0]
