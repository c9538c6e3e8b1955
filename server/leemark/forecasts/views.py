from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from leemark.accounts.access import get_request_user
from leemark.accounts.throttling import UserThrottle
from leemark.areas.selectors import get_area
from leemark.forecasts.forecast import get_preferences
from leemark.forecasts.responses import (
    ForecastQuery,
    build_forecast_body,
    build_verdicts_body,
    encode_body,
)
from leemark.forecasts.serializers import (
    AreaStationQuerySerializer,
    ForecastQuerySerializer,
    ForecastSerializer,
    ShelteredDayListSerializer,
    SpotWindowListSerializer,
    SpotWindowsQuerySerializer,
    VerdictListSerializer,
)
from leemark.forecasts.spot_windows import list_next_windows, list_sheltered_spots
from leemark.spots.selectors import get_visible_spot


def parse_forecast_query(request: Request) -> ForecastQuery:
    user = get_request_user(request)
    values = ForecastQuerySerializer.parse(request.query_params)
    spot_id = values.pop("spot_id", None)
    return ForecastQuery(
        preferences=get_preferences(
            user, values.pop("style", None), values.pop("fishes_at_night", None)
        ),
        is_pro=user.is_pro,
        spot=get_visible_spot(user, spot_id) if spot_id else None,
        **values,
    )


class ForecastView(APIView):
    @extend_schema(
        operation_id="getForecast",
        parameters=[ForecastQuerySerializer],
        responses=ForecastSerializer,
    )
    def get(self, request: Request) -> Response:
        """Hourly conditions and scores: days 1 and 2 on the free tier, 10 days on Pro."""
        return Response(encode_body(build_forecast_body, parse_forecast_query(request)))


class VerdictListView(APIView):
    @extend_schema(
        operation_id="getVerdicts",
        parameters=[ForecastQuerySerializer],
        responses=VerdictListSerializer,
    )
    def get(self, request: Request) -> Response:
        """A verdict per day: 7 on the free tier, locked after day 2, and 10 on Pro."""
        return Response(encode_body(build_verdicts_body, parse_forecast_query(request)))


class ShelteredSpotListView(APIView):
    @extend_schema(
        operation_id="getShelteredSpots",
        parameters=[AreaStationQuerySerializer],
        responses=ShelteredDayListSerializer,
    )
    def get(self, request: Request) -> Response:
        """Up to three sheltered shore spots near the area, for each day that the tier shows."""
        values = AreaStationQuerySerializer.parse(request.query_params)
        days = list_sheltered_spots(
            user=get_request_user(request),
            area=get_area(values["area_id"]),
            station_id=values.get("station_id"),
            fishes_at_night=values.get("fishes_at_night"),
        )
        return Response(ShelteredDayListSerializer({"days": days}).data)


class SpotWindowsThrottle(UserThrottle):
    scope = "spot_windows"
    rate = "30/minute"


class SpotWindowListView(APIView):
    throttle_classes = [SpotWindowsThrottle]

    @extend_schema(
        operation_id="getSpotWindows",
        request=SpotWindowsQuerySerializer,
        responses=SpotWindowListSerializer,
    )
    def post(self, request: Request) -> Response:
        """The next Go or Marginal window of each spot. POST, because 200 ids exceed a URL."""
        values = SpotWindowsQuerySerializer.parse(request.data)
        windows = list_next_windows(
            user=get_request_user(request), spot_ids=values["spot_ids"], style=values.get("style")
        )
        return Response({"windows": windows})
