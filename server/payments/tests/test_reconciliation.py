from datetime import timedelta

import pytest

from addresses.models import AddressStatus, DigitalAddress
from payments import views
from payments.gateway import Charge, ChargeStatus
from payments.models import Payment, PaymentStatus, ReviewReason
from payments.settlement import (
    MAX_PENDING_AGE,
    MISSING_CHARGE_GRACE_PERIOD,
    MISSING_CHARGE_WATCH_PERIOD,
    apply_charge,
)
from payments.tests.helpers import (
    assert_charges_match_addresses,
    buy_with_card,
    poll_payment,
    run_periodic_task,
    start_pending_purchase,
)

pytestmark = pytest.mark.django_db

MINUTE = timedelta(minutes=1)


@pytest.fixture
def unsent_payment(user_client, gateway):
    """A pending payment whose charge never reached the gateway."""
    gateway.is_down = True
    buy_with_card(user_client)
    gateway.is_down = False
    return Payment.objects.get()


def get_payment_state():
    payment = Payment.objects.get()
    return payment.status, payment.review_reason


@pytest.mark.parametrize(("status", "expected_count"), [("succeeded", 1), ("expired", 0)])
def test_periodic_task_settles_without_a_poll(user_client, gateway, status, expected_count):
    start_pending_purchase(user_client, gateway)
    gateway.finish_charges(status)

    run_periodic_task(after=MINUTE)

    assert_charges_match_addresses(gateway, expected_count=expected_count)


def test_poll_of_a_processing_charge_returns_the_pending_address(user_client, gateway):
    address = start_pending_purchase(user_client, gateway)

    assert poll_payment(user_client).json() == {"status": "initiated", "address": address}


def test_polls_above_the_rate_do_not_reach_the_gateway(
    user_client, gateway, stub_server, monkeypatch
):
    monkeypatch.setattr(views, "GATEWAY_POLL_RATE", "1/hour")
    start_pending_purchase(user_client, gateway)
    poll_payment(user_client)
    stub_server.requests.clear()

    assert poll_payment(user_client).json()["status"] == "initiated"
    assert stub_server.requests == []


def test_periodic_task_skips_a_payment_that_it_has_just_checked(user_client, gateway, stub_server):
    start_pending_purchase(user_client, gateway)
    run_periodic_task(after=MINUTE)
    stub_server.requests.clear()

    run_periodic_task(after=MINUTE)

    assert stub_server.requests == []


def test_long_gateway_outage_is_flagged_and_never_a_failure(unsent_payment, gateway):
    gateway.is_down = True

    run_periodic_task(after=MAX_PENDING_AGE + MINUTE)

    assert get_payment_state() == (PaymentStatus.INITIATED, ReviewReason.OVERDUE)


def test_missing_charge_stays_pending_during_the_grace_period(unsent_payment):
    run_periodic_task(after=MISSING_CHARGE_GRACE_PERIOD - MINUTE)

    assert get_payment_state() == (PaymentStatus.INITIATED, "")


def test_charge_that_appears_after_the_release_is_refunded(unsent_payment, gateway):
    run_periodic_task(after=MISSING_CHARGE_GRACE_PERIOD)
    gateway.charges[unsent_payment.reference] = {
        "payment_id": unsent_payment.reference,
        "status": "succeeded",
        "amount": unsent_payment.amount_minor,
        "currency": unsent_payment.currency,
    }

    run_periodic_task(after=timedelta(hours=2))

    assert get_payment_state() == (PaymentStatus.REFUNDED, "")
    assert_charges_match_addresses(gateway, expected_count=0)


def test_missing_charge_is_not_checked_after_the_watch_period(unsent_payment):
    run_periodic_task(after=MISSING_CHARGE_WATCH_PERIOD + MINUTE)

    assert Payment.objects.get().next_check_at is None


def test_charge_that_disappears_is_flagged_instead_of_failed(user_client, gateway):
    start_pending_purchase(user_client, gateway)
    gateway.charges.clear()

    run_periodic_task(after=MISSING_CHARGE_GRACE_PERIOD)

    assert get_payment_state() == (PaymentStatus.INITIATED, ReviewReason.CHARGE_MISSING)


def test_charge_held_for_review_is_flagged_and_stays_pending(user_client, gateway):
    gateway.charge_overrides = {"status": "partially_captured"}

    assert buy_with_card(user_client).status_code == 202
    assert get_payment_state() == (PaymentStatus.INITIATED, ReviewReason.GATEWAY_STATUS)


def test_flag_clears_when_the_gateway_settles_the_charge(user_client, gateway):
    gateway.charge_overrides = {"status": "review"}
    buy_with_card(user_client)
    gateway.charges[Payment.objects.get().reference]["status"] = "succeeded"

    run_periodic_task(after=MINUTE)

    assert get_payment_state() == (PaymentStatus.SUCCEEDED, "")


@pytest.mark.parametrize("status", ChargeStatus)
def test_late_gateway_reply_never_changes_an_active_address(user_client, gateway, status):
    buy_with_card(user_client)

    apply_charge(Payment.objects.get().id, Charge(status), should_email_decline=True)

    assert get_payment_state() == (PaymentStatus.SUCCEEDED, "")
    assert DigitalAddress.objects.get().status == AddressStatus.ACTIVE


def test_pending_refund_is_followed_until_it_succeeds(user_client, gateway):
    gateway.charge_overrides = {"amount": 1}
    gateway.refund_status = "pending"
    buy_with_card(user_client)
    assert Payment.objects.get().status == PaymentStatus.FAILED
    [refund] = gateway.refunds.values()
    refund["status"] = "succeeded"

    run_periodic_task(after=MINUTE)

    assert (Payment.objects.get().status, len(gateway.refunds)) == (PaymentStatus.REFUNDED, 1)


def test_failed_refund_is_retried_under_a_new_id(user_client, gateway):
    gateway.charge_overrides = {"amount": 1}
    gateway.refund_status = "failed"
    buy_with_card(user_client)
    assert get_payment_state() == (PaymentStatus.FAILED, ReviewReason.REFUND_FAILED)
    gateway.refund_status = "succeeded"

    run_periodic_task(after=MINUTE)

    assert [refund["status"] for refund in gateway.refunds.values()] == ["failed", "succeeded"]
    assert_charges_match_addresses(gateway, expected_count=0)
