"""Account e-mails. The arguments are IDs, so that the broker holds no e-mail address or code."""

from celery import shared_task

from accounts.models import User
from accounts.reset_codes import RESET_CODE_LIFETIME, issue_reset_code
from common.mail import send_templated_email


# smtplib's exceptions and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=3)
def send_reset_code_email(user_id: str | None) -> None:
    user = User.objects.filter(id=user_id).first() if user_id else None
    if user is None:
        return
    send_templated_email(
        recipient=user.email,
        subject="Reset your Pinstead password",
        template_name="accounts/email/reset_code",
        context={
            "code": issue_reset_code(user),
            "lifetime_minutes": RESET_CODE_LIFETIME.seconds // 60,
        },
    )


@shared_task(autoretry_for=(OSError,), retry_backoff=60, max_retries=8)
def send_password_removed_email(user_id: str) -> None:
    user = User.objects.filter(id=user_id).first()
    if user is None:
        return
    send_templated_email(
        recipient=user.email,
        subject="Your Pinstead account now uses Google",
        template_name="accounts/email/password_removed",
        context={},
    )
