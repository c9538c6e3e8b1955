from functools import cache
from typing import Annotated, Literal

from pydantic import Field, PositiveFloat

from leemark.species.bundled_data import BundledRecord, NamedRecord, read_bundled_file
from leemark.species.regions import RangeId, get_regions

MAX_ABUNDANCE = 3
OFF_SEASON_FACTOR = 0.4

Month = Annotated[int, Field(ge=1, le=12)]
BodyShape = Literal[
    "bream",
    "cod",
    "eel",
    "flatfish",
    "mackerel",
    "needle",
    "perch",
    "ray",
    "rockfish",
    "salmon",
    "shark",
    "squid",
]


class Occurrence(BundledRecord):
    abundance: Annotated[int, Field(ge=1, le=MAX_ABUNDANCE)]
    season: tuple[Month, Month]

    def is_in_season(self, month: int) -> bool:
        first_month, last_month = self.season
        return (month - first_month) % 12 <= (last_month - first_month) % 12


class Species(NamedRecord):
    scientific_name: str
    shape: BodyShape
    specimen_kg: PositiveFloat
    ranges: Annotated[dict[RangeId, Occurrence], Field(min_length=1)]


class SpeciesFile(BundledRecord):
    credit: str
    species: tuple[Species, ...]


@cache
def get_species_catalogue() -> dict[str, Species]:
    species_file = SpeciesFile.model_validate_json(read_bundled_file("species.json"))
    return {species.id: species for species in species_file.species}


def find_occurrence(species: Species, region_code: str) -> Occurrence | None:
    """Return None outside the species' range."""
    region = get_regions().get(region_code)
    return species.ranges.get(region.range) if region else None


def compute_species_prior(species: Species, region_code: str, month: int) -> float:
    """Return a weight from 0 (outside the range) to 1 (common and in season)."""
    occurrence = find_occurrence(species, region_code)
    if occurrence is None:
        return 0
    season_factor = 1 if occurrence.is_in_season(month) else OFF_SEASON_FACTOR
    return season_factor * occurrence.abundance / MAX_ABUNDANCE
