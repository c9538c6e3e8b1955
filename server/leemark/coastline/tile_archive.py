"""The bundled coastline: a ZIP file with the land polygons of each tile that has land."""

from collections.abc import Iterable
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import NamedTuple
from zipfile import ZIP_LZMA, ZipFile, ZipInfo

import numpy as np
import shapely
from django.conf import settings
from numpy.typing import NDArray

ARCHIVE_PATH = settings.SERVER_DATA_DIR / "coastline.zip"
# Tiles are one degree square, so a coordinate step is at most 6.8 m.
STEPS_PER_DEGREE = 2**14

Geometries = NDArray[np.object_]


class TileKey(NamedTuple):
    west: int
    south: int


def encode_polygons(polygons: Geometries) -> bytes:
    """Return int32 values: two counts, ring sizes, rings per polygon, x deltas, y deltas."""
    _, coordinates, offsets = shapely.to_ragged_array(polygons)
    ring_sizes, ring_counts = map(np.diff, offsets)
    deltas = np.diff(np.round(coordinates * STEPS_PER_DEGREE), axis=0, prepend=0)
    header = [len(ring_sizes), len(ring_counts)]
    values = np.concatenate([header, ring_sizes, ring_counts, *deltas.T]).astype("<i4")
    # Zigzag coding and byte planes turn the high bytes into runs of zeros.
    return ((values << 1) ^ (values >> 31)).view(np.uint8).reshape(-1, 4).T.tobytes()


def decode_polygons(content: bytes) -> Geometries:
    codes = np.frombuffer(content, np.uint8).reshape(4, -1).T.copy().view("<i4").ravel()
    values = (codes >> 1) ^ -(codes & 1)
    ring_sizes, ring_counts, deltas = np.split(values[2:], np.cumsum(values[:2]))
    coordinates = np.cumsum(np.column_stack(np.split(deltas, 2)), axis=0) / STEPS_PER_DEGREE
    offsets = [np.cumsum([0, *sizes]) for sizes in (ring_sizes, ring_counts)]
    return shapely.from_ragged_array(shapely.GeometryType.POLYGON, coordinates, offsets)


def write_archive(path: Path, tiles: Iterable[tuple[TileKey, Geometries]]) -> None:
    with ZipFile(path, "w") as archive:
        for key, polygons in tiles:
            # `ZipInfo` has a fixed date, which keeps the file reproducible.
            entry = ZipInfo(f"{key.west},{key.south}")
            archive.writestr(entry, encode_polygons(polygons), ZIP_LZMA)


@cache
def open_archive() -> ZipFile:
    # In memory, because forked workers would share the offset of a file descriptor.
    return ZipFile(BytesIO(ARCHIVE_PATH.read_bytes()))


def list_tile_keys() -> list[TileKey]:
    return [TileKey(*map(int, name.split(","))) for name in open_archive().namelist()]


def read_polygons(key: TileKey) -> Geometries:
    """Return the tile's land in degrees. Exterior rings are counterclockwise."""
    try:
        content = open_archive().read(f"{key.west},{key.south}")
    except KeyError:
        return np.empty(0, dtype=object)
    return decode_polygons(content)
