from collections import Counter
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from leemark.areas.models import Area
from leemark.datasets.catalogue.rebuilding import rebuild_catalogue
from leemark.datasets.files import list_files, list_member_paths
from leemark.datasets.importing import FileResult, Outcome, import_path
from leemark.datasets.services import prune_files

MAX_PRINTED_ROW_ERRORS = 10


def format_counts(counts: Mapping[Any, int]) -> str:
    return ", ".join(f"{count:,} {label}" for label, count in counts.items() if count)


def format_totals(counts: Mapping[str, int], skip_counts: Mapping[Any, int]) -> str:
    totals, skipped = format_counts(counts) or "nothing to use", format_counts(skip_counts)
    return f"{totals}\n  Skipped {skipped}" if skipped else totals


def format_result(result: FileResult, directory: Path) -> str:
    name = result.path.relative_to(directory)
    if result.outcome != Outcome.IMPORTED:
        return f"{result.outcome.capitalize()} {name}: {result.detail}"
    totals = format_totals(result.counts, result.skip_counts)
    summary = f"Imported {name} ({result.detail}): {totals}"
    return "\n  ".join([summary, *result.row_errors[:MAX_PRINTED_ROW_ERRORS]])


class Command(BaseCommand):
    help = "Imports wrecks, reefs, S-57 cells, depth grids, seabed, names and protected sites."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path, metavar="DIRECTORY")
        parser.add_argument(
            "--prune",
            action="store_true",
            help="first remove the data of every imported file that is not in DIRECTORY",
        )

    def handle(
        self, *args: Any, directory: Path, prune: bool, verbosity: int, **options: Any
    ) -> None:
        if not directory.is_dir():
            raise CommandError(f"DIRECTORY={directory} is not a directory.")
        if not Area.objects.exists():
            raise CommandError("The database has no areas. Run `manage.py load_spots` first.")
        directory = directory.resolve()
        paths = list_files(directory)
        if prune:
            retained_paths = {member for path in paths for member in list_member_paths(path)}
            for pruned_path in prune_files(retained_paths=retained_paths):
                self.stdout.write(f"Removed {pruned_path}")
        show_progress = verbosity > 0
        results = self.import_files(paths, directory, show_progress=show_progress)
        catalogue = rebuild_catalogue(show_progress=show_progress)
        outcome_counts = Counter(result.outcome for result in results)
        self.stdout.write(f"Files: {format_counts(outcome_counts) or 'none'}")
        self.stdout.write(f"Catalogue: {format_totals(*catalogue) if catalogue else 'up to date'}")
        refusals = [format_result(r, directory) for r in results if r.outcome == Outcome.REFUSED]
        if refusals:
            raise CommandError("\n".join(["These files changed nothing:", *refusals]))

    def import_files(
        self, paths: list[Path], directory: Path, *, show_progress: bool
    ) -> list[FileResult]:
        results = []
        for path in tqdm(paths, desc="Reading", unit="file", delay=1, disable=not show_progress):
            for result in import_path(path):
                results.append(result)
                if result.detail and result.outcome != Outcome.REFUSED:
                    with tqdm.external_write_mode():
                        self.stdout.write(format_result(result, directory))
        return results
