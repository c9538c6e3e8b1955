"""The app sends its example and follow-up chips as text, so the parser must understand them."""

import json
from dataclasses import replace
from datetime import date

import pytest
from django.conf import settings

from leemark.assistant.intent import Intent
from leemark.assistant.parsing.parser import Context, parse_question
from leemark.species.angling import get_angling_profiles
from leemark.species.catalogue import get_species_catalogue
from leemark.species.regions import get_regions

pytestmark = pytest.mark.parametrize("language", ["en", "fr", "es", "it", "pt"])

TODAY = date(2026, 5, 18)
PREVIOUS_INTENT = Intent(species=("gadus-morhua",), dates=(date(2026, 5, 22),))
CHANGES_BY_FOLLOW_UP = {
    "withBait": {"bait_kind": "bait"},
    "withLures": {"bait_kind": "lure"},
    "closer": {"max_distance_km": 9},
    "sheltered": {"is_sheltered": True},
    "anyDay": {"dates": ()},
    "tomorrow": {"dates": (date(2026, 5, 19),)},
}


def read_texts(language):
    path = settings.SHARED_DATA_DIR.parent / f"src/assistant/locales/{language}.json"
    return json.loads(path.read_text(encoding="utf-8"))


def test_each_follow_up_changes_one_slot(area, language):
    context = Context(language, area, TODAY, [], PREVIOUS_INTENT, previous_distance_km=10)

    for name, text in read_texts(language)["followUps"].items():
        parsed = parse_question(text, context)

        assert parsed.intent == replace(PREVIOUS_INTENT, **CHANGES_BY_FOLLOW_UP[name]), text
        assert (parsed.refusal, parsed.unknown_words) == (None, []), text


def test_each_example_is_a_new_question(area, language):
    context = Context(language, area, TODAY, [], PREVIOUS_INTENT)

    for text in read_texts(language)["examples"].values():
        parsed = parse_question(text.replace("{{name}}", "Dicentrarchus labrax"), context)

        assert parsed.intent.species != PREVIOUS_INTENT.species, text
        assert (parsed.refusal, parsed.unknown_words) == (None, []), text


def test_name_of_each_target_species_is_understood_in_its_range(area, language):
    codes_by_range = {region.range: code for code, region in get_regions().items()}
    template = read_texts(language)["examples"]["species"]

    for species in map(get_species_catalogue().get, get_angling_profiles()):
        area.region_code = codes_by_range[next(iter(species.ranges))]
        text = template.replace("{{name}}", getattr(species.names, language))

        assert parse_question(text, Context(language, area, TODAY)).intent.species == (species.id,)
