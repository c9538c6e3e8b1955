"""Writes to the store. Files are written first, and one commit makes all of them visible."""

import uuid
from collections.abc import Iterable
from dataclasses import asdict

import numpy as np
from django.db import connection, transaction
from django.utils import timezone

from leemark.weather.cube_files import open_cube, write_cube
from leemark.weather.cubes import Cube, CubeSteps, Values
from leemark.weather.models import StoredCube, WeatherStore
from leemark.weather.sea_cells import map_nearest_sea_cells
from leemark.weather.selectors import get_active_cubes

STORE_LOCK_ID = 0x47524942


def acquire_store_lock() -> None:
    """Wait for other writers. The lock is held until the current transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [STORE_LOCK_ID])


def try_acquire_store_lock() -> bool:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(%s)", [STORE_LOCK_ID])
        return bool(cursor.fetchone()[0])


@transaction.atomic
def store_cubes(*, cubes: Iterable[CubeSteps]) -> list[StoredCube]:
    """Store all of `cubes` or none. They are consumed one at a time, to bound memory.

    Steps are merged into a stored cube of the same run, since a run can come as one file per step.
    """
    acquire_store_lock()
    stored_cubes: list[StoredCube] = []
    try:
        for steps in cubes:
            stored_cube = StoredCube(
                variable_name=steps.variable.name,
                run_time=steps.run_time,
                grid_fields=asdict(steps.grid),
                imported_at=timezone.now(),
            )
            stored_cubes.append(stored_cube)
            merge_steps(stored_cube, steps)
    except BaseException:
        for stored_cube in stored_cubes:
            stored_cube.path.unlink(missing_ok=True)
        raise
    renew_store_version()
    return stored_cubes


def merge_steps(stored_cube: StoredCube, steps: CubeSteps) -> None:
    previous_cubes = get_active_cubes().filter(
        variable_name=stored_cube.variable_name,
        run_time=stored_cube.run_time,
        grid_fields=stored_cube.grid_fields,
    )
    values_by_hour: dict[float, Values] = {}
    for previous_cube in previous_cubes:
        if previous_cube.path.exists():
            step_values = open_cube(previous_cube).values.T
            values_by_hour.update(zip(previous_cube.step_hours, step_values, strict=True))
    values_by_hour.update(steps.values_by_hour)
    retire_cubes(previous_cubes)

    step_hours = sorted(values_by_hour)
    values = np.stack([values_by_hour[hour] for hour in step_hours], axis=1, dtype=np.float16)
    sea_radius_km = steps.variable.value.sea_radius_km
    nearest_sea_cells = np.empty(0, np.int32)
    if sea_radius_km is not None:
        is_sea = ~np.isnan(values[0]).all(axis=0)
        nearest_sea_cells = map_nearest_sea_cells(steps.grid, is_sea, sea_radius_km)
    cube = Cube(steps.variable, np.array(step_hours), values.transpose(2, 0, 1), nearest_sea_cells)
    save_cube(stored_cube, cube)


def save_cube(stored_cube: StoredCube, cube: Cube) -> None:
    stored_cube.step_hours = cube.step_hours.tolist()
    write_cube(stored_cube, cube)
    stored_cube.save()


def retire_cubes(cubes: Iterable[StoredCube]) -> None:
    """Hide `cubes` from new reads. Their files stay for the reads that are in progress."""
    StoredCube.objects.filter(pk__in=[cube.pk for cube in cubes]).update(retired_at=timezone.now())


def renew_store_version() -> None:
    WeatherStore.objects.update_or_create(pk=1, defaults={"version": uuid.uuid4()})
