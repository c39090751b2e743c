from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from payments.admin.mixins import NoAddMixin, NoDeleteMixin
from payments.forms import PlanPriceForm, PlanPriceFormSet
from payments.models import ClassPlan, PlanPrice


class PlanPriceInline(admin.TabularInline[PlanPrice, ClassPlan]):
    model = PlanPrice
    form = PlanPriceForm
    formset = PlanPriceFormSet
    extra = 0


@admin.register(ClassPlan)
class ClassPlanAdmin(NoAddMixin, NoDeleteMixin, admin.ModelAdmin[ClassPlan]):
    list_display = ("__str__", "suffix_length", "format_prices")
    fields = readonly_fields = ("address_class", "suffix_length")
    inlines = (PlanPriceInline,)

    def get_queryset(self, request: HttpRequest) -> QuerySet[ClassPlan]:
        return ClassPlan.objects.prefetch_related("prices")

    @admin.display(description="Prices")
    def format_prices(self, plan: ClassPlan) -> str:
        return " · ".join(str(price) for price in plan.prices.all())
