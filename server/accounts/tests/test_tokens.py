from datetime import timedelta

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.utils import timezone

from accounts.authentication import authenticate_token
from accounts.events import get_account_group_name
from accounts.tests.api import get_error_code, log_out
from accounts.tokens import issue_token

pytestmark = pytest.mark.django_db


def test_logout_revokes_the_token(user):
    token = issue_token(user)

    assert log_out(token).status_code == 204
    assert authenticate_token(token) is None


def test_logout_keeps_the_tokens_of_other_devices(user):
    other_token = issue_token(user)

    log_out(issue_token(user))

    assert authenticate_token(other_token) == user


def test_logout_notifies_the_connections_of_the_account(user, django_capture_on_commit_callbacks):
    layer = get_channel_layer()
    async_to_sync(layer.group_add)(get_account_group_name(user.id), "connection")

    with django_capture_on_commit_callbacks(execute=True) as callbacks:
        log_out(issue_token(user))

    assert callbacks
    assert async_to_sync(layer.receive)("connection") == {"type": "tokens.revoked"}


@pytest.mark.parametrize("token", ["", "unknown", "two words", "\xff\xfe", "nul\x00", "a" * 5000])
def test_malformed_token_gets_401(token):
    response = log_out(token)

    assert (response.status_code, get_error_code(response)) == (401, "not_authenticated")


def test_token_with_a_lone_surrogate_is_invalid():
    assert authenticate_token("\ud800") is None


def test_token_of_an_inactive_user_is_invalid(user):
    token = issue_token(user)
    user.is_active = False
    user.save()

    assert authenticate_token(token) is None


def test_unused_token_expires_after_180_days(user, time_machine):
    token = issue_token(user)
    time_machine.move_to(timezone.now() + timedelta(days=181))

    assert authenticate_token(token) is None


def test_use_extends_the_lifetime_of_a_token(user, time_machine):
    token = issue_token(user)
    time_machine.move_to(timezone.now() + timedelta(days=170))
    authenticate_token(token)
    time_machine.shift(timedelta(days=170))

    assert authenticate_token(token) == user
