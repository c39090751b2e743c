import pytest
from django.core.cache import cache
from django.db import transaction
from django.db.backends.postgresql.operations import DatabaseOperations
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from common.rate_limits import get_rate_limiter
from common.tests.database import disable_truncate_triggers, load_migrated_rows
from common.tests.stub_server import StubServer


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup, django_db_blocker):
    """Make the flush after a transactional test restore the freshly migrated state."""
    with django_db_blocker.unblock():
        migrated_rows = load_migrated_rows()
    execute_sql_flush = DatabaseOperations.execute_sql_flush

    @transaction.atomic
    def flush_and_restore(operations, sql_list):
        with disable_truncate_triggers():
            execute_sql_flush(operations, sql_list)
        for model, rows in migrated_rows.items():
            model._base_manager.bulk_create(rows)

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(DatabaseOperations, "execute_sql_flush", flush_and_restore)
        yield


@pytest.fixture(autouse=True)
def reset_process_state():
    get_rate_limiter.cache_clear()
    cache.clear()


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def create_client(db):
    """Return a function that creates an API client with a new bearer token for a user."""

    def create_authenticated_client(user):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user)}")
        return client

    return create_authenticated_client


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def stub_server():
    server = StubServer()
    yield server
    server.stop()
