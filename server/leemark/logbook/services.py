from leemark.logbook.models import Catch, FishingSession, SessionStatus


def create_implicit_session(*, catch: Catch) -> FishingSession:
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
    )
