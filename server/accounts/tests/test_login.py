from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.authentication import authenticate_token
from accounts.errors import InvalidCredentialsError
from accounts.models import User
from accounts.services import create_password_session, replace_password
from accounts.tests.api import get_error_code, log_in, sign_up
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db

FAILED_LOGIN_LIMIT = 10


def fail_logins(email, count):
    for index in range(count):
        response = log_in(email, "wrong-password", REMOTE_ADDR=f"192.0.2.{index}")
        assert response.status_code == 400


def test_login_returns_a_valid_token(user):
    assert authenticate_token(log_in(user.email).json()["token"]) == user


def test_email_case_and_surrounding_spaces_are_ignored(user):
    assert log_in(f"  {user.email.upper()} ").status_code == 200


def test_password_spaces_are_significant():
    sign_up(email="amina@example.com", password=" spaced out ")

    assert log_in("amina@example.com", " spaced out ").status_code == 200
    assert log_in("amina@example.com", "spaced out").status_code == 400


def test_wrong_password_is_refused(user):
    response = log_in(user.email, "wrong-password")

    assert (response.status_code, get_error_code(response)) == (400, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(user):
    assert log_in("nobody@example.com").json() == log_in(user.email, "wrong-password").json()


def test_inactive_user_is_refused():
    user = UserFactory(is_active=False)

    assert get_error_code(log_in(user.email)) == "invalid_credentials"


def test_invalid_bearer_token_does_not_block_login(user):
    assert log_in(user.email, headers={"Authorization": "Bearer expired"}).status_code == 200


def test_wrong_passwords_are_limited_per_email_across_clients(user):
    fail_logins(user.email, FAILED_LOGIN_LIMIT)

    response = log_in(user.email)

    assert (response.status_code, get_error_code(response)) == (429, "rate_limited")


def test_email_limit_expires(user, time_machine):
    fail_logins(user.email, FAILED_LOGIN_LIMIT)
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert log_in(user.email).status_code == 200


def test_successful_login_clears_the_failure_count(user):
    fail_logins(user.email, FAILED_LOGIN_LIMIT - 1)
    log_in(user.email)

    assert log_in(user.email).status_code == 200


@pytest.mark.parametrize(
    "route", ["signup", "login", "google", "password-reset", "password-reset/confirm"]
)
def test_requests_are_limited_per_client(api_client, settings, route):
    settings.RATE_LIMIT_AUTH = "1/minute"

    statuses = [api_client.post(f"/auth/{route}", {}).status_code for _ in range(2)]

    assert statuses == [400, 429]


def test_password_replaced_during_login_yields_no_token(user):
    replace_password(User.objects.get(id=user.id), "another-password")

    with pytest.raises(InvalidCredentialsError):
        create_password_session(None, user, None)
