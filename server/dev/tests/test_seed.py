import json

import pytest
from django.core.management import call_command

from accounts.tests.api import log_in
from dev.management.commands.seed import SEED_PATH
from payments.models import Voucher

pytestmark = pytest.mark.django_db

SEED = json.loads(SEED_PATH.read_text(encoding="utf-8"))


@pytest.fixture(autouse=True)
def seed_database(db):
    call_command("seed")


def test_seeded_user_can_log_in():
    user = SEED["users"][0]

    assert log_in(user["email"], user["password"]).status_code == 200


def test_seeded_address_resolves(api_client):
    address = SEED["addresses"][0]

    assert api_client.get(f"/addresses/{address['code']}").json()["lat"] == address["lat"]


def test_second_run_creates_no_duplicates():
    call_command("seed")

    assert Voucher.objects.count() == len(SEED["vouchers"])
