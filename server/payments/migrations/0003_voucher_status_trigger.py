from django.db import migrations

CREATE_TRIGGER = """
CREATE FUNCTION reject_voucher_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation
        USING MESSAGE = 'voucher ' || OLD.id || ' has the final status ' || OLD.status;
END
$$;

CREATE TRIGGER voucher_status_is_final
    BEFORE UPDATE OF status ON payments_voucher
    FOR EACH ROW WHEN (OLD.status <> 'unused' AND NEW.status <> OLD.status)
    EXECUTE FUNCTION reject_voucher_status_change();
"""

DROP_TRIGGER = "DROP FUNCTION reject_voucher_status_change() CASCADE"


class Migration(migrations.Migration):
    dependencies = [("payments", "0002_initial_prices")]

    operations = [migrations.RunSQL([CREATE_TRIGGER], DROP_TRIGGER)]
