"""GeoJSON is parsed here, because GDAL drops a malformed feature without an error."""

import json
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from shapely.errors import ShapelyError
from shapely.geometry import shape

from leemark.datasets.errors import DatasetError
from leemark.datasets.readers.vector_layers import Feature, build_dataset, convert_to_degrees
from leemark.datasets.records import Dataset

STRUCTURE_ERRORS = (
    AttributeError,
    LookupError,
    TypeError,
    ValueError,
    RecursionError,
    ShapelyError,
)


def parse_feature(feature: Any, number: int) -> Feature:
    try:
        geometry = shape(feature["geometry"]) if feature.get("geometry") else shapely.Point()
        return Feature(shapely.force_2d(geometry), dict(feature.get("properties") or {}))
    except STRUCTURE_ERRORS as error:
        raise DatasetError(f"feature {number} is not valid GeoJSON: {error!r}") from None


def read_geojson(path: Path) -> Dataset:
    try:
        document = json.loads(path.read_bytes())
        items = list(document.get("features", [document]))
        crs = str(document["crs"]["properties"]["name"]) if document.get("crs") else None
    except STRUCTURE_ERRORS as error:
        raise DatasetError(f"the file is not valid GeoJSON: {error}") from None
    features = [parse_feature(item, number) for number, item in enumerate(items, start=1)]
    geometries = convert_to_degrees(np.array([item.geometry for item in features], object), crs)
    layer = list(map(Feature, geometries, (item.fields for item in features)))
    return build_dataset([layer], path.name)
