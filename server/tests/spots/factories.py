import factory

from leemark.spots.models import COASTLINE_SOURCE, SavedSpot, Spot, SpotType
from tests.accounts.factories import UserFactory
from tests.areas.factories import AreaFactory


class SpotFactory(factory.django.DjangoModelFactory):
    """A shore spot of the catalogue that needs the Pro tier."""

    class Meta:
        model = Spot

    name = factory.Sequence(lambda index: f"Spot {index}")
    lat = 50.778
    lon = -1.088
    type = SpotType.SHORE
    seaward_bearing_deg = 180
    exposure_arc_deg = 120
    region_code = "UK-ENG"
    area = factory.SubFactory(AreaFactory)
    source = COASTLINE_SOURCE


class MarkFactory(SpotFactory):
    type = SpotType.MARK
    owner = factory.SubFactory(UserFactory)
    is_private = True
    source = ""


class SavedSpotFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SavedSpot

    user = factory.SubFactory(UserFactory)
    spot = factory.SubFactory(SpotFactory)
