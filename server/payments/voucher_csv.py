"""The CSV file that an agent receives."""

import csv
import io
import re
import textwrap

from payments.models import VoucherBatch

# Spreadsheets also start a cell after a semicolon, tab or line break, depending on the locale.
FORMULA_START = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])")


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub(r"\1'", text)


def build_batch_csv(batch: VoucherBatch) -> str:
    output = io.StringIO()
    writer = csv.writer(output, lineterminator="\n")
    writer.writerow(["code", "printed_code", "class", "status", "agent", "batch"])
    agent_name = escape_formulas(batch.agent_name)
    for code, status in batch.vouchers.order_by("pk").values_list("code", "status"):
        printed_code = "-".join(textwrap.wrap(code, width=4))
        writer.writerow([code, printed_code, batch.address_class, status, agent_name, batch.pk])
    return output.getvalue()
