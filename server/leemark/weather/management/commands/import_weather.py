from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from leemark.weather.grib.errors import GribFileError
from leemark.weather.grib.messages import scan_file
from leemark.weather.importing import import_fields, list_grib_files


class Command(BaseCommand):
    help = "Import GRIB files into the weather store: all of them, or none if one is refused."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", type=Path, metavar="PATH", help="file or directory")

    def handle(self, *args: Any, paths: list[Path], verbosity: int, **options: Any) -> None:
        file_paths = [
            file_path
            for path in paths
            for file_path in (list_grib_files(path) if path.is_dir() else [path])
        ]
        if not file_paths:
            raise CommandError(f"No files in {', '.join(map(str, paths))}.")
        try:
            with tqdm(file_paths, desc="Checking", unit="file", disable=verbosity == 0) as bar:
                fields = [field for path in bar for field in scan_file(path)]
            stored_cubes = import_fields(fields=fields, show_progress=verbosity > 0)
        except GribFileError as error:
            raise CommandError(f"Refused {error}. Nothing was imported.") from error
        if verbosity > 0:
            for cube in stored_cubes:
                self.stdout.write(f"{cube}: {len(cube.step_hours)} steps")
            self.stdout.write(f"Stored {len(stored_cubes)} variables from {len(file_paths)} files.")
