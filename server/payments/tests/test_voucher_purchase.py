import re

import pytest
import time_machine
from django.db import IntegrityError
from django.utils import timezone

from accounts.tests.factories import UserFactory
from addresses.models import DigitalAddress
from addresses.tests.factories import DigitalAddressFactory
from payments.models import Payment, Voucher, VoucherStatus
from payments.tests.factories import VoucherFactory
from payments.tests.helpers import buy_with_voucher, get_refusal, poll_payment, post_purchase
from payments.vouchers import GUESS_WINDOW, MAX_WRONG_GUESSES

pytestmark = pytest.mark.django_db

CODE = "7K2M9QXD01TB"
UNKNOWN_CODE = "ZZZZZZZZZZZZ"


@pytest.fixture(autouse=True)
def voucher(db):
    return VoucherFactory(code=CODE)


def assert_nothing_was_bought():
    assert Voucher.objects.get(code=CODE).status == VoucherStatus.UNUSED
    assert not DigitalAddress.objects.filter(label="Home, blue gate").exists()
    assert not Payment.objects.exists()


def exhaust_guesses(client):
    for _ in range(MAX_WRONG_GUESSES):
        assert get_refusal(buy_with_voucher(client, UNKNOWN_CODE)) == (422, "voucher_not_found")


def test_voucher_buys_an_active_address_in_the_country_of_the_pin(user_client):
    response = buy_with_voucher(user_client, CODE)

    assert (response.status_code, response.json()["status"]) == (201, "active")
    assert re.fullmatch("KE[0-9A-Z]{4}", response.json()["code"])


def test_purchase_redeems_the_voucher(user_client, user, voucher):
    buy_with_voucher(user_client, CODE)

    voucher.refresh_from_db()
    assert (voucher.status, voucher.redeemed_by) == (VoucherStatus.REDEEMED, user)


@pytest.mark.parametrize(
    "text",
    ["7k2m-9qxd-01tb", " 7K2M 9QXD 01TB\n", "7K2M\u20139QXD\u201101TB", "7K2M9QXDOlTB"],
    ids=["lower case", "spaces", "typographic dashes", "letters for digits"],
)
def test_voucher_is_accepted_as_typed_or_pasted(user_client, text):
    assert buy_with_voucher(user_client, text).status_code == 201


def test_redeemed_voucher_is_refused(user_client):
    buy_with_voucher(user_client, CODE)

    response = buy_with_voucher(user_client, CODE, key="purchase-2")

    assert get_refusal(response) == (422, "voucher_already_used")
    assert DigitalAddress.objects.count() == 1


def test_void_voucher_is_refused(user_client):
    void_voucher = VoucherFactory(status=VoucherStatus.VOID)

    assert get_refusal(buy_with_voucher(user_client, void_voucher.code)) == (422, "voucher_void")
    assert_nothing_was_bought()


def test_class_mismatch_names_both_classes(user_client):
    response = buy_with_voucher(user_client, CODE, **{"class": "C"})

    assert response.json()["error"] == {
        "code": "voucher_class_mismatch",
        "message": "This voucher is for Class A, but you chose Class C.",
    }
    assert_nothing_was_bought()


def test_pin_in_open_sea_leaves_the_voucher_unused(user_client):
    assert get_refusal(buy_with_voucher(user_client, CODE, lat=0, lng=-30)) == (422, "no_country")
    assert_nothing_was_bought()


def test_full_class_leaves_the_voucher_unused(user_client, monkeypatch):
    DigitalAddressFactory(code="KE7H3Q", label="Taken")
    monkeypatch.setattr("addresses.codes.draw_suffix", lambda length: "7H3Q")

    assert get_refusal(buy_with_voucher(user_client, CODE)) == (409, "class_full")
    assert_nothing_was_bought()


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"lat": "nan"}, "lat"),
        ({"lng": 396.817223}, "lng"),
        ({"label": " "}, "label"),
        ({"countryCode": "FR"}, "countryCode"),
        ({"code": "KE0000"}, "code"),
        ({"key": ""}, "Idempotency-Key"),
        ({"key": "a/b"}, "Idempotency-Key"),
        ({"key": "a" * 256}, "Idempotency-Key"),
    ],
)
def test_invalid_field_is_named_and_leaves_the_voucher_unused(user_client, fields, field_name):
    payment = {"method": "voucher", "voucherCode": CODE}

    response = post_purchase(user_client, payment, **fields)

    assert (response.status_code, list(response.json()["error"]["fields"])) == (400, [field_name])
    assert_nothing_was_bought()


