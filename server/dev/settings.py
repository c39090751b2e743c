"""Development settings: external services are the loopback stubs, and files go to disk."""

from pathlib import Path

from corsheaders.defaults import default_headers

from config.base_settings import BASE_DIR, LOGGING, MIDDLEWARE, env
from dev.base_settings import *  # noqa: F403
from dev.base_settings import DATABASES, GOOGLE_CLIENT_ID, INSTALLED_APPS

PUBLIC_URL = env.str("PUBLIC_URL", default="http://127.0.0.1:8000").rstrip("/")
STUB_URL = env.str("STUB_URL", default="http://127.0.0.1:8001").rstrip("/")
DEV_DATA_DIRECTORY = Path(env.str("DEV_DATA_DIRECTORY", default=str(BASE_DIR / ".data")))

INSTALLED_APPS = [*INSTALLED_APPS, "channels_postgres", "corsheaders"]

# Tracebacks keep their exception messages.
LOGGING["formatters"]["redacting"]["class"] = "logging.Formatter"

# The channel layer warns about each event for an account that has no open WebSocket.
LOGGING["loggers"]["channels_postgres"] = {"level": "ERROR"}

# The browser preview has another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(127\.0\.0\.1|localhost)(:\d+)?$"]
CORS_ALLOW_HEADERS = [*default_headers, "idempotency-key"]

GATEWAY_URL = f"{STUB_URL}/gateway"
ROUTING_URL = f"{STUB_URL}/router"
SOCIALACCOUNT_PROVIDERS = {
    "google": {"APPS": [{"client_id": GOOGLE_CLIENT_ID}], "CERTS_URL": f"{STUB_URL}/google/certs"},
}

MEDIA_ROOT = DEV_DATA_DIRECTORY / "media"

EMAIL_BACKEND = "dev.mail.DirectoryEmailBackend"

# PostgreSQL carries events from the worker to the server. The layer requires this alias.
DATABASES["channels_postgres"] = {**DATABASES["default"]}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_postgres.core.PostgresChannelLayer",
        "CONFIG": {**DATABASES["default"], "TIME_ZONE": "UTC"},
    },
}

BROKER_DIRECTORY = DEV_DATA_DIRECTORY / "broker"
BROKER_DIRECTORY.mkdir(parents=True, exist_ok=True)
CELERY_BROKER_URL = "filesystem://localhost"
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "data_folder_in": str(BROKER_DIRECTORY),
    "data_folder_out": str(BROKER_DIRECTORY),
    "control_folder": str(DEV_DATA_DIRECTORY / "broker-control"),
    "polling_interval": 0.2,
}
CELERY_BEAT_SCHEDULE_FILENAME = str(DEV_DATA_DIRECTORY / "beat-schedule")
CELERY_WORKER_CONCURRENCY = 1
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
