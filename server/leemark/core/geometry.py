"""Spherical geometry on numpy arrays or scalars, in degrees."""

import math

import numpy as np
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)


def compute_distance_km(
    lat: ArrayLike, lon: ArrayLike, other_lat: ArrayLike, other_lon: ArrayLike
) -> NDArray[np.float64]:
    chord = convert_to_unit_vectors(lat, lon) - convert_to_unit_vectors(other_lat, other_lon)
    return convert_chord_to_km(np.linalg.norm(chord, axis=-1))


def convert_to_unit_vectors(lat: ArrayLike, lon: ArrayLike) -> NDArray[np.float64]:
    """Return points on the unit sphere, in which a k-d tree finds great-circle neighbours."""
    phi, theta = np.radians(lat), np.radians(lon)
    return np.stack(
        [np.cos(phi) * np.cos(theta), np.cos(phi) * np.sin(theta), np.sin(phi)], axis=-1
    )


def convert_chord_to_km(chord: ArrayLike) -> NDArray[np.float64]:
    half_angle = np.arcsin(np.minimum(np.asarray(chord) / 2, 1))
    return np.asarray(2 * EARTH_RADIUS_KM * half_angle, dtype=np.float64)


def compute_angle_difference(angle: ArrayLike, other_angle: ArrayLike) -> NDArray[np.float64]:
    """Return the smaller angle between two directions, from 0 to 180."""
    difference = np.subtract(angle, other_angle)
    # Rounding is several times faster than numpy's floating-point modulo.
    return np.asarray(np.abs(difference - 360 * np.rint(difference / 360)), np.float64)
