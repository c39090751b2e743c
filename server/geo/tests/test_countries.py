import csv
from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from pathlib import Path

import pytest

from geo import countries
from geo.countries import COUNTRY_NAMES, get_country_name, get_currency, resolve_country
from geo.errors import NoCountryError
from geo.overrides import OVERRIDES
from geo.time_zones import FINDER, ZONE_COUNTRIES

# Rows are from GeoNames (CC BY 4.0) or model-labelled, as their source column says.
with (Path(__file__).parent / "country_cases.csv").open(encoding="utf-8") as cases_file:
    CASES = list(csv.DictReader(cases_file))

# One model-labelled point inside each override: (lat, lng, expected country).
OVERRIDE_CASES = {
    "Antarctica": (-63.3969, -56.9981, "AQ"),
    "Northern Vietnam": (21.0245, 105.84117, "VN"),
    "West Bank": (32.1537, 35.2758, "PS"),
    "Kosovo": (42.6629, 21.1655, "XK"),
    "Jan Mayen": (70.9221, -8.7187, "SJ"),
    "Guantánamo Bay": (19.9175, -75.1392, "CU"),
    "Johnston Atoll": (16.729, -169.534, "UM"),
    "Kure Atoll": (28.3925, -178.2936, "US"),
    "Heard Island and McDonald Islands": (-53.1, 73.5, "HM"),
    "Bouvet Island": (-54.42, 3.36, "BV"),
    "Cocos Island": (5.56, -87.03, "CR"),
    "Palmyra Atoll": (5.883, -162.08, "UM"),
}


def resolve_code(lat, lng):
    """Return the country code, or "" at sea, as country_cases.csv does."""
    try:
        return resolve_country(Decimal(str(lat)), Decimal(str(lng))).code
    except NoCountryError:
        return ""


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_resolves_case(case):
    assert resolve_code(case["lat"], case["lng"]) == case["expected_country"]


@pytest.mark.parametrize("override", OVERRIDES, ids=lambda override: override.name)
def test_override_assigns_its_country(override):
    lat, lng, expected = OVERRIDE_CASES[override.name]

    assert resolve_code(lat, lng) == expected


@pytest.mark.parametrize("override", OVERRIDES, ids=lambda override: override.name)
def test_override_is_still_necessary(override, monkeypatch):
    lat, lng, expected = OVERRIDE_CASES[override.name]
    monkeypatch.setattr(countries, "OVERRIDES", ())

    assert resolve_code(lat, lng) != expected


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(15.2448, 104.8473, "TH", id="Ubon Ratchathani"),
        pytest.param(17.3920, 104.7696, "TH", id="Nakhon Phanom"),
        pytest.param(32.0853, 34.7818, "IL", id="Tel Aviv"),
        pytest.param(43.3209, 21.8958, "RS", id="Niš"),
        pytest.param(60.3913, 5.3221, "NO", id="Bergen"),
        pytest.param(24.5551, -81.7800, "US", id="Key West"),
        pytest.param(19.0608, -155.5861, "US", id="Naalehu"),
        pytest.param(28.2072, -177.3735, "UM", id="Midway"),
        pytest.param(-54.8019, -68.3030, "AR", id="Ushuaia"),
    ],
)
def test_override_leaves_its_neighbour_alone(lat, lng, expected):
    assert resolve_code(lat, lng) == expected


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(32.1046, 35.1745, "PS", id="West Bank settlement"),
        pytest.param(9.5950, 28.4360, "SD", id="Abyei"),
        pytest.param(31.5017, 34.4668, "PS", id="Gaza"),
        pytest.param(31.7781, 35.2354, "IL", id="East Jerusalem"),
        pytest.param(33.2690, 35.7700, "IL", id="Golan Heights"),
        pytest.param(43.0015, 41.0234, "GE", id="Abkhazia"),
        pytest.param(42.2257, 43.9700, "GE", id="South Ossetia"),
        pytest.param(44.9521, 34.1024, "UA", id="Crimea"),
        pytest.param(48.0159, 37.8028, "UA", id="Donbas"),
        pytest.param(27.1536, -13.2033, "EH", id="Western Sahara"),
        pytest.param(9.5600, 44.0650, "SO", id="Somaliland"),
        pytest.param(35.3364, 33.3182, "CY", id="Northern Cyprus"),
        pytest.param(25.0330, 121.5654, "TW", id="Taiwan"),
        pytest.param(34.0837, 74.7973, "IN", id="Srinagar"),
        pytest.param(35.9208, 74.3089, "PK", id="Gilgit"),
        pytest.param(35.2000, 79.5000, "CN", id="Aksai Chin"),
    ],
)
def test_disputed_territory_follows_the_documented_policy(lat, lng, expected):
    assert resolve_code(lat, lng) == expected


def test_boundary_data_and_zone_table_list_the_same_zones():
    land_zones = {zone for zone in FINDER.timezone_names if not zone.startswith("Etc/")}

    assert land_zones == ZONE_COUNTRIES.keys()


def test_every_possible_prefix_has_a_name():
    prefixes = {*ZONE_COUNTRIES.values(), *(override.country_code for override in OVERRIDES)}

    assert prefixes <= COUNTRY_NAMES.keys()


def test_withdrawn_prefix_is_its_own_name():
    assert get_country_name("YU") == "YU"


def test_concurrent_threads_get_the_right_countries():
    with ThreadPoolExecutor(8) as executor:
        codes = list(executor.map(lambda case: resolve_code(case["lat"], case["lng"]), CASES * 10))

    assert codes == [case["expected_country"] for case in CASES * 10]


@pytest.mark.parametrize(
    ("country_code", "expected"),
    [("KE", "KES"), ("FR", "EUR"), ("XK", "EUR"), ("LS", "LSL"), ("PA", "PAB"), ("AQ", "USD")],
)
def test_currency(country_code, expected):
    assert get_currency(country_code) == expected
