import numpy as np
import pytest

from leemark.forecasts.scoring import compute_scores
from tests.forecasts.synthetic import (
    BOAT,
    ENCLOSED,
    OFFSHORE_DEG,
    SHORE,
    create_conditions,
    score_day,
)

NOON = (0, 12)


@pytest.mark.parametrize(
    ("term", "values", "expected"),
    [
        ("tideStage", {"stage": "flood"}, 35),
        ("tideStage", {"stage": "ebb"}, 29.75),
        ("tideStage", {"stage": "high"}, 10.5),
        ("tideStage", {"stage": "low"}, 10.5),
        ("coefficient", {"coefficient": 25}, 0),
        ("coefficient", {"coefficient": 70}, 17.5),
        ("coefficient", {"coefficient": 120}, 35),
        ("solunar", {"solunar": "major"}, 10),
        ("solunar", {"solunar": "minor"}, 6),
        ("solunar", {"solunar": "none"}, 0),
        ("wind", {"wind_kn": 10}, 0),
        ("wind", {"wind_kn": 20}, -25),
        ("wind", {"wind_kn": 28}, -50),
        ("swell", {"swell_m": 0.8}, 0),
        ("swell", {"swell_m": 2}, -20),
        ("swell", {"swell_m": 3}, -40),
    ],
)
def test_points_of_each_term(term, values, expected):
    assert score_day(**values).points[term][NOON] == pytest.approx(expected)


@pytest.mark.parametrize(
    ("change_hpa", "expected"), [(-5, 6), (-4, 6), (-2, 20), (-0.7, 20), (0, 11), (1.5, 6)]
)
def test_pressure_points_follow_the_change_over_three_hours(change_hpa, expected):
    scores = score_day(pressure_hpa=1030 + np.arange(24) * change_hpa / 3)

    assert scores.points["pressure"][NOON] == pytest.approx(expected)


def test_score_is_the_sum_of_the_terms():
    assert score_day(solunar="major", wind_kn=14).hourly[NOON] == 35 + 35 + 11 + 10 - 10


def test_score_is_not_negative():
    assert score_day(stage="low", coefficient=20, wind_kn=30).hourly[NOON] == 0


@pytest.mark.parametrize(("is_near_sunrise", "expected"), [(True, 56), (False, 31.5)])
def test_light_takes_the_tide_points_where_the_range_is_negligible(is_near_sunrise, expected):
    points = score_day(spring_range_m=0.2, is_near_sunrise=is_near_sunrise).points

    assert points["light"][NOON] == pytest.approx(expected)
    assert points["tideStage"][NOON] == points["coefficient"][NOON] == 0


def test_tide_and_light_blend_between_small_and_large_ranges():
    points = score_day(spring_range_m=0.65).points

    assert points["tideStage"][NOON] == pytest.approx(17.5)
    assert points["light"][NOON] == pytest.approx(15.75)


def test_offshore_wind_costs_points_only_in_a_boat():
    conditions = create_conditions(wind_kn=14, wind_dir_deg=OFFSHORE_DEG)

    scores = compute_scores(conditions, [SHORE, ENCLOSED, BOAT])

    assert scores.hourly[:, 12].tolist() == [81, 81, 71]
