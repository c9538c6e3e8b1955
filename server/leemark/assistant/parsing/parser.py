"""Turns a question into an `Intent`, by vocabulary and rules."""

from dataclasses import dataclass, field, replace
from datetime import date, timedelta

from leemark.areas.models import Area
from leemark.assistant.intent import Intent, Place, RefusalCode
from leemark.assistant.parsing import slots
from leemark.assistant.parsing.dates import read_dates, read_time_of_day
from leemark.assistant.parsing.places import find_exact_place, find_misspelled_place
from leemark.assistant.parsing.terms import (
    Term,
    correct_spelling,
    detect_lexicon,
    get_term,
    is_unknown_place_name,
    match_terms,
    split_tokens,
)
from leemark.forecasts.tier_limits import PRO_DAY_COUNT
from leemark.tides.choices import TideStage

MAX_FRAGMENT_TERM_COUNT = 5
TOPIC_TAGS = ("topic", "species", "bait", "bait_kind", "technique", "style", "reef", "sheltered")


@dataclass(frozen=True)
class Context:
    language: str
    area: Area
    today: date
    marks: list[Place] = field(default_factory=list)
    previous_intent: Intent | None = None
    previous_distance_km: float | None = None
    """The distance to the spot of the previous answer, for "somewhere closer"."""


@dataclass(frozen=True)
class ParsedQuestion:
    intent: Intent
    unknown_words: list[str]
    refusal: RefusalCode | None


def extract_terms(question: str, context: Context) -> tuple[list[Term], Place | None]:
    """Return the terms without the name of the place. An exact name is never corrected."""
    tokens = split_tokens(question)
    lexicon = detect_lexicon(tokens, context.language)
    terms = match_terms(tokens, lexicon)
    if match := find_exact_place(terms, context.marks, context.area):
        return correct_spelling(terms[: match.start] + terms[match.stop :], lexicon), match.place
    terms = correct_spelling(terms, lexicon)
    if match := find_misspelled_place(terms, context.marks, context.area):
        return terms[: match.start] + terms[match.stop :], match.place
    return terms, None


def has_follow_up_marker(terms: list[Term]) -> bool:
    first_term = get_term(terms, 0)
    # Without their accents, "è" and "où" would be conjunctions.
    is_conjunction = first_term.has_tag("and") and first_term.text.isascii()
    return is_conjunction or any(term.has_tag("follow_up") for term in terms)


def is_follow_up(terms: list[Term], intent: Intent) -> bool:
    """Without a marker such as "and", only a fragment is one: "Sunday?" or "any pollack?"."""
    if has_follow_up_marker(terms):
        return True
    if len(terms) > MAX_FRAGMENT_TERM_COUNT or any(term.has_tag("question") for term in terms):
        return False
    return not intent.species or intent == Intent(species=intent.species)


def read_date_slot(
    affirmed: list[Term], negated: list[Term], today: date, base: Intent
) -> tuple[date, ...]:
    dates = read_dates(affirmed, today, base.dates)
    if dates is None:
        dates = tuple(day for day in base.dates if day >= today)
    if excluded_dates := read_dates(negated, today, base.dates):
        all_dates = [today + timedelta(days=offset) for offset in range(PRO_DAY_COUNT)]
        included_dates = set(dates) - set(excluded_dates) or set(all_dates) - set(excluded_dates)
        return tuple(sorted(included_dates))
    return dates


def build_intent(terms: list[Term], place: Place | None, base: Intent, context: Context) -> Intent:
    """Return `base` with the slots that `terms` mention replaced."""
    affirmed, negated = slots.split_negated_terms(slots.resolve_bait_species(terms))
    excluded_species = slots.read_species(negated, context.area.region_code)
    species = slots.read_species(affirmed, context.area.region_code) or tuple(
        species_id for species_id in base.species if species_id not in excluded_species
    )
    optional_slots: slots.Slots = {
        "excluded_species": excluded_species,
        "time_of_day": read_time_of_day(affirmed),
        "tide_stage": slots.find_tag(affirmed, "tide"),
        "place": place,
        "is_sheltered": slots.requests_shelter(terms),
        "is_own_spot": any(term.has_tag("own_spots") for term in terms),
    }
    distance_km = slots.read_distance_km(affirmed, context.previous_distance_km)
    return replace(
        base,
        species=species,
        dates=read_date_slot(affirmed, negated, context.today, base),
        max_distance_km=base.max_distance_km if distance_km is None else distance_km,
        **{name: value for name, value in optional_slots.items() if value},
        **slots.read_tackle(affirmed, negated),
        **slots.read_style(affirmed, negated),
    )


def has_unknown_place(terms: list[Term]) -> bool:
    return any(is_unknown_place_name(terms, index) for index in range(len(terms)))


def has_fishing_word(terms: list[Term]) -> bool:
    """Next to a sign of another subject, a corrected spelling is not enough."""
    has_aside = any(term.has_tag("aside") for term in terms)
    return any(
        term.has_tag(*TOPIC_TAGS) and not (has_aside and term.is_corrected) for term in terms
    )


def has_other_subject(terms: list[Term], intent: Intent) -> bool:
    """An unknown word indicates another subject, unless `intent` has a place and a date."""
    has_unknown_word = any(not term.tags for term in terms)
    has_aside = any(term.has_tag("aside") for term in terms)
    return has_aside or (has_unknown_word and not (intent.place and intent.dates))


def find_refusal(terms: list[Term], intent: Intent) -> RefusalCode | None:
    """Without a fishing word or a mark, it needs a slot or "when" or "where", and nothing else."""
    is_about_past = not intent.dates and any(term.has_tag("past") for term in terms)
    if is_about_past or any(term.has_tag("off_topic") for term in terms):
        return RefusalCode.NOT_UNDERSTOOD
    place = intent.place
    if (place and place.is_mark) or has_fishing_word(terms):
        return RefusalCode.UNKNOWN_PLACE if place is None and has_unknown_place(terms) else None
    has_request = intent != Intent() or any(term.has_tag("day", "question") for term in terms)
    asks_for_tide_time = slots.find_tag(terms, "tide") in (TideStage.HIGH, TideStage.LOW)
    if (
        has_other_subject(terms, intent)
        or not has_request
        or (asks_for_tide_time and not has_follow_up_marker(terms))
    ):
        return RefusalCode.NOT_UNDERSTOOD
    return None


def parse_question(question: str, context: Context) -> ParsedQuestion:
    terms, place = extract_terms(question, context)
    intent = build_intent(terms, place, Intent(), context)
    refusal = find_refusal(terms, intent)
    if context.previous_intent and not refusal and is_follow_up(terms, intent):
        intent = build_intent(terms, place, context.previous_intent, context)
    unknown_words = list(dict.fromkeys(term.text for term in terms if not term.tags))
    return ParsedQuestion(intent, unknown_words, refusal)
