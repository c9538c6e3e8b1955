"""Encodes spots with their hourly shelter, column by column.

A box has up to 600 spots of 100 values each. Structs take half the time of dicts for them.
"""

from typing import Any
from uuid import UUID

import msgspec
import numpy as np

from leemark.core.json_codec import encode_json
from leemark.spots.models import Spot, SpotType
from leemark.spots.name_parts import NameParts, build_name_parts
from leemark.spots.shelter import Aspect, FloatArray
from leemark.spots.shelter_days import Json, ShelterDay, compute_day_shelter

COLUMNS = [field.attname for field in Spot._meta.fields]
AFLOAT_TYPES = {SpotType.WRECK.value, SpotType.REEF.value}

Row = tuple[Any, ...]


class MapSpot(msgspec.Struct, rename="camel", gc=False):
    """An item of `MapSpotSerializer`."""

    id: UUID
    name: str
    name_parts: NameParts | None
    lat: float
    lon: float
    type: str
    depth_m: float | None
    seabed: str | None
    seaward_bearing_deg: int | None
    exposure_arc_deg: int | None
    free_tier: bool
    owner_id: UUID | None
    is_private: bool
    region_code: str
    area_id: UUID | None
    source: str
    is_unverified: bool
    shelter: str | None
    shelter_by_hour: list[str | None]
    shelter_score_by_hour: msgspec.Raw
    effective_wind_kn_by_hour: msgspec.Raw
    effective_swell_m_by_hour: msgspec.Raw
    weather_index: int


def encode_rows(matrix: FloatArray, decimal_count: int) -> list[msgspec.Raw]:
    """Return each row as a JSON list. Integers encode four times faster, but cannot be NaN."""
    is_integral = decimal_count == 0 and not np.isnan(matrix).any()
    values = matrix.round(decimal_count).astype(np.int16 if is_integral else np.float32)
    encoded = encode_json(values)
    return [msgspec.Raw(b"[%b]" % row) for row in encoded[2:-2].split(b"],[")]


def describe_spots(rows: list[Row], day: ShelterDay) -> tuple[list[MapSpot], list[Json]]:
    """Return the spots for rows of `COLUMNS`, and the weather that they index."""
    if not rows:
        return [], []
    columns: Json = dict(zip(COLUMNS, zip(*rows, strict=True), strict=True))
    lats, lons, bearings, arcs = (
        np.array(columns[name], float)
        for name in ("lat", "lon", "seaward_bearing_deg", "exposure_arc_deg")
    )
    is_afloat = np.array([spot_type in AFLOAT_TYPES for spot_type in columns["type"]])
    aspect = Aspect(bearings[:, None], arcs[:, None], is_afloat[:, None])
    shelter, weather = compute_day_shelter(lats, lons, aspect, day)
    columns |= {
        "name_parts": map(
            build_name_parts,
            columns["name"],
            columns["name_distance_km"],
            columns["name_bearing_deg"],
        ),
        "shelter": [colors[day.hour_index] for colors in shelter.colors],
        "shelter_by_hour": shelter.colors,
        "shelter_score_by_hour": encode_rows(shelter.scores, 0),
        "effective_wind_kn_by_hour": encode_rows(shelter.effective_wind_kn, 1),
        "effective_swell_m_by_hour": encode_rows(shelter.effective_swell_m, 2),
        "weather_index": shelter.weather_indices,
    }
    return list(map(MapSpot, *(columns[name] for name in MapSpot.__struct_fields__))), weather
