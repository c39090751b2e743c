import pytest

from payments.models import ClassPlan, PlanPrice

pytestmark = pytest.mark.django_db

PLAN_URL = "/admin/payments/classplan/A/change/"
INITIAL_PRICE = {"KES": 250_000, "USD": 1999}


def submit_prices(client, changes):
    """Submit class A's form: row 0 is KES, row 1 is USD and row 2 is a new price."""
    kes_price, usd_price = PlanPrice.objects.filter(plan="A")
    fields = {
        "TOTAL_FORMS": 3,
        "INITIAL_FORMS": 2,
        "0-id": kes_price.pk,
        "0-currency": "KES",
        "0-amount": "2500",
        "1-id": usd_price.pk,
        "1-currency": "USD",
        "1-amount": "19.99",
        **changes,
    }
    return client.post(PLAN_URL, {f"prices-{name}": value for name, value in fields.items()})


def get_price():
    return ClassPlan.objects.get(pk="A").price


def test_prices_are_shown_in_major_units(operator_client):
    assert 'value="19.99"' in operator_client.get(PLAN_URL).text


def test_operator_changes_a_price(operator_client):
    submit_prices(operator_client, {"1-amount": "24.5"})

    assert get_price() == {**INITIAL_PRICE, "USD": 2450}


@pytest.mark.parametrize(
    ("currency", "amount", "expected"), [("UGX", "75000", 75_000), ("KWD", "6.25", 6250)]
)
def test_operator_adds_a_currency(operator_client, currency, amount, expected):
    submit_prices(operator_client, {"2-currency": currency, "2-amount": amount})

    assert get_price() == {**INITIAL_PRICE, currency: expected}


@pytest.mark.parametrize(
    ("changes", "message"),
    [
        ({"1-DELETE": "on"}, "Keep a USD price"),
        ({"1-currency": "EUR"}, "Keep a USD price"),
        ({"1-amount": "0"}, "greater than or equal to 0.01"),
        ({"2-currency": "UGX", "2-amount": "10.5"}, "UGX has no decimals"),
        ({"2-currency": "KWD", "2-amount": "6.255"}, "no more than 2 decimal places"),
        ({"2-currency": "XYZ", "2-amount": "1"}, "Select a valid choice"),
        ({"2-currency": "KES", "2-amount": "1"}, "duplicate"),
    ],
)
def test_invalid_price_is_explained_and_not_saved(operator_client, changes, message):
    assert message in submit_prices(operator_client, changes).text
    assert get_price() == INITIAL_PRICE


def test_plan_has_no_editable_field_of_its_own(operator_client):
    assert operator_client.get(PLAN_URL).context["adminform"].form.fields == {}
