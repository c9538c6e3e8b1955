import numpy as np
import pytest

from tests.forecasts.synthetic import (
    BOAT,
    ENCLOSED,
    OFFSHORE_DEG,
    SHORE,
    create_hourly,
    score_day,
)


def get_noon_limit(position, weather):
    limits = score_day(position, **weather).limits
    limit = limits.table[limits.indices[0, 12]]
    return limit.cause, limit.max_score


@pytest.mark.parametrize(
    ("weather", "expected"),
    [
        ({"wind_kn": 19.9, "swell_m": 1.99, "gust_kn": 40.9}, (None, 100)),
        ({"wind_kn": 27.9, "wind_dir_deg": OFFSHORE_DEG}, (None, 100)),
        ({"wind_kn": 28, "wind_dir_deg": OFFSHORE_DEG}, ("strong_wind", 64)),
        ({"wind_kn": 20}, ("onshore_wind", 64)),
        ({"wind_kn": 20, "wind_dir_deg": np.nan}, ("onshore_wind", 64)),
        ({"swell_m": 2}, ("heavy_swell", 64)),
        ({"swell_m": 1.5, "swell_period_s": 12}, ("long_period_swell", 64)),
        ({"swell_m": 1.5, "swell_period_s": np.nan}, ("long_period_swell", 64)),
        ({"wind_kn": 34, "wind_dir_deg": OFFSHORE_DEG}, ("gale", 44)),
        ({"gust_kn": 41}, ("strong_gusts", 44)),
        ({"swell_m": 3, "swell_dir_deg": 350}, ("heavy_swell", 44)),
        ({"swell_m": 3, "swell_dir_deg": 351}, (None, 100)),
        ({"wind_kn": np.nan}, ("tides_only", 64)),
        ({"swell_m": np.nan}, ("no_wave_data", 64)),
    ],
)
def test_shore_limits(weather, expected):
    assert get_noon_limit(SHORE, weather) == expected


@pytest.mark.parametrize(
    ("weather", "expected"),
    [
        ({"wind_kn": 15.9, "swell_m": 1.49, "gust_kn": 27.9}, (None, 100)),
        ({"wind_kn": 16, "wind_dir_deg": OFFSHORE_DEG}, ("boat_wind", 64)),
        ({"swell_m": 1.5}, ("boat_waves", 64)),
        ({"wind_kn": 22}, ("boat_wind", 44)),
        ({"gust_kn": 28}, ("strong_gusts", 44)),
        ({"swell_m": 2, "swell_dir_deg": OFFSHORE_DEG}, ("boat_waves", 44)),
        ({"swell_m": np.nan}, ("no_wave_data", 64)),
    ],
)
def test_boat_limits(weather, expected):
    assert get_noon_limit(BOAT, weather) == expected


@pytest.mark.parametrize("swell_m", [5, np.nan])
def test_swell_does_not_limit_an_enclosed_shore(swell_m):
    assert get_noon_limit(ENCLOSED, {"swell_m": swell_m}) == (None, 100)


def test_gale_limits_its_own_hour_and_the_two_before():
    scores = score_day(wind_kn=create_hourly(5, {12: 34}), wind_dir_deg=OFFSHORE_DEG)

    assert scores.hourly[0, 9:14].tolist() == [81, 44, 44, 44, 81]
