"""GeoJSON, shapefiles, GeoPackages and Excel workbooks, through GDAL."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np
import pyogrio
import shapely
from pyproj import Transformer
from shapely.geometry.base import BaseGeometry

from leemark.datasets.errors import UnknownLayoutError
from leemark.datasets.readers.layouts import add_rows, find_layout, infer_cells
from leemark.datasets.readers.rows import Row, normalize_column
from leemark.datasets.records import Dataset

WGS84 = "EPSG:4326"


class Feature(NamedTuple):
    geometry: BaseGeometry
    fields: dict[str, Any]


def read_features(source: str, layer: str, **open_options: str) -> list[Feature]:
    """Return the features of `layer` in degrees. A missing geometry becomes an empty one."""
    metadata, _, wkb, columns = pyogrio.raw.read(
        source, layer=layer, force_2d=True, datetime_as_string=True, **open_options
    )
    if wkb is None:
        wkb = np.full(len(columns[0]) if len(columns) else 0, None)
    geometries = shapely.from_wkb(wkb, on_invalid="fix")
    if metadata["crs"] not in (None, WGS84):
        transformer = Transformer.from_crs(metadata["crs"], WGS84, always_xy=True)
        geometries = shapely.transform(geometries, transformer.transform, interleaved=False)
    geometries[shapely.is_missing(geometries)] = shapely.Point()
    names = metadata["fields"].tolist()
    return [
        Feature(geometry, dict(zip(names, values, strict=True)))
        for geometry, *values in zip(geometries, *(item.tolist() for item in columns), strict=True)
    ]


def convert_to_rows(features: list[Feature], inferred_cells: dict[str, str]) -> Iterator[Row]:
    columns = [normalize_column(name) for name in features[0].fields]
    for number, (geometry, fields) in enumerate(features, start=1):
        cells = inferred_cells.copy()
        # Several fields can share a column, such as `Depth` and `depth` in one GeoJSON file.
        for column, value in zip(columns, fields.values(), strict=True):
            text = "" if value is None or str(value) == "nan" else str(value)
            cells[column] = cells.get(column) or text
        yield Row(f"feature {number}", cells, None if geometry.is_empty else geometry)


def read_vector_file(path: Path, *, driver_prefix: str = "") -> Dataset:
    source, dataset = f"{driver_prefix}{path}", None
    for layer, _ in pyogrio.list_layers(source):
        features = read_features(source, layer)
        if not features:
            continue
        columns = set(map(normalize_column, features[0].fields))
        inferred_cells = infer_cells(columns, path.name)
        if layout := find_layout({*columns, *inferred_cells}):
            dataset = dataset or Dataset(layout.label)
            add_rows(dataset, layout, convert_to_rows(features, inferred_cells))
    if dataset is None:
        raise UnknownLayoutError("no feature with a type or seabed property")
    return dataset


def read_geojson(path: Path) -> Dataset:
    return read_vector_file(path, driver_prefix="GeoJSON:")
