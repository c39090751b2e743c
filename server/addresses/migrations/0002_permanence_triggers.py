"""Triggers that keep an active code on its pin. addresses.integrity verifies them at run time."""

from django.db import migrations

# The function compares whole rows, so a column added later is permanent until it is listed here.
# The fixed search_path prevents a session from substituting its own comparison operators.
CREATE_FUNCTION = """
CREATE FUNCTION addresses_enforce_permanence() RETURNS trigger
LANGUAGE plpgsql SET search_path = pg_catalog, pg_temp AS $$
DECLARE
    permitted record;
BEGIN
    IF TG_OP = 'TRUNCATE' THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'addresses are permanent: TRUNCATE is forbidden';
    END IF;

    IF TG_OP = 'DELETE' THEN
        IF OLD.status <> 'pending' THEN
            RAISE integrity_constraint_violation
                USING MESSAGE = format('address %s is permanent: DELETE is forbidden', OLD.code);
        END IF;
        RETURN NULL;
    END IF;

    permitted := OLD;
    permitted.label := NEW.label;
    permitted.place_type := NEW.place_type;
    permitted.description := NEW.description;
    permitted.contact_name := NEW.contact_name;
    permitted.updated_at := NEW.updated_at;
    IF OLD.status = 'pending' THEN
        permitted.status := NEW.status;
    ELSIF NEW.owner_id IS NULL THEN
        permitted.owner_id := NULL;
    END IF;

    IF NEW IS DISTINCT FROM permitted THEN
        RAISE integrity_constraint_violation USING
            MESSAGE = format('address %s is permanent: UPDATE changes a fixed column', OLD.code),
            HINT = 'Only label, place_type, description and contact_name are editable.';
    END IF;
    RETURN NULL;
END;
$$;
"""

# AFTER sees the row as stored, whatever a BEFORE trigger did to it.
# ENABLE ALWAYS fires under session_replication_role = replica too.
CREATE_TRIGGERS = """
CREATE TRIGGER address_permanent_row
    AFTER UPDATE OR DELETE ON addresses_digitaladdress
    FOR EACH ROW EXECUTE FUNCTION addresses_enforce_permanence();

CREATE TRIGGER address_permanent_table
    BEFORE TRUNCATE ON addresses_digitaladdress
    FOR EACH STATEMENT EXECUTE FUNCTION addresses_enforce_permanence();

ALTER TABLE addresses_digitaladdress
    ENABLE ALWAYS TRIGGER address_permanent_row,
    ENABLE ALWAYS TRIGGER address_permanent_table;
"""


class Migration(migrations.Migration):
    dependencies = (("addresses", "0001_initial"),)

    # No reverse_sql: `migrate addresses zero` must fail instead of dropping the registry.
    operations = (migrations.RunSQL([CREATE_FUNCTION, CREATE_TRIGGERS]),)
