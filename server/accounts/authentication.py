from drf_spectacular.contrib.knox_auth_token import KnoxTokenScheme
from knox.auth import TokenAuthentication
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import User


class BearerTokenAuthentication(TokenAuthentication):  # type: ignore[misc]
    def authenticate_credentials(self, token: bytes) -> tuple[User, AuthToken]:
        # knox raises UnicodeDecodeError for invalid UTF-8, and PostgreSQL rejects NUL.
        if not token.isalnum():
            raise AuthenticationFailed
        credentials: tuple[User, AuthToken] = super().authenticate_credentials(token)
        return credentials


class BearerTokenScheme(KnoxTokenScheme):  # type: ignore[no-untyped-call]
    target_class = BearerTokenAuthentication  # type: ignore[assignment]
    name = "bearerToken"


def authenticate_token(token: str) -> User | None:
    """Return the active user who holds the unexpired bearer `token`, or None."""
    try:
        user, _ = BearerTokenAuthentication().authenticate_credentials(
            token.encode(errors="replace")
        )
    except AuthenticationFailed:
        return None
    return user
