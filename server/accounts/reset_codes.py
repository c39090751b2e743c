"""Single-use password reset codes, stored as keyed digests."""

import string
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac

from accounts.models import PasswordResetCode, User

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5


def issue_reset_code(user: User) -> str:
    """Return a new code for `user`. It replaces any earlier one."""
    code = get_random_string(RESET_CODE_LENGTH, string.digits)
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "digest": _hash_code(user, code),
            "expires_at": timezone.now() + RESET_CODE_LIFETIME,
            "attempt_count": 0,
        },
    )
    return code


def check_reset_code(user: User, code: str) -> bool:
    """Count one attempt and return whether `code` is valid. The caller must commit either way."""
    reset_code = (
        PasswordResetCode.objects.select_for_update()
        .filter(user=user, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT)
        .first()
    )
    if reset_code is None:
        return False
    reset_code.attempt_count += 1
    reset_code.save(update_fields=["attempt_count"])
    return constant_time_compare(reset_code.digest, _hash_code(user, code))


def _hash_code(user: User, code: str) -> str:
    return salted_hmac(__name__, f"{user.id}:{code}", algorithm="sha256").hexdigest()
