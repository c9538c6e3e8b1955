from typing import NamedTuple

import shapely
from django.db.models import Count, Max
from shapely.geometry.base import BaseGeometry

from leemark.maps.models import ChartFeature, ChartSource, DepthGridChunk, FeatureKind
from leemark.maps.tile_geometry import Tile


class TileFeature(NamedTuple):
    source_id: int
    kind: str
    depth_m: float
    seabed: str
    geometry: BaseGeometry  # in tile units, clipped to the tile's buffer


def get_chart_revision() -> str:
    """Return a value that changes whenever a source is imported or deleted."""
    totals = ChartSource.objects.aggregate(last_import=Max("imported_at"), source_count=Count("id"))
    return (
        f"{totals['last_import']:%Y%m%d%H%M%S%f}-{totals['source_count']}"
        if totals["last_import"]
        else ""
    )


def list_grid_chunks(tile: Tile) -> list[DepthGridChunk]:
    """Return the chunks that overlap `tile`, those of the finest grid first."""
    overlap = DepthGridChunk.build_overlap_filter(tile.get_geographic_bounds())
    return list(DepthGridChunk.objects.filter(overlap).order_by("source__footprint", "id"))


def list_tile_features(tile: Tile, kinds: list[FeatureKind]) -> list[TileFeature]:
    """Return the features that intersect `tile`, those of the most detailed source first."""
    overlap = ChartFeature.build_overlap_filter(tile.get_geographic_bounds())
    rows = (
        ChartFeature.objects.filter(overlap, kind__in=kinds)
        .order_by("source__footprint", "source_id", "id")
        .values_list("source_id", "kind", "depth_m", "seabed", "world_wkb")
    )
    geometries = shapely.from_wkb([bytes(row[-1]) for row in rows])
    clipped = shapely.intersection(geometries, shapely.box(*tile.get_world_bounds()))
    scaled = shapely.make_valid(shapely.transform(clipped, tile.convert_to_tile_units))
    return [
        TileFeature(source_id, kind, depth_m or 0, seabed, geometry)
        for (source_id, kind, depth_m, seabed, _), geometry in zip(rows, scaled, strict=True)
        if not geometry.is_empty
    ]
