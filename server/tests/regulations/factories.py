import factory

from leemark.regulations.models import Regulation


class RegulationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Regulation

    region_code = "UK-ENG"
    species = "dicentrarchus-labrax"
    min_size_cm = 38
    source = "Test fixture"
