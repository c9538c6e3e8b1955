"""Recognises a table by its columns, and turns its rows into a dataset."""

from collections.abc import Callable, Iterable, Set
from typing import NamedTuple

from leemark.datasets.errors import DatasetError, InvalidRowError
from leemark.datasets.readers import sites
from leemark.datasets.readers.protected_sites import parse_protected_row
from leemark.datasets.readers.rows import Row
from leemark.datasets.readers.seabed import parse_seabed_row
from leemark.datasets.readers.values import parse_scale
from leemark.datasets.records import Dataset, Record, SkipReason

POSITION_COLUMNS = {"latitude", "longitude"}


class Layout(NamedTuple):
    label: str
    columns: set[str]
    parse_row: Callable[[Row], Record]


# The first layout whose columns are all present applies.
LAYOUTS = [
    Layout("UKHO wrecks", {"wreck_category"}, sites.parse_ukho_row),
    Layout("NOAA ENC wrecks", {"feature_type", "quasou"}, sites.parse_noaa_enc_row),
    Layout("NOAA AWOIS wrecks", {"gp_quality"}, sites.parse_noaa_awois_row),
    Layout("Shom wrecks", {"brassiage"}, sites.parse_shom_row),
    Layout("FWC reefs", {"deploy_id"}, sites.parse_fwc_row),
    Layout("Historic England sites", {"list_entry", "desig_date"}, parse_protected_row),
    Layout("EMODnet seabed", {"folk_5cl_txt"}, parse_seabed_row),
    Layout("sites", {"type"}, sites.parse_plain_row),
    Layout("seabed", {"seabed"}, parse_seabed_row),
]


def find_layout(columns: Set[str]) -> Layout | None:
    return next((layout for layout in LAYOUTS if layout.columns <= columns), None)


def infer_cells(columns: Set[str], file_name: str) -> dict[str, str]:
    """Return the `type` that `file_name` gives to a table that has no such column."""
    site_type = sites.find_site_type(file_name)
    return {"type": site_type} if site_type and "type" not in columns else {}


def add_rows(dataset: Dataset, layout: Layout, rows: Iterable[Row]) -> None:
    """Skip invalid rows. Raise `DatasetError` if there is no row, or most are invalid."""
    row_count, errors = 0, []
    for row in rows:
        row_count += 1
        try:
            if row.error:
                raise InvalidRowError(row.error)
            record = layout.parse_row(row)
        except InvalidRowError as error:
            record = SkipReason.INVALID
            errors.append(f"{row.location}: {error}")
        dataset.add_record(record)
        if scale := parse_scale(row.get_text("scale")):
            dataset.scale = max(dataset.scale or 0, scale)
    if row_count == 0:
        raise DatasetError("the table has no rows")
    if len(errors) > row_count / 2:
        raise DatasetError(f"{len(errors)} of {row_count} rows are invalid, first {errors[0]}")
    dataset.row_errors += errors
