import logging
from datetime import timedelta
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from django.utils.cache import patch_cache_control
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from addresses.codes import parse_code
from addresses.errors import AddressNotFoundError, InvalidCodeError
from addresses.models import PlaceType
from addresses.selectors import get_public_address
from common.errors import ApplicationError, RateLimitError
from common.rate_limits import enforce_client_rate_limit
from sharing.links import build_app_url, build_maps_url, build_plate_url, build_share_url
from sharing.plates import NAVY, build_qr_code, load_plate

logger = logging.getLogger(__name__)

PLATE_MAX_AGE = timedelta(days=30)
ERROR_TEMPLATES: dict[type[ApplicationError], str] = {
    AddressNotFoundError: "sharing/not_found.html",
    InvalidCodeError: "sharing/invalid_code.html",
    RateLimitError: "sharing/rate_limited.html",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'"
)


# These views only read, so a POST gets 405 instead of a CSRF failure.
@method_decorator(csrf_exempt, name="dispatch")
class GuestLookupView(View):
    """Counts against the API's lookup rate limit, and renders each refusal as a page."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            enforce_client_rate_limit(request, "lookup")
            response = super().dispatch(request, *args, **kwargs)
        except (AddressNotFoundError, InvalidCodeError, RateLimitError) as error:
            context = {"query": kwargs.get("code") or request.GET.get("code", "")}
            response = render(request, ERROR_TEMPLATES[type(error)], context, status=error.status)
            for name, value in error.headers.items():
                response[name] = value
        except OperationalError:
            logger.exception("Database operation failed")
            response = render(request, "sharing/unavailable.html", status=503)
        # A label can be edited or erased, and an unknown code can become active.
        response.setdefault("Cache-Control", "private, no-cache")
        response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        response["X-Robots-Tag"] = "noindex"
        return response


class SharePageView(GuestLookupView):
    def get(self, request: HttpRequest, code: str) -> HttpResponse:
        address = get_public_address(parse_code(code))
        context = {
            "address": address,
            "place_type": PlaceType(address.place_type).label,
            "coordinates": f"{address.lat:.6f}, {address.lng:.6f}",
            "qr_svg": build_qr_code(address.code).svg_inline(dark=NAVY, omitsize=True),
            "share_url": build_share_url(address.code),
            "plate_url": build_plate_url(address.code),
            "app_url": build_app_url(address.code),
            "maps_url": build_maps_url(address, request.headers.get("User-Agent", "")),
        }
        return render(request, "sharing/address.html", context)


class PlateView(GuestLookupView):
    def get(self, request: HttpRequest, code: str) -> HttpResponse:
        address = get_public_address(parse_code(code))
        response = HttpResponse(load_plate(address.code), content_type="image/png")
        response["Content-Disposition"] = f'inline; filename="pinstead-{address.code}.png"'
        patch_cache_control(response, public=True, max_age=int(PLATE_MAX_AGE.total_seconds()))
        return response


class SearchView(GuestLookupView):
    """The target of the form on the not-found and invalid-code pages."""

    def get(self, request: HttpRequest) -> HttpResponse:
        return redirect("share-page", parse_code(request.GET.get("code", "")))
