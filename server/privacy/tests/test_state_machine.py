"""The permanence state machine, extended with purchases, reconciliation and account deletion."""

from hypothesis import strategies as st
from hypothesis.stateful import invariant, rule
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from addresses.models import AddressStatus, DigitalAddress
from addresses.tests.state_machine import PermanenceMachine, run_machine
from payments.models import Payment, PaymentMethod, PaymentStatus
from payments.reconciliation import reconcile_payment
from payments.tests.factories import VoucherFactory
from payments.tests.helpers import buy_with_card, buy_with_voucher
from privacy.tests.helpers import delete_account

# Few keys, so that some purchases are repeats.
IDEMPOTENCY_KEYS = st.sampled_from(["key-1", "key-2", "key-3", "key-4"])
CHARGE_STATUSES = st.sampled_from(
    ["succeeded", "failed", "processing", "review", "requires_customer_action"]
)


class PurchaseMachine(PermanenceMachine):
    def __init__(self, gateway):
        super().__init__()
        self.gateway = gateway
        gateway.charges.clear()
        gateway.refunds.clear()

    def create_owner_client(self):
        client = APIClient()
        client.force_authenticate(self.owner)
        return client

    @rule(key=IDEMPOTENCY_KEYS)
    def purchase_with_voucher(self, key):
        response = buy_with_voucher(self.create_owner_client(), VoucherFactory().code, key=key)
        assert response.status_code in {201, 409}

    @rule(key=IDEMPOTENCY_KEYS, status=CHARGE_STATUSES)
    def purchase_with_card(self, key, status):
        self.gateway.charge_overrides = {"status": status}
        response = buy_with_card(self.create_owner_client(), key=key)
        assert response.status_code in {201, 202, 402, 409}

    @rule(status=CHARGE_STATUSES)
    def reconcile_payments(self, status):
        """The gateway changes every charge, including those that already bought an address."""
        for charge in self.gateway.charges.values():
            charge["status"] = status
        for payment in Payment.objects.filter(method=PaymentMethod.GOOGLE_PAY):
            reconcile_payment(payment.id)

    @rule()
    def delete_account(self):
        delete_account(self.create_owner_client())
        self.owner = UserFactory()

    @invariant()
    def check_successful_payments_have_active_addresses(self):
        for payment in Payment.objects.filter(status=PaymentStatus.SUCCEEDED).exclude(user=None):
            assert payment.address.status == AddressStatus.ACTIVE

    @invariant()
    def check_ownerless_addresses_have_no_label(self):
        assert not DigitalAddress.objects.filter(owner=None).exclude(label="").exists()


def test_codes_keep_their_pins_through_purchases_and_deletions(db, gateway):
    run_machine(lambda: PurchaseMachine(gateway), max_examples=15)
