from typing import Any

from allauth.account.models import EmailAddress
from allauth.socialaccount.models import SocialAccount, SocialApp, SocialToken
from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest
from knox.models import AuthToken

from accounts.models import User
from common.errors import RateLimitError
from common.large_table_admin import LargeTableAdmin
from common.rate_limits import enforce_client_rate_limit


class RateLimitedLoginForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            enforce_client_rate_limit(self.request, "auth")
            return super().clean()
        except RateLimitError as error:
            raise ValidationError(error.message, code=error.code) from error


admin.site.login_form = RateLimitedLoginForm
admin.site.site_header = "Pinstead"
admin.site.site_title = "Pinstead"
admin.site.index_title = "Registry administration"
admin.site.site_url = None

# An edit of these models would copy an e-mail into the admin log, which outlives the account.
admin.site.unregister([AuthToken, EmailAddress, SocialAccount, SocialApp, SocialToken])


@admin.register(User)
class UserAdmin(LargeTableAdmin):
    list_display = ("email", "display_name", "is_active", "is_staff", "created_at")
    list_filter = ("is_active", "is_staff")
    search_fields = ("email",)
    search_help_text = "A complete e-mail address"
    ordering = ("-created_at",)
    fields = ("email", "display_name", "created_at", "is_active", "is_staff", "groups")
    readonly_fields = ("email", "display_name", "created_at")
    filter_horizontal = ("groups",)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[User], search_term: str
    ) -> tuple[QuerySet[User], bool]:
        """Match exactly, which uses the unique index."""
        email = User.objects.normalize_email(search_term)
        return (queryset.filter(email=email) if email else queryset), False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        """Only `POST /account/deletion` deletes a user, because it also erases their text."""
        return False
