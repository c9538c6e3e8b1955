"""Calendar days in a time zone. Such a day lasts 23, 24 or 25 hours."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from django.utils import timezone


def get_local_date(time_zone: str) -> date:
    return timezone.now().astimezone(ZoneInfo(time_zone)).date()


def get_day_start(local_date: date, time_zone: str) -> datetime:
    """Return the UTC instant at which `local_date` begins."""
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_utc_offset_minutes(instant: datetime, time_zone: str) -> int:
    offset = instant.astimezone(ZoneInfo(time_zone)).utcoffset()
    return round(offset.total_seconds() / 60) if offset else 0
