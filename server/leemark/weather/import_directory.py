"""One pass over `WEATHER_IMPORT_DIR`."""

import logging
import os
from pathlib import Path

from django.db import transaction
from django.utils import timezone

from leemark.weather.grib.errors import GribFileError
from leemark.weather.grib.messages import Field, read_run_time, scan_file
from leemark.weather.importing import import_fields, list_grib_files
from leemark.weather.models import ProcessedFile
from leemark.weather.services import try_acquire_store_lock

logger = logging.getLogger(__name__)

# A file that was modified more recently than this may still be being copied.
MIN_FILE_AGE_SECONDS = 30


@transaction.atomic
def import_changed_files(*, directory: Path) -> None:
    """Import new and changed files. Do nothing while another import runs."""
    if not try_acquire_store_lock():
        return
    statuses = {path: path.stat() for path in list_grib_files(directory)}
    known_files = ProcessedFile.objects.filter(path__startswith=f"{directory}{os.sep}")
    known_files.exclude(path__in=[str(path) for path in statuses]).delete()
    processed = set(ProcessedFile.objects.values_list("path", "signature"))
    changed_paths = [
        path for path in statuses if (str(path), format_signature(statuses[path])) not in processed
    ]

    errors: dict[Path, str] = {}
    fields_by_path = {}
    for path in select_complete_files(changed_paths, statuses):
        try:
            fields_by_path[path] = scan_file(path)
        except GribFileError as error:
            errors[path] = str(error)
    errors |= import_valid_files(fields_by_path)

    for path in fields_by_path | errors:
        defaults = {"signature": format_signature(statuses[path]), "error": errors.get(path, "")}
        ProcessedFile.objects.update_or_create(path=str(path), defaults=defaults)
    for message in errors.values():
        logger.error("Refused weather file %s", message)


def format_signature(status: os.stat_result) -> str:
    return f"{status.st_size}-{status.st_mtime_ns}"


def select_complete_files(paths: list[Path], statuses: dict[Path, os.stat_result]) -> list[Path]:
    """Leave out the files that are being copied, and the other files of their runs."""
    now = timezone.now().timestamp()
    recent_paths = {
        path for path in paths if abs(now - statuses[path].st_mtime) < MIN_FILE_AGE_SECONDS
    }
    run_times = {path: read_run_time(path) for path in paths}
    incomplete_runs = {run_times[path] for path in recent_paths} - {None}
    return [
        path
        for path in paths
        if path not in recent_paths and run_times[path] not in incomplete_runs
    ]


def import_valid_files(fields_by_path: dict[Path, list[Field]]) -> dict[Path, str]:
    """Return the errors of the files that failed to decode. The others are imported."""
    errors: dict[Path, str] = {}
    while valid_paths := [path for path in fields_by_path if path not in errors]:
        try:
            import_fields(fields=[field for path in valid_paths for field in fields_by_path[path]])
            break
        except GribFileError as error:
            errors[error.path] = str(error)
    return errors
