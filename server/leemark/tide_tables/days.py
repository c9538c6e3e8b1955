"""The calendar part of a tide table: one entry per local day, and the UTC offsets."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import pairwise
from typing import Any

import numpy as np

from leemark.astronomy.moon_phase import compute_moon_phases
from leemark.astronomy.sky import compute_sky
from leemark.core.local_days import get_day_start, get_utc_offset_minutes
from leemark.core.time_series import SECONDS_PER_DAY, Floats
from leemark.tide_tables.choices import MoonQuarter
from leemark.tide_tables.formatting import format_instants
from leemark.tide_tables.spring_neap import find_springs_and_neaps
from leemark.tides.prediction import TidePrediction


@dataclass(frozen=True)
class LocalDays:
    dates: list[date]
    # The Unix time at which each day starts, then the time at which the last one ends.
    bounds: Floats

    @property
    def middays(self) -> Floats:
        return (self.bounds[:-1] + self.bounds[1:]) / 2


def build_local_days(first_date: date, day_count: int, time_zone: str) -> LocalDays:
    dates = [first_date + timedelta(days=index) for index in range(day_count + 1)]
    return LocalDays(dates[:-1], np.array([get_day_start(d, time_zone).timestamp() for d in dates]))


def build_days(
    days: LocalDays, lat: float, lon: float, tide: TidePrediction | None
) -> list[dict[str, Any]]:
    """`tide` must extend `SPRING_NEAP_MARGIN_S` beyond both ends of `days`."""
    bounds, middays = days.bounds, days.middays
    sky = compute_sky(lat, lon, bounds[0], bounds[-1])
    columns: dict[str, Any] = {
        "date": days.dates,
        "start": format_instants(bounds[:-1]),
        "end": format_instants(bounds[1:]),
        "sunrise": format_daily_events(sky.sunrises, bounds),
        "sunset": format_daily_events(sky.sunsets, bounds),
        "isSunUpAtMidday": (sky.compute_sun_altitudes(middays) > -1).tolist(),
        "moonrise": format_daily_events(sky.moonrises, bounds),
        "moonset": format_daily_events(sky.moonsets, bounds),
        "moonPhase": compute_moon_phases(middays).round(3).tolist(),
        "moonQuarter": find_moon_quarters(bounds),
        "springNeap": find_springs_and_neaps(tide, middays),
    }
    return [dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True)]


def format_daily_events(event_times: Floats, bounds: Floats) -> list[str | None]:
    """Return each day's first event, or None for a day without one."""
    instants = format_instants(event_times)
    return [
        instants[first] if first < next_first else None
        for first, next_first in pairwise(np.searchsorted(event_times, bounds).tolist())
    ]


def find_moon_quarters(bounds: Floats) -> list[str | None]:
    quarters = (compute_moon_phases(bounds) * 4).astype(int).tolist()
    names = MoonQuarter.values
    return [
        names[at_end] if at_end != at_start else None for at_start, at_end in pairwise(quarters)
    ]


def list_utc_offsets(bounds: Floats, time_zone: str) -> list[dict[str, Any]]:
    """Return the offset at the start of the table, and at each clock change."""
    times = [bounds[0]]
    for start, end in pairwise(bounds.tolist()):
        if end - start != SECONDS_PER_DAY:
            times.extend(np.arange(start, end + 1, 3600))
    offsets: list[dict[str, Any]] = []
    for time in times:
        instant = datetime.fromtimestamp(time, UTC)
        minutes = get_utc_offset_minutes(instant, time_zone)
        if not offsets or offsets[-1]["minutes"] != minutes:
            offsets.append({"start": instant, "minutes": minutes})
    return offsets
