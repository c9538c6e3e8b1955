from collections.abc import Collection, Mapping
from functools import cached_property
from typing import Any, ClassVar, Generic
from uuid import UUID

from django.db.models import Q, QuerySet
from rest_framework.exceptions import ValidationError

from leemark.accounts.models import User
from leemark.areas.models import Area
from leemark.core.serializers import ModelType
from leemark.logbook.conditions import ConditionRecorder
from leemark.logbook.models import FishingSession
from leemark.revisions.models import SyncTable
from leemark.revisions.services import RevisionLog
from leemark.spots.models import Spot
from leemark.sync.changes import UnknownReferenceError, Values
from leemark.sync.merging import MergeRules
from leemark.sync.record_serializers import RecordSerializer

# The foreign keys that can name another synced record.
REFERENCED_TABLES = {"session_id": SyncTable.SESSIONS, "spot_id": SyncTable.MARKS}


def get_referable_records(user: User, name: str) -> QuerySet[Any]:
    """Return the rows that the foreign key `name` may point to in a record of `user`."""
    if name == "session_id":
        return FishingSession.objects.filter(user=user)
    if name == "spot_id":
        return Spot.objects.filter(Q(owner=user) | Q(owner=None))
    return Area.objects.all()


class TableHandler(Generic[ModelType]):
    """What is particular to one synced table. An instance serves one request of one user."""

    table: ClassVar[SyncTable]
    model: type[ModelType]
    serializer_class: ClassVar[type[RecordSerializer[Any]]]
    owner_field: ClassVar[str] = "user"
    required_fields: ClassVar[tuple[str, ...]]
    merge_rules: ClassVar[MergeRules] = MergeRules()
    is_append_only: ClassVar[bool] = False

    def __init__(self, log: RevisionLog, recorder: ConditionRecorder) -> None:
        self.log = log
        self.user = log.user
        self.recorder = recorder
        self.verified_references: set[tuple[str, UUID]] = set()
        self.used_ids: set[UUID] = set()

    @cached_property
    def serializer(self) -> RecordSerializer[ModelType]:
        return self.serializer_class(partial=True)

    def get_records(self) -> QuerySet[ModelType]:
        return self.model._default_manager.filter(**{self.owner_field: self.user})

    def load_used_ids(self, record_ids: Collection[UUID]) -> None:
        """Find which of `record_ids` any account already uses, with one query for a batch."""
        records = self.model._default_manager.filter(pk__in=record_ids)
        self.used_ids = set(records.values_list("pk", flat=True))

    def build_record(self, record_id: UUID) -> ModelType:
        return self.model(pk=record_id, **{self.owner_field: self.user})

    def is_obsolete(self, values: Values) -> bool:
        """Whether a new record with `values` is a duplicate, or depends on a deleted record."""
        return False

    def prepare_record(self, record: ModelType, values: Values) -> None:
        """Validate `record`, which just took the new `values`, and set its derived fields."""

    def release_dependents(self, record: ModelType) -> None:
        """Update or delete the synced records that refer to `record`, before its deletion."""

    def parse_values(self, data: Mapping[str, Any]) -> Values:
        """Validate `data`. A reference to one of the user's deleted records becomes None."""
        if unknown_names := data.keys() - self.serializer.fields.keys():
            raise ValidationError(dict.fromkeys(sorted(unknown_names), "Unknown field."))
        values = dict(self.serializer.run_validation(data))
        for name in ("session_id", "spot_id", "area_id"):
            if (record_id := values.get(name)) is not None:
                values |= self.resolve_reference(name, record_id)
        return values

    def resolve_reference(self, name: str, record_id: UUID) -> Values:
        """Return the values to store for a change whose foreign key `name` is `record_id`."""
        table = REFERENCED_TABLES.get(name)
        if table is not None and self.log.get_entry(table, record_id).is_deleted:
            return {name: None}
        if not self.is_referable(name, record_id):
            raise UnknownReferenceError(f"{name}={record_id} names no record of this account.")
        return {name: record_id}

    def is_referable(self, name: str, record_id: UUID) -> bool:
        if (name, record_id) not in self.verified_references:
            if not get_referable_records(self.user, name).filter(pk=record_id).exists():
                return False
            self.verified_references.add((name, record_id))
        return True

    def render_values(self, values: Values) -> dict[str, Any]:
        return {
            name: None if values[source] is None else field.to_representation(values[source])
            for name, field in self.serializer.fields.items()
            if (source := str(field.source)) in values
        }
