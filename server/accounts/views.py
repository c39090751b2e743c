from typing import Any

from dj_rest_auth import views as rest_auth_views
from dj_rest_auth.registration.views import RegisterView
from django.db import transaction
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.google import sign_in_with_google
from accounts.password_reset import confirm_password_reset, request_password_reset
from accounts.serializers import (
    AuthSessionSerializer,
    GoogleLoginSerializer,
    LoginSerializer,
    PasswordResetConfirmSerializer,
    PasswordResetSerializer,
    SignupSerializer,
)
from accounts.services import register_user
from accounts.tokens import AuthSession, create_session, revoke_token
from common.rate_limits import AuthThrottle
from common.schema import describe_errors
from common.views import PublicAPIView


@extend_schema_view(
    post=extend_schema(
        operation_id="signUp",
        description="Creates an account and a token for this device.",
        responses={201: AuthSessionSerializer, **describe_errors({400: "email_in_use"})},
    )
)
class SignupView(RegisterView):  # type: ignore[misc]
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (AuthThrottle,)
    serializer_class = SignupSerializer

    # The stock methods assume DRF's token model, and start a cookie session through allauth.
    @transaction.atomic
    def perform_create(self, serializer: SignupSerializer) -> AuthSession:
        return create_session(register_user(**serializer.validated_data))

    def get_response_data(self, session: AuthSession) -> dict[str, Any]:
        return AuthSessionSerializer(session).data


@extend_schema_view(
    post=extend_schema(
        operation_id="logIn",
        description="Checks the password and creates a token for this device.",
        responses={200: AuthSessionSerializer, **describe_errors({400: "invalid_credentials"})},
    )
)
class LoginView(rest_auth_views.LoginView):  # type: ignore[misc]
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (AuthThrottle,)
    serializer_class = LoginSerializer


@extend_schema_view(
    post=extend_schema(
        operation_id="logOut",
        description="Revokes the token of this request only.",
        request=None,
        responses={204: None, **describe_errors({401: "not_authenticated"})},
    )
)
class LogoutView(rest_auth_views.LogoutView):  # type: ignore[misc]
    permission_classes = (IsAuthenticated,)
    http_method_names = ("post",)

    # The stock method leaves a knox token valid.
    def logout(self, request: Request) -> Response:
        revoke_token(request.auth)
        return Response(status=204)


class GoogleLoginView(PublicAPIView):
    throttle_classes = (AuthThrottle,)

    @extend_schema(
        operation_id="logInWithGoogle",
        description="Verifies a Google ID token. Creates or links the account if necessary.",
        request=GoogleLoginSerializer,
        responses={
            200: AuthSessionSerializer,
            **describe_errors({400: "invalid_google_token, email_in_use"}),
        },
    )
    def post(self, request: Request) -> Response:
        data = GoogleLoginSerializer.validate_request(request)
        session = sign_in_with_google(request, data["id_token"])
        return Response(AuthSessionSerializer(session).data)


class PasswordResetView(PublicAPIView):
    throttle_classes = (AuthThrottle,)

    @extend_schema(
        operation_id="requestPasswordReset",
        description="E-mails a reset code. The response is the same for an unknown e-mail.",
        request=PasswordResetSerializer,
        responses={204: None, **describe_errors()},
    )
    def post(self, request: Request) -> Response:
        request_password_reset(**PasswordResetSerializer.validate_request(request))
        return Response(status=204)


class PasswordResetConfirmView(PublicAPIView):
    throttle_classes = (AuthThrottle,)

    @extend_schema(
        operation_id="confirmPasswordReset",
        description="Sets the password, revokes every earlier token and creates a new one.",
        request=PasswordResetConfirmSerializer,
        responses={200: AuthSessionSerializer, **describe_errors({400: "invalid_reset_code"})},
    )
    def post(self, request: Request) -> Response:
        data = PasswordResetConfirmSerializer.validate_request(request)
        return Response(AuthSessionSerializer(confirm_password_reset(**data)).data)
