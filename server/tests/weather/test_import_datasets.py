"""Published model output, compared with the value that ecCodes itself finds at a grid point."""

from datetime import UTC, datetime, timedelta

import eccodes
import numpy as np
import pytest

from leemark.weather.grib.messages import iterate_handles, read_time
from leemark.weather.selectors import get_weather
from tests.weather.grib_files import import_paths

pytestmark = pytest.mark.django_db

KNOTS = 3600 / 1852
BISCAY = (46, -5)
GERMAN_BIGHT = (54.5, 7.5)
# File pattern: (position, {series name: (shortName, scale)}).
DATASETS = {
    "ecmwf_aifs_wave*": (BISCAY, {"swell_m": ("swh", 1)}),
    "ecmwf_cloud*": (BISCAY, {"cloud_pct": ("tcc", 100)}),
    "gfs_biscay*": (BISCAY, {"gust_kn": ("gust", KNOTS), "pressure_hpa": ("prmsl", 0.01)}),
    "gfs_grib1*": (BISCAY, {"pressure_hpa": ("msl", 0.01), "precip_mm": ("tp", 1 / 6)}),
    "gfs_prime*": ((43, 5), {"gust_kn": ("gust", KNOTS), "pressure_hpa": ("prmsl", 0.01)}),
    "gfswave*": (BISCAY, {"swell_m": ("swh", 1), "swell_period_s": ("perpw", 1)}),
    "icon*": (GERMAN_BIGHT, {"swell_m": ("swh", 1), "pressure_hpa": ("prmsl", 0.01)}),
}


def import_dataset(dataset_directory, pattern):
    (path,) = (dataset_directory / "grib").glob(pattern)
    import_paths(path)
    return path


def find_first_value(path, short_name, position):
    with path.open("rb") as file:
        for handle in iterate_handles(file):
            if eccodes.codes_get(handle, "shortName") == short_name:
                if eccodes.codes_get(handle, "edition") == 1:
                    # The file's increment is invalid (33.268), and ecCodes locates points with it.
                    eccodes.codes_set(handle, "jDirectionIncrementInDegrees", 0.5)
                (nearest,) = eccodes.codes_grib_find_nearest(handle, *position)
                return read_time(handle, "validity"), nearest.value
    raise LookupError(short_name)


@pytest.mark.parametrize("pattern", DATASETS)
def test_values_match_eccodes(dataset_directory, pattern):
    position, fields = DATASETS[pattern]
    path = import_dataset(dataset_directory, pattern)

    for name, (short_name, scale) in fields.items():
        valid_time, value = find_first_value(path, short_name, position)
        actual = getattr(get_weather(*position, valid_time, 1), name)[0]
        assert actual == pytest.approx(value * scale, abs=0.5 if name == "cloud_pct" else 0.06)


def test_wind_matches_eccodes(dataset_directory):
    path = import_dataset(dataset_directory, "gfs_channel*")
    valid_time, east = find_first_value(path, "10u", BISCAY)
    _, north = find_first_value(path, "10v", BISCAY)

    weather = get_weather(*BISCAY, valid_time, 1)

    assert weather.wind_kn[0] == pytest.approx(np.hypot(east, north) * KNOTS, abs=0.06)


def test_mislabelled_running_total_gives_hourly_rain_at_brest(dataset_directory):
    import_dataset(dataset_directory, "gfs_biscay*")

    weather = get_weather(48.38, -4.49, datetime(2025, 11, 29, 6, tzinfo=UTC), 385)

    assert 50 < weather.precip_mm.sum() < 200


def test_cuxhaven_has_waves_until_the_wave_model_ends(dataset_directory):
    import_dataset(dataset_directory, "icon*")
    last_wave_hour = datetime(2026, 6, 6, tzinfo=UTC) + timedelta(hours=78)

    weather = get_weather(53.87, 8.7, last_wave_hour, 2)

    for values in (weather.swell_m, weather.swell_period_s, weather.swell_dir_deg):
        assert np.isnan(values).tolist() == [False, True]


def test_ecmwf_gust_at_step_0_is_unknown(dataset_directory):
    import_dataset(dataset_directory, "ecmwf_gust*")

    assert np.isnan(get_weather(*BISCAY, datetime(2026, 10, 3, tzinfo=UTC), 1).gust_kn[0])
