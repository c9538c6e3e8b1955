"""The shelter of spots for each hour of one local day, in the shape of the API."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

import numpy as np
from numpy.typing import NDArray
from pydantic.alias_generators import to_camel

from leemark.accounts.models import User
from leemark.core.local_days import get_day_start, get_local_date, get_utc_offset_minutes
from leemark.spots.choices import ShelterColor
from leemark.spots.shelter import Aspect, FloatArray, SeaState, ShelterLevel, compute_shelter
from leemark.weather.selectors import get_weather_at_positions

Json = dict[str, Any]

HOUR = timedelta(hours=1)
FREE_DETAIL_DAY_COUNT = 2
# Spots in one cell share their weather. The cell is finer than the grids of the weather models.
WEATHER_CELL_DEG = 0.05
SERIES_NAMES = ("wind_kn", "wind_dir_deg", "swell_m", "swell_dir_deg")
COLOR_BY_LEVEL = np.array(
    [ShelterColor[level.name].value if level else None for level in ShelterLevel], dtype=object
)


@dataclass(frozen=True)
class ShelterDay:
    hours: tuple[datetime, ...]
    hour_index: int
    time_zone: str
    is_locked: bool


class HourlyShelter(NamedTuple):
    """Each field has one item per position."""

    colors: list[list[str | None]]
    scores: FloatArray
    effective_wind_kn: FloatArray
    effective_swell_m: FloatArray
    weather_indices: list[int]


def select_shelter_day(user: User, hour: datetime, time_zone: str) -> ShelterDay:
    local_date = hour.astimezone(ZoneInfo(time_zone)).date()
    start = get_day_start(local_date, time_zone)
    end = get_day_start(local_date + timedelta(days=1), time_zone)
    day_number = (local_date - get_local_date(time_zone)).days + 1
    return ShelterDay(
        hours=tuple(start + index * HOUR for index in range((end - start) // HOUR)),
        hour_index=(hour - start) // HOUR,
        time_zone=time_zone,
        is_locked=day_number > FREE_DETAIL_DAY_COUNT and not user.is_pro,
    )


def read_weather(cells: NDArray[np.inexact[Any]], day: ShelterDay) -> tuple[SeaState, list[Json]]:
    """Return the raw values by cell and hour, as arrays and as JSON. `cells` is `lat + lon·i`."""
    if day.is_locked:
        arrays = [np.full((len(cells), len(day.hours)), np.nan)] * len(SERIES_NAMES)
        origin: Json = {"runTime": None, "isSample": False}
    else:
        series = get_weather_at_positions(
            cells.real, cells.imag, day.hours[0], len(day.hours), series_names=SERIES_NAMES
        )
        arrays = [np.ascontiguousarray(getattr(series, name)) for name in SERIES_NAMES]
        origin = {"runTime": series.run_time, "isSample": series.is_sample}
    keys = [to_camel(name) for name in SERIES_NAMES]
    weather = [dict(zip(keys, rows, strict=True)) | origin for rows in zip(*arrays, strict=True)]
    return SeaState(*arrays), weather


def compute_day_shelter(
    lats: FloatArray, lons: FloatArray, aspect: Aspect, day: ShelterDay
) -> tuple[HourlyShelter, list[Json]]:
    """Return the shelter at each position, and the weather that it indexes.

    The arrays of `aspect` have the shape (position, 1).
    """
    spot_cells = np.round((lats + 1j * lons) / WEATHER_CELL_DEG) * WEATHER_CELL_DEG
    cells, weather_indices = np.unique(spot_cells, return_inverse=True)
    sea, weather = read_weather(cells, day)
    shelter = compute_shelter(
        aspect,
        SeaState(*(getattr(sea, name)[weather_indices] for name in SERIES_NAMES)),
    )
    wind_kn, swell_m = shelter.effective_wind_kn, shelter.effective_swell_m
    is_unknown = np.isnan(aspect.arc_deg).ravel()
    wind_kn[is_unknown] = swell_m[is_unknown] = np.nan
    colors = COLOR_BY_LEVEL.take(shelter.level).tolist()
    return HourlyShelter(colors, shelter.score, wind_kn, swell_m, weather_indices.tolist()), weather


def describe_day(day: ShelterDay) -> Json:
    return {
        "hours": day.hours,
        "hourIndex": day.hour_index,
        "utcOffsetMinutesByHour": [get_utc_offset_minutes(h, day.time_zone) for h in day.hours],
        "isShelterLocked": day.is_locked,
    }
