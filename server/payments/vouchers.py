"""Issuing, voiding and redeeming vouchers."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from addresses.codes import ALPHABET
from common.text import normalize_identifier
from payments.errors import (
    TooManyVoucherGuessesError,
    VoucherAlreadyUsedError,
    VoucherClassMismatchError,
    VoucherVoidError,
)
from payments.models import (
    VOUCHER_CODE_LENGTH,
    Voucher,
    VoucherBatch,
    VoucherGuessCounter,
    VoucherStatus,
)

MAX_BATCH_SIZE = 10_000
MAX_WRONG_GUESSES = 10
GUESS_WINDOW = timedelta(hours=1)

ALPHABET_LETTERS = [symbol for symbol in ALPHABET if symbol.isalpha()]
# No code contains O, I or L, so each can only be a misread digit.
MISREAD_DIGITS = str.maketrans("OIL", "011")


def normalize_voucher_code(text: str) -> str:
    return normalize_identifier(text).translate(MISREAD_DIGITS)


def draw_voucher_code() -> str:
    """Start with a letter, so that a spreadsheet never reads the code as a number."""
    symbols = (secrets.choice(ALPHABET) for _ in range(VOUCHER_CODE_LENGTH - 1))
    return secrets.choice(ALPHABET_LETTERS) + "".join(symbols)


@transaction.atomic
def issue_vouchers(batch: VoucherBatch, *, count: int) -> None:
    """Save the new `batch` with `count` vouchers."""
    batch.save()
    Voucher.objects.bulk_create(
        Voucher(code=draw_voucher_code(), batch=batch, address_class=batch.address_class)
        for _ in range(count)
    )


def void_unused_vouchers(batch: VoucherBatch) -> int:
    """Return the number of vouchers voided. The UPDATE waits for a redemption in progress."""
    return batch.vouchers.filter(status=VoucherStatus.UNUSED).update(status=VoucherStatus.VOID)


def lock_voucher(code: str) -> Voucher | None:
    return Voucher.objects.select_for_update().filter(code=code).first()


def redeem_voucher(*, user: User, code: str, address_class: str) -> Voucher | None:
    """Mark the voucher redeemed in the caller's transaction, which must hold the user's lock.

    An unknown `code` returns None instead of raising, so that the caller commits the wrong guess.
    """
    now = timezone.now()
    counter = VoucherGuessCounter.objects.filter(user=user, expires_at__gt=now).first()
    if counter is None:
        counter = VoucherGuessCounter(user=user, guess_count=0, expires_at=now + GUESS_WINDOW)
    if counter.guess_count >= MAX_WRONG_GUESSES:
        raise TooManyVoucherGuessesError(counter.expires_at - now)

    voucher = lock_voucher(code)
    if voucher is None:
        counter.guess_count += 1
        counter.save()
        return None
    if voucher.status == VoucherStatus.REDEEMED:
        raise VoucherAlreadyUsedError
    if voucher.status == VoucherStatus.VOID:
        raise VoucherVoidError
    if voucher.address_class != address_class:
        raise VoucherClassMismatchError(voucher.address_class, address_class)

    voucher.status = VoucherStatus.REDEEMED
    voucher.redeemed_by = user
    voucher.redeemed_at = now
    voucher.save()
    return voucher
