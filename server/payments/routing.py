from django.urls import path

from payments.consumers import AddressEventConsumer

websocket_urlpatterns = [path("ws/addresses", AddressEventConsumer.as_asgi())]
