"""Imports GRIB files. This module loads ecCodes, so the API process must not import it."""

from pathlib import Path

from tqdm import tqdm

from leemark.weather.cubes import Values
from leemark.weather.grib.assembly import assemble_cubes
from leemark.weather.grib.messages import Field, decode_field
from leemark.weather.models import StoredCube
from leemark.weather.services import store_cubes

# Index files that are published beside GRIB files, and the temporary names of downloaders.
IGNORED_SUFFIXES = {".idx", ".index", ".part", ".partial", ".tmp", ".crdownload"}


def list_grib_files(directory: Path) -> list[Path]:
    """List files by exclusion, because NOAA's GRIB files have no common suffix."""
    return sorted(
        path
        for path in directory.rglob("*")
        if path.is_file()
        and path.suffix.lower() not in IGNORED_SUFFIXES
        and not any(part.startswith(".") for part in path.relative_to(directory).parts)
    )


def import_fields(*, fields: list[Field], show_progress: bool = False) -> list[StoredCube]:
    """Store `fields` in one transaction, or raise `GribFileError` and store nothing."""
    with tqdm(total=len(fields), desc="Importing", unit="field", disable=not show_progress) as bar:

        def decode(field: Field) -> Values:
            bar.update(min(1, len(fields) - bar.n))
            return decode_field(field)

        stored_cubes = store_cubes(cubes=assemble_cubes(fields, decode))
        # Fields that no variable needs are never decoded.
        bar.update(len(fields) - bar.n)
    return stored_cubes
