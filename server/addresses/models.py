from typing import Any

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.db.models.functions import Left, Length
from django.db.models.lookups import Exact

from addresses.codes import ALPHABET, MAX_CODE_LENGTH, PREFIX_LENGTH, SUFFIX_LENGTHS
from addresses.errors import ImmutableFieldError, PermanentAddressError
from geo.countries import get_country_name

EDITABLE_FIELDS = ("label", "place_type", "description", "contact_name")
LABEL_MAX_LENGTH = 60
DESCRIPTION_MAX_LENGTH = 300
CONTACT_NAME_MAX_LENGTH = 60
MAX_ACCURACY_M = 20_000_000  # Half the Earth's circumference.
UNIQUE_CODE_CONSTRAINT = "address_code_unique"


class AddressClass(models.TextChoices):
    A = "A"
    B = "B"
    C = "C"
    D = "D"


class AddressStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"


class PlaceType(models.TextChoices):
    HOME = "home"
    BUSINESS = "business"
    LAND = "land"
    LANDMARK = "landmark"
    BUS_STOP = "bus_stop", "Bus stop"
    OTHER = "other"


class DigitalAddress(models.Model):
    """A code and its pin. The triggers of migration 0002 enforce the same rules as this class."""

    # Byte order keeps the unique index valid when the operating system's locale data changes.
    code = models.CharField(max_length=MAX_CODE_LENGTH, db_collation="C")
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT, related_name="addresses"
    )
    country_code = models.CharField(max_length=PREFIX_LENGTH)
    country_data_version = models.CharField(max_length=60, db_default="")
    address_class = models.CharField("class", max_length=1, choices=AddressClass)
    lat = models.DecimalField("latitude", max_digits=9, decimal_places=6)
    lng = models.DecimalField("longitude", max_digits=9, decimal_places=6)
    accuracy_m = models.FloatField("accuracy (m)", null=True)
    label = models.CharField(max_length=LABEL_MAX_LENGTH)
    place_type = models.CharField(max_length=10, choices=PlaceType)
    description = models.CharField(max_length=DESCRIPTION_MAX_LENGTH, blank=True)
    contact_name = models.CharField(max_length=CONTACT_NAME_MAX_LENGTH, blank=True)
    status = models.CharField(max_length=7, choices=AddressStatus)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name = "address"
        verbose_name_plural = "addresses"
        default_permissions = ("view", "change")
        indexes = (
            models.Index(
                name="address_pending_index",
                fields=["id"],
                condition=Q(status=AddressStatus.PENDING),
            ),
        )
        constraints = (
            models.UniqueConstraint(name=UNIQUE_CODE_CONSTRAINT, fields=["code"]),
            models.CheckConstraint(
                name="address_code_format",
                condition=Q(code__regex=f"^[A-Z]{{{PREFIX_LENGTH}}}[{ALPHABET}]+$"),
            ),
            models.CheckConstraint(
                name="address_prefix_matches_country",
                condition=Q(country_code=Left("code", PREFIX_LENGTH)),
            ),
            models.CheckConstraint(
                name="address_length_matches_class",
                condition=Q(
                    *(
                        Q(Exact(Length("code"), PREFIX_LENGTH + length), address_class=name)
                        for name, length in SUFFIX_LENGTHS.items()
                    ),
                    _connector=Q.OR,
                ),
            ),
            models.CheckConstraint(name="address_lat_range", condition=Q(lat__range=(-90, 90))),
            models.CheckConstraint(name="address_lng_range", condition=Q(lng__range=(-180, 180))),
            models.CheckConstraint(
                name="address_accuracy_range", condition=Q(accuracy_m__range=(0, MAX_ACCURACY_M))
            ),
            models.CheckConstraint(
                name="address_status_valid", condition=Q(status__in=AddressStatus.values)
            ),
            models.CheckConstraint(
                name="address_place_type_valid", condition=Q(place_type__in=PlaceType.values)
            ),
        )

    def __str__(self) -> str:
        return self.code

    def save(self, **kwargs: Any) -> None:
        stored = self._read_stored_row()
        if stored is not None and (field_names := self._list_forbidden_changes(stored)):
            raise ImmutableFieldError(field_names)
        super().save(**kwargs)

    def delete(self, *args: Any, **kwargs: Any) -> tuple[int, dict[str, int]]:
        stored = self._read_stored_row()
        if stored is not None and stored.status == AddressStatus.ACTIVE:
            raise PermanentAddressError
        return super().delete(*args, **kwargs)

    @property
    def country_name(self) -> str:
        return get_country_name(self.country_code)

    def _read_stored_row(self) -> "DigitalAddress | None":
        """Query the row, because this instance may be stale or built around an existing id."""
        return None if self.pk is None else DigitalAddress.objects.filter(pk=self.pk).first()

    def _list_forbidden_changes(self, stored: "DigitalAddress") -> list[str]:
        mutable_names = {*EDITABLE_FIELDS, "updated_at"}
        if stored.status == AddressStatus.PENDING:
            mutable_names.add("status")
        elif self.owner_id is None:
            mutable_names.add("owner")
        return [
            field.name
            for field in self._meta.concrete_fields
            if field.name not in mutable_names
            and field.to_python(field.value_from_object(self)) != field.value_from_object(stored)
        ]
