"""Ranks the tide stations of each shore by their distance by water."""

import math
from typing import TypedDict

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, dijkstra
from tqdm import tqdm

from leemark.areas.building.water_graph import build_water_graph
from leemark.coastline.exposure import find_ray_origin
from leemark.coastline.extent import has_coastline_data
from leemark.coastline.segments import KM_PER_DEGREE
from leemark.coastline.shore_points import Positions, PositionTree
from leemark.core.geometry import compute_distance_km
from leemark.tides.stations import list_stations

MAX_ROUTE_KM = 600
STATION_COUNT = 4
MAX_ALTERNATIVE_DETOUR_KM = 60
# A station that is off the graph may be up a creek or behind a barrier, with a different tide.
OFF_GRAPH_PENALTY_FACTOR = 20
MAX_OFF_GRAPH_KM = 2
# A smaller component is a dock or a channel that is narrower than the graph can follow.
MIN_COMPONENT_NODE_COUNT = 150


class StationRoute(TypedDict):
    id: str
    distance_km: float


def move_offshore(lat: float, lon: float) -> tuple[float, float]:
    origin = find_ray_origin(lat, lon)
    east, north = (0, 0) if origin is None else origin / KM_PER_DEGREE
    return lat + north, lon + east / math.cos(math.radians(lat))


def snap_to_graph(nodes: Positions, graph: csr_array, positions: Positions) -> NDArray[np.intp]:
    """Return the index of the nearest node of a large component."""
    _, labels = connected_components(graph, directed=False)
    connected_indices = np.flatnonzero(np.bincount(labels)[labels] >= MIN_COMPONENT_NODE_COUNT)
    _, indices = PositionTree(nodes[connected_indices]).find_nearest(positions)
    return connected_indices[indices]


def rank_tide_stations(shores: Positions) -> list[list[StationRoute]]:
    """Return up to `STATION_COUNT` stations for each shore, the best first."""
    stations = [s for s in list_stations() if has_coastline_data(s.lat, s.lon)]
    stations.sort(key=lambda station: (math.floor(station.lat), station.lon, station.id))
    station_positions = np.array([(station.lat, station.lon) for station in stations])
    positions = np.vstack([shores, station_positions])
    terminals = np.array([move_offshore(lat, lon) for lat, lon in positions.tolist()]).round(5)
    nodes, graph = build_water_graph(shores, terminals)
    node_indices = snap_to_graph(nodes, graph, terminals)
    shore_nodes, station_nodes = np.split(node_indices, [len(shores)])
    gaps_km = compute_distance_km(*positions.T, *nodes[node_indices].T)
    shore_gaps_km, station_gaps_km = np.split(gaps_km, [len(shores)])

    routes_km = np.full((len(shores), len(stations)), np.inf, dtype=np.float32)
    for index in tqdm(np.flatnonzero(station_gaps_km <= MAX_OFF_GRAPH_KM), disable=None):
        distances_km = dijkstra(graph, indices=station_nodes[index], limit=MAX_ROUTE_KM)
        routes_km[:, index] = distances_km[shore_nodes] + shore_gaps_km + station_gaps_km[index]

    rankings = []
    for shore_routes_km in routes_km:
        costs = shore_routes_km + station_gaps_km * OFF_GRAPH_PENALTY_FACTOR
        indices = np.argsort(costs, kind="stable")[:STATION_COUNT]
        rankings.append(
            [
                StationRoute(id=stations[i].id, distance_km=round(float(shore_routes_km[i]), 1))
                for i in indices
                if costs[i] < costs[indices[0]] + MAX_ALTERNATIVE_DETOUR_KM
            ]
        )
    return rankings
