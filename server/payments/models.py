import uuid
from functools import cached_property

from django.conf import settings
from django.db import models
from django.db.models import Count, Q
from django.utils import timezone

from addresses.codes import ALPHABET, SUFFIX_LENGTHS
from addresses.models import AddressClass, DigitalAddress
from payments.money import format_amount

VOUCHER_CODE_LENGTH = 12
IDEMPOTENCY_KEY_MAX_LENGTH = 255


class ClassPlan(models.Model):
    address_class = models.CharField("class", primary_key=True, max_length=1, choices=AddressClass)

    class Meta:
        ordering = ("address_class",)
        verbose_name = "price plan"
        default_permissions = ("view", "change")

    def __str__(self) -> str:
        return f"Class {self.address_class}"

    @property
    def suffix_length(self) -> int:
        """Not a column: the constraints on addresses fix the length of each class."""
        return SUFFIX_LENGTHS[self.address_class]

    @property
    def price(self) -> dict[str, int]:
        """Amounts in minor units, keyed by currency."""
        return {price.currency: price.amount_minor for price in self.prices.all()}


class PlanPrice(models.Model):
    plan = models.ForeignKey(ClassPlan, on_delete=models.CASCADE, related_name="prices")
    currency = models.CharField(max_length=3)
    amount_minor = models.BigIntegerField()

    class Meta:
        ordering = ("currency",)
        verbose_name = "price"
        constraints = (
            models.UniqueConstraint(name="price_currency_unique", fields=["plan", "currency"]),
            models.CheckConstraint(name="price_amount_positive", condition=Q(amount_minor__gt=0)),
        )

    def __str__(self) -> str:
        return format_amount(self.amount_minor, self.currency)


class VoucherBatch(models.Model):
    agent_name = models.CharField("agent", max_length=100)
    address_class = models.CharField("class", max_length=1, choices=AddressClass)
    created_at = models.DateTimeField("issued", auto_now_add=True)

    class Meta:
        verbose_name_plural = "voucher batches"
        default_permissions = ("view", "add", "change")

    def __str__(self) -> str:
        return f"Batch {self.pk} for {self.agent_name}"

    @cached_property
    def status_counts(self) -> dict[str, int]:
        counts = self.vouchers.values_list("status").annotate(Count("status"))
        return dict.fromkeys(VoucherStatus.values, 0) | dict(counts)


class VoucherStatus(models.TextChoices):
    UNUSED = "unused"
    REDEEMED = "redeemed"
    VOID = "void"


class Voucher(models.Model):
    """A trigger makes the statuses `redeemed` and `void` final."""

    code = models.CharField(max_length=VOUCHER_CODE_LENGTH, db_collation="C")
    batch = models.ForeignKey(
        VoucherBatch, on_delete=models.PROTECT, related_name="vouchers", db_index=False
    )
    address_class = models.CharField("class", max_length=1, choices=AddressClass)
    status = models.CharField(max_length=8, choices=VoucherStatus, default=VoucherStatus.UNUSED)
    redeemed_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT, related_name="+"
    )
    redeemed_at = models.DateTimeField(null=True)

    class Meta:
        default_permissions = ("view",)
        indexes = (
            models.Index(name="voucher_batch_index", fields=["batch", "status"]),
            models.Index(name="voucher_status_index", fields=["status", "id"]),
        )
        constraints = (
            models.UniqueConstraint(name="voucher_code_unique", fields=["code"]),
            models.CheckConstraint(
                name="voucher_code_format",
                condition=Q(code__regex=f"^[{ALPHABET}]{{{VOUCHER_CODE_LENGTH}}}$"),
            ),
            models.CheckConstraint(
                name="voucher_status_valid", condition=Q(status__in=VoucherStatus.values)
            ),
        )

    def __str__(self) -> str:
        """Omit most of the code, because an unused code is worth money."""
        return f"Voucher ending in {self.code[-4:]}"


