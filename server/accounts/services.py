"""Sign-up, password login and the consequences of proving ownership of an e-mail."""

from allauth.account.models import EmailAddress
from allauth.socialaccount.models import SocialAccount
from django.db import IntegrityError, transaction

from accounts.errors import EmailInUseError, InvalidCredentialsError
from accounts.models import PasswordResetCode, User
from accounts.rate_limits import clear_login_attempts
from accounts.tokens import AuthSession, create_session, revoke_all_tokens


@transaction.atomic
def register_user(*, email: str, password: str, display_name: str = "") -> User:
    try:
        return User.objects.create_user(email, password, display_name=display_name)
    except IntegrityError as error:
        raise EmailInUseError from error


@transaction.atomic
def create_password_session(token_model: object, user: User, serializer: object) -> AuthSession:
    """dj-rest-auth's `TOKEN_CREATOR`, called after the password of `user` was checked.

    The check is slow and holds no lock. If the password was replaced in the meantime, a token
    issued now would outlive the revocation that accompanied the replacement.
    """
    if not User.objects.select_for_update().filter(id=user.id, password=user.password).exists():
        raise InvalidCredentialsError
    return create_session(user)


def replace_password(user: User, password: str | None) -> None:
    """Replace the password of a locked `user` and revoke every token and reset code."""
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_all_tokens(user)
    PasswordResetCode.objects.filter(user=user).delete()
    clear_login_attempts(user.email)


def is_email_verified(user: User) -> bool:
    return bool(EmailAddress.objects.filter(user=user, verified=True).exists())


def mark_email_verified(user: User) -> None:
    """Record the first proof of ownership, and unlink Google accounts that predate it."""
    SocialAccount.objects.filter(user=user).delete()
    EmailAddress.objects.update_or_create(
        user=user, email=user.email, defaults={"verified": True, "primary": True}
    )
