from datetime import UTC, datetime, timedelta

import numpy as np
import pytest

from leemark.weather.retention import prune_store
from leemark.weather.selectors import get_active_cubes, get_weather
from tests.weather.factories import store_weather

pytestmark = pytest.mark.django_db

START = datetime(2026, 5, 1, tzinfo=UTC)
NEXT_RUN = START + timedelta(hours=6)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(START)


def read_wind(hour_count=1):
    return get_weather(48, -5, START, hour_count).wind_kn


@pytest.mark.parametrize(("day_count", "expected"), [(29, 10), (31, np.nan)])
def test_past_hours_are_kept_for_30_days(time_machine, day_count, expected):
    store_weather(start=START, wind_kn=[10])
    time_machine.shift(timedelta(days=day_count))

    prune_store()

    np.testing.assert_equal(read_wind()[0], expected)


def test_old_run_that_was_just_imported_is_kept(time_machine):
    time_machine.shift(timedelta(days=400))
    store_weather(start=START, run_time=START, wind_kn=[10])

    prune_store()

    assert read_wind()[0] == 10


def test_superseded_hours_are_removed_without_changing_a_value():
    store_weather(start=START, run_time=START, wind_kn=[10] * 24)
    store_weather(start=NEXT_RUN, run_time=NEXT_RUN, wind_kn=[20] * 24)

    prune_store()

    assert len(get_active_cubes().get(run_time=START).step_hours) == 7
    assert read_wind(30).tolist() == [10] * 6 + [20] * 24


def test_hours_beyond_a_shorter_new_run_are_kept():
    store_weather(start=START, run_time=START, wind_kn=[10] * 24)
    store_weather(start=NEXT_RUN, run_time=NEXT_RUN, wind_kn=[20] * 6)

    prune_store()

    assert read_wind(24).tolist() == [10] * 6 + [20] * 6 + [10] * 12


def test_file_of_a_replaced_cube_is_deleted_after_a_delay(time_machine):
    (replaced_cube,) = store_weather(start=START, wind_kn=[10])
    store_weather(start=START, wind_kn=[20])
    prune_store()
    assert replaced_cube.path.exists()

    time_machine.shift(timedelta(minutes=11))
    prune_store()

    assert not replaced_cube.path.exists()