@pytest.mark.parametrize(
    ("payment", "field_name"),
    [
        (None, "payment"),
        ("voucher", "payment.method"),
        ({"method": ["voucher"]}, "payment.method"),
        ({"method": "cash"}, "payment.method"),
        ({"method": "voucher", "voucherCode": "7K2M-9QXD"}, "payment.voucherCode"),
        ({"method": "voucher", "voucherCode": "7K2M9QXD01T\0"}, "payment.voucherCode"),
        ({"method": "voucher", "voucherCode": CODE, "token": "x"}, "payment.token"),
    ],
)
def test_invalid_payment_field_is_named(user_client, payment, field_name):
    response = post_purchase(user_client, payment)

    assert (response.status_code, list(response.json()["error"]["fields"])) == (400, [field_name])


def test_guest_cannot_buy(api_client):
    assert get_refusal(buy_with_voucher(api_client, CODE)) == (401, "not_authenticated")


def test_repeated_request_returns_the_first_address(user_client):
    first_response = buy_with_voucher(user_client, CODE)

    response = buy_with_voucher(user_client, CODE.lower(), description="", accuracyM=None)

    assert (response.status_code, response.json()) == (201, first_response.json())


def test_key_reused_for_another_body_is_refused(user_client):
    buy_with_voucher(user_client, VoucherFactory().code, label="Shop")

    assert get_refusal(buy_with_voucher(user_client, CODE)) == (409, "idempotency_key_reused")
    assert Voucher.objects.get(code=CODE).status == VoucherStatus.UNUSED


def test_key_of_a_refused_request_can_carry_a_corrected_body(user_client):
    buy_with_voucher(user_client, UNKNOWN_CODE)

    assert buy_with_voucher(user_client, CODE).status_code == 201


def test_two_users_can_use_the_same_key(user_client, create_client):
    buy_with_voucher(user_client, VoucherFactory().code)

    assert buy_with_voucher(create_client(UserFactory()), CODE).status_code == 201


def test_outcome_is_available_by_key(user_client):
    address = buy_with_voucher(user_client, CODE).json()

    assert poll_payment(user_client).json() == {"status": "succeeded", "address": address}


def test_outcome_is_hidden_from_other_users(user_client, create_client):
    buy_with_voucher(user_client, CODE)

    assert get_refusal(poll_payment(create_client(UserFactory()))) == (404, "payment_not_found")


def test_guess_limit_refuses_even_a_valid_voucher(user_client):
    exhaust_guesses(user_client)

    assert get_refusal(buy_with_voucher(user_client, CODE)) == (429, "rate_limited")
    assert_nothing_was_bought()


def test_guess_limit_ends_with_its_window(user_client):
    exhaust_guesses(user_client)

    with time_machine.travel(timezone.now() + GUESS_WINDOW):
        assert buy_with_voucher(user_client, CODE).status_code == 201


def test_guess_limit_is_per_user(user_client, create_client):
    exhaust_guesses(create_client(UserFactory()))

    assert buy_with_voucher(user_client, CODE).status_code == 201


def test_guess_limit_does_not_hide_a_completed_purchase(user_client):
    buy_with_voucher(user_client, CODE, key="completed")
    exhaust_guesses(user_client)

    assert buy_with_voucher(user_client, CODE, key="completed").status_code == 201


@pytest.mark.parametrize("status", [VoucherStatus.REDEEMED, VoucherStatus.VOID])
def test_database_refuses_to_make_a_voucher_unused_again(status):
    Voucher.objects.update(status=status)

    with pytest.raises(IntegrityError, match="final status"):
        Voucher.objects.update(status=VoucherStatus.UNUSED)
