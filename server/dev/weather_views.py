from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.fixed_weather import FixedWeather, set_fixed_weather
from leemark.core.serializers import (
    ApiSerializer,
    FiniteFloatField,
    LatitudeField,
    LongitudeField,
)


class FixedWeatherSerializer(ApiSerializer):
    lat = LatitudeField()
    lon = LongitudeField()
    radius_km = FiniteFloatField(default=25, min_value=0, max_value=500)
    wind_kn = FiniteFloatField(default=5, min_value=0, allow_null=True)
    gust_kn = FiniteFloatField(required=False, min_value=0, allow_null=True)
    wind_dir_deg = FiniteFloatField(default=0, min_value=0, max_value=360, allow_null=True)
    swell_m = FiniteFloatField(default=0.3, min_value=0, allow_null=True)
    swell_period_s = FiniteFloatField(default=7, min_value=0, allow_null=True)
    swell_dir_deg = FiniteFloatField(required=False, min_value=0, max_value=360, allow_null=True)
    water_temp_c = FiniteFloatField(default=14, allow_null=True)
    cloud_pct = FiniteFloatField(default=30, min_value=0, max_value=100, allow_null=True)
    precip_mm = FiniteFloatField(default=0, min_value=0, allow_null=True)
    pressure_change_hpa = FiniteFloatField(default=0, allow_null=True)
    run_age_hours = FiniteFloatField(default=3, min_value=0, max_value=1000)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        wind_kn = attrs["wind_kn"]
        gust_kn = None if wind_kn is None else 1.3 * wind_kn
        return {"gust_kn": gust_kn, "swell_dir_deg": attrs["wind_dir_deg"], **attrs}


class FixedWeatherView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        set_fixed_weather(FixedWeather(**FixedWeatherSerializer.parse(request.data)))
        return Response(status=204)
