"""Layer 3: PostgreSQL refuses writes that skip the API and the model's methods."""

import pytest

from accounts.tests.factories import UserFactory
from addresses.models import DigitalAddress
from addresses.tests.factories import DigitalAddressFactory
from addresses.tests.helpers import (
    TABLE,
    execute_sql,
    execute_update,
    expect_refusal,
    parametrize_fixed_columns,
    read_rows,
)

EDIT = {"label": "Shop", "place_type": "business", "description": "New", "contact_name": "Juma"}
FORBIDDEN_STATEMENTS = {
    "update": f"UPDATE {TABLE} SET lat = 0",
    "delete": f"DELETE FROM {TABLE}",
    "truncate": f"TRUNCATE {TABLE} CASCADE",
    "truncate_users": "TRUNCATE accounts_user CASCADE",
    "merge_update": f"""
        MERGE INTO {TABLE} USING (VALUES ('KE7H3Q')) AS source (key) ON code = key
        WHEN MATCHED THEN UPDATE SET lat = 0
    """,
    "merge_delete": f"""
        MERGE INTO {TABLE} USING (VALUES ('KE7H3Q')) AS source (key) ON code = key
        WHEN MATCHED THEN DELETE
    """,
    "delete_and_reinsert": f"""
        WITH deleted AS (DELETE FROM {TABLE} RETURNING *)
        INSERT INTO {TABLE} (code, country_code, address_class, lat, lng, label, place_type,
            description, contact_name, status, created_at, updated_at)
        SELECT code, country_code, address_class, 0, 0, label, place_type,
            description, contact_name, status, created_at, updated_at
        FROM deleted
    """,
}


def test_queryset_update_is_refused(address):
    with expect_refusal():
        DigitalAddress.objects.update(lat=0)


def test_bulk_update_is_refused(address):
    address.lng = 0

    with expect_refusal():
        DigitalAddress.objects.bulk_update([address], ["lng"])


def test_upsert_is_refused(address):
    replacement = DigitalAddressFactory.build(code=address.code, owner=address.owner, lat=0)

    with expect_refusal():
        DigitalAddress.objects.bulk_create(
            [replacement], update_conflicts=True, unique_fields=["code"], update_fields=["lat"]
        )


def test_queryset_delete_is_refused(address):
    with expect_refusal():
        DigitalAddress.objects.all().delete()


def test_raw_user_deletion_does_not_cascade(address):
    with expect_refusal(match="foreign key"):
        execute_sql("DELETE FROM accounts_user")


@pytest.mark.parametrize("replication_role", ["origin", "replica"])
@pytest.mark.parametrize("name", FORBIDDEN_STATEMENTS)
def test_raw_statement_is_refused(address, name, replication_role):
    execute_sql(f"SET LOCAL session_replication_role = {replication_role}")

    with expect_refusal():
        execute_sql(FORBIDDEN_STATEMENTS[name])


@parametrize_fixed_columns
def test_fixed_column_of_an_active_row_cannot_change(address, change):
    with expect_refusal():
        execute_update(address, change)


@parametrize_fixed_columns
def test_fixed_column_of_a_pending_row_cannot_change(pending_address, change):
    with expect_refusal():
        execute_update(pending_address, change)


@parametrize_fixed_columns
def test_activation_cannot_carry_another_change(pending_address, change):
    with expect_refusal():
        execute_update(pending_address, {**change, "status": "active"})


@parametrize_fixed_columns
def test_clearing_the_owner_cannot_carry_another_change(address, change):
    with expect_refusal():
        execute_update(address, {**change, "owner_id": None})


@pytest.mark.parametrize(
    "change", [{"status": "pending"}, {"accuracy_m": None}, {"id": 0}], ids=str
)
def test_active_row_refuses_change(address, change):
    with expect_refusal():
        execute_update(address, change)


def test_owner_cannot_be_replaced(address):
    with expect_refusal():
        execute_update(address, {"owner_id": UserFactory().pk})


def test_cleared_owner_cannot_be_restored(user, address):
    execute_update(address, {"owner_id": None})

    with expect_refusal():
        execute_update(address, {"owner_id": user.pk})


def test_pending_row_keeps_its_owner(pending_address):
    with expect_refusal():
        execute_update(pending_address, {"owner_id": None})


def test_column_added_later_is_fixed(address):
    execute_sql(f"ALTER TABLE {TABLE} ADD COLUMN altitude_m integer")

    with expect_refusal():
        execute_update(address, {"altitude_m": 1795})


def test_before_trigger_cannot_move_the_pin(address):
    execute_sql(f"""
        CREATE FUNCTION round_lat() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN NEW.lat := round(NEW.lat); RETURN NEW; END';
        CREATE TRIGGER zz_round_lat BEFORE UPDATE ON {TABLE}
            FOR EACH ROW EXECUTE FUNCTION round_lat();
    """)

    with expect_refusal():
        execute_update(address, {"label": "Shop"})


def test_operator_on_the_search_path_does_not_affect_the_trigger(address):
    execute_sql("""
        CREATE FUNCTION return_true(varchar, varchar) RETURNS boolean RETURN true;
        CREATE OPERATOR = (LEFTARG = varchar, RIGHTARG = varchar, FUNCTION = return_true);
        SET LOCAL search_path = public, pg_catalog;
    """)

    with expect_refusal():
        execute_update(address, {"status": "pending"})


def test_one_active_row_refuses_a_whole_delete(address, pending_address):
    expected_rows = read_rows()

    with expect_refusal():
        execute_sql(f"DELETE FROM {TABLE}")

    assert read_rows() == expected_rows


@pytest.mark.parametrize("change", [EDIT, {"owner_id": None}], ids=["edit", "clear_owner"])
def test_active_row_accepts_change(address, change):
    execute_update(address, change)

    assert DigitalAddress.objects.get(**change) == address


@pytest.mark.parametrize("change", [EDIT, {"status": "active"}], ids=["edit", "activate"])
def test_pending_row_accepts_change(pending_address, change):
    execute_update(pending_address, change)

    assert DigitalAddress.objects.get(**change) == pending_address


def test_pending_row_can_be_deleted(pending_address):
    execute_sql(f"DELETE FROM {TABLE}")

    assert read_rows() == []
