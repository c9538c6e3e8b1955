"""Chooses the reader of a file from its first bytes."""

import csv
import re
from collections.abc import Callable
from pathlib import Path

from pyogrio.errors import DataLayerError, DataSourceError
from pyproj.exceptions import ProjError
from rasterio.errors import RasterioError
from shapely.errors import ShapelyError

from leemark.datasets.errors import DatasetError, InvalidRowError
from leemark.datasets.readers.geojson import read_geojson
from leemark.datasets.readers.geonames import FIRST_LINE_PATTERN, read_geonames
from leemark.datasets.readers.grids import read_grid
from leemark.datasets.readers.s57 import read_cell
from leemark.datasets.readers.text_tables import read_text_table
from leemark.datasets.readers.vector_layers import read_vector_file
from leemark.datasets.records import Dataset

Reader = Callable[[Path], Dataset]

HEAD_SIZE = 16_384
READERS: list[tuple[re.Pattern[bytes], Reader]] = [
    # TIFF, BigTIFF, netCDF 3 and netCDF 4.
    (re.compile(rb"II[*+]\0|MM\0[*+]|CDF[\x01\x02\x05]|\x89HDF"), read_grid),
    # An ISO 8211 leader, and the parameter field that only a base cell has.
    (re.compile(rb"\d{5}3LE1.{0,500}DSPM", re.DOTALL), read_cell),
    # Shapefile, GeoPackage and Excel workbook. Other ZIP files are extracted before this point.
    (re.compile(rb"\0\0\x27\x0a|SQLite format 3\0.{52}GP|PK\x03\x04", re.DOTALL), read_vector_file),
    (re.compile(rb'(\xef\xbb\xbf)?\s*\{.*"(Feature|features")', re.DOTALL), read_geojson),
    (FIRST_LINE_PATTERN, read_geonames),
    (re.compile(rb"[^\0]+\Z"), read_text_table),
]
# What a reader raises for a damaged file.
READ_ERRORS = (
    DatasetError,
    InvalidRowError,
    DataLayerError,
    DataSourceError,
    ProjError,
    RasterioError,
    ShapelyError,
    csv.Error,
    OSError,
    UnicodeError,
)


def find_reader(path: Path) -> Reader | None:
    with path.open("rb") as file:
        head = file.read(HEAD_SIZE)
    return next((reader for pattern, reader in READERS if pattern.match(head)), None)
