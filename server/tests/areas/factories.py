import factory

from leemark.areas.models import Area
from leemark.areas.search_text import build_search_text


class AreaFactory(factory.django.DjangoModelFactory):
    """Portsmouth, facing south. Pass `tide_station_id` for an area with tides."""

    class Meta:
        model = Area

    name = "Portsmouth"
    search_text = factory.LazyAttribute(lambda area: build_search_text([area.name]))
    subdivision = "England"
    country_code = "GB"
    population = 200_000
    lat = 50.8
    lon = -1.09
    shore_lat = factory.SelfAttribute("lat")
    shore_lon = factory.SelfAttribute("lon")
    time_zone = "Europe/London"
    region_code = "UK-ENG"
    seaward_bearing_deg = 180
    exposure_arc_deg = 120
