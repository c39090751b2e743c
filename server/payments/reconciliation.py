"""Calls to the gateway. None is made inside a transaction."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.utils import timezone

from payments.gateway import CardAuthorization, Charge, ChargeStatus, GatewayUnavailableError
from payments.hyperswitch import get_gateway
from payments.models import Payment
from payments.settlement import apply_charge, apply_refund, schedule_next_check

logger = logging.getLogger(__name__)


def charge_card(payment: Payment, card: CardAuthorization) -> None:
    """Charge a committed payment. It stays initiated if the outcome is unknown."""
    with _tolerate_gateway_outage(payment):
        charge = get_gateway().create_charge(
            payment.reference,
            amount_minor=payment.amount_minor,
            currency=payment.currency,
            card=card,
        )
        # The buyer reads a decline in the response to this request.
        _settle_charge(payment, charge, should_email_decline=False)


def reconcile_payment(payment_id: UUID) -> None:
    """Ask the gateway about an unsettled payment; activate, release or refund accordingly."""
    payment = schedule_next_check(payment_id)
    if payment is None:
        return
    with _tolerate_gateway_outage(payment):
        if payment.is_refund_due:
            _refund_payment(payment)
        else:
            charge = get_gateway().retrieve_charge(payment.reference)
            _settle_charge(payment, charge, should_email_decline=True)


def reconcile_due_payments() -> None:
    """Overlapping runs share the work, because each check first postpones its payment."""
    due_payments = Payment.objects.filter(next_check_at__lte=timezone.now())
    due_ids = due_payments.order_by("next_check_at").values_list("pk", flat=True)
    while payment_id := due_ids.first():
        reconcile_payment(payment_id)


def _settle_charge(payment: Payment, charge: Charge, *, should_email_decline: bool) -> None:
    if charge.status is ChargeStatus.INCOMPLETE:
        charge = get_gateway().cancel_charge(payment.reference)
    updated = apply_charge(payment.id, charge, should_email_decline=should_email_decline)
    if updated is not None and updated.is_refund_due:
        _refund_payment(updated)


def _refund_payment(payment: Payment) -> None:
    status = get_gateway().refund_charge(payment.reference, refund_id=payment.refund_id)
    apply_refund(payment.id, refund_id=payment.refund_id, status=status)


@contextmanager
def _tolerate_gateway_outage(payment: Payment) -> Iterator[None]:
    try:
        yield
    except GatewayUnavailableError as error:
        # The log formatter redacts exception arguments; this message holds no sensitive data.
        logger.warning("Payment %s stays unsettled: %s", payment.reference, str(error))
