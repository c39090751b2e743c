"""The OSRM adapter. No log line holds a URL or a response body, since both contain positions."""

import logging
from dataclasses import dataclass
from typing import Any

import httpx
from django.conf import settings
from rest_framework import serializers

from geo.errors import NoRouteError, RoutingUnavailableError
from geo.fields import FiniteNumberField
from geo.position import Position

logger = logging.getLogger(__name__)

NO_ROUTE_CODES = ("NoRoute", "NoSegment")

# trust_env=False keeps positions away from any proxy named in the environment.
client = httpx.Client(trust_env=False)


@dataclass(frozen=True)
class Route:
    distance_m: float
    duration_s: float
    polyline: str
    destination_gap_m: float


class OsrmRouteSerializer(serializers.Serializer[Any]):
    distance = FiniteNumberField(min_value=0)
    duration = FiniteNumberField(min_value=0)
    geometry = serializers.CharField()


class OsrmWaypointSerializer(serializers.Serializer[Any]):
    distance = FiniteNumberField(min_value=0)


class OsrmResponseSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(["Ok"])
    routes = serializers.ListField(child=OsrmRouteSerializer(), min_length=1)
    waypoints = serializers.ListField(child=OsrmWaypointSerializer(), min_length=2, max_length=2)


def fetch_route(origin: Position, destination: Position) -> Route:
    """Return the road route, or raise NoRouteError or RoutingUnavailableError."""
    if not settings.ROUTING_URL:
        raise RoutingUnavailableError
    try:
        response = _request_route(origin, destination)
        # OSRM reports "no route" with status 400, so the body decides.
        body = response.json()
    except (httpx.HTTPError, ValueError) as error:
        logger.warning("OSRM request failed with %s", type(error).__name__)
        raise RoutingUnavailableError from None
    if isinstance(body, dict) and body.get("code") in NO_ROUTE_CODES:
        raise NoRouteError
    serializer = OsrmResponseSerializer(data=body)
    if not serializer.is_valid():
        logger.error("OSRM returned an unusable body with status %d", response.status_code)
        raise RoutingUnavailableError
    return _build_route(serializer.validated_data)


def _request_route(origin: Position, destination: Position) -> httpx.Response:
    coordinates = ";".join(f"{point.lng:.6f},{point.lat:.6f}" for point in (origin, destination))
    radius_m = settings.ROUTING_SNAP_RADIUS_M
    # Without radiuses, OSRM snaps a point outside its data to a road at any distance.
    query = (
        f"overview=full&geometries=polyline6&generate_hints=false&radiuses={radius_m};{radius_m}"
    )
    return client.get(
        f"{settings.ROUTING_URL.rstrip('/')}/route/v1/driving/{coordinates}?{query}",
        timeout=settings.ROUTING_TIMEOUT_S,
    )


def _build_route(data: dict[str, Any]) -> Route:
    origin_gap_m, destination_gap_m = (waypoint["distance"] for waypoint in data["waypoints"])
    if max(origin_gap_m, destination_gap_m) > settings.ROUTING_SNAP_RADIUS_M:
        raise NoRouteError  # The router ignored radiuses.
    route = data["routes"][0]
    return Route(
        distance_m=route["distance"],
        duration_s=route["duration"],
        polyline=route["geometry"],
        destination_gap_m=destination_gap_m,
    )
