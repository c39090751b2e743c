"""Serializer fields for WGS 84 coordinates."""

import math
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from geo.position import Position


class FiniteNumberField(serializers.FloatField):
    """A `FloatField` that rejects booleans, NaN and infinity."""

    def to_internal_value(self, data: Any) -> Any:
        number = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(number):
            self.fail("invalid")
        return number


class CoordinateField(FiniteNumberField):
    """Degrees within ±`limit`, as a `Decimal` rounded to the six places that are stored."""

    limit: int

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-self.limit, max_value=self.limit, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:  # type: ignore[override]
        # The z option turns a rounded -0.000000 into 0.000000.
        return Decimal(f"{super().to_internal_value(data):z.6f}")


class LatitudeField(CoordinateField):
    limit = 90


class LongitudeField(CoordinateField):
    limit = 180


class PositionField(serializers.CharField):
    """A "lat,lng" query parameter."""

    default_error_messages = {"format": "Use latitude,longitude, such as -1.286389,36.817223."}

    def run_validation(self, data: Any = serializers.empty) -> Position:
        parts = super().run_validation(data).split(",")
        if len(parts) != 2:
            self.fail("format")
        return Position(
            lat=LatitudeField().run_validation(parts[0]),
            lng=LongitudeField().run_validation(parts[1]),
        )
