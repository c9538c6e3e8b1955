from datetime import date
from io import StringIO
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from leemark.assistant.parsing.evaluation import count_correct, evaluate_file
from leemark.assistant.parsing.parser import Context, parse_question
from leemark.assistant.serializers import IntentSerializer
from tests.areas.factories import AreaFactory

QUESTION_PATHS = sorted(Path(__file__).parent.glob("questions*.csv"))
SATURDAY = date(2026, 5, 23)


def test_each_language_has_every_slot_right_in_90_percent_of_questions(db):
    call_command("load_areas", stdout=StringIO())

    counts = count_correct([result for path in QUESTION_PATHS for result in evaluate_file(path)])

    assert counts.keys() == {"en", "fr", "es", "it", "pt"}
    assert all(correct >= 0.9 * total and total >= 30 for correct, total in counts.values())


def test_evaluation_names_the_missing_columns(tmp_path):
    path = tmp_path / "questions.csv"
    path.write_text("language,question\n")

    with pytest.raises(CommandError, match="lacks the columns answerable, area"):
        call_command("evaluate_parser", path)


@pytest.mark.parametrize(
    ("question", "expected_days"),
    [
        ("Saturday", [23]),
        ("next Saturday", [30]),
        ("this weekend", [23, 24]),
        ("next weekend", [30, 31]),
        ("Monday to Wednesday", [25, 26, 27]),
        ("Friday to Sunday", [29, 30, 31]),
        ("mon-wed", [25, 26, 27]),
        ("from the 26th to the 28th", [26, 27, 28]),
        ("du 26 au 28", [26, 27, 28]),
        ("de 5 a 10 km", []),
        ("by Monday", [23, 24, 25]),
        ("les 3 prochains jours", [23, 24, 25]),
        ("blanked yesterday, where tomorrow?", [24]),
        ("tomorrow or on Wednesday", [24, 27]),
        ("Tuesday next week", [26]),
        ("Saturday 30th", [30]),
        ("26/5", [26]),
        ("5/26", [26]),
        ("this weekend but not today", [24]),
    ],
)
def test_dates_are_relative_to_today(area, question, expected_days):
    intent = parse_question(question, Context("en", area, SATURDAY)).intent

    assert [day.day for day in intent.dates] == expected_days


def test_language_of_the_question_overrides_the_accounts(area):
    intent = parse_question("du bar demain matin", Context("en", area, SATURDAY)).intent

    assert (intent.species, intent.time_of_day) == (("dicentrarchus-labrax",), "morning")


def test_negated_species_is_excluded(area):
    intent = parse_question("anything but mackerel", Context("en", area, SATURDAY)).intent

    assert (intent.species, intent.excluded_species) == ((), ("scomber-scombrus",))


def test_negation_ends_at_a_comma(area):
    assert parse_question("no, by boat", Context("en", area, SATURDAY)).intent.style == "boat"


def test_unavailable_boat_implies_shore(area):
    intent = parse_question("my boat is broken", Context("en", area, SATURDAY)).intent

    assert intent.style == "shore"


@pytest.mark.parametrize(
    ("language", "question"),
    [
        ("en", "any reefs tomorrow?"),
        ("fr", "du bar sur un récif artificiel"),
        ("es", "lubina en un arrecife artificial"),
        ("it", "spigole sulla barriera artificiale"),
        ("pt", "robalo num recife artificial"),
    ],
)
def test_reef_implies_a_boat_and_no_lure(area, language, question):
    parsed = parse_question(question, Context(language, area, SATURDAY))

    assert (parsed.refusal, parsed.intent.is_reef) == (None, True)
    assert (parsed.intent.style, parsed.intent.bait_kind) == ("boat", None)


@pytest.mark.parametrize("question", ["wrasse over the reef from the shore", "bass, not on a reef"])
def test_reef_is_not_requested_from_the_shore_or_when_negated(area, question):
    assert not parse_question(question, Context("en", area, SATURDAY)).intent.is_reef


