from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from addresses.models import AddressClass
from payments.forms import VoucherBatchForm
from payments.voucher_csv import build_batch_csv
from payments.vouchers import issue_vouchers


class Command(BaseCommand):
    help = "Issue a batch of vouchers for an agent and print it as CSV."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--address-class", required=True, type=str.upper, choices=AddressClass.values
        )
        parser.add_argument("--count", required=True, type=int)
        parser.add_argument("--agent", required=True, dest="agent_name")

    def handle(self, *args: Any, **options: Any) -> None:
        form = VoucherBatchForm(options)
        if not form.is_valid():
            raise CommandError(f"Invalid arguments:\n{form.errors.as_text()}")
        batch = form.save(commit=False)
        issue_vouchers(batch, count=form.cleaned_data["count"])
        self.stdout.write(build_batch_csv(batch))
