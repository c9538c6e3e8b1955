"""Cuts land polygons into the tiles of the bundled coastline."""

from collections.abc import Iterator

import shapely

from leemark.coastline.extent import REGION_BOUNDS
from leemark.coastline.tile_archive import STEPS_PER_DEGREE, Geometries, TileKey

SIMPLIFICATION_TOLERANCE_DEG = 0.0001
# About 2,500 m² at 60°N. A smaller rock shelters nothing.
MIN_ISLAND_AREA_DEG2 = 4e-7


def clip_polygons(polygons: Geometries, *bounds: float) -> Geometries:
    return shapely.get_parts(shapely.clip_by_rect(polygons, *bounds))


def cut_into_tiles(land: Geometries) -> Iterator[tuple[TileKey, Geometries]]:
    land = land[shapely.area(land) >= MIN_ISLAND_AREA_DEG2]
    land = shapely.simplify(land, SIMPLIFICATION_TOLERANCE_DEG, preserve_topology=False)
    for region_west, region_south, region_east, region_north in REGION_BOUNDS:
        for south in range(region_south, region_north):
            row = clip_polygons(land, region_west, south, region_east, south + 1)
            for west in range(region_west, region_east):
                clipped = shapely.make_valid(
                    clip_polygons(row, west, south, west + 1, south + 1),
                    method="structure",
                    keep_collapsed=False,
                )
                polygons = shapely.get_parts(shapely.set_precision(clipped, 1 / STEPS_PER_DEGREE))
                polygons = polygons[~shapely.is_empty(polygons)]
                if len(polygons):
                    yield TileKey(west, south), shapely.orient_polygons(polygons)
