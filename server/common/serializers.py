import re
from collections.abc import Mapping
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from common.text import strip_invisible

LINE_BREAKS_AND_TABS = re.compile(r"[\t\n\v\f\r\x85\u2028\u2029]+")


class StrictSerializer(serializers.Serializer[Any]):
    """A request serializer that rejects undeclared fields instead of ignoring them."""

    @classmethod
    def validate_request(cls, request: Request) -> dict[str, Any]:
        serializer = cls(data=request.data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, Mapping):
            unknown_names = [name for name in data if name not in self.fields]
            if unknown_names:
                raise serializers.ValidationError(
                    {name: ["This field is not accepted."] for name in unknown_names}
                )
        return super().to_internal_value(data)


class StrictCharField(serializers.CharField):
    """A `CharField` that does not coerce JSON numbers to strings."""

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class UserTextField(StrictCharField):
    """Free text typed by a user.

    `max_length` counts code points after trimming. `CharField` rejects NUL and lone surrogates.
    Text without a visible character is blank. Unless `multiline` is set, each run of line breaks
    and tabs becomes one space.
    """

    default_error_messages = {
        "blank": "Fill in this field.",
        "max_length": "Use at most {max_length} characters.",
    }

    def __init__(self, *, multiline: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.multiline = multiline

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        if not strip_invisible(text):
            if not self.allow_blank:
                self.fail("blank")
            return ""
        return text if self.multiline else LINE_BREAKS_AND_TABS.sub(" ", text)
