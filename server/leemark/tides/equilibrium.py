"""Astronomical arguments and nodal factors.

The formulas and their numbers are from Schureman, Manual of Harmonic Analysis and Prediction of
Tides (US Coast and Geodetic Survey Special Publication 98, 1958).
"""

import numpy as np

from leemark.core.time_series import J2000_UNIX_S, SECONDS_PER_DAY, Floats

SECONDS_PER_CENTURY = 36_525 * SECONDS_PER_DAY

# The Doodson arguments (tau, s, h, p, -N, p1) and a constant 90, in degrees: the value at J2000
# and the change per Julian century. tau is the hour angle of the mean sun plus h minus s.
ARGUMENTS_AT_J2000 = np.radians([62.1500, 218.3165, 280.4665, 83.3532, -125.0445, 282.9373, 90])
ARGUMENT_SPEEDS = (
    np.radians([12_703_732.8885, 481_267.8813, 36_000.7698, 4069.0137, 1934.1363, 1.7195, 0])
    / SECONDS_PER_CENTURY
)

OBLIQUITY = np.radians(23.452)
LUNAR_INCLINATION = np.radians(5.145)

NODAL_FAMILIES = ("MM", "MF", "O1", "J1", "OO1", "K1", "M1", "NO1", "M2", "L2", "K2", "ETA2", "M3")


def compute_arguments(times: Floats) -> Floats:
    """Return the Doodson arguments in radians, one row per time."""
    return np.asarray(ARGUMENTS_AT_J2000 + np.outer(times - J2000_UNIX_S, ARGUMENT_SPEEDS))


def compute_nodal_corrections(times: Floats) -> tuple[Floats, Floats]:
    """Return the factors f and the angles u: one row per time, one column per `NODAL_FAMILIES`."""
    arguments = compute_arguments(times)
    perigee, node = arguments[:, 3], -arguments[:, 4]
    inclination, nu, xi = compute_lunar_orbit(node)
    sin_i, sin_2i = np.sin(inclination), np.sin(2 * inclination)
    sin2_half, cos2_half = np.sin(inclination / 2) ** 2, np.cos(inclination / 2) ** 2
    perigee_term = np.exp(2j * (perigee - xi))

    o1 = sin_i * cos2_half / 0.3800 * np.exp(1j * (2 * xi - nu))  # 75
    j1 = sin_2i / 0.7214 * np.exp(-1j * nu)  # 76
    m2 = cos2_half**2 / 0.9154 * np.exp(2j * (xi - nu))  # 78
    m1_elliptic_terms = 1.5 * np.cos(inclination) / cos2_half + 0.5 / perigee_term  # 194-197
    corrections = {
        "MM": (2 / 3 - sin_i**2) / 0.5021,  # 73
        "MF": sin_i**2 / 0.1578 * np.exp(-2j * xi),  # 74
        "O1": o1,
        "J1": j1,
        "OO1": sin_i * sin2_half / 0.0164 * np.exp(-1j * (2 * xi + nu)),  # 77
        "K1": 0.9468 * (sin_2i * np.exp(-1j * nu) + 0.3347),  # 224, 227
        "M1": np.abs(o1) * np.exp(-1j * nu) * m1_elliptic_terms,  # 207
        "NO1": j1 * (1 + 0.36 / perigee_term),  # M1, normalised to its larger term
        "M2": m2,
        "L2": m2 * (1 - 6 * sin2_half / cos2_half * perigee_term),  # 213-215
        "K2": 4.3640 * (sin_i**2 * np.exp(-2j * nu) + 0.0727),  # 232, 235
        "ETA2": sin_i**2 / 0.1565 * np.exp(-2j * nu),  # 79
        "M3": cos2_half**3 / 0.8758 * np.exp(3j * (xi - nu)),  # 149
    }
    columns = np.array([corrections[family] for family in NODAL_FAMILIES]).T
    return np.abs(columns), np.angle(columns)


def compute_lunar_orbit(node: Floats) -> tuple[Floats, Floats, Floats]:
    """Return Schureman's I, nu and xi for `node`, the longitude of the moon's ascending node."""
    inclination = np.arccos(
        np.cos(OBLIQUITY) * np.cos(LUNAR_INCLINATION)
        - np.sin(OBLIQUITY) * np.sin(LUNAR_INCLINATION) * np.cos(node)
    )
    nu = np.arcsin(np.sin(LUNAR_INCLINATION) * np.sin(node) / np.sin(inclination))
    arc_from_equator = np.arctan2(
        np.sin(OBLIQUITY) * np.sin(node) / np.sin(inclination),
        np.cos(node) * np.cos(nu) + np.sin(node) * np.sin(nu) * np.cos(OBLIQUITY),
    )
    return inclination, nu, node - arc_from_equator
