import numpy as np
import pytest

from leemark.spots.shelter import (
    Aspect,
    SeaState,
    ShelterLevel,
    compute_exposure,
    compute_shelter,
)

FACING_WEST = Aspect(bearing_deg=270, arc_deg=120)
ENCLOSED = Aspect(bearing_deg=0, arc_deg=0)
OPEN_WATER = Aspect(bearing_deg=0, arc_deg=360)


def create_sea(wind_kn=5, wind_dir_deg=270, swell_m=0.2, swell_dir_deg=270):
    return SeaState(*map(np.float64, (wind_kn, wind_dir_deg, swell_m, swell_dir_deg)))


@pytest.mark.parametrize(
    ("direction_deg", "expected"), [(270, 1), (330, 0.5), (210, 0.5), (331, 0.15), (90, 0.15)]
)
def test_exposure_is_the_cosine_inside_the_arc_with_its_edges(direction_deg, expected):
    assert compute_exposure(FACING_WEST, direction_deg) == pytest.approx(expected)


@pytest.mark.parametrize("aspect", [Aspect(90, 270), Aspect(90, 200, is_afloat=True)])
def test_position_afloat_is_fully_exposed_inside_its_arc_only(aspect):
    assert compute_exposure(aspect, [0, 90, 190, 270]).tolist() == [1, 1, 1, 0.15]


def test_arc_can_span_north():
    assert compute_exposure(Aspect(350, 120), 50) == pytest.approx(0.5)


def test_no_direction_is_inside_or_near_an_enclosed_spot():
    assert not ENCLOSED.contains(np.arange(360), margin_deg=20).any()


def test_unknown_direction_counts_as_head_on():
    assert compute_exposure(FACING_WEST, np.nan) == 1


@pytest.mark.parametrize(
    ("bearing_deg", "expected"), [(270, ShelterLevel.RED), (90, ShelterLevel.GREEN)]
)
def test_25_kn_from_the_west(bearing_deg, expected):
    assert compute_shelter(Aspect(bearing_deg, 120), create_sea(wind_kn=25)).level == expected


@pytest.mark.parametrize(
    ("weather", "expected"),
    [
        ({"wind_kn": 11.9, "swell_m": 0.99}, ShelterLevel.GREEN),
        ({"wind_kn": 12}, ShelterLevel.AMBER),
        ({"swell_m": 1}, ShelterLevel.AMBER),
        ({"wind_kn": 20}, ShelterLevel.RED),
        ({"swell_m": 2}, ShelterLevel.RED),
    ],
)
def test_level_thresholds(weather, expected):
    assert compute_shelter(FACING_WEST, create_sea(**weather)).level == expected


def test_score_follows_the_larger_of_wind_and_swell():
    assert compute_shelter(FACING_WEST, create_sea(wind_kn=5, swell_m=1)).score == 60


def test_open_water_in_40_kn_is_red_from_every_direction():
    shelter = compute_shelter(OPEN_WATER, create_sea(wind_kn=40, wind_dir_deg=np.arange(360)))

    assert (shelter.level == ShelterLevel.RED).all()


@pytest.mark.parametrize(
    "weather",
    [
        {"wind_kn": 34, "wind_dir_deg": 90},
        {"wind_kn": 20, "wind_dir_deg": 355},
        {"swell_m": 2, "swell_dir_deg": 355},
    ],
)
def test_rough_raw_weather_is_amber_at_best_with_a_score_of_50(weather):
    shelter = compute_shelter(Aspect(270, 180), create_sea(**weather))

    assert (shelter.level, shelter.score) == (ShelterLevel.AMBER, 50)


@pytest.mark.parametrize("weather", [{"wind_kn": np.nan}, {"swell_m": np.nan}])
def test_unknown_weather_is_never_green(weather):
    shelter = compute_shelter(FACING_WEST, create_sea(**weather))

    assert shelter.level == ShelterLevel.UNKNOWN
    assert np.isnan(shelter.score)


def test_enclosed_spot_needs_no_swell_data():
    assert compute_shelter(ENCLOSED, create_sea(swell_m=np.nan)).level == ShelterLevel.GREEN


def test_spot_without_an_arc_has_no_level():
    assert compute_shelter(Aspect(np.nan, np.nan), create_sea()).level == ShelterLevel.UNKNOWN
