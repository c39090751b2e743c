"""Forms of the admin and of the `issue_vouchers` command."""

from decimal import Decimal
from typing import Any

from django import forms

from payments.models import ClassPlan, PlanPrice, VoucherBatch
from payments.money import (
    CURRENCY_EXPONENTS,
    FALLBACK_CURRENCY,
    convert_to_major_units,
    convert_to_minor_units,
)
from payments.vouchers import MAX_BATCH_SIZE

# Google Pay accepts at most two decimal places, whatever the currency.
PRICE_DECIMAL_PLACES = 2


class VoucherBatchForm(forms.ModelForm[VoucherBatch]):
    count = forms.IntegerField(
        label="Number of vouchers",
        min_value=1,
        max_value=MAX_BATCH_SIZE,
        help_text=f"Up to {MAX_BATCH_SIZE:,} in one batch.",
    )

    class Meta:
        model = VoucherBatch
        fields = ("agent_name", "address_class")


class PlanPriceForm(forms.ModelForm[PlanPrice]):
    """Edits `amount_minor` in major units, as the buyer sees it."""

    currency = forms.ChoiceField(
        choices=[("", "---"), *((code, code) for code in sorted(CURRENCY_EXPONENTS))]
    )
    amount = forms.DecimalField(
        min_value=Decimal("0.01"), max_digits=12, decimal_places=PRICE_DECIMAL_PLACES
    )

    class Meta:
        model = PlanPrice
        fields = ("currency",)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.pk:
            amount = convert_to_major_units(self.instance.amount_minor, self.instance.currency)
            self.initial["amount"] = round(amount, PRICE_DECIMAL_PLACES)

    def clean(self) -> None:
        super().clean()
        amount, currency = self.cleaned_data.get("amount"), self.cleaned_data.get("currency")
        if amount and currency:
            try:
                self.instance.amount_minor = convert_to_minor_units(amount, currency)
            except ValueError:
                self.add_error("amount", f"Enter a whole number: {currency} has no decimals.")


class PlanPriceFormSet(forms.BaseInlineFormSet[PlanPrice, ClassPlan, forms.ModelForm[PlanPrice]]):
    def clean(self) -> None:
        super().clean()
        if any(self.errors):
            return
        kept_forms = [form for form in self.forms if form not in self.deleted_forms]
        if FALLBACK_CURRENCY not in [form.cleaned_data.get("currency") for form in kept_forms]:
            raise forms.ValidationError(
                f"Keep a {FALLBACK_CURRENCY} price. It applies in every country without its own."
            )
