from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts import services, throttling, tokens
from leemark.accounts.serializers import (
    AccessTokenSerializer,
    CodeVerificationSerializer,
    CredentialsSerializer,
    RefreshTokenSerializer,
    SignInCodeSerializer,
)


class PublicView(APIView):
    """Ignores the `Authorization` header, which may hold an expired token."""

    authentication_classes = []
    permission_classes = []


class DeviceAccountView(PublicView):
    throttle_classes = [throttling.DeviceAccountThrottle]

    @extend_schema(
        operation_id="createDeviceAccount", request=None, responses=CredentialsSerializer
    )
    def post(self, request: Request) -> Response:
        return Response(CredentialsSerializer(services.create_device_account()).data)


class SignInCodeView(PublicView):
    throttle_classes = [throttling.CodeRequestThrottle]

    @extend_schema(
        operation_id="requestSignInCode", request=SignInCodeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        services.request_sign_in_code(**SignInCodeSerializer.parse(request.data))
        return Response(status=204)


class CodeVerificationView(PublicView):
    throttle_classes = [throttling.CodeVerificationThrottle]

    @extend_schema(
        operation_id="verifySignInCode",
        request=CodeVerificationSerializer,
        responses=CredentialsSerializer,
    )
    def post(self, request: Request) -> Response:
        credentials = services.sign_in_with_code(**CodeVerificationSerializer.parse(request.data))
        return Response(CredentialsSerializer(credentials).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshTokenSerializer,
        responses=AccessTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        access = tokens.refresh_access_token(**RefreshTokenSerializer.parse(request.data))
        return Response({"access": access})


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        tokens.revoke_refresh_token(**RefreshTokenSerializer.parse(request.data))
        return Response(status=204)
