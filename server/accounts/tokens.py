"""Bearer tokens: one per login, stored as a digest."""

from dataclasses import dataclass

from knox.models import AuthToken

from accounts.events import TOKENS_REVOKED_EVENT, send_account_event
from accounts.models import User


@dataclass(frozen=True)
class AuthSession:
    token: str
    user: User


def create_session(user: User) -> AuthSession:
    return AuthSession(issue_token(user), user)


def issue_token(user: User) -> str:
    token: str = AuthToken.objects.create(user)[1]
    return token


def revoke_token(auth_token: AuthToken) -> None:
    auth_token.delete()
    send_account_event(auth_token.user_id, TOKENS_REVOKED_EVENT)


def revoke_all_tokens(user: User) -> None:
    AuthToken.objects.filter(user=user).delete()
    send_account_event(user.id, TOKENS_REVOKED_EVENT)
