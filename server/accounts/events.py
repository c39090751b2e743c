"""Events for the WebSocket connections of one account."""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

TOKENS_REVOKED_EVENT = "tokens.revoked"


def get_account_group_name(user_id: UUID) -> str:
    return f"account.{user_id.hex}"


def send_account_event(user_id: UUID, event_type: str) -> None:
    """Send `event_type` to the account's group after commit. A delivery error is only logged."""

    def send_event() -> None:
        group_send = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
        group_send(get_account_group_name(user_id), {"type": event_type})

    transaction.on_commit(send_event, robust=True)
