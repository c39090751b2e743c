"""Production settings, and the default. docs/deployment.md lists the environment variables."""

from urllib.parse import urlsplit

from botocore.config import Config
from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *  # noqa: F403
from config.base_settings import BASE_DIR, env

MIN_SECRET_KEY_LENGTH = 50
REDIS_TIMEOUT_S = 1


def require_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


SECRET_KEY = require_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")

# Transport

PUBLIC_URL = require_variable("PUBLIC_URL").rstrip("/")
if not PUBLIC_URL.startswith("https://"):
    raise ImproperlyConfigured(f"PUBLIC_URL must start with https://, got {PUBLIC_URL!r}")

ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
PROXY_COUNT = int(require_variable("PROXY_COUNT"))
if PROXY_COUNT < 0:
    raise ImproperlyConfigured(f"PROXY_COUNT must not be negative, got {PROXY_COUNT}")
# Without a proxy, the client controls X-Forwarded-Proto.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# PostgreSQL

DATABASES = {
    "default": {
        **env.db_url_config(require_variable("DATABASE_URL")),
        "CONN_MAX_AGE": env.int("CONN_MAX_AGE", default=600),
        "CONN_HEALTH_CHECKS": True,
    },
}
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)

# Redis

REDIS_URL = require_variable("REDIS_URL")
REDIS_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_S, "socket_timeout": REDIS_TIMEOUT_S}
RATE_LIMIT_STORAGE_URL = REDIS_URL

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_OPTIONS,
    },
}

CHANNEL_LAYERS = {
    "default": {
        # RedisChannelLayer drops idle WebSockets with redis-py 8; the pub/sub layer does not.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_OPTIONS}]},
    },
}

CELERY_BROKER_URL = REDIS_URL
# Tasks are published during requests, so publishing must fail fast while Redis is down.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_S,
    "socket_timeout": 2 * REDIS_TIMEOUT_S,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

# E-mail

vars().update(env.email_url_config(require_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = require_variable("DEFAULT_FROM_EMAIL")

# Files

STATIC_ROOT = BASE_DIR / "staticfiles"
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": require_variable("S3_BUCKET_NAME"),
            "access_key": require_variable("S3_ACCESS_KEY_ID"),
            "secret_key": require_variable("S3_SECRET_ACCESS_KEY"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION_NAME", default=None),
            # With botocore's defaults, an outage would hold a request thread for minutes.
            "client_config": Config(
                connect_timeout=2, read_timeout=5, retries={"total_max_attempts": 2}
            ),
        },
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# Google sign-in

GOOGLE_CLIENT_ID = require_variable("GOOGLE_CLIENT_ID")
SOCIALACCOUNT_PROVIDERS = {"google": {"APPS": [{"client_id": GOOGLE_CLIENT_ID}]}}

# Card payments are optional, but a partial configuration would fail at the first purchase.

if env.str("GATEWAY_URL", default=""):
    require_variable("GATEWAY_API_KEY")
    require_variable("GOOGLE_PAY_MERCHANT_ID")
    require_variable("GOOGLE_PAY_COUNTRY_CODE")
    require_variable("GOOGLE_PAY_TOKENIZATION_PARAMETERS")
