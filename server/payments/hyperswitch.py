"""PaymentGateway over version 1 of the Hyperswitch API."""

import logging
from dataclasses import dataclass, field
from typing import Any

import httpx
from django.conf import settings

from payments.gateway import (
    CardAuthorization,
    Charge,
    ChargeStatus,
    GatewayUnavailableError,
    PaymentGateway,
    RefundStatus,
)

logger = logging.getLogger(__name__)

# Shared because loading the certificates costs more than a request.
SSL_CONTEXT = httpx.create_ssl_context()

# Any other status, known or added later, needs review.
CHARGE_STATUSES = {
    "succeeded": ChargeStatus.SUCCEEDED,
    "failed": ChargeStatus.FAILED,
    "cancelled": ChargeStatus.FAILED,
    "cancelled_post_capture": ChargeStatus.FAILED,
    "expired": ChargeStatus.FAILED,
    "processing": ChargeStatus.PROCESSING,
    "requires_customer_action": ChargeStatus.INCOMPLETE,
    "requires_payment_method": ChargeStatus.INCOMPLETE,
    "requires_confirmation": ChargeStatus.INCOMPLETE,
    "requires_capture": ChargeStatus.INCOMPLETE,
}
REFUND_STATUSES = {
    "succeeded": RefundStatus.SUCCEEDED,
    "failed": RefundStatus.FAILED,
    "pending": RefundStatus.PENDING,
}

DUPLICATE_ID = "HE_01"
NOT_FOUND = "HE_02"
BLOCKED_CARD = "HE_03"
INVALID_API_KEY = "IR_01"
REFUND_EXCEEDS_CHARGE = "IR_13"
CHARGE_NOT_CAPTURED = "IR_14"
CHARGE_NOT_CANCELLABLE = "IR_16"
INVALID_WALLET_TOKEN = "IR_24"  # noqa: S105 (an error code)
NO_ELIGIBLE_PROCESSOR = "IR_39"

CONFIGURATION_ERRORS = {INVALID_API_KEY, NO_ELIGIBLE_PROCESSOR}
# The gateway returns these before it contacts a processor, so no money has moved.
CHARGE_REJECTIONS = {BLOCKED_CARD, INVALID_WALLET_TOKEN, *CONFIGURATION_ERRORS}


@dataclass(frozen=True)
class _Response:
    status_code: int
    body: dict[str, Any]

    @property
    def error_code(self) -> str:
        match self.body:
            case {"error": {"code": str(code)}}:
                return code
        return ""

    def build_error(self) -> GatewayUnavailableError:
        # The body is omitted because the gateway's messages can quote the payment token.
        return GatewayUnavailableError(
            f"unexpected response: HTTP {self.status_code}, error code {self.error_code!r}"
        )


@dataclass(frozen=True)
class HyperswitchGateway:
    base_url: str
    api_key: str = field(repr=False)
    profile_id: str
    timeout_s: float

    def create_charge(
        self, charge_id: str, *, amount_minor: int, currency: str, card: CardAuthorization
    ) -> Charge:
        body = {
            "payment_id": charge_id,
            "amount": amount_minor,
            "currency": currency,
            "confirm": True,
            "capture_method": "automatic",
            "authentication_type": "no_three_ds",
            "payment_method": "wallet",
            "payment_method_type": "google_pay",
            "payment_method_data": {"wallet": {"google_pay": _build_wallet_data(card)}},
        }
        if self.profile_id:
            body["profile_id"] = self.profile_id
        response = self._send_request("POST", "/payments", body)
        if response.error_code == DUPLICATE_ID:
            return self.retrieve_charge(charge_id)
        if response.error_code in CONFIGURATION_ERRORS:
            logger.error("The gateway's configuration rejects charges: %s", response.error_code)
        if response.error_code in CHARGE_REJECTIONS:
            return Charge(ChargeStatus.FAILED, gateway_status=response.error_code)
        return _parse_charge(response, charge_id)

    def retrieve_charge(self, charge_id: str) -> Charge:
        response = self._send_request("GET", f"/payments/{charge_id}?force_sync=true")
        if response.error_code == NOT_FOUND:
            return Charge(ChargeStatus.NOT_FOUND)
        return _parse_charge(response, charge_id)

    def cancel_charge(self, charge_id: str) -> Charge:
        response = self._send_request(
            "POST", f"/payments/{charge_id}/cancel", {"cancellation_reason": "abandoned"}
        )
        if response.error_code == CHARGE_NOT_CANCELLABLE:
            return self.retrieve_charge(charge_id)
        return _parse_charge(response, charge_id)

    def refund_charge(self, charge_id: str, *, refund_id: str) -> RefundStatus:
        response = self._send_request(
            "POST", "/refunds", {"payment_id": charge_id, "refund_id": refund_id}
        )
        # The amount is validated before the ID, so a repeated full refund "exceeds" the charge.
        if response.error_code in {DUPLICATE_ID, REFUND_EXCEEDS_CHARGE}:
            response = self._send_request("GET", f"/refunds/{refund_id}?force_sync=true")
        if response.error_code in {NOT_FOUND, CHARGE_NOT_CAPTURED}:
            return RefundStatus.NEEDS_REVIEW
        match response:
            case _Response(200, {"status": str(status)}):
                return REFUND_STATUSES.get(status, RefundStatus.NEEDS_REVIEW)
        raise response.build_error()

    def _send_request(
        self, method: str, path: str, body: dict[str, Any] | None = None
    ) -> _Response:
        try:
            response = httpx.request(
                method,
                self.base_url.rstrip("/") + path,
                json=body,
                headers={"api-key": self.api_key},
                timeout=self.timeout_s,
                verify=SSL_CONTEXT,
            )
            response_body = response.json()
        except (httpx.HTTPError, ValueError) as error:
            raise GatewayUnavailableError(f"{method} failed: {type(error).__name__}") from None
        if response.is_server_error or not isinstance(response_body, dict):
            raise GatewayUnavailableError(f"unusable response: HTTP {response.status_code}")
        return _Response(response.status_code, response_body)


def is_gateway_configured() -> bool:
    return bool(settings.GATEWAY_URL)


def get_gateway() -> PaymentGateway:
    return HyperswitchGateway(
        base_url=settings.GATEWAY_URL,
        api_key=settings.GATEWAY_API_KEY,
        profile_id=settings.GATEWAY_PROFILE_ID,
        timeout_s=settings.GATEWAY_TIMEOUT_S,
    )


def _build_wallet_data(card: CardAuthorization) -> dict[str, Any]:
    return {
        "type": "CARD",
        "description": card.card_description,
        "info": {"card_network": card.card_network, "card_details": card.card_last_digits},
        "tokenization_data": {"type": "PAYMENT_GATEWAY", "token": card.token},
    }


def _parse_charge(response: _Response, charge_id: str) -> Charge:
    match response:
        case _Response(
            200, {"status": str(status), "amount": int(amount), "currency": str(currency)} as body
        ) if body.get("payment_id") == charge_id:
            return Charge(
                status=CHARGE_STATUSES.get(status, ChargeStatus.NEEDS_REVIEW),
                amount_minor=amount,
                currency=currency,
                provider_ref=str(body.get("connector_transaction_id") or ""),
                gateway_status=status,
            )
    raise response.build_error()
