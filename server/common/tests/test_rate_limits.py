import socket

import pytest

from common.errors import RateLimitError
from common.rate_limits import enforce_rate_limit, get_client_key


@pytest.fixture
def unresponsive_redis(settings):
    """A socket that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        server.setblocking(False)
        settings.RATE_LIMIT_STORAGE_URL = f"redis://127.0.0.1:{server.getsockname()[1]}"
        yield server


def test_request_above_the_rate_is_refused_with_retry_after():
    enforce_rate_limit("lookup", "client", "1/minute")

    with pytest.raises(RateLimitError) as raised:
        enforce_rate_limit("lookup", "client", "1/minute")

    assert 0 < int(raised.value.headers["Retry-After"]) <= 60


def test_scopes_and_keys_have_separate_counters():
    enforce_rate_limit("lookup", "client", "1/minute")
    enforce_rate_limit("route", "client", "1/minute")
    enforce_rate_limit("lookup", "other-client", "1/minute")

    with pytest.raises(RateLimitError):
        enforce_rate_limit("route", "client", "1/minute")


def test_limit_applies_while_redis_is_unresponsive(unresponsive_redis):
    enforce_rate_limit("lookup", "client", "1/minute")

    with pytest.raises(RateLimitError):
        enforce_rate_limit("lookup", "client", "1/minute")


def test_unresponsive_redis_is_not_retried_on_every_request(unresponsive_redis, monkeypatch):
    monkeypatch.setattr("common.rate_limits.STORAGE_RETRY_INTERVAL_S", 3600)

    for _ in range(5):
        enforce_rate_limit("lookup", "client", "10/minute")

    unresponsive_redis.accept()[0].close()
    with pytest.raises(BlockingIOError):
        unresponsive_redis.accept()


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected"),
    [
        (0, "203.0.113.7", "192.0.2.1"),
        (1, "", "192.0.2.1"),
        (1, "203.0.113.7", "203.0.113.7"),
        (1, "spoofed, 203.0.113.7", "203.0.113.7"),
        (2, "spoofed, 203.0.113.7, 192.0.2.2", "203.0.113.7"),
        (1, "203.0.113.7:51234", "203.0.113.7"),
        (1, "::ffff:203.0.113.7", "203.0.113.7"),
        (1, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_key_trusts_only_the_proxies(rf, settings, proxy_count, forwarded_for, expected):
    settings.PROXY_COUNT = proxy_count
    request = rf.get("/", REMOTE_ADDR="192.0.2.1", HTTP_X_FORWARDED_FOR=forwarded_for)

    assert get_client_key(request) == expected
