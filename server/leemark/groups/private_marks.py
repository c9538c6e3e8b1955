"""Sets `is_near_private_mark` on sessions. Nothing clears it, so a deleted mark reveals nothing."""

from collections.abc import Iterator, Mapping
from uuid import UUID

import numpy as np
from django.db.models import Q, QuerySet
from scipy.spatial import KDTree

from leemark.accounts.models import User
from leemark.core.geometry import convert_chord_to_km, convert_to_unit_vectors
from leemark.groups.models import Share
from leemark.groups.notifications import notify_feeds_of_shares
from leemark.logbook.models import Catch, FishingSession, TrackChunk
from leemark.revisions.models import SyncTable
from leemark.revisions.services import RevisionLog
from leemark.spots.models import Spot

PRIVATE_MARK_RADIUS_KM = 1

RecordIds = Mapping[SyncTable, set[UUID]]
SessionPosition = tuple[UUID, float | None, float | None]


def iterate_positions(user: User, record_ids: RecordIds | None) -> Iterator[SessionPosition]:
    """Yield the positions in the user's unflagged sessions: all, or those of `record_ids`."""

    def match_ids(table: SyncTable) -> Q:
        return Q() if record_ids is None else Q(id__in=record_ids.get(table, ()))

    sessions = FishingSession.objects.filter(
        match_ids(SyncTable.SESSIONS), user=user, is_near_private_mark=False
    )
    is_unflagged = Q(user=user, session__is_near_private_mark=False)
    catches = Catch.objects.filter(match_ids(SyncTable.CATCHES), is_unflagged)
    chunks = TrackChunk.objects.filter(match_ids(SyncTable.TRACK_CHUNKS), is_unflagged)
    yield from sessions.values_list("id", "lat", "lon")
    yield from sessions.values_list("id", "spot__lat", "spot__lon")
    yield from catches.values_list("session_id", "lat", "lon")
    for session_id, points in chunks.values_list("session_id", "points"):
        yield from ((session_id, point["lat"], point["lon"]) for point in points)


def find_sessions_near_marks(
    marks: QuerySet[Spot], positions: Iterator[SessionPosition]
) -> set[UUID]:
    mark_positions = np.array(marks.values_list("lat", "lon"))
    rows = [row for row in positions if row[1] is not None] if len(mark_positions) else []
    if not rows:
        return set()
    session_ids, lats, lons = zip(*rows, strict=True)
    tree = KDTree(convert_to_unit_vectors(*mark_positions.T))
    chords, _ = tree.query(convert_to_unit_vectors(lats, lons))
    is_near = convert_chord_to_km(chords) <= PRIVATE_MARK_RADIUS_KM
    return {session_ids[index] for index in np.flatnonzero(is_near)}


def flag_sessions_near_private_marks(*, user: User, changed_ids: RecordIds) -> None:
    """Compare changed records with all private marks, and changed marks with all records."""
    marks = Spot.objects.filter(owner=user, is_private=True)
    changed_marks = marks.filter(id__in=changed_ids.get(SyncTable.MARKS, ()))
    session_ids = find_sessions_near_marks(marks, iterate_positions(user, changed_ids))
    session_ids |= find_sessions_near_marks(changed_marks, iterate_positions(user, None))
    FishingSession.objects.filter(id__in=session_ids).update(is_near_private_mark=True)
    if session_ids:
        notify_feeds_of_shares(Share.objects.filter(user=user))


def flag_sessions_before_mark_change(*, log: RevisionLog, mark_id: UUID) -> None:
    """Evaluate the transaction's earlier changes while the mark still has its stored values."""
    changed_ids = log.group_changed_ids(is_deleted=False)
    changed_ids[SyncTable.MARKS] &= {mark_id}
    if any(changed_ids.values()):
        flag_sessions_near_private_marks(user=log.user, changed_ids=changed_ids)
