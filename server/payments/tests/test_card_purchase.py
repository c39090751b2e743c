import logging
from datetime import timedelta

import pytest
from django.db import connection
from django.test import override_settings

from addresses.models import DigitalAddress
from addresses.tests.factories import DigitalAddressFactory
from common.tests.stub_server import StubResponse
from payments.hyperswitch import HyperswitchGateway
from payments.models import Payment, PaymentStatus, PlanPrice, ReviewReason
from payments.purchases import MAX_DECLINES
from payments.settlement import MISSING_CHARGE_GRACE_PERIOD
from payments.tests.helpers import (
    CARD_PAYMENT,
    CARD_TOKEN,
    assert_charges_match_addresses,
    buy_with_card,
    get_refusal,
    poll_payment,
    post_purchase,
    run_periodic_task,
    start_pending_purchase,
)

pytestmark = pytest.mark.django_db

PARIS = {"lat": 48.8566, "lng": 2.3522}
KAMPALA = {"lat": 0.3136, "lng": 32.5811}
KUWAIT_CITY = {"lat": 29.3759, "lng": 47.9774}


def crash(*args, **kwargs):
    raise SystemExit


def test_successful_charge_buys_an_active_address(user_client, gateway):
    response = buy_with_card(user_client)

    assert (response.status_code, response.json()["status"]) == (201, "active")
    assert_charges_match_addresses(gateway, expected_count=1)


def test_decline_leaves_a_failed_payment_and_no_address(user_client, gateway):
    gateway.charge_overrides = {"status": "failed", "error_code": "card_declined"}

    assert get_refusal(buy_with_card(user_client)) == (402, "payment_declined")
    assert poll_payment(user_client).json() == {"status": "failed", "address": None}
    assert_charges_match_addresses(gateway, expected_count=0)


@pytest.mark.parametrize(("status", "expected_count"), [("succeeded", 1), ("failed", 0)])
def test_timeout_is_pending_until_a_poll_finds_the_outcome(
    user_client, gateway, status, expected_count
):
    gateway.charge_overrides = {"status": "processing"}
    gateway.response_override = StubResponse(delay_s=60)
    with override_settings(GATEWAY_TIMEOUT_S=0.5):
        response = buy_with_card(user_client)
    gateway.finish_charges(status)
    gateway.response_override = None

    assert (response.status_code, response.json()["status"]) == (202, "pending")
    assert poll_payment(user_client).json()["status"] == status
    assert_charges_match_addresses(gateway, expected_count=expected_count)


@pytest.mark.parametrize(
    "response", [StubResponse(b"", 500), StubResponse(b'{"status": ')], ids=["5xx", "malformed"]
)
def test_charge_behind_an_unusable_response_is_found_later(user_client, gateway, response):
    gateway.response_override = response
    assert buy_with_card(user_client).status_code == 202
    gateway.response_override = None

    run_periodic_task(after=timedelta(seconds=30))

    assert_charges_match_addresses(gateway, expected_count=1)


def test_pending_address_is_invisible_to_guests(user_client, api_client, gateway):
    code = start_pending_purchase(user_client, gateway)["code"]

    assert get_refusal(api_client.get(f"/addresses/{code}")) == (404, "address_not_found")


def test_charge_that_needs_3d_secure_is_cancelled(user_client, gateway):
    gateway.charge_overrides = {"status": "requires_customer_action"}

    assert get_refusal(buy_with_card(user_client)) == (402, "payment_declined")
    assert [charge["status"] for charge in gateway.charges.values()] == ["cancelled"]


def test_charge_stays_pending_until_its_cancellation_is_confirmed(
    user_client, gateway, stub_server
):
    gateway.charge_overrides = {"status": "requires_capture"}
    stub_server.handler = lambda request: (
        StubResponse(status=500) if request.path.endswith("/cancel") else gateway(request)
    )

    assert buy_with_card(user_client).status_code == 202


@pytest.mark.parametrize("overrides", [{"amount": 2500}, {"currency": "USD"}])
def test_amount_mismatch_is_refunded_and_flagged(user_client, gateway, overrides):
    gateway.charge_overrides = overrides

    response = buy_with_card(user_client)

    payment = Payment.objects.get()
    assert "refunded" in response.json()["error"]["message"]
    assert payment.status == PaymentStatus.REFUNDED
    assert payment.review_reason == ReviewReason.AMOUNT_MISMATCH
    assert_charges_match_addresses(gateway, expected_count=0)


