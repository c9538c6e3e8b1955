from typing import Any

from django.core.management.base import BaseCommand
from tqdm import tqdm

from leemark.coastline.source import load_land_polygons
from leemark.coastline.tile_archive import ARCHIVE_PATH, write_archive
from leemark.coastline.tiling import cut_into_tiles


class Command(BaseCommand):
    help = "Rebuilds data/coastline.zip. Needs the `data` dependency group."

    def handle(self, *args: Any, **options: Any) -> None:
        tiles = cut_into_tiles(load_land_polygons())
        write_archive(ARCHIVE_PATH, tqdm(tiles, unit=" tiles", disable=None))
        self.stdout.write(f"Wrote {ARCHIVE_PATH} ({ARCHIVE_PATH.stat().st_size} bytes).")
