from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import Mock, patch

import pytest
from django.core import mail
from kombu.exceptions import OperationalError

from payments.emails import MAX_RETRY_AGE, RETRY_INTERVAL, send_payment_email
from payments.models import Payment
from payments.tests.factories import VoucherFactory
from payments.tests.helpers import (
    buy_with_card,
    buy_with_voucher,
    poll_payment,
    run_periodic_task,
    start_pending_purchase,
)

pytestmark = pytest.mark.django_db(transaction=True)


def break_mail_server():
    return patch("common.mail.send_mail", Mock(side_effect=SMTPException))


def break_broker():
    return patch.object(send_payment_email, "delay", Mock(side_effect=OperationalError))


def get_email_bodies():
    [email] = mail.outbox
    return [email.body, email.alternatives[0].content]


def test_receipt_goes_to_the_owner_with_the_code_in_its_subject(user_client, user, gateway):
    code = buy_with_card(user_client).json()["code"]

    [email] = mail.outbox
    assert (email.to, email.subject) == ([user.email], f"Your Pinstead address is {code}")


def test_receipt_has_the_link_pin_amount_and_reference_in_both_formats(user_client, gateway):
    code = buy_with_card(user_client).json()["code"]

    for body in get_email_bodies():
        assert f"https://pinstead.test/a/{code}" in body
        assert "-1.286389, 36.817223" in body
        assert "KES 2,500" in body
        assert Payment.objects.get().reference in body


def test_voucher_receipt_names_the_voucher_instead_of_an_amount(user_client):
    buy_with_voucher(user_client, VoucherFactory(code="7K2M9QXD41TB").code)

    for body in get_email_bodies():
        assert "Voucher ending in 41TB" in body
        assert "KES 2,500" not in body


def test_label_is_escaped_in_html_only(user_client, gateway):
    buy_with_card(user_client, label="<b>A & B</b>")

    text, html = get_email_bodies()
    assert "<b>A & B</b>" in text
    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in html


def test_immediate_decline_sends_no_email(user_client, gateway):
    gateway.charge_overrides = {"status": "failed"}

    buy_with_card(user_client)

    assert mail.outbox == []


def test_failure_of_a_pending_payment_is_emailed(user_client, gateway):
    start_pending_purchase(user_client, gateway)
    gateway.finish_charges("failed")

    poll_payment(user_client)

    for body in get_email_bodies():
        assert "You have not been charged" in body


def test_refund_is_emailed(user_client, gateway):
    gateway.charge_overrides = {"amount": 1}

    buy_with_card(user_client)

    for body in get_email_bodies():
        assert "refunding the full amount" in body


@pytest.mark.parametrize("start_outage", [break_mail_server, break_broker])
def test_outage_only_delays_the_receipt(user_client, start_outage):
    with start_outage():
        response = buy_with_voucher(user_client, VoucherFactory().code)
    assert (response.status_code, mail.outbox) == (201, [])

    run_periodic_task(after=RETRY_INTERVAL)

    assert len(mail.outbox) == 1


def test_sent_receipt_is_not_sent_again(user_client, gateway):
    buy_with_card(user_client)

    send_payment_email(str(Payment.objects.get().id))
    run_periodic_task(after=timedelta(hours=1))

    assert len(mail.outbox) == 1


def test_undeliverable_receipt_is_abandoned(user_client, gateway):
    with break_mail_server():
        buy_with_card(user_client)
        run_periodic_task(after=MAX_RETRY_AGE)

    assert Payment.objects.get().email_due_at is None
