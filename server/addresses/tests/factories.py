from decimal import Decimal

import factory

from accounts.tests.factories import UserFactory
from addresses.codes import SUFFIX_LENGTHS
from addresses.models import AddressClass, AddressStatus, DigitalAddress, PlaceType

NAIROBI = {"lat": Decimal("-1.286389"), "lng": Decimal("36.817223")}


class DigitalAddressFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DigitalAddress

    code = factory.LazyAttributeSequence(
        lambda address, index: f"KE{index + 1:0{SUFFIX_LENGTHS[address.address_class]}X}"
    )
    owner = factory.SubFactory(UserFactory)
    country_code = factory.LazyAttribute(lambda address: address.code[:2])
    address_class = AddressClass.A
    lat = NAIROBI["lat"]
    lng = NAIROBI["lng"]
    label = "Home, blue gate"
    place_type = PlaceType.HOME
    status = AddressStatus.ACTIVE
