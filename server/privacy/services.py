"""Account deletion. docs/privacy.md lists what it removes and what it keeps."""

from django.contrib.admin.models import LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db import transaction
from django.db.models import CharField, QuerySet
from django.db.models.functions import Cast

from accounts.models import User
from accounts.tokens import revoke_all_tokens
from addresses.models import DigitalAddress
from addresses.services import erase_owner_addresses
from payments.anonymization import detach_user_payments
from payments.models import Payment
from payments.purchases import lock_user


@transaction.atomic
def delete_account(user: User) -> None:
    """Remove `user` and all personal data. Active codes keep their pins."""
    lock_user(user)
    _delete_admin_log_entries(User.objects.filter(pk=user.pk))
    _delete_admin_log_entries(Payment.objects.filter(user=user))
    _delete_admin_log_entries(DigitalAddress.objects.filter(owner=user))
    detach_user_payments(user)
    erase_owner_addresses(user)
    # The full lock makes a concurrent login wait, instead of adding a row that blocks the delete.
    locked_user = User.objects.select_for_update().get(pk=user.pk)
    revoke_all_tokens(locked_user)
    locked_user.delete()


def _delete_admin_log_entries(rows: QuerySet[User | Payment | DigitalAddress]) -> None:
    LogEntry.objects.filter(
        content_type=ContentType.objects.get_for_model(rows.model),
        object_id__in=rows.values_list(Cast("pk", CharField())),
    ).delete()
