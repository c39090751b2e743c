from django.db import transaction

from accounts.errors import InvalidResetCodeError
from accounts.models import User
from accounts.rate_limits import count_reset_email
from accounts.reset_codes import RESET_CODE_LIFETIME, check_reset_code
from accounts.services import is_email_verified, mark_email_verified, replace_password
from accounts.tasks import send_reset_code_email
from accounts.tokens import AuthSession, create_session


def request_password_reset(*, email: str) -> None:
    count_reset_email(email)
    user = User.objects.filter(email=email, is_active=True).first()
    # An unknown e-mail also queues the task, so that latency and broker errors are the same.
    send_reset_code_email.apply_async(
        (str(user.id) if user else None,), expires=RESET_CODE_LIFETIME.total_seconds()
    )


def confirm_password_reset(*, email: str, reset_code: str, password: str) -> AuthSession:
    with transaction.atomic():
        user = User.objects.select_for_update().filter(email=email, is_active=True).first()
        if user is not None and check_reset_code(user, reset_code):
            replace_password(user, password)
            if not is_email_verified(user):
                mark_email_verified(user)
            return create_session(user)
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidResetCodeError
