"""The files through which Android and iOS verify that /a/ links may open the app."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def get_android_asset_links(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": [
                fingerprint.strip().upper()
                for fingerprint in settings.ANDROID_CERTIFICATE_FINGERPRINTS
            ],
        },
    }
    return JsonResponse([statement], safe=False)


@require_safe
def get_apple_site_association(request: HttpRequest) -> JsonResponse:
    if not settings.IOS_APP_ID:
        raise Http404
    # The first matching component wins, so the plate stays a browser download.
    components = [{"/": "/a/*/plate.png", "exclude": True}, {"/": "/a/*"}]
    details = [{"appIDs": [settings.IOS_APP_ID], "components": components}]
    return JsonResponse({"applinks": {"details": details}})
