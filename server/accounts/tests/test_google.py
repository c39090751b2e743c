import base64
import json
import time
import uuid
from datetime import UTC, datetime

import jwt
import pytest
from allauth.socialaccount.providers.google import views as google_views
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.core import mail
from rest_framework.test import APIClient

from accounts.authentication import authenticate_token
from accounts.models import User
from accounts.reset_codes import issue_reset_code
from accounts.tests.api import confirm_reset, get_error_code, log_in
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

GMAIL_ADDRESS = "wanjiru@gmail.com"
OTHER_ADDRESS = "wanjiru@example.com"
KEY_ID = "test-key"
GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(autouse=True)
def serve_certificate(stub_server, monkeypatch):
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "test")])
    now = datetime.now(UTC)
    builder = x509.CertificateBuilder(name, name, GOOGLE_KEY.public_key(), 1, now, now)
    certificate = builder.sign(GOOGLE_KEY, hashes.SHA256())
    stub_server.respond_with(
        {KEY_ID: certificate.public_bytes(serialization.Encoding.PEM).decode()}
    )
    # allauth reads this setting once, at import.
    monkeypatch.setattr(google_views, "CERTS_URL", stub_server.url)


def sign_id_token(key=GOOGLE_KEY, **claims):
    default_claims = {
        "iss": "https://accounts.google.com",
        "aud": "dev-client-id",
        "sub": "1001",
        "exp": int(time.time()) + 3600,
        "jti": uuid.uuid4().hex,
        "email": GMAIL_ADDRESS,
        "email_verified": True,
        "name": "Wanjiru Kamau",
    }
    return jwt.encode(default_claims | claims, jwt.Key.load(key, "RS256"), "RS256", {"kid": KEY_ID})


def post_id_token(id_token):
    return APIClient().post("/auth/google", {"idToken": id_token})


def sign_in(**claims):
    return post_id_token(sign_id_token(**claims))


def test_first_sign_in_creates_the_account():
    user = authenticate_token(sign_in(email="Wanjiru@Gmail.com").json()["token"])

    assert (user.email, user.display_name) == (GMAIL_ADDRESS, "Wanjiru Kamau")
    assert not user.has_usable_password()


def test_long_name_is_truncated():
    assert sign_in(name="n" * 100).json()["user"]["displayName"] == "n" * 60


def test_account_is_found_after_its_google_email_changes():
    expected = sign_in().json()["user"]

    assert sign_in(email="renamed@gmail.com").json()["user"] == expected


def test_second_sign_in_keeps_the_first_token():
    first_token = sign_in().json()["token"]

    sign_in()

    assert authenticate_token(first_token) is not None


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("email", [GMAIL_ADDRESS, OTHER_ADDRESS])
def test_concurrent_first_sign_ins_share_one_account(email):
    responses = run_concurrently(*[lambda: sign_in(email=email)] * 4)

    users = [authenticate_token(response.json()["token"]) for response in responses]
    assert users == [User.objects.get()] * 4


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"iss": "https://accounts.example.com"},
        {"key": OTHER_KEY},
        {"exp": 1_700_000_000},
        {"email_verified": False},
        {"email_verified": "false"},
        {"email": None},
    ],
    ids=["audience", "issuer", "signature", "expiry", "unverified", "unverified-text", "no-email"],
)
def test_invalid_token_is_refused(claims):
    response = sign_in(**claims)

    assert (response.status_code, get_error_code(response)) == (400, "invalid_google_token")
    assert not User.objects.exists()


@pytest.mark.parametrize("algorithm", ["none", "HS256", "ES256", "EdDSA", ["RS256"]])
def test_token_naming_another_algorithm_is_refused(algorithm):
    header = base64.urlsafe_b64encode(json.dumps({"alg": algorithm, "kid": KEY_ID}).encode())
    payload_and_signature = sign_id_token().partition(".")[2]

    response = post_id_token(f"{header.decode().rstrip('=')}.{payload_and_signature}")

    assert get_error_code(response) == "invalid_google_token"


def test_text_that_is_no_token_is_refused():
    assert get_error_code(post_id_token("not-a-token")) == "invalid_google_token"


def test_replayed_token_is_refused():
    id_token = sign_id_token()
    post_id_token(id_token)

    assert get_error_code(post_id_token(id_token)) == "invalid_google_token"


def test_certificate_outage_gets_503(stub_server):
    stub_server.respond_with(status=500)

    assert sign_in().status_code == 503


def test_inactive_user_is_refused():
    UserFactory(email=GMAIL_ADDRESS, is_active=False)

    assert get_error_code(sign_in()) == "invalid_google_token"


@pytest.mark.parametrize(
    "claims", [{"email": GMAIL_ADDRESS}, {"email": OTHER_ADDRESS, "hd": "example.com"}]
)
def test_mailbox_hosted_by_google_is_linked_to_its_account(claims):
    user = UserFactory(email=claims["email"])

    assert sign_in(**claims).json()["user"]["id"] == str(user.id)


def test_earlier_registrant_loses_the_password():
    UserFactory(email=GMAIL_ADDRESS)

    sign_in()

    assert log_in(GMAIL_ADDRESS).status_code == 400


def test_earlier_registrant_loses_every_token():
    token = issue_token(UserFactory(email=GMAIL_ADDRESS))

    sign_in()

    assert authenticate_token(token) is None


def test_owner_is_told_that_the_password_was_removed(django_capture_on_commit_callbacks):
    UserFactory(email=GMAIL_ADDRESS)

    with django_capture_on_commit_callbacks(execute=True):
        sign_in()

    [message] = mail.outbox
    assert message.to == [GMAIL_ADDRESS]
    assert "we removed it" in message.body


def test_password_set_with_a_reset_code_is_kept():
    confirm_reset(GMAIL_ADDRESS, issue_reset_code(UserFactory(email=GMAIL_ADDRESS)))

    sign_in()

    assert log_in(GMAIL_ADDRESS).status_code == 200


def test_mailbox_hosted_elsewhere_is_not_linked_to_an_existing_account():
    UserFactory(email=OTHER_ADDRESS)

    assert get_error_code(sign_in(email=OTHER_ADDRESS)) == "email_in_use"


@pytest.mark.parametrize(("email", "expected_status"), [(GMAIL_ADDRESS, 200), (OTHER_ADDRESS, 400)])
def test_reset_keeps_the_link_only_for_a_mailbox_hosted_by_google(email, expected_status):
    sign_in(email=email)

    confirm_reset(email, issue_reset_code(User.objects.get()))

    assert sign_in(email=email).status_code == expected_status
