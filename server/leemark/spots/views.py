from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.spots.map_responses import build_box_response, build_spot_response
from leemark.spots.serializers import (
    SpotDetailSerializer,
    SpotListQuerySerializer,
    SpotListSerializer,
    SpotQuerySerializer,
)


class SpotListView(APIView):
    @extend_schema(
        operation_id="getSpots",
        description="The spots or clusters in a box, with shelter for the local day of `hour`.",
        parameters=[SpotListQuerySerializer],
        responses=SpotListSerializer,
    )
    def get(self, request: Request) -> Response:
        query = SpotListQuerySerializer.parse(request.query_params)
        hour = query.get("hour", timezone.now())
        return Response(build_box_response(get_request_user(request), query["bbox"], hour))


class SpotView(APIView):
    @extend_schema(
        operation_id="getSpot",
        description="One spot, with shelter for the local day of `hour`.",
        parameters=[SpotQuerySerializer],
        responses=SpotDetailSerializer,
    )
    def get(self, request: Request, id: UUID) -> Response:
        hour = SpotQuerySerializer.parse(request.query_params).get("hour", timezone.now())
        return Response(build_spot_response(get_request_user(request), id, hour))
