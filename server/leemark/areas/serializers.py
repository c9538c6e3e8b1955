from typing import Any

from rest_framework import serializers

from leemark.areas.models import Area
from leemark.core.serializers import ApiSerializer, LatitudeField, LongitudeField


class PositionQuerySerializer(ApiSerializer):
    lat = LatitudeField()
    lon = LongitudeField()


class AreaSearchQuerySerializer(ApiSerializer):
    query = serializers.CharField(max_length=100, allow_blank=True, default="")
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lon" in attrs):
            raise serializers.ValidationError("lat and lon must be given together.")
        return attrs


class AreaSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    subdivision = serializers.CharField(allow_blank=True)
    country_code = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    time_zone = serializers.CharField()
    region_code = serializers.CharField()
    seaward_bearing_deg = serializers.IntegerField()
    exposure_arc_deg = serializers.IntegerField()
    distance_km = serializers.FloatField(
        allow_null=True, help_text="From the position in the request, if it has one."
    )


class AreaListSerializer(ApiSerializer):
    areas = AreaSerializer(many=True)


def describe_area(area: Area, distance_km: float | None = None) -> dict[str, Any]:
    """Return the input of `AreaSerializer`."""
    return {**vars(area), "distance_km": distance_km}
