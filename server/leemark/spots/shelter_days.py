"""The shelter of spots for each hour of one local day, in the shape of the API."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import itemgetter
from typing import Any
from zoneinfo import ZoneInfo

import numpy as np
from numpy.typing import NDArray
from pydantic.alias_generators import to_camel

from leemark.accounts.models import User
from leemark.core.local_days import get_day_start, get_local_date, get_utc_offset_minutes
from leemark.spots.choices import ShelterColor
from leemark.spots.shelter import Aspect, SeaState, ShelterLevel, compute_shelter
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


def read_weather(cells: NDArray[np.complex128], day: ShelterDay) -> tuple[SeaState, list[Json]]:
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


def add_shelter(spots: list[Json], day: ShelterDay, first_weather_index: int = 0) -> list[Json]:
    """Add the shelter fields to each of `spots`, and return the weather that they index."""
    if not spots:
        return []
    get_values = itemgetter("lat", "lon", "seawardBearingDeg", "exposureArcDeg")
    lats, lons, bearings, arcs = np.array(list(map(get_values, spots)), float).reshape(-1, 4).T
    spot_cells = np.round((lats + 1j * lons) / WEATHER_CELL_DEG) * WEATHER_CELL_DEG
    cells, weather_indices = np.unique(spot_cells, return_inverse=True)
    sea, weather = read_weather(cells, day)
    shelter = compute_shelter(
        Aspect(bearings[:, None], arcs[:, None]),
        SeaState(*(getattr(sea, name)[weather_indices] for name in SERIES_NAMES)),
    )
    colors = COLOR_BY_LEVEL[shelter.level].tolist()
    wind_kn, swell_m = (
        np.where(np.isnan(arcs)[:, None], np.nan, values.round(1))
        for values in (shelter.effective_wind_kn, shelter.effective_swell_m)
    )
    for index, spot in enumerate(spots):
        spot["shelter"] = colors[index][day.hour_index]
        spot["shelterByHour"] = colors[index]
        spot["shelterScoreByHour"] = shelter.score[index]
        spot["effectiveWindKnByHour"] = wind_kn[index]
        spot["effectiveSwellMByHour"] = swell_m[index]
        spot["weatherIndex"] = first_weather_index + int(weather_indices[index])
    return weather


def describe_day(day: ShelterDay) -> Json:
    return {
        "hours": day.hours,
        "hourIndex": day.hour_index,
        "utcOffsetMinutesByHour": [get_utc_offset_minutes(h, day.time_zone) for h in day.hours],
        "isShelterLocked": day.is_locked,
    }
