import pytest

from leemark.coastline.exposure import compute_exposure
from leemark.core.geometry import compute_angle_difference


@pytest.mark.parametrize(
    ("lat", "lon", "expected_bearing"),
    [
        pytest.param(50.8185, -0.145, 195, id="Brighton"),
        pytest.param(25.80, -80.124, 100, id="Miami Beach"),
        pytest.param(45.0, -1.203, 277, id="Lacanau, on a tile edge"),
        pytest.param(37.75, -122.511, 265, id="San Francisco"),
    ],
)
def test_straight_beach_faces_the_sea_with_about_half_the_compass_open(lat, lon, expected_bearing):
    bearing, arc = compute_exposure(lat, lon)

    assert compute_angle_difference(bearing, expected_bearing) <= 20
    assert 140 <= arc <= 200


def test_open_water_has_arc_360():
    assert compute_exposure(50.2, -1.0).exposure_arc_deg == 360


def test_tile_without_land_is_open_water():
    assert compute_exposure(46.0, -8.0).exposure_arc_deg == 360


def test_lulworth_cove_is_open_only_through_its_entrance():
    assert compute_exposure(50.6195, -2.2475).exposure_arc_deg <= 45


def test_position_behind_the_beach_takes_the_exposure_of_the_shore():
    bearing, _ = compute_exposure(50.828, -0.16)

    assert compute_angle_difference(bearing, 190) <= 20


def test_indian_river_lagoon_is_water():
    assert compute_exposure(28.1, -80.6).exposure_arc_deg > 0


@pytest.mark.parametrize(
    ("lat", "lon"),
    [
        pytest.param(52.5, -1.9, id="inland"),
        pytest.param(48.0, 2.0, id="inland, on a tile corner"),
        pytest.param(-33.86, 151.28, id="outside the regions"),
        pytest.param(90, 180, id="pole"),
    ],
)
def test_exposure_is_unknown_away_from_the_bundled_coast(lat, lon):
    assert compute_exposure(lat, lon) is None
