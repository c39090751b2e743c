"""Restrictions that also apply to superusers."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.utils.text import capfirst


class NoAddMixin(admin.ModelAdmin[Any]):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


class NoDeleteMixin(admin.ModelAdmin[Any]):
    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class NoEditMixin(admin.ModelAdmin[Any]):
    """Rows have no edit form. The change permission still controls actions."""

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return obj is None and super().has_change_permission(request)

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        """Replace the default title, "Select ... to change"."""
        return super().changelist_view(request, {"title": capfirst(self.opts.verbose_name_plural)})
