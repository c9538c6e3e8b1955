from pathlib import Path
from typing import Any

import numpy as np
from django.core.management.base import BaseCommand, CommandError, CommandParser

from leemark.areas.building.boundaries import (
    COUNTRIES_FILE_NAME,
    SUBDIVISIONS_FILE_NAME,
    build_coverage,
)
from leemark.areas.building.rows import build_area_rows
from leemark.areas.bundles import write_bundle
from leemark.areas.coverage import COVERAGE_PATH
from leemark.areas.services import AREAS_PATH


class Command(BaseCommand):
    help = "Rebuilds data/areas.csv.gz and data/coverage.wkb. Needs the `data` dependency group."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "natural_earth_directory",
            type=Path,
            help=f"the directory with {COUNTRIES_FILE_NAME} and {SUBDIVISIONS_FILE_NAME}",
        )

    def handle(self, *args: Any, natural_earth_directory: Path, **options: Any) -> None:
        for file_name in (COUNTRIES_FILE_NAME, SUBDIVISIONS_FILE_NAME):
            if not (natural_earth_directory / file_name).is_file():
                raise CommandError(f"{natural_earth_directory} does not contain {file_name}.")
        rows = build_area_rows(natural_earth_directory)
        write_bundle(AREAS_PATH, rows)
        positions = np.array([(row["lat"], row["lon"]) for row in rows])
        COVERAGE_PATH.write_bytes(build_coverage(natural_earth_directory, positions).wkb)
        self.stdout.write(f"Wrote {len(rows)} areas to {AREAS_PATH}.")
