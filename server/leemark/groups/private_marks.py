"""Sets `is_near_private_mark` on sessions. Nothing clears it, so a deleted mark reveals nothing."""

from collections.abc import Iterator, Mapping
from datetime import datetime
from itertools import starmap
from typing import NamedTuple
from uuid import UUID

import numpy as np
from django.db.models import BooleanField, Func, Q, QuerySet, Value
from numpy.typing import NDArray
from scipy.spatial import KDTree

from leemark.accounts.models import User
from leemark.core.geometry import EARTH_RADIUS_KM, convert_to_unit_vectors
from leemark.groups.models import FormerPrivateMark, Share
from leemark.groups.notifications import notify_feeds_of_shares
from leemark.logbook.models import Catch, FishingSession, TrackChunk
from leemark.revisions.models import SyncTable
from leemark.revisions.services import RevisionLog
from leemark.spots.models import Spot

PRIVATE_MARK_RADIUS_KM = 1
# At this distance, a chord of the unit sphere equals its arc to within a micrometre.
PRIVATE_MARK_CHORD = PRIVATE_MARK_RADIUS_KM / EARTH_RADIUS_KM
# A degree of latitude is 111 km.
LATITUDE_MARGIN_DEG = PRIVATE_MARK_RADIUS_KM / 100

RecordIds = Mapping[SyncTable, set[UUID]]
# The id and the start of a session, and the latitude and longitude of one of its positions.
SessionPosition = tuple[UUID, datetime | None, float | None, float | None]


class PrivateMark(NamedTuple):
    id: UUID
    lat: float
    lon: float
    private_until: datetime | None = None

    def applies_to_session(self, start: datetime | None) -> bool:
        return self.private_until is None or (start is not None and start <= self.private_until)


def list_private_marks(user: User) -> list[PrivateMark]:
    """Return the current private marks and the former ones."""
    marks = Spot.objects.filter(owner=user, is_private=True).values_list("id", "lat", "lon")
    former_marks = FormerPrivateMark.objects.filter(user=user).values_list(
        "mark_id", "lat", "lon", "private_until"
    )
    return list(starmap(PrivateMark, [*marks, *former_marks]))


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
    yield from sessions.values_list("id", "start", "lat", "lon")
    yield from sessions.values_list("id", "start", "spot__lat", "spot__lon")
    yield from catches.values_list("session_id", "session__start", "lat", "lon")
    nearby_chunks = filter_chunks_by_latitude(chunks, mark_lats)
    for session_id, start, points in nearby_chunks.values_list(
        "session_id", "session__start", "points"
    ):
        yield from ((session_id, start, point["lat"], point["lon"]) for point in points)


def find_sessions_near_marks(
    user: User, marks: list[PrivateMark], record_ids: RecordIds | None
) -> set[UUID]:
    if not marks:
        return set()
    mark_lats, mark_lons = np.array([(mark.lat, mark.lon) for mark in marks]).T
    rows = [row for row in iterate_positions(user, record_ids, mark_lats) if row[2] is not None]
    if not rows:
        return set()
    session_ids, starts, lats, lons = zip(*rows, strict=True)
    tree = KDTree(convert_to_unit_vectors(mark_lats, mark_lons))
    neighbours = tree.query_ball_point(convert_to_unit_vectors(lats, lons), PRIVATE_MARK_CHORD)
    return {
        session_id
        for session_id, start, mark_indices in zip(session_ids, starts, neighbours, strict=True)
        for index in mark_indices
        if marks[index].applies_to_session(start)
    }


def flag_sessions_near_private_marks(*, user: User, changed_ids: RecordIds) -> None:
    """Compare changed records with all private marks, and changed marks with all records."""
    marks = list_private_marks(user)
    changed_mark_ids = changed_ids.get(SyncTable.MARKS, ())
    changed_marks = [mark for mark in marks if mark.id in changed_mark_ids]
    session_ids = find_sessions_near_marks(user, marks, changed_ids)
    session_ids |= find_sessions_near_marks(user, changed_marks, record_ids=None)
    if session_ids:
        FishingSession.objects.filter(id__in=session_ids).update(is_near_private_mark=True)
        notify_feeds_of_shares(Share.objects.filter(user=user))


def prepare_mark_change(*, log: RevisionLog, mark_id: UUID) -> None:
    """Call it before a mark is deleted, moved or made public, while it has its stored values."""
    # The transaction's earlier changes have not been compared with the mark yet.
    changed_ids = log.group_changed_ids()
    changed_ids[SyncTable.MARKS] &= {mark_id}
    if any(changed_ids.values()):
        flag_sessions_near_private_marks(user=log.user, changed_ids=changed_ids)
    if mark := Spot.objects.filter(id=mark_id, is_private=True).first():
        FormerPrivateMark.objects.create(user=log.user, mark_id=mark_id, lat=mark.lat, lon=mark.lon)


def was_mark_private(*, user: User, mark_id: UUID) -> bool:
    return FormerPrivateMark.objects.filter(user=user, mark_id=mark_id).exists()
