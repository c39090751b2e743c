from django.urls import path

from geo.views import ReverseGeocodeView, RouteView

urlpatterns = [
    path("reverse-geocode", ReverseGeocodeView.as_view()),
    path("route", RouteView.as_view()),
]
