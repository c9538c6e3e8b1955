"""Composes a tile's depth from charts and grids. A more detailed source hides a coarser one."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import groupby
from typing import NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from leemark.maps.grid_chunks import sample_depths_m
from leemark.maps.isobaths import IsobathTracer
from leemark.maps.models import FeatureKind
from leemark.maps.selectors import TileFeature, iterate_grid_chunks
from leemark.maps.tile_geometry import TILE_BUFFER, Tile, extract_parts, unproject_coordinates

BAND_DEPTHS_M = (2, 5, 10, 20, 50, 100, 200, 1000)
MIN_GRID_DEPTH_M = 5
# One sample per buffer width, so that neighbouring tiles sample the same points.
SAMPLES_PER_TILE = round(1 / TILE_BUFFER)


class ContourKey(NamedTuple):
    depth_m: float
    is_approximate: bool


@dataclass
class DepthLayer:
    has_data: bool = False
    bands: defaultdict[int, list[BaseGeometry]] = field(default_factory=lambda: defaultdict(list))
    contours: defaultdict[ContourKey, list[BaseGeometry]] = field(
        default_factory=lambda: defaultdict(list)
    )
    charted_area: BaseGeometry = field(default_factory=shapely.Polygon)

    def add_chart(self, features: list[TileFeature]) -> None:
        self.has_data = True
        areas = [feature for feature in features if feature.kind == FeatureKind.DEPTH_AREA]
        for depth_m in BAND_DEPTHS_M:
            band = merge_polygons([area.geometry for area in areas if area.depth_m >= depth_m])
            self.bands[depth_m].append(band.difference(self.charted_area))
        for feature in features:
            if feature.kind == FeatureKind.CONTOUR:
                key = ContourKey(round(feature.depth_m, 1), is_approximate=False)
                self.contours[key].append(feature.geometry.difference(self.charted_area))
        self.charted_area = merge_polygons([self.charted_area, *(area.geometry for area in areas)])

    def add_grids(self, tile: Tile) -> None:
        fractions = np.arange(-1, SAMPLES_PER_TILE + 2) / SAMPLES_PER_TILE
        axes = (fractions[:, np.newaxis] + (tile.x, tile.y)) * tile.width
        lons, lats = unproject_coordinates(axes).T
        depths_m = sample_depths_m(iterate_grid_chunks(lons, lats), lons, lats)
        if np.isnan(depths_m).all():
            return
        self.has_data = True
        x, y = tile.convert_to_tile_units(axes).T
        tracer = IsobathTracer(x, y, depths_m)
        for depth_m in BAND_DEPTHS_M:
            # A grid cannot resolve the shallowest band, which then follows the next one.
            band = merge_polygons(list(tracer.trace_band(max(depth_m, MIN_GRID_DEPTH_M))))
            self.bands[depth_m].append(band.difference(self.charted_area))
            if depth_m >= MIN_GRID_DEPTH_M:
                lines = shapely.difference(tracer.trace_contour(depth_m), self.charted_area)
                self.contours[ContourKey(depth_m, is_approximate=True)].extend(lines)


def merge_polygons(geometries: list[BaseGeometry]) -> BaseGeometry:
    return shapely.union_all(extract_parts(geometries, dimension=2))


def build_depth_layer(tile: Tile, features: list[TileFeature]) -> DepthLayer:
    layer = DepthLayer()
    for _, source_features in groupby(features, key=lambda feature: feature.source_id):
        layer.add_chart(list(source_features))
    layer.add_grids(tile)
    return layer
