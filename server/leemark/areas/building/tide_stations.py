"""Ranks the tide stations of each shore by their distance by water."""

import math
from typing import TypedDict

import numpy as np
from numpy.typing import NDArray
from scipy.sparse.csgraph import connected_components, dijkstra
from tqdm import tqdm

from leemark.areas.building.water_graph import build_water_graph
from leemark.coastline.exposure import find_ray_origin
from leemark.coastline.extent import has_coastline_data
from leemark.coastline.shore_points import Positions, PositionTree
from leemark.core.geometry import KM_PER_DEGREE, compute_distance_km
from leemark.tides.stations import list_stations

MAX_ROUTE_KM = 600
STATION_COUNT = 4
MAX_ALTERNATIVE_DETOUR_KM = 60
# Harbour gauges plot slightly inland. One farther inland may be up a creek, with another tide.
INLAND_TOLERANCE_KM = 0.5
INLAND_PENALTY_FACTOR = 10
# Smaller waters are creeks that simplification has cut off. Their shores join the nearest water.
MIN_COMPONENT_NODE_COUNT = 60


class StationRoute(TypedDict):
    id: str
    distance_km: float


def move_offshore(lat: float, lon: float) -> tuple[float, float] | None:
    origin = find_ray_origin(lat, lon) if has_coastline_data(lat, lon) else None
    if origin is None:
        return None
    east, north = origin / KM_PER_DEGREE
    return round(lat + north, 5), round(lon + east / math.cos(math.radians(lat)), 5)


def measure_routes_km(shores: Positions, stations: Positions) -> NDArray[np.float32]:
    """Return the distances by water, of shape (shore, station). Infinity is out of reach."""
    nodes, graph = build_water_graph(shores, terminals=np.vstack([shores, stations]))
    _, labels = connected_components(graph, directed=False)
    connected_nodes = np.flatnonzero(np.bincount(labels)[labels] >= MIN_COMPONENT_NODE_COUNT)
    shore_nodes = connected_nodes[PositionTree(nodes[connected_nodes]).find_nearest(shores)[1]]
    _, station_nodes = PositionTree(nodes).find_nearest(stations)
    routes_km = np.empty((len(shores), len(stations)), dtype=np.float32)
    for index, node in enumerate(tqdm(station_nodes, unit=" stations", disable=None)):
        routes_km[:, index] = dijkstra(graph, indices=node, limit=MAX_ROUTE_KM)[shore_nodes]
    return routes_km


def rank_tide_stations(shores: Positions) -> list[list[StationRoute]]:
    """Return up to `STATION_COUNT` stations for each shore, the best first."""
    by_tile = sorted(list_stations(), key=lambda s: (math.floor(s.lat), s.lon, s.id))
    terminals = {s: terminal for s in by_tile if (terminal := move_offshore(s.lat, s.lon))}
    stations, station_terminals = list(terminals), np.array(list(terminals.values()))
    positions = np.array([(station.lat, station.lon) for station in stations])
    inland_km = compute_distance_km(*positions.T, *station_terminals.T)
    penalties_km = INLAND_PENALTY_FACTOR * np.maximum(0, inland_km - INLAND_TOLERANCE_KM)
    shore_terminals = np.array([move_offshore(lat, lon) for lat, lon in shores.tolist()])

    rankings = []
    for routes_km in measure_routes_km(shore_terminals, station_terminals) + inland_km:
        costs = routes_km + penalties_km
        indices = np.argsort(costs, kind="stable")[:STATION_COUNT]
        rankings.append(
            [
                StationRoute(id=stations[i].id, distance_km=round(float(routes_km[i]), 1))
                for i in indices
                if costs[i] < costs[indices[0]] + MAX_ALTERNATIVE_DETOUR_KM
            ]
        )
    return rankings
