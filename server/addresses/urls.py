from django.urls import path

from addresses.views import AddressView, HealthView, OwnedAddressListView

urlpatterns = [
    path("addresses/mine", OwnedAddressListView.as_view()),
    path("addresses/<str:code>", AddressView.as_view()),
    path("health", HealthView.as_view()),
]
