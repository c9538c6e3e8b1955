from uuid import UUID

from django.db.models import QuerySet

from leemark.groups.private_marks import flag_sessions_before_mark_change
from leemark.logbook.models import FishingSession, HeightMarker
from leemark.revisions.models import SyncTable
from leemark.spots.models import SavedSpot, Spot, SpotType
from leemark.spots.services import locate_spot
from leemark.sync.changes import Values
from leemark.sync.handlers.base import TableHandler
from leemark.sync.merging import MergeRules
from leemark.sync.record_serializers import MarkRecordSerializer, SavedSpotRecordSerializer


class MarkHandler(TableHandler[Spot]):
    table = SyncTable.MARKS
    model = Spot
    serializer_class = MarkRecordSerializer
    owner_field = "owner"
    required_fields = ("name", "lat", "lon")
    merge_rules = MergeRules(privacy_orders={"is_private": [True, False]})

    def build_record(self, record_id: UUID) -> Spot:
        return Spot(id=record_id, owner=self.user, type=SpotType.MARK, is_private=True)

    def prepare_record(self, record: Spot, values: Values) -> None:
        if values and not record._state.adding:
            flag_sessions_before_mark_change(log=self.log, mark_id=record.id)
        if "lat" in values or "lon" in values:
            locate_spot(record)

    def release_dependents(self, record: Spot) -> None:
        flag_sessions_before_mark_change(log=self.log, mark_id=record.id)
        # The database nulls these references. A session keeps its `spot_name`.
        for session in FishingSession.objects.filter(spot=record).only("id"):
            self.log.record_change(SyncTable.SESSIONS, session.id)
        for marker in HeightMarker.objects.filter(spot=record).only("id"):
            self.log.record_change(SyncTable.HEIGHT_MARKERS, marker.id)
        for saved_spot in record.saves.all():
            self.log.record_deletion(SyncTable.SAVED_SPOTS, saved_spot.id)


class SavedSpotHandler(TableHandler[SavedSpot]):
    table = SyncTable.SAVED_SPOTS
    model = SavedSpot
    serializer_class = SavedSpotRecordSerializer
    required_fields = ("spot_id",)
    is_append_only = True

    def get_records(self) -> QuerySet[SavedSpot]:
        return super().get_records().select_related("spot")

    def is_obsolete(self, values: Values) -> bool:
        spot_id = values["spot_id"]
        return spot_id is None or self.get_records().filter(spot_id=spot_id).exists()
