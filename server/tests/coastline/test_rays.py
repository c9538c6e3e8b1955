import numpy as np
import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st

from leemark.coastline.rays import RAY_EAST, RAY_NORTH, find_open_arc, measure_ray_lengths


def create_ray_lengths(open_bearings):
    return np.where(np.isin(np.arange(0, 360, 5), open_bearings), np.inf, 1.0)


@settings(max_examples=30, deadline=None)
@given(seed=st.integers(0, 2**32))
def test_ray_lengths_match_shapely(seed):
    segments = np.random.default_rng(seed).uniform(-5, 5, (20, 4))
    shore = shapely.MultiLineString(list(segments.reshape(-1, 2, 2)))
    rays = [
        shapely.LineString([(0, 0), (10 * east, 10 * north)])
        for east, north in zip(RAY_EAST, RAY_NORTH, strict=True)
    ]
    expected = shapely.distance(shapely.Point(0, 0), shapely.intersection(rays, shore))

    assert measure_ray_lengths(segments) == pytest.approx(np.nan_to_num(expected, nan=np.inf))


@pytest.mark.parametrize(
    ("open_bearings", "expected"),
    [
        pytest.param(range(90, 275, 5), (180, 185), id="straight shore"),
        pytest.param([350, 355, 0, 5, 10], (0, 25), id="across north"),
        pytest.param([45], (45, 5), id="one open ray"),
        pytest.param([60, 120], (90, 65), id="island between two openings"),
        pytest.param(range(0, 360, 5), (0, 360), id="open water"),
    ],
)
def test_arc_is_the_smallest_that_contains_every_open_ray(open_bearings, expected):
    assert find_open_arc(create_ray_lengths(open_bearings)) == expected


def test_enclosed_position_has_arc_zero_and_faces_its_longest_ray():
    lengths = create_ray_lengths([])
    lengths[18] = 4.9

    assert find_open_arc(lengths) == (90, 0)
