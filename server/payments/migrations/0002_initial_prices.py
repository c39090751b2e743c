from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps

# Minor units.
INITIAL_PRICES = {
    "A": {"USD": 1999, "KES": 250_000},
    "B": {"USD": 999, "KES": 120_000},
    "C": {"USD": 299, "KES": 40_000},
    "D": {"USD": 99, "KES": 15_000},
}


def create_plans(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for address_class, prices in INITIAL_PRICES.items():
        plan = apps.get_model("payments", "ClassPlan").objects.create(address_class=address_class)
        for currency, amount_minor in prices.items():
            plan.prices.create(currency=currency, amount_minor=amount_minor)


def delete_plans(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    apps.get_model("payments", "ClassPlan").objects.all().delete()


class Migration(migrations.Migration):
    dependencies = [("payments", "0001_initial")]

    operations = [migrations.RunPython(create_plans, delete_plans)]
