from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from leemark.accounts.models import User
from leemark.live_updates.services import send_to_user
from leemark.revisions.models import RecordRevision, RevisionCounter, SyncTable
from leemark.revisions.signals import records_changed

RecordKey = tuple[SyncTable, UUID]


class RevisionLog:
    """Assigns revisions to the records that one transaction changes. See `open_revision_log`."""

    def __init__(self, user: User, revision: int) -> None:
        self.user = user
        self.revision = revision
        self.entries: dict[RecordKey, RecordRevision] = {}
        self.changed_entries: dict[RecordKey, RecordRevision] = {}

    def load_entries(self, keys: Iterable[RecordKey]) -> None:
        """Load the entries of `keys` with one query. A record without one gets revision 0."""
        missing_keys = {key for key in keys if key not in self.entries}
        for table, record_id in missing_keys:
            self.entries[table, record_id] = RecordRevision(
                user=self.user, table=table, record_id=record_id, revision=0
            )
        record_ids = [record_id for _, record_id in missing_keys]
        for entry in RecordRevision.objects.filter(user=self.user, record_id__in=record_ids):
            key = (SyncTable(entry.table), entry.record_id)
            if key in missing_keys:
                self.entries[key] = entry

    def get_entry(self, table: SyncTable, record_id: UUID) -> RecordRevision:
        if (table, record_id) not in self.entries:
            self.load_entries([(table, record_id)])
        return self.entries[table, record_id]

    def record_change(self, table: SyncTable, record_id: UUID) -> RecordRevision:
        entry = self.get_entry(table, record_id)
        self.revision += 1
        entry.revision = self.revision
        self.changed_entries[table, record_id] = entry
        return entry

    def record_deletion(self, table: SyncTable, record_id: UUID) -> None:
        entry = self.record_change(table, record_id)
        entry.is_deleted = True
        entry.field_writes = {}

    def group_changed_ids(self) -> dict[SyncTable, set[UUID]]:
        """Return the ids of the created and updated records."""
        record_ids: dict[SyncTable, set[UUID]] = defaultdict(set)
        for (table, record_id), entry in self.changed_entries.items():
            if not entry.is_deleted:
                record_ids[table].add(record_id)
        return record_ids

    def save_changes(self) -> None:
        RecordRevision.objects.bulk_create(
            self.changed_entries.values(),
            batch_size=1000,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=["revision", "is_deleted", "field_writes"],
        )
        RevisionCounter.objects.filter(user=self.user).update(revision=self.revision)


def lock_revision_counter(user: User) -> RevisionCounter:
    counter, _ = RevisionCounter.objects.select_for_update().get_or_create(user=user)
    return counter


@contextmanager
def open_revision_log(user: User) -> Iterator[RevisionLog]:
    """Open a transaction in which the caller may write the synced records of `user`.

    The counter stays locked until the commit, so revisions become visible in ascending order and
    a pull cursor skips none. Do not nest it for one user, except in a `records_changed` receiver.
    """
    with transaction.atomic():
        log = RevisionLog(user, lock_revision_counter(user).revision)
        yield log
        if log.changed_entries:
            log.save_changes()
            records_changed.send(sender=RevisionLog, user=user, changed_ids=log.group_changed_ids())
            send_to_user(user.id, {"type": "recordsChanged", "revision": log.revision})
