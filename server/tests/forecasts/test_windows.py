import numpy as np
import pytest

from leemark.forecasts.reasons import explain_window
from leemark.forecasts.scoring import compute_scores
from leemark.forecasts.windows import classify_score, find_best_windows, find_eligible_samples
from tests.forecasts.synthetic import OFFSHORE_DEG, SHORE, create_conditions, create_hourly


def find_window(conditions, fishes_at_night=False):
    is_eligible = find_eligible_samples(conditions, fishes_at_night=fishes_at_night)
    scores = compute_scores(conditions, [SHORE])
    return find_best_windows(conditions, scores, conditions.days[0], is_eligible)[0]


def format_window(window):
    return f"{window.start:%H:%M}-{window.end:%H:%M}"


def create_stages(*flood_hours):
    return create_hourly("low", dict.fromkeys(flood_hours, "flood"))


@pytest.mark.parametrize(
    ("score", "expected"), [(65, "go"), (64, "marginal"), (45, "marginal"), (44, "no")]
)
def test_result_thresholds(score, expected):
    assert classify_score(score) == expected


def test_day_score_is_the_highest_minimum_of_two_consecutive_hours():
    coefficients = create_hourly(30, {5: 110, 14: 70, 15: 62})

    assert find_window(create_conditions(coefficient=coefficients)).score == 35 + 14 + 11


def test_window_edges_are_refined_to_ten_minutes():
    stages = np.full(24 * 6, "low", dtype="U5")
    stages[6 * 6 + 4 : 9 * 6 + 1] = "flood"

    window = find_window(create_conditions(stage=stages.reshape(24, 6)))

    assert format_window(window) == "06:40-09:10"


def test_window_lasts_at_least_two_hours():
    stages = np.full(24 * 6, "low", dtype="U5")
    stages[7 * 6 : 8 * 6 + 1] = "flood"

    window = find_window(create_conditions(stage=stages.reshape(24, 6)))

    assert format_window(window) == "07:00-09:00"


def test_tie_goes_to_dusk():
    conditions = create_conditions(
        stage=create_stages(11, 12, 19, 20), sun_altitude_deg=create_hourly(30, {19: 2, 20: -5})
    )

    assert format_window(find_window(conditions)) == "19:00-21:00"


@pytest.mark.parametrize(("fishes_at_night", "expected"), [(False, "marginal"), (True, "go")])
def test_night_hours_count_only_for_night_anglers(fishes_at_night, expected):
    conditions = create_conditions(
        stage=create_stages(1, 2), sun_altitude_deg=create_hourly(30, {1: -12, 2: -12})
    )

    assert find_window(conditions, fishes_at_night).result == expected


def test_all_hours_are_eligible_with_fewer_than_two_of_light():
    conditions = create_conditions(
        stage=create_stages(1, 2), sun_altitude_deg=create_hourly(-20, {12: -11})
    )

    assert format_window(find_window(conditions)) == "01:00-03:00"


def test_window_ends_two_hours_before_a_gale():
    conditions = create_conditions(wind_kn=create_hourly(5, {12: 40}), wind_dir_deg=OFFSHORE_DEG)

    assert format_window(find_window(conditions)) == "00:00-10:00"


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({}, "good_conditions"),
        ({"wind_kn": 19}, "wind"),
        ({"swell_m": 1.9}, "swell"),
        ({"coefficient": 40}, "weak_tides"),
        ({"stage": "high"}, "slack_water"),
        ({"spring_range_m": 0.2}, "poor_light"),
        ({"wind_kn": 26}, "onshore_wind"),
        ({"wind_kn": np.nan}, "tides_only"),
        ({"swell_m": np.nan}, "no_wave_data"),
        ({"swell_m": np.nan, "coefficient": 30, "stage": "ebb"}, "weak_tides"),
    ],
)
def test_reason_names_the_main_cause(values, expected):
    conditions = create_conditions(**values)
    scores = compute_scores(conditions, [SHORE])

    reason = explain_window(conditions, scores, conditions.days[0], find_window(conditions))

    assert reason.code == expected
