from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from common.schema import describe_errors
from privacy.services import delete_account


class AccountDeletionView(APIView):
    @extend_schema(
        operation_id="deleteAccount", request=None, responses={204: None, **describe_errors()}
    )
    def post(self, request: Request) -> Response:
        """Delete the account and its personal data. Its codes still resolve to their pins."""
        delete_account(cast(User, request.user))
        return Response(status=204)
