import time
from collections.abc import Sequence

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class DirectoryEmailBackend(BaseEmailBackend):
    """Writes each message to its own `.eml` file. The file names sort by time."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        directory = settings.DEV_DATA_DIRECTORY / "mail"
        directory.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            (directory / f"{time.time_ns()}.eml").write_bytes(message.message().as_bytes())
        return len(email_messages)
