from unittest.mock import AsyncMock

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from knox.models import AuthToken

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token, revoke_all_tokens
from config.asgi import application
from payments import consumers
from payments.tests.helpers import buy_with_card, poll_payment, start_pending_purchase

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_S = 10
CLOSED_AS_UNAUTHENTICATED = {"type": "websocket.close", "code": 4401}


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws/addresses")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_S)


@pytest.fixture
def token(user):
    return issue_token(user)


@pytest.fixture
async def authenticated_socket(socket, token):
    await socket.connect(TIMEOUT_S)
    await socket.send_json_to({"token": token})
    assert await socket.receive_json_from(TIMEOUT_S) == {"type": "ready"}
    return socket


@database_sync_to_async
def settle_pending_purchase(client, gateway, status="succeeded"):
    start_pending_purchase(client, gateway)
    gateway.finish_charges(status)
    poll_payment(client)


@pytest.mark.parametrize("status", ["succeeded", "failed"])
async def test_owner_is_told_when_a_payment_settles(
    authenticated_socket, user_client, gateway, status
):
    await settle_pending_purchase(user_client, gateway, status)

    assert await authenticated_socket.receive_json_from(TIMEOUT_S) == {"type": "addresses_changed"}


async def test_other_users_are_not_told(authenticated_socket, create_client, gateway):
    other_client = await database_sync_to_async(lambda: create_client(UserFactory()))()

    await settle_pending_purchase(other_client, gateway)

    assert await authenticated_socket.receive_nothing()


@pytest.mark.parametrize(
    "message",
    ['{"token": "wrong"}', '{"token": 1}', '{"token": "\\ud800"}', "[]", "{", "[" * 9999],
    ids=["wrong", "number", "surrogate", "array", "truncated", "deeply nested"],
)
async def test_bad_first_message_closes_the_socket(socket, message):
    await socket.connect(TIMEOUT_S)

    await socket.send_to(message)

    assert await socket.receive_output(TIMEOUT_S) == CLOSED_AS_UNAUTHENTICATED


async def test_silent_client_is_closed_after_the_timeout(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_S", 0.01)

    await socket.connect(TIMEOUT_S)

    assert await socket.receive_output(TIMEOUT_S) == CLOSED_AS_UNAUTHENTICATED


async def test_revocation_closes_the_socket(authenticated_socket, user):
    await database_sync_to_async(revoke_all_tokens)(user)

    assert await authenticated_socket.receive_output(TIMEOUT_S) == CLOSED_AS_UNAUTHENTICATED


async def test_logout_on_another_device_keeps_the_socket_open(authenticated_socket, user_client):
    response = await database_sync_to_async(user_client.post)("/auth/logout")

    assert response.status_code == 204
    assert await authenticated_socket.receive_nothing()


async def test_expired_token_gets_no_event(authenticated_socket, token, user_client, gateway):
    await database_sync_to_async(
        lambda: AuthToken.objects.filter(token_key=token[:15]).update(expiry="2020-01-01T00:00Z")
    )()

    await settle_pending_purchase(user_client, gateway)

    assert await authenticated_socket.receive_output(TIMEOUT_S) == CLOSED_AS_UNAUTHENTICATED


def test_channel_layer_outage_does_not_fail_a_purchase(user_client, gateway, monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", AsyncMock(side_effect=ConnectionError))

    assert buy_with_card(user_client).status_code == 201
