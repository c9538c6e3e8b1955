from typing import Any

from django.core.management.base import BaseCommand

from leemark.areas.bundles import write_bundle
from leemark.spots.building.rows import build_spot_rows
from leemark.spots.shore_spots import SPOTS_PATH


class Command(BaseCommand):
    help = "Rebuilds data/spots.csv.gz from the bundled coastline and areas."

    def handle(self, *args: Any, **options: Any) -> None:
        rows = build_spot_rows()
        write_bundle(SPOTS_PATH, rows)
        self.stdout.write(f"Wrote {len(rows)} spots to {SPOTS_PATH}.")
