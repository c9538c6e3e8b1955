"""Layers of features. GDAL reads them from shapefiles, GeoPackages and Excel workbooks."""

from collections.abc import Iterable, Iterator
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
from leemark.maps.tile_geometry import Geometries

WGS84 = "EPSG:4326"


class Feature(NamedTuple):
    geometry: BaseGeometry
    fields: dict[str, Any]


def convert_to_degrees(geometries: Geometries, crs: str | None) -> Geometries:
    if crs in (None, WGS84):
        return geometries
    transformer = Transformer.from_crs(crs, WGS84, always_xy=True)
    return shapely.transform(
        geometries, lambda points: np.column_stack(transformer.transform(*points.T))
    )


def read_features(path: Path, layer: str, **open_options: str) -> list[Feature]:
    """Return the features of `layer` in degrees. A missing geometry becomes an empty one."""
    metadata, _, wkb, columns = pyogrio.raw.read(
        path, layer=layer, force_2d=True, datetime_as_string=True, **open_options
    )
    if wkb is None:
        wkb = np.full(len(columns[0]) if len(columns) else 0, None)
    geometries = convert_to_degrees(shapely.from_wkb(wkb, on_invalid="fix"), metadata["crs"])
    geometries[shapely.is_missing(geometries)] = shapely.Point()
    names = metadata["fields"].tolist()
    return [
        Feature(geometry, dict(zip(names, values, strict=True)))
        for geometry, *values in zip(geometries, *(item.tolist() for item in columns), strict=True)
    ]


def convert_to_rows(
    features: list[Feature], column_by_field: dict[str, str], inferred_cells: dict[str, str]
) -> Iterator[Row]:
    empty_cells = dict.fromkeys(column_by_field.values(), "") | inferred_cells
    for number, (geometry, fields) in enumerate(features, start=1):
        cells = empty_cells | {
            column_by_field[name]: str(value) for name, value in fields.items() if value is not None
        }
        yield Row(f"feature {number}", cells, None if geometry.is_empty else geometry)


def build_dataset(layers: Iterable[list[Feature]], file_name: str) -> Dataset:
    dataset = None
    for features in layers:
        field_names = {name for feature in features for name in feature.fields}
        column_by_field = {name: normalize_column(name) for name in field_names}
        inferred_cells = infer_cells(set(column_by_field.values()), file_name)
        layout = find_layout({*column_by_field.values(), *inferred_cells})
        if layout and features:
            dataset = dataset or Dataset(layout.label)
            add_rows(dataset, layout, convert_to_rows(features, column_by_field, inferred_cells))
    if dataset is None:
        raise UnknownLayoutError("no feature with a type or seabed property")
    return dataset


def read_vector_file(path: Path) -> Dataset:
    layers = (read_features(path, name) for name, _ in pyogrio.list_layers(path))
    return build_dataset(layers, path.name)
