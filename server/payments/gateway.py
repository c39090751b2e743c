"""The card gateway's interface, independent of any vendor."""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Protocol


class GatewayUnavailableError(Exception):
    """The outcome of a call is unknown: the gateway may or may not have acted on it."""


@dataclass(frozen=True)
class CardAuthorization:
    """A Google Pay result. It is held in memory for one request and never stored."""

    token: str = field(repr=False)
    card_description: str = field(repr=False)
    card_network: str = field(repr=False)
    card_last_digits: str = field(repr=False)


class ChargeStatus(Enum):
    SUCCEEDED = auto()
    FAILED = auto()
    PROCESSING = auto()
    # Waits for a step that the app cannot perform, such as 3-D Secure; must be cancelled.
    INCOMPLETE = auto()
    NEEDS_REVIEW = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class Charge:
    status: ChargeStatus
    amount_minor: int | None = None
    currency: str = ""
    provider_ref: str = ""
    # The gateway's own status or error code, shown to the operator.
    gateway_status: str = ""


class RefundStatus(Enum):
    SUCCEEDED = auto()
    FAILED = auto()
    PENDING = auto()
    NEEDS_REVIEW = auto()


class PaymentGateway(Protocol):
    """Every method is idempotent for its ID and may raise GatewayUnavailableError."""

    def create_charge(
        self, charge_id: str, *, amount_minor: int, currency: str, card: CardAuthorization
    ) -> Charge: ...

    def retrieve_charge(self, charge_id: str) -> Charge: ...

    def cancel_charge(self, charge_id: str) -> Charge: ...

    def refund_charge(self, charge_id: str, *, refund_id: str) -> RefundStatus: ...
