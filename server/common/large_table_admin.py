"""An admin list whose cost does not grow with the table."""

from functools import cached_property
from typing import Any, cast

from django.contrib import admin
from django.contrib.admin.views.main import ORDER_VAR, ChangeList
from django.core.paginator import Paginator
from django.db.models import QuerySet
from django.http import HttpRequest


class CappedPaginator(Paginator[Any]):
    """Counts and pages through at most `max_count` rows, which also bounds OFFSET."""

    max_count = 10_000

    @cached_property
    def count(self) -> int:
        rows = cast(QuerySet[Any], self.object_list)
        return rows.order_by().values("pk")[: self.max_count].count()


class FixedOrderChangeList(ChangeList):
    """Ignores the sort parameter of the URL. `sortable_by` only hides the links to it."""

    def get_ordering(self, request: HttpRequest, queryset: QuerySet[Any]) -> list[Any]:
        self.params.pop(ORDER_VAR, None)
        return super().get_ordering(request, queryset)


class LargeTableAdmin(admin.ModelAdmin[Any]):
    """A subclass supplies an indexed `ordering` and an indexed search."""

    paginator = CappedPaginator
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER
    sortable_by = ()
    change_list_template = "admin/large_table_change_list.html"

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> type[ChangeList]:
        return FixedOrderChangeList
