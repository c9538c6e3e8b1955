"""Paths and encoding of the bundled tide data. `build_tide_stations` writes the station files."""

import gzip
from pathlib import Path
from typing import Any

import orjson

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / "data"
CONSTITUENTS_PATH = DATA_DIRECTORY / "tide_constituents.toml"
TIDE_STATIONS_PATH = DATA_DIRECTORY / "tide_stations.json.gz"
CURRENT_STATIONS_PATH = DATA_DIRECTORY / "current_stations.json.gz"

Record = dict[str, Any]


def read_records(path: Path) -> list[Record]:
    records: list[Record] = orjson.loads(gzip.decompress(path.read_bytes()))
    return records


def write_records(path: Path, records: list[Record]) -> None:
    path.write_bytes(gzip.compress(orjson.dumps(records), mtime=0))
