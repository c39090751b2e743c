from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string


def send_templated_email(
    *, recipient: str, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Send `<template_name>.txt` with `<template_name>.html` as its alternative."""
    context = {**context, "subject": subject}
    send_mail(
        subject=subject,
        message=render_to_string(f"{template_name}.txt", context),
        html_message=render_to_string(f"{template_name}.html", context),
        from_email=None,
        recipient_list=[recipient],
    )
