from collections.abc import Iterator
from typing import NamedTuple

import shapely
from django.db.models import Count, Max
from shapely.geometry.base import BaseGeometry

from leemark.core.time_series import Floats
from leemark.maps.models import ChartFeature, ChartSource, DepthGridChunk, FeatureKind
from leemark.maps.tile_geometry import Tile

CHUNK_BATCH_SIZE = 200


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


def iterate_grid_chunks(lons: Floats, lats: Floats) -> Iterator[DepthGridChunk]:
    """Yield the chunks that contain a point of the grid `lons` by `lats`, the finest first.

    A tile can overlap thousands of chunks of a fine grid, most of them between its sample points.
    """
    overlap = DepthGridChunk.build_overlap_filter((lons.min(), lats.min(), lons.max(), lats.max()))
    rows = DepthGridChunk.objects.filter(overlap).values_list(
        "id", "west", "south", "east", "north"
    )
    ids = [
        chunk_id
        for chunk_id, west, south, east, north in rows
        if ((lons >= west) & (lons <= east)).any() and ((lats >= south) & (lats <= north)).any()
    ]
    chunks = DepthGridChunk.objects.filter(id__in=ids).order_by("source__footprint", "id")
    return chunks.iterator(chunk_size=CHUNK_BATCH_SIZE)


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
