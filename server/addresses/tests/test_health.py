import pytest

from addresses.tests.helpers import TABLE, execute_sql

pytestmark = pytest.mark.django_db

FUNCTION = "addresses_enforce_permanence()"


def build_trigger_replacement(events, condition=""):
    return f"""
        CREATE OR REPLACE TRIGGER address_permanent_row AFTER {events} ON {TABLE}
            FOR EACH ROW {condition} EXECUTE FUNCTION {FUNCTION};
        ALTER TABLE {TABLE} ENABLE ALWAYS TRIGGER address_permanent_row;
    """


DAMAGING_STATEMENTS = {
    "row_trigger_dropped": f"DROP TRIGGER address_permanent_row ON {TABLE}",
    "truncate_trigger_dropped": f"DROP TRIGGER address_permanent_table ON {TABLE}",
    "disabled": f"ALTER TABLE {TABLE} DISABLE TRIGGER address_permanent_row",
    "enabled_without_always": f"ALTER TABLE {TABLE} ENABLE TRIGGER ALL",
    "replica_only": f"ALTER TABLE {TABLE} ENABLE REPLICA TRIGGER address_permanent_table",
    "event_removed": build_trigger_replacement("UPDATE"),
    "column_list_added": build_trigger_replacement("DELETE OR UPDATE OF code"),
    "condition_added": build_trigger_replacement("UPDATE OR DELETE", "WHEN (false)"),
    "function_replaced": f"""
        CREATE OR REPLACE FUNCTION {FUNCTION} RETURNS trigger LANGUAGE plpgsql
            SET search_path = pg_catalog, pg_temp AS 'BEGIN RETURN NULL; END'
    """,
    "search_path_reset": f"ALTER FUNCTION {FUNCTION} RESET search_path",
    "unique_code_dropped": f"ALTER TABLE {TABLE} DROP CONSTRAINT address_code_unique",
    "check_dropped": f"ALTER TABLE {TABLE} DROP CONSTRAINT address_code_format",
}


def test_migrated_database_is_healthy(api_client):
    response = api_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_identical_replacement_is_healthy(api_client):
    execute_sql(build_trigger_replacement("UPDATE OR DELETE"))

    assert api_client.get("/health").status_code == 200


@pytest.mark.parametrize("name", DAMAGING_STATEMENTS)
def test_damaged_guard_fails_the_check(api_client, name):
    execute_sql(DAMAGING_STATEMENTS[name])

    assert api_client.get("/health").status_code == 503


def test_only_the_log_names_the_damaged_guard(api_client, caplog):
    execute_sql(DAMAGING_STATEMENTS["disabled"])

    response = api_client.get("/health")

    assert "address_permanent_row" in caplog.text
    assert "address_permanent_row" not in response.text
