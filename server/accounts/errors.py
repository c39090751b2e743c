from common.errors import ApplicationError


class InvalidCredentialsError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "Wrong e-mail or password.")


class EmailInUseError(ApplicationError):
    def __init__(self) -> None:
        message = "This e-mail already has an account. Sign in with its password, or reset it."
        super().__init__("email_in_use", message, fields={"email": [message]})


class InvalidResetCodeError(ApplicationError):
    def __init__(self) -> None:
        message = "This code is wrong or has expired. Check it, or ask for a new one."
        super().__init__("invalid_reset_code", message, fields={"resetCode": [message]})


class InvalidGoogleTokenError(ApplicationError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_google_token", "We could not sign you in with this Google account."
        )


class GoogleUnavailableError(ApplicationError):
    def __init__(self) -> None:
        super().__init__(
            "service_unavailable", "Google sign-in is unavailable. Please try again.", 503
        )
