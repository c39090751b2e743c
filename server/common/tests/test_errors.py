"""The error contract and the limits on request bodies, on views defined for these tests."""

import pytest
from django.db import OperationalError
from django.urls import path
from rest_framework.response import Response

from common.errors import ApplicationError
from common.serializers import StrictSerializer, UserTextField
from common.views import PublicAPIView
from config.urls import handler404, handler500  # noqa: F401

pytestmark = pytest.mark.urls(__name__)


class NoteSerializer(StrictSerializer):
    text = UserTextField(max_length=3)


class EnvelopeSerializer(StrictSerializer):
    note = NoteSerializer()


class EchoView(PublicAPIView):
    def post(self, request):
        return Response(EnvelopeSerializer.validate_request(request))


class FailingView(PublicAPIView):
    def get(self, request, exception):
        raise exception


urlpatterns = [
    path("echo", EchoView.as_view()),
    path("refusal", FailingView.as_view(), {"exception": ApplicationError("full", "Full.", 409)}),
    path("bug", FailingView.as_view(), {"exception": RuntimeError("internal detail")}),
    path("outage", FailingView.as_view(), {"exception": OperationalError()}),
]


def post_body(client, body, content_type="application/json"):
    return client.post("/echo", body, content_type=content_type)


def get_status_and_code(response):
    return response.status_code, response.json()["error"]["code"]


def test_application_error_keeps_its_status_code_and_message(client):
    response = client.get("/refusal")

    assert response.status_code == 409
    assert response.json() == {"error": {"code": "full", "message": "Full."}}


@pytest.mark.parametrize(
    ("method", "url", "expected"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("POST", "/echo/", (404, "not_found")),
        ("PUT", "/echo", (405, "method_not_allowed")),
        ("OPTIONS", "/echo", (405, "method_not_allowed")),
        ("GET", "/bug", (500, "server_error")),
        ("GET", "/outage", (503, "service_unavailable")),
    ],
)
def test_error_is_json_whatever_the_client_accepts(client, method, url, expected):
    client.raise_request_exception = False

    response = client.generic(method, url, headers={"Accept": "text/html"})

    assert get_status_and_code(response) == expected


def test_nested_field_error_has_a_dotted_name(client):
    error = post_body(client, {"note": {"text": "long"}}).json()["error"]

    assert error["code"] == "validation_error"
    assert error["fields"] == {"note.text": ["Use at most 3 characters."]}


@pytest.mark.parametrize("name", ["code", "\ud800"], ids=ascii)
def test_unknown_field_is_named(client, name):
    response = post_body(client, {"note": {"text": "ok"}, name: 1})

    assert list(response.json()["error"]["fields"]) == [name]


@pytest.mark.parametrize("body", ["[]", "null", '"text"', "1"])
def test_body_that_is_no_object_gets_400(client, body):
    assert get_status_and_code(post_body(client, body)) == (400, "validation_error")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b'{"note": NaN}', b"9" * 5000, b"[" * 60_000, b"[" * 9 + b"]" * 9],
    ids=["truncated", "not-utf-8", "nan", "huge-integer", "60000-levels", "9-levels"],
)
def test_unreadable_body_gets_400(client, body):
    assert get_status_and_code(post_body(client, body)) == (400, "bad_request")


@pytest.mark.parametrize(("size", "expected_status"), [(64 * 1024, 200), (64 * 1024 + 1, 413)])
def test_body_is_limited_to_64_kb(client, size, expected_status):
    body = '{"note": {"text": "ok"}}'.ljust(size)

    assert post_body(client, body).status_code == expected_status


def test_form_body_gets_415(client):
    response = post_body(client, "note=1", "application/x-www-form-urlencoded")

    assert get_status_and_code(response) == (415, "unsupported_media_type")
