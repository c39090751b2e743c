from typing import Any

from allauth.account.auth_backends import AuthenticationBackend
from django.http import HttpRequest

from accounts.models import User
from accounts.rate_limits import clear_login_attempts, count_login_attempt


class RateLimitedBackend(AuthenticationBackend):  # type: ignore[misc]
    """Limits wrong passwords per e-mail, with one counter for the API and the admin."""

    def authenticate(self, request: HttpRequest | None, **credentials: Any) -> User | None:
        # The admin's login form passes the e-mail as `username`.
        email = credentials.get("email") or credentials["username"]
        # Counting before the check keeps concurrent guesses within the limit.
        count_login_attempt(email)
        user: User | None = super().authenticate(request, **credentials)
        if user is not None:
            clear_login_attempts(email)
        return user
