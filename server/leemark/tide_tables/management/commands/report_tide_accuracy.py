from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from leemark.tide_tables.accuracy.comparison import Comparison
from leemark.tide_tables.accuracy.references import (
    PUBLISHED_PORT_VALUES,
    TIDE_TABLES,
    compare_current_table,
    compare_port_values,
    compare_tide_table,
)
from leemark.tide_tables.accuracy.sky_references import compare_sky_table

ROW_FORMAT = "{:<18}{:>8}{:>12}{:>12}{:>9}{:>7}"


class Command(BaseCommand):
    help = (
        "Prints the 95th percentile of the absolute errors against published tide, current, sun"
        " and moon tables, and counts the missing and extra events. Needs no database."
    )
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "dataset_directory", type=Path, help="contains tides/, currents/ and astronomy/"
        )

    def handle(self, *args: Any, dataset_directory: Path, **_: Any) -> None:
        try:
            tides = {label: compare_tide_table(dataset_directory, label) for label in TIDE_TABLES}
            currents = compare_current_table(dataset_directory)
            sky = compare_sky_table(dataset_directory)
        except FileNotFoundError as error:
            raise CommandError(f"The table {error.filename} does not exist.") from error
        tides |= {port: compare_port_values(port) for port in PUBLISHED_PORT_VALUES}

        self.stdout.write(
            ROW_FORMAT.format("Source", "Events", "Time p95", "Value p95", "Missing", "Extra")
        )
        for label, comparison in tides.items():
            self.write_row(label, comparison, f"{comparison.value_p95 * 100:.1f} cm")
        self.write_row("NOAA currents", currents, f"{currents.value_p95:.3f} kn")
        self.write_row("Sun and moon", sky, "")

    def write_row(self, label: str, comparison: Comparison, value_error: str) -> None:
        self.stdout.write(
            ROW_FORMAT.format(
                label,
                len(comparison.time_errors_min) + comparison.missing_count,
                f"{comparison.time_p95_min:.1f} min",
                value_error,
                comparison.missing_count,
                comparison.extra_count,
            )
        )
