from contextlib import suppress
from typing import Any, cast

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from addresses.serializers import OwnedAddressSerializer
from common.errors import RateLimitError
from common.rate_limits import LookupThrottle, enforce_rate_limit
from common.schema import describe_errors
from common.views import PublicAPIView
from payments.errors import PaymentDeclinedError
from payments.gateway import CardAuthorization
from payments.models import ClassPlan, Payment, PaymentMethod, PaymentStatus
from payments.plans import get_google_pay_configuration
from payments.purchases import Order, get_payment, purchase_with_card, purchase_with_voucher
from payments.reconciliation import reconcile_payment
from payments.serializers import (
    IDEMPOTENCY_KEY_HEADER,
    IDEMPOTENCY_KEY_PATTERN,
    PaymentOutcomeSerializer,
    PlanListSerializer,
    PurchaseSerializer,
    validate_idempotency_key,
)

# Per user. Polls above this rate get the stored status without a call to the gateway.
GATEWAY_POLL_RATE = "60/minute"


class PlanListView(PublicAPIView):
    throttle_classes = (LookupThrottle,)

    @extend_schema(
        operation_id="getPlans", responses={200: PlanListSerializer, **describe_errors()}
    )
    def get(self, request: Request) -> Response:
        """List the length and prices of each class, and the Google Pay configuration."""
        plan_list = {
            "plans": ClassPlan.objects.prefetch_related("prices"),
            "google_pay": get_google_pay_configuration(),
        }
        return Response(PlanListSerializer(plan_list).data)


class PurchaseView(APIView):
    @extend_schema(
        operation_id="purchaseAddress",
        parameters=[
            OpenApiParameter(
                IDEMPOTENCY_KEY_HEADER,
                location=OpenApiParameter.HEADER,
                required=True,
                pattern=f"^{IDEMPOTENCY_KEY_PATTERN}$",
                description="Identifies one purchase. A repeat returns that purchase's outcome.",
            )
        ],
        request=PurchaseSerializer,
        responses={
            201: OwnedAddressSerializer,
            202: OwnedAddressSerializer,
            **describe_errors(
                {
                    402: "payment_declined",
                    409: "class_full, idempotency_key_reused",
                    422: "no_country, voucher_not_found, voucher_already_used, voucher_void, "
                    "voucher_class_mismatch, price_changed, google_pay_unavailable",
                }
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Buy an address. It is active after 201; after 202 it is pending, and the client polls."""
        idempotency_key = request.headers.get(IDEMPOTENCY_KEY_HEADER, "")
        validate_idempotency_key(idempotency_key)
        address_fields = PurchaseSerializer.validate_request(request)
        payment_fields = address_fields.pop("payment")
        order = Order(cast(User, request.user), idempotency_key, address_fields)

        payment = _purchase_address(order, payment_fields)

        if payment.address is None:
            raise PaymentDeclinedError(was_charged=payment.is_refunding_or_refunded)
        status = 201 if payment.status == PaymentStatus.SUCCEEDED else 202
        return Response(OwnedAddressSerializer(payment.address).data, status=status)


class PaymentOutcomeView(APIView):
    @extend_schema(
        operation_id="getPaymentOutcome",
        responses={200: PaymentOutcomeSerializer, **describe_errors({404: "payment_not_found"})},
    )
    def get(self, request: Request, idempotency_key: str) -> Response:
        """Return the outcome of a purchase, after asking the gateway if it is still pending."""
        user = cast(User, request.user)
        payment = get_payment(user, idempotency_key)
        if payment.status == PaymentStatus.INITIATED:
            with suppress(RateLimitError):
                enforce_rate_limit("payment-poll", user.id.hex, GATEWAY_POLL_RATE)
                reconcile_payment(payment.id)
                payment = get_payment(user, idempotency_key)
        return Response(PaymentOutcomeSerializer(payment).data)


def _purchase_address(order: Order, fields: dict[str, Any]) -> Payment:
    if fields["method"] == PaymentMethod.VOUCHER:
        return purchase_with_voucher(order, voucher_code=fields["voucher_code"])
    card = CardAuthorization(
        token=fields["token"],
        card_description=fields["card_description"],
        card_network=fields["card_network"],
        card_last_digits=fields["card_last_digits"],
    )
    return purchase_with_card(
        order, card=card, currency=fields["currency"], amount_minor=fields["amount_minor"]
    )
