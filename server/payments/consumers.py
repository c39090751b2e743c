"""The WebSocket that tells an owner to refetch their addresses."""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from accounts.authentication import authenticate_token
from accounts.events import get_account_group_name
from accounts.models import User

NOT_AUTHENTICATED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_S = 10


class AddressEventConsumer(AsyncJsonWebsocketConsumer):
    """The token arrives in the first message, because proxies log URLs."""

    token: str | None = None
    timeout_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.token is not None:
            return
        self.timeout_task.cancel()
        self.token = _parse_token(text_data or "")
        if user := await self._authenticate_or_close():
            group_name = get_account_group_name(user.id)
            # The base class leaves every group in `groups` on disconnection.
            self.groups = [group_name]
            await self.channel_layer.group_add(group_name, self.channel_name)
            await self.send_json({"type": "ready"})

    async def addresses_changed(self, event: dict[str, Any]) -> None:
        if await self._authenticate_or_close():
            await self.send_json({"type": "addresses_changed"})

    async def tokens_revoked(self, event: dict[str, Any]) -> None:
        # A logout revokes the token of one device, which may not be this one.
        await self._authenticate_or_close()

    async def _authenticate_or_close(self) -> User | None:
        user: User | None = await database_sync_to_async(authenticate_token)(self.token or "")
        if user is None:
            await self.close(NOT_AUTHENTICATED_CLOSE_CODE)
        return user

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_S)
        await self.close(NOT_AUTHENTICATED_CLOSE_CODE)


def _parse_token(text: str) -> str:
    """Return "" unless `text` is a JSON object with a string `token`."""
    try:
        message = json.loads(text)
    except (ValueError, RecursionError):
        return ""
    match message:
        case {"token": str(token)}:
            return token
    return ""
