from collections.abc import Sequence
from dataclasses import replace
from typing import Any

import orjson
from django.db import transaction
from django.utils import timezone

from leemark.accounts.models import User
from leemark.revisions.models import RecordRevision, SyncTable
from leemark.revisions.services import lock_revision_counter, open_revision_log
from leemark.spots.models import SavedSpot
from leemark.sync.applying import apply_change
from leemark.sync.changes import Change, ChangeOperation
from leemark.sync.handlers.registry import HANDLER_CLASSES, create_handlers
from leemark.sync.models import AppliedChange
from leemark.sync.selectors import get_changes_since

# A hybrid logical clock value is Unix time in ms times 1000, plus a counter.
CLOCK_TICKS_PER_SECOND = 1_000_000


@transaction.atomic
def sync_records(*, user: User, changes: Sequence[Change], cursor: int) -> dict[str, Any]:
    """Apply `changes` in order, then return their results and the records after `cursor`."""
    clock = int(timezone.now().timestamp() * CLOCK_TICKS_PER_SECOND)
    with open_revision_log(user) as log:
        handlers = create_handlers(log)
        log.load_entries((change.table, change.record_id) for change in changes)
        creations = [change for change in changes if change.operation == ChangeOperation.CREATE]
        for table in {change.table for change in creations}:
            handlers[table].load_used_ids(
                [change.record_id for change in creations if change.table == table]
            )
        applied_changes = AppliedChange.objects.filter(
            user=user, change_id__in=[change.id for change in changes]
        )
        results = {row.change_id: orjson.loads(row.result) for row in applied_changes}
        new_rows = []
        for change in changes:
            if change.id not in results:
                clamped_change = replace(change, clock=min(change.clock, clock))
                results[change.id] = apply_change(handlers[change.table], clamped_change)
                result = orjson.dumps(results[change.id]).decode()
                new_rows.append(AppliedChange(user=user, change_id=change.id, result=result))
        AppliedChange.objects.bulk_create(new_rows)
    page = get_changes_since(
        user=user,
        handlers=handlers,
        cursor=cursor,
        extra_record_ids={change.record_id for change in changes},
    )
    return {"results": [results[change.id] for change in changes], "clock": clock, **page}


@transaction.atomic
def move_records(*, source: User, target: User) -> None:
    """Move the synced records of the device account `source`, with new revisions, to `target`."""
    lock_revision_counter(source)
    with open_revision_log(target) as log:
        saved_spot_ids = SavedSpot.objects.filter(user=target).values("spot_id")
        SavedSpot.objects.filter(user=source, spot_id__in=saved_spot_ids).delete()
        for handler_class in HANDLER_CLASSES:
            table, owner_field = handler_class.table, handler_class.owner_field
            records = handler_class.model._default_manager.filter(**{owner_field: source})
            record_ids = list(records.values_list("pk", flat=True))
            records.update(**{owner_field: target})
            log.load_entries((table, record_id) for record_id in record_ids)
            for record_id in record_ids:
                log.record_change(table, record_id)
        # The phone may still retry a change whose response was lost.
        tombstones = RecordRevision.objects.filter(user=source, is_deleted=True)
        deleted_keys = [(SyncTable(entry.table), entry.record_id) for entry in tombstones]
        log.load_entries(deleted_keys)
        for key in deleted_keys:
            if not log.get_entry(*key).revision:
                log.record_deletion(*key)
        known_change_ids = AppliedChange.objects.filter(user=target).values("change_id")
        source_changes = AppliedChange.objects.filter(user=source)
        source_changes.exclude(change_id__in=known_change_ids).update(user=target)
        RecordRevision.objects.filter(user=source).delete()
