"""Tidal coefficients: Brest's on Europe's ocean coasts, and the scaled local range elsewhere."""

from datetime import UTC, datetime
from functools import cache

import numpy as np
from numpy.typing import NDArray

from leemark.core.time_series import SECONDS_PER_DAY, Floats, find_nearest_indices
from leemark.tides.constituents import load_constituents
from leemark.tides.harmonics import Curve, compute_phasors
from leemark.tides.stations import TideStation, get_station
from leemark.tides.water_levels import compute_water_levels

BREST_STATION_ID = "ticon/brest-3-fra-refmar"
BREST_UNIT_HEIGHT_M = 3.05
# A tide reaches Iberia up to 3 hours before Brest, and the Strait of Dover 8 hours after it.
MEAN_BREST_LAG_S = 3 * 3600
MEAN_SPRING_COEFFICIENT = 95
MIN_COEFFICIENT = 20
MAX_COEFFICIENT = 120
NEGLIGIBLE_SPRING_RANGE_M = 0.3

LUNAR_DAY_OFFSETS_S = np.linspace(-12.5 * 3600, 12.5 * 3600, 51)
SPRING_CYCLE_S = 14.765 * SECONDS_PER_DAY
# Twelve cycles span a solstice and an equinox. The nodal factors are near their means in 2020.
SPRING_CYCLE_COUNT = 12
SPRING_SAMPLE_START = datetime(2020, 1, 3, tzinfo=UTC).timestamp()


def compute_brest_coefficients(high_water_times: Floats) -> NDArray[np.int64]:
    """Apply Shom's definition: the semi-diurnal amplitude at Brest over its unit of height."""
    brest = get_station(BREST_STATION_ID)
    extremes = compute_water_levels(brest, high_water_times[0], high_water_times[-1]).extremes
    brest_times = extremes.times[extremes.is_high]
    times = brest_times[find_nearest_indices(brest_times, high_water_times - MEAN_BREST_LAG_S)]
    species = load_constituents().doodson_numbers[brest.harmonics.constituent_indices, 0]
    amplitudes = np.abs(compute_phasors(brest.harmonics, times)[:, species == 2].sum(axis=1))
    return clamp_coefficients(100 * amplitudes / BREST_UNIT_HEIGHT_M)


def compute_local_coefficients(
    station: TideStation, curve: Curve, high_water_times: Floats
) -> NDArray[np.int64]:
    ratios = compute_daily_ranges(curve, high_water_times) / get_spring_range(station)
    return clamp_coefficients(MEAN_SPRING_COEFFICIENT * ratios)


@cache
def get_spring_range(station: TideStation) -> float:
    """Return the mean, in metres, of the largest daily range of each spring-neap cycle."""
    end = SPRING_SAMPLE_START + SPRING_CYCLE_COUNT * SPRING_CYCLE_S
    curve = compute_water_levels(station, SPRING_SAMPLE_START, end).curve
    times = np.linspace(SPRING_SAMPLE_START, end, SPRING_CYCLE_COUNT * 30)
    ranges = compute_daily_ranges(curve, times).reshape(SPRING_CYCLE_COUNT, -1)
    return float(ranges.max(axis=1).mean())


def is_tide_negligible(station: TideStation) -> bool:
    return get_spring_range(station) < NEGLIGIBLE_SPRING_RANGE_M


def compute_daily_ranges(curve: Curve, times: Floats) -> Floats:
    """Return the range over the lunar day around each time, which also suits diurnal tides."""
    return np.asarray(np.ptp(curve.interpolate(times[:, np.newaxis] + LUNAR_DAY_OFFSETS_S), axis=1))


def clamp_coefficients(values: Floats) -> NDArray[np.int64]:
    return np.clip(np.floor(values), MIN_COEFFICIENT, MAX_COEFFICIENT).astype(np.int64)
