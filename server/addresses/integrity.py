"""Verifies that the database still holds the triggers and constraints that the migrations made."""

from django.db import connection

from addresses.models import DigitalAddress

# Update this digest with any migration that replaces addresses_enforce_permanence().
FUNCTION_SOURCE_SHA256 = "28704bdcec7cc9a95f26be049095311c8a9c97b832b28c3afb9d27dca0a19586"
FUNCTION_SETTINGS = ["search_path=pg_catalog, pg_temp"]

# The bits of pg_trigger.tgtype.
FOR_EACH_ROW, BEFORE, DELETE, UPDATE, TRUNCATE = 1, 2, 8, 16, 32
TRIGGER_TYPES = {
    "address_permanent_row": FOR_EACH_ROW | UPDATE | DELETE,
    "address_permanent_table": BEFORE | TRUNCATE,
}

INTACT_TRIGGERS_SQL = """
    SELECT tgname, tgtype
    FROM pg_trigger JOIN pg_proc ON pg_proc.oid = tgfoid
    WHERE tgrelid = %s::regclass
        AND tgenabled = 'A'  -- ENABLE ALWAYS
        AND tgqual IS NULL  -- no WHEN condition
        AND tgattr = ''  -- no column list
        AND encode(sha256(convert_to(prosrc, 'UTF8')), 'hex') = %s
        AND proconfig = %s::text[]
"""
VALID_CONSTRAINTS_SQL = (
    "SELECT conname FROM pg_constraint WHERE conrelid = %s::regclass AND convalidated"
)


def list_broken_guards() -> list[str]:
    """Name each trigger that is missing, disabled or altered, and each missing constraint."""
    table_name = DigitalAddress._meta.db_table
    with connection.cursor() as cursor:
        cursor.execute(INTACT_TRIGGERS_SQL, [table_name, FUNCTION_SOURCE_SHA256, FUNCTION_SETTINGS])
        trigger_types = dict(cursor.fetchall())
        cursor.execute(VALID_CONSTRAINTS_SQL, [table_name])
        constraint_names = {name for (name,) in cursor.fetchall()}
    broken_triggers = [
        name for name, expected in TRIGGER_TYPES.items() if trigger_types.get(name) != expected
    ]
    missing_constraints = [
        constraint.name
        for constraint in DigitalAddress._meta.constraints
        if constraint.name not in constraint_names
    ]
    return broken_triggers + missing_constraints
