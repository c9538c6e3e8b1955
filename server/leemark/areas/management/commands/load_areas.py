from typing import Any

from django.core.management.base import BaseCommand

from leemark.areas.services import load_areas


class Command(BaseCommand):
    help = "Loads the bundled areas into the database, unless this version is already there."

    def handle(self, *args: Any, **options: Any) -> None:
        area_count = load_areas()
        self.stdout.write(f"Loaded {area_count} areas." if area_count else "Areas are up to date.")
