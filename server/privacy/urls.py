from django.urls import path

from privacy.views import AccountDeletionView

urlpatterns = [path("account/deletion", AccountDeletionView.as_view())]
