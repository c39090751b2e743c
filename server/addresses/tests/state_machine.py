"""A Hypothesis state machine whose invariant is the permanence guarantee.

An app that writes addresses subclasses `PermanenceMachine`, adds its operations as rules and
passes the subclass to `run_machine`. The invariant finds new active rows by itself.
"""

from contextlib import ExitStack, suppress
from decimal import Decimal
from unittest.mock import patch

import pytest
from django.db import IntegrityError, transaction
from django.db.models import F, ProtectedError
from django.test import override_settings
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from addresses import services
from addresses.errors import ClassFullError
from addresses.models import AddressClass, AddressStatus, DigitalAddress
from addresses.tests.helpers import TABLE, execute_sql
from common.errors import ApplicationError

PINS = st.sampled_from(
    [
        {"lat": Decimal("-1.286389"), "lng": Decimal("36.817223")},
        {"lat": Decimal("0.000000"), "lng": Decimal("37.070000")},
        {"lat": Decimal("5.548611"), "lng": Decimal("-0.206944")},
        {"lat": Decimal("-16.800000"), "lng": Decimal("180.000000")},
    ]
)
ADDRESS_INDEXES = st.integers(0, 7)
LABELS = st.text(st.characters(categories=["L", "N"]), min_size=1, max_size=60)


def filter_row(address):
    return DigitalAddress.objects.filter(pk=address.pk)


def save_moved_pin(address):
    address.lat += 1
    address.save()


def bulk_update_pin(address):
    address.lng = 0
    DigitalAddress.objects.bulk_update([address], ["lng"])


def upsert_pin(address):
    address.pk, address.lat = None, 45
    DigitalAddress.objects.bulk_create(
        [address], update_conflicts=True, unique_fields=["code"], update_fields=["lat"]
    )


FORBIDDEN_WRITES = {
    "save": save_moved_pin,
    "delete": lambda address: address.delete(),
    "update_pin": lambda address: filter_row(address).update(lat=F("lat") + 1),
    "update_code": lambda address: filter_row(address).update(code=address.code[:-4] + "ZZZZ"),
    "return_to_pending": lambda address: filter_row(address).update(status=AddressStatus.PENDING),
    "bulk_update": bulk_update_pin,
    "upsert": upsert_pin,
    "queryset_delete": lambda address: filter_row(address).delete(),
    "delete_owner": lambda address: address.owner and address.owner.delete(),
    "raw_update": lambda address: execute_sql(f"UPDATE {TABLE} SET lng = lng / 2"),
    "raw_delete": lambda address: execute_sql(f"DELETE FROM {TABLE}"),
    "raw_truncate": lambda address: execute_sql(f"TRUNCATE {TABLE} CASCADE"),
}


class PermanenceMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.exit_stack = ExitStack()
        self.exit_stack.enter_context(transaction.atomic())
        self.exit_stack.callback(transaction.set_rollback, True)
        self.owner = UserFactory()
        self.guest_client = APIClient()
        self.first_pins = {}

    def teardown(self):
        self.exit_stack.close()

    def select_address(self, index):
        """Return an address of any status and owner, or None while there is none."""
        addresses = list(DigitalAddress.objects.order_by("id"))
        return addresses[index % len(addresses)] if addresses else None

    def patch_address(self, address, body):
        client = APIClient()
        client.force_authenticate(self.owner)
        return client.patch(f"/addresses/{address.code}", body)

    @rule(
        pin=PINS, address_class=st.sampled_from(AddressClass), status=st.sampled_from(AddressStatus)
    )
    def create_address(self, pin, address_class, status):
        services.create_address(
            owner=self.owner,
            status=status,
            address_class=address_class,
            label="Home",
            place_type="home",
            **pin,
        )

    @rule(index=ADDRESS_INDEXES)
    def draw_allocated_code(self, index):
        if address := self.select_address(index):
            pin = {"lat": address.lat + Decimal("0.0001"), "lng": address.lng}
            with (
                patch("addresses.codes.draw_suffix", return_value=address.code[2:]),
                pytest.raises(ClassFullError),
            ):
                self.create_address(pin, address.address_class, AddressStatus.ACTIVE)

    @rule(index=ADDRESS_INDEXES)
    def activate_address(self, index):
        if address := self.select_address(index):
            services.activate_address(address.pk)

    @rule(index=ADDRESS_INDEXES)
    def release_address(self, index):
        if address := self.select_address(index):
            services.release_address(address.pk)

    @rule(index=ADDRESS_INDEXES, label=LABELS)
    def edit_label(self, index, label):
        if address := self.select_address(index):
            expected_status = 200 if address.owner == self.owner else 404
            assert self.patch_address(address, {"label": label}).status_code == expected_status

    @rule(index=ADDRESS_INDEXES, name=st.sampled_from(["code", "lat", "lng", "status"]))
    def patch_fixed_field(self, index, name):
        if address := self.select_address(index):
            assert self.patch_address(address, {"label": "Moved", name: 1}).status_code == 400

    @rule()
    def erase_addresses(self):
        services.erase_owner_addresses(self.owner)

    @rule(index=ADDRESS_INDEXES, name=st.sampled_from(list(FORBIDDEN_WRITES)))
    def attempt_forbidden_write(self, index, name):
        """Some of these are legal on a pending row, so the invariant judges the outcome."""
        if address := self.select_address(index):
            with suppress(ApplicationError, IntegrityError, ProtectedError), transaction.atomic():
                FORBIDDEN_WRITES[name](address)

    @invariant()
    def check_codes_resolve_to_their_first_pins(self):
        for address in DigitalAddress.objects.filter(status=AddressStatus.ACTIVE):
            self.first_pins.setdefault(address.code, (float(address.lat), float(address.lng)))
        for code, expected_pin in self.first_pins.items():
            body = self.guest_client.get(f"/addresses/{code}").json()
            assert (body.get("lat"), body.get("lng")) == expected_pin, f"{code} moved or vanished"


@override_settings(RATE_LIMIT_LOOKUP="1000000/minute")
def run_machine(machine_class, **setting_overrides):
    """Run seeded examples of `machine_class`. The calling test needs the `db` fixture."""
    defaults = {
        "derandomize": True,
        "deadline": None,
        "max_examples": 25,
        "stateful_step_count": 30,
        "suppress_health_check": [HealthCheck.too_slow],
    }
    run_state_machine_as_test(machine_class, settings=settings(**defaults | setting_overrides))