def test_town_named_after_a_reef_is_a_place(area):
    AreaFactory(name="Arrecife")

    intent = parse_question("lubina en Arrecife", Context("es", area, SATURDAY)).intent

    assert (intent.place.name, intent.is_reef) == ("Arrecife", False)


@pytest.mark.parametrize("question", ["si esce in barca domenica?", "quando esci a pesca?"])
def test_italian_verb_for_going_out_is_not_a_bait(area, question):
    assert parse_question(question, Context("it", area, SATURDAY)).intent.bait_kind is None


def test_species_with_a_bait_modifier_is_not_a_target(area):
    intent = parse_question("bass on live pouting", Context("en", area, SATURDAY)).intent

    assert (intent.species, intent.bait) == (("dicentrarchus-labrax",), "live-fish")


@pytest.mark.parametrize(
    ("question", "expected_is_sheltered"),
    [("bass without much swell", True), ("bass in a big swell", False)],
)
def test_swell_implies_shelter_only_when_limited(area, question, expected_is_sheltered):
    intent = parse_question(question, Context("en", area, SATURDAY)).intent

    assert intent.is_sheltered == expected_is_sheltered


@pytest.mark.parametrize(
    ("question", "expected_refusal"),
    [("what did I catch yesterday", "not_understood"), ("blanked yesterday, bass tomorrow?", None)],
)
def test_past_reference_is_refused_only_without_a_date(area, question, expected_refusal):
    assert parse_question(question, Context("en", area, SATURDAY)).refusal == expected_refusal


def test_longer_of_two_overlapping_phrases_wins(area):
    assert parse_question("get out of the wind", Context("en", area, SATURDAY)).intent.is_sheltered


def test_unknown_town_is_not_corrected_to_a_species(area):
    parsed = parse_question("pescar en Albacete", Context("es", area, SATURDAY))

    assert parsed.refusal == "unknown_place"


def test_short_word_is_not_corrected_to_a_lure(area):
    parsed = parse_question("bass by the pork", Context("en", area, SATURDAY))

    assert (parsed.intent.bait, parsed.unknown_words) == (None, ["pork"])


def test_town_is_found_by_its_short_name(area):
    AreaFactory(name="Milford on Sea")

    assert (
        parse_question("near Milford", Context("en", area, SATURDAY)).intent.place.name
        == "Milford on Sea"
    )


def test_start_of_a_longer_name_is_not_a_town(area):
    AreaFactory(name="Vila Nova de Gaia")

    parsed = parse_question("robalo em Vila Nova de Famalicão", Context("pt", area, SATURDAY))

    assert parsed.refusal == "unknown_place"


@pytest.mark.parametrize(
    ("question", "expected_time_of_day"),
    [
        ("bass after work", "evening"),
        ("bass after work, in the afternoon", "afternoon"),
        ("lubina al salir del trabajo a las 15:00", "afternoon"),
    ],
)
def test_explicit_time_overrides_working_hours(area, question, expected_time_of_day):
    intent = parse_question(question, Context("en", area, SATURDAY)).intent

    assert intent.time_of_day == expected_time_of_day


@pytest.mark.parametrize(
    ("language", "question"),
    [("es", "lubina de noxe"), ("fr", "bar en bato"), ("it", "pesco con le eske")],
)
def test_phonetic_spelling_is_known(area, language, question):
    assert parse_question(question, Context(language, area, SATURDAY)).unknown_words == []


def test_ordinary_word_is_not_corrected_to_a_short_foreign_name(area):
    intent = parse_question("sarò in spiaggia", Context("it", area, SATURDAY)).intent

    assert intent.species == ()


WORDS = st.sampled_from(["not", "in", "days", "km", "may", "0", "99", "31/2", "9:99", "٣", "pm"])


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], deadline=None)
@given(st.lists(WORDS | st.text(max_size=8), max_size=8).map(" ".join))
def test_any_text_gives_an_intent_that_a_follow_up_can_send(area, question):
    intent = parse_question(question, Context("en", area, SATURDAY)).intent

    assert IntentSerializer(data=IntentSerializer(intent).data).is_valid()
