"""A cube file holds `nearest_sea_cells` as int32, then `values` as float16, with no header."""

import mmap
import os

import numpy as np

from leemark.weather.cubes import Cube
from leemark.weather.models import StoredCube


def write_cube(stored_cube: StoredCube, cube: Cube) -> None:
    stored_cube.path.parent.mkdir(parents=True, exist_ok=True)
    with stored_cube.path.open("xb") as file:
        file.write(cube.nearest_sea_cells.data)
        file.write(np.ascontiguousarray(cube.values).data)
        file.flush()
        os.fsync(file.fileno())


def open_cube(stored_cube: StoredCube) -> Cube:
    """Map the file into memory for as long as the result is referenced.

    A mapping that stayed open would add every page ever read to the process's resident size.
    """
    with stored_cube.path.open("rb", buffering=0) as file:
        buffer = mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
    cell_count = stored_cube.grid.cell_count
    is_masked = stored_cube.variable.value.sea_radius_km is not None
    nearest_sea_cells = np.frombuffer(buffer, np.int32, count=cell_count if is_masked else 0)
    values = np.frombuffer(buffer, np.float16, offset=nearest_sea_cells.nbytes)
    return Cube(
        variable=stored_cube.variable,
        step_hours=np.array(stored_cube.step_hours),
        values=values.reshape(cell_count, -1, len(stored_cube.step_hours)),
        nearest_sea_cells=nearest_sea_cells,
    )
