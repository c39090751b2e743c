"""Buying an address.

Every transaction that takes several locks takes them in this order: user, voucher or payment,
address. The user's lock serialises that user's purchases and account deletion.
"""

import hashlib
import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotAuthenticated

from accounts.models import User
from addresses.models import AddressStatus
from addresses.services import create_address
from geo.countries import resolve_country
from payments.emails import queue_payment_email
from payments.errors import (
    GooglePayUnavailableError,
    IdempotencyKeyReusedError,
    PaymentNotFoundError,
    PriceChangedError,
    TooManyDeclinesError,
    VoucherNotFoundError,
)
from payments.gateway import CardAuthorization
from payments.hyperswitch import is_gateway_configured
from payments.models import Payment, PaymentMethod, PaymentStatus, PlanPrice
from payments.plans import get_price
from payments.reconciliation import charge_card
from payments.vouchers import redeem_voucher

# Stops an account from being used to test stolen cards.
MAX_DECLINES = 10
DECLINE_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class Order:
    user: User
    idempotency_key: str
    # The keyword arguments of create_address, except `owner` and `status`.
    address_fields: Mapping[str, Any]


def purchase_with_voucher(order: Order, *, voucher_code: str) -> Payment:
    """Redeem the voucher and create the address in one transaction."""
    fingerprint = _compute_fingerprint(order, voucher_code=voucher_code)
    with transaction.atomic():
        lock_user(order.user)
        if recorded_payment := _find_recorded_payment(order, fingerprint):
            return recorded_payment
        price = _get_order_price(order)
        voucher = redeem_voucher(user=order.user, code=voucher_code, address_class=price.plan_id)
        if voucher is not None:
            payment = _record_payment(
                order,
                fingerprint,
                price,
                address_status=AddressStatus.ACTIVE,
                method=PaymentMethod.VOUCHER,
                status=PaymentStatus.SUCCEEDED,
                voucher=voucher,
                email_due_at=timezone.now(),
            )
            queue_payment_email(payment.id)
            return payment
    # Raised outside the transaction, which would otherwise roll back the wrong guess.
    raise VoucherNotFoundError


def purchase_with_card(
    order: Order, *, card: CardAuthorization, currency: str, amount_minor: int
) -> Payment:
    """Commit a pending address, then charge `card`, so that a crash leaves a record to settle.

    `currency` and `amount_minor` are the price that the user was shown.
    """
    # The card is excluded because Google Pay returns a new token for each retry.
    fingerprint = _compute_fingerprint(order, currency=currency, amount_minor=amount_minor)
    with transaction.atomic():
        lock_user(order.user)
        if recorded_payment := _find_recorded_payment(order, fingerprint):
            return recorded_payment
        if not is_gateway_configured():
            raise GooglePayUnavailableError
        _check_decline_limit(order.user)
        price = _get_order_price(order)
        if (price.currency, price.amount_minor) != (currency, amount_minor):
            raise PriceChangedError(str(price))
        payment = _record_payment(
            order,
            fingerprint,
            price,
            address_status=AddressStatus.PENDING,
            method=PaymentMethod.GOOGLE_PAY,
            status=PaymentStatus.INITIATED,
            next_check_at=timezone.now() + timedelta(seconds=settings.GATEWAY_TIMEOUT_S),
        )
    charge_card(payment, card)
    return get_payment(order.user, order.idempotency_key)


def get_payment(user: User, idempotency_key: str) -> Payment:
    payment = _find_payment(user, idempotency_key)
    if payment is None:
        raise PaymentNotFoundError
    return payment


def lock_user(user: User) -> None:
    """Raise NotAuthenticated if the account has been deleted since the request was authenticated.

    `no_key` lets foreign key checks proceed; they would deadlock with a waiting deletion.
    """
    if not User.objects.select_for_update(no_key=True).filter(pk=user.pk).exists():
        raise NotAuthenticated


def _find_payment(user: User, idempotency_key: str) -> Payment | None:
    payments = Payment.objects.filter(user=user, idempotency_key=idempotency_key)
    # One query reads both rows, so their statuses agree during a concurrent settlement.
    return payments.select_related("address").first()


def _find_recorded_payment(order: Order, fingerprint: str) -> Payment | None:
    payment = _find_payment(order.user, order.idempotency_key)
    if payment is not None and payment.request_fingerprint != fingerprint:
        raise IdempotencyKeyReusedError
    return payment


def _compute_fingerprint(order: Order, **payment_fields: str | int) -> str:
    # An omitted optional field and an empty one describe the same purchase.
    fields = {
        name: value for name, value in order.address_fields.items() if value not in ("", None)
    }
    text = json.dumps(fields | payment_fields, sort_keys=True, default=str)
    return hashlib.sha256(text.encode()).hexdigest()


def _check_decline_limit(user: User) -> None:
    declines = Payment.objects.filter(
        user=user, status=PaymentStatus.FAILED, created_at__gt=timezone.now() - DECLINE_WINDOW
    )
    if declines.count() >= MAX_DECLINES:
        raise TooManyDeclinesError(DECLINE_WINDOW)


def _get_order_price(order: Order) -> PlanPrice:
    country = resolve_country(order.address_fields["lat"], order.address_fields["lng"])
    return get_price(order.address_fields["address_class"], country.currency)


def _record_payment(
    order: Order,
    fingerprint: str,
    price: PlanPrice,
    *,
    address_status: AddressStatus,
    **payment_fields: Any,
) -> Payment:
    return Payment.objects.create(
        user=order.user,
        idempotency_key=order.idempotency_key,
        request_fingerprint=fingerprint,
        address=create_address(owner=order.user, status=address_status, **order.address_fields),
        class_purchased=price.plan_id,
        currency=price.currency,
        amount_minor=price.amount_minor,
        **payment_fields,
    )
