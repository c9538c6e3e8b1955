from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.accounts.serializers import CredentialsSerializer, UserSerializer
from leemark.accounts.throttling import CodeVerificationThrottle
from leemark.profiles.email_linking import add_email
from leemark.profiles.serializers import EmailAdditionSerializer, ProfileSerializer
from leemark.profiles.services import delete_account, update_profile


class ProfileView(APIView):
    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)

    @extend_schema(operation_id="updateMe", request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = ProfileSerializer.parse(request.data, partial=True)
        user = update_profile(user=get_request_user(request), changes=changes)
        return Response(UserSerializer(user).data)

    @extend_schema(operation_id="deleteMe", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_request_user(request))
        return Response(status=204)


class EmailView(APIView):
    throttle_classes = [CodeVerificationThrottle]

    @extend_schema(
        operation_id="addEmail", request=EmailAdditionSerializer, responses=CredentialsSerializer
    )
    def post(self, request: Request) -> Response:
        values = EmailAdditionSerializer.parse(request.data)
        credentials = add_email(user=get_request_user(request), **values)
        return Response(CredentialsSerializer(credentials).data)
