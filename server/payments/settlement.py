"""State changes of a card payment.

Each public function locks and rereads the payment, so a late or repeated gateway reply is harmless.
None of them calls the gateway.
"""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.events import send_account_event
from addresses.services import activate_address, release_address
from payments.anonymization import anonymize_payments
from payments.emails import queue_payment_email
from payments.gateway import Charge, ChargeStatus, RefundStatus
from payments.models import Payment, PaymentStatus, ReviewReason

logger = logging.getLogger(__name__)

ADDRESSES_CHANGED_EVENT = "addresses.changed"

# Longer than the gateway's 180 s lock on a charge that it is still creating.
MISSING_CHARGE_GRACE_PERIOD = timedelta(minutes=5)
# A charge that appears this long after its payment failed is still found and refunded.
MISSING_CHARGE_WATCH_PERIOD = timedelta(days=1)
MAX_PENDING_AGE = timedelta(hours=1)
MAX_UNSETTLED_AGE = timedelta(days=7)

# The interval between checks is the payment's age divided by CHECK_BACKOFF_DIVISOR.
CHECK_BACKOFF_DIVISOR = 10
MIN_CHECK_INTERVAL = timedelta(seconds=15)
MAX_CHECK_INTERVAL = timedelta(hours=1)


@transaction.atomic
def schedule_next_check(payment_id: UUID) -> Payment | None:
    """Postpone the periodic check and return the payment, or return None if it is settled."""
    payment = _lock_payment(payment_id)
    if payment is None or payment.next_check_at is None:
        return None
    age = _get_age(payment)
    interval = min(max(age / CHECK_BACKOFF_DIVISOR, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
    payment.next_check_at = timezone.now() + interval
    max_age = MAX_PENDING_AGE if payment.status == PaymentStatus.INITIATED else MAX_UNSETTLED_AGE
    if age > max_age and not payment.review_reason:
        _request_review(payment, ReviewReason.OVERDUE)
    payment.save()
    return payment


@transaction.atomic
def apply_charge(payment_id: UUID, charge: Charge, *, should_email_decline: bool) -> Payment | None:
    """Bring the payment and its address into agreement with `charge`."""
    payment = _lock_payment(payment_id)
    if payment is None or payment.next_check_at is None or payment.is_refund_due:
        return payment
    payment.provider_ref = charge.provider_ref or payment.provider_ref
    payment.gateway_status = charge.gateway_status or payment.gateway_status
    match charge.status:
        case ChargeStatus.SUCCEEDED:
            _apply_successful_charge(payment, charge)
        case ChargeStatus.FAILED:
            _fail_payment(payment, should_email=should_email_decline)
            _mark_settled(payment)
        case ChargeStatus.NOT_FOUND:
            _apply_missing_charge(payment)
        case ChargeStatus.NEEDS_REVIEW:
            _request_review(payment, ReviewReason.GATEWAY_STATUS)
    _save_payment(payment)
    return payment


@transaction.atomic
def apply_refund(payment_id: UUID, *, refund_id: str, status: RefundStatus) -> None:
    payment = _lock_payment(payment_id)
    if payment is None or not payment.is_refund_due or payment.refund_id != refund_id:
        return
    match status:
        case RefundStatus.SUCCEEDED:
            _mark_refunded(payment)
        case RefundStatus.FAILED:
            payment.failed_refund_count += 1
            _request_review(payment, ReviewReason.REFUND_FAILED)
        case RefundStatus.NEEDS_REVIEW:
            _request_review(payment, ReviewReason.REFUND_FAILED)
    _save_payment(payment)


@transaction.atomic
def record_manual_refund(payment_id: UUID) -> bool:
    """Close a payment that the operator refunded. Return False unless it awaited review."""
    payment = _lock_payment(payment_id)
    if payment is None or payment.next_check_at is None or not payment.review_reason:
        return False
    _fail_payment(payment, should_email=True)
    _mark_refunded(payment)
    payment.review_reason = ""
    _save_payment(payment)
    return True


def dismiss_review(payment_id: UUID) -> bool:
    """Clear the review of a settled payment. Return False if it is unsettled."""
    return bool(Payment.objects.filter(pk=payment_id, next_check_at=None).update(review_reason=""))


def _apply_successful_charge(payment: Payment, charge: Charge) -> None:
    if (charge.amount_minor, charge.currency) != (payment.amount_minor, payment.currency):
        _request_review(payment, ReviewReason.AMOUNT_MISMATCH)
    elif payment.address_id is not None and activate_address(payment.address_id):
        payment.status = PaymentStatus.SUCCEEDED
        _mark_settled(payment)
        _notify_owner(payment, should_email=True)
        return
    _fail_payment(payment, should_email=True)
    payment.is_refund_due = True
    payment.next_check_at = timezone.now()


def _apply_missing_charge(payment: Payment) -> None:
    age = _get_age(payment)
    if age < MISSING_CHARGE_GRACE_PERIOD:
        return
    if payment.gateway_status:
        # The gateway has reported this charge before, so it probably has a changed configuration.
        _request_review(payment, ReviewReason.CHARGE_MISSING)
        return
    _fail_payment(payment, should_email=True)
    payment.review_reason = ""
    if age > MISSING_CHARGE_WATCH_PERIOD:
        _mark_settled(payment)


def _fail_payment(payment: Payment, *, should_email: bool) -> None:
    if payment.status != PaymentStatus.INITIATED:
        return
    payment.status = PaymentStatus.FAILED
    if payment.address_id is not None:
        release_address(payment.address_id)
        payment.address = None
    _notify_owner(payment, should_email=should_email)


def _mark_refunded(payment: Payment) -> None:
    payment.status = PaymentStatus.REFUNDED
    payment.is_refund_due = False
    _mark_settled(payment)


def _mark_settled(payment: Payment) -> None:
    payment.next_check_at = None
    # A wrong amount indicates a fault that the refund does not repair.
    if payment.review_reason != ReviewReason.AMOUNT_MISMATCH:
        payment.review_reason = ""


def _request_review(payment: Payment, reason: ReviewReason) -> None:
    if payment.review_reason != reason:
        logger.error("Payment %s needs review: %s", payment.reference, reason.value)
    payment.review_reason = reason


def _notify_owner(payment: Payment, *, should_email: bool) -> None:
    if payment.user_id is None:
        return
    send_account_event(payment.user_id, ADDRESSES_CHANGED_EVENT)
    if should_email:
        payment.email_due_at = timezone.now()
        queue_payment_email(payment.id)


def _lock_payment(payment_id: UUID) -> Payment | None:
    """Return None if the payment has been anonymised, which replaces its ID."""
    return Payment.objects.select_for_update().filter(pk=payment_id).first()


def _save_payment(payment: Payment) -> None:
    payment.save()
    if payment.user_id is None and payment.next_check_at is None:
        anonymize_payments(Payment.objects.filter(pk=payment.pk))


def _get_age(payment: Payment) -> timedelta:
    return timezone.now() - payment.created_at
