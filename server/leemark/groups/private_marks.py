"""Sets `is_near_private_mark` on sessions. Nothing clears it, so a deleted mark reveals nothing."""

from collections.abc import Iterator, Mapping
from uuid import UUID

import numpy as np
from django.db.models import BooleanField, Func, Q, QuerySet, Value
from numpy.typing import NDArray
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
# A degree of latitude is 111 km.
LATITUDE_MARGIN_DEG = PRIVATE_MARK_RADIUS_KM / 100

RecordIds = Mapping[SyncTable, set[UUID]]
SessionPosition = tuple[UUID, float | None, float | None]


def filter_chunks_by_latitude(
    chunks: QuerySet[TrackChunk], mark_lats: NDArray[np.float64]
) -> QuerySet[TrackChunk]:
    """Leave in the database the chunks that are too far north or south of every mark."""
    south, north = mark_lats.min() - LATITUDE_MARGIN_DEG, mark_lats.max() + LATITUDE_MARGIN_DEG
    json_path = Value(f"$[*].lat ? (@ >= {south:f} && @ <= {north:f})")
    return chunks.filter(
        Func("points", json_path, function="jsonb_path_exists", output_field=BooleanField())
    )


def iterate_positions(
    user: User, record_ids: RecordIds | None, mark_lats: NDArray[np.float64]
) -> Iterator[SessionPosition]:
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
    nearby_chunks = filter_chunks_by_latitude(chunks, mark_lats)
    for session_id, points in nearby_chunks.values_list("session_id", "points"):
        yield from ((session_id, point["lat"], point["lon"]) for point in points)


def find_sessions_near_marks(
    user: User, marks: QuerySet[Spot], record_ids: RecordIds | None
) -> set[UUID]:
    if not (mark_positions := list(marks.values_list("lat", "lon"))):
        return set()
    mark_lats, mark_lons = np.array(mark_positions).T
    rows = [row for row in iterate_positions(user, record_ids, mark_lats) if row[1] is not None]
    if not rows:
        return set()
    session_ids, lats, lons = zip(*rows, strict=True)
    tree = KDTree(convert_to_unit_vectors(mark_lats, mark_lons))
    chords, _ = tree.query(convert_to_unit_vectors(lats, lons))
    is_near = convert_chord_to_km(chords) <= PRIVATE_MARK_RADIUS_KM
    return {session_ids[index] for index in np.flatnonzero(is_near)}


def flag_sessions_near_private_marks(*, user: User, changed_ids: RecordIds) -> None:
    """Compare changed records with all private marks, and changed marks with all records."""
    marks = Spot.objects.filter(owner=user, is_private=True)
    changed_marks = marks.filter(id__in=changed_ids.get(SyncTable.MARKS, ()))
    session_ids = find_sessions_near_marks(user, marks, changed_ids)
    session_ids |= find_sessions_near_marks(user, changed_marks, record_ids=None)
    FishingSession.objects.filter(id__in=session_ids).update(is_near_private_mark=True)
    if session_ids:
        notify_feeds_of_shares(Share.objects.filter(user=user))


def flag_sessions_before_mark_change(*, log: RevisionLog, mark_id: UUID) -> None:
    """Evaluate the transaction's earlier changes while the mark still has its stored values."""
    changed_ids = log.group_changed_ids(is_deleted=False)
    changed_ids[SyncTable.MARKS] &= {mark_id}
    if any(changed_ids.values()):
        flag_sessions_near_private_marks(user=log.user, changed_ids=changed_ids)
