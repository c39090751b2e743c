import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# Consumers import models, which requires the app registry that the call above populates.
from payments.routing import websocket_urlpatterns  # noqa: E402

# The stubs of Channels expect a private subclass of URLPattern that path() never returns.
websocket_application = URLRouter(websocket_urlpatterns)  # type: ignore[arg-type]

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
