"""Builds the body of `GET /tides`, which `TideTableSerializer` documents."""

from datetime import date
from typing import Any

import numpy as np

from leemark.areas.models import Area
from leemark.tide_tables.days import (
    build_days,
    build_local_days,
    list_utc_offsets,
)
from leemark.tide_tables.formatting import format_instants
from leemark.tide_tables.selectors import describe_station
from leemark.tide_tables.spring_neap import SPRING_NEAP_MARGIN_S
from leemark.tides.currents import find_current_station, predict_current
from leemark.tides.prediction import TidePrediction, predict_tide
from leemark.tides.stations import TideStation

HEIGHT_STEP_MINUTES = 30


def build_tide_table(
    *, area: Area, station: TideStation | None, first_date: date, day_count: int
) -> dict[str, Any]:
    days = build_local_days(first_date, day_count, area.time_zone)
    start, end = days.bounds[0], days.bounds[-1]
    margin_s = SPRING_NEAP_MARGIN_S
    tide = predict_tide(station, start - margin_s, end + margin_s) if station else None
    height_times = np.arange(start, end + 1, HEIGHT_STEP_MINUTES * 60)
    return {
        "station": describe_station(area, station) if station else None,
        "utcOffsets": list_utc_offsets(days.bounds, area.time_zone),
        "days": build_days(days, area.lat, area.lon, tide),
        "extremes": list_extremes(tide, start, end) if tide else [],
        "stages": list_stages(tide, start, end) if tide else [],
        "heightStepMinutes": HEIGHT_STEP_MINUTES,
        "heights": tide.compute_heights(height_times).round(2) if tide else [],
        "current": describe_current(area, start, end),
    }


def list_extremes(tide: TidePrediction, start: float, end: float) -> list[dict[str, Any]]:
    minutes = np.round(tide.extremes.times / 60) * 60
    extremes = tide.extremes.select((minutes >= start) & (minutes < end))
    return [
        {"time": time, "type": kind, "heightM": height, "coefficient": coefficient}
        for time, kind, height, coefficient in zip(
            format_instants(extremes.times),
            extremes.types.tolist(),
            extremes.heights.round(2).tolist(),
            tide.compute_coefficients(extremes.times).tolist(),
            strict=True,
        )
    ]


def list_stages(tide: TidePrediction, start: float, end: float) -> list[dict[str, Any]]:
    first, last = tide.stages.get_indices([start, end])
    start_times = format_instants(tide.stages.start_times[first : last + 1])
    names = tide.stages.names[first : last + 1].tolist()
    return [{"start": time, "stage": name} for time, name in zip(start_times, names, strict=True)]


def describe_current(area: Area, start: float, end: float) -> dict[str, Any] | None:
    station = find_current_station(area.shore_lat, area.shore_lon)
    if station is None:
        return None
    events = predict_current(station, start, end).events
    speeds = np.abs(events.velocities).round(1).tolist()
    rows = zip(format_instants(events.times), events.types.tolist(), speeds, strict=True)
    return {
        "stationName": station.name,
        "events": [{"time": time, "type": kind, "speedKn": speed} for time, kind, speed in rows],
    }
