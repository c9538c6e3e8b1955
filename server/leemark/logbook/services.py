from leemark.logbook.models import Catch, FishingSession, SessionStatus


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
