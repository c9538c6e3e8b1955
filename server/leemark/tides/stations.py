"""The bundled tide stations."""

from dataclasses import dataclass
from functools import cache

from leemark.tides.data_files import TIDE_STATIONS_PATH, read_records
from leemark.tides.harmonics import Harmonics, parse_reference_harmonics
from leemark.tides.station_index import StationIndex


class UnknownStationError(LookupError):
    pass


@dataclass(frozen=True)
class TideOffsets:
    """Turns a reference station's extreme into `height * ratio + addend` at `time + delay`."""

    high_delay_s: float
    low_delay_s: float
    high_ratio: float
    low_ratio: float
    high_addend_m: float
    low_addend_m: float


@dataclass(frozen=True, eq=False)
class TideStation:
    id: str
    name: str
    lat: float
    lon: float
    datum: str
    source: str
    uses_brest_coefficient: bool
    # A subordinate station has the harmonics of its reference station, and offsets.
    harmonics: Harmonics
    offsets: TideOffsets | None


def get_station(station_id: str) -> TideStation:
    station = load_stations().station_by_id.get(station_id)
    if station is None:
        raise UnknownStationError(f"No bundled tide station has station_id={station_id!r}.")
    return station


def list_stations() -> list[TideStation]:
    return load_stations().stations


def find_nearest_stations(lat: float, lon: float, count: int) -> list[tuple[TideStation, float]]:
    """Return `count` stations with their distances in kilometres, nearest first."""
    return load_stations().find_nearest(lat, lon, count)


@cache
def load_stations() -> StationIndex[TideStation]:
    records = read_records(TIDE_STATIONS_PATH)
    harmonics_by_id = parse_reference_harmonics(records)
    return StationIndex(
        [
            TideStation(
                **record["properties"],
                harmonics=harmonics_by_id[record["reference_id"]],
                offsets=TideOffsets(**record["offsets"]) if "offsets" in record else None,
            )
            for record in records
        ]
    )
