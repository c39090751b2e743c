from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.rate_limits import GeocodeThrottle, RouteThrottle
from common.schema import describe_errors
from common.views import PublicAPIView
from geo.countries import resolve_country
from geo.routing import fetch_route
from geo.serializers import CountrySerializer, PinSerializer, RouteQuerySerializer, RouteSerializer


class ReverseGeocodeView(PublicAPIView):
    throttle_classes = (GeocodeThrottle,)

    @extend_schema(
        operation_id="reverseGeocode",
        request=PinSerializer,
        responses={200: CountrySerializer, **describe_errors({422: "no_country"})},
    )
    def post(self, request: Request) -> Response:
        """Resolve a pin to its country."""
        country = resolve_country(**PinSerializer.validate_request(request))
        return Response(CountrySerializer(country).data)


class RouteView(PublicAPIView):
    throttle_classes = (RouteThrottle,)

    @extend_schema(
        operation_id="getRoute",
        parameters=[RouteQuerySerializer],
        responses={
            200: RouteSerializer,
            **describe_errors({422: "no_route", 503: "routing_unavailable"}),
        },
    )
    def get(self, request: Request) -> Response:
        """Find the road route between two positions."""
        query = RouteQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        return Response(RouteSerializer(fetch_route(**query.validated_data)).data)
