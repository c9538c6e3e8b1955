"""Edges along the shoreline, which connect the nodes in channels too narrow for straight edges."""

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.spatial import KDTree

from leemark.coastline.shore_points import Positions
from leemark.coastline.tile_archive import TileKey, list_tile_keys, read_polygons
from leemark.core.geometry import KM_PER_DEGREE

VERTEX_SPACING_DEG = 0.0005
MAX_SHORE_DISTANCE_KM = 0.3

# Pairs of node indices, and the length of each pair in km.
Edges = tuple[NDArray[np.intp], NDArray[np.float64]]


def list_tile_shore_edges(key: TileKey, nodes: Positions) -> Edges:
    """Join each node that is near the shore to the next one along the same stretch of shore."""
    rings = shapely.segmentize(shapely.get_rings(read_polygons(key)), VERTEX_SPACING_DEG)
    vertices, ring_indices = shapely.get_coordinates(rings, return_index=True)
    # A stretch ends with its ring, or where the ring runs along the edge of the tile.
    is_on_border = (vertices % 1 == 0).any(axis=1)
    is_stretch_start = (np.diff(ring_indices) != 0) | (is_on_border[1:] & is_on_border[:-1])
    stretches = np.append(0, np.cumsum(is_stretch_start))
    scale = KM_PER_DEGREE * np.array([np.cos(np.radians(key.south + 0.5)), 1])
    measures_km = np.append(0, np.cumsum(np.linalg.norm(np.diff(vertices * scale, axis=0), axis=1)))

    tree = KDTree(vertices * scale, balanced_tree=False)
    gaps_km, nearest = tree.query(
        nodes[:, ::-1] * scale, distance_upper_bound=MAX_SHORE_DISTANCE_KM
    )
    order = np.argsort(nearest, kind="stable")[: np.count_nonzero(np.isfinite(gaps_km))]
    pairs = np.column_stack([order[:-1], order[1:]])
    pairs = pairs[np.diff(stretches[nearest[order]]) == 0]
    return pairs, np.diff(measures_km[nearest[pairs]])[:, 0] + gaps_km[pairs].sum(axis=1)


def list_shore_edges(nodes: Positions) -> Edges:
    souths, wests = np.floor(nodes).T
    all_pairs, all_lengths_km = [], []
    for key in list_tile_keys():
        indices = np.flatnonzero((wests == key.west) & (souths == key.south))
        if len(indices) > 1:
            pairs, lengths_km = list_tile_shore_edges(key, nodes[indices])
            all_pairs.append(indices[pairs])
            all_lengths_km.append(lengths_km)
    return np.vstack(all_pairs), np.concatenate(all_lengths_km)
