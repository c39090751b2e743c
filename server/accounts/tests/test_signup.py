import pytest
from knox.models import AuthToken

from accounts.authentication import authenticate_token
from accounts.models import User
from accounts.tests.api import get_error_code, sign_up
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def test_signup_returns_the_user():
    response = sign_up(displayName="Amina")

    assert response.status_code == 201
    assert response.json()["user"] == {
        "id": str(User.objects.get().id),
        "email": "amina@example.com",
        "displayName": "Amina",
    }


def test_signup_returns_a_valid_token():
    assert authenticate_token(sign_up().json()["token"]) == User.objects.get()


def test_token_is_not_stored():
    token = sign_up().json()["token"]

    assert token not in str(AuthToken.objects.values().get())


def test_signup_sets_no_cookie():
    assert not sign_up().cookies


def test_display_name_defaults_to_empty():
    assert sign_up().json()["user"]["displayName"] == ""


@pytest.mark.parametrize("email", [" Amina@Example.COM\n", "\u202aamina@example.com\u202c "])
def test_email_is_normalized(email):
    assert sign_up(email=email).json()["user"]["email"] == "amina@example.com"


def test_duplicate_email_is_refused_in_any_case():
    sign_up(email="amina@example.com")

    response = sign_up(email="AMINA@example.com")

    assert (response.status_code, get_error_code(response)) == (400, "email_in_use")


@pytest.mark.django_db(transaction=True)
def test_concurrent_signups_create_one_account():
    responses = run_concurrently(*[sign_up] * 4)

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "amina"),
        ("email", "a" * 250 + "@example.com"),
        ("email", "\u200b"),
        ("password", "1234567"),
        ("password", "p" * 257),
        ("password", 12345678),
        ("password", "password\x00"),
        ("displayName", "n" * 61),
        ("isStaff", True),
    ],
)
def test_invalid_field_is_named(field, value):
    response = sign_up(**{field: value})

    assert response.status_code == 400
    assert list(response.json()["error"]["fields"]) == [field]
