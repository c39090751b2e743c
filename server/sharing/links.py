"""Links to an address: on the web, in the Pinstead app and in a maps app."""

from urllib.parse import quote, urlencode

from django.conf import settings
from django.urls import reverse

from addresses.selectors import PublicAddress


def build_share_url(code: str) -> str:
    return f"{settings.PUBLIC_URL}{reverse('share-page', args=[code])}"


def build_plate_url(code: str) -> str:
    return f"{settings.PUBLIC_URL}{reverse('share-plate', args=[code])}"


def build_app_url(code: str) -> str:
    return f"pinstead://a/{code}"


def build_maps_url(address: PublicAddress, user_agent: str) -> str:
    """Use the link form of the visitor's platform. The page has no script to select it."""
    position = f"{address.lat:.6f},{address.lng:.6f}"
    title = address.label or address.code
    if "Android" in user_agent:
        return f"geo:0,0?q={position}({quote(title, safe='')})"
    # Safari on an iPad reports Macintosh.
    if any(device in user_agent for device in ("iPhone", "iPad", "Macintosh")):
        return "https://maps.apple.com/?" + urlencode({"ll": position, "q": title}, quote_via=quote)
    return "https://www.google.com/maps/search/?" + urlencode({"api": 1, "query": position})
