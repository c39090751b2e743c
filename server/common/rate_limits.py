"""Fixed-window rate limits, counted in the storage at `RATE_LIMIT_STORAGE_URL`."""

import ipaddress
import logging
import math
import time
from collections.abc import Callable
from functools import cache

import limits
from django.conf import settings
from django.http import HttpRequest
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from common.errors import RateLimitError

logger = logging.getLogger(__name__)

STORAGE_TIMEOUT_S = 0.25
STORAGE_RETRY_INTERVAL_S = 5
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

parse_rate = cache(limits.parse)


class FailoverRateLimiter:
    """Counts in shared storage, and in process memory while that storage is unreachable.

    After a failure the shared storage is skipped for `STORAGE_RETRY_INTERVAL_S`, so that an
    unresponsive Redis does not add its timeout to every request.
    """

    def __init__(self, storage_url: str) -> None:
        storage = storage_from_string(
            storage_url, socket_timeout=STORAGE_TIMEOUT_S, socket_connect_timeout=STORAGE_TIMEOUT_S
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._retry_at = 0.0

    def count_request(self, rate: str, *identifiers: str) -> None:
        limit = parse_rate(rate)

        def increment_counter(limiter: FixedWindowRateLimiter) -> None:
            if not limiter.hit(limit, *identifiers):
                reset_time = limiter.get_window_stats(limit, *identifiers).reset_time
                raise RateLimitError(retry_after_s=max(1, math.ceil(reset_time - time.time())))

        self._run_with_failover(increment_counter)

    def clear_counter(self, rate: str, *identifiers: str) -> None:
        self._run_with_failover(lambda limiter: limiter.clear(parse_rate(rate), *identifiers))

    def _run_with_failover(self, operation: Callable[[FixedWindowRateLimiter], None]) -> None:
        if time.monotonic() >= self._retry_at:
            try:
                return operation(self._shared_limiter)
            except RedisError as error:
                logger.warning("Rate limit storage failed with %s", type(error).__name__)
                self._retry_at = time.monotonic() + STORAGE_RETRY_INTERVAL_S
        return operation(self._local_limiter)


@cache
def get_rate_limiter() -> FailoverRateLimiter:
    return FailoverRateLimiter(settings.RATE_LIMIT_STORAGE_URL)


def enforce_rate_limit(scope: str, key: str, rate: str) -> None:
    """Count one request for `key`; raise `RateLimitError` above `rate`, such as "5/hour"."""
    get_rate_limiter().count_request(rate, scope, key)


def clear_rate_limit(scope: str, key: str, rate: str) -> None:
    get_rate_limiter().clear_counter(rate, scope, key)


def enforce_client_rate_limit(request: HttpRequest, scope: str) -> None:
    """Count `request` for its client against the setting `RATE_LIMIT_<SCOPE>`."""
    rate = getattr(settings, f"RATE_LIMIT_{scope.upper()}")
    enforce_rate_limit(scope, get_client_key(request), rate)


def get_client_key(request: HttpRequest) -> str:
    """Return the client's IPv4 address or IPv6 /64 network, behind `PROXY_COUNT` proxies."""
    address: str = request.META.get("REMOTE_ADDR", "")
    forwarded_for = request.META.get("HTTP_X_FORWARDED_FOR")
    if settings.PROXY_COUNT and forwarded_for:
        # Each proxy appends one entry; the client controls any entries before those.
        address = forwarded_for.split(",")[-settings.PROXY_COUNT :][0].strip()
    if ":" not in address:
        return address
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address.partition(":")[0]  # "203.0.113.7:51234", as some proxies send
    network = ipaddress.IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


class ClientThrottle(BaseThrottle):
    scope: str

    def allow_request(self, request: Request, view: APIView) -> bool:
        enforce_client_rate_limit(request, self.scope)
        return True


class LookupThrottle(ClientThrottle):
    scope = "lookup"


class GeocodeThrottle(ClientThrottle):
    scope = "geocode"


class RouteThrottle(ClientThrottle):
    scope = "route"


class AuthThrottle(ClientThrottle):
    scope = "auth"
