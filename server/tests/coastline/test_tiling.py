import numpy as np
import pytest
import shapely

from leemark.coastline import tiling
from leemark.coastline.tile_archive import decode_polygons, encode_polygons


def test_encoding_preserves_islands_and_holes():
    lagoon = shapely.box(-4.75, 48.25, -4.625, 48.375)
    polygons = np.array([shapely.box(-5, 48, -4.5, 48.5) - lagoon, shapely.box(-4.25, 48, -4, 49)])

    assert shapely.equals(decode_polygons(encode_polygons(polygons)), polygons).all()


def test_island_across_a_meridian_is_split_between_two_tiles():
    tiles = dict(tiling.cut_into_tiles(np.array([shapely.box(-0.5, 50.25, 0.25, 50.75)])))

    areas = {key: shapely.area(polygons).sum() for key, polygons in tiles.items()}
    assert areas == pytest.approx({(-1, 50): 0.25, (0, 50): 0.125})
