"""One row of a text table or one feature of a vector layer, with canonical column names."""

from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry

from leemark.areas.search_text import split_words
from leemark.datasets.errors import InvalidRowError
from leemark.datasets.readers.values import parse_coordinate

# A shapefile truncates a column name to 10 characters.
COLUMN_ALIASES = {
    "latitude": ["lat", "latdec", "lat_dd", "latitude_dd", "latitude_deg", "y"],
    "longitude": ["lon", "lng", "long", "londec", "long_dd", "longitude_dd", "longitude_deg", "x"],
    "name": ["nom", "vesslterms", "wreck_name", "reef_name", "site_name"],
    "type": ["kind"],
    "depth": [],
    "depth_m": ["depth_metres", "depth_meters"],
    "depth_ft": ["depth_feet"],
    "depth_fathoms": ["depth_fm", "depth_fath"],
    "depth_unit": ["depth_units", "unit", "units"],
    "seabed": ["substrate", "sediment", "bottom", "seabed_type"],
    "radius_m": ["radius"],
    "wreck_category": ["wreck_cate"],
    "obstruction_category": ["obstructio"],
    "position_method": ["position_m"],
    "water_depth": ["water_dept"],
    "water_level": ["water_level_effect", "water_leve", "watlev"],
    "gp_quality": [],
    "feature_type": ["feature_ty"],
    "sounding_type": ["sounding_t"],
    "precis_loc": [],
    "precis_bra": [],
    "deploy_id": ["deployment_id"],
    "loc_accuracy": ["locaccurac", "location_accuracy"],
    "list_entry": [],
    "desig_date": ["designation_date"],
    "folk_5cl_txt": ["folk_5cl_t"],
}
COLUMN_BY_SPELLING = {
    spelling.replace("_", ""): column
    for column, aliases in COLUMN_ALIASES.items()
    for spelling in (column, *aliases)
}
NULL_TEXTS = frozenset(["n/a", "#n/a", "na", "nan", "null", "none", "unknown", "-", "–", "—", "?"])


def normalize_column(header: str) -> str:
    spelling = "".join(split_words(header))
    return COLUMN_BY_SPELLING.get(spelling, spelling)


@dataclass(slots=True)
class Row:
    # For error messages, such as `line 12`.
    location: str
    cells: dict[str, str]
    geometry: BaseGeometry | None = None
    # Set when the row has more cells than the header.
    error: str = ""

    def get_text(self, column: str) -> str:
        text = self.cells.get(column, "").strip()
        return "" if text.lower() in NULL_TEXTS else text

    def parse_position(self) -> tuple[float, float]:
        """Return the latitude and longitude of a point, or of a point inside any other shape."""
        if self.geometry is None:
            return (
                parse_coordinate(self.get_text("latitude"), "latitude"),
                parse_coordinate(self.get_text("longitude"), "longitude"),
            )
        point = self.parse_geometry().representative_point()
        return point.y, point.x

    def parse_geometry(self) -> BaseGeometry:
        if self.geometry is None:
            return shapely.Point(self.parse_position()[::-1])
        west, south, east, north = bounds = self.geometry.bounds
        if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
            raise InvalidRowError(f"geometry with bounds={bounds} is not in degrees")
        return self.geometry
