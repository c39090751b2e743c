from collections.abc import Callable
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest

from common.large_table_admin import LargeTableAdmin
from common.text import normalize_identifier
from payments.admin.mixins import NoAddMixin, NoDeleteMixin, NoEditMixin
from payments.models import Payment
from payments.settlement import dismiss_review, record_manual_refund


class ReviewFilter(admin.SimpleListFilter):
    title = "review"
    parameter_name = "review"

    def lookups(
        self, request: HttpRequest, model_admin: admin.ModelAdmin[Payment]
    ) -> list[tuple[str, str]]:
        return [("needed", f"Needs review ({Payment.objects.exclude(review_reason='').count()})")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Payment]) -> QuerySet[Payment]:
        return queryset.exclude(review_reason="") if self.value() else queryset


@admin.register(Payment)
class PaymentAdmin(NoAddMixin, NoEditMixin, NoDeleteMixin, LargeTableAdmin):
    list_display = ("get_time", "get_amount", "method", "status", "review_reason", "address")
    list_filter = (ReviewFilter, "status")
    list_select_related = ("address",)
    ordering = ("-created_at", "-id")
    search_fields = ("id",)  # Enables the search box; get_search_results builds the query.
    search_help_text = "A receipt's reference, a complete address code or the buyer's e-mail."
    actions = ("record_manual_refunds", "dismiss_reviews")
    fieldsets = (
        (None, {"fields": ("reference", "created_at", "status", "review_reason")}),
        (
            "Purchase",
            {
                "fields": (
                    "get_amount",
                    "method",
                    "class_purchased",
                    "address",
                    "voucher",
                    "get_buyer_email",
                )
            },
        ),
        (
            "Gateway",
            {
                "fields": (
                    "gateway_status",
                    "provider_ref",
                    "is_refund_due",
                    "failed_refund_count",
                    "next_check_at",
                )
            },
        ),
    )

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Payment], search_term: str
    ) -> tuple[QuerySet[Payment], bool]:
        """Match by equality, because the default substring search scans the table."""
        search_term = search_term.strip()
        if not search_term:
            return queryset, False
        if "@" in search_term:
            return queryset.filter(user__email=search_term.lower()), False
        try:
            return queryset.filter(pk=UUID(search_term)), False
        except ValueError:
            return queryset.filter(address__code=normalize_identifier(search_term)), False

    @admin.display(description="Created (UTC)")
    def get_time(self, payment: Payment) -> str:
        return f"{payment.created_at:%Y-%m-%d %H:%M}"

    @admin.display(description="Amount")
    def get_amount(self, payment: Payment) -> str:
        return payment.formatted_amount.replace(" ", "\N{NO-BREAK SPACE}")

    @admin.display(description="Buyer")
    def get_buyer_email(self, payment: Payment) -> str:
        return payment.user.email if payment.user else "Deleted account"

    @admin.action(description="Close review: I refunded it at the gateway", permissions=["change"])
    def record_manual_refunds(self, request: HttpRequest, queryset: QuerySet[Payment]) -> None:
        self._close_reviews(request, queryset, record_manual_refund, "Recorded as refunded")

    @admin.action(description="Close review: it is already settled", permissions=["change"])
    def dismiss_reviews(self, request: HttpRequest, queryset: QuerySet[Payment]) -> None:
        self._close_reviews(request, queryset, dismiss_review, "Review dismissed")

    def _close_reviews(
        self,
        request: HttpRequest,
        queryset: QuerySet[Payment],
        close_review: Callable[[UUID], bool],
        outcome: str,
    ) -> None:
        payments = queryset.exclude(review_reason="")
        if not payments:
            self.message_user(request, "No selected payment needs review.", messages.WARNING)
        for payment in payments:
            if close_review(payment.pk):
                self.log_change(request, payment, outcome)
                self.message_user(request, f"{outcome}: {payment}.")
            else:
                message = f"This action does not apply to the state of {payment}."
                self.message_user(request, message, messages.WARNING)
