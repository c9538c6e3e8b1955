import pytest

from leemark.astronomy.moon_phase import compute_moon_phases
from tests.unix_time import HOUR_S, parse_unix_time


def test_phase_is_one_half_during_a_lunar_eclipse():
    phases = compute_moon_phases([parse_unix_time("2019-01-21T05:12Z")])

    assert phases == pytest.approx([0.5], abs=0.001)


def test_phase_wraps_at_a_solar_eclipse():
    eclipse = parse_unix_time("2024-04-08T18:18Z")

    phases = compute_moon_phases([eclipse - HOUR_S, eclipse + HOUR_S])

    assert phases == pytest.approx([0.9985, 0.0015], abs=0.001)
