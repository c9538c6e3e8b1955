from collections.abc import Collection
from typing import Any
from uuid import UUID

from leemark.accounts.models import User
from leemark.revisions.models import RecordRevision
from leemark.sync.handlers.registry import Handlers

PULL_PAGE_SIZE = 500


def get_changes_since(
    *, user: User, handlers: Handlers, cursor: int, extra_record_ids: Collection[UUID]
) -> dict[str, Any]:
    """Return one page of the records changed after `cursor`. The caller holds the user's lock.

    `extra_record_ids` are included whatever their revision, so that a phone receives the merged
    state of each record in the same response as the result of its change.
    """
    entries = RecordRevision.objects.filter(user=user).defer("field_writes")
    page = list(entries.filter(revision__gt=cursor).order_by("revision")[:PULL_PAGE_SIZE])
    missing_ids = set(extra_record_ids) - {entry.record_id for entry in page}
    selected_entries = [*page, *entries.filter(record_id__in=missing_ids)]

    records = {}
    for table, handler in handlers.items():
        versions = {
            entry.record_id: entry.revision
            for entry in selected_entries
            if entry.table == table and not entry.is_deleted
        }
        records[table.value] = [
            {"version": versions[record.pk], "record": handler.serializer.to_representation(record)}
            for record in (handler.get_records().filter(pk__in=versions) if versions else ())
        ]
    return {
        "records": records,
        "deletions": [
            {"table": entry.table, "recordId": entry.record_id}
            for entry in selected_entries
            if entry.is_deleted
        ],
        "cursor": page[-1].revision if page else cursor,
        "hasMore": len(page) == PULL_PAGE_SIZE,
    }
