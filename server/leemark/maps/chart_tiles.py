"""Builds the depth and seabed tiles on request, and caches their JSON."""

from collections import defaultdict
from typing import Any

import numpy as np
import shapely
from django.core.cache import cache
from redis import RedisError
from shapely.geometry.base import BaseGeometry

from leemark.core.json_codec import encode_json
from leemark.maps.depth_layer import build_depth_layer, merge_polygons
from leemark.maps.models import FeatureKind
from leemark.maps.selectors import get_chart_revision, list_tile_features
from leemark.maps.tile_geometry import TILE_EXTENT, Geometries, Tile, extract_parts

MIN_TILE_ZOOM, MAX_TILE_ZOOM = 6, 12
# Below these zoom levels one tile would span too many features to build on request.
MIN_SEABED_ZOOM, MIN_CHART_ZOOM = 8, 10
SIMPLIFICATION_TOLERANCE = 1.0
SEABED_SAMPLE_SPACING = TILE_EXTENT // 32
CACHE_TIMEOUT_S = 24 * 3600


def encode_coordinates(geometries: Geometries) -> list[list[int]]:
    return [
        shapely.get_coordinates(item).round().astype(int).ravel().tolist() for item in geometries
    ]


def encode_rings(geometries: list[BaseGeometry]) -> list[list[int]]:
    merged = merge_polygons(geometries).simplify(SIMPLIFICATION_TOLERANCE)
    polygons = shapely.orient_polygons(extract_parts(merged, dimension=2))
    return encode_coordinates(shapely.get_rings(polygons))


def encode_lines(geometries: list[BaseGeometry]) -> list[list[int]]:
    merged = shapely.line_merge(shapely.MultiLineString(list(extract_parts(geometries, 1))))
    return encode_coordinates(extract_parts(merged.simplify(SIMPLIFICATION_TOLERANCE), 1))


def encode_samples(geometries: list[BaseGeometry]) -> list[int]:
    """Return one sample per cell of `SEABED_SAMPLE_SPACING`."""
    points = shapely.get_coordinates(extract_parts(geometries, dimension=0)).round().astype(int)
    _, indices = np.unique(points // SEABED_SAMPLE_SPACING, axis=0, return_index=True)
    return list(points[indices].ravel().tolist())


def build_seabed(tile: Tile) -> list[dict[str, Any]]:
    geometries_by_seabed = defaultdict(list)
    for feature in list_tile_features(tile, [FeatureKind.SEABED]):
        geometries_by_seabed[feature.seabed].append(feature.geometry)
    return [
        {"seabed": seabed, "rings": encode_rings(items), "samples": encode_samples(items)}
        for seabed, items in sorted(geometries_by_seabed.items())
    ]


def build_chart_tile(tile: Tile) -> dict[str, Any]:
    depth_kinds = [FeatureKind.CONTOUR, FeatureKind.DEPTH_AREA]
    features = list_tile_features(tile, depth_kinds) if tile.zoom >= MIN_CHART_ZOOM else []
    depth = build_depth_layer(tile, features)
    seabed = build_seabed(tile) if tile.zoom >= MIN_SEABED_ZOOM else []
    return {
        "hasDepth": depth.has_data,
        "hasSeabed": bool(seabed),
        "bands": [
            {"depthM": depth_m, "rings": rings}
            for depth_m, geometries in sorted(depth.bands.items())
            if (rings := encode_rings(geometries))
        ],
        "contours": [
            {"depthM": key.depth_m, "isApproximate": key.is_approximate, "lines": lines}
            for key, geometries in sorted(depth.contours.items())
            if (lines := encode_lines(geometries))
        ],
        "seabed": seabed,
    }


def get_cache_key(tile: Tile) -> str:
    return f"chart-tile:{get_chart_revision()}:{tile.zoom}/{tile.x}/{tile.y}"


def get_chart_tile_json(tile: Tile) -> bytes | None:
    def encode_tile() -> bytes:
        return encode_json(build_chart_tile(tile))

    try:
        return cache.get_or_set(get_cache_key(tile), encode_tile, CACHE_TIMEOUT_S)
    except RedisError:
        return encode_tile()