def test_changed_price_is_refused_before_any_charge(user_client, gateway):
    PlanPrice.objects.filter(plan="A", currency="KES").update(amount_minor=300_000)

    assert get_refusal(buy_with_card(user_client)) == (422, "price_changed")
    assert_charges_match_addresses(gateway, expected_count=0)


def test_client_cannot_choose_another_currency_of_the_plan(user_client, gateway):
    response = post_purchase(user_client, {**CARD_PAYMENT, "currency": "USD", "amountMinor": 1999})

    assert get_refusal(response) == (422, "price_changed")


@pytest.mark.parametrize(
    ("pin", "currency", "amount_minor"),
    [(PARIS, "USD", 1999), (KAMPALA, "UGX", 75_000), (KUWAIT_CITY, "KWD", 6250)],
)
def test_charge_is_in_the_national_currency_or_else_usd(
    user_client, gateway, pin, currency, amount_minor
):
    PlanPrice.objects.create(plan_id="A", currency="UGX", amount_minor=75_000)
    PlanPrice.objects.create(plan_id="A", currency="KWD", amount_minor=6250)

    payment = {**CARD_PAYMENT, "currency": currency, "amountMinor": amount_minor}
    post_purchase(user_client, payment, **pin)

    [charge] = gateway.charges.values()
    assert (charge["currency"], charge["amount"]) == (currency, amount_minor)


def test_full_class_is_refused_before_any_charge(user_client, gateway, monkeypatch):
    DigitalAddressFactory(code="KE7H3Q")
    monkeypatch.setattr("addresses.codes.draw_suffix", lambda length: "7H3Q")

    assert get_refusal(buy_with_card(user_client)) == (409, "class_full")
    assert gateway.charges == {}


def test_card_is_refused_without_a_gateway(user_client):
    assert get_refusal(buy_with_card(user_client)) == (422, "google_pay_unavailable")


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [("succeeded", 201), ("processing", 202), ("failed", 402)]
)
def test_retry_with_a_fresh_token_returns_the_first_outcome_without_a_charge(
    user_client, gateway, stub_server, status, expected_status_code
):
    gateway.charge_overrides = {"status": status}
    buy_with_card(user_client)

    response = post_purchase(user_client, {**CARD_PAYMENT, "token": "fresh-token"})

    assert (response.status_code, len(stub_server.requests)) == (expected_status_code, 1)


def test_retry_after_a_price_change_returns_the_first_address(user_client, gateway):
    address = buy_with_card(user_client).json()
    PlanPrice.objects.update(amount_minor=1)

    assert buy_with_card(user_client).json() == address


def test_crash_before_the_charge_releases_the_address(user_client, gateway, monkeypatch):
    monkeypatch.setattr(HyperswitchGateway, "create_charge", crash)
    with pytest.raises(SystemExit):
        buy_with_card(user_client)
    assert DigitalAddress.objects.exists()

    run_periodic_task(after=MISSING_CHARGE_GRACE_PERIOD)

    assert Payment.objects.get().status == PaymentStatus.FAILED
    assert_charges_match_addresses(gateway, expected_count=0)


def test_crash_after_the_charge_activates_the_address(user_client, gateway, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("payments.reconciliation.apply_charge", crash)
        with pytest.raises(SystemExit):
            buy_with_card(user_client)

    run_periodic_task(after=timedelta(seconds=30))

    assert_charges_match_addresses(gateway, expected_count=1)


@pytest.mark.django_db(transaction=True)
def test_payment_is_committed_before_the_gateway_is_called(user_client, gateway, stub_server):
    committed_references = []

    def read_payments_then_respond(request):
        committed_references.extend(payment.reference for payment in Payment.objects.all())
        connection.close()
        return gateway(request)

    stub_server.handler = read_payments_then_respond

    buy_with_card(user_client)

    assert committed_references == list(gateway.charges)


def test_repeated_declines_are_rate_limited(user_client, gateway):
    gateway.charge_overrides = {"status": "failed"}
    for index in range(MAX_DECLINES):
        buy_with_card(user_client, key=f"decline-{index}")

    assert get_refusal(buy_with_card(user_client)) == (429, "rate_limited")
    assert len(gateway.charges) == MAX_DECLINES


def test_token_is_neither_stored_nor_logged(user_client, gateway, caplog):
    caplog.set_level(logging.DEBUG)
    error = {"type": "invalid_request", "code": "IR_06", "message": f"Bad value {CARD_TOKEN}"}
    gateway.response_override = StubResponse({"error": error}, 400)

    buy_with_card(user_client)

    assert "IR_06" in caplog.text
    assert "secret-card-token" not in caplog.text + str(Payment.objects.values().get())
