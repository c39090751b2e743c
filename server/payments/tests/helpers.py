"""Purchases through the HTTP API, and the invariant that card tests end with."""

import time_machine
from django.utils import timezone

from addresses.models import AddressStatus, DigitalAddress
from payments.models import Payment, PaymentMethod
from payments.tasks import reconcile_payments

IDEMPOTENCY_KEY = "purchase-1"
CARD_TOKEN = '{"signature":"secret-card-token"}'
ADDRESS_BODY = {
    "lat": -1.286389,
    "lng": 36.817223,
    "label": "Home, blue gate",
    "placeType": "home",
    "class": "A",
}
CARD_PAYMENT = {
    "method": "gpay",
    "token": CARD_TOKEN,
    "cardDescription": "Visa 1111",
    "cardNetwork": "VISA",
    "cardLastDigits": "1111",
    "currency": "KES",
    "amountMinor": 250_000,
}


def post_purchase(client, payment, key=IDEMPOTENCY_KEY, **fields):
    body = {**ADDRESS_BODY, "payment": payment, **fields}
    return client.post("/addresses", body, headers={"Idempotency-Key": key})


def buy_with_voucher(client, code, **options):
    return post_purchase(client, {"method": "voucher", "voucherCode": code}, **options)


def buy_with_card(client, **options):
    return post_purchase(client, CARD_PAYMENT, **options)


def start_pending_purchase(client, gateway, **options):
    gateway.charge_overrides = {"status": "processing"}
    response = buy_with_card(client, **options)
    gateway.charge_overrides = {}
    assert response.status_code == 202
    return response.json()


def poll_payment(client, key=IDEMPOTENCY_KEY):
    return client.get(f"/payments/{key}")


def run_periodic_task(*, after):
    """Run the task as beat would, once the timedelta `after` has passed."""
    with time_machine.travel(timezone.now() + after):
        reconcile_payments()


def get_refusal(response):
    return response.status_code, response.json()["error"]["code"]


def assert_charges_match_addresses(gateway, *, expected_count):
    """Each kept charge bought one active address, and there is no other address."""
    paid_payments = Payment.objects.filter(
        method=PaymentMethod.GOOGLE_PAY, address__status=AddressStatus.ACTIVE
    )
    assert sorted(gateway.list_kept_charge_ids()) == sorted(p.reference for p in paid_payments)
    assert DigitalAddress.objects.count() == len(paid_payments) == expected_count
