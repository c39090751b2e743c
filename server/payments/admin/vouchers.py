from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html

from common.large_table_admin import LargeTableAdmin
from payments.admin.mixins import NoAddMixin, NoDeleteMixin, NoEditMixin
from payments.forms import VoucherBatchForm
from payments.models import Voucher, VoucherBatch, VoucherStatus
from payments.voucher_csv import build_batch_csv
from payments.vouchers import issue_vouchers, normalize_voucher_code, void_unused_vouchers

BATCH_FIELDS = (
    "agent_name",
    "address_class",
    "created_at",
    "get_unused_count",
    "get_redeemed_count",
    "get_void_count",
)


@admin.register(VoucherBatch)
class VoucherBatchAdmin(NoEditMixin, NoDeleteMixin, LargeTableAdmin):
    list_display = ("id", *BATCH_FIELDS, "format_download_link")
    list_display_links = ("id", "agent_name")
    list_per_page = 25
    ordering = ("-id",)
    search_fields = ("agent_name",)
    search_help_text = "Part of an agent's name."
    actions = None

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        if obj is None:
            return VoucherBatchForm
        return super().get_form(request, obj, change, **kwargs)

    def get_fields(self, request: HttpRequest, obj: Any = None) -> Any:
        return BATCH_FIELDS if obj else ("agent_name", "address_class", "count")

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> Any:
        return BATCH_FIELDS if obj else ()

    def save_model(self, request: HttpRequest, obj: VoucherBatch, form: Any, change: bool) -> None:
        issue_vouchers(obj, count=form.cleaned_data["count"])

    def get_urls(self) -> list[URLPattern]:
        return [
            path(
                "<int:batch_id>/download/",
                self.admin_site.admin_view(self.download_batch),
                name="payments_voucherbatch_download",
            ),
            path(
                "<int:batch_id>/void/",
                self.admin_site.admin_view(self.void_batch),
                name="payments_voucherbatch_void",
            ),
            *super().get_urls(),
        ]

    def download_batch(self, request: HttpRequest, batch_id: int) -> HttpResponse:
        # The file holds spendable codes, so it needs the same permission as issuing them.
        if not self.has_add_permission(request):
            raise PermissionDenied
        batch = get_object_or_404(VoucherBatch, pk=batch_id)
        return HttpResponse(
            # Excel reads a file without a byte order mark in a legacy encoding.
            build_batch_csv(batch).encode("utf-8-sig"),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": f'attachment; filename="vouchers-{batch.pk}.csv"'},
        )

    def void_batch(self, request: HttpRequest, batch_id: int) -> HttpResponse:
        if not self.has_change_permission(request):
            raise PermissionDenied
        batch = get_object_or_404(VoucherBatch, pk=batch_id)
        if request.method != "POST":
            context = {
                **self.admin_site.each_context(request),
                "title": "Void unused vouchers?",
                "opts": self.opts,
                "batch": batch,
            }
            return TemplateResponse(request, "admin/payments/voucherbatch/void.html", context)
        message = f"Unused vouchers voided: {void_unused_vouchers(batch):,}."
        self.log_change(request, batch, message)
        self.message_user(request, message)
        return redirect("admin:payments_voucherbatch_change", batch.pk)

    @admin.display(description="Unused")
    def get_unused_count(self, batch: VoucherBatch) -> str:
        return f"{batch.status_counts[VoucherStatus.UNUSED]:,}"

    @admin.display(description="Redeemed")
    def get_redeemed_count(self, batch: VoucherBatch) -> str:
        return f"{batch.status_counts[VoucherStatus.REDEEMED]:,}"

    @admin.display(description="Void")
    def get_void_count(self, batch: VoucherBatch) -> str:
        return f"{batch.status_counts[VoucherStatus.VOID]:,}"

    @admin.display(description="Codes")
    def format_download_link(self, batch: VoucherBatch) -> str:
        url = reverse("admin:payments_voucherbatch_download", args=[batch.pk])
        return format_html('<a href="{}">Download CSV</a>', url)


@admin.register(Voucher)
class VoucherAdmin(NoAddMixin, NoEditMixin, NoDeleteMixin, LargeTableAdmin):
    list_display = ("__str__", "address_class", "status", "batch")
    list_filter = ("status",)
    list_select_related = ("batch",)
    ordering = ("-id",)
    fields = ("address_class", "status", "batch", "get_redeemer_email", "redeemed_at")
    search_fields = ("code",)  # Enables the search box; get_search_results builds the query.
    search_help_text = "A complete voucher code."

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Voucher], search_term: str
    ) -> tuple[QuerySet[Voucher], bool]:
        if code := normalize_voucher_code(search_term):
            return queryset.filter(code=code), False
        return queryset, False

    @admin.display(description="Redeemed by")
    def get_redeemer_email(self, voucher: Voucher) -> str:
        return voucher.redeemed_by.email if voucher.redeemed_by else "-"
