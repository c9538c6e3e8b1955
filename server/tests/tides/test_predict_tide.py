from itertools import groupby

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from leemark.tides.coefficients import get_spring_range
from leemark.tides.prediction import predict_tide
from leemark.tides.stations import get_station, list_stations
from tests.tides import station_ids
from tests.unix_time import DAY_S, HOUR_S, parse_unix_time


def predict_days(station_id, first_date, day_count=1):
    start = parse_unix_time(f"{first_date}T00:00Z")
    return predict_tide(get_station(station_id), start, start + day_count * DAY_S)


def list_times(tide, step_s=600):
    return np.arange(tide.start, tide.end, step_s)


def list_stage_sequence(tide):
    return [str(stage) for stage, _ in groupby(tide.compute_stages(list_times(tide)))]


@pytest.mark.parametrize("station_id", [station_ids.BREST, station_ids.NONOPAPA_SUBORDINATE])
def test_curve_passes_through_the_extremes(station_id):
    tide = predict_days(station_id, "2027-03-01", 10)

    heights = tide.compute_heights(tide.extremes.times)

    assert heights == pytest.approx(tide.extremes.heights, abs=0.002)


def test_result_does_not_depend_on_the_interval():
    day = predict_days(station_ids.BREST, "2027-06-15")
    year = predict_days(station_ids.BREST, "2027-01-01", 365)
    times = list_times(day)

    assert day.compute_heights(times) == pytest.approx(year.compute_heights(times))
    assert (day.compute_stages(times) == year.compute_stages(times)).all()
    assert (day.compute_coefficients(times) == year.compute_coefficients(times)).all()


@settings(deadline=None, max_examples=200)
@given(station=st.sampled_from(list_stations()), day_index=st.integers(0, 47_000))
def test_any_station_has_alternating_extremes_and_ordered_stages(station, day_index):
    tide = predict_tide(station, day_index * DAY_S, (day_index + 3) * DAY_S)

    assert (np.diff(tide.extremes.times) > 0).all()
    assert (tide.extremes.is_high[1:] != tide.extremes.is_high[:-1]).all()
    assert (np.diff(tide.stages.start_times) >= 0).all()
    assert np.isin(tide.compute_coefficients(list_times(tide)), range(20, 121)).all()


def test_diurnal_station_has_days_with_two_extremes():
    tide = predict_days(station_ids.GALVESTON, "2027-01-01", 30)

    counts = np.bincount(((tide.extremes.times - tide.start) // DAY_S).astype(int))

    assert {2, 4} <= set(counts)


def test_stages_follow_the_tidal_cycle():
    tide = predict_days(station_ids.BREST, "2021-06-27")

    assert list_stage_sequence(tide)[:6] == ["low", "flood", "high", "ebb", "low", "flood"]


def test_sinusoidal_tide_has_a_high_stage_of_about_85_minutes():
    tide = predict_days(station_ids.BREST, "2021-06-27")
    high_water = tide.extremes.times[0]

    stages = tide.compute_stages(high_water + np.array([-55, -30, 30, 55]) * 60)

    assert stages.tolist() == ["flood", "high", "high", "ebb"]


def test_double_low_water_is_one_low_stage():
    tide = predict_days(station_ids.HOEK_VAN_HOLLAND, "2019-01-22", 2)

    assert (~tide.extremes.is_high).sum() >= 7
    assert list_stage_sequence(tide).count("low") <= 5
    assert list_stage_sequence(tide).count("flood") <= 5


def test_stand_during_the_rise_remains_flood():
    tide = predict_days(station_ids.PORTSMOUTH, "2026-08-31")
    low_water, high_water = tide.extremes.times[1:3]

    stages = tide.compute_stages(np.arange(low_water + HOUR_S, high_water - 1.5 * HOUR_S, 600))

    assert set(stages) == {"flood"}


def test_second_high_water_partway_through_the_fall_is_not_a_low_stage():
    tide = predict_days(station_ids.SWANAGE, "2027-05-19")

    assert list_stage_sequence(tide)[2:8] == ["flood", "high", "ebb", "high", "ebb", "low"]


def test_brest_coefficient_is_within_one_of_the_published_91():
    tide = predict_days(station_ids.BREST, "2021-06-27")

    assert tide.compute_coefficients(tide.extremes.times[0]) == pytest.approx(91, abs=1)


@pytest.mark.parametrize("station_id", [station_ids.BREST, station_ids.LIVERPOOL])
def test_coefficient_peaks_at_119_in_march_2015(station_id):
    tide = predict_days(station_id, "2015-03-15", 14)

    assert tide.compute_coefficients(tide.extremes.times).max() == 119


@pytest.mark.parametrize("station_id", [station_ids.BOSTON, station_ids.GALVESTON])
def test_local_coefficient_averages_95_at_springs(station_id):
    tide = predict_days(station_id, "2028-01-01", 24 * 14.75)

    cycles = tide.compute_coefficients(list_times(tide, HOUR_S)).reshape(24, -1)

    assert cycles.max(axis=1).mean() == pytest.approx(95, abs=9)


def test_spring_range_tells_a_large_tide_from_a_negligible_one():
    assert get_spring_range(get_station(station_ids.BREST)) == pytest.approx(6, abs=0.3)
    assert get_spring_range(get_station(station_ids.MARSEILLE)) < 0.3


@pytest.mark.parametrize(
    ("station_id", "first_date", "expected"),
    [
        (station_ids.BREST, "2015-03-21", {"slack", "moderate", "strong"}),
        (station_ids.BREST, "2015-03-29", {"slack", "moderate"}),
        (station_ids.MARSEILLE, "2015-03-21", {"slack"}),
    ],
    ids=["springs", "neaps", "negligible tide"],
)
def test_current_strength_depends_on_the_range(station_id, first_date, expected):
    tide = predict_days(station_id, first_date)

    assert set(tide.compute_current_strengths(list_times(tide))) == expected
