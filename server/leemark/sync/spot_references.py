from collections.abc import Collection
from uuid import UUID

from leemark.logbook.models import FishingSession, HeightMarker
from leemark.revisions.models import SyncTable
from leemark.revisions.services import RevisionLog
from leemark.spots.models import SavedSpot


def record_spot_deletion(*, log: RevisionLog, spot_ids: Collection[UUID]) -> None:
    """Give revisions to the user's records that refer to `spot_ids`. Call it before the deletion.

    The deletion nulls the references and deletes the saved spots. A session keeps its `spot_name`.
    """
    lookup = {"user": log.user, "spot_id__in": spot_ids}
    for session in FishingSession.objects.filter(**lookup).only("id"):
        log.record_change(SyncTable.SESSIONS, session.id)
    for marker in HeightMarker.objects.filter(**lookup).only("id"):
        log.record_change(SyncTable.HEIGHT_MARKERS, marker.id)
    for saved_spot in SavedSpot.objects.filter(**lookup).only("id"):
        log.record_deletion(SyncTable.SAVED_SPOTS, saved_spot.id)
