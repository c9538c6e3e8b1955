"""The land polygons of `roaring-landmask`. Needs the `data` dependency group."""

import hashlib
import tempfile
from importlib.metadata import version
from pathlib import Path

import numpy as np
import shapely
from numpy.typing import NDArray
from roaring_landmask import LandmaskProvider, Shapes

from leemark.coastline.extent import REGION_BOUNDS

CACHE_DIRECTORY = Path(tempfile.gettempdir()) / "leemark"

# Tidal waters behind OpenStreetMap's coastline. Their outlines come from GSHHG.
LAGOON_BOUNDS = {
    "Oosterschelde": (3.65, 51.43, 4.3, 51.69),
    "Venice": (12.1, 45.17, 12.62, 45.6),
    "Marano and Grado": (13.05, 45.66, 13.42, 45.8),
    "Rappahannock and York": (-76.95, 37.22, -76.26, 38.0),
    "Currituck Sound": (-76.06, 36.05, -75.73, 36.6),
    "Indian River": (-80.95, 27.1, -80.15, 29.05),
    "Pontchartrain": (-90.45, 30.0, -89.7, 30.4),
    "Sabine Lake": (-93.96, 29.74, -93.74, 30.0),
    "Laguna Madre to Aransas Bay": (-97.8, 25.98, -96.88, 28.28),
}
# A narrower or smaller difference between the two sources is only an offset between them.
MIN_LAGOON_HALF_WIDTH_DEG = 0.003
MIN_LAGOON_AREA_DEG2 = 0.0005
LAGOON_OVERLAP_DEG = 0.0003


def read_world_polygons(provider: LandmaskProvider = LandmaskProvider.Osm) -> NDArray[np.object_]:
    return shapely.get_parts(shapely.from_wkb(Shapes.wkb(provider)))


def read_source_polygons(provider: LandmaskProvider) -> NDArray[np.object_]:
    polygons = read_world_polygons(provider)
    clipped = [shapely.clip_by_rect(polygons, *bounds) for bounds in REGION_BOUNDS]
    return shapely.get_parts(np.concatenate(clipped))


def find_lagoons(land: NDArray[np.object_], gshhg_land: NDArray[np.object_]) -> shapely.Geometry:
    lagoons = []
    for bounds in LAGOON_BOUNDS.values():
        with_lagoon, without_lagoon = (
            shapely.union_all(shapely.make_valid(shapely.clip_by_rect(polygons, *bounds)))
            for polygons in (land, gshhg_land)
        )
        core = (with_lagoon - without_lagoon).buffer(-MIN_LAGOON_HALF_WIDTH_DEG, quad_segs=2)
        water = core.buffer(MIN_LAGOON_HALF_WIDTH_DEG + LAGOON_OVERLAP_DEG, quad_segs=2)
        lagoons += [part for part in shapely.get_parts(water) if part.area > MIN_LAGOON_AREA_DEG2]
    return shapely.union_all(lagoons).simplify(LAGOON_OVERLAP_DEG / 2)


def build_land_polygons() -> NDArray[np.object_]:
    land = read_source_polygons(LandmaskProvider.Osm)
    lagoons = find_lagoons(land, read_source_polygons(LandmaskProvider.Gshhg))
    indices = shapely.STRtree(land).query(lagoons, predicate="intersects")
    land[indices] = shapely.difference(land[indices], lagoons)
    return shapely.get_parts(land[~shapely.is_empty(land)])


def load_land_polygons() -> NDArray[np.object_]:
    """Return the land in `REGION_BOUNDS` as polygons in degrees, cached after the first call."""
    inputs = repr([version("roaring-landmask"), REGION_BOUNDS, LAGOON_BOUNDS])
    path = CACHE_DIRECTORY / f"land-{hashlib.sha256(inputs.encode()).hexdigest()[:12]}.wkb"
    if not path.exists():
        CACHE_DIRECTORY.mkdir(exist_ok=True)
        partial_path = path.with_suffix(".partial")
        partial_path.write_bytes(shapely.MultiPolygon(list(build_land_polygons())).wkb)
        partial_path.replace(path)
    return shapely.get_parts(shapely.from_wkb(path.read_bytes()))
