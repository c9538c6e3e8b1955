from typing import get_args

import pytest
from pydantic import ValidationError

from leemark.species.angling import AnglingProfile, get_angling_profiles, get_tackle
from leemark.species.catalogue import get_species_catalogue
from leemark.species.regions import RangeId


@pytest.fixture
def profile_data():
    return get_angling_profiles()["dicentrarchus-labrax"].model_dump(by_alias=True)


def test_at_least_60_species_have_a_profile():
    assert len(get_angling_profiles()) >= 60


@pytest.mark.parametrize("style", ["shore", "boat"])
def test_every_range_has_a_target(style):
    covered_ranges = {
        range_id
        for species_id, profile in get_angling_profiles().items()
        if any(style in method.styles for method in profile.methods)
        for range_id in get_species_catalogue()[species_id].ranges
    }
    assert covered_ranges == set(get_args(RangeId))


@pytest.mark.parametrize("catalogue_name", ["techniques", "rigs", "baits", "hooks", "retrieves"])
def test_tackle_ids_are_unique(catalogue_name):
    ids = [item.id for item in getattr(get_tackle(), catalogue_name)]
    assert len(ids) == len(set(ids))


def test_profile_rejects_unknown_bait(profile_data):
    profile_data["methods"][0]["bait"] = "cheese"
    with pytest.raises(ValidationError, match="'cheese' is not an id in baits"):
        AnglingProfile.model_validate(profile_data)


def test_profile_rejects_reversed_depth_interval(profile_data):
    with pytest.raises(ValidationError, match="must be less than its maximum"):
        AnglingProfile.model_validate(profile_data | {"depthM": (30, 1)})
