import json
from decimal import Decimal
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand
from django.db import transaction

from accounts.models import User
from addresses.codes import PREFIX_LENGTH, SUFFIX_LENGTHS
from addresses.models import AddressStatus, DigitalAddress
from geo.countries import COUNTRY_DATA_VERSION
from payments.models import Voucher, VoucherBatch

SEED_PATH = settings.BASE_DIR.parent / "dev" / "seed.json"
AGENT_NAME = "Sample agent"
CLASS_BY_SUFFIX_LENGTH = {length: name for name, length in SUFFIX_LENGTHS.items()}

Record = dict[str, Any]


class Command(BaseCommand):
    help = "Create the users, addresses and vouchers of dev/seed.json that do not exist yet."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        seed = json.loads(SEED_PATH.read_text(encoding="utf-8"), parse_float=Decimal)
        for record in seed["users"]:
            seed_user(record)
        seed_user(seed["operator"], is_staff=True, is_superuser=True)
        # The file lists the newest address first, as My addresses does.
        for record in reversed(seed["addresses"]):
            seed_address(record)
        for record in seed["vouchers"]:
            seed_voucher(record)


def seed_user(record: Record, **fields: bool) -> None:
    if not User.objects.filter(email=record["email"]).exists():
        User.objects.create_user(
            record["email"],
            record["password"],
            display_name=record.get("displayName", ""),
            **fields,
        )


def seed_address(record: Record) -> None:
    code = record["code"]
    DigitalAddress.objects.get_or_create(
        code=code,
        defaults={
            "owner": User.objects.get(email=record["ownerEmail"]),
            "country_code": code[:PREFIX_LENGTH],
            "country_data_version": COUNTRY_DATA_VERSION,
            "address_class": CLASS_BY_SUFFIX_LENGTH[len(code) - PREFIX_LENGTH],
            "lat": record["lat"],
            "lng": record["lng"],
            "label": record["label"],
            "place_type": record["placeType"],
            "description": record["description"],
            "contact_name": record["contactName"],
            "status": AddressStatus.ACTIVE,
        },
    )


def seed_voucher(record: Record) -> None:
    if Voucher.objects.filter(code=record["code"]).exists():
        return
    address_class = record["addressClass"]
    batch, _ = VoucherBatch.objects.get_or_create(
        agent_name=AGENT_NAME, address_class=address_class
    )
    Voucher.objects.create(code=record["code"], batch=batch, address_class=address_class)
