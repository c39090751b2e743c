"""OpenAPI descriptions shared by all apps."""

from typing import Any

from drf_spectacular.utils import OpenApiResponse, inline_serializer
from rest_framework import serializers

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


def forbid_unknown_request_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Postprocessing hook that documents the rule of `StrictSerializer`."""
    for name, schema in result["components"]["schemas"].items():
        if name.endswith("Request") and "properties" in schema:
            schema["additionalProperties"] = False
    return result
