from typing import Any

from django.core.management.base import BaseCommand

from leemark.areas.services import load_areas
from leemark.spots.loading import load_spots


class Command(BaseCommand):
    help = "Loads the bundled shore spots and their areas, unless this version is already there."

    def handle(self, *args: Any, **options: Any) -> None:
        load_areas()
        spot_count = load_spots()
        self.stdout.write(f"Loaded {spot_count} spots." if spot_count else "Spots are up to date.")
