from typing import cast

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest

from accounts.models import User
from addresses.errors import AddressNotFoundError
from addresses.models import EDITABLE_FIELDS, DigitalAddress
from addresses.services import update_address_details
from common.large_table_admin import LargeTableAdmin
from common.text import normalize_identifier

READ_ONLY_FIELDS = (
    "code",
    "lat",
    "lng",
    "accuracy_m",
    "country_code",
    "country_data_version",
    "address_class",
    "status",
    "owner_email",
    "created_at",
    "updated_at",
)


@admin.register(DigitalAddress)
class DigitalAddressAdmin(LargeTableAdmin):
    list_display = ("code", "label", "place_type", "address_class", "status", "created_at")
    list_filter = ("status",)
    ordering = ("-id",)
    search_fields = ("code",)  # Enables the search box; get_search_results builds the query.
    search_help_text = "A complete code, or the e-mail address of the owner."
    actions = None
    readonly_fields = READ_ONLY_FIELDS
    fieldsets = (
        ("Permanent record", {"fields": READ_ONLY_FIELDS}),
        ("Details", {"fields": EDITABLE_FIELDS}),
    )

    @admin.display(description="Owner")
    def owner_email(self, address: DigitalAddress) -> str:
        return address.owner.email if address.owner else "Deleted account"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(
        self, request: HttpRequest, obj: DigitalAddress | None = None
    ) -> bool:
        return False

    def has_change_permission(
        self, request: HttpRequest, obj: DigitalAddress | None = None
    ) -> bool:
        """Refuse an erased address, so that a form opened earlier cannot restore its text."""
        is_erased = obj is not None and obj.owner_id is None
        return not is_erased and super().has_change_permission(request, obj)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[DigitalAddress], search_term: str
    ) -> tuple[QuerySet[DigitalAddress], bool]:
        """Match by equality, because the default substring search scans the table."""
        if "@" in search_term:
            return queryset.filter(owner__email=search_term.strip().lower()), False
        if code := normalize_identifier(search_term):
            return queryset.filter(code=code), False
        return queryset, False

    def save_model(
        self,
        request: HttpRequest,
        obj: DigitalAddress,
        form: ModelForm[DigitalAddress],
        change: bool,
    ) -> None:
        details = {name: form.cleaned_data[name] for name in form.changed_data}
        try:
            update_address_details(owner=cast(User, obj.owner), code=obj.code, details=details)
        except AddressNotFoundError as error:
            # The address was erased or released after has_change_permission ran.
            raise PermissionDenied from error
