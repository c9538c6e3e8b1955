"""A cube is one variable of one model run on one grid, at all of its steps."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any

import numpy as np
from numpy.typing import NDArray

from leemark.weather.grids import NO_SEA_CELL, Grid, GridPositions, IndexArray
from leemark.weather.series import FloatArray
from leemark.weather.variables import PRESSURE_OFFSET_HPA, Variable

Values = NDArray[np.floating[Any]]


@dataclass(frozen=True)
class CubeSteps:
    """The input of the store: arrays of shape (component, cell), by hour since the Unix epoch."""

    variable: Variable
    run_time: datetime
    grid: Grid
    values_by_hour: Mapping[float, Values]


@dataclass(frozen=True)
class Cube:
    variable: Variable
    step_hours: FloatArray
    # Shape (cell, component, step), so that the series of one position is contiguous.
    values: NDArray[np.float16]
    # Empty unless the variable has a `sea_radius_km`.
    nearest_sea_cells: NDArray[np.int32]


def find_enclosing_steps(
    variable: Variable, step_hours: FloatArray, hours: FloatArray
) -> tuple[IndexArray, IndexArray, NDArray[np.bool_]]:
    """Return the step at or before each hour, the one at or after it, and whether it is covered."""
    before = np.maximum(step_hours.searchsorted(hours, side="right") - 1, 0)
    after = np.minimum(step_hours.searchsorted(hours), len(step_hours) - 1)
    is_covered = (
        (hours >= step_hours[0])
        & (hours <= step_hours[-1])
        & (step_hours[after] - step_hours[before] <= variable.value.max_step_hours)
    )
    return before, after, is_covered


def sample_cube(cube: Cube, positions: GridPositions, hours: FloatArray) -> dict[str, Values]:
    """Return arrays of shape (position, hour), by `WeatherSeries` name."""
    variable, definition = cube.variable, cube.variable.value
    before, after, is_covered = find_enclosing_steps(variable, cube.step_hours, hours)
    steps = sample_positions(cube, positions, slice(before[0], after[-1] + 1))

    # Without a second step the duration is 0, and so is the time since the step before.
    durations = np.maximum(cube.step_hours[after] - cube.step_hours[before], 1e-9)
    fractions = np.where(is_covered, (hours - cube.step_hours[before]) / durations, np.nan)
    weights = fractions.astype(np.float32)
    before, after = before - before[0], after - before[0]
    if variable is Variable.PRECIPITATION:
        before = after

    def interpolate(values: Values) -> Values:
        start_values = values.take(before, axis=-1)
        return np.asarray(start_values + (values.take(after, axis=-1) - start_values) * weights)

    if definition.direction_series_name:
        # Interpolating the components would understate the speed while the wind veers.
        east, north = steps[:, 0], steps[:, 1]
        return {
            definition.series_name: interpolate(np.hypot(east, north)),
            definition.direction_series_name: compute_origin_deg(
                interpolate(east), interpolate(north)
            ),
        }
    if definition.is_vector:
        values = np.hypot(interpolate(steps[:, 0]), interpolate(steps[:, 1]))
    elif variable is Variable.WAVE_DIRECTION:
        angles = np.radians(steps[:, 0])
        values = compute_origin_deg(interpolate(-np.sin(angles)), interpolate(-np.cos(angles)))
    elif variable is Variable.PRESSURE:
        values = interpolate(steps[:, 0]) + PRESSURE_OFFSET_HPA
    else:
        values = interpolate(steps[:, 0])
    return {definition.series_name: values}


def sample_positions(cube: Cube, positions: GridPositions, step_range: slice) -> Values:
    """Return an array of shape (position, component, step)."""
    values = cube.values[:, :, step_range]
    sea_radius_km = cube.variable.value.sea_radius_km
    steps: Values
    if sea_radius_km is None:
        corners = values[positions.corner_cells].astype(np.float32)
        steps = np.einsum("pk,pkcs->pcs", positions.corner_weights, corners)
    else:
        cells = positions.find_sea_cells(cube.nearest_sea_cells, sea_radius_km)
        steps = values[cells].astype(np.float32)
        steps[cells == NO_SEA_CELL] = np.nan
    steps[~positions.is_inside] = np.nan
    return steps


def compute_origin_deg(east: Values, north: Values) -> Values:
    """Return the direction that a flow with these components comes from, 0 to 360."""
    return np.asarray(np.degrees(np.arctan2(east, north)) + 180)
