from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.areas.selectors import get_area
from leemark.core.local_days import get_local_date
from leemark.tide_tables.selectors import list_station_descriptions, resolve_station
from leemark.tide_tables.serializers import (
    TideStationListSerializer,
    TideStationsQuerySerializer,
    TideTableQuerySerializer,
    TideTableSerializer,
)
from leemark.tide_tables.table import build_tide_table


class TideTableView(APIView):
    @extend_schema(
        operation_id="getTides",
        parameters=[TideTableQuerySerializer],
        responses=TideTableSerializer,
    )
    def get(self, request: Request) -> Response:
        query = TideTableQuerySerializer.parse(request.query_params)
        area = get_area(query["area_id"])
        table = build_tide_table(
            area=area,
            station=resolve_station(area, query.get("station_id")),
            first_date=query.get("from") or get_local_date(area.time_zone),
            day_count=query["days"],
        )
        return Response(table)


class TideStationListView(APIView):
    @extend_schema(
        operation_id="getTideStations",
        parameters=[TideStationsQuerySerializer],
        responses=TideStationListSerializer,
    )
    def get(self, request: Request) -> Response:
        area = get_area(TideStationsQuerySerializer.parse(request.query_params)["area_id"])
        return Response({"stations": list_station_descriptions(area)})
