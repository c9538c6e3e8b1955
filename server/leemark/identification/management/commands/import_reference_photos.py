from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from leemark.identification.embedding import MODEL_FILE_NAME, find_model_path
from leemark.identification.reference_photos import import_reference_photos

MAX_LISTED_NAMES = 5


class Command(BaseCommand):
    help = "Add labelled photos to the species classifier. If one is invalid, none is added."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "directory", type=Path, help="Has photos.csv, with the columns file, scientific_name"
        )

    def handle(self, *args: Any, directory: Path, verbosity: int, **options: Any) -> None:
        model_path = find_model_path()
        if model_path is None:
            raise CommandError(
                f"IDENTIFICATION_MODEL_DIR={settings.IDENTIFICATION_MODEL_DIR} "
                f"has no {MODEL_FILE_NAME}."
            )
        summary = import_reference_photos(directory=directory, model_path=model_path)
        self.stdout.write(
            f"Reference photos: {summary.added_count} added, "
            f"{summary.relabelled_count} relabelled, {summary.unchanged_count} unchanged."
        )
        if summary.unknown_names:
            names = sorted(set(summary.unknown_names))
            if verbosity < 2 and len(names) > MAX_LISTED_NAMES:
                names = [*names[:MAX_LISTED_NAMES], "... (--verbosity 2 lists all)"]
            self.stdout.write(
                f"Skipped {len(summary.unknown_names)} photos of species that the catalogue "
                f"lacks: {', '.join(names)}"
            )
