import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from django.db import IntegrityError, connection, transaction

from addresses.models import DigitalAddress
from common.tests.concurrency import run_concurrently

TABLE = DigitalAddress._meta.db_table
BLOCK_TIMEOUT_S = 20
IS_BLOCKING_SQL = """
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
    )
"""

# Each change to KE7H3Q or KE9P2D satisfies every check constraint, so only a guard can refuse it.
FIXED_COLUMN_CHANGES = {
    "code": {"code": "KEZZZZ"},
    "lat": {"lat": Decimal("-1.286388")},
    "lng": {"lng": Decimal("36.817224")},
    "country": {"code": "UGZZZZ", "country_code": "UG"},
    "country_data_version": {"country_data_version": "recomputed"},
    "class": {"code": "KEZZZZZ", "address_class": "B"},
    "accuracy": {"accuracy_m": 1.0},
    "created_at": {"created_at": datetime(2020, 1, 1, tzinfo=UTC)},
}
parametrize_fixed_columns = pytest.mark.parametrize(
    "change", FIXED_COLUMN_CHANGES.values(), ids=FIXED_COLUMN_CHANGES.keys()
)


def read_rows():
    return list(DigitalAddress.objects.order_by("id").values())


def execute_sql(statement, parameters=None):
    with connection.cursor() as cursor:
        # PostgreSQL refuses ALTER TABLE and TRUNCATE while deferred foreign key checks are queued.
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
        cursor.execute(statement, parameters)


def execute_update(address, change):
    assignments = ", ".join(f"{column} = %s" for column in change)
    execute_sql(f"UPDATE {TABLE} SET {assignments} WHERE id = %s", [*change.values(), address.pk])


@contextmanager
def expect_refusal(error_class=IntegrityError, match="permanent"):
    """Assert that the block raises; by default, that a permanence trigger does."""
    with pytest.raises(error_class, match=match), transaction.atomic():
        yield


def wait_until_blocking():
    deadline = time.monotonic() + BLOCK_TIMEOUT_S
    with connection.cursor() as cursor:
        while not cursor.execute(IS_BLOCKING_SQL).fetchone()[0]:
            assert time.monotonic() < deadline, "The second write did not wait for the first"
            time.sleep(0.005)


def run_overlapping(first_write, second_write):
    """Commit `first_write` once `second_write` waits on it; return the latter's result."""
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            first_write()
            future = executor.submit(run_concurrently, second_write)
            wait_until_blocking()
        return future.result()[0]
