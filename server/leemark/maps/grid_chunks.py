"""Splits a depth grid into compressed chunks, and samples depths from them."""

import zlib
from collections.abc import Iterable, Iterator

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from leemark.maps.chart_data import DepthGrid
from leemark.maps.models import ChartSource, DepthGridChunk

CHUNK_SIZE = 128
# Cells stored around a chunk, so that interpolation agrees on both sides of its edge.
CHUNK_MARGIN = 2
# Stored as 16-bit decimetres. Clamping the land also stops a cliff from displacing contours.
MIN_DEPTH_M, MAX_DEPTH_M = -5, 1500
NO_DATA = np.iinfo(np.int16).min


def split_grid(grid: DepthGrid, source: ChartSource) -> Iterator[DepthGridChunk]:
    """Yield the unsaved chunks of `grid` that contain water."""
    decimetres = np.round(np.clip(grid.depths_m, MIN_DEPTH_M, MAX_DEPTH_M) * 10)
    cells = np.pad(np.nan_to_num(decimetres, nan=NO_DATA).astype("<i2"), CHUNK_MARGIN, mode="edge")
    padded_size = CHUNK_SIZE + 2 * CHUNK_MARGIN
    for row in range(0, grid.depths_m.shape[0], CHUNK_SIZE):
        for column in range(0, grid.depths_m.shape[1], CHUNK_SIZE):
            chunk = cells[row : row + padded_size, column : column + padded_size]
            if chunk.max() <= 0:
                continue
            row_count, column_count = (size - 2 * CHUNK_MARGIN for size in chunk.shape)
            yield DepthGridChunk(
                source=source,
                west=grid.west + column * grid.cell_width,
                east=grid.west + (column + column_count) * grid.cell_width,
                north=grid.north - row * grid.cell_height,
                south=grid.north - (row + row_count) * grid.cell_height,
                row_count=row_count,
                column_count=column_count,
                data=zlib.compress(chunk.tobytes(), level=1),
            )


def decode_depths_m(chunk: DepthGridChunk) -> NDArray[np.float64]:
    cells = np.frombuffer(zlib.decompress(chunk.data), "<i2")
    depths_m = np.where(cells == NO_DATA, np.nan, cells / 10)
    return depths_m.reshape(chunk.row_count + 2 * CHUNK_MARGIN, -1)


def sample_chunk(
    chunk: DepthGridChunk, lons: NDArray[np.float64], lats: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return the depths at positions inside `chunk`. `lons` and `lats` have the same shape."""
    rows = (chunk.north - lats) / (chunk.north - chunk.south) * chunk.row_count
    columns = (lons - chunk.west) / (chunk.east - chunk.west) * chunk.column_count
    indices = np.array([rows, columns]) + CHUNK_MARGIN - 0.5
    # An unfiltered quadratic B-spline is smooth and never overshoots the measured depths.
    samples = ndimage.map_coordinates(decode_depths_m(chunk), indices, order=2, prefilter=False)
    return np.asarray(samples)


def sample_depths_m(
    chunks: Iterable[DepthGridChunk], lons: NDArray[np.float64], lats: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return depths by `[lat, lon]`, or NaN. Where `chunks` overlap, the earlier one wins."""
    depths_m = np.full((len(lats), len(lons)), np.nan)
    for chunk in chunks:
        row_mask = (lats >= chunk.south) & (lats <= chunk.north)
        column_mask = (lons >= chunk.west) & (lons <= chunk.east)
        samples = sample_chunk(chunk, *np.meshgrid(lons[column_mask], lats[row_mask]))
        window = np.ix_(row_mask, column_mask)
        depths_m[window] = np.where(np.isnan(depths_m[window]), samples, depths_m[window])
    return depths_m
