"""A graph whose edges never cross land, for distances by water."""

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.spatial import Delaunay

from leemark.coastline.extent import REGION_BOUNDS
from leemark.coastline.shore_points import Positions, PositionTree, sample_shore
from leemark.coastline.tile_archive import Geometries, list_tile_keys, read_polygons
from leemark.core.geometry import compute_distance_km

# The spacing of the nodes at sea in degrees, and the distance from an area up to which it applies.
SEA_GRIDS = [(0.03, 25), (0.15, 250)]
SHORE_NODE_RADIUS_KM = 20
MAX_EDGE_LENGTH_KM = 50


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
    return nodes[~find_land_contacts(shapely.points(nodes[:, ::-1]), land)]


def list_delaunay_edges(nodes: Positions) -> NDArray[np.int32]:
    lats, lons = np.radians(nodes.T)
    mercator = np.column_stack([lons, np.arcsinh(np.tan(lats))])
    pointers, neighbors = Delaunay(mercator).vertex_neighbor_vertices
    edges = np.column_stack([np.repeat(np.arange(len(nodes)), np.diff(pointers)), neighbors])
    return np.asarray(edges[edges[:, 0] < edges[:, 1]], dtype=np.int32)


def build_water_graph(areas: Positions, terminals: Positions) -> tuple[Positions, csr_array]:
    """Return the nodes, which include `terminals`, and the symmetric edge lengths in km."""
    land = np.concatenate([read_polygons(key) for key in list_tile_keys()])
    nodes = np.unique(np.vstack([terminals, list_nodes(PositionTree(areas), land)]), axis=0)
    edges = list_delaunay_edges(nodes)
    lengths_km = compute_distance_km(*nodes[edges[:, 0]].T, *nodes[edges[:, 1]].T)
    is_blocked = find_land_contacts(shapely.linestrings(nodes[edges][..., ::-1]), land)
    is_usable = ~is_blocked & (lengths_km <= MAX_EDGE_LENGTH_KM)
    graph = csr_array((lengths_km[is_usable], edges[is_usable].T), shape=(len(nodes), len(nodes)))
    return nodes, graph + graph.T
