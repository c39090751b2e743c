"""Sign-in with a Google ID token."""

from typing import Any

from allauth.socialaccount.adapter import get_adapter
from allauth.socialaccount.models import SocialAccount
from django.contrib.auth.hashers import make_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest
from requests import RequestException

from accounts.errors import EmailInUseError, GoogleUnavailableError, InvalidGoogleTokenError
from accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from accounts.services import is_email_verified, mark_email_verified, replace_password
from accounts.tasks import send_password_removed_email
from accounts.tokens import AuthSession, create_session

PROVIDER = "google"
GMAIL_DOMAINS = ("@gmail.com", "@googlemail.com")

Claims = dict[str, Any]


def sign_in_with_google(request: HttpRequest, id_token: str) -> AuthSession:
    claims = _verify_id_token(request, id_token)
    with transaction.atomic():
        user = _lock_linked_user(claims) or _link_user(claims)
        if not user.is_active:
            raise InvalidGoogleTokenError
        return create_session(user)


def _verify_id_token(request: HttpRequest, id_token: str) -> Claims:
    """Check the signature, issuer, audience, expiry and `email_verified` of `id_token`."""
    provider = get_adapter().get_provider(request, PROVIDER)
    try:
        login = provider.verify_token(request, {"id_token": id_token})
    # PyJWT raises TypeError when the token's header names an algorithm of another key type.
    except (ValidationError, TypeError) as error:
        if isinstance(error.__cause__, RequestException):
            raise GoogleUnavailableError from error
        raise InvalidGoogleTokenError from error
    if not any(address.verified for address in login.email_addresses):
        raise InvalidGoogleTokenError
    claims: Claims = login.account.extra_data
    return claims


def _filter_links(claims: Claims) -> QuerySet[SocialAccount]:
    links: QuerySet[SocialAccount] = SocialAccount.objects.all()
    return links.filter(provider=PROVIDER, uid=claims["sub"])


def _lock_linked_user(claims: Claims) -> User | None:
    links = _filter_links(claims)
    user = User.objects.select_for_update().filter(id__in=links.values("user_id")).first()
    # A password reset may have removed the link while this transaction waited for the lock.
    return user if links.exists() else None


def _link_user(claims: Claims) -> User:
    """Link the Google account to the user with its e-mail, who is created if absent."""
    user, created = User.objects.select_for_update().get_or_create(
        email=User.objects.normalize_email(claims["email"]),
        defaults={
            "display_name": claims.get("name", "")[:DISPLAY_NAME_MAX_LENGTH],
            "password": make_password(None),
        },
    )
    if _filter_links(claims).filter(user=user).exists():
        return user  # A concurrent sign-in has just created the link.
    is_owner = _proves_email_ownership(claims)
    if not created and not is_owner:
        raise EmailInUseError
    if is_owner and not is_email_verified(user):
        _revoke_unverified_credentials(user)
        mark_email_verified(user)
    SocialAccount.objects.create(provider=PROVIDER, uid=claims["sub"], user=user)
    return user


def _proves_email_ownership(claims: Claims) -> bool:
    """Google hosts Gmail and Workspace (`hd`) mailboxes; any other may have changed owner."""
    return claims["email"].lower().endswith(GMAIL_DOMAINS) or bool(claims.get("hd"))


def _revoke_unverified_credentials(user: User) -> None:
    """Lock out whoever registered this e-mail without proving that it was theirs."""
    if user.has_usable_password():
        transaction.on_commit(lambda: send_password_removed_email.delay(str(user.id)), robust=True)
    replace_password(user, None)
