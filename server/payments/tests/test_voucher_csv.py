import csv
import io

import pytest
from django.core.management import CommandError, call_command

from payments.models import Voucher
from payments.tests.helpers import buy_with_voucher
from payments.voucher_csv import escape_formulas

pytestmark = pytest.mark.django_db


def run_issue_vouchers(count=3, agent="Mama Njeri Shop"):
    output = io.StringIO()
    arguments = ["--address-class=A", f"--count={count}", f"--agent={agent}"]
    call_command("issue_vouchers", *arguments, stdout=output)
    return list(csv.DictReader(io.StringIO(output.getvalue())))


def test_command_prints_every_issued_voucher():
    codes = [row["code"] for row in run_issue_vouchers(count=3)]

    assert len(codes) == 3
    assert sorted(codes) == sorted(Voucher.objects.values_list("code", flat=True))


@pytest.mark.parametrize("column", ["code", "printed_code"])
def test_printed_voucher_buys_an_address(user_client, column):
    [row] = run_issue_vouchers(count=1)

    assert buy_with_voucher(user_client, row[column]).status_code == 201


def test_no_code_can_be_read_as_a_number():
    assert all(row["code"][0].isalpha() for row in run_issue_vouchers(count=200))


def test_agent_name_with_separators_stays_in_one_cell():
    agent = 'Njeri, "Duka" & Sons'

    assert run_issue_vouchers(agent=agent)[0]["agent"] == agent


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+254 Stores", "'+254 Stores"),
        ("-A1", "'-A1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        (" =1+1", "' =1+1"),
        ("Shop;=1+1", "Shop;'=1+1"),
        ("Jean-Paul", "Jean-Paul"),
    ],
)
def test_text_that_could_start_a_formula_is_escaped(text, expected):
    assert escape_formulas(text) == expected


@pytest.mark.parametrize("arguments", [{"count": 0}, {"count": 10_001}, {"agent": " "}])
def test_invalid_arguments_issue_nothing(arguments):
    with pytest.raises(CommandError, match=next(iter(arguments))):
        run_issue_vouchers(**arguments)

    assert not Voucher.objects.exists()
