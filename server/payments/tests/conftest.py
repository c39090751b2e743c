import pytest
from django.test import Client

from accounts.tests.factories import UserFactory
from payments.tests.fake_hyperswitch import FakeHyperswitch

pytest.register_assert_rewrite("payments.tests.helpers")


@pytest.fixture
def gateway(stub_server, settings):
    settings.GATEWAY_URL = stub_server.url
    stub_server.handler = FakeHyperswitch()
    return stub_server.handler


@pytest.fixture
def operator_client(db):
    client = Client()
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client
