import re
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from addresses.models import AddressClass
from addresses.serializers import NewAddressSerializer, OwnedAddressSerializer
from common.serializers import StrictCharField, StrictSerializer
from payments.models import (
    IDEMPOTENCY_KEY_MAX_LENGTH,
    VOUCHER_CODE_LENGTH,
    ClassPlan,
    Payment,
    PaymentMethod,
    PaymentStatus,
)
from payments.vouchers import normalize_voucher_code

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"
# Limited to characters that need no escaping in the path of GET /payments/:idempotencyKey.
IDEMPOTENCY_KEY_PATTERN = f"[A-Za-z0-9_.:-]{{1,{IDEMPOTENCY_KEY_MAX_LENGTH}}}"


def validate_idempotency_key(idempotency_key: str) -> None:
    if not re.fullmatch(IDEMPOTENCY_KEY_PATTERN, idempotency_key):
        message = f"This header is required and must match {IDEMPOTENCY_KEY_PATTERN}."
        raise serializers.ValidationError({IDEMPOTENCY_KEY_HEADER: [message]})


class PlanSerializer(serializers.Serializer[ClassPlan]):
    addressClass = serializers.ChoiceField(AddressClass.choices, source="address_class")
    suffixLength = serializers.IntegerField(source="suffix_length")
    price = serializers.DictField(
        child=serializers.IntegerField(), help_text="Minor units by currency; always includes USD."
    )


class GooglePayConfigurationSerializer(serializers.Serializer[dict[str, Any]]):
    merchantId = serializers.CharField(source="merchant_id")
    merchantName = serializers.CharField(source="merchant_name")
    countryCode = serializers.CharField(source="country_code")
    allowedCardNetworks = serializers.ListField(
        child=serializers.CharField(), source="card_networks"
    )
    allowedAuthMethods = serializers.ListField(child=serializers.CharField(), source="auth_methods")
    tokenizationParameters = serializers.DictField(
        child=serializers.CharField(), source="tokenization_parameters"
    )


class PlanListSerializer(serializers.Serializer[dict[str, Any]]):
    plans = PlanSerializer(many=True)
    googlePay = GooglePayConfigurationSerializer(source="google_pay", allow_null=True)


class VoucherPaymentSerializer(StrictSerializer):
    method = serializers.ChoiceField([PaymentMethod.VOUCHER.value])
    voucherCode = StrictCharField(source="voucher_code", max_length=100)

    def validate_voucherCode(self, text: str) -> str:
        code = normalize_voucher_code(text)
        if len(code) != VOUCHER_CODE_LENGTH:
            raise serializers.ValidationError(
                f"A voucher code has {VOUCHER_CODE_LENGTH} letters and numbers."
            )
        return code


class CardPaymentSerializer(StrictSerializer):
    method = serializers.ChoiceField([PaymentMethod.GOOGLE_PAY.value])
    token = StrictCharField(trim_whitespace=False)
    cardDescription = StrictCharField(source="card_description", max_length=200, allow_blank=True)
    cardNetwork = StrictCharField(source="card_network", max_length=50)
    cardLastDigits = StrictCharField(source="card_last_digits", max_length=50)
    currency = StrictCharField(min_length=3, max_length=3)
    amountMinor = serializers.IntegerField(
        source="amount_minor", min_value=0, help_text="The price that the user was shown."
    )


PAYMENT_SERIALIZERS: dict[str, Any] = {
    PaymentMethod.VOUCHER.value: VoucherPaymentSerializer,
    PaymentMethod.GOOGLE_PAY.value: CardPaymentSerializer,
}


@extend_schema_field(
    PolymorphicProxySerializer(
        "Payment", serializers=PAYMENT_SERIALIZERS, resource_type_field_name="method"
    )
)
class PaymentField(serializers.Field[dict[str, Any], Any, Any, Any]):
    """Validates an object with the serializer that its `method` selects."""

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        match data:
            case {"method": str(method)} if method in PAYMENT_SERIALIZERS:
                payment: dict[str, Any] = PAYMENT_SERIALIZERS[method]().run_validation(data)
                return payment
        raise serializers.ValidationError({"method": ["Choose Google Pay or a voucher."]})


class PurchaseSerializer(NewAddressSerializer):
    payment = PaymentField()


class PaymentOutcomeSerializer(serializers.Serializer[Payment]):
    status = serializers.ChoiceField(PaymentStatus.choices)
    address = OwnedAddressSerializer(allow_null=True)
