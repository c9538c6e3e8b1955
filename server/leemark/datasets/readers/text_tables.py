"""CSV and other delimited text."""

import csv
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import NamedTuple, TextIO

from leemark.datasets.errors import DatasetError, UnknownLayoutError
from leemark.datasets.readers.layouts import POSITION_COLUMNS, add_rows, find_layout, infer_cells
from leemark.datasets.readers.rows import Row, normalize_column
from leemark.datasets.records import Dataset

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_COUNT = 20
MAX_HEADER_LENGTH = 10_000


class Header(NamedTuple):
    line_number: int
    delimiter: str
    columns: list[str]


def find_header(file: TextIO) -> Header | None:
    """Consume lines up to the first that names a latitude and a longitude column."""
    for line_number, line in enumerate(islice(file, MAX_HEADER_LINE_COUNT), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line[:MAX_HEADER_LENGTH]], delimiter=delimiter), [])
            columns = [normalize_column(cell) for cell in cells]
            if set(columns) >= POSITION_COLUMNS:
                return Header(line_number, delimiter, columns)
    return None


def read_rows(file: TextIO, header: Header, inferred_cells: dict[str, str]) -> Iterator[Row]:
    columns = header.columns
    empty_cells = dict.fromkeys(columns, "") | inferred_cells
    reader = csv.reader(file, delimiter=header.delimiter, skipinitialspace=True)
    for values in reader:
        if not "".join(values).strip():
            continue
        cells = empty_cells | dict(zip(columns, values, strict=False))
        row = Row(f"line {header.line_number + reader.line_num}", cells)
        if "".join(values[len(columns) :]).strip():
            row.error = f"{len(values)} cells under {len(columns)} column names"
        elif "\n" in cells.get("name", "") and header.delimiter in cells["name"]:
            raise DatasetError(f"{row.location}: a name spans several rows: close its quote")
        yield row


def read_text_table(path: Path) -> Dataset:
    # The UKHO's file has stray bytes in columns that are not read. `parse_name` reports the rest.
    with path.open(encoding="utf-8-sig", errors="replace", newline="") as file:
        header = find_header(file)
        if header is None:
            raise UnknownLayoutError("no latitude and longitude columns")
        inferred_cells = infer_cells(set(header.columns), path.name)
        layout = find_layout({*header.columns, *inferred_cells})
        if layout is None:
            raise UnknownLayoutError("no type or seabed column")
        dataset = Dataset(layout.label)
        add_rows(dataset, layout, read_rows(file, header, inferred_cells))
    return dataset
