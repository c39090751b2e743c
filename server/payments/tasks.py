from celery import shared_task

from payments.emails import queue_due_emails
from payments.reconciliation import reconcile_due_payments


@shared_task
def reconcile_payments() -> None:
    """Resume all unfinished work from the database, so that a lost task costs only time."""
    queue_due_emails()
    reconcile_due_payments()
