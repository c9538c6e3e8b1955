"""Reads species, tackle, style and distance from a question's terms."""

import re
from dataclasses import replace
from typing import Any

from leemark.accounts.models import FishingStyle
from leemark.assistant.intent import BaitKind
from leemark.assistant.parsing.terms import Term, get_term
from leemark.species.angling import get_angling_profiles, get_tackle
from leemark.species.catalogue import find_occurrence, get_species_catalogue

NEARBY_DISTANCE_KM = 10
MAX_DISTANCE_KM = 200
CLOSER_DISTANCE_FACTOR = 0.9
MAX_NEGATION_GAP = 4
MAX_QUANTIFIER_GAP = 2
DECIMAL_PATTERN = re.compile(r"\d+([.,]\d+)?")
NEGATABLE_TAGS = (
    *("species", "style", "reef", "bait_kind", "bait", "technique"),
    *("day", "weekday", "time", "default_time"),
)
FUNCTION_TAGS = ("filler", "at", "on", "with", "until")
BAIT_TECHNIQUES = {"surfcasting", "bottom-fishing", "float-fishing", "live-baiting"}
STYLES_BY_TECHNIQUE = {
    "surfcasting": FishingStyle.SHORE,
    "light-rock-fishing": FishingStyle.SHORE,
    "trolling": FishingStyle.BOAT,
    "drifting": FishingStyle.BOAT,
}
OPPOSITES: dict[str, str] = {"shore": "boat", "boat": "shore", "bait": "lure", "lure": "bait"}

Slots = dict[str, Any]
"""Values of `Intent`, for the slots that a question mentions."""


def is_unavailable_boat(terms: list[Term], index: int) -> bool:
    """True for the boat in "my boat is broken", where the negation follows its subject."""
    following = terms[index + 1 : index + MAX_NEGATION_GAP]
    is_boat = terms[index].tags.get("style") == FishingStyle.BOAT
    return is_boat and any(term.has_tag("unavailable") for term in following)


def split_negated_terms(terms: list[Term]) -> tuple[list[Term], list[Term]]:
    """Return the affirmed terms and the negated ones, such as the boat in "I have no boat"."""
    affirmed: list[Term] = []
    negated: list[Term] = []
    remaining_gap = 0
    for index, term in enumerate(terms):
        follows_negation = remaining_gap > 0 and term.has_tag(*NEGATABLE_TAGS)
        is_negated = follows_negation or is_unavailable_boat(terms, index)
        (negated if is_negated else affirmed).append(term)
        if term.tokens[-1].ends_clause:
            remaining_gap = 0
        elif term.has_tag("negation"):
            remaining_gap = MAX_NEGATION_GAP
        else:
            remaining_gap = remaining_gap - 1 if term.has_tag(*FUNCTION_TAGS) else 0
    return affirmed, negated


def is_used_as_bait(terms: list[Term], index: int) -> bool:
    """Squid is the bait in "with squid" and "bream on squid", but not in "bream or squid"."""
    preceding = terms[max(index - 2, 0) : index]
    if any(term.has_tag("with") for term in preceding):
        return True
    if get_term(terms, index + 1).tags.get("bait_kind") == BaitKind.BAIT:
        return True
    return (
        any(term.has_tag("species") for term in terms[:index])
        and any(term.has_tag("on") for term in preceding)
        and not any(term.has_tag("and") for term in preceding)
    )


def find_modifier_bait(terms: list[Term], index: int) -> str | None:
    """Return the bait id that an adjacent modifier implies: "live scad", "strips of garfish"."""
    before, after = get_term(terms, index - 1), get_term(terms, index + 1)
    return before.tags.get("bait_prefix") or after.tags.get("bait_suffix")


def resolve_bait_species(terms: list[Term]) -> list[Term]:
    """Tag each name of a fish as either a target species or a bait."""

    def resolve_term(index: int, term: Term) -> Term:
        if term.has_tag("species") and (bait_id := find_modifier_bait(terms, index)):
            return replace(term, tags={"bait": term.tags.get("bait", bait_id)})
        if not (term.has_tag("species") and term.has_tag("bait")):
            return term
        name = "bait" if is_used_as_bait(terms, index) else "species"
        return replace(term, tags={name: term.tags[name]})

    return [resolve_term(index, term) for index, term in enumerate(terms)]


