from typing import Any

FieldErrors = dict[str, list[str]]


class ApplicationError(Exception):
    """A refusal that the API returns as an `ErrorResponse`.

    Clients branch on `code`. They show `message` and the messages in `fields`, which is keyed
    by request field name, to the user unchanged.
    """

    def __init__(
        self, code: str, message: str, status: int = 400, fields: FieldErrors | None = None
    ) -> None:
        super().__init__(code, message, status, fields)
        self.code = code
        self.message = message
        self.status = status
        self.fields = fields
        self.headers: dict[str, str] = {}

    def __str__(self) -> str:
        return f"{self.code}: {self.message}"

    def build_body(self) -> dict[str, Any]:
        error: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            error["fields"] = self.fields
        return {"error": error}


class RateLimitError(ApplicationError):
    def __init__(self, retry_after_s: int) -> None:
        super().__init__("rate_limited", "Too many attempts. Please try again later.", 429)
        self.headers["Retry-After"] = str(retry_after_s)


GENERIC_ERRORS = {
    400: ("bad_request", "The request could not be read."),
    401: ("not_authenticated", "Sign in to continue."),
    403: ("permission_denied", "You are not allowed to do this."),
    404: ("not_found", "Nothing was found here."),
    405: ("method_not_allowed", "This action is not available."),
    413: ("request_too_large", "The request is larger than 64 KB."),
    415: ("unsupported_media_type", "The request must be sent as JSON."),
    500: ("server_error", "Something went wrong on our side. Please try again."),
    503: ("service_unavailable", "Pinstead is temporarily unavailable. Please try again."),
}


def build_generic_error(status: int) -> ApplicationError:
    """Return the error for an HTTP `status` that has no domain-specific cause."""
    code, message = GENERIC_ERRORS.get(status, GENERIC_ERRORS[400])
    return ApplicationError(code, message, status)
