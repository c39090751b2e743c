import pytest
from django.contrib.admin.models import LogEntry

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory
from common.large_table_admin import CappedPaginator

pytestmark = pytest.mark.django_db


@pytest.fixture
def operator():
    return User.objects.create_superuser("operator@example.com", PASSWORD)


def log_in_to_admin(client, email, password=PASSWORD):
    return client.post("/admin/login/?next=/admin/", {"username": email, "password": password})


def test_login_page_is_branded(client):
    assert "<title>Log in | Pinstead</title>" in client.get("/admin/login/").text


def test_operator_logs_in_with_an_email_in_any_case(client, operator):
    assert log_in_to_admin(client, "Operator@Example.com").url == "/admin/"


def test_app_user_cannot_log_in(client, user):
    assert "for a staff account" in log_in_to_admin(client, user.email).text


def test_wrong_passwords_are_limited_per_email(client, operator):
    for _ in range(10):
        log_in_to_admin(client, operator.email, "wrong-password")

    assert "Too many attempts" in log_in_to_admin(client, operator.email).text


def test_logins_are_limited_per_client(client, operator, settings):
    settings.RATE_LIMIT_AUTH = "1/minute"
    log_in_to_admin(client, "nobody@example.com")

    assert "Too many attempts" in log_in_to_admin(client, operator.email).text


def test_search_finds_a_user_by_email(admin_client):
    user = UserFactory(email="amina@example.com")

    response = admin_client.get("/admin/accounts/user/", {"q": " Amina@example.com"})

    assert list(response.context["cl"].result_list) == [user]


def test_list_stops_counting_at_the_cap(admin_client, monkeypatch):
    monkeypatch.setattr(CappedPaginator, "max_count", 2)
    UserFactory.create_batch(3)

    assert admin_client.get("/admin/accounts/user/").context["cl"].result_count == 2


def test_user_cannot_be_deleted(admin_client, user):
    assert admin_client.post(f"/admin/accounts/user/{user.id}/delete/").status_code == 403


def test_admin_log_holds_no_email(admin_client, user):
    admin_client.post(f"/admin/accounts/user/{user.id}/change/", {"is_active": ""})

    assert user.email not in str(LogEntry.objects.values().get())
