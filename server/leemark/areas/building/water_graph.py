"""A graph whose edges never cross land, for distances by water."""

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.spatial import Delaunay

from leemark.areas.building.shore_edges import Edges, list_shore_edges
from leemark.coastline.extent import REGION_BOUNDS
from leemark.coastline.shore_points import Positions, PositionTree, sample_shore
from leemark.coastline.tile_archive import Geometries, list_tile_keys, read_polygons
from leemark.core.geometry import compute_distance_km

# The spacing of the nodes at sea in degrees, and the distance from an area up to which it applies.
SEA_GRIDS = [(0.03, 25), (0.15, 250)]
SHORE_NODE_RADIUS_KM = 20
MAX_EDGE_LENGTH_KM = 50
# Inlets that the coastline closes, each as a position in the lagoon and one at sea.
MISSING_INLETS = {
    "Venice, Lido": [(45.41, 12.34), (45.40, 12.41)],
    "Venice, Lido to Murano": [(45.465, 12.335), (45.40, 12.41)],
    "Venice, Malamocco": [(45.335, 12.29), (45.33, 12.36)],
}


def find_land_contacts(geometries: Geometries, land: Geometries) -> NDArray[np.bool_]:
    _, indices = shapely.STRtree(geometries).query(land, predicate="intersects")
    return np.isin(np.arange(len(geometries)), indices)


def list_nodes(areas: PositionTree, land: Geometries) -> Positions:
    parts = [
        sample_shore(
            areas,
            radius_km=SHORE_NODE_RADIUS_KM,
            rows_per_degree=200,
            offshore_km=0.06,
            min_island_km2=0.2,
        )
    ]
    for step, radius_km in SEA_GRIDS:
        for west, south, east, north in REGION_BOUNDS:
            grid = np.meshgrid(np.arange(south, north, step), np.arange(west, east, step))
            parts.append(areas.select_within(np.stack(grid, axis=-1).reshape(-1, 2), radius_km))
    nodes = np.unique(np.vstack(parts).round(5), axis=0)
    return nodes[~find_land_contacts(np.asarray(shapely.points(nodes[:, ::-1])), land)]


def list_straight_edges(nodes: Positions, land: Geometries) -> Edges:
    """Return the edges of the nodes' Delaunay triangulation that are clear of land."""
    lats, lons = np.radians(nodes.T)
    mercator = np.column_stack([lons, np.arcsinh(np.tan(lats))])
    pointers, neighbors = Delaunay(mercator).vertex_neighbor_vertices
    pairs = np.column_stack([np.repeat(np.arange(len(nodes)), np.diff(pointers)), neighbors])
    pairs = pairs[pairs[:, 0] < pairs[:, 1]]
    lengths_km = compute_distance_km(*nodes[pairs[:, 0]].T, *nodes[pairs[:, 1]].T)
    lines = np.asarray(shapely.linestrings(nodes[pairs][..., ::-1]))
    is_usable = ~find_land_contacts(lines, land) & (lengths_km <= MAX_EDGE_LENGTH_KM)
    return pairs[is_usable], lengths_km[is_usable]


def list_inlet_edges(nodes: Positions) -> Edges:
    ends = np.array(list(MISSING_INLETS.values()))
    pairs = PositionTree(nodes).find_nearest(ends.reshape(-1, 2))[1].reshape(-1, 2)
    return pairs, compute_distance_km(*ends[:, 0].T, *ends[:, 1].T)


def convert_to_matrix(edges: Edges, node_count: int) -> csr_array:
    pairs, lengths_km = edges
    matrix = csr_array((lengths_km, pairs.T), shape=(node_count, node_count))
    return matrix.maximum(matrix.T)


def build_water_graph(areas: Positions, terminals: Positions) -> tuple[Positions, csr_array]:
    """Return the nodes, which include `terminals`, and the symmetric edge lengths in km."""
    land = np.concatenate([read_polygons(key) for key in list_tile_keys()])
    nodes = np.unique(np.vstack([terminals, list_nodes(PositionTree(areas), land)]), axis=0)
    straight = convert_to_matrix(list_straight_edges(nodes, land), len(nodes))
    along_shore = convert_to_matrix(list_shore_edges(nodes), len(nodes))
    inlets = convert_to_matrix(list_inlet_edges(nodes), len(nodes))
    return nodes, straight + inlets + (along_shore - along_shore.multiply(straight > 0))
