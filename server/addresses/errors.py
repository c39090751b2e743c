from collections.abc import Iterable

from common.errors import ApplicationError


class InvalidCodeError(ApplicationError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_code",
            "A code has 2 country letters, then 4, 5, 7 or 9 letters and numbers, like KE7H3Q.",
        )


class AddressNotFoundError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("address_not_found", "No address with this code", 404)


class ClassFullError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("class_full", "Class full, choose another", 409)


class ImmutableFieldError(ApplicationError):
    def __init__(self, field_names: Iterable[str]) -> None:
        super().__init__(
            "immutable_field",
            "Only the label, type, description and contact name can be changed.",
            fields={name: ["This can never be changed."] for name in field_names},
        )


class PermanentAddressError(ApplicationError):
    def __init__(self) -> None:
        super().__init__("permanent_address", "An active address can never be deleted.", 409)
