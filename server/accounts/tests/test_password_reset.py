import re
from datetime import timedelta
from functools import partial

import pytest
from django.core import mail
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.authentication import authenticate_token
from accounts.models import PasswordResetCode
from accounts.reset_codes import MAX_ATTEMPT_COUNT
from accounts.tasks import send_reset_code_email
from accounts.tests.api import confirm_reset, get_error_code, log_in, request_reset
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

UNKNOWN_EMAIL = "nobody@example.com"
WRONG_CODE = "wrong"


def request_reset_code(user):
    request_reset(user.email)
    return re.search(r"^\d{6}$", mail.outbox[-1].body, re.MULTILINE).group()


@pytest.fixture
def reset_code(user):
    return request_reset_code(user)


def test_email_has_the_code_in_html_too(user, reset_code):
    [message] = mail.outbox

    assert message.to == [user.email]
    assert reset_code in message.alternatives[0].content


def test_code_is_not_stored(reset_code):
    assert reset_code not in PasswordResetCode.objects.get().digest


def test_unknown_email_gets_204_and_no_message():
    assert request_reset(UNKNOWN_EMAIL).status_code == 204
    assert mail.outbox == []


def test_inactive_user_gets_no_message():
    request_reset(UserFactory(is_active=False).email)

    assert mail.outbox == []


@pytest.mark.parametrize("email", ["amina@example.com", UNKNOWN_EMAIL])
def test_sends_are_limited_per_email(email):
    UserFactory(email="amina@example.com")

    statuses = [request_reset(email).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


@pytest.mark.parametrize("email", ["amina@example.com", UNKNOWN_EMAIL])
def test_broker_outage_gets_503(email, monkeypatch):
    def fail_to_publish(*args, **kwargs):
        raise OperationalError

    UserFactory(email="amina@example.com")
    monkeypatch.setattr(send_reset_code_email, "apply_async", fail_to_publish)

    assert request_reset(email).status_code == 503


def test_reset_replaces_the_password(user, reset_code):
    confirm_reset(user.email, reset_code, "a-new-password")

    assert log_in(user.email).status_code == 400
    assert log_in(user.email, "a-new-password").status_code == 200


def test_reset_returns_a_valid_token(user, reset_code):
    assert authenticate_token(confirm_reset(user.email, reset_code).json()["token"]) == user


def test_reset_revokes_earlier_tokens(user, reset_code):
    earlier_token = issue_token(user)

    confirm_reset(user.email, reset_code)

    assert authenticate_token(earlier_token) is None


def test_reset_lifts_the_limit_on_wrong_passwords(user, reset_code):
    for _ in range(11):
        log_in(user.email, "wrong-password")

    confirm_reset(user.email, reset_code)

    assert log_in(user.email).status_code == 200


def test_pasted_code_may_contain_spaces(user, reset_code):
    assert confirm_reset(user.email, f" {reset_code[:3]} {reset_code[3:]}\n").status_code == 200


def test_code_works_once(user, reset_code):
    confirm_reset(user.email, reset_code)

    assert get_error_code(confirm_reset(user.email, reset_code)) == "invalid_reset_code"


def test_code_expires_after_15_minutes(user, reset_code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    assert get_error_code(confirm_reset(user.email, reset_code)) == "invalid_reset_code"


def test_new_code_replaces_the_earlier_one(user, monkeypatch):
    codes = iter(["111111", "222222"])
    monkeypatch.setattr("accounts.reset_codes.get_random_string", lambda *args: next(codes))
    request_reset(user.email)
    request_reset(user.email)

    assert confirm_reset(user.email, "111111").status_code == 400
    assert confirm_reset(user.email, "222222").status_code == 200


def test_code_does_not_work_for_another_account(reset_code):
    assert get_error_code(confirm_reset(UserFactory().email, reset_code)) == "invalid_reset_code"


def test_unknown_email_gets_the_response_of_a_wrong_code(user, reset_code):
    expected = confirm_reset(user.email, WRONG_CODE).json()

    assert confirm_reset(UNKNOWN_EMAIL, reset_code).json() == expected


def test_short_password_does_not_consume_the_code(user, reset_code):
    assert confirm_reset(user.email, reset_code, "short").status_code == 400
    assert confirm_reset(user.email, reset_code).status_code == 200


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_guesses_invalidate_the_code(user, reset_code, guess_count, expected_status):
    for _ in range(guess_count):
        confirm_reset(user.email, WRONG_CODE)

    assert confirm_reset(user.email, reset_code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_are_all_counted(user, reset_code):
    run_concurrently(*[partial(confirm_reset, user.email, WRONG_CODE)] * MAX_ATTEMPT_COUNT)

    assert PasswordResetCode.objects.get().attempt_count == MAX_ATTEMPT_COUNT
