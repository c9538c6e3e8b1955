"""Imports one file or archive. This module loads GDAL, so the API process must not import it."""

from collections.abc import Iterator, Mapping, Sequence
from enum import StrEnum
from pathlib import Path
from typing import NamedTuple

from leemark.datasets.errors import DatasetError, UnknownLayoutError
from leemark.datasets.files import compute_checksum, extract_archive, is_archive, list_files
from leemark.datasets.models import ImportedFile
from leemark.datasets.readers.formats import READ_ERRORS, find_reader
from leemark.datasets.records import SkipReason
from leemark.datasets.services import delete_files, store_dataset

# A file with such a name is refused, not ignored, when no reader recognises its content.
DATASET_SUFFIXES = {".000", ".geojson", ".gpkg", ".nc", ".shp", ".tif", ".tiff", ".xlsx", ".zip"}
TABLE_SUFFIXES = {".csv", ".tsv"}


class Outcome(StrEnum):
    IMPORTED = "imported"
    UNCHANGED = "unchanged"
    IGNORED = "ignored"
    REFUSED = "refused"


class FileResult(NamedTuple):
    path: Path
    outcome: Outcome
    # The kind of an imported file, or why it is refused or, if it resembles a dataset, ignored.
    detail: str = ""
    counts: Mapping[str, int] = {}
    skip_counts: Mapping[SkipReason, int] = {}
    row_errors: Sequence[str] = ()


def import_content(path: Path, stored_path: Path) -> FileResult:
    reader, suffix = find_reader(path), path.suffix.lower()
    if reader is None:
        if suffix in DATASET_SUFFIXES | TABLE_SUFFIXES:
            raise DatasetError("the content is neither UTF-8 text nor a supported binary format")
        raise UnknownLayoutError("not a supported format")
    checksum = compute_checksum(path)
    if ImportedFile.objects.filter(checksum=checksum).exists():
        delete_files(ImportedFile.objects.filter(path=str(stored_path)).exclude(checksum=checksum))
        return FileResult(stored_path, Outcome.UNCHANGED)
    dataset = reader(path)
    counts = store_dataset(path=str(stored_path), checksum=checksum, dataset=dataset)
    return FileResult(
        stored_path,
        Outcome.IMPORTED,
        dataset.label,
        counts,
        dataset.skip_counts,
        dataset.row_errors,
    )


def import_file(path: Path, stored_path: Path) -> FileResult:
    """`stored_path` differs from `path` for an extracted member of an archive."""
    try:
        return import_content(path, stored_path)
    except UnknownLayoutError as error:
        suffix = path.suffix.lower()
        was_imported = ImportedFile.objects.filter(path=str(stored_path)).exists()
        if was_imported or suffix in DATASET_SUFFIXES:
            return FileResult(stored_path, Outcome.REFUSED, str(error))
        detail = str(error) if suffix in TABLE_SUFFIXES | {".json"} else ""
        return FileResult(stored_path, Outcome.IGNORED, detail)
    except READ_ERRORS as error:
        return FileResult(stored_path, Outcome.REFUSED, str(error.__cause__ or error))


def import_path(path: Path) -> Iterator[FileResult]:
    """Yield the result of a file, or of each member of an archive."""
    try:
        if not is_archive(path):
            yield import_file(path, path)
            return
        with extract_archive(path) as directory:
            for member in list_files(directory):
                stored_path = path / member.relative_to(directory)
                if is_archive(member):
                    yield FileResult(stored_path, Outcome.REFUSED, "extract this nested archive")
                else:
                    yield import_file(member, stored_path)
    except (DatasetError, OSError) as error:
        yield FileResult(path, Outcome.REFUSED, str(error))
