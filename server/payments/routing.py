from django.urls import path

from payments.consumers import AddressEventConsumer

websocket_urlpatterns = [
    # django-stubs types `path` for HTTP views only.
    path("ws/addresses", AddressEventConsumer.as_asgi()),  # type: ignore[arg-type]
]
