"""Assembles the rows of the bundled areas file."""

import json
from collections import Counter
from operator import itemgetter
from pathlib import Path
from typing import Any

import numpy as np

from leemark.areas.building.boundaries import find_subdivision_names
from leemark.areas.building.districts import merge_districts
from leemark.areas.building.regions import get_region_code
from leemark.areas.building.settlements import Settlement, load_settlements
from leemark.areas.building.shores import Shore, find_coastal_settlements
from leemark.areas.building.tide_stations import rank_tide_stations
from leemark.coastline.shore_points import Positions, PositionTree

Row = dict[str, Any]

get_label = itemgetter("name", "subdivision", "country_code")


def describe_settlement(settlement: Settlement, shore: Shore, subdivision: str) -> Row:
    return {
        "geonames_id": settlement.geonames_id,
        "name": settlement.name,
        "other_names": json.dumps(settlement.other_names, ensure_ascii=False),
        "subdivision": settlement.division_name or subdivision,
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


def disambiguate_names(rows: list[Row], positions: Positions) -> None:
    """Where a subdivision has two areas of one name, prefix it with the nearest other area."""
    labels = list(map(get_label, rows))
    label_counts = Counter(labels)
    _, neighbor_indices = PositionTree(positions).find_nearest(positions, count=5)
    for row, label, indices in zip(rows, labels, neighbor_indices, strict=True):
        if label_counts[label] > 1:
            neighbor = next(rows[i]["name"] for i in indices if rows[i]["name"] != row["name"])
            row["subdivision"] = ", ".join(filter(None, [neighbor, row["subdivision"]]))


def remove_duplicates(rows: list[Row]) -> list[Row]:
    """Keep the most populous of the records that `disambiguate_names` cannot tell apart."""
    by_population = sorted(rows, key=itemgetter("population", "geonames_id"))
    kept_ids = {get_label(row): row["geonames_id"] for row in by_population}
    return [row for row in rows if kept_ids[get_label(row)] == row["geonames_id"]]


def build_area_rows(natural_earth_directory: Path) -> list[Row]:
    coastal = merge_districts(list(find_coastal_settlements(load_settlements())))
    settlements, shores = zip(*coastal, strict=True)
    positions = np.array([(settlement.lat, settlement.lon) for settlement in settlements])
    country_codes = [settlement.country_code for settlement in settlements]
    subdivisions = find_subdivision_names(natural_earth_directory, positions, country_codes)
    rows = list(map(describe_settlement, settlements, shores, subdivisions))
    disambiguate_names(rows, positions)
    rows = remove_duplicates(rows)
    rankings = rank_tide_stations(np.array([(row["shore_lat"], row["shore_lon"]) for row in rows]))
    for row, stations in zip(rows, rankings, strict=True):
        row["tide_stations"] = json.dumps(stations)
    return rows
