from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from leemark.core.serializers import ApiSerializer
from leemark.spots.bounding_box import BoundingBox
from leemark.spots.choices import ShelterColor
from leemark.spots.models import Seabed, SpotType

MAX_HOUR_OFFSET = timedelta(days=366)


def validate_hour(hour: datetime) -> None:
    if abs(hour - timezone.now()) > MAX_HOUR_OFFSET:
        raise serializers.ValidationError(
            f"hour must be within {MAX_HOUR_OFFSET.days} days of now."
        )


@extend_schema_field(str)
class BoundingBoxField(serializers.Field[BoundingBox, str, str, Any]):
    def to_internal_value(self, data: str) -> BoundingBox:
        try:
            west, south, east, north = map(float, data.split(","))
        except ValueError:
            raise serializers.ValidationError(
                "Expected west,south,east,north in degrees."
            ) from None
        if not (-180 <= west <= 180 and -180 <= east <= 180):
            raise serializers.ValidationError("west and east must be from -180 to 180.")
        if not -90 <= south <= north <= 90:
            raise serializers.ValidationError("Expected -90 <= south <= north <= 90.")
        return BoundingBox(west, south, east, north)


class SpotQuerySerializer(ApiSerializer):
    hour = serializers.DateTimeField(
        required=False, validators=[validate_hour], help_text="The default is now."
    )


class SpotListQuerySerializer(SpotQuerySerializer):
    bbox = BoundingBoxField(
        help_text="west,south,east,north. A box with west > east crosses the antimeridian."
    )


class NamePartsSerializer(serializers.Serializer[Any]):
    settlement = serializers.CharField()
    distanceKm = serializers.FloatField()  # noqa: N815 (a key of `NameParts`)
    bearingDeg = serializers.IntegerField(help_text="A multiple of 45.")  # noqa: N815 (likewise)


class SpotSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    name_parts = NamePartsSerializer(allow_null=True, help_text="Null unless `name` is generated.")
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    type = serializers.ChoiceField(SpotType.choices)
    depth_m = serializers.FloatField(allow_null=True)
    seabed = serializers.ChoiceField(Seabed.choices, allow_null=True)
    seaward_bearing_deg = serializers.IntegerField(allow_null=True)
    exposure_arc_deg = serializers.IntegerField(allow_null=True)
    free_tier = serializers.BooleanField()
    owner_id = serializers.UUIDField(allow_null=True)
    is_private = serializers.BooleanField()
    region_code = serializers.CharField(allow_blank=True)
    area_id = serializers.UUIDField(allow_null=True)
    source = serializers.CharField(allow_blank=True)  # type: ignore[assignment]  # DRF's metaclass moves declared fields
    is_unverified = serializers.BooleanField()


def create_hourly_field() -> serializers.ListField:
    return serializers.ListField(child=serializers.FloatField(allow_null=True))


class MapSpotSerializer(SpotSerializer):
    shelter = serializers.ChoiceField(ShelterColor.choices, allow_null=True)
    shelter_by_hour = serializers.ListField(
        child=serializers.ChoiceField(ShelterColor.choices, allow_null=True)
    )
    shelter_score_by_hour = create_hourly_field()
    effective_wind_kn_by_hour = create_hourly_field()
    effective_swell_m_by_hour = create_hourly_field()
    weather_index = serializers.IntegerField(help_text="The index of its item in `weather`.")


class SpotWeatherSerializer(ApiSerializer):
    wind_kn = create_hourly_field()
    wind_dir_deg = create_hourly_field()
    swell_m = create_hourly_field()
    swell_dir_deg = create_hourly_field()
    run_time = serializers.DateTimeField(allow_null=True)
    is_sample = serializers.BooleanField()


class ShelterDaySerializer(ApiSerializer):
    hours = serializers.ListField(
        child=serializers.DateTimeField(), help_text="Every hourly list aligns with this one."
    )
    hour_index = serializers.IntegerField()
    utc_offset_minutes_by_hour = serializers.ListField(child=serializers.IntegerField())
    is_shelter_locked = serializers.BooleanField(help_text="The day needs the Pro tier.")
    weather = SpotWeatherSerializer(many=True)


class SpotClusterSerializer(ApiSerializer):
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    spot_count = serializers.IntegerField()
    is_locked = serializers.BooleanField()


class SpotListSerializer(ShelterDaySerializer):
    spots = MapSpotSerializer(many=True)
    clusters = SpotClusterSerializer(many=True)


class SpotDetailSerializer(ShelterDaySerializer):
    spot = MapSpotSerializer()
