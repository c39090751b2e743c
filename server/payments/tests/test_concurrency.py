import threading
from collections import Counter
from functools import partial

import pytest
from django.core import mail
from django.db import IntegrityError

from accounts.tests.factories import UserFactory
from addresses.models import DigitalAddress
from addresses.tests.helpers import run_overlapping
from common.tests.concurrency import BARRIER_TIMEOUT_S, run_concurrently
from payments import vouchers
from payments.gateway import Charge, ChargeStatus
from payments.models import Payment, PaymentStatus, Voucher, VoucherStatus
from payments.reconciliation import reconcile_payment
from payments.settlement import apply_charge
from payments.tests.factories import VoucherFactory
from payments.tests.helpers import (
    assert_charges_match_addresses,
    buy_with_card,
    buy_with_voucher,
    start_pending_purchase,
)

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 20


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def assert_one_of_many_buyers_redeems_the_voucher(create_client):
    # Different users, because the lock on one user would also serialise the requests.
    clients = [create_client(UserFactory()) for _ in range(REQUEST_COUNT)]
    code = VoucherFactory().code

    responses = run_concurrently(*(partial(buy_with_voucher, client, code) for client in clients))

    assert count_statuses(responses) == {201: 1, 422: REQUEST_COUNT - 1}
    assert DigitalAddress.objects.count() == 1


def test_concurrent_requests_with_one_voucher_create_one_address(create_client):
    assert_one_of_many_buyers_redeems_the_voucher(create_client)


def test_voucher_race_is_lost_without_the_row_lock(create_client, monkeypatch):
    all_have_read = threading.Barrier(REQUEST_COUNT)

    def read_without_lock(code):
        voucher = Voucher.objects.get(code=code)
        all_have_read.wait(BARRIER_TIMEOUT_S)
        return voucher

    monkeypatch.setattr(vouchers, "lock_voucher", read_without_lock)

    # Every request redeems the voucher, and only the constraint on payments stops the duplicates.
    with pytest.raises(IntegrityError, match="voucher_id"):
        assert_one_of_many_buyers_redeems_the_voucher(create_client)


def test_concurrent_repeats_of_a_voucher_request_all_return_one_address(create_client, user):
    clients = [create_client(user) for _ in range(REQUEST_COUNT)]
    code = VoucherFactory().code

    responses = run_concurrently(*(partial(buy_with_voucher, client, code) for client in clients))

    assert count_statuses(responses) == {201: REQUEST_COUNT}
    assert {response.json()["code"] for response in responses} == {
        DigitalAddress.objects.get().code
    }


def test_concurrent_guesses_cannot_exceed_the_limit(create_client, user):
    clients = [create_client(user) for _ in range(REQUEST_COUNT)]

    responses = run_concurrently(
        *(partial(buy_with_voucher, client, "ZZZZZZZZZZZZ") for client in clients)
    )

    assert count_statuses(responses)[422] == vouchers.MAX_WRONG_GUESSES


def test_voucher_is_either_redeemed_or_voided(user_client):
    voucher = VoucherFactory()

    response, _ = run_concurrently(
        partial(buy_with_voucher, user_client, voucher.code),
        partial(vouchers.void_unused_vouchers, voucher.batch),
    )

    voucher.refresh_from_db()
    assert (response.status_code, voucher.status, DigitalAddress.objects.count()) in {
        (201, VoucherStatus.REDEEMED, 1),
        (422, VoucherStatus.VOID, 0),
    }


def test_double_tap_charges_once(create_client, user, gateway):
    clients = [create_client(user), create_client(user)]

    responses = run_concurrently(*(partial(buy_with_card, client) for client in clients))

    assert responses[0].json()["code"] == responses[1].json()["code"]
    assert_charges_match_addresses(gateway, expected_count=1)


@pytest.fixture
def run_two_reconcilers(gateway, stub_server):
    """Return a function that makes two reconcilers receive each gateway reply together."""

    def run_reconcilers():
        both_have_asked = threading.Barrier(2)

        def respond_together(request):
            if request.path.startswith("/payments/"):
                both_have_asked.wait(BARRIER_TIMEOUT_S)
            return gateway(request)

        stub_server.handler = respond_together
        reconcile = partial(reconcile_payment, Payment.objects.get().id)
        run_concurrently(reconcile, reconcile)

    return run_reconcilers


@pytest.mark.parametrize(("status", "expected_count"), [("succeeded", 1), ("failed", 0)])
def test_concurrent_reconcilers_settle_once(
    user_client, gateway, run_two_reconcilers, status, expected_count
):
    start_pending_purchase(user_client, gateway)
    gateway.finish_charges(status)

    run_two_reconcilers()

    assert len(mail.outbox) == 1
    assert_charges_match_addresses(gateway, expected_count=expected_count)


def test_concurrent_reconcilers_refund_once(user_client, gateway, run_two_reconcilers):
    start_pending_purchase(user_client, gateway)
    gateway.charges[Payment.objects.get().reference].update(status="succeeded", amount=1)

    run_two_reconcilers()

    assert (Payment.objects.get().status, len(gateway.refunds)) == (PaymentStatus.REFUNDED, 1)
    assert_charges_match_addresses(gateway, expected_count=0)


def test_stale_reply_does_not_overwrite_a_settlement_in_progress(user_client, gateway):
    start_pending_purchase(user_client, gateway)
    gateway.finish_charges("succeeded")
    payment_id = Payment.objects.get().id
    stale_charge = Charge(ChargeStatus.PROCESSING)

    run_overlapping(
        partial(reconcile_payment, payment_id),
        partial(apply_charge, payment_id, stale_charge, should_email_decline=True),
    )

    assert Payment.objects.get().status == PaymentStatus.SUCCEEDED
