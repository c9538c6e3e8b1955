from leemark.spots.models import Spot
from leemark.spots.services import LOCATED_FIELDS, locate_spot
from tests.areas.factories import AreaFactory


def get_located_values(lat, lon):
    spot = Spot(lat=lat, lon=lon, region_code="IE", seaward_bearing_deg=1, exposure_arc_deg=1)
    locate_spot(spot)
    return tuple(getattr(spot, field) for field in LOCATED_FIELDS)


def test_offshore_mark_gets_the_nearest_area_and_open_water(db):
    area = AreaFactory()

    assert get_located_values(50.4, -1) == (area, "UK-ENG", 0, 360)


def test_inland_mark_has_an_area_but_no_exposure(db):
    area = AreaFactory()

    assert get_located_values(51.5, -1) == (area, "UK-ENG", None, None)


def test_mark_moved_outside_the_regions_loses_every_located_value(db):
    AreaFactory()

    assert get_located_values(-33.86, 151.28) == (None, "", None, None)
