"""Reads rules from a CSV file: the bundled one, or an operator's."""

import csv
import io
import re
from collections.abc import Iterator
from pathlib import Path

from django.core.management.base import CommandError

from leemark.regulations.forms import COLUMN_NAMES, RegulationRowForm
from leemark.regulations.models import Regulation, RegulationScope, SourceType

MAX_FILE_BYTES = 5_000_000
MAX_HEADER_LINE = 20
MAX_REPORTED_ERRORS = 50
DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = ("region_code", "species", "source")
CHOICE_DEFAULTS = {"scope": RegulationScope.ALL, "source_type": SourceType.SECONDARY}


class RegulationFileError(CommandError):
    pass


def remove_separators(text: str) -> str:
    return re.sub(r"[\W_]", "", text).lower()


COLUMN_BY_HEADING = {remove_separators(name): name for name in COLUMN_NAMES}


def read_text(path: Path) -> str:
    try:
        if path.stat().st_size > MAX_FILE_BYTES:
            raise RegulationFileError(f"{path} exceeds the limit of {MAX_FILE_BYTES} bytes.")
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise RegulationFileError(f'{path} is not UTF-8. Save it as "CSV UTF-8".') from error
    except OSError as error:
        raise RegulationFileError(f"Cannot read {path}: {error.strerror}.") from error


def find_header(lines: list[str]) -> tuple[int, str, list[str]]:
    """Return the header's line number, its delimiter and its column names."""
    for line_number, line in enumerate(lines[:MAX_HEADER_LINE], start=1):
        for delimiter in DELIMITERS:
            headings = [heading.strip() for heading in line.split(delimiter)]
            columns = [COLUMN_BY_HEADING.get(remove_separators(text), text) for text in headings]
            if set(REQUIRED_COLUMNS) <= set(columns):
                return line_number, delimiter, [column.strip('"') for column in columns]
    raise RegulationFileError(f"No header row has the columns {', '.join(REQUIRED_COLUMNS)}.")


def validate_columns(columns: list[str]) -> None:
    for column in filter(None, columns):
        if column not in COLUMN_NAMES:
            raise RegulationFileError(
                f"Unknown column {column!r}. The columns are {', '.join(COLUMN_NAMES)}."
            )
        if columns.count(column) > 1:
            raise RegulationFileError(f"The column {column!r} occurs more than once.")


def read_rows(path: Path) -> Iterator[tuple[int, list[str], list[str]]]:
    """Yield the line number, the column names and the cells of each non-empty row."""
    lines = io.StringIO(read_text(path)).readlines()
    header_line, delimiter, columns = find_header(lines)
    validate_columns(columns)
    reader = csv.reader(lines[header_line:], delimiter=delimiter, skipinitialspace=True)
    try:
        for cells in reader:
            if any(cell.strip() for cell in cells):
                yield header_line + reader.line_num, columns, [cell.strip() for cell in cells]
    except csv.Error as error:
        raise RegulationFileError(f"Line {header_line + reader.line_num}: {error}.") from error


def parse_row(columns: list[str], cells: list[str]) -> Regulation:
    """Return an unsaved rule, or raise `ValueError` with the invalid columns and their values."""
    for index, cell in enumerate(cells):
        if cell and (index >= len(columns) or not columns[index]):
            raise ValueError(f"the cell {cell!r} has no column heading.")
    values = dict.fromkeys(COLUMN_NAMES, "") | dict(zip(columns, cells, strict=False))
    for name, default in CHOICE_DEFAULTS.items():
        values[name] = values[name].lower().replace(" ", "_") or default
    form = RegulationRowForm(values)
    if form.errors:
        messages = [
            f"{name} {values[name][:60]!r}: {errors[0]}" if name in values else str(errors[0])
            for name, errors in form.errors.items()
        ]
        raise ValueError(" ".join(messages))
    return form.instance


def read_regulations(path: Path) -> list[Regulation]:
    """Return the unsaved rules of a file, or raise `RegulationFileError` with its invalid rows."""
    regulations: list[Regulation] = []
    line_by_key: dict[str, int] = {}
    errors: list[str] = []
    for line_number, columns, cells in read_rows(path):
        try:
            regulation = parse_row(columns, cells)
            first_line = line_by_key.setdefault(regulation.key, line_number)
            if first_line != line_number:
                raise ValueError(f"same region_code, species, scope, source as line {first_line}.")
            regulations.append(regulation)
        except ValueError as error:
            errors.append(f"Line {line_number}: {error}")
        if len(errors) == MAX_REPORTED_ERRORS:
            errors.append(f"Stopped after {MAX_REPORTED_ERRORS} invalid rows.")
            break
    if errors:
        raise RegulationFileError("\n".join([f"Nothing was imported from {path}.", *errors]))
    if not regulations:
        raise RegulationFileError(f"{path} has no rows below its header.")
    return regulations
