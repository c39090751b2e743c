"""Removal of every link from a payment or a voucher to a person or a pin."""

import uuid
from datetime import UTC

from django.db.models.functions import TruncMonth

from accounts.models import User
from payments.models import Payment, Voucher


def detach_user_payments(user: User) -> None:
    """Run in the transaction that deletes `user`, with the user's row locked."""
    for payment in Payment.objects.select_for_update().filter(user=user):
        payment.user = None
        payment.address = None
        payment.voucher = None
        payment.idempotency_key = ""
        payment.request_fingerprint = ""
        payment.email_due_at = None
        payment.save()
        # An unsettled payment keeps its ID for a possible refund; settlement anonymises it.
        if payment.next_check_at is None:
            anonymize_payment(payment)
    Voucher.objects.filter(redeemed_by=user).update(
        redeemed_by=None, redeemed_at=TruncMonth("redeemed_at", tzinfo=UTC)
    )


def anonymize_payment(payment: Payment) -> None:
    """Replace the values by which a detached, settled payment could be matched with other records.

    The ID and `provider_ref` identify the card at the gateway. The exact time identifies the
    address that was created in the same transaction.
    """
    Payment.objects.filter(pk=payment.pk).update(
        id=uuid.uuid4(), provider_ref="", created_at=TruncMonth("created_at", tzinfo=UTC)
    )
