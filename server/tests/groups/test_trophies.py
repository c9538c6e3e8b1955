import pytest

from leemark.species.catalogue import get_species_catalogue
from tests.groups.anglers import BASS

SPECIMEN_KG = get_species_catalogue()[BASS].specimen_kg


def list_earned_kinds(angler):
    return [kind for kind, trophy in angler.get_trophies().items() if trophy["earnedAt"]]


def test_first_catch_is_earned_when_the_draft_is_confirmed(owner):
    catch_id = owner.create_catch(isDraft=True)
    assert list_earned_kinds(owner) == []

    owner.update_record("catches", catch_id, isDraft=False)

    assert list_earned_kinds(owner) == ["firstCatch"]


def test_trophy_is_awarded_once_and_kept(owner):
    catch_id = owner.create_catch()
    owner.call_api("post", "/trophies/celebrations", {"kinds": ["firstCatch"]})
    expected_trophy = owner.get_trophies()["firstCatch"]

    owner.delete_record("catches", catch_id)
    owner.create_catch()

    assert owner.get_trophies()["firstCatch"] == expected_trophy
    assert expected_trophy["isCelebrated"]


def test_ten_sessions_counts_only_completed_trips(owner):
    variants = [{}] * 9 + [{"isImplicit": True}, {"status": "cancelled"}]
    owner.sync_changes(*(owner.build_creation("sessions", **values) for values in variants))
    assert owner.get_trophies()["tenSessions"]["progress"]["current"] == 9

    owner.create_record("sessions")

    assert list_earned_kinds(owner) == ["tenSessions"]


def test_species_five_counts_distinct_species(owner):
    *first_species, fifth_species = list(get_species_catalogue())[:5]
    for species in [*first_species, first_species[0]]:
        owner.create_catch(species=species)
    assert owner.get_trophies()["speciesFive"]["progress"]["current"] == 4

    owner.create_catch(species=fifth_species)

    assert "speciesFive" in list_earned_kinds(owner)


@pytest.mark.parametrize(("shortfall_kg", "is_earned"), [(0, True), (0.01, False)])
def test_big_fish_is_earned_at_specimen_weight(owner, shortfall_kg, is_earned):
    owner.create_catch(weightKg=SPECIMEN_KG - shortfall_kg)

    assert ("bigFish" in list_earned_kinds(owner)) == is_earned


def test_big_fish_progress_names_the_fish_nearest_to_its_specimen_weight(owner):
    owner.create_catch(weightKg=SPECIMEN_KG / 2)
    owner.create_catch(species="acanthocybium-solandri", weightKg=SPECIMEN_KG)
    owner.create_catch(species="not-in-the-catalogue", weightKg=100)

    expected_progress = {"current": SPECIMEN_KG / 2, "target": SPECIMEN_KG, "species": BASS}
    assert owner.get_trophies()["bigFish"]["progress"] == expected_progress
