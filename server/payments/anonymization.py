"""Removal of every link from a payment or a voucher to a person or a pin."""

from datetime import UTC

from django.contrib.postgres.functions import RandomUUID
from django.db.models import QuerySet
from django.db.models.functions import TruncMonth

from accounts.models import User
from payments.models import Payment, Voucher


def detach_user_payments(user: User) -> None:
    """Run in the transaction that deletes `user`, with the user's row locked."""
    locked_ids = Payment.objects.select_for_update().filter(user=user).values_list("pk", flat=True)
    payments = Payment.objects.filter(pk__in=list(locked_ids))
    payments.update(
        user=None,
        address=None,
        voucher=None,
        idempotency_key="",
        request_fingerprint="",
        email_due_at=None,
    )
    # An unsettled payment keeps its ID for a possible refund; settlement anonymises it.
    anonymize_payments(payments.filter(next_check_at=None))
    Voucher.objects.filter(redeemed_by=user).update(
        redeemed_by=None, redeemed_at=TruncMonth("redeemed_at", tzinfo=UTC)
    )


def anonymize_payments(payments: QuerySet[Payment]) -> None:
    """Replace the values by which a detached, settled payment could be matched with other records.

    The ID and `provider_ref` identify the card at the gateway. The exact time identifies the
    address that was created in the same transaction.
    """
    payments.update(
        id=RandomUUID(), provider_ref="", created_at=TruncMonth("created_at", tzinfo=UTC)
    )
