"""A country file of the GeoNames gazetteer: tab-separated text without a header."""

import re
from pathlib import Path

from leemark.datasets.readers.layouts import Layout, add_rows
from leemark.datasets.readers.rows import Row
from leemark.datasets.readers.values import is_rounded_to_minute, parse_name
from leemark.datasets.records import Dataset, PlaceName, Record, SkipReason

COLUMNS = ["id", "name", "ascii_name", "other_names", "latitude", "longitude", "class", "code"]
FIRST_LINE_PATTERN = re.compile(rb"\d+\t(?:[^\t\n]*\t){3}(?:-?[\d.]+\t){2}[A-Z]?\t")
# How far from a feature a spot may be and still take its name.
RADIUS_KM_BY_CODE = (
    dict.fromkeys(["PIER", "JTY", "BRKW", "MOLE", "QUAY", "WHRF"], 0.2)
    | dict.fromkeys(["PT", "CAPE", "HDLD", "PROM", "SPIT", "COVE", "HBR"], 0.4)
    | dict.fromkeys(["BCH", "BCHS", "BAY"], 0.6)
)


def parse_geonames_row(row: Row) -> Record:
    radius_km = RADIUS_KM_BY_CODE.get(row.cells.get("code", ""))
    name = parse_name(row.get_text("name")) if radius_km else ""
    if not (radius_km and name):
        return SkipReason.NOT_COASTAL
    lat, lon = row.parse_position()
    if is_rounded_to_minute(lat, lon):
        return SkipReason.POORLY_LOCATED
    return PlaceName(lat, lon, name, radius_km)


def read_geonames(path: Path) -> Dataset:
    layout = Layout("GeoNames", set(COLUMNS), parse_geonames_row)
    dataset = Dataset(layout.label)
    with path.open(encoding="utf-8") as file:
        rows = (
            Row(f"line {number}", dict(zip(COLUMNS, line.split("\t"), strict=False)))
            for number, line in enumerate(file, start=1)
        )
        add_rows(dataset, layout, rows)
    return dataset
