"""Areas where a pin's time zone, mapped through zone.tab, gives the wrong country or none."""

from dataclasses import dataclass
from pathlib import Path

import shapely

from geo.time_zones import OPEN_SEA, load_zone_geometry

# Stored with each address. Increment it with every change to OVERRIDES or geo/data/.
OVERRIDES_REVISION = 1

KOSOVO_PATH = Path(__file__).parent / "data" / "kosovo.geojson"


@dataclass(frozen=True)
class Override:
    """Assigns `country_code` to the part of `zone` inside `area`, whose x axis is longitude."""

    name: str
    country_code: str
    zone: str | None  # None matches every zone except OPEN_SEA.
    area: shapely.Geometry
    reason: str

    def matches(self, zone: str, lat: float, lng: float) -> bool:
        is_in_zone = zone != OPEN_SEA if self.zone is None else zone == self.zone
        return is_in_zone and bool(shapely.intersects_xy(self.area, lng, lat))


def build_box(
    *, west: float = -180, south: float = -90, east: float = 180, north: float = 90
) -> shapely.Polygon:
    return shapely.box(west, south, east, north)


OVERRIDES = (
    Override(
        name="Antarctica",
        country_code="AQ",
        zone=None,
        area=build_box(north=-60),
        reason="Research stations keep the time of their supply country, or UTC.",
    ),
    Override(
        name="Northern Vietnam",
        country_code="VN",
        zone="Asia/Bangkok",
        # The long side is lat + lng = 122.75, which crosses Laos between the zone's two parts.
        area=shapely.Polygon([(92.75, 30), (115, 30), (115, 7.75)]),
        reason="The time zone database files the north of Vietnam under Thailand's zone.",
    ),
    Override(
        name="West Bank",
        country_code="PS",
        zone="Asia/Jerusalem",
        area=load_zone_geometry("Asia/Hebron"),
        reason="Asia/Jerusalem overlaps Asia/Hebron, and the library mostly returns the former.",
    ),
    Override(
        name="Kosovo",
        country_code="XK",
        zone="Europe/Belgrade",
        area=shapely.from_geojson(KOSOVO_PATH.read_text(encoding="utf-8")),
        reason="Kosovo has no zone of its own. XK is user-assigned, not part of ISO 3166-1.",
    ),
    Override(
        name="Jan Mayen",
        country_code="SJ",
        zone="Europe/Oslo",
        area=build_box(east=0),
        reason="It shares mainland Norway's zone, and an ISO code with Svalbard.",
    ),
    Override(
        name="Guantánamo Bay",
        country_code="CU",
        zone="America/New_York",
        area=build_box(north=21),
        reason="The leased base keeps United States time on Cuban territory.",
    ),
    Override(
        name="Johnston Atoll",
        country_code="UM",
        zone="Pacific/Honolulu",
        area=build_box(north=18),
        reason="It shares Hawaii's zone but is one of the Minor Outlying Islands.",
    ),
    Override(
        name="Kure Atoll",
        country_code="US",
        zone="Pacific/Midway",
        area=build_box(east=-177.9),
        reason="It shares Midway's zone but belongs to the state of Hawaii.",
    ),
    Override(
        name="Heard Island and McDonald Islands",
        country_code="HM",
        zone=OPEN_SEA,
        area=build_box(west=72.4, south=-53.9, east=74.0, north=-52.3),
        reason="The territory has an ISO code and no time zone.",
    ),
    Override(
        name="Bouvet Island",
        country_code="BV",
        zone=OPEN_SEA,
        area=build_box(west=3.06, south=-54.72, east=3.66, north=-54.12),
        reason="The territory has an ISO code and no time zone.",
    ),
    Override(
        name="Cocos Island",
        country_code="CR",
        zone=OPEN_SEA,
        area=build_box(west=-87.26, south=5.33, east=-86.86, north=5.73),
        reason="America/Costa_Rica includes the island but none of its waters.",
    ),
    Override(
        name="Palmyra Atoll",
        country_code="UM",
        zone=OPEN_SEA,
        area=build_box(west=-162.28, south=5.68, east=-161.88, north=6.08),
        reason="The boundary data assigns it no time zone.",
    ),
)
