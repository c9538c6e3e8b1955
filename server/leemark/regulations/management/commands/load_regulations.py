from typing import Any

from django.core.management.base import BaseCommand

from leemark.regulations.bundle_builder import BUNDLE_PATH
from leemark.regulations.csv_reader import read_regulations
from leemark.regulations.services import load_bundled_regulations


class Command(BaseCommand):
    help = "Load the bundled rules. Rules that an operator edited or imported are left unchanged."

    def handle(self, *args: Any, **options: Any) -> None:
        changed_count = load_bundled_regulations(regulations=read_regulations(BUNDLE_PATH))
        self.stdout.write(f"Loaded {changed_count} new or changed rules.")
