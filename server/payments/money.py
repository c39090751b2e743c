"""Conversion and formatting of amounts in the gateway's minor units."""

from decimal import Decimal

FALLBACK_CURRENCY = "USD"

# The gateway's exponents, which differ from ISO 4217 for some currencies.
_CURRENCIES_BY_EXPONENT = {
    0: "BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF",
    2: """
        AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN
        BZD CAD CDF CHF CNY COP CRC CUC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL
        GHS GIP GMD GTQ GYD HKD HNL HRK HTG HUF IDR ILS INR ISK JMD KES KGS KHR KPW KYD KZT LAK
        LBP LKR LRD LSL MAD MDL MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR
        NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SLL SOS SRD
        SSP STD STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD YER
        ZAR ZMW ZWL
    """,
    3: "BHD IQD JOD KWD LYD OMR TND",
    4: "CLF",
}

# Keyed by every currency that the gateway accepts.
CURRENCY_EXPONENTS = {
    currency: exponent
    for exponent, currencies in _CURRENCIES_BY_EXPONENT.items()
    for currency in currencies.split()
}


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-CURRENCY_EXPONENTS[currency])


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    """Raise ValueError if `amount` has more decimal places than `currency` allows."""
    amount_minor = amount.scaleb(CURRENCY_EXPONENTS[currency])
    if amount_minor != amount_minor.to_integral_value():
        raise ValueError(f"amount {amount} is not a whole number of {currency} minor units")
    return int(amount_minor)


def format_amount(amount_minor: int, currency: str) -> str:
    """Return text such as "KES 2,500" or "USD 19.99"."""
    amount = convert_to_major_units(amount_minor, currency)
    if amount == amount.to_integral_value():
        return f"{currency} {amount:,.0f}"
    return f"{currency} {amount:,}"
