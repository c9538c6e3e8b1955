import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.astronomy.ephemeris import compute_positions


def compute_moon_phases(times: ArrayLike) -> NDArray[np.float64]:
    """Return the fraction of the lunation at Unix `times`: 0 is new moon and 0.5 is full moon."""
    instants = np.asarray(times, dtype=np.float64)
    moon, sun = compute_positions("Moon", instants), compute_positions("Sun", instants)
    return (moon.ecliptic_longitudes - sun.ecliptic_longitudes) / (2 * np.pi) % 1
