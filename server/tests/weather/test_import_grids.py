import numpy as np
import pytest

from leemark.weather.selectors import get_weather
from tests.weather.grib_files import CLOUD, RUN_TIME, WAVE_HEIGHT, encode_message

NAN = np.nan
REGIONS = {
    "Azores": (39.5, -31.1),
    "Canaries": (27.7, -18),
    "Iceland": (66.1, -23.1),
    "Svalbard": (78.2, 15.6),
    "Cyprus": (35, 34),
    "Greenwich": (51.5, -0.1),
    "Attu": (52.8, 173.2),
    "Adak": (51.9, -179.9),
    "Hawaii": (19.7, -155.1),
    "Puerto Rico": (18, -66.6),
    "Alert": (82.5, -62.3),
}


def read_cloud(lat, lon):
    return get_weather(lat, lon, RUN_TIME, 1).cloud_pct[0]


@pytest.mark.parametrize(
    ("values", "grid_keys"),
    [
        pytest.param([[80, 100], [0, 20]], {"lats": (49, 48)}, id="southwards"),
        pytest.param([[0, 20], [80, 100]], {"lats": (48, 49)}, id="northwards"),
        pytest.param(
            [[100, 80], [20, 0]], {"lons": (356, 355), "iScansNegatively": 1}, id="westwards"
        ),
        pytest.param([[80, 0], [100, 20]], {"jPointsAreConsecutive": 1}, id="by column"),
    ],
)
def test_scan_order_gives_the_same_bilinear_value(import_messages, values, grid_keys):
    import_messages(encode_message(CLOUD, values, shape=(2, 2), **grid_keys))

    assert read_cloud(48.25, -4.25) == 35


def test_grid_across_the_prime_meridian(import_messages):
    import_messages(encode_message(CLOUD, [0, 10, 20, 30, 40], lons=(350, 10)))

    assert [read_cloud(48.5, -5), read_cloud(48.5, 7.5)] == [10, 35]


@pytest.mark.parametrize("first_lon", [0, 180])
def test_global_grid_covers_every_region(import_messages, first_lon):
    def compute_cloud(lat, lon):
        return 50 + 25 * np.sin(np.radians(lon)) + lat / 4

    values = compute_cloud(np.arange(90, -91, -1)[:, None], first_lon + np.arange(360))
    lons = (first_lon, (first_lon + 359) % 360)
    import_messages(encode_message(CLOUD, values, lats=(90, -90), lons=lons, shape=(181, 360)))

    expected = {name: compute_cloud(*position) for name, position in REGIONS.items()}
    actual = {name: read_cloud(*position) for name, position in REGIONS.items()}
    assert actual == pytest.approx(expected, abs=0.6)


@pytest.mark.parametrize(
    ("lon", "expected"),
    [
        pytest.param(-4.95, 1, id="at sea"),
        pytest.param(-4.2, 2, id="41 km inland"),
        pytest.param(-4.0, NAN, id="55 km inland"),
    ],
)
def test_waves_come_from_the_nearest_sea_cell_within_50_km(import_messages, lon, expected):
    import_messages(encode_message(WAVE_HEIGHT, [1, 2, NAN, NAN, NAN]))

    np.testing.assert_equal(get_weather(48.5, lon, RUN_TIME, 1).swell_m[0], expected)


def test_each_side_of_a_peninsula_gets_its_own_sea(import_messages):
    import_messages(encode_message(WAVE_HEIGHT, [4, 4, NAN, 1, 1]))

    assert [get_weather(48.5, lon, RUN_TIME, 1).swell_m[0] for lon in (-4.55, -4.45)] == [4, 1]


def test_grid_without_sea_gives_unknown_waves(import_messages):
    import_messages(encode_message(WAVE_HEIGHT, NAN))

    assert np.isnan(get_weather(48.5, -4.5, RUN_TIME, 1).swell_m[0])
