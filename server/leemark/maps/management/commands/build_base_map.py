from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from tqdm import tqdm

from leemark.maps.base_map import sources
from leemark.maps.base_map.archive import write_archive
from leemark.maps.base_map.pyramid import TileContent, iterate_pyramid
from leemark.maps.tile_geometry import Tile


class Command(BaseCommand):
    help = "Rebuild the app's bundled base map. Needs the `data` dependency group."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--etopo5",
            type=Path,
            default=Path("/usr/share/ferret-vis/data/etopo5.cdf"),
            help="ETOPO5 grid, from the Debian package ferret-datasets",
        )
        parser.add_argument(
            "--output", type=Path, default=settings.SHARED_DATA_DIR / "base_map.pmtiles"
        )

    def handle(self, *args: Any, etopo5: Path, output: Path, **options: Any) -> None:
        if not etopo5.is_file():
            raise CommandError(f"--etopo5: {etopo5} does not exist. Install ferret-datasets.")
        places = sources.read_places()
        world = TileContent(
            Tile(0, 0, 0), sources.read_land(), sources.read_depth_bands(etopo5), places
        )
        tiles = iterate_pyramid(world, sources.select_covered_positions(places))
        tile_count = write_archive(output, tqdm(tiles, unit=" tiles", disable=None))
        size_mb = output.stat().st_size / 1e6
        self.stdout.write(f"Wrote {tile_count} tiles ({size_mb:.1f} MB) to {output}.")
