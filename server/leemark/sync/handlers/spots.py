from uuid import UUID

from django.db.models import QuerySet

from leemark.groups.private_marks import prepare_mark_change
from leemark.revisions.models import SyncTable
from leemark.spots.models import SavedSpot, Spot, SpotType
from leemark.spots.services import locate_spot
from leemark.sync.changes import Values
from leemark.sync.handlers.base import TableHandler
from leemark.sync.merging import MergeRules
from leemark.sync.record_serializers import MarkRecordSerializer, SavedSpotRecordSerializer
from leemark.sync.spot_references import record_spot_deletion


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
        if values.keys() & {"lat", "lon", "is_private"} and not record._state.adding:
            prepare_mark_change(log=self.log, mark_id=record.id)
        if "lat" in values or "lon" in values:
            locate_spot(record)

    def release_dependents(self, record: Spot) -> None:
        prepare_mark_change(log=self.log, mark_id=record.id)
        record_spot_deletion(log=self.log, spot_ids=[record.id])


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
