"""Each test forces one interleaving of an account deletion with another operation."""

from functools import partial

import pytest
from django.db import connection

from accounts.tokens import issue_token
from addresses.models import DigitalAddress
from addresses.tests.factories import DigitalAddressFactory
from addresses.tests.helpers import run_overlapping
from common.tests.concurrency import run_concurrently
from payments.models import Payment, PaymentStatus, VoucherStatus
from payments.reconciliation import reconcile_payment
from payments.tests.factories import VoucherFactory
from payments.tests.helpers import (
    assert_charges_match_addresses,
    buy_with_card,
    buy_with_voucher,
    start_pending_purchase,
)
from privacy.tests.helpers import DETAILS, delete_account, find_tables_containing

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def delete(user, create_client):
    return partial(delete_account, create_client(user))


@pytest.fixture
def edit(user, user_client):
    address = DigitalAddressFactory(owner=user)
    return partial(user_client.patch, f"/addresses/{address.code}", DETAILS)


@pytest.fixture(autouse=True)
def assert_no_personal_data_remains(user):
    yield
    assert find_tables_containing(user.id, user.email, *DETAILS.values()) == []


def test_purchase_in_progress_is_completed_and_then_erased(user_client, delete):
    buy = partial(buy_with_voucher, user_client, VoucherFactory().code, **DETAILS)

    run_overlapping(buy, delete)

    assert DigitalAddress.objects.get().owner is None


def test_purchase_during_a_deletion_is_refused_and_keeps_the_voucher(user_client, delete):
    voucher = VoucherFactory()
    buy = partial(buy_with_voucher, user_client, voucher.code, **DETAILS)

    response = run_overlapping(delete, buy)

    voucher.refresh_from_db()
    assert (response.status_code, voucher.status) == (401, VoucherStatus.UNUSED)


def test_edit_in_progress_is_completed_and_then_erased(edit, delete):
    run_overlapping(edit, delete)

    assert DigitalAddress.objects.get().label == ""


def test_edit_during_a_deletion_is_refused(edit, delete):
    response = run_overlapping(delete, edit)

    assert response.status_code == 404


def test_deletion_during_the_gateway_call_refunds_the_charge(
    user_client, delete, gateway, stub_server
):
    def delete_then_charge(request):
        if request.path == "/payments":
            delete()
            connection.close()
        return gateway(request)

    stub_server.handler = delete_then_charge

    buy_with_card(user_client, **DETAILS)

    assert Payment.objects.get().status == PaymentStatus.REFUNDED
    assert_charges_match_addresses(gateway, expected_count=0)


@pytest.mark.parametrize(("status", "expected_count"), [("succeeded", 1), ("failed", 0)])
def test_settlement_in_progress_is_completed_and_then_erased(
    user_client, delete, gateway, status, expected_count
):
    start_pending_purchase(user_client, gateway, **DETAILS)
    gateway.finish_charges(status)

    run_overlapping(partial(reconcile_payment, Payment.objects.get().id), delete)

    assert DigitalAddress.objects.count() == len(gateway.list_kept_charge_ids()) == expected_count


def test_settlement_during_a_deletion_refunds_the_charge(user_client, delete, gateway):
    start_pending_purchase(user_client, gateway, **DETAILS)
    gateway.finish_charges("succeeded")

    run_overlapping(delete, partial(reconcile_payment, Payment.objects.get().id))

    assert_charges_match_addresses(gateway, expected_count=0)


def test_token_issued_during_a_deletion_is_deleted_too(user, delete):
    def sign_in_then_continue(execute, sql, *args):
        if sql.startswith('UPDATE "addresses_digitaladdress"'):
            run_concurrently(partial(issue_token, user))
        return execute(sql, *args)

    with connection.execute_wrapper(sign_in_then_continue):
        delete()

    assert find_tables_containing(user.id) == []
