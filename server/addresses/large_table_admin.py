"""An admin list whose cost does not grow with the table."""

from functools import cached_property
from typing import Any, cast

from django.contrib import admin
from django.core.paginator import Paginator
from django.db.models import QuerySet


class CappedPaginator(Paginator[Any]):
    """Counts and pages through at most `max_count` rows, which also bounds OFFSET."""

    max_count = 10_000

    @cached_property
    def count(self) -> int:
        rows = cast(QuerySet[Any], self.object_list)
        return rows.order_by().values("pk")[: self.max_count].count()


class LargeTableAdmin(admin.ModelAdmin[Any]):
    """A subclass supplies an indexed `ordering` and an indexed search."""

    paginator = CappedPaginator
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER
    sortable_by = ()
    change_list_template = "admin/large_table_change_list.html"
