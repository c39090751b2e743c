"""Settings shared by every environment. `config.settings` adds those of production."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
import limits
from django.core.exceptions import ImproperlyConfigured

# Makes generic Django classes such as ModelAdmin[Model] subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()


def read_rate_limit(name: str, default: str) -> str:
    rate: str = env.str(name, default=default)
    try:
        limits.parse(rate)
    except ValueError as error:
        raise ImproperlyConfigured(f"{name} must have the form 600/minute, got {rate!r}") from error
    return rate


BASE_DIR = Path(__file__).resolve().parent.parent

# Django

INSTALLED_APPS = [
    "common",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.google",
    "drf_spectacular",
    "knox",
    "rest_framework",
    "accounts",
    "geo",
    "addresses",
    "payments",
    "sharing",
    "privacy",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
STATIC_URL = "/static/"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024
EMAIL_TIMEOUT = 10

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        "django": {"handlers": [], "level": "INFO"},
        # At lower levels these log request paths and URLs, which can contain user input
        # and coordinates.
        "django.request": {"level": "ERROR"},
        "django.channels.server": {"level": "CRITICAL"},
        "httpx": {"level": "WARNING"},
    },
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.JSONOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.exception_handler.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    # ASCII escapes can represent a lone surrogate echoed from a request; UTF-8 cannot.
    "UNICODE_JSON": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pinstead API",
    "DESCRIPTION": "The registry of permanent location codes.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "DISABLE_DOCSTRING_DESCRIPTIONS": True,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "common.schema.forbid_unknown_request_fields",
    ],
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "AddressClass": "addresses.models.AddressClass",
        "AddressStatus": "addresses.models.AddressStatus",
        "PaymentStatus": "payments.models.PaymentStatus",
        "PlaceType": "addresses.models.PlaceType",
    },
}

# Requests per client IP address. Carrier-grade NAT puts many users behind one address.
RATE_LIMIT_LOOKUP = read_rate_limit("RATE_LIMIT_LOOKUP", default="600/minute")
RATE_LIMIT_GEOCODE = read_rate_limit("RATE_LIMIT_GEOCODE", default="600/minute")
RATE_LIMIT_ROUTE = read_rate_limit("RATE_LIMIT_ROUTE", default="120/minute")
RATE_LIMIT_AUTH = read_rate_limit("RATE_LIMIT_AUTH", default="60/minute")

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["accounts.backends.RateLimitedBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
]

ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*", "password1*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_EMAIL_VERIFICATION = "none"
# The API bypasses allauth's views and therefore its limits; `accounts` applies its own.
ACCOUNT_RATE_LIMITS = False

REST_AUTH = {
    "SESSION_LOGIN": False,
    "TOKEN_MODEL": "knox.models.AuthToken",
    "TOKEN_CREATOR": "accounts.services.create_password_session",
    "TOKEN_SERIALIZER": "accounts.serializers.AuthSessionSerializer",
}

REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "TOKEN_TTL": timedelta(days=180),
    "AUTO_REFRESH": True,
    "AUTO_REFRESH_MAX_TTL": timedelta(days=730),
    "MIN_REFRESH_INTERVAL": timedelta(days=1).total_seconds(),
}

# Background jobs

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "reconcile-payments": {
        "task": "payments.tasks.reconcile_payments",
        "schedule": 30,
        "options": {"expires": 30},
    },
}

# Routing

ROUTING_URL = env.str("ROUTING_URL", default="")
ROUTING_SNAP_RADIUS_M = env.int("ROUTING_SNAP_RADIUS_M", default=1000)
ROUTING_TIMEOUT_S = env.float("ROUTING_TIMEOUT_S", default=5)

# Card payments

GATEWAY_URL = env.str("GATEWAY_URL", default="")
GATEWAY_API_KEY = env.str("GATEWAY_API_KEY", default="")
GATEWAY_PROFILE_ID = env.str("GATEWAY_PROFILE_ID", default="")
GATEWAY_TIMEOUT_S = env.float("GATEWAY_TIMEOUT_S", default=10)

GOOGLE_PAY_MERCHANT_ID = env.str("GOOGLE_PAY_MERCHANT_ID", default="")
GOOGLE_PAY_MERCHANT_NAME = env.str("GOOGLE_PAY_MERCHANT_NAME", default="Pinstead")
GOOGLE_PAY_COUNTRY_CODE = env.str("GOOGLE_PAY_COUNTRY_CODE", default="")
GOOGLE_PAY_CARD_NETWORKS = env.list("GOOGLE_PAY_CARD_NETWORKS", default=["MASTERCARD", "VISA"])
GOOGLE_PAY_AUTH_METHODS = env.list("GOOGLE_PAY_AUTH_METHODS", default=["CRYPTOGRAM_3DS"])
GOOGLE_PAY_TOKENIZATION_PARAMETERS = env.json("GOOGLE_PAY_TOKENIZATION_PARAMETERS", default={})

# App links

ANDROID_PACKAGE_NAME = env.str("ANDROID_PACKAGE_NAME", default="com.pinstead.app")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
IOS_APP_ID = env.str("IOS_APP_ID", default="")
