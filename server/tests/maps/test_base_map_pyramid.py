import numpy as np
import shapely

from leemark.maps.base_map import pyramid
from leemark.maps.tile_geometry import Tile

SETTLEMENT = (0.5001, 0.3001)


def list_tiles():
    """The land is a strip whose west coast passes the only settlement."""
    land = np.array([shapely.box(0.5001, 0.1, 0.7, 0.9)])
    bands = {50: np.array([shapely.box(0.1, 0.1, 0.5, 0.9)])}
    world = pyramid.TileContent(Tile(0, 0, 0), land, bands, np.empty(0, pyramid.PLACE_DTYPE))
    return list(pyramid.iterate_pyramid(world, np.array([SETTLEMENT])))


def get_leaf_at(x, y):
    (leaf,) = (
        content
        for content, is_leaf in list_tiles()
        if is_leaf and pyramid.contains_points(content.tile, x, y)
    )
    return leaf


def test_settled_coast_has_full_detail():
    assert get_leaf_at(*SETTLEMENT).tile.zoom == pyramid.SETTLED_COAST_ZOOM


def test_coast_far_from_settlements_is_coarse():
    assert get_leaf_at(0.5001, 0.8).tile.zoom == pyramid.WORLD_ZOOM


def test_coarse_depth_is_left_out_of_harbour_tiles():
    assert get_leaf_at(*SETTLEMENT).depth_bands == {}
