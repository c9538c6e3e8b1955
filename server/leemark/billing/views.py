from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.accounts.serializers import UserSerializer
from leemark.accounts.throttling import UserThrottle
from leemark.billing.serializers import ReceiptSerializer
from leemark.billing.services import submit_receipt


class ReceiptThrottle(UserThrottle):
    scope = "receipt"
    rate = "60/hour"


class ReceiptView(APIView):
    throttle_classes = [ReceiptThrottle]

    @extend_schema(
        operation_id="submitReceipt", request=ReceiptSerializer, responses=UserSerializer
    )
    def post(self, request: Request) -> Response:
        values = ReceiptSerializer.parse(request.data)
        return Response(
            UserSerializer(submit_receipt(user=get_request_user(request), **values)).data
        )
