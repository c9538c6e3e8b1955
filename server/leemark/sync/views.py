from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.accounts.throttling import UserThrottle
from leemark.revisions.models import SyncTable
from leemark.sync.changes import Change
from leemark.sync.serializers import SyncRequestSerializer, SyncResponseSerializer
from leemark.sync.services import sync_records


class SyncThrottle(UserThrottle):
    scope = "sync"
    rate = "600/minute"


class SyncView(APIView):
    throttle_classes = [SyncThrottle]

    @extend_schema(
        operation_id="syncRecords", request=SyncRequestSerializer, responses=SyncResponseSerializer
    )
    def post(self, request: Request) -> Response:
        body = SyncRequestSerializer.parse(request.data)
        changes = [
            Change(**change | {"table": SyncTable(change["table"])}, device_id=body["device_id"])
            for change in body["changes"]
        ]
        user = get_request_user(request)
        return Response(sync_records(user=user, changes=changes, cursor=body["cursor"]))
