from django.db import connection

from leemark.accounts.models import User
from leemark.logbook.models import Catch, FishingSession, SessionStatus
from leemark.logbook.photos import delete_photo_on_commit


def create_implicit_session(*, catch: Catch) -> FishingSession:
    """A catch that outlives its session keeps its privacy, or is hidden when that is unknown."""
    previous = catch.session if catch.session_id else None
    return FishingSession.objects.create(
        user_id=catch.user_id,
        status=SessionStatus.COMPLETED,
        start=catch.time,
        end=catch.time,
        utc_offset_minutes=catch.utc_offset_minutes,
        area_id=catch.area_id,
        lat=catch.lat,
        lon=catch.lon,
        is_implicit=True,
        hide_location=previous is None or previous.hide_location,
        is_near_private_mark=previous is not None and previous.is_near_private_mark,
    )


def delete_catches_and_sessions(*, user: User) -> None:
    """Delete the rows without cascades or signals. The ORM would load every one of them first.

    Foreign keys are checked at the commit, so the caller must delete `user` in the same
    transaction. That cascades to every row that refers to these.
    """
    for catch in user.catches.exclude(photo="").only("user", "photo"):
        delete_photo_on_commit(catch)
    with connection.cursor() as cursor:
        cursor.execute("DELETE FROM logbook_catch WHERE user_id = %s", [user.id])
        cursor.execute("DELETE FROM logbook_fishingsession WHERE user_id = %s", [user.id])
