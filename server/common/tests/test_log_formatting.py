import io
import logging

import pytest
from celery import shared_task
from django.conf import settings
from django.db import DatabaseError, connection

from common.log_formatting import RedactingFormatter

SECRET = "AAAA2222AAAA"

logger = logging.getLogger(__name__)


@shared_task
def raise_error(message):
    raise ValueError(message)


@pytest.fixture
def log_output():
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RedactingFormatter(settings.LOGGING["formatters"]["redacting"]["format"]))
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def test_database_error_is_logged_without_the_value(db, log_output):
    try:
        connection.cursor().execute("SELECT %s::integer", [SECRET])
    except DatabaseError:
        logger.exception("Query failed")

    assert "Caused by psycopg.errors.InvalidTextRepresentation" in log_output.getvalue()
    assert SECRET not in log_output.getvalue()


def test_exception_argument_is_logged_as_its_type(log_output):
    logger.error("Callback failed: %s", ValueError(SECRET))

    assert log_output.getvalue().endswith("Callback failed: ValueError\n")


def test_task_failure_is_logged_without_the_message(log_output):
    raise_error.delay(SECRET)

    assert "raised unexpected: ValueError" in log_output.getvalue()
    assert SECRET not in log_output.getvalue()


def test_routing_request_logs_no_position(api_client, settings, stub_server, log_output):
    settings.ROUTING_URL = stub_server.url
    stub_server.respond_with(status=500)

    api_client.get("/route", {"from": "-1.286389,36.817223", "to": "-1.29,36.828"})

    assert "/route" in log_output.getvalue()
    assert "36.817223" not in log_output.getvalue()
