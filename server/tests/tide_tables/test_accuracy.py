from io import StringIO

import numpy as np
import pytest
from django.core.management import CommandError, call_command

from leemark.tide_tables.accuracy.comparison import Comparison, Event, parse_time, read_rows
from leemark.tide_tables.accuracy.references import (
    compare_current_table,
    compare_port_values,
    compare_tide_table,
)
from leemark.tide_tables.accuracy.sky_references import compare_sky_table
from leemark.tides.prediction import predict_tide
from leemark.tides.stations import get_station


@pytest.mark.parametrize(
    ("label", "max_time_error_min", "max_height_error_m"),
    [("NOAA reference", 1, 0.01), ("NOAA subordinate", 1, 0.01), ("Norway", 3, 0.02)],
)
def test_tides_match_the_published_table(
    dataset_directory, label, max_time_error_min, max_height_error_m
):
    comparison = compare_tide_table(dataset_directory, label)

    assert comparison.time_p95_min <= max_time_error_min
    assert comparison.value_p95 <= max_height_error_m
    assert comparison.missing_count + comparison.extra_count < len(comparison.value_errors) / 200


@pytest.mark.parametrize(
    ("port", "max_time_error_min", "max_height_error_m"),
    [("Brest", 5, 0.13), ("Liverpool", 7, 0.12), ("Portsmouth", 22, 0.12)],
)
def test_tides_match_the_published_port_values(port, max_time_error_min, max_height_error_m):
    comparison = compare_port_values(port)

    assert comparison.missing_count == 0
    assert np.abs(comparison.time_errors_min).max() <= max_time_error_min
    assert np.abs(comparison.value_errors).max() <= max_height_error_m


def test_hourly_heights_match_noaa_across_new_year(dataset_directory):
    for row in read_rows(dataset_directory / "tides" / "noaa_hourly.csv"):
        station, time = get_station(row["station_id"]), parse_time(row)

        height = predict_tide(station, time, time).compute_heights(time) - station.harmonics.mean

        assert height == pytest.approx(float(row["height_m"]), abs=0.01)


def test_currents_match_noaa(dataset_directory):
    comparison = compare_current_table(dataset_directory)

    assert comparison.time_p95_min <= 2
    assert comparison.value_p95 <= 0.05


def test_sun_and_moon_match_the_us_naval_observatory(dataset_directory):
    comparison = compare_sky_table(dataset_directory)

    assert comparison.time_p95_min <= 1
    assert (comparison.missing_count, comparison.extra_count) == (0, 0)


def test_comparison_counts_missing_and_extra_events():
    published = [Event(0, "high", 5), Event(20_000, "low", 1), Event(45_000, "high", 5)]
    predicted = [Event(60, "high", 5.5), Event(3000, "high", 5), Event(45_000, "high", 5)]
    comparison = Comparison()

    comparison.add_excerpt(published, predicted)

    assert comparison == Comparison([0, 1], [0, 0.5], missing_count=1, extra_count=1)


def test_report_names_a_missing_table(tmp_path):
    with pytest.raises(CommandError, match=r"noaa_reference_extremes\.csv"):
        call_command("report_tide_accuracy", tmp_path, stdout=StringIO())
