import pytest
from django.core.exceptions import ImproperlyConfigured

from config.tests.production import (
    REQUIRED_VARIABLES,
    load_production_settings,
    run_management_command,
)


@pytest.fixture
def production_transport(settings):
    for name, value in load_production_settings().items():
        if name.startswith("SECURE_") or name == "ALLOWED_HOSTS":
            setattr(settings, name, value)


def test_deployment_check_passes():
    result = run_management_command("check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_is_named(name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "short"), ("PUBLIC_URL", "http://pinstead.test"), ("PROXY_COUNT", "-1")],
)
def test_unsafe_value_is_refused(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(**{name: value})


def test_gateway_without_its_key_is_refused():
    with pytest.raises(ImproperlyConfigured, match="GATEWAY_API_KEY"):
        load_production_settings(GATEWAY_URL="http://127.0.0.1:1")


def test_invalid_rate_limit_is_refused_at_startup():
    result = run_management_command("check", RATE_LIMIT_LOOKUP="fast")

    assert "RATE_LIMIT_LOOKUP must have the form 600/minute" in result.stderr


def test_forwarded_protocol_is_not_trusted_without_a_proxy():
    assert load_production_settings(PROXY_COUNT="0")["SECURE_PROXY_SSL_HEADER"] is None


def test_http_redirects_to_https(production_transport, client):
    response = client.get("/plans", headers={"Host": "pinstead.test"})

    assert (response.status_code, response.url) == (301, "https://pinstead.test/plans")


def test_redirect_refuses_another_host(production_transport, client):
    response = client.get("/plans", headers={"Host": "other.test"})

    assert (response.status_code, response.json()["error"]["code"]) == (400, "bad_request")


def test_proxied_https_response_has_hsts(production_transport, client, db):
    response = client.get("/plans", headers={"X-Forwarded-Proto": "https"})

    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_health_probe_needs_neither_https_nor_the_public_host(production_transport, client, db):
    assert client.get("/health", headers={"Host": "127.0.0.1"}).status_code == 200
