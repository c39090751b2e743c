from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
import time_machine
from allauth.account.models import EmailAddress
from allauth.socialaccount.models import SocialAccount
from django.contrib.admin.models import LogEntry
from django.core import mail

from accounts.models import User
from accounts.reset_codes import issue_reset_code
from accounts.tests.factories import PASSWORD, UserFactory
from addresses.models import DigitalAddress
from addresses.tests.factories import DigitalAddressFactory
from payments.emails import send_payment_email
from payments.models import Payment, PaymentStatus, Voucher
from payments.tests.factories import VoucherFactory
from payments.tests.helpers import (
    ADDRESS_BODY,
    IDEMPOTENCY_KEY,
    assert_charges_match_addresses,
    buy_with_card,
    buy_with_voucher,
    get_refusal,
    run_periodic_task,
    start_pending_purchase,
)
from privacy import services
from privacy.tests.helpers import DETAILS, delete_account, find_tables_containing

pytestmark = pytest.mark.django_db

PURCHASE_TIME = datetime(2027, 1, 10, 9, 41, tzinfo=UTC)
PURCHASE_MONTH = datetime(2027, 1, 1, tzinfo=UTC)


@pytest.fixture
def user(db):
    return UserFactory(email="wanjiru@example.com", display_name="Wanjiru Kamau")


@pytest.fixture
def used_account(user, user_client, gateway):
    """Give `user` a row in every table that can refer to an account."""
    EmailAddress.objects.get_or_create(user=user, email=user.email)
    SocialAccount.objects.create(
        user=user, provider="google", uid="google-subject", extra_data={"email": user.email}
    )
    issue_reset_code(user)
    buy_with_voucher(user_client, "ZZZZZZZZZZZZ")
    buy_with_voucher(user_client, VoucherFactory().code, key="voucher", **DETAILS)
    buy_with_card(user_client, key="card", **DETAILS)
    start_pending_purchase(user_client, gateway, key="pending", **DETAILS)


def test_no_table_keeps_personal_text_or_the_user_id(user, user_client, used_account):
    texts = [user.email, user.display_name, user.id, "google-subject", *DETAILS.values()]
    assert all(find_tables_containing(text) for text in texts)

    delete_account(user_client)

    assert find_tables_containing(*texts) == []


def test_code_still_resolves_to_its_pin_without_a_label(user_client, api_client):
    code = buy_with_voucher(user_client, VoucherFactory().code).json()["code"]

    delete_account(user_client)

    address = api_client.get(f"/addresses/{code}").json()
    expected = (ADDRESS_BODY["lat"], ADDRESS_BODY["lng"], "")
    assert (address["lat"], address["lng"], address["label"]) == expected


def test_every_device_is_signed_out(user, user_client, create_client):
    other_device = create_client(user)

    delete_account(user_client)

    assert get_refusal(other_device.get("/addresses/mine")) == (401, "not_authenticated")


def test_same_email_can_sign_up_again_and_owns_nothing(user, user_client, api_client, used_account):
    delete_account(user_client)

    session = api_client.post("/auth/signup", {"email": user.email, "password": PASSWORD}).json()

    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['token']}")
    assert api_client.get("/addresses/mine").json() == []


def test_other_accounts_are_unchanged(user_client, create_client):
    buy_with_voucher(create_client(UserFactory()), VoucherFactory().code)
    models = [Payment, Voucher, DigitalAddress]
    expected_rows = [model.objects.values().get() for model in models]

    delete_account(user_client)

    assert [model.objects.values().get() for model in models] == expected_rows


def test_guest_cannot_request_deletion(api_client):
    assert get_refusal(api_client.post("/account/deletion")) == (401, "not_authenticated")


def test_failure_in_the_last_step_deletes_nothing(user, used_account, monkeypatch):
    monkeypatch.setattr(User, "delete", Mock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        services.delete_account(user)

    assert (user.payments.count(), user.addresses.filter(label=DETAILS["label"]).count()) == (3, 3)


def test_payment_keeps_its_amount(user_client, gateway):
    buy_with_card(user_client)

    delete_account(user_client)

    payment = Payment.objects.get()
    assert (payment.status, payment.formatted_amount) == (PaymentStatus.SUCCEEDED, "KES 2,500")


def test_no_table_keeps_an_identifier_of_the_payment(user_client, gateway):
    buy_with_card(user_client)
    payment = Payment.objects.get()

    delete_account(user_client)

    identifiers = [payment.id, payment.provider_ref, payment.request_fingerprint, IDEMPOTENCY_KEY]
    assert find_tables_containing(*identifiers) == []


def test_payment_refers_to_no_address_or_voucher(user_client):
    buy_with_voucher(user_client, VoucherFactory().code)

    delete_account(user_client)

    assert Payment.objects.values_list("address", "voucher").get() == (None, None)


@time_machine.travel(PURCHASE_TIME)
def test_times_that_would_match_the_address_are_reduced_to_the_month(user, create_client):
    client = create_client(user)
    buy_with_voucher(client, VoucherFactory().code)

    delete_account(client)

    assert Payment.objects.get().created_at == Voucher.objects.get().redeemed_at == PURCHASE_MONTH


def test_addresses_do_not_share_the_time_of_the_deletion(user, user_client):
    address = DigitalAddressFactory(owner=user)

    delete_account(user_client)

    assert DigitalAddress.objects.get().updated_at == address.updated_at


def test_voucher_stays_spent(user_client, create_client):
    code = VoucherFactory().code
    buy_with_voucher(user_client, code)

    delete_account(user_client)

    response = buy_with_voucher(create_client(UserFactory()), code)
    assert get_refusal(response) == (422, "voucher_already_used")


def test_admin_log_keeps_only_entries_about_other_records(user, user_client, gateway):
    buy_with_card(user_client)
    operator = UserFactory(is_staff=True)
    other_address = DigitalAddressFactory()
    for record in [user, user.payments.get(), user.addresses.get(), other_address]:
        LogEntry.objects.log_actions(operator.pk, [record], action_flag=2)

    delete_account(user_client)

    assert LogEntry.objects.get().get_edited_object() == other_address


def test_queued_receipt_is_not_sent(user_client, gateway):
    buy_with_card(user_client)
    queued_payment_id = str(Payment.objects.get().id)

    delete_account(user_client)

    send_payment_email(queued_payment_id)
    assert mail.outbox == []


@pytest.mark.parametrize(
    ("charge_status", "expected_status"),
    [("succeeded", PaymentStatus.REFUNDED), ("failed", PaymentStatus.FAILED)],
)
def test_pending_payment_ends_with_no_money_kept(
    user_client, gateway, charge_status, expected_status
):
    start_pending_purchase(user_client, gateway)
    delete_account(user_client)
    gateway.finish_charges(charge_status)

    run_periodic_task(after=timedelta(minutes=1))

    assert Payment.objects.get().status == expected_status
    assert_charges_match_addresses(gateway, expected_count=0)


def test_pending_payment_is_anonymised_once_it_settles(user_client, gateway):
    start_pending_purchase(user_client, gateway)
    payment = Payment.objects.get()
    delete_account(user_client)
    gateway.finish_charges("succeeded")

    run_periodic_task(after=timedelta(minutes=1))

    assert find_tables_containing(payment.id, payment.provider_ref) == []
