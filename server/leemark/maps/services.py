"""Stores imported depth and seabed data. Each call replaces the source of the same name."""

from collections.abc import Iterable

import numpy as np
import shapely
from django.db import transaction
from shapely.geometry.base import BaseGeometry

from leemark.maps.chart_data import DepthGrid, DepthShape, SeabedShape
from leemark.maps.grid_chunks import split_grid
from leemark.maps.models import ChartFeature, ChartSource, DepthGridChunk, FeatureKind
from leemark.maps.tile_geometry import project_coordinates

BATCH_SIZE = 500


def replace_source(*, name: str, footprint: float) -> ChartSource:
    ChartSource.objects.filter(name=name).delete()
    return ChartSource.objects.create(name=name, footprint=footprint)


@transaction.atomic
def replace_depth_grids(*, source_name: str, grids: Iterable[DepthGrid]) -> int:
    """`grids` are the blocks of one grid. Return the number of stored chunks."""
    source, chunk_count = replace_source(name=source_name, footprint=0), 0
    for grid in grids:
        source.footprint = grid.cell_width * grid.cell_height
        chunk_count += len(DepthGridChunk.objects.bulk_create(split_grid(grid, source), BATCH_SIZE))
    source.save()
    return chunk_count


def build_feature(
    kind: FeatureKind, geometry: BaseGeometry, depth_m: float | None = None, seabed: str = ""
) -> ChartFeature:
    west, south, east, north = geometry.bounds
    projected = shapely.make_valid(shapely.transform(geometry, project_coordinates))
    return ChartFeature(
        kind=kind,
        depth_m=depth_m,
        seabed=seabed,
        world_wkb=projected.wkb,
        west=west,
        south=south,
        east=east,
        north=north,
    )


@transaction.atomic
def replace_chart_features(
    *,
    source_name: str,
    contours: Iterable[DepthShape] = (),
    depth_areas: Iterable[DepthShape] = (),
    seabed: Iterable[SeabedShape] = (),
) -> int:
    """Return the number of stored features."""
    features = [
        *(build_feature(FeatureKind.CONTOUR, *shape) for shape in contours),
        *(build_feature(FeatureKind.DEPTH_AREA, *shape) for shape in depth_areas),
        *(build_feature(FeatureKind.SEABED, s.geometry, seabed=s.seabed) for s in seabed),
    ]
    bounds = np.array([(item.west, item.south, item.east, item.north) for item in features])
    footprint = float(np.ptp(bounds.reshape(-1, 2), axis=0).prod()) if features else 0
    source = replace_source(name=source_name, footprint=footprint)
    for feature in features:
        feature.source = source
    return len(ChartFeature.objects.bulk_create(features, BATCH_SIZE))
