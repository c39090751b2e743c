import copy
import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs the type and stack of an exception without its message.

    Messages quote data: PostgreSQL includes the failing row, httpx the URL with its
    coordinates, and smtplib the recipient.
    """

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.exc_text = None  # Another handler may have cached the complete traceback.
        if isinstance(record.args, tuple):
            record.args = tuple(_redact_argument(argument) for argument in record.args)
        elif record.args and "exc" in record.args:
            # Celery passes the repr of a failed task's exception under this key.
            record.args = {**record.args, "exc": str(record.args["exc"]).partition("(")[0]}
        return super().format(record)

    def formatException(self, ei: Any) -> str:  # noqa: N802
        exceptions: list[BaseException] = []
        exception = ei[1]
        while exception is not None and exception not in exceptions:
            exceptions.append(exception)
            exception = exception.__cause__ or exception.__context__
        return "\nCaused by ".join(_format_stack(exception) for exception in exceptions)


def _redact_argument(argument: object) -> object:
    return type(argument).__name__ if isinstance(argument, BaseException) else argument


def _format_stack(exception: BaseException) -> str:
    exception_type = type(exception)
    stack = "".join(traceback.format_tb(exception.__traceback__))
    return f"{exception_type.__module__}.{exception_type.__qualname__}\n{stack}".rstrip()
