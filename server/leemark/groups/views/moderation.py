from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.groups.moderation import block_user, list_blocked_anglers, report_share, unblock_user
from leemark.groups.serializers import BlockListSerializer, ShareReportSerializer
from leemark.groups.views.throttles import GroupThrottle, ReportThrottle


class ReportView(APIView):
    throttle_classes = [ReportThrottle]

    @extend_schema(operation_id="reportShare", request=ShareReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        report_share(user=get_request_user(request), **ShareReportSerializer.parse(request.data))
        return Response(status=204)


class BlockListView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="listBlockedAnglers", responses=BlockListSerializer)
    def get(self, request: Request) -> Response:
        return Response({"anglers": list_blocked_anglers(user=get_request_user(request))})


class BlockView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="blockAngler", request=None, responses={204: None})
    def put(self, request: Request, **path: UUID) -> Response:
        block_user(user=get_request_user(request), blocked_user_id=path["userId"])
        return Response(status=204)

    @extend_schema(operation_id="unblockAngler", responses={204: None})
    def delete(self, request: Request, **path: UUID) -> Response:
        unblock_user(user=get_request_user(request), blocked_user_id=path["userId"])
        return Response(status=204)
