"""Layer 4: the role that docs/permanence.md sets up can serve and cannot remove a guard."""

import re
import uuid

import pytest
from django.conf import settings
from django.db import ProgrammingError

from addresses import services
from addresses.models import AddressStatus
from addresses.tests.factories import NAIROBI
from addresses.tests.helpers import TABLE, execute_sql, execute_update, expect_refusal

DOCUMENT_PATH = settings.BASE_DIR.parent / "docs" / "permanence.md"


@pytest.fixture(autouse=True)
def assume_application_role(db):
    """The rollback of the test's transaction drops the role."""
    grants = re.search(r"```sql\n(GRANT .*?)```", DOCUMENT_PATH.read_text("utf-8"), re.DOTALL)[1]
    role_name = f"pinstead_test_{uuid.uuid4().hex}"
    execute_sql(f"CREATE ROLE {role_name}")
    execute_sql(grants.replace("pinstead_app", role_name))
    execute_sql(f"SET LOCAL SESSION AUTHORIZATION {role_name}")


@pytest.mark.parametrize(
    "statement",
    [
        f"ALTER TABLE {TABLE} DISABLE TRIGGER address_permanent_row",
        f"DROP TRIGGER address_permanent_row ON {TABLE}",
        f"ALTER TABLE {TABLE} DROP CONSTRAINT address_code_unique",
        f"ALTER TABLE {TABLE} ALTER lat TYPE numeric(9, 6) USING 0",
        f"ALTER TABLE {TABLE} RENAME TO old_addresses",
        f"CREATE RULE skip AS ON UPDATE TO {TABLE} DO INSTEAD NOTHING",
        f"CREATE TEMPORARY TABLE child () INHERITS ({TABLE})",
        f"DROP TABLE {TABLE} CASCADE",
        f"TRUNCATE {TABLE} CASCADE",
        "DROP FUNCTION addresses_enforce_permanence CASCADE",
        "CREATE OR REPLACE FUNCTION addresses_enforce_permanence() RETURNS trigger"
        " LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END'",
        "DROP SCHEMA public CASCADE",
        "SET session_replication_role = replica",
    ],
)
def test_role_lacks_the_privilege(statement):
    with expect_refusal(ProgrammingError, match="must be owner|permission denied"):
        execute_sql(statement)


def test_triggers_apply_to_the_role(address):
    with expect_refusal():
        execute_update(address, {"lat": 0})


def test_role_can_run_the_life_cycle_of_an_address(user, api_client):
    address = services.create_address(
        owner=user,
        status=AddressStatus.PENDING,
        address_class="A",
        label="Home",
        place_type="home",
        **NAIROBI,
    )
    services.activate_address(address.pk)
    services.update_address_details(owner=user, code=address.code, details={"label": "Shop"})
    services.erase_owner_addresses(user)

    assert api_client.get(f"/addresses/{address.code}").json()["label"] == ""


def test_role_passes_the_health_check(api_client):
    assert api_client.get("/health").status_code == 200
