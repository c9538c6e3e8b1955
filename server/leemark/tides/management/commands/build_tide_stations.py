import subprocess
from functools import partial
from typing import Any

import numpy as np
import orjson
from django.conf import settings
from django.core.management.base import BaseCommand
from roaring_landmask import LandmaskProvider, RoaringMask

from leemark.core.geometry import KM_PER_DEGREE
from leemark.tides.building.conversion import convert_current_station, convert_tide_station
from leemark.tides.building.selection import select_current_stations, select_tide_stations
from leemark.tides.data_files import CURRENT_STATIONS_PATH, TIDE_STATIONS_PATH, write_records


class Command(BaseCommand):
    help = (
        "Rebuilds the bundled tide and current stations from the npm package @neaps/tide-database."
        " Needs `npm ci` and the `data` dependency group."
    )
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        script_path = settings.SERVER_DIR / "scripts" / "export_tide_database.mjs"
        sources = orjson.loads(subprocess.check_output(["node", script_path]))
        sources.sort(key=lambda source: source["id"])
        land_mask = RoaringMask.new(LandmaskProvider.Osm)

        tide_sources = select_tide_stations(sources, partial(is_near_sea, land_mask))
        tide_records = [convert_tide_station(source) for source in tide_sources]
        current_records = [convert_current_station(s) for s in select_current_stations(sources)]

        write_records(TIDE_STATIONS_PATH, tide_records)
        write_records(CURRENT_STATIONS_PATH, current_records)
        self.stdout.write(
            f"Wrote {len(tide_records)} tide stations and {len(current_records)} current stations."
        )


def is_near_sea(land_mask: RoaringMask, lat: float, lon: float, radius_km: float) -> bool:
    """Sample a square grid that extends `radius_km` from the position."""
    offsets = np.linspace(-radius_km, radius_km, 21) / KM_PER_DEGREE
    lons, lats = np.meshgrid(lon + offsets / np.cos(np.radians(lat)), lat + offsets)
    return not land_mask.contains_many(lons.ravel(), lats.ravel()).all()
