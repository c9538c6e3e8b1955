"""Sun and moon events for one position, with the US Naval Observatory's definitions."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.astronomy.ephemeris import Positions, compute_positions
from leemark.core.time_series import Floats, find_nearest_indices, find_zero_crossings

STEP_S = 600
MARGIN_S = 3 * 3600
REFRACTION_DEG = 34 / 60
SUN_RADIUS_DEG = 16 / 60
MOON_RADIUS_PER_PARALLAX = 0.2725
CIVIL_TWILIGHT_DEG = -6
MAJOR_PERIOD_S = 2 * 3600
MINOR_PERIOD_S = 3600


@dataclass(frozen=True)
class Sky:
    """Event times are ascending Unix seconds. An array is empty when its event does not occur."""

    sample_times: Floats
    sun_altitudes: Floats
    sunrises: Floats
    sunsets: Floats
    dawns: Floats
    dusks: Floats
    moonrises: Floats
    moonsets: Floats
    moon_upper_transits: Floats
    moon_lower_transits: Floats

    def compute_sun_altitudes(self, times: ArrayLike) -> Floats:
        return np.interp(np.asarray(times, np.float64), self.sample_times, self.sun_altitudes)

    def compute_solunar_periods(self, times: ArrayLike) -> NDArray[np.str_]:
        transits = np.union1d(self.moon_upper_transits, self.moon_lower_transits)
        horizon_crossings = np.union1d(self.moonrises, self.moonsets)
        is_major = is_within_period(times, transits, MAJOR_PERIOD_S)
        is_minor = is_within_period(times, horizon_crossings, MINOR_PERIOD_S)
        return np.where(is_major, "major", np.where(is_minor, "minor", "none"))


def compute_sky(lat: float, lon: float, start: float, end: float) -> Sky:
    """Return the events from `MARGIN_S` before `start` until `MARGIN_S` after `end`."""
    times = np.arange((start - MARGIN_S) // STEP_S, (end + MARGIN_S) // STEP_S + 2.0) * STEP_S
    sun_altitudes = compute_altitudes(compute_positions("Sun", times), lat, lon)
    moon = compute_positions("Moon", times)
    # The altitude of the moon's centre, seen from the geocentre, when its upper limb rises.
    moon_horizons = np.degrees(moon.parallaxes) * (1 - MOON_RADIUS_PER_PARALLAX) - REFRACTION_DEG
    return Sky(
        times,
        sun_altitudes,
        *find_zero_crossings(times, sun_altitudes + REFRACTION_DEG + SUN_RADIUS_DEG),
        *find_zero_crossings(times, sun_altitudes - CIVIL_TWILIGHT_DEG),
        *find_zero_crossings(times, compute_altitudes(moon, lat, lon) - moon_horizons),
        *find_zero_crossings(times, np.sin(moon.greenwich_hour_angles + np.radians(lon))),
    )


def compute_altitudes(positions: Positions, lat: float, lon: float) -> Floats:
    hour_angles = positions.greenwich_hour_angles + np.radians(lon)
    polar_term = np.sin(np.radians(lat)) * np.sin(positions.declinations)
    equatorial_term = np.cos(np.radians(lat)) * np.cos(positions.declinations) * np.cos(hour_angles)
    return np.asarray(np.degrees(np.arcsin(polar_term + equatorial_term)))


def is_within_period(times: ArrayLike, centres: Floats, duration_s: float) -> NDArray[np.bool_]:
    if centres.size == 0:
        return np.zeros(np.shape(times), dtype=bool)
    offsets = np.asarray(times) - centres[find_nearest_indices(centres, times)]
    return np.asarray(np.abs(offsets) <= duration_s / 2)
