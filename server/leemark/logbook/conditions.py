"""Fills in the conditions that a phone could not attach."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import Any
from uuid import UUID

from django.utils import timezone

from leemark.areas.selectors import get_area
from leemark.forecasts.selectors import list_condition_hours
from leemark.logbook.models import Catch, FishingSession
from leemark.logbook.serializers import RECORDED_CONDITION_FIELDS

Hour = dict[str, Any]

HOUR = timedelta(hours=1)
MAX_CATCH_DISTANCE = timedelta(minutes=90)
MAX_SESSION_HOURS = 168


def get_hour_time(hour: Hour) -> datetime:
    return datetime.fromisoformat(hour["time"])


def is_covered(times: list[datetime], start: datetime, end: datetime) -> bool:
    has_gap = any(later - earlier > HOUR for earlier, later in pairwise(times))
    return bool(times) and times[0] <= start and times[-1] >= end and not has_gap


class ConditionRecorder:
    """Computes each UTC day of an area once, however many records of a batch fall on it."""

    def __init__(self) -> None:
        self.hours_by_day: dict[tuple[UUID, date], list[Hour]] = {}

    def fill_catch(self, catch: Catch) -> None:
        hour = catch.conditions
        if hour is not None and abs(get_hour_time(hour) - catch.time) <= MAX_CATCH_DISTANCE:
            return
        catch.conditions = None
        if catch.area_id is not None:
            hours = self.list_hours(catch.area_id, catch.time - HOUR / 2, catch.time + HOUR / 2)
            catch.conditions = hours[0] if hours else None

    def fill_session(self, session: FishingSession) -> None:
        """Keep the recorded hours that cover the session, and add the missing ones."""
        if session.start is None or session.area_id is None:
            return
        last_time = min(session.end or timezone.now(), session.start + MAX_SESSION_HOURS * HOUR)
        # The hour before the start and the hour after the end cover the session's edges.
        margin = HOUR - timedelta.resolution
        start, end = session.start - margin, last_time + margin
        hours = {
            instant: hour
            for hour in session.conditions
            if start <= (instant := get_hour_time(hour)) <= end
        }
        if not is_covered(sorted(hours), session.start, last_time):
            area_hours = self.list_hours(session.area_id, start, end)
            hours = {get_hour_time(hour): hour for hour in area_hours} | hours
        session.conditions = [hours[instant] for instant in sorted(hours)]

    def list_hours(self, area_id: UUID, start: datetime, end: datetime) -> list[Hour]:
        day_count = (end.date() - start.date()).days + 1
        return [
            hour
            for index in range(day_count)
            for hour in self.get_day_hours(area_id, start.date() + timedelta(days=index))
            if start <= get_hour_time(hour) <= end
        ]

    def get_day_hours(self, area_id: UUID, day: date) -> list[Hour]:
        if (area_id, day) not in self.hours_by_day:
            hours = list_condition_hours(
                area=get_area(area_id),
                start=datetime.combine(day, time.min, UTC),
                end=datetime.combine(day, time.max, UTC),
            )
            self.hours_by_day[area_id, day] = [
                {name: hour[name] for name in RECORDED_CONDITION_FIELDS} for hour in hours
            ]
        return self.hours_by_day[area_id, day]
