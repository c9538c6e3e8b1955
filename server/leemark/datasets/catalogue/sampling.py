"""Reads depth and seabed at positions, from the sources that are detailed enough for a spot."""

import math
from collections.abc import Iterator

import numpy as np
import shapely
from django.db.models import F, Q
from numpy.typing import NDArray

from leemark.coastline.shore_points import Positions
from leemark.core.geometry import KM_PER_DEGREE
from leemark.datasets.models import ImportedFile
from leemark.maps.grid_chunks import MAX_DEPTH_M, sample_chunk
from leemark.maps.models import ChartFeature, DepthGridChunk, FeatureKind
from leemark.maps.tile_geometry import project_coordinates

MAX_CHART_SCALE = 50_000
MAX_SAMPLE_DISTANCE_KM = 0.15
EQUATOR_KM = 360 * KM_PER_DEGREE


def iterate_features(kind: FeatureKind) -> Iterator[list[ChartFeature]]:
    """Yield the features of each detailed source, the most detailed last."""
    files = ImportedFile.objects.filter(
        Q(scale=None) | Q(scale__lte=MAX_CHART_SCALE), chart_source__isnull=False
    ).order_by(F("scale").desc(nulls_first=True), "checksum")
    for source_id in files.values_list("chart_source_id", flat=True):
        features = ChartFeature.objects.filter(source_id=source_id, kind=kind).order_by("id")
        if features:
            yield list(features)


class ChartSampler:
    """Its methods return values by index of `positions`."""

    def __init__(self, positions: Positions) -> None:
        self.positions = positions
        points = shapely.points(project_coordinates(positions[:, ::-1]))
        self.points = shapely.STRtree(np.asarray(points))

    def find_points(
        self, features: list[ChartFeature], point_radius_km: float = 0
    ) -> Iterator[tuple[int, ChartFeature, float]]:
        """Yield the index of each position in or near a feature, with their distance in km."""
        geometries = shapely.from_wkb([bytes(feature.world_wkb) for feature in features])
        # Web Mercator's scale varies with the latitude.
        km_per_unit = EQUATOR_KM * np.cos(np.radians([feature.north for feature in features]))
        radii = np.where(shapely.area(geometries) > 0, 0, point_radius_km / km_per_unit)
        feature_indices, indices = self.points.query(geometries, "dwithin", radii)
        distances = shapely.distance(geometries[feature_indices], self.points.geometries[indices])
        for feature_index, index, distance in zip(feature_indices, indices, distances, strict=True):
            yield int(index), features[feature_index], distance * km_per_unit[feature_index]

    def sample_seabed(self) -> dict[int, str]:
        """The polygon around a position wins, and otherwise the nearest sample."""
        seabeds: dict[int, str] = {}
        distances_km: dict[int, float] = {}
        for features in iterate_features(FeatureKind.SEABED):
            for index, feature, distance_km in self.find_points(features, MAX_SAMPLE_DISTANCE_KM):
                if distance_km <= distances_km.get(index, math.inf):
                    seabeds[index], distances_km[index] = feature.seabed, distance_km
        return seabeds

    def sample_depths_m(self, *, max_cell_km: float, min_grid_depth_m: float) -> dict[int, float]:
        """A chart wins over a grid, and gives the shallowest depth of its depth area."""
        grid_depths_m = sample_grids(self.positions, max_cell_km)
        is_usable = (grid_depths_m >= min_grid_depth_m) & (grid_depths_m < MAX_DEPTH_M)
        depths_m = np.where(is_usable, grid_depths_m, np.nan)
        for features in iterate_features(FeatureKind.DEPTH_AREA):
            for index, feature, _ in self.find_points(features):
                depths_m[index] = feature.depth_m
        depths_m = depths_m.round(1)
        return {int(index): float(depths_m[index]) for index in np.flatnonzero(depths_m > 0)}


def sample_grids(positions: Positions, max_cell_km: float) -> NDArray[np.float64]:
    """Return depths from the finest grid whose cells are at most `max_cell_km` high, or NaN."""
    chunks = DepthGridChunk.objects.filter(
        north__lte=F("south") + F("row_count") * (max_cell_km / KM_PER_DEGREE)
    ).order_by("source__footprint", "id")
    lats, lons = positions.T
    depths_m = np.full(len(positions), np.nan)
    for chunk in chunks.iterator(chunk_size=100):
        is_inside = (lats >= chunk.south) & (lats <= chunk.north)
        is_inside &= (lons >= chunk.west) & (lons <= chunk.east) & np.isnan(depths_m)
        if is_inside.any():
            depths_m[is_inside] = sample_chunk(chunk, lons[is_inside], lats[is_inside])
    return depths_m
