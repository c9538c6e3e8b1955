"""Bundled tables: gzip-compressed CSV files that load into PostgreSQL once per version."""

import csv
import gzip
import hashlib
import io
from collections.abc import Iterable, Mapping, Sequence
from pathlib import Path
from typing import Any

from leemark.areas.models import LoadedBundle


def write_bundle(path: Path, rows: Sequence[Mapping[str, Any]]) -> None:
    text = io.StringIO()
    writer = csv.DictWriter(text, list(rows[0]), lineterminator="\n")
    writer.writeheader()
    writer.writerows(rows)
    path.write_bytes(gzip.compress(text.getvalue().encode(), mtime=0))


def read_bundle(path: Path) -> Iterable[dict[str, str]]:
    with gzip.open(path, "rt", encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file)


def claim_bundle(path: Path) -> bool:
    """Record the file's version as loaded, and return False if it already was.

    Call it in the loading transaction, so that a failed load is retried.
    """
    sha256 = hashlib.sha256(path.read_bytes()).hexdigest()
    LoadedBundle.objects.get_or_create(file_name=path.name)
    outdated = LoadedBundle.objects.filter(file_name=path.name).exclude(sha256=sha256)
    return outdated.update(sha256=sha256) > 0
