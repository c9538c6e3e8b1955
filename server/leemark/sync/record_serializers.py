"""The shape and the validation rules of each synced record."""

from typing import Any

from django.db import models
from rest_framework import serializers

from leemark.core.serializers import (
    ApiModelSerializer,
    ApiSerializer,
    Fields,
    FiniteFloatField,
    LatitudeField,
    LongitudeField,
    ModelType,
)
from leemark.logbook.conditions import MAX_SESSION_HOURS
from leemark.logbook.models import Catch, FishingSession, HeightMarker, TrackChunk
from leemark.logbook.serializers import RecordedConditionsSerializer
from leemark.spots.models import SavedSpot, Spot, SpotType
from leemark.spots.serializers import NamePartsSerializer
from leemark.sync.fields import DocumentField, InstantField

MAX_LIST_LENGTH = 500
NOTES_LIMITS = {"max_length": 2000}
UTC_OFFSET_LIMITS = {"min_value": -12 * 60, "max_value": 14 * 60}


def create_list_field(schema: type[ApiSerializer], max_length: int) -> DocumentField:
    return DocumentField(schema.many_init(max_length=max_length))


class RecordSerializer(ApiModelSerializer[ModelType]):
    """A response has every field. A change is parsed with `partial=True`."""

    serializer_field_mapping = {
        **ApiModelSerializer.serializer_field_mapping,
        models.DateTimeField: InstantField,
        models.FloatField: FiniteFloatField,
    }

    id = serializers.UUIDField(read_only=True)

    def get_fields(self) -> Fields:
        fields = super().get_fields()
        for field in fields.values():
            field.required = not field.read_only
        return fields


class PauseSerializer(ApiSerializer):
    start = InstantField()
    end = InstantField(allow_null=True)


class TackleChangeSerializer(ApiSerializer):
    time = InstantField()
    bait = serializers.CharField(max_length=80, allow_null=True)
    technique = serializers.CharField(max_length=80, allow_null=True)


class TrackPointSerializer(ApiSerializer):
    lat = LatitudeField()
    lon = LongitudeField()
    t = serializers.IntegerField(min_value=0, max_value=2**53, help_text="Unix time in ms.")


class SessionRecordSerializer(RecordSerializer[FishingSession]):
    spot_id = serializers.UUIDField(allow_null=True)
    area_id = serializers.UUIDField(allow_null=True)
    lat = LatitudeField(allow_null=True)
    lon = LongitudeField(allow_null=True)
    pauses = create_list_field(PauseSerializer, MAX_LIST_LENGTH)
    tackle_changes = create_list_field(TackleChangeSerializer, MAX_LIST_LENGTH)
    conditions = create_list_field(RecordedConditionsSerializer, 2 * MAX_SESSION_HOURS)

    class Meta:
        model = FishingSession
        fields = [
            *("id", "status", "planned_start", "planned_end", "start", "end"),
            *("utc_offset_minutes", "pauses", "spot_id", "spot_name", "area_id", "lat", "lon"),
            *("mode", "tackle_changes", "conditions", "is_implicit", "notes"),
            *("share_level", "hide_location"),
        ]
        extra_kwargs = {"notes": NOTES_LIMITS, "utc_offset_minutes": UTC_OFFSET_LIMITS}


class TrackChunkRecordSerializer(RecordSerializer[TrackChunk]):
    session_id = serializers.UUIDField()
    points = create_list_field(TrackPointSerializer, MAX_LIST_LENGTH)

    class Meta:
        model = TrackChunk
        fields = ["id", "session_id", "points"]


class CatchRecordSerializer(RecordSerializer[Catch]):
    session_id = serializers.UUIDField()
    area_id = serializers.UUIDField(allow_null=True)
    lat = LatitudeField(allow_null=True)
    lon = LongitudeField(allow_null=True)
    conditions = DocumentField(RecordedConditionsSerializer(), allow_null=True)
    is_photo_uploaded = serializers.BooleanField(read_only=True)

    class Meta:
        model = Catch
        fields = [
            *("id", "session_id", "is_draft", "species", "confidence", "quantity"),
            *("length_cm", "weight_kg", "bait", "technique", "released"),
            *("time", "utc_offset_minutes", "lat", "lon", "area_id", "conditions", "notes"),
            *("photo_id", "is_photo_uploaded"),
        ]
        extra_kwargs: dict[str, Any] = {
            "confidence": {"min_value": 0, "max_value": 1},
            "length_cm": {"min_value": 1, "max_value": 300},
            "notes": NOTES_LIMITS,
            "quantity": {"min_value": 1, "max_value": 999},
            "utc_offset_minutes": UTC_OFFSET_LIMITS,
            "weight_kg": {"min_value": 0.01, "max_value": 200},
        }


class MarkRecordSerializer(RecordSerializer[Spot]):
    name = serializers.CharField(max_length=60)
    lat = LatitudeField()
    lon = LongitudeField()
    depth_m = FiniteFloatField(min_value=0, max_value=11_000, allow_null=True)
    area_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Spot
        read_only_fields = ["seaward_bearing_deg", "exposure_arc_deg", "region_code"]
        fields = [
            *("id", "name", "lat", "lon", "is_private", "depth_m", "seabed", "area_id"),
            *read_only_fields,
        ]


class SavedSpotRecordSerializer(RecordSerializer[SavedSpot]):
    """Repeats what a phone needs to list the spot offline."""

    spot_id = serializers.UUIDField()
    name = serializers.CharField(source="spot.name", read_only=True)
    name_parts = NamePartsSerializer(source="spot.name_parts", read_only=True, allow_null=True)
    lat = serializers.FloatField(source="spot.lat", read_only=True)
    lon = serializers.FloatField(source="spot.lon", read_only=True)
    type = serializers.ChoiceField(SpotType.choices, source="spot.type", read_only=True)
    area_id = serializers.UUIDField(source="spot.area_id", read_only=True, allow_null=True)

    class Meta:
        model = SavedSpot
        fields = ["id", "spot_id", "name", "name_parts", "lat", "lon", "type", "area_id"]


class HeightMarkerRecordSerializer(RecordSerializer[HeightMarker]):
    area_id = serializers.UUIDField(allow_null=True)
    spot_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = HeightMarker
        fields = [
            *("id", "name", "height_m", "area_id", "spot_id", "station_id", "datum"),
            *("margin_minutes", "is_alarm_on"),
        ]
        extra_kwargs = {
            "height_m": {"min_value": -20, "max_value": 30},
            "margin_minutes": {"max_value": 360},
        }
