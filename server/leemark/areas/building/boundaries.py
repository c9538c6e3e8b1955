"""Countries and their subdivisions, from the Natural Earth 1:10m shapefiles."""

from pathlib import Path

import numpy as np
import pyogrio
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from leemark.coastline.extent import REGION_BOUNDS
from leemark.coastline.shore_points import Positions

COUNTRIES_FILE_NAME = "ne_10m_admin_0_countries.shp"
SUBDIVISIONS_FILE_NAME = "ne_10m_admin_1_states_provinces_lakes.shp"

# Covered, although Natural Earth does not put them in Europe.
OTHER_COVERED_COUNTRIES = ["USA", "CAN", "TUR", "CYP", "CYN", "CNM", "ESB", "WSB"]
OFFSHORE_COVERAGE_DEG = 5
FOREIGN_WATERS_DEG = 0.1
BORDER_TOLERANCE_DEG = 0.01
SETTLEMENT_MARGIN_DEG = 0.03


def read_shapefile(path: Path, *column_names: str) -> list[NDArray[np.object_]]:
    """Return the geometries, followed by the columns."""
    metadata, _, geometries, columns = pyogrio.raw.read(path, columns=column_names)
    column_by_name = dict(zip(metadata["fields"], columns, strict=True))
    return [shapely.from_wkb(geometries), *(column_by_name[name] for name in column_names)]


def merge_with_margin(geometries: NDArray[np.object_], margin_deg: float) -> BaseGeometry:
    parts = shapely.simplify(shapely.get_parts(geometries), margin_deg / 4)
    return shapely.union_all(shapely.buffer(parts, margin_deg, quad_segs=2))


def build_coverage(directory: Path, settlements: Positions) -> BaseGeometry:
    """Return the covered countries with their seas, less other countries and their waters."""
    countries, continents, codes = read_shapefile(
        directory / COUNTRIES_FILE_NAME, "CONTINENT", "ADM0_A3"
    )
    extent = shapely.union_all([shapely.box(*bounds) for bounds in REGION_BOUNDS])
    countries = shapely.intersection(shapely.make_valid(countries), extent)
    is_covered = (continents == "Europe") | np.isin(codes, OTHER_COVERED_COUNTRIES)
    points = np.asarray(shapely.points(settlements[:, ::-1]))
    coverage = shapely.union_all(
        [
            merge_with_margin(countries[is_covered], OFFSHORE_COVERAGE_DEG)
            - merge_with_margin(countries[~is_covered], FOREIGN_WATERS_DEG),
            merge_with_margin(countries[is_covered], BORDER_TOLERANCE_DEG),
            merge_with_margin(points, SETTLEMENT_MARGIN_DEG),
        ]
    )
    return coverage.intersection(extent).simplify(BORDER_TOLERANCE_DEG / 2)


def find_subdivision_names(
    directory: Path, positions: Positions, country_codes: list[str]
) -> list[str]:
    """Name the nearest subdivision in each position's country, since the outlines are coarse."""
    polygons, names, codes = read_shapefile(directory / SUBDIVISIONS_FILE_NAME, "name", "iso_a2")
    subdivision_names = np.full(len(positions), "", dtype=object)
    for country_code in set(country_codes):
        is_candidate, is_selected = codes == country_code, np.equal(country_codes, country_code)
        if np.count_nonzero(is_candidate) > 1:
            points = shapely.points(positions[is_selected, ::-1])
            indices = shapely.STRtree(polygons[is_candidate]).nearest(points)
            subdivision_names[is_selected] = names[is_candidate][indices]
    return [name or "" for name in subdivision_names]
