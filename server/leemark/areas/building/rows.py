"""Assembles the rows of the bundled areas file."""

import json
from collections import Counter
from pathlib import Path
from typing import Any

import numpy as np

from leemark.areas.building.boundaries import find_subdivision_names
from leemark.areas.building.regions import get_region_code
from leemark.areas.building.settlements import Settlement, load_settlements
from leemark.areas.building.shores import Shore, find_coastal_settlements
from leemark.areas.building.tide_stations import rank_tide_stations
from leemark.coastline.shore_points import Positions, PositionTree

Row = dict[str, Any]


def describe_settlement(settlement: Settlement, shore: Shore, subdivision: str) -> Row:
    return {
        "geonames_id": settlement.geonames_id,
        "name": settlement.name,
        "other_names": json.dumps(settlement.other_names, ensure_ascii=False),
        "subdivision": settlement.state_name or subdivision,
        "country_code": settlement.country_code,
        "population": settlement.population,
        "lat": settlement.lat,
        "lon": settlement.lon,
        "time_zone": settlement.time_zone,
        "region_code": get_region_code(
            settlement.country_code, settlement.division_code, shore.lat, shore.lon
        ),
        "shore_lat": shore.lat,
        "shore_lon": shore.lon,
        **shore.exposure._asdict(),
    }


def distinguish_namesakes(rows: list[Row], positions: Positions) -> None:
    """Where a subdivision has two areas of one name, prefix it with the nearest other area."""
    labels = [(row["name"], row["subdivision"], row["country_code"]) for row in rows]
    label_counts = Counter(labels)
    _, neighbor_indices = PositionTree(positions).find_nearest(positions, count=5)
    for row, label, indices in zip(rows, labels, neighbor_indices, strict=True):
        if label_counts[label] > 1:
            neighbor = next(rows[i]["name"] for i in indices if rows[i]["name"] != row["name"])
            row["subdivision"] = ", ".join(filter(None, [neighbor, row["subdivision"]]))


def build_area_rows(natural_earth_directory: Path) -> list[Row]:
    settlements, shores = zip(*find_coastal_settlements(load_settlements()), strict=True)
    positions = np.array([(settlement.lat, settlement.lon) for settlement in settlements])
    country_codes = [settlement.country_code for settlement in settlements]
    subdivisions = find_subdivision_names(natural_earth_directory, positions, country_codes)
    rows = list(map(describe_settlement, settlements, shores, subdivisions))
    distinguish_namesakes(rows, positions)
    rankings = rank_tide_stations(np.array([(shore.lat, shore.lon) for shore in shores]))
    for row, stations in zip(rows, rankings, strict=True):
        row["tide_stations"] = json.dumps(stations)
    return rows
