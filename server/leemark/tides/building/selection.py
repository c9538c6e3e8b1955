"""Chooses the records of @neaps/tide-database that Leemark bundles."""

from collections.abc import Callable
from datetime import date

import numpy as np

from leemark.core.geometry import compute_distance_km
from leemark.tides.building.conversion import has_chart_datum_zero
from leemark.tides.data_files import Record

# Takes lat, lon and a radius in kilometres.
SeaProximityTest = Callable[[float, float, float], bool]

DUPLICATE_DISTANCE_KM = 2
FULL_RECORD_YEARS = 10
DELTA_WORKS_END_DATE = "1990-01-01"
MAX_COAST_DISTANCE_KM = 3
# The coastline closes off some lagoons and estuaries. A gauge there is kept if it is clearly tidal.
MAX_ESTUARY_DISTANCE_KM = 20
MIN_ESTUARY_M2_M = 0.2
# A larger seasonal signal is river discharge, or the artefact of a record with long gaps.
MAX_SEASONAL_AMPLITUDE_M = 0.4
# The package's reasons for rejecting a record that concern only its choice among duplicates.
DUPLICATE_REASONS = {"duplicate", "superseded"}


def select_tide_stations(sources: list[Record], is_near_sea: SeaProximityTest) -> list[Record]:
    """Return every NOAA and Kartverket station, and the TICON gauges that add a location."""
    usable = list_usable_records(sources, kind="tide")
    selected = [source for source in usable if source["id"].startswith(("noaa/", "kartverket/"))]
    gauges = [
        source
        for source in usable
        if source["id"].startswith("ticon/")
        and is_in_ticon_region(source)
        and source["quality"].get("reason", "duplicate") in DUPLICATE_REASONS
        and not predates_delta_works(source)
        and is_sea_gauge(source, is_near_sea)
    ]
    positions = [(source["latitude"], source["longitude"]) for source in selected]
    for gauge in sorted(gauges, key=compute_gauge_rank, reverse=True):
        position = gauge["latitude"], gauge["longitude"]
        if compute_distance_km(*position, *np.transpose(positions)).min() > DUPLICATE_DISTANCE_KM:
            selected.append(gauge)
            positions.append(position)
    return selected


def select_current_stations(sources: list[Record]) -> list[Record]:
    return list_usable_records(sources, kind="current")


def list_usable_records(sources: list[Record], kind: str) -> list[Record]:
    """Return the records that allow commercial use and have, or refer to, harmonic constants."""
    licensed = [
        source
        for source in sources
        if source["kind"] == kind and source["license"]["commercial_use"]
    ]
    reference_ids = {
        source["id"]
        for source in licensed
        if source["type"] == "reference"
        and any(entry["amplitude"] > 0 for entry in source["harmonic_constituents"])
    }
    return [source for source in licensed if get_reference_id(source) in reference_ids]


def get_reference_id(source: Record) -> str:
    offsets = source.get("current", source).get("offsets")
    return str(offsets["reference"] if offsets else source["id"])


def is_in_ticon_region(source: Record) -> bool:
    """Match Canada and Europe. NOAA covers the US, where TICON adds river and marsh gauges."""
    is_in_europe = 26 <= source["latitude"] <= 82 and -33 <= source["longitude"] <= 45
    return bool(is_in_europe or source["country_code"] in {"CA", "PM"})


def predates_delta_works(source: Record) -> bool:
    """Match Dutch records from before the dams that changed or removed the tide at many gauges."""
    return bool(source["country_code"] == "NL" and source["epoch"]["end"] < DELTA_WORKS_END_DATE)


def is_sea_gauge(source: Record, is_near_sea: SeaProximityTest) -> bool:
    amplitudes = {entry["name"]: entry["amplitude"] for entry in source["harmonic_constituents"]}
    if amplitudes["SA"] + amplitudes["SSA"] > MAX_SEASONAL_AMPLITUDE_M:
        return False
    is_clearly_tidal = amplitudes["M2"] >= MIN_ESTUARY_M2_M
    radius_km = MAX_ESTUARY_DISTANCE_KM if is_clearly_tidal else MAX_COAST_DISTANCE_KM
    return is_near_sea(source["latitude"], source["longitude"], radius_km)


def compute_gauge_rank(source: Record) -> tuple[bool, float, float, str]:
    """Prefer a known chart datum, then a long record, then the package's quality score."""
    start, end = (date.fromisoformat(source["epoch"][key]) for key in ("start", "end"))
    record_years = min((end - start).days / 365, FULL_RECORD_YEARS)
    return has_chart_datum_zero(source), record_years, source["quality"]["score"], source["id"]
