"""Converts records of @neaps/tide-database to the records of the bundled station files."""

import re

import shapely

from leemark.tides.building.constants import convert_harmonics
from leemark.tides.choices import TideDatum
from leemark.tides.data_files import Record

CREDIT_BY_PROVIDER = {
    "noaa": "NOAA (public domain)",
    "kartverket": "Kartverket (CC BY 4.0)",
    "ticon": "TICON-4, Hart-Davis, Dettmering and Seitz (CC BY 4.0)",
}
AGENCY_SUFFIX_PATTERN = re.compile(r" (Sjov|OPW Station|Unreferenced|Water Level \d)$")
# These agencies record levels above chart datum, unless the computed LAT is far from their zero.
CHART_DATUM_AGENCIES = ("-bodc", "-refmar", "-meds")
MAX_CHART_DATUM_LAT_M = 0.7

# Europe's Atlantic, Channel and North Sea coasts, as (lon, lat). The eastern edge runs over land,
# and crosses the Strait of Gibraltar and the Skagerrak.
BREST_COEFFICIENT_REGION = shapely.from_wkt(
    "POLYGON ((-33 26, -10 26, -5.5 35.5, -5.5 37, -1 42.5, 1 44, 8 48, 11 53.3, 9.2 54.3, 9 57,"
    " 7.5 58, 8 61, 12 62.5, 19 68, 32 69, 32 72, -20 68, -33 62, -33 26))"
)


def convert_tide_station(source: Record) -> Record:
    datum, mean_level = choose_datum(source)
    properties = convert_properties(source) | {
        "datum": datum,
        "source": CREDIT_BY_PROVIDER[source["id"].split("/")[0]],
        "uses_brest_coefficient": BREST_COEFFICIENT_REGION.contains(
            shapely.Point(source["longitude"], source["latitude"])
        ),
    }
    if source["type"] == "reference":
        harmonics = convert_harmonics(source, mean_level)
        return {"properties": properties, "reference_id": source["id"], "harmonics": harmonics}
    offsets = source["offsets"]
    is_ratio = offsets["height"]["type"] == "ratio"
    converted_offsets: dict[str, float] = {}
    for event in ("high", "low"):
        height_offset = round(offsets["height"][event], 4)
        converted_offsets |= {
            f"{event}_delay_s": offsets["time"][event] * 60,
            f"{event}_ratio": height_offset if is_ratio else 1,
            f"{event}_addend_m": 0 if is_ratio else height_offset,
        }
    return {
        "properties": properties,
        "reference_id": offsets["reference"],
        "offsets": converted_offsets,
    }


def convert_current_station(source: Record) -> Record:
    properties = convert_properties(source)
    if source["type"] == "reference":
        harmonics = convert_harmonics(source, source["current"].get("mean_flow", 0))
        return {"properties": properties, "reference_id": source["id"], "harmonics": harmonics}
    offsets = source["current"]["offsets"]
    delay_keys = ("slack_before_flood", "flood_time", "slack_before_ebb", "ebb_time")
    return {
        "properties": properties,
        "reference_id": offsets["reference"],
        "offsets": {
            "delays_s": [offsets[key] * 60 for key in delay_keys],
            "flood_ratio": round(offsets["flood_speed_ratio"], 3),
            "ebb_ratio": round(offsets["ebb_speed_ratio"], 3),
        },
    }


def convert_properties(source: Record) -> Record:
    return {
        "id": source["id"],
        "name": clean_name(source),
        "lat": round(source["latitude"], 5),
        "lon": round(source["longitude"], 5),
    }


def clean_name(source: Record) -> str:
    name: str = source["name"]
    # The German records lost their umlauts and spaces: "Travemnde" has the locality "Travemuende".
    if source["id"].endswith("-wsv") and source.get("locality", "").startswith(name[:3]):
        name = source["locality"]
    # Seven Channel Coastal Observatory records have another gauge's name. Their ids are correct.
    if source["id"].endswith("-cco"):
        name = source["id"].split("/")[1].split("-")[0].replace("_", " ").title()
    return AGENCY_SUFFIX_PATTERN.sub("", name).replace("I Jmuiden", "IJmuiden")


def choose_datum(source: Record) -> tuple[TideDatum, float]:
    """Return the datum of the predicted heights, and mean sea level above it in metres."""
    datums = source["datums"]
    if source["id"].startswith("noaa/") and "MLLW" in datums:
        return TideDatum.MEAN_LOWER_LOW_WATER, datums["MSL"] - datums["MLLW"]
    if has_chart_datum_zero(source):
        return TideDatum.CHART_DATUM, datums["MSL"]
    if source["chart_datum"] == "MSL" or "LAT" not in datums:
        return TideDatum.MEAN_SEA_LEVEL, 0
    return TideDatum.LOWEST_ASTRONOMICAL_TIDE, datums["MSL"] - datums["LAT"]


def has_chart_datum_zero(source: Record) -> bool:
    datums = source["datums"]
    if source["id"].endswith(CHART_DATUM_AGENCIES):
        # A record with MSL = 0 has had its mean removed.
        return bool(datums["MSL"] > 0 and abs(datums["LAT"]) < MAX_CHART_DATUM_LAT_M)
    return bool(datums.get("CD") == 0)
