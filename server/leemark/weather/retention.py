"""Removes the hours that are superseded or older than the retention period."""

from collections import defaultdict
from dataclasses import replace
from datetime import timedelta

import numpy as np
from django.db import transaction
from django.utils import timezone

from leemark.weather.cube_files import open_cube
from leemark.weather.cubes import find_enclosing_steps
from leemark.weather.grids import Grid
from leemark.weather.models import StoredCube
from leemark.weather.selectors import get_active_cubes
from leemark.weather.series import convert_to_epoch_hours
from leemark.weather.services import (
    renew_store_version,
    retire_cubes,
    save_cube,
    try_acquire_store_lock,
)
from leemark.weather.variables import Variable

RETENTION_PERIOD = timedelta(days=30)
# Longer than any read, since a read that began before a cube was retired still opens its file.
FILE_DELETION_DELAY = timedelta(minutes=10)


@transaction.atomic
def prune_store() -> None:
    if not try_acquire_store_lock():
        return
    delete_retired_cubes()
    # The import time counts too, so that an old run can be imported and inspected.
    cutoff = timezone.now() - RETENTION_PERIOD
    expired_cubes = [
        cube
        for cube in get_active_cubes().filter(imported_at__lt=cutoff)
        if cube.step_hours[-1] < convert_to_epoch_hours(cutoff)
    ]
    retire_cubes(expired_cubes)
    if trim_superseded_cubes() or expired_cubes:
        renew_store_version()


def delete_retired_cubes() -> None:
    cubes = StoredCube.objects.filter(retired_at__lt=timezone.now() - FILE_DELETION_DELAY)
    for cube in cubes:
        cube.path.unlink(missing_ok=True)
    cubes.delete()


def trim_superseded_cubes() -> int:
    """Cut each cube to the hours that no newer run on its grid covers. Return the change count."""
    change_count = 0
    newer_hours: dict[tuple[Variable, Grid], set[float]] = defaultdict(set)
    for cube in get_active_cubes().order_by("-run_time"):
        step_hours = np.array(cube.step_hours)
        hours = np.union1d(np.arange(step_hours[0], step_hours[-1]), step_hours)
        before, _, is_covered = find_enclosing_steps(cube.variable, step_hours, hours)
        superseded_hours = newer_hours[cube.variable, cube.grid]
        is_needed = is_covered & [hour not in superseded_hours for hour in hours]
        superseded_hours.update(hours[is_covered])
        if not is_needed.any() or not cube.path.exists():
            retire_cubes([cube])
            change_count += 1
            continue
        # The step after the last needed hour is kept for interpolation.
        step_range = slice(before[is_needed][0], before[is_needed][-1] + 2)
        if len(step_hours[step_range]) < len(step_hours):
            trim_cube(cube, step_range)
            change_count += 1
    return change_count


def trim_cube(stored_cube: StoredCube, step_range: slice) -> None:
    cube = open_cube(stored_cube)
    trimmed_cube = StoredCube(
        variable_name=stored_cube.variable_name,
        run_time=stored_cube.run_time,
        grid_fields=stored_cube.grid_fields,
        imported_at=stored_cube.imported_at,
    )
    save_cube(
        trimmed_cube,
        replace(cube, step_hours=cube.step_hours[step_range], values=cube.values[:, :, step_range]),
    )
    retire_cubes([stored_cube])
