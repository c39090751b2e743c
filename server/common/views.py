from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from rest_framework.views import APIView

from common.errors import build_generic_error


class PublicAPIView(APIView):
    """A view for guests. It ignores `Authorization`, so an expired token cannot block it."""

    authentication_classes = ()
    permission_classes = ()


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_error_response(413 if isinstance(exception, RequestDataTooBig) else 400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_error_response(404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_error_response(500)


def _build_error_response(status: int) -> JsonResponse:
    return JsonResponse(build_generic_error(status).build_body(), status=status)
