from datetime import timedelta

import numpy as np
import pytest
from numpy.testing import assert_array_equal

from leemark.weather.selectors import get_weather
from tests.weather import grib_files as grib
from tests.weather.grib_files import RUN_TIME, encode_message


def read_weather(hour_count=1):
    return get_weather(48.5, -4.5, RUN_TIME, hour_count)


@pytest.mark.parametrize(
    ("codes", "value", "name", "expected"),
    [
        (grib.GUST, 10, "gust_kn", 19.4),
        (grib.PRESSURE, 98_760, "pressure_hpa", 987.6),
        ((0, 3, 0, 101, 0), 101_320, "pressure_hpa", 1013.2),
        (grib.CLOUD, 75, "cloud_pct", 75),
        (grib.WAVE_HEIGHT, 2.35, "swell_m", 2.35),
        (grib.WAVE_PERIOD, 12.5, "swell_period_s", 12.5),
        (grib.WAVE_DIRECTION, 285, "swell_dir_deg", 285),
        (grib.WATER_TEMPERATURE, 287.65, "water_temp_c", 14.5),
    ],
)
def test_unit_is_converted(import_messages, codes, value, name, expected):
    import_messages(encode_message(codes, value))

    assert getattr(read_weather(), name)[0] == expected


def test_eastward_flow_is_a_westerly_wind(import_messages):
    import_messages(encode_message(grib.WIND_U, 10), encode_message(grib.WIND_V, 0))

    assert (read_weather().wind_kn[0], read_weather().wind_dir_deg[0]) == (19.4, 270)


def test_upper_air_wind_is_ignored(import_messages):
    import_messages(
        encode_message(grib.CLOUD, 0),
        encode_message((0, 2, 2, 103, 100), 30),
        encode_message((0, 2, 3, 103, 100), 30),
    )

    assert np.isnan(read_weather().wind_kn[0])


def test_current_reverses_through_slack(import_messages):
    import_messages(
        encode_message(grib.CURRENT_U, 1, step=0),
        encode_message(grib.CURRENT_V, 0, step=0),
        encode_message(grib.CURRENT_U, -1, step=2),
        encode_message(grib.CURRENT_V, 0, step=2),
    )

    assert read_weather(3).current_kn.tolist() == [1.94, 0, 1.94]


def test_zero_gust_field_is_unknown(import_messages):
    import_messages(encode_message(grib.GUST, 0), encode_message(grib.GUST, 10, step=1))

    assert_array_equal(read_weather(2).gust_kn, [np.nan, 19.4])


def test_water_temperature_comes_from_the_surface_of_sea_cells(import_messages):
    import_messages(
        encode_message(grib.SURFACE_TEMPERATURE, [285.15, 285.15, 300, 300, 300]),
        encode_message(grib.LAND, [0, 0, 1, 1, 1]),
    )

    assert read_weather().water_temp_c[0] == 12


def test_changing_step_spacing_is_interpolated(import_messages):
    import_messages(*[encode_message(grib.CLOUD, step * 10, step=step) for step in (0, 1, 4)])

    assert read_weather(5).cloud_pct.tolist() == [0, 10, 20, 30, 40]


def test_gap_of_a_day_is_not_interpolated(import_messages):
    import_messages(*[encode_message(grib.CLOUD, 50, step=step) for step in (0, 24)])

    assert np.isnan(read_weather(25).cloud_pct[1:24]).all()


def test_steps_of_one_run_are_merged_across_imports(import_messages):
    import_messages(encode_message(grib.CLOUD, 0, step=0))
    import_messages(encode_message(grib.CLOUD, 30, step=3))

    assert read_weather(4).cloud_pct.tolist() == [0, 10, 20, 30]


@pytest.mark.parametrize(
    "accumulations",
    [
        pytest.param([(0, 2, 2), (2, 4, 6), (4, 6, 0), (6, 8, 4)], id="per interval"),
        pytest.param([(0, 2, 2), (0, 4, 8), (0, 6, 8), (0, 8, 12)], id="since the run's start"),
        pytest.param([(0, 2, 2), (2, 4, 8), (4, 6, 8), (6, 8, 12)], id="mislabelled totals"),
        pytest.param([(0, 2, 2), (0, 4, 8), (0, 6, 8), (6, 8, 4), (0, 8, 12)], id="GFS buckets"),
    ],
)
def test_precipitation_is_an_hourly_rate(import_messages, accumulations):
    import_messages(
        *[
            encode_message(grib.PRECIPITATION, amount_mm, start_step=start, step=end)
            for start, end, amount_mm in accumulations
        ]
    )

    assert read_weather(9).precip_mm[1:].tolist() == [1, 1, 3, 3, 0, 0, 2, 2]


def test_steady_rain_is_not_taken_for_a_running_total(import_messages):
    import_messages(
        *[encode_message(grib.PRECIPITATION, 2, start_step=n, step=n + 1) for n in range(5)]
    )

    assert read_weather(6).precip_mm.tolist() == [2] * 6


def test_ecmwf_precipitation_is_in_metres(import_messages):
    import_messages(encode_message((0, 1, 193, 1, 0), 0.006, start_step=0, step=3, centre=98))

    assert get_weather(48.5, -4.5, RUN_TIME + timedelta(hours=3), 1).precip_mm[0] == 2
