import logging
from typing import Any

import kombu.exceptions
from django.core.exceptions import PermissionDenied
from django.db import OperationalError
from django.http import Http404
from redis import RedisError
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings

from common.errors import ApplicationError, FieldErrors, build_generic_error

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Render `exception` as an `ErrorResponse`. Returning None defers to `handler500`."""
    error = _convert_exception(exception)
    if error is None:
        return None
    response = Response(error.build_body(), status=error.status, headers=error.headers)
    if error.status == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response


def _convert_exception(exception: Exception) -> ApplicationError | None:
    match exception:
        case ApplicationError():
            return exception
        case ValidationError():
            return _convert_validation_error(exception)
        case APIException():
            return build_generic_error(exception.status_code)
        case Http404():
            return build_generic_error(404)
        case PermissionDenied():
            return build_generic_error(403)
        case OperationalError() | RedisError() | kombu.exceptions.OperationalError():
            logger.error("PostgreSQL or Redis operation failed", exc_info=exception)
            return build_generic_error(503)
        case _:
            return None


def _convert_validation_error(exception: ValidationError) -> ApplicationError:
    fields = _flatten_errors(exception.detail, path=())
    body_messages = fields.pop("", ["Some details are missing or not valid."])
    return ApplicationError("validation_error", body_messages[0], fields=fields)


def _flatten_errors(detail: Any, path: tuple[str, ...]) -> FieldErrors:
    """Key the messages in `detail` by dotted field path; "" is the path of the whole body."""
    if not isinstance(detail, dict):
        messages = detail if isinstance(detail, list) else [detail]
        return {".".join(path): [str(message) for message in messages]}
    fields: FieldErrors = {}
    for name, child in detail.items():
        child_path = path if name == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(name))
        fields |= _flatten_errors(child, child_path)
    return fields
