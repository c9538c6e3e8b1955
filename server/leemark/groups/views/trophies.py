from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.groups.serializers import TrophyCelebrationSerializer, TrophyListSerializer
from leemark.groups.trophies import list_trophies, mark_trophies_celebrated
from leemark.groups.views.throttles import GroupThrottle


class TrophyListView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(operation_id="listTrophies", responses=TrophyListSerializer)
    def get(self, request: Request) -> Response:
        trophies = list_trophies(user=get_request_user(request))
        return Response(TrophyListSerializer({"trophies": trophies}).data)


class TrophyCelebrationView(APIView):
    throttle_classes = [GroupThrottle]

    @extend_schema(
        operation_id="markTrophiesCelebrated",
        request=TrophyCelebrationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = TrophyCelebrationSerializer.parse(request.data)
        mark_trophies_celebrated(user=get_request_user(request), **values)
        return Response(status=204)
