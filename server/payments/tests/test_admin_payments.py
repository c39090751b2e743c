import pytest

from accounts.tests.factories import UserFactory
from addresses.models import DigitalAddress
from payments.models import Payment, PaymentStatus
from payments.tests.helpers import buy_with_card

pytestmark = pytest.mark.django_db

PAYMENTS_URL = "/admin/payments/payment/"


@pytest.fixture
def create_payment(create_client, gateway):
    def buy_with_charge(**charge_overrides):
        user = UserFactory()
        gateway.charge_overrides = charge_overrides
        buy_with_card(create_client(user))
        return user.payments.get()

    return buy_with_charge


def list_payments(client, **query):
    return list(client.get(PAYMENTS_URL, query).context["cl"].result_list)


def run_action(client, action, payment):
    client.post(PAYMENTS_URL, {"action": action, "_selected_action": payment.pk})
    payment.refresh_from_db()


def test_review_filter_lists_only_flagged_payments(operator_client, create_payment):
    create_payment()
    flagged_payment = create_payment(status="review")

    assert list_payments(operator_client, review="needed") == [flagged_payment]


def test_payment_is_found_by_reference_code_or_email(operator_client, create_payment):
    create_payment()
    payment = create_payment()

    for term in [payment.reference, payment.address.code.lower(), payment.user.email.upper()]:
        assert list_payments(operator_client, q=term) == [payment]


def test_payment_page_shows_the_gateway_reference(operator_client, create_payment):
    payment = create_payment()

    assert payment.reference in operator_client.get(f"{PAYMENTS_URL}{payment.pk}/change/").text


@pytest.mark.parametrize("action", ["change", "delete"])
def test_payment_cannot_be_edited_or_deleted(operator_client, create_payment, action):
    payment = create_payment()

    assert operator_client.post(f"{PAYMENTS_URL}{payment.pk}/{action}/").status_code == 403


def test_manual_refund_releases_the_pending_address(operator_client, create_payment):
    payment = create_payment(status="partially_captured")

    run_action(operator_client, "record_manual_refunds", payment)

    assert (payment.status, payment.review_reason) == (PaymentStatus.REFUNDED, "")
    assert not DigitalAddress.objects.exists()


def test_manual_refund_does_not_apply_to_a_successful_payment(operator_client, create_payment):
    payment = create_payment()

    run_action(operator_client, "record_manual_refunds", payment)

    assert payment.status == PaymentStatus.SUCCEEDED


def test_review_of_a_settled_payment_can_be_dismissed(operator_client, create_payment):
    payment = create_payment(amount=1)

    run_action(operator_client, "dismiss_reviews", payment)

    assert not Payment.objects.exclude(review_reason="").exists()


def test_review_of_an_unsettled_payment_cannot_be_dismissed(operator_client, create_payment):
    payment = create_payment(status="review")

    run_action(operator_client, "dismiss_reviews", payment)

    assert payment.review_reason != ""
