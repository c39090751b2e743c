from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.utils import json

from common.errors import build_generic_error

MAX_NESTING_DEPTH = 8


class BoundedJSONParser(BaseParser):
    """Parses UTF-8 JSON within `DATA_UPLOAD_MAX_MEMORY_SIZE` and `MAX_NESTING_DEPTH`."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)
        if len(body) > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
            raise build_generic_error(413)
        try:
            data = json.loads(body.decode())
        except (ValueError, RecursionError) as error:
            raise ParseError from error
        if _exceeds_depth(data, MAX_NESTING_DEPTH):
            raise ParseError
        return data


def _exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(_exceeds_depth(child, max_depth - 1) for child in children)
