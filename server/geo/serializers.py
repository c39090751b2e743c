from typing import Any

from rest_framework import serializers

from common.serializers import StrictSerializer
from geo.countries import Country
from geo.fields import LatitudeField, LongitudeField, PositionField
from geo.routing import Route


class PinSerializer(StrictSerializer):
    lat = LatitudeField()
    lng = LongitudeField()


class CountrySerializer(serializers.Serializer[Country]):
    countryCode = serializers.CharField(source="code")
    countryName = serializers.CharField(source="name")
    currency = serializers.CharField(help_text="The national currency, or USD if there is none.")


class RouteQuerySerializer(StrictSerializer):
    def get_fields(self) -> dict[str, Any]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            "from": PositionField(source="origin", help_text="lat,lng"),
            "to": PositionField(source="destination", help_text="lat,lng"),
        }


class RouteSerializer(serializers.Serializer[Route]):
    distanceM = serializers.FloatField(source="distance_m")
    durationS = serializers.FloatField(source="duration_s")
    polyline = serializers.CharField(help_text="An encoded polyline of precision 6.")
    destinationGapM = serializers.FloatField(
        source="destination_gap_m",
        help_text="From the end of the road route to the pin. Not included in distanceM.",
    )
