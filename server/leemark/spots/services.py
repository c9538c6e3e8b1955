from leemark.areas.selectors import find_nearest_area
from leemark.coastline.exposure import compute_exposure
from leemark.spots.models import Spot

LOCATED_FIELDS = ("area", "region_code", "seaward_bearing_deg", "exposure_arc_deg")


def locate_spot(spot: Spot) -> None:
    """Set the `LOCATED_FIELDS` of `spot` from its position, without saving it."""
    nearby_area = find_nearest_area(spot.lat, spot.lon)
    spot.area = nearby_area.area if nearby_area else None
    spot.region_code = nearby_area.area.region_code if nearby_area else ""
    exposure = compute_exposure(spot.lat, spot.lon)
    spot.seaward_bearing_deg, spot.exposure_arc_deg = exposure or (None, None)
