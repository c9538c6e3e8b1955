"""A phone keeps a copy of each saved spot's name and position, which it renews by revision."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from leemark.accounts.models import User
from leemark.revisions.models import SyncTable
from leemark.revisions.services import open_revision_log
from leemark.spots.models import SavedSpot

COPIED_FIELDS = ("name", "lat", "lon", "type", "area_id")


def read_copied_values() -> dict[UUID, tuple[Any, ...]]:
    """Return the `COPIED_FIELDS` of each saved catalogue spot, by the id of the `SavedSpot`."""
    lookups = [f"spot__{name}" for name in COPIED_FIELDS]
    rows = SavedSpot.objects.filter(spot__owner=None).values_list("id", *lookups)
    return {row[0]: row for row in rows}


@contextmanager
def record_saved_spot_changes() -> Iterator[None]:
    """Give a new revision to each saved spot whose catalogue spot changes in the block."""
    previous_values = read_copied_values()
    yield
    changed_ids = [
        saved_id
        for saved_id, values in read_copied_values().items()
        if values != previous_values.get(saved_id)
    ]
    ids_by_user: dict[User, list[UUID]] = defaultdict(list)
    for saved_spot in SavedSpot.objects.filter(id__in=changed_ids).select_related("user"):
        ids_by_user[saved_spot.user].append(saved_spot.id)
    for user, saved_ids in ids_by_user.items():
        with open_revision_log(user) as log:
            for saved_id in saved_ids:
                log.record_change(SyncTable.SAVED_SPOTS, saved_id)
