"""Prices and the Google Pay sheet's configuration."""

from typing import Any

from django.conf import settings

from payments.hyperswitch import is_gateway_configured
from payments.models import PlanPrice
from payments.money import FALLBACK_CURRENCY


def get_price(address_class: str, national_currency: str) -> PlanPrice:
    """Return the price in `national_currency` if the plan has one, or else in USD."""
    prices = {price.currency: price for price in PlanPrice.objects.filter(plan=address_class)}
    return prices.get(national_currency) or prices[FALLBACK_CURRENCY]


def get_google_pay_configuration() -> dict[str, Any] | None:
    if not is_gateway_configured():
        return None
    return {
        "merchant_id": settings.GOOGLE_PAY_MERCHANT_ID,
        "merchant_name": settings.GOOGLE_PAY_MERCHANT_NAME,
        "country_code": settings.GOOGLE_PAY_COUNTRY_CODE,
        "card_networks": settings.GOOGLE_PAY_CARD_NETWORKS,
        "auth_methods": settings.GOOGLE_PAY_AUTH_METHODS,
        "tokenization_parameters": settings.GOOGLE_PAY_TOKENIZATION_PARAMETERS,
    }
