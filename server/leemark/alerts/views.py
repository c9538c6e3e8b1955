from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_device
from leemark.alerts.messages import build_message
from leemark.alerts.push_tokens import register_push_token
from leemark.alerts.selectors import list_local_alerts
from leemark.alerts.serializers import AlertListSerializer, PushTokenSerializer


class AlertListView(APIView):
    @extend_schema(operation_id="listAlerts", responses=AlertListSerializer)
    def get(self, request: Request) -> Response:
        """List the unexpired alerts that no push delivers to the requesting device."""
        messages = [
            build_message(alert) for alert in list_local_alerts(get_request_device(request))
        ]
        return Response(AlertListSerializer({"alerts": messages}).data)


class PushTokenView(APIView):
    @extend_schema(
        operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        values = PushTokenSerializer.parse(request.data)
        register_push_token(device=get_request_device(request), **values)
        return Response(status=204)
