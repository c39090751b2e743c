"""E-mails about a payment's outcome. `Payment.email_due_at` records that one is owed."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from common.mail import send_templated_email
from payments.models import Payment

RETRY_INTERVAL = timedelta(minutes=10)
# A payment older than this gets one more attempt and no retry.
MAX_RETRY_AGE = timedelta(days=3)


def queue_payment_email(payment_id: UUID) -> None:
    """Queue the e-mail after commit. A broker error is logged; `queue_due_emails` recovers."""
    transaction.on_commit(lambda: send_payment_email.delay(str(payment_id)), robust=True)


def queue_due_emails() -> None:
    due_payments = Payment.objects.filter(email_due_at__lte=timezone.now())
    for payment_id in due_payments.values_list("pk", flat=True):
        queue_payment_email(payment_id)


@shared_task
def send_payment_email(payment_id: str) -> None:
    """Take only an ID, so that the broker holds nothing that account deletion must remove."""
    payment = _claim_email(payment_id)
    if payment is None or payment.user is None:
        return
    if payment.address is not None:
        subject = f"Your Pinstead address is {payment.address.code}"
        template_name = "payments/email/receipt"
    else:
        subject = "Your Pinstead payment did not go through"
        template_name = "payments/email/failure"
    send_templated_email(
        recipient=payment.user.email,
        subject=subject,
        template_name=template_name,
        context={
            "payment": payment,
            "address": payment.address,
            "public_url": settings.PUBLIC_URL,
            "receipt_rows": _build_receipt_rows(payment),
        },
    )
    Payment.objects.filter(pk=payment_id).update(email_due_at=None)


@transaction.atomic
def _claim_email(payment_id: str) -> Payment | None:
    """Schedule the retry before sending, which also makes a duplicate task do nothing."""
    now = timezone.now()
    payment = (
        Payment.objects.select_for_update(of=["self"])
        .select_related("user", "address", "voucher")
        .filter(pk=payment_id, email_due_at__lte=now)
        .first()
    )
    if payment is not None:
        can_retry = now - payment.created_at < MAX_RETRY_AGE
        payment.email_due_at = now + RETRY_INTERVAL if can_retry else None
        payment.save(update_fields=["email_due_at"])
    return payment


def _build_receipt_rows(payment: Payment) -> dict[str, str]:
    rows = {"Item": f"Class {payment.class_purchased} address"}
    if payment.voucher is not None:
        # The buyer paid an agent, whose price the registry does not know.
        rows["Payment"] = str(payment.voucher)
    else:
        rows["Payment"] = payment.get_method_display()
        rows["Amount"] = payment.formatted_amount
    created_at = payment.created_at
    rows["Date"] = f"{created_at.day} {created_at:%B %Y, %H:%M} UTC"
    return rows
