from django.urls import path, re_path

from payments.serializers import IDEMPOTENCY_KEY_PATTERN
from payments.views import PaymentOutcomeView, PlanListView, PurchaseView

urlpatterns = [
    path("plans", PlanListView.as_view()),
    path("addresses", PurchaseView.as_view()),
    re_path(
        rf"^payments/(?P<idempotency_key>{IDEMPOTENCY_KEY_PATTERN})$", PaymentOutcomeView.as_view()
    ),
]
