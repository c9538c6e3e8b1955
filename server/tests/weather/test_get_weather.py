from datetime import UTC, datetime, timedelta

import numpy as np
import pytest
from numpy.testing import assert_array_equal

from leemark.weather.selectors import get_weather, get_weather_at_positions, get_weather_version
from tests.weather.factories import CALM_WEATHER, store_weather

pytestmark = pytest.mark.django_db

START = datetime(2026, 5, 1, tzinfo=UTC)
EARLIER_RUN = START - timedelta(hours=6)
BREST = (48.38, -4.49)


def test_empty_store_gives_unknown_weather():
    weather = get_weather(*BREST, START, 3)

    assert np.isnan(weather.wind_kn).all()
    assert (weather.run_time, weather.is_sample) == (None, False)


@pytest.mark.parametrize(("name", "expected"), [*CALM_WEATHER.items(), ("current_kn", 1.25)])
def test_stored_value_is_returned(name, expected):
    store_weather(start=START, hour_count=2, current_kn=1.25, **CALM_WEATHER)

    assert getattr(get_weather(*BREST, START, 2), name).tolist() == [expected, expected]


def test_hours_outside_the_run_are_unknown():
    store_weather(start=START, wind_kn=[10, 12])

    weather = get_weather(*BREST, START - timedelta(hours=1), 4)

    assert_array_equal(weather.wind_kn, [np.nan, 10, 12, np.nan])


def test_half_hour_is_interpolated():
    store_weather(start=START, pressure_hpa=[1010, 1011])

    assert get_weather(*BREST, START + timedelta(minutes=30), 1).pressure_hpa[0] == 1010.5


def test_veering_wind_keeps_its_speed_and_passes_through_north():
    store_weather(start=START, wind_kn=[20, 20], wind_dir_deg=[300, 60])

    weather = get_weather(*BREST, START + timedelta(minutes=30), 1)

    assert (weather.wind_kn[0], weather.wind_dir_deg[0]) == (20, 0)


def test_wave_direction_is_interpolated_as_a_vector():
    store_weather(start=START, swell_dir_deg=[350, 30])

    assert get_weather(*BREST, START + timedelta(minutes=30), 1).swell_dir_deg[0] == 10


def test_newest_run_wins_per_variable_and_hour_in_any_import_order():
    store_weather(start=START + timedelta(hours=1), run_time=START, wind_kn=[20])
    store_weather(start=START, run_time=EARLIER_RUN, wind_kn=[10] * 3, swell_m=[1] * 3)

    weather = get_weather(*BREST, START, 3)

    assert weather.wind_kn.tolist() == [10, 20, 10]
    assert weather.swell_m.tolist() == [1, 1, 1]


def test_run_time_is_that_of_the_wind():
    store_weather(start=START, run_time=EARLIER_RUN, wind_kn=[10])
    store_weather(start=START, run_time=START, cloud_pct=[50])

    assert get_weather(*BREST, START, 1).run_time == EARLIER_RUN


def test_run_time_ignores_a_newer_run_that_has_ended(time_machine):
    time_machine.move_to(START + timedelta(hours=2))
    store_weather(start=START, run_time=EARLIER_RUN, wind_kn=[10] * 6)
    store_weather(start=START, run_time=START, wind_kn=[20])

    assert get_weather(*BREST, START, 6).run_time == EARLIER_RUN


def test_each_position_gets_the_run_that_covers_it():
    store_weather(start=START, box=(-6, 47, -3, 50), wind_kn=[10])
    store_weather(start=START, box=(7, 53, 10, 56), wind_kn=[30])

    weather = get_weather_at_positions([48, 54, 40], [-4, 8, 0], START, 1)

    assert_array_equal(weather.wind_kn, [[10], [30], [np.nan]])


def test_no_positions_give_empty_arrays():
    store_weather(start=START, wind_kn=[10])

    assert get_weather_at_positions([], [], START, 24).wind_kn.shape == (0, 24)


def test_version_changes_with_the_store():
    store_weather(start=START, wind_kn=[10])
    previous_version = get_weather_version()

    store_weather(start=START, wind_kn=[11])

    assert get_weather_version() != previous_version


def test_missing_cube_file_is_logged_and_gives_unknown_weather(caplog):
    (stored_cube,) = store_weather(start=START, wind_kn=[10])
    stored_cube.path.unlink()

    assert np.isnan(get_weather(*BREST, START, 1).wind_kn[0])
    assert stored_cube.path.name in caplog.text
