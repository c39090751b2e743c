from typing import Any

from dj_rest_auth import serializers as rest_auth_serializers
from rest_framework import serializers

from accounts.errors import InvalidCredentialsError
from accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from accounts.tokens import AuthSession
from common.serializers import StrictCharField, StrictSerializer, UserTextField
from common.text import normalize_identifier, strip_invisible

EMAIL_MAX_LENGTH = 254
PASSWORD_MIN_LENGTH = 8
PASSWORD_MAX_LENGTH = 256


class NormalizedEmailField(serializers.EmailField):
    default_error_messages = {
        "blank": "Enter your e-mail.",
        "invalid": "Enter an e-mail like name@example.com.",
        "max_length": "Use at most {max_length} characters.",
    }

    def __init__(self) -> None:
        super().__init__(max_length=EMAIL_MAX_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return User.objects.normalize_email(strip_invisible(super().to_internal_value(data)))


class PasswordField(StrictCharField):
    default_error_messages = {
        "blank": "Enter a password.",
        "min_length": "Use at least {min_length} characters.",
        "max_length": "Use at most {max_length} characters.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False, write_only=True, **kwargs
        )


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    displayName = serializers.CharField(source="display_name")


class AuthSessionSerializer(serializers.Serializer[AuthSession]):
    token = serializers.CharField()
    user = UserSerializer()


class SignupSerializer(StrictSerializer):
    email = NormalizedEmailField()
    password = PasswordField(min_length=PASSWORD_MIN_LENGTH)
    displayName = UserTextField(
        source="display_name", max_length=DISPLAY_NAME_MAX_LENGTH, required=False, allow_blank=True
    )


class LoginSerializer(StrictSerializer, rest_auth_serializers.LoginSerializer):  # type: ignore[misc]
    username = None
    email = NormalizedEmailField()
    password = PasswordField()

    def authenticate(self, **credentials: str) -> User:
        user: User | None = super().authenticate(**credentials)
        if user is None:
            raise InvalidCredentialsError
        return user


class GoogleLoginSerializer(StrictSerializer):
    idToken = StrictCharField(source="id_token")


class PasswordResetSerializer(StrictSerializer):
    email = NormalizedEmailField()


class PasswordResetConfirmSerializer(StrictSerializer):
    email = NormalizedEmailField()
    resetCode = StrictCharField(source="reset_code", max_length=64)
    password = PasswordField(min_length=PASSWORD_MIN_LENGTH)

    def validate_resetCode(self, value: str) -> str:
        return normalize_identifier(value)
