"""The production configuration of Celery, Channels and rate limits, on a private Redis."""

import asyncio
import shutil
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from urllib.parse import quote, urlencode

import pytest
import redis
from asgiref.sync import sync_to_async
from celery import Celery
from channels.testing import WebsocketCommunicator
from django.db import connection
from kombu.exceptions import OperationalError

from accounts.tasks import send_reset_code_email
from accounts.tests.api import log_out
from accounts.tokens import issue_token
from common.errors import RateLimitError
from common.rate_limits import FailoverRateLimiter
from config.asgi import application
from config.tests.production import build_environment, load_production_settings

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="needs redis-server")

# Longer than redis-py's default socket timeout of 5 s, which can break a blocking read.
IDLE_DURATION_S = 6
WAIT_TIMEOUT_S = 60
UNREACHABLE_REDIS_URL = "redis://127.0.0.1:1"


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not predicate():
        assert time.monotonic() < deadline, f"{predicate} was false for {WAIT_TIMEOUT_S} s"
        time.sleep(0.05)


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield
        finally:
            process.kill()


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def build_test_database_url():
    database = connection.settings_dict
    options = {key.lower(): database[key] for key in ("HOST", "PORT", "USER", "PASSWORD")}
    query = urlencode({key: value for key, value in options.items() if value})
    return f"postgresql:///{quote(database['NAME'])}?{query}"


def publish_reset_task(redis_url, user_id):
    with Celery(set_as_current=False) as app:
        app.config_from_object(load_production_settings(REDIS_URL=redis_url), namespace="CELERY")
        app.send_task(send_reset_code_email.name, [user_id], ignore_result=True)


@pytest.fixture
def redis_url(tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as placeholder:
        port = placeholder.getsockname()[1]
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(arguments, cwd=tmp_path):
        wait_until(lambda: is_listening(port))
        yield f"redis://127.0.0.1:{port}"


@pytest.fixture
def mail_directory(tmp_path):
    return tmp_path / "mail"


@pytest.fixture
def worker(redis_url, mail_directory, settings, transactional_db):
    environment = build_environment(
        REDIS_URL=redis_url,
        DATABASE_URL=build_test_database_url(),
        EMAIL_URL=f"filemail:///{mail_directory}",
    )
    arguments = [sys.executable, "-m", "celery", "-A", "config", "worker", "--pool=solo"]
    with (
        run_process(arguments, cwd=settings.BASE_DIR, env=environment),
        redis.from_url(redis_url) as client,
    ):
        wait_until(lambda: any(entry["cmd"] == "brpop" for entry in client.client_list()))
        yield


def test_idle_worker_runs_a_task(worker, redis_url, mail_directory, user):
    time.sleep(IDLE_DURATION_S)

    publish_reset_task(redis_url, str(user.id))

    wait_until(lambda: any(user.email in path.read_text() for path in mail_directory.glob("*")))


def test_publishing_raises_while_redis_is_down():
    with pytest.raises(OperationalError):
        publish_reset_task(UNREACHABLE_REDIS_URL, None)


@pytest.mark.django_db(transaction=True)
async def test_idle_websocket_receives_an_event(redis_url, settings, user):
    settings.CHANNEL_LAYERS = load_production_settings(REDIS_URL=redis_url)["CHANNEL_LAYERS"]
    token = await sync_to_async(issue_token)(user)
    websocket = WebsocketCommunicator(application, "/ws/addresses")
    await websocket.connect(WAIT_TIMEOUT_S)
    await websocket.send_json_to({"token": token})
    await websocket.receive_json_from(WAIT_TIMEOUT_S)
    await asyncio.sleep(IDLE_DURATION_S)

    await sync_to_async(log_out)(token)

    assert (await websocket.receive_output(WAIT_TIMEOUT_S))["code"] == 4401
    await websocket.disconnect()


@pytest.mark.django_db(transaction=True)
def test_logout_succeeds_while_redis_is_down(settings, user):
    production_settings = load_production_settings(REDIS_URL=UNREACHABLE_REDIS_URL)
    settings.CHANNEL_LAYERS = production_settings["CHANNEL_LAYERS"]

    assert log_out(issue_token(user)).status_code == 204


def test_processes_share_rate_limit_counters(redis_url):
    FailoverRateLimiter(redis_url).count_request("1/minute", "lookup", "client")

    with pytest.raises(RateLimitError):
        FailoverRateLimiter(redis_url).count_request("1/minute", "lookup", "client")
