from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from leemark.areas.selectors import find_nearest_area_id
from leemark.groups.private_marks import was_mark_private
from leemark.logbook.models import (
    Catch,
    FishingSession,
    HeightMarker,
    SessionStatus,
    ShareLevel,
    TrackChunk,
)
from leemark.logbook.photos import delete_photo_on_commit
from leemark.logbook.services import create_implicit_session
from leemark.revisions.models import SyncTable
from leemark.revisions.services import RevisionLog
from leemark.sync.changes import Values
from leemark.sync.handlers.base import TableHandler
from leemark.sync.merging import MergeRules
from leemark.sync.record_serializers import (
    CatchRecordSerializer,
    HeightMarkerRecordSerializer,
    SessionRecordSerializer,
    TrackChunkRecordSerializer,
)


def update_area(handler: TableHandler[Any], record: Catch | FishingSession, values: Values) -> None:
    """Give `record` the area nearest to its new position, unless the phone chose one."""
    if (record.lat is None) != (record.lon is None):
        raise ValidationError({"lat": "lat and lon must both be set or both be null."})
    has_moved = ("lat" in values or "lon" in values) and values.get("area_id") is None
    if has_moved and record.lat is not None and record.lon is not None:
        area_id = find_nearest_area_id(record.lat, record.lon)
        record.area_id = area_id if area_id and handler.is_referable("area_id", area_id) else None


class SessionHandler(TableHandler[FishingSession]):
    table = SyncTable.SESSIONS
    model = FishingSession
    serializer_class = SessionRecordSerializer
    required_fields = ("status", "utc_offset_minutes")
    merge_rules = MergeRules(
        field_groups=[
            ("start", "end", "status"),
            ("planned_start", "planned_end"),
            ("lat", "lon"),
            ("spot_id", "spot_name"),
        ],
        privacy_orders={"share_level": ShareLevel.values, "hide_location": [True, False]},
    )

    def resolve_reference(self, name: str, record_id: UUID) -> Values:
        values = super().resolve_reference(name, record_id)
        is_mark_deleted = name == "spot_id" and values[name] is None
        if is_mark_deleted and was_mark_private(user=self.user, mark_id=record_id):
            values["is_near_private_mark"] = True
        return values

    def prepare_record(self, record: FishingSession, values: Values) -> None:
        if record.planned_start and record.planned_end:
            if record.planned_end <= record.planned_start:
                raise ValidationError({"plannedEnd": "plannedEnd must be after plannedStart."})
        elif record.status == SessionStatus.PLANNED:
            raise ValidationError({"plannedEnd": "status=planned requires both planned times."})
        if record.start and record.end and record.end < record.start:
            raise ValidationError({"end": "end must not be before start."})
        previous_area_id = record.area_id
        update_area(self, record, values)
        if record.area_id is None and record.spot is not None:
            record.area_id = record.spot.area_id
        if record.area_id != previous_area_id or "area_id" in values:
            record.conditions = values.get("conditions", [])
        self.recorder.fill_session(record)

    def release_dependents(self, record: FishingSession) -> None:
        for chunk_id in record.track_chunks.values_list("id", flat=True):
            self.log.record_deletion(SyncTable.TRACK_CHUNKS, chunk_id)
        # The phone deletes the catches that it knows first, so these came from another device.
        for catch in record.catches.all():
            move_to_implicit_session(self.log, catch)
            catch.save()
            self.log.record_change(SyncTable.CATCHES, catch.id)


def move_to_implicit_session(log: RevisionLog, catch: Catch) -> None:
    catch.session = create_implicit_session(catch=catch)
    log.record_change(SyncTable.SESSIONS, catch.session.id)


class TrackChunkHandler(TableHandler[TrackChunk]):
    table = SyncTable.TRACK_CHUNKS
    model = TrackChunk
    serializer_class = TrackChunkRecordSerializer
    required_fields = ("session_id", "points")
    is_append_only = True

    def is_obsolete(self, values: Values) -> bool:
        return values["session_id"] is None


class CatchHandler(TableHandler[Catch]):
    table = SyncTable.CATCHES
    model = Catch
    serializer_class = CatchRecordSerializer
    required_fields = ("session_id", "time", "utc_offset_minutes")

    def prepare_record(self, record: Catch, values: Values) -> None:
        previous_area_id = record.area_id
        update_area(self, record, values)
        if record.session_id is None:
            move_to_implicit_session(self.log, record)
        if record.area_id is None and record.lat is None:
            record.area_id = record.session.area_id
        if record.area_id != previous_area_id or "area_id" in values:
            record.conditions = values.get("conditions")
        self.recorder.fill_catch(record)
        if "photo_id" in values:
            delete_photo_on_commit(record)
            record.photo = ""


class HeightMarkerHandler(TableHandler[HeightMarker]):
    table = SyncTable.HEIGHT_MARKERS
    model = HeightMarker
    serializer_class = HeightMarkerRecordSerializer
    required_fields = ("name", "height_m", "station_id", "datum")
    merge_rules = MergeRules(field_groups=[("height_m", "station_id", "datum")])
