from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

urlpatterns = [
    path("", include("payments.urls")),
    path("", include("addresses.urls")),
    path("", include("geo.urls")),
    path("", include("sharing.urls")),
    path("", include("accounts.urls")),
    path("", include("privacy.urls")),
    path("admin", RedirectView.as_view(pattern_name="admin:index")),
    path("admin/", admin.site.urls),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
