"""Depth grids in GeoTIFF or netCDF."""

import warnings
from collections.abc import Iterator
from contextlib import nullcontext
from pathlib import Path
from typing import Any

import numpy as np
import rasterio
from rasterio.enums import Resampling
from rasterio.errors import NotGeoreferencedWarning
from rasterio.vrt import WarpedVRT
from rasterio.windows import Window, from_bounds, subdivide

from leemark.coastline.extent import REGION_BOUNDS
from leemark.datasets.errors import DatasetError, UnknownLayoutError
from leemark.datasets.readers.values import METRES_PER_UNIT
from leemark.datasets.readers.vector_layers import WGS84
from leemark.datasets.records import Dataset
from leemark.maps.chart_data import DepthGrid

BLOCK_SIZE = 4096
NETCDF_VARIABLES = ("elevation", "z", "depth", "altitude", "topo", "band1")


def open_raster(source: str) -> Any:
    with warnings.catch_warnings(action="ignore", category=NotGeoreferencedWarning):
        return rasterio.open(source)


def find_depth_source(path: Path) -> str:
    """Return the GDAL name of the file, or of its elevation variable if it has several."""
    with open_raster(str(path)) as raster:
        for name in raster.subdatasets:
            if name.rsplit(":", 1)[-1].lower() in NETCDF_VARIABLES:
                return str(name)
        if raster.count == 0 or get_variable_name(raster) not in NETCDF_VARIABLES:
            raise UnknownLayoutError(f"no variable named {' or '.join(NETCDF_VARIABLES)}")
        if raster.dtypes[0] == "uint8":
            raise UnknownLayoutError("an image, not a grid of elevations")
    return str(path)


def get_variable_name(raster: Any) -> str:
    return str(raster.tags(1).get("NETCDF_VARNAME", "elevation")).lower()


def get_depth_factor(raster: Any) -> float:
    """Return the factor from the values of band 1 to metres below sea level."""
    unit = (raster.units[0] or "m").lower()
    if unit not in METRES_PER_UNIT:
        raise DatasetError(f"the grid's unit={unit!r} is not metres, feet or fathoms")
    default_direction = "down" if get_variable_name(raster) == "depth" else "up"
    is_depth = raster.tags(1).get("positive", default_direction) == "down"
    return METRES_PER_UNIT[unit] * (1 if is_depth else -1)


def list_windows(raster: Any) -> Iterator[tuple[Window, int]]:
    """Yield the blocks inside `REGION_BOUNDS`, each with the offset of its longitudes."""
    for west, south, east, north in REGION_BOUNDS:
        # Some grids count longitude from 0 to 360.
        for offset in (0, 360):
            region = from_bounds(west + offset, south, east + offset, north, raster.transform)
            (top, bottom), (left, right) = np.clip(
                np.round(region.toranges()), 0, [[raster.height], [raster.width]]
            ).astype(int)
            if top < bottom and left < right:
                window = Window.from_slices((top, bottom), (left, right))
                yield from ((block, offset) for block in subdivide(window, BLOCK_SIZE, BLOCK_SIZE))


def read_blocks(source: str) -> Iterator[DepthGrid]:
    with open_raster(source) as raster:
        if raster.transform.is_identity or (not raster.crs and max(map(abs, raster.bounds)) > 361):
            raise DatasetError("the grid has no coordinate reference system")
        factor = get_depth_factor(raster)
        scale, shift = raster.scales[0] * factor, raster.offsets[0] * factor
        needs_warp = (raster.crs and raster.crs.is_projected) or raster.transform.e > 0
        warp_options = {"dtype": "float32", "nodata": np.nan, "resampling": Resampling.bilinear}
        with (
            WarpedVRT(raster, src_crs=raster.crs or WGS84, crs=WGS84, **warp_options)
            if needs_warp
            else nullcontext(raster)
        ) as grid:
            for window, offset in list_windows(grid):
                values = grid.read(1, window=window, masked=True, out_dtype="float32")
                west, south, east, north = map(float, grid.window_bounds(window))
                depths_m = values.filled(np.nan) * scale + shift
                yield DepthGrid(depths_m, west - offset, south, east - offset, north)


def read_grid(path: Path) -> Dataset:
    return Dataset("depth grid", grids=read_blocks(find_depth_source(path)))
