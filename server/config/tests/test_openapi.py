"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.management import call_command
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.models import User
from accounts.tokens import issue_token
from common.rate_limits import get_rate_limiter
from config.wsgi import application

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SEEDED_FIELDS = {
    "lat": -1.286389,
    "lng": 36.817223,
    "from": "-1.2864,36.8172",
    "to": "-1.29,36.828",
    "class": "A",
    "payment": {"method": "voucher", "voucherCode": "AAAA2222AAAA"},
}
NO_ROUTE_RESPONSE = {"code": "NoSegment"}

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.config.generation.update(deterministic=True, max_examples=20)


@pytest.fixture
def token(db, settings, stub_server):
    """A token of the seeded user who owns addresses."""
    settings.ROUTING_URL = stub_server.url
    stub_server.respond_with(NO_ROUTE_RESPONSE, status=400)
    call_command("seed")
    return issue_token(User.objects.get(email="amina@example.com"))


@pytest.fixture(autouse=True)
def keep_connection_open():
    """As Django's test client does: closing the connection would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def substitute_seeded_values(case):
    """Random codes, pins and vouchers never exist, so they reach no success path."""
    if "code" in case.path_parameters:
        case.path_parameters["code"] = "KE7H3Q"
    for fields in (case.body, case.query):
        if isinstance(fields, dict):
            fields.update({name: SEEDED_FIELDS[name] for name in SEEDED_FIELDS if name in fields})


def send_and_validate(case, token):
    get_rate_limiter.cache_clear()
    with transaction.atomic():
        response = case.call(app=application, headers={"Authorization": f"Bearer {token}"})
        # Each request starts from the seeded state, even after a logout or a deletion.
        transaction.set_rollback(True)
    case.validate_response(response, checks=CHECKS)


@schema.parametrize()
@hypothesis.settings(deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_response_conforms_to_the_schema(case, token):
    send_and_validate(case, token)
    substitute_seeded_values(case)
    send_and_validate(case, token)
