"""Reads the CSV file that labels reference photos."""

import csv
import re
from dataclasses import dataclass
from pathlib import Path

from django.core.management.base import CommandError

MANIFEST_NAME = "photos.csv"
MAX_FILE_BYTES = 20_000_000
MAX_HEADER_LINE = 20
DELIMITERS = ",;\t|"
HEADINGS = ("file", "scientificname")


@dataclass(frozen=True)
class ManifestRow:
    line_number: int
    file_name: str
    scientific_name: str


def find_columns(lines: list[str]) -> tuple[int, str, list[int]]:
    """Return the header's line number, its delimiter and the indexes of `HEADINGS`."""
    for line_number, line in enumerate(lines[:MAX_HEADER_LINE], start=1):
        for delimiter in DELIMITERS:
            headings = [re.sub(r"[\W_]", "", cell).lower() for cell in line.split(delimiter)]
            if all(headings.count(heading) == 1 for heading in HEADINGS):
                return line_number, delimiter, [headings.index(heading) for heading in HEADINGS]
    raise ValueError("no header row has the columns file and scientific_name, once each")


def parse_rows(lines: list[str]) -> list[ManifestRow]:
    header_line, delimiter, indexes = find_columns(lines)
    reader = csv.reader(lines[header_line:], delimiter=delimiter, skipinitialspace=True)
    rows = []
    for cells in reader:
        line_number = header_line + reader.line_num
        values = [cells[index].strip() if index < len(cells) else "" for index in indexes]
        if all(values):
            rows.append(ManifestRow(line_number, *values))
        elif any(cell.strip() for cell in cells):
            raise ValueError(f"line {line_number} needs both file and scientific_name")
    if not rows:
        raise ValueError("there are no rows below the header")
    return rows


def read_manifest(path: Path) -> list[ManifestRow]:
    try:
        if path.stat().st_size > MAX_FILE_BYTES:
            raise ValueError(f"the file exceeds {MAX_FILE_BYTES} bytes")
        with path.open(encoding="utf-8-sig") as file:
            return parse_rows(file.readlines())
    except UnicodeDecodeError as error:
        raise CommandError(f'{path} is not UTF-8. Save it as "CSV UTF-8".') from error
    except (OSError, ValueError, csv.Error) as error:
        raise CommandError(f"Cannot read {path}: {error}.") from error
