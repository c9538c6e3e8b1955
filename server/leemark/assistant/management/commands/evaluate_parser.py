from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from leemark.assistant.parsing.evaluation import count_correct, evaluate_file


class Command(BaseCommand):
    help = "Report how many labelled questions the assistant parses with every slot right."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="A CSV file; see docs/assistant.md.")

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        try:
            outcomes = evaluate_file(path)
        except (OSError, ValueError) as error:
            raise CommandError(error) from error
        for outcome in outcomes:
            for column, (expected, actual) in outcome.mismatches.items():
                self.stdout.write(f"{outcome.question!r}: {column}={actual!r}, not {expected!r}")
        for language, (correct_count, total_count) in count_correct(outcomes).items():
            share = correct_count / total_count
            self.stdout.write(f"{language}: {correct_count}/{total_count} ({share:.0%})")
