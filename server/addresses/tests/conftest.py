import pytest

from accounts.tests.factories import UserFactory
from addresses.models import AddressStatus
from addresses.tests.factories import DigitalAddressFactory


@pytest.fixture
def address(user):
    return DigitalAddressFactory(
        code="KE7H3Q",
        owner=user,
        accuracy_m=8.0,
        description="Second floor, above the bakery",
        contact_name="Amina",
    )


@pytest.fixture
def pending_address(user):
    return DigitalAddressFactory(code="KE9P2D", owner=user, status=AddressStatus.PENDING)


@pytest.fixture
def operator_client(client, db):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client
