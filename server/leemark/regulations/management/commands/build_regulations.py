import csv
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from leemark.regulations.bundle_builder import BUNDLE_PATH, build_rows
from leemark.regulations.forms import COLUMN_NAMES


class Command(BaseCommand):
    help = "Rebuild server/data/regulations.csv from the compiled table of regulation facts."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="regulations/regulations.csv in DATASET_DIR")

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        with file.open(encoding="utf-8", newline="") as facts_file:
            rows = build_rows(csv.DictReader(facts_file))
        with BUNDLE_PATH.open("w", encoding="utf-8", newline="") as bundle_file:
            writer = csv.DictWriter(bundle_file, COLUMN_NAMES, lineterminator="\n")
            writer.writeheader()
            writer.writerows(rows)
        self.stdout.write(f"Wrote {len(rows)} rules to {BUNDLE_PATH}.")
