"""Limits per e-mail address. They apply whether or not the address has an account."""

from django.utils.crypto import salted_hmac

from accounts.models import User
from common.rate_limits import clear_rate_limit, enforce_rate_limit

FAILED_LOGIN_RATE = "10/15 minutes"
RESET_EMAIL_RATES = ("5/hour", "10/day")


def count_login_attempt(email: str) -> None:
    enforce_rate_limit("login", _hash_email(email), FAILED_LOGIN_RATE)


def clear_login_attempts(email: str) -> None:
    clear_rate_limit("login", _hash_email(email), FAILED_LOGIN_RATE)


def count_reset_email(email: str) -> None:
    for rate in RESET_EMAIL_RATES:
        enforce_rate_limit("password-reset", _hash_email(email), rate)


def _hash_email(email: str) -> str:
    """Keep e-mail addresses out of Redis, which account deletion does not clear."""
    normalized_email = User.objects.normalize_email(email)
    return salted_hmac(__name__, normalized_email, algorithm="sha256").hexdigest()
