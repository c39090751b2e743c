"""Settings shared by the development server and the tests. PostgreSQL is the only service."""

from config.base_settings import *  # noqa: F403
from config.base_settings import INSTALLED_APPS, env

# DEBUG stays off, so that errors have the same JSON bodies as in production.
SECRET_KEY = "pinstead-development-key"  # noqa: S105
ALLOWED_HOSTS = ["*"]
PROXY_COUNT = 0

INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "dev"]

DATABASES = {"default": env.db_url("DATABASE_URL", default="postgresql:///pinstead_dev")}
RATE_LIMIT_STORAGE_URL = "memory://"
DEFAULT_FROM_EMAIL = "Pinstead <no-reply@pinstead.test>"

WHITENOISE_AUTOREFRESH = True
WHITENOISE_USE_FINDERS = True

GOOGLE_CLIENT_ID = "dev-client-id"

GATEWAY_API_KEY = "dev-api-key"
GOOGLE_PAY_MERCHANT_ID = "dev-merchant-id"
GOOGLE_PAY_COUNTRY_CODE = "KE"
GOOGLE_PAY_TOKENIZATION_PARAMETERS = {"gateway": "example", "gatewayMerchantId": "dev-merchant-id"}
