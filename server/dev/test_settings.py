"""Settings of pytest. External services are unconfigured until a test points one at a stub."""

from dev.base_settings import *  # noqa: F403
from dev.base_settings import GOOGLE_CLIENT_ID

PUBLIC_URL = "https://pinstead.test"
GATEWAY_URL = ""
ROUTING_URL = ""
SOCIALACCOUNT_PROVIDERS = {
    # The tests replace the URL with that of a stub server; nothing listens on port 1.
    "google": {"APPS": [{"client_id": GOOGLE_CLIENT_ID}], "CERTS_URL": "http://127.0.0.1:1/certs"},
}

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
