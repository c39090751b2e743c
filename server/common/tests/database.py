"""Support for tests that commit, whose teardown truncates every table."""

from contextlib import contextmanager

from django.apps import apps
from django.db import connection, transaction

TRUNCATE_TRIGGERS_QUERY = """
    SELECT tgrelid::regclass::text, quote_ident(tgname) FROM pg_trigger
    WHERE tgtype & 32 <> 0 AND tgenabled = 'A'
"""
# The flush command recreates the rows of these apps itself.
FLUSH_RESTORED_APP_LABELS = {"auth", "contenttypes"}


@contextmanager
def disable_truncate_triggers():
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(TRUNCATE_TRIGGERS_QUERY)
        triggers = cursor.fetchall()
        for table_name, trigger_name in triggers:
            cursor.execute(f"ALTER TABLE {table_name} DISABLE TRIGGER {trigger_name}")
        yield
        for table_name, trigger_name in triggers:
            cursor.execute(f"ALTER TABLE {table_name} ENABLE ALWAYS TRIGGER {trigger_name}")


def load_migrated_rows():
    """Return the rows that data migrations created, such as plans and prices, by model."""
    return {
        model: list(model._base_manager.all())
        for model in apps.get_models()
        if model._meta.app_label not in FLUSH_RESTORED_APP_LABELS and not model._meta.proxy
    }
