"""Loads the bundled shore spots with COPY, which is several times faster than the ORM."""

from collections.abc import Iterator
from functools import cache
from pathlib import Path

import numpy as np
from django.db import connection, transaction

from leemark.areas.bundles import claim_bundle, read_bundle
from leemark.areas.models import Area
from leemark.areas.services import derive_area_id
from leemark.spots.catalogue_index import invalidate_catalogue_index
from leemark.spots.models import COASTLINE_SOURCE, SpotType
from leemark.spots.name_parts import format_spot_name
from leemark.spots.saved_spots import record_saved_spot_changes
from leemark.spots.shore_spots import (
    SPOTS_PATH,
    derive_spot_ids,
    measure_name_offsets,
)

COLUMNS = """id, name, name_distance_km, name_bearing_deg, lat, lon, seaward_bearing_deg,
    exposure_arc_deg, free_tier, region_code, area_id"""

# An update keeps what dataset imports added: the depth, the seabed and a real name.
UPSERT_SQL = f"""
    INSERT INTO spots_spot AS spot ({COLUMNS}, type, source, is_private, is_unverified)
    SELECT {COLUMNS}, %s, %s, false, false FROM bundled_spot
    ON CONFLICT (id) DO UPDATE SET
        (lat, lon, seaward_bearing_deg, exposure_arc_deg, free_tier, region_code, area_id) = (
            excluded.lat, excluded.lon, excluded.seaward_bearing_deg, excluded.exposure_arc_deg,
            excluded.free_tier, excluded.region_code, excluded.area_id),
        name = CASE WHEN spot.name_distance_km IS NULL THEN spot.name ELSE excluded.name END,
        name_distance_km =
            CASE WHEN spot.name_distance_km IS NOT NULL THEN excluded.name_distance_km END,
        name_bearing_deg =
            CASE WHEN spot.name_distance_km IS NOT NULL THEN excluded.name_bearing_deg END
    WHERE spot.owner_id IS NULL
"""


def read_spot_values(path: Path) -> Iterator[tuple[object, ...]]:
    """Return the values of `COLUMNS` for each spot in the file."""
    rows = list(read_bundle(path))
    area_by_id, get_area_id = Area.objects.in_bulk(), cache(derive_area_id)
    areas = [area_by_id[get_area_id(row["geonames_id"])] for row in rows]
    positions = np.array([(row["lat"], row["lon"]) for row in rows], dtype=float)
    settlements = np.array([(area.lat, area.lon) for area in areas])
    distances_km, bearings_deg = measure_name_offsets(settlements, positions)
    offsets = zip(distances_km.tolist(), bearings_deg.tolist(), strict=True)
    return (
        (
            spot_id,
            format_spot_name(area.name, *offset),
            *offset,
            row["lat"],
            row["lon"],
            row["seaward_bearing_deg"],
            row["exposure_arc_deg"],
            row["free_tier"],
            area.region_code,
            area.id,
        )
        for spot_id, row, area, offset in zip(
            derive_spot_ids(positions), rows, areas, offsets, strict=True
        )
    )


@transaction.atomic
def load_spots(*, path: Path = SPOTS_PATH) -> int:
    """Insert or update the file's spots, and return their count, or 0 if it is already loaded.

    A spot that a new file omits stays, because users may have saved it.
    """
    if not claim_bundle(path):
        return 0
    spot_values = read_spot_values(path)
    with record_saved_spot_changes(), connection.cursor() as cursor:
        cursor.execute(
            f"CREATE TEMP TABLE bundled_spot AS SELECT {COLUMNS} FROM spots_spot LIMIT 0"
        )
        with cursor.copy("COPY bundled_spot FROM STDIN") as copy:
            for values in spot_values:
                copy.write_row(values)
        cursor.execute(UPSERT_SQL, [SpotType.SHORE.value, COASTLINE_SOURCE])
        spot_count: int = cursor.rowcount
        cursor.execute("DROP TABLE bundled_spot")
        cursor.execute("ANALYZE areas_area, spots_spot")
    invalidate_catalogue_index()
    return spot_count
