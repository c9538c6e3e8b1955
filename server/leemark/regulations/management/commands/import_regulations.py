from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from leemark.regulations.csv_reader import read_regulations
from leemark.regulations.services import import_regulations


class Command(BaseCommand):
    help = "Import rules from a CSV file. If any row is invalid, nothing is imported."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="The columns are listed in docs/regulations.md")

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        regulations = read_regulations(file)
        import_regulations(regulations=regulations)
        self.stdout.write(f"Imported {len(regulations)} rules.")
