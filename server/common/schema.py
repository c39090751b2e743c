"""OpenAPI descriptions shared by all apps."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiResponse, inline_serializer
from rest_framework import serializers

from common.serializers import StrictSerializer

ERROR_RESPONSE = inline_serializer(
    "ErrorResponse",
    {
        "error": inline_serializer(
            "ErrorDetail",
            {
                "code": serializers.CharField(),
                "message": serializers.CharField(),
                "fields": serializers.DictField(
                    child=serializers.ListField(child=serializers.CharField()), required=False
                ),
            },
        ),
    },
)


def describe_errors(codes_by_status: dict[int, str] | None = None) -> dict[Any, OpenApiResponse]:
    """Return `extend_schema` responses for a view's refusals and for the errors of any route."""
    descriptions: dict[Any, str] = {**(codes_by_status or {}), "default": "Any other error"}
    return {
        status: OpenApiResponse(ERROR_RESPONSE, description)
        for status, description in descriptions.items()
    }


class StrictSerializerExtension(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    target_class = StrictSerializer
    match_subclasses = True

    def map_serializer(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        schema = super().map_serializer(auto_schema, direction)
        return {**schema, "additionalProperties": False}