def select_species(term: Term, region_code: str) -> str:
    """Prefer a species of the region, then one with exactly this name, then one with a profile."""

    def get_precedence(species_id: str) -> tuple[bool, bool, bool]:
        occurrence = find_occurrence(get_species_catalogue()[species_id], region_code)
        is_primary = species_id == term.tags.get("primary_species")
        return occurrence is not None, is_primary, species_id in get_angling_profiles()

    return max(term.tags["species"].split(), key=get_precedence)


def read_species(terms: list[Term], region_code: str) -> tuple[str, ...]:
    species_ids = (select_species(term, region_code) for term in terms if term.has_tag("species"))
    return tuple(dict.fromkeys(species_ids))


def find_tag(terms: list[Term], name: str) -> str | None:
    return next((term.tags[name] for term in terms if term.has_tag(name)), None)


def infer_bait_kind(terms: list[Term]) -> str | None:
    """A named bait decides before "bait" or "lure", and those decide before a technique."""
    bait_id, technique = find_tag(terms, "bait"), find_tag(terms, "technique")
    if bait_id:
        return next(bait.kind for bait in get_tackle().baits if bait.id == bait_id)
    if bait_kind := find_tag(terms, "bait_kind"):
        return bait_kind
    if technique in (None, "drifting"):
        return None
    return BaitKind.BAIT if technique in BAIT_TECHNIQUES else BaitKind.LURE


def read_tackle(affirmed: list[Term], negated: list[Term]) -> Slots:
    """The three slots change together, so that "with bait instead" drops a named lure."""
    bait_kind = infer_bait_kind(affirmed) or OPPOSITES.get(find_tag(negated, "bait_kind") or "")
    bait, technique = find_tag(affirmed, "bait"), find_tag(affirmed, "technique")
    if not (bait_kind or technique):
        return {}
    return {"bait_kind": bait_kind, "bait": bait, "technique": technique}


def read_style(affirmed: list[Term], negated: list[Term]) -> Slots:
    """Boat wins over shore, as in "kayak off the beach". "A reef off the pier" is shore."""
    styles = {term.tags["style"] for term in affirmed if term.has_tag("style")}
    style = (
        min(styles, key=lambda name: name != FishingStyle.BOAT, default=None)
        or OPPOSITES.get(find_tag(negated, "style") or "")
        or STYLES_BY_TECHNIQUE.get(find_tag(affirmed, "technique") or "")
        or find_tag(affirmed, "default_style")
    )
    if not style:
        return {}
    return {
        "style": style,
        "is_wreck": find_tag(affirmed, "wreck") is not None,
        "is_reef": find_tag(affirmed, "reef") is not None and style == FishingStyle.BOAT,
    }


def requests_shelter(terms: list[Term]) -> bool:
    """True for a phrase such as "sheltered", and for "little swell" or "without much wind"."""

    def is_limited(index: int) -> bool:
        preceding = terms[max(index - MAX_QUANTIFIER_GAP, 0) : index]
        return any(term.has_tag("negation", "little") for term in preceding)

    return any(
        term.has_tag("sheltered") or (term.has_tag("exposure") and is_limited(index))
        for index, term in enumerate(terms)
    )


def read_distance_km(terms: list[Term], previous_distance_km: float | None) -> float | None:
    for index, term in enumerate(terms):
        number, unit = term.tags.get("number", ""), get_term(terms, index + 1).tags.get("unit")
        if unit and DECIMAL_PATTERN.fullmatch(number):
            return min(round(float(number.replace(",", ".")) * float(unit), 1), MAX_DISTANCE_KM)
    if previous_distance_km is not None and any(term.has_tag("closer") for term in terms):
        return round(previous_distance_km * CLOSER_DISTANCE_FACTOR, 2)
    return NEARBY_DISTANCE_KM if any(term.has_tag("near", "closer") for term in terms) else None
