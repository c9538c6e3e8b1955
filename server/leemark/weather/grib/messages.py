"""Reads GRIB files in two passes: all headers first, then the values of one field at a time."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import BinaryIO

import eccodes
import numpy as np

from leemark.weather.cubes import Values
from leemark.weather.grib.cropping import Crop, crop_to_coverage, read_grid
from leemark.weather.grib.errors import GribFileError
from leemark.weather.grib.parameters import Parameter, Unit, identify_parameter
from leemark.weather.series import convert_to_epoch_hours

MAX_POINT_COUNT = 20_000_000
MAX_STEP_HOURS = 60 * 24
MAX_PADDING_BYTES = 4096
PADDING_CHARACTERS = b"\0\r\n "
MISSING_VALUE = 1e20


@dataclass(frozen=True)
class Field:
    """The header of a message. Hours count from the Unix epoch, and are equal for an instant."""

    path: Path
    offset: int
    parameter: Parameter
    unit: Unit
    crop: Crop
    run_time: datetime
    start_hour: float
    valid_hour: float


@contextmanager
def open_grib_file(path: Path) -> Iterator[BinaryIO]:
    try:
        with path.open("rb", buffering=0) as file:
            yield file
    except eccodes.PrematureEndOfFileError as error:
        raise GribFileError(path, "the file is truncated: it ends inside a message") from error
    except (eccodes.CodesInternalError, ValueError) as error:
        raise GribFileError(path, f"the file is corrupt: {error}") from error
    except OSError as error:
        raise GribFileError(path, f"the file cannot be read: {error.strerror}") from error


def iterate_handles(file: BinaryIO) -> Iterator[int]:
    """Yield the messages from the current position. Each is released when the next is read."""
    while (handle := eccodes.codes_grib_new_from_file(file)) is not None:
        try:
            yield handle
        finally:
            eccodes.codes_release(handle)


def read_run_time(path: Path) -> datetime | None:
    """Return the run of the first message, or None while that message is incomplete."""
    try:
        with open_grib_file(path) as file:
            return next((read_time(handle, "data") for handle in iterate_handles(file)), None)
    except GribFileError:
        return None


def scan_file(path: Path) -> list[Field]:
    """Return the fields that Leemark uses, or raise `GribFileError`."""
    fields = []
    with open_grib_file(path) as file:
        end_offset = 0
        for handle in iterate_handles(file):
            offset = eccodes.codes_get_message_offset(handle)
            check_padding(file, end_offset, offset)
            end_offset = offset + eccodes.codes_get_message_size(handle)
            if field := read_field(handle, path, offset):
                fields.append(field)
        if end_offset == 0:
            raise GribFileError(path, "the file contains no GRIB message")
        check_padding(file, end_offset, path.stat().st_size)
    if not fields:
        raise GribFileError(
            path,
            "the file has no supported field on a regular latitude-longitude grid"
            " over Europe or North America",
        )
    return fields


def check_padding(file: BinaryIO, start_offset: int, end_offset: int) -> None:
    """Refuse data between messages. ecCodes silently skips a message whose start is damaged."""
    size = end_offset - start_offset
    padding = os.pread(file.fileno(), min(size, MAX_PADDING_BYTES), start_offset)
    if size > MAX_PADDING_BYTES or padding.strip(PADDING_CHARACTERS):
        raise ValueError(f"bytes {start_offset} to {end_offset} are not a GRIB message")


def read_field(handle: int, path: Path, offset: int) -> Field | None:
    identity = identify_parameter(handle)
    if identity is None or eccodes.codes_get_string(handle, "gridType") != "regular_ll":
        return None
    grid = read_grid(handle)
    point_count = eccodes.codes_get_size(handle, "values")
    if point_count != grid.row_count * grid.column_count or point_count > MAX_POINT_COUNT:
        raise ValueError(
            f"the message at byte {offset} has {point_count} values for a grid of"
            f" {grid.column_count} x {grid.row_count} (limit {MAX_POINT_COUNT})"
        )
    crop = crop_to_coverage(grid)
    if crop is None:
        return None
    run_time = read_time(handle, "data")
    valid_hour = convert_to_epoch_hours(read_time(handle, "validity"))
    run_hour = convert_to_epoch_hours(run_time)
    if abs(valid_hour - run_hour) > MAX_STEP_HOURS:
        raise ValueError(f"the step of the message at byte {offset} exceeds {MAX_STEP_HOURS} hours")
    eccodes.codes_set(handle, "stepUnits", "m")
    start_minute = eccodes.codes_get_long(handle, "startStep")
    start_hour = min(run_hour + start_minute / 60, valid_hour)
    return Field(path, offset, *identity, crop, run_time, start_hour, valid_hour)


def read_time(handle: int, key_prefix: str) -> datetime:
    date = eccodes.codes_get_long(handle, f"{key_prefix}Date")
    time = eccodes.codes_get_long(handle, f"{key_prefix}Time")
    return datetime.strptime(f"{date:08}{time:04}", "%Y%m%d%H%M").replace(tzinfo=UTC)


def decode_field(field: Field) -> Values:
    """Return one value per cell of the cropped grid, in the store's unit, with NaN for missing."""
    with open_grib_file(field.path) as file:
        file.seek(field.offset)
        for handle in iterate_handles(file):
            eccodes.codes_set(handle, "missingValue", MISSING_VALUE)
            values = eccodes.codes_get_float_array(handle, "values")
            return convert_unit(values.take(field.crop.point_indices), field)
    raise GribFileError(field.path, "the file was truncated during the import")


def convert_unit(values: Values, field: Field) -> Values:
    unit = field.unit
    values[values == MISSING_VALUE] = np.nan
    values *= unit.scale
    values += unit.offset
    if (values < unit.minimum).any() or (values > unit.maximum).any():
        raise ValueError(
            f"{field.parameter.name} at byte {field.offset} has values outside"
            f" {unit.minimum} to {unit.maximum}"
        )
    return values