class VoucherGuessCounter(models.Model):
    """The unknown voucher codes that a user has entered in the current window."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    guess_count = models.PositiveSmallIntegerField()
    expires_at = models.DateTimeField()

    class Meta:
        default_permissions = ()

    def __str__(self) -> str:
        return f"{self.guess_count} wrong guesses"


class PaymentMethod(models.TextChoices):
    GOOGLE_PAY = "gpay", "Google Pay"
    VOUCHER = "voucher"


class PaymentStatus(models.TextChoices):
    INITIATED = "initiated"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class ReviewReason(models.TextChoices):
    GATEWAY_STATUS = "gateway_status", "Held by the gateway"
    AMOUNT_MISMATCH = "amount_mismatch", "Wrong amount charged"
    CHARGE_MISSING = "charge_missing", "Missing at the gateway"
    REFUND_FAILED = "refund_failed", "Refund failed"
    OVERDUE = "overdue", "Unsettled for too long"


class Payment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        null=True,
        on_delete=models.PROTECT,
        related_name="payments",
        db_index=False,  # The idempotency constraint's index starts with this column.
    )
    idempotency_key = models.CharField(max_length=IDEMPOTENCY_KEY_MAX_LENGTH)
    request_fingerprint = models.CharField(max_length=64)
    method = models.CharField(max_length=7, choices=PaymentMethod)
    amount_minor = models.BigIntegerField()
    currency = models.CharField(max_length=3)
    class_purchased = models.CharField("class", max_length=1, choices=AddressClass)
    status = models.CharField(max_length=9, choices=PaymentStatus)
    address = models.OneToOneField(DigitalAddress, null=True, on_delete=models.SET_NULL)
    voucher = models.OneToOneField(Voucher, null=True, on_delete=models.PROTECT)
    provider_ref = models.TextField("processor reference", blank=True)
    gateway_status = models.TextField(blank=True)
    review_reason = models.CharField(
        "needs review", max_length=20, choices=ReviewReason, blank=True
    )
    is_refund_due = models.BooleanField("refund due", default=False)
    failed_refund_count = models.PositiveIntegerField("failed refunds", default=0)
    # Null once the payment is settled, which means that the gateway has nothing more to report.
    next_check_at = models.DateTimeField("next check", null=True)
    # Null unless an e-mail about the current status has yet to be sent.
    email_due_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField("created", default=timezone.now)

    class Meta:
        default_permissions = ("view", "change")
        indexes = (
            models.Index(name="payment_created_index", fields=["created_at", "id"]),
            models.Index(name="payment_status_index", fields=["status", "created_at", "id"]),
            models.Index(
                name="payment_review_index",
                fields=["created_at", "id"],
                condition=~Q(review_reason=""),
            ),
            models.Index(
                name="payment_unsettled_index",
                fields=["next_check_at"],
                condition=Q(next_check_at__isnull=False),
            ),
            models.Index(
                name="payment_email_due_index",
                fields=["email_due_at"],
                condition=Q(email_due_at__isnull=False),
            ),
        )
        constraints = (
            models.UniqueConstraint(
                name="payment_idempotency_key_unique", fields=["user", "idempotency_key"]
            ),
            models.CheckConstraint(
                name="payment_status_valid", condition=Q(status__in=PaymentStatus.values)
            ),
            models.CheckConstraint(
                name="payment_initiated_is_unsettled",
                condition=~Q(status=PaymentStatus.INITIATED, next_check_at__isnull=True),
            ),
        )

    def __str__(self) -> str:
        return f"{self.formatted_amount} for Class {self.class_purchased}"

    @property
    def reference(self) -> str:
        """The charge's ID at the gateway, also printed on the receipt."""
        return self.id.hex

    @property
    def refund_id(self) -> str:
        """The same for concurrent and repeated attempts; new after a failed refund."""
        return f"{self.reference}_{self.failed_refund_count}"

    @property
    def formatted_amount(self) -> str:
        return format_amount(self.amount_minor, self.currency)

    @property
    def is_refunding_or_refunded(self) -> bool:
        return self.is_refund_due or self.status == PaymentStatus.REFUNDED
