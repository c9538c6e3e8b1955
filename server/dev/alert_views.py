from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.alerts.tasks import send_area_alerts


@extend_schema(exclude=True)
class AlertJobView(APIView):
    """Runs the alert job of the user's home area in this process, at any hour."""

    def post(self, request: Request) -> Response:
        send_area_alerts(str(get_request_user(request).home_area_id))
        return Response(status=204)
