"""Refusals of a purchase. Their messages are shown to the buyer."""

import math
from datetime import timedelta

from common.errors import ApplicationError, RateLimitError


class VoucherNotFoundError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("voucher_not_found", "No voucher with this code. Check it again.", 422)


class VoucherAlreadyUsedError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("voucher_already_used", "Voucher already used", 422)


class VoucherVoidError(ApplicationError):
    def __init__(self) -> None:
        message = "This voucher was cancelled. Ask the agent who sold it for a new one."
        super().__init__("voucher_void", message, 422)


class VoucherClassMismatchError(ApplicationError):
    def __init__(self, voucher_class: str, selected_class: str) -> None:
        message = (
            f"This voucher is for Class {voucher_class}, but you chose Class {selected_class}."
        )
        super().__init__("voucher_class_mismatch", message, 422)


class TooManyVoucherGuessesError(RateLimitError):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(math.ceil(retry_after.total_seconds()))
        minute_count = math.ceil(retry_after / timedelta(minutes=1))
        self.message = f"Too many wrong voucher codes. Try again in {minute_count} min."


class TooManyDeclinesError(RateLimitError):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(math.ceil(retry_after.total_seconds()))
        self.message = "Too many payments were declined. Use a voucher, or try again later."


class GooglePayUnavailableError(ApplicationError):
    def __init__(self) -> None:
        message = "Google Pay is not available. Pay with a voucher instead."
        super().__init__("google_pay_unavailable", message, 422)


class PriceChangedError(ApplicationError):
    def __init__(self, current_price: str) -> None:
        message = f"The price has changed to {current_price}. You have not been charged."
        super().__init__("price_changed", message, 422)


class PaymentDeclinedError(ApplicationError):
    def __init__(self, *, was_charged: bool) -> None:
        message = (
            "We could not complete this purchase, so your payment is being refunded."
            if was_charged
            else "The payment was declined. Try another card or use a voucher."
        )
        super().__init__("payment_declined", message, 402)


class IdempotencyKeyReusedError(ApplicationError):
    def __init__(self) -> None:
        message = "This purchase was already sent with other details. Check My addresses."
        super().__init__("idempotency_key_reused", message, 409)


class PaymentNotFoundError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("payment_not_found", "We have not received this payment.", 404)
