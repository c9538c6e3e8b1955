import os
import time

import numpy as np
import pytest

from leemark.weather.selectors import get_weather, get_weather_version
from leemark.weather.tasks import import_weather_files
from tests.weather.grib_files import CLOUD, GUST, RUN_TIME, encode_message

pytestmark = pytest.mark.django_db


@pytest.fixture
def write_file(settings, tmp_path):
    settings.WEATHER_IMPORT_DIR = tmp_path / "import"
    settings.WEATHER_IMPORT_DIR.mkdir()

    def write(name, content, age_seconds=60):
        path = settings.WEATHER_IMPORT_DIR / name
        path.write_bytes(content)
        os.utime(path, (time.time() - age_seconds,) * 2)

    return write


def read_cloud():
    return get_weather(48.5, -4.5, RUN_TIME, 1).cloud_pct[0]


def test_new_file_is_imported(write_file):
    write_file("gfs.t06z.pgrb2.0p25.f000", encode_message(CLOUD, 40))

    import_weather_files()

    assert read_cloud() == 40


def test_unchanged_file_is_not_imported_again(write_file):
    write_file("run.grib2", encode_message(CLOUD, 40))
    import_weather_files()
    version = get_weather_version()

    import_weather_files()

    assert get_weather_version() == version


def test_changed_file_is_imported_again(write_file):
    write_file("run.grib2", encode_message(CLOUD, 40), age_seconds=120)
    import_weather_files()
    write_file("run.grib2", encode_message(CLOUD, 70))

    import_weather_files()

    assert read_cloud() == 70


def test_file_being_copied_is_left_for_the_next_pass(write_file, time_machine):
    write_file("run.grib2", encode_message(CLOUD, 40), age_seconds=0)
    import_weather_files()
    assert np.isnan(read_cloud())

    time_machine.move_to(time.time() + 60)
    import_weather_files()

    assert read_cloud() == 40


def test_run_is_deferred_while_one_of_its_files_is_being_copied(write_file):
    write_file("f000", encode_message(CLOUD, 40))
    write_file("f003", encode_message(CLOUD, 50, step=3) + b"GRIB", age_seconds=0)

    import_weather_files()

    assert np.isnan(read_cloud())


@pytest.mark.parametrize(
    "content", [encode_message(GUST, 5)[:-9], encode_message(GUST, 900)], ids=["header", "values"]
)
def test_corrupt_file_is_logged_once_and_blocks_no_other(write_file, caplog, content):
    write_file("bad.grib2", content)
    write_file("good.grib2", encode_message(CLOUD, 40))

    import_weather_files()
    import_weather_files()

    assert read_cloud() == 40
    assert caplog.text.count("bad.grib2") == 1


@pytest.mark.parametrize("name", [".run.grib2.Xy12ab", "run.grib2.part"])
def test_temporary_file_is_ignored(write_file, name):
    write_file(name, encode_message(CLOUD, 40))

    import_weather_files()

    assert np.isnan(read_cloud())


def test_missing_directory_is_treated_as_empty(settings, tmp_path):
    settings.WEATHER_IMPORT_DIR = tmp_path / "absent"

    import_weather_files()

    assert np.isnan(read_cloud())
