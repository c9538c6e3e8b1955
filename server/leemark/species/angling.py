"""Angling knowledge: the tackle catalogues, and when, where and how each target is caught."""

from functools import cache
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field

from leemark.species.bundled_data import BundledRecord, NamedRecord, read_bundled_file
from leemark.species.catalogue import get_species_catalogue


class Technique(NamedRecord):
    level: Literal["beginner", "intermediate", "expert"]


class Bait(NamedRecord):
    kind: Literal["bait", "lure"]


class Tackle(BundledRecord):
    credit: str
    techniques: tuple[Technique, ...]
    rigs: tuple[NamedRecord, ...]
    baits: tuple[Bait, ...]
    hooks: tuple[NamedRecord, ...]
    retrieves: tuple[NamedRecord, ...]


@cache
def get_tackle() -> Tackle:
    return Tackle.model_validate_json(read_bundled_file("angling_tackle.json"))


def create_tackle_id_validator(catalogue_name: str) -> AfterValidator:
    def validate_tackle_id(tackle_id: str) -> str:
        if all(item.id != tackle_id for item in getattr(get_tackle(), catalogue_name)):
            raise ValueError(f"{tackle_id!r} is not an id in {catalogue_name}")
        return tackle_id

    return AfterValidator(validate_tackle_id)


def validate_species_id(species_id: str) -> str:
    if species_id not in get_species_catalogue():
        raise ValueError(f"{species_id!r} is not an id in species.json")
    return species_id


def validate_interval(interval: tuple[float, float]) -> tuple[float, float]:
    if interval[0] >= interval[1]:
        raise ValueError(f"the minimum of {interval} must be less than its maximum")
    return interval


Item = TypeVar("Item")
NonEmpty = Annotated[tuple[Item, ...], Field(min_length=1)]
Interval = Annotated[tuple[float, float], AfterValidator(validate_interval)]


class AnglingMethod(BundledRecord):
    styles: NonEmpty[Literal["shore", "boat"]]
    technique: Annotated[str, create_tackle_id_validator("techniques")]
    rig: Annotated[str, create_tackle_id_validator("rigs")]
    hook: Annotated[str, create_tackle_id_validator("hooks")]
    hook_size: Annotated[str, Field(pattern=r"^\d+(/0)?$")] | None
    bait: Annotated[str, create_tackle_id_validator("baits")]
    retrieve: Annotated[str, create_tackle_id_validator("retrieves")]


class AnglingProfile(BundledRecord):
    """The conditions that favour a species. Its months are the seasons in `Species.ranges`."""

    species: Annotated[str, AfterValidator(validate_species_id)]
    grounds: NonEmpty[Literal["sand", "rock", "mud", "mixed"]]
    spot_types: NonEmpty[Literal["shore", "wreck", "reef"]]
    depth_m: Interval
    water_temp_c: Interval
    tide_stages: NonEmpty[Literal["low", "flood", "high", "ebb"]]
    light: NonEmpty[Literal["day", "twilight", "night"]]
    sea_states: NonEmpty[Literal["calm", "moderate", "rough"]]
    methods: NonEmpty[AnglingMethod]


class ProfileFile(BundledRecord):
    credit: str
    profiles: tuple[AnglingProfile, ...]


@cache
def get_angling_profiles() -> dict[str, AnglingProfile]:
    """Return the profile of each target species, by species id."""
    profile_file = ProfileFile.model_validate_json(read_bundled_file("angling_profiles.json"))
    return {profile.species: profile for profile in profile_file.profiles}
