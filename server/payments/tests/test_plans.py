import pytest

pytestmark = pytest.mark.django_db


def test_guest_gets_the_initial_plans(api_client):
    assert api_client.get("/plans").json()["plans"] == [
        {"addressClass": "A", "suffixLength": 4, "price": {"USD": 1999, "KES": 250_000}},
        {"addressClass": "B", "suffixLength": 5, "price": {"USD": 999, "KES": 120_000}},
        {"addressClass": "C", "suffixLength": 7, "price": {"USD": 299, "KES": 40_000}},
        {"addressClass": "D", "suffixLength": 9, "price": {"USD": 99, "KES": 15_000}},
    ]


def test_google_pay_is_null_without_a_gateway(api_client):
    assert api_client.get("/plans").json()["googlePay"] is None


def test_google_pay_configuration_comes_from_the_settings(api_client, gateway, settings):
    assert api_client.get("/plans").json()["googlePay"] == {
        "merchantId": settings.GOOGLE_PAY_MERCHANT_ID,
        "merchantName": "Pinstead",
        "countryCode": settings.GOOGLE_PAY_COUNTRY_CODE,
        "allowedCardNetworks": ["MASTERCARD", "VISA"],
        "allowedAuthMethods": ["CRYPTOGRAM_3DS"],
        "tokenizationParameters": settings.GOOGLE_PAY_TOKENIZATION_PARAMETERS,
    }
