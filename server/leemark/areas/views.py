from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.throttling import AddressThrottle
from leemark.areas.selectors import (
    get_area,
    get_nearest_area,
    list_nearest_areas,
    measure_distance,
    search_areas,
)
from leemark.areas.serializers import (
    AreaListSerializer,
    AreaSearchQuerySerializer,
    AreaSerializer,
    PositionQuerySerializer,
    describe_area,
)


class AreaThrottle(AddressThrottle):
    scope = "areas"


class PublicAreaView(APIView):
    """Onboarding picks an area before sign-in, so these views need no token."""

    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (AreaThrottle,)


class NearestAreaView(PublicAreaView):
    @extend_schema(
        operation_id="getNearestArea",
        description="The area nearest to a position, or 404 `not_covered`.",
        parameters=[PositionQuerySerializer],
        responses=AreaSerializer,
    )
    def get(self, request: Request) -> Response:
        nearby_area = get_nearest_area(**PositionQuerySerializer.parse(request.query_params))
        return Response(AreaSerializer(describe_area(*nearby_area)).data)


class AreaView(PublicAreaView):
    @extend_schema(operation_id="getArea", description="One area.", responses=AreaSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(AreaSerializer(describe_area(get_area(id))).data)


class AreaSearchView(PublicAreaView):
    @extend_schema(
        operation_id="searchAreas",
        description="Up to 20 areas that match `query`, or without it the nearest to a position.",
        parameters=[AreaSearchQuerySerializer],
        responses=AreaListSerializer,
    )
    def get(self, request: Request) -> Response:
        position = AreaSearchQuerySerializer.parse(request.query_params)
        query = position.pop("query")
        if not position:
            areas = [describe_area(area) for area in search_areas(query)]
        elif query:
            areas = [describe_area(*measure_distance(a, **position)) for a in search_areas(query)]
        else:
            areas = [describe_area(*nearby) for nearby in list_nearest_areas(**position)]
        return Response(AreaListSerializer({"areas": areas}).data)
