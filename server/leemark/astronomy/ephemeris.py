"""Geocentric positions of the sun and moon: PyEphem samples, cached and linearly interpolated."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Literal

import ephem
import numpy as np
from numpy.typing import NDArray

from leemark.core.time_series import J2000_UNIX_S, SECONDS_PER_DAY

Body = Literal["Sun", "Moon"]

# Interpolation over this interval displaces the moon by at most 0.02 degrees.
SAMPLE_INTERVAL_S = 6 * 3600
UNIX_EPOCH = ephem.Date("1970/1/1")


@dataclass(frozen=True)
class Positions:
    """Apparent coordinates of date, in radians. Longitudes are unwrapped, so they are monotonic."""

    greenwich_hour_angles: NDArray[np.float64]
    declinations: NDArray[np.float64]
    parallaxes: NDArray[np.float64]
    ecliptic_longitudes: NDArray[np.float64]


def compute_positions(body: Body, times: NDArray[np.float64]) -> Positions:
    indices = np.arange(times.min() // SAMPLE_INTERVAL_S, times.max() // SAMPLE_INTERVAL_S + 2)
    samples = np.array([compute_sample(body, int(index)) for index in indices])
    samples[:, [0, 3]] = np.unwrap(samples[:, [0, 3]], axis=0)
    right_ascensions, declinations, parallaxes, longitudes = (
        np.interp(times, indices * SAMPLE_INTERVAL_S, column) for column in samples.T
    )
    j2000_days = (times - J2000_UNIX_S) / SECONDS_PER_DAY
    sidereal_angles = np.radians(280.46061837 + 360.98564736629 * j2000_days)
    return Positions(sidereal_angles - right_ascensions, declinations, parallaxes, longitudes)


@lru_cache(maxsize=8192)
def compute_sample(body: Body, index: int) -> tuple[float, float, float, float]:
    """Return right ascension, declination, horizontal parallax and ecliptic longitude."""
    date = ephem.Date(UNIX_EPOCH + index * SAMPLE_INTERVAL_S / SECONDS_PER_DAY)
    position = getattr(ephem, body)(date)
    ecliptic = ephem.Ecliptic(ephem.Equatorial(position.g_ra, position.g_dec, epoch=date))
    parallax = ephem.earth_radius / (position.earth_distance * ephem.meters_per_au)
    return float(position.g_ra), float(position.g_dec), parallax, float(ecliptic.lon)
