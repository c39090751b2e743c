import logging
from collections.abc import Sequence
from typing import cast

from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.models import User
from addresses.codes import parse_code
from addresses.integrity import list_broken_guards
from addresses.selectors import get_public_address, list_owned_addresses
from addresses.serializers import (
    AddressEditSerializer,
    OwnedAddressSerializer,
    PublicAddressSerializer,
)
from addresses.services import update_address_details
from common.errors import build_generic_error
from common.rate_limits import LookupThrottle
from common.schema import describe_errors
from common.views import PublicAPIView

logger = logging.getLogger(__name__)

# Shared by all lookups, because every new serializer instance deep-copies its fields.
public_address_serializer = PublicAddressSerializer()


class AddressView(APIView):
    """GET is public and PATCH is the owner's. PUT and DELETE do not exist."""

    def perform_authentication(self, request: Request) -> None:
        """Defer authentication to the first use of `request.user`, which a lookup never makes."""

    def get_permissions(self) -> Sequence[BasePermission]:
        return [IsAuthenticated()] if self.request.method == "PATCH" else []

    def get_throttles(self) -> list[BaseThrottle]:
        return [] if self.request.method == "PATCH" else [LookupThrottle()]

    @extend_schema(
        operation_id="getAddress",
        auth=[],
        responses={
            200: PublicAddressSerializer,
            **describe_errors({400: "invalid_code", 404: "address_not_found"}),
        },
    )
    def get(self, request: Request, code: str) -> Response:
        """Look up an active address. Case, spaces and dashes in the code do not matter."""
        address = get_public_address(parse_code(code))
        return Response(public_address_serializer.to_representation(address))

    @extend_schema(
        operation_id="updateAddress",
        request=AddressEditSerializer,
        responses={
            200: OwnedAddressSerializer,
            **describe_errors(
                {400: "immutable_field, invalid_code, validation_error", 404: "address_not_found"}
            ),
        },
    )
    def patch(self, request: Request, code: str) -> Response:
        """Edit the details of an address that the caller owns."""
        edit = AddressEditSerializer(data=request.data, partial=True)
        edit.is_valid(raise_exception=True)
        address = update_address_details(
            owner=cast(User, request.user), code=parse_code(code), details=edit.validated_data
        )
        return Response(OwnedAddressSerializer(address).data)


class OwnedAddressListView(APIView):
    @extend_schema(
        operation_id="listMyAddresses",
        responses={200: OwnedAddressSerializer(many=True), **describe_errors()},
    )
    def get(self, request: Request) -> Response:
        """List the caller's addresses, pending ones included, newest first."""
        addresses = list_owned_addresses(cast(User, request.user))
        return Response(OwnedAddressSerializer(addresses, many=True).data)


class HealthView(PublicAPIView):
    @extend_schema(
        operation_id="getHealth",
        responses={
            200: inline_serializer("Health", {"status": serializers.CharField()}),
            **describe_errors({503: "service_unavailable"}),
        },
    )
    def get(self, request: Request) -> Response:
        """Succeed when the database answers and still enforces permanence."""
        if broken_guards := list_broken_guards():
            logger.critical("Permanence guards are missing or altered: %s", broken_guards)
            raise build_generic_error(503)
        return Response({"status": "ok"})
