from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from addresses.errors import ImmutableFieldError
from addresses.models import (
    CONTACT_NAME_MAX_LENGTH,
    DESCRIPTION_MAX_LENGTH,
    EDITABLE_FIELDS,
    LABEL_MAX_LENGTH,
    MAX_ACCURACY_M,
    AddressClass,
    AddressStatus,
    DigitalAddress,
    PlaceType,
)
from common.serializers import StrictSerializer, UserTextField
from geo.fields import FiniteNumberField
from geo.serializers import PinSerializer


class PublicAddressSerializer(serializers.Serializer[Any]):
    """What anyone with the code sees. The label is empty once the owner's data is deleted."""

    code = serializers.CharField()
    countryCode = serializers.CharField(source="country_code")
    countryName = serializers.CharField(source="country_name")
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    label = serializers.CharField()  # type: ignore[assignment]
    placeType = serializers.ChoiceField(PlaceType.choices, source="place_type")


class OwnedAddressSerializer(PublicAddressSerializer):
    """What the owner sees."""

    addressClass = serializers.ChoiceField(AddressClass.choices, source="address_class")
    accuracyM = serializers.FloatField(source="accuracy_m", allow_null=True)
    description = serializers.CharField()
    contactName = serializers.CharField(source="contact_name")
    status = serializers.ChoiceField(AddressStatus.choices)
    createdAt = serializers.DateTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(source="updated_at")


class AddressDetailsSerializer(StrictSerializer):
    """The four editable fields."""

    label = UserTextField(max_length=LABEL_MAX_LENGTH)  # type: ignore[assignment]
    placeType = serializers.ChoiceField(PlaceType.choices, source="place_type")
    description = UserTextField(
        max_length=DESCRIPTION_MAX_LENGTH, multiline=True, required=False, allow_blank=True
    )
    contactName = UserTextField(
        source="contact_name", max_length=CONTACT_NAME_MAX_LENGTH, required=False, allow_blank=True
    )


class NewAddressSerializer(PinSerializer, AddressDetailsSerializer):
    """A pin, its details and the class of code to allocate."""

    accuracyM = FiniteNumberField(
        source="accuracy_m", min_value=0, max_value=MAX_ACCURACY_M, required=False, allow_null=True
    )

    def get_fields(self) -> dict[str, Any]:
        # `class` is a Python keyword, so it cannot be a class attribute.
        class_field = serializers.ChoiceField(AddressClass.choices, source="address_class")
        return {**super().get_fields(), "class": class_field}


def _fold_field_name(name: str) -> str:
    """Make countryCode and country_code equal."""
    return name.replace("_", "").lower()


IMMUTABLE_FIELD_NAMES = {"class", "countryname"} | {
    _fold_field_name(name)
    for field in DigitalAddress._meta.concrete_fields
    if field.name not in EDITABLE_FIELDS
    for name in (field.name, field.attname)
}


class AddressEditSerializer(AddressDetailsSerializer):
    """Any of the four editable fields. Naming another address field is `immutable_field`."""

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, Mapping):
            names = [name for name in data if _fold_field_name(name) in IMMUTABLE_FIELD_NAMES]
            if names:
                raise ImmutableFieldError(names)
        return super().to_internal_value(data)
