from django.urls import path

from sharing.association_views import get_android_asset_links, get_apple_site_association
from sharing.views import PlateView, SearchView, SharePageView

urlpatterns = [
    path("a", SearchView.as_view(), name="share-search"),
    path("a/<str:code>", SharePageView.as_view(), name="share-page"),
    path("a/<str:code>/plate.png", PlateView.as_view(), name="share-plate"),
    path(".well-known/assetlinks.json", get_android_asset_links),
    path(".well-known/apple-app-site-association", get_apple_site_association),
]
