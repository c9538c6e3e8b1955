"""Finds the name of a town or of one of the user's marks among a question's terms."""

import threading
from collections import defaultdict
from collections.abc import Iterator
from typing import Any, NamedTuple

from cachetools import LRUCache, cached
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from leemark.areas.models import Area
from leemark.assistant.intent import Place
from leemark.assistant.parsing.lexicon import split_phrase
from leemark.assistant.parsing.terms import Term, find_nearest_spelling, get_term
from leemark.core.geometry import compute_distance_km

MAX_NAME_TERM_COUNT = 6
MIN_NAME_LENGTH = 3
MIN_MISSPELLED_NAME_LENGTH = 6
MIN_BARE_MISSPELLED_NAME_LENGTH = 8
MAX_TOWN_LOOKUP_COUNT = 3
REGIONAL_DISTANCE_KM = 400
MIN_CITY_POPULATION = 100_000
ARTICLES = {"the", "le", "la", "les", "l", "el", "los", "las", "il", "lo", "o", "a", "my"}
# Unlike "on" in "Poole on Saturday", these rarely join a town to another slot.
NAME_CONNECTIVES = {"upon", "sur", "de", "del", "della", "di", "da", "das", "do", "dos"}
CONNECTIVES = NAME_CONNECTIVES | {"on", "by", "en"}
MIN_SHORT_NAME_LENGTH = 5


class Town(NamedTuple):
    place: Place
    lat: float
    lon: float
    population: int


class PlaceMatch(NamedTuple):
    place: Place
    start: int
    stop: int


class Span(NamedTuple):
    start: int
    stop: int
    key: str
    """The words without separators, so that hyphens and apostrophes make no difference."""
    has_unknown_word: bool
    is_capitalized: bool
    follows_preposition: bool


def list_short_keys(name: str) -> list[str]:
    """Drop a leading article, or the ending of a name such as Camaret-sur-Mer."""
    words = split_phrase(name)
    keys = ["".join(words[:index]) for index, word in enumerate(words) if word in CONNECTIVES]
    if words and words[0] in ARTICLES:
        keys.append("".join(words[1:]))
    return [key for key in keys if len(key) >= MIN_SHORT_NAME_LENGTH]


@cached(LRUCache(maxsize=1), condition=threading.Condition())
def get_town_index() -> dict[str, list[Town]]:
    """Return the towns by each spelling of their names."""
    index = defaultdict(list)
    rows = Area.objects.values_list("id", "name", "search_text", "lat", "lon", "population")
    for area_id, name, search_text, lat, lon, population in rows:
        town = Town(Place(area_id, name), lat, lon, population)
        for key in {*search_text.replace(" ", "").split("|"), *list_short_keys(name)}:
            if len(key) >= MIN_NAME_LENGTH:
                index[key].append(town)
    return dict(index)


@receiver([post_save, post_delete], sender=Area)
def clear_town_index(**kwargs: Any) -> None:
    get_town_index.cache_clear()


def is_name_suffix(terms: list[Term], index: int) -> bool:
    """True for a connective before an unknown, capitalized word: "(Vila Nova) de Milfontes"."""
    is_connective = get_term(terms, index).text.lower() in NAME_CONNECTIVES
    return is_connective and get_term(terms, index + 1).is_unknown_name


def list_spans(terms: list[Term]) -> Iterator[Span]:
    """Yield each run of terms, longest first, except the start of a longer name."""
    for length in range(MAX_NAME_TERM_COUNT, 0, -1):
        for start in range(len(terms) - length + 1):
            if is_name_suffix(terms, start + length):
                continue
            run = terms[start : start + length]
            tokens = [token for term in run for token in term.tokens]
            yield Span(
                start=start,
                stop=start + length,
                key="".join(token.word for token in tokens),
                has_unknown_word=any(not term.tags for term in run),
                is_capitalized=start > 0 and tokens[-1].text.istitle(),
                follows_preposition=get_term(terms, start - 1).has_tag("at"),
            )


def build_mark_index(marks: list[Place]) -> dict[str, Place]:
    short_names = {key: mark for mark in marks for key in list_short_keys(mark.name)}
    return short_names | {"".join(split_phrase(mark.name)): mark for mark in marks}


def select_town(towns: list[Town], home: Area, *, allows_distant_town: bool) -> Place | None:
    """Among namesakes take the nearest in the region, or else the most populous."""

    def measure_distance_km(town: Town) -> float:
        return float(compute_distance_km(home.lat, home.lon, town.lat, town.lon))

    nearest = min(towns, key=measure_distance_km)
    if measure_distance_km(nearest) <= REGIONAL_DISTANCE_KM:
        return nearest.place
    largest = max(towns, key=lambda town: town.population)
    is_city = largest.population >= MIN_CITY_POPULATION
    return largest.place if allows_distant_town or is_city else None


def find_exact_place(terms: list[Term], marks: list[Place], home: Area) -> PlaceMatch | None:
    """A name made of ordinary words, such as Deal or Nice, needs more evidence than another."""
    mark_index, town_index = build_mark_index(marks), get_town_index()
    for span in list_spans(terms):
        is_marked_as_name = span.follows_preposition and span.is_capitalized
        is_compound = span.stop - span.start > 1
        place = None
        if span.key in mark_index and (span.has_unknown_word or is_marked_as_name or is_compound):
            place = mark_index[span.key]
        elif span.key in town_index and (span.has_unknown_word or is_marked_as_name):
            is_whole_name = not get_term(terms, span.stop).is_unknown_name
            allows_distant_town = is_whole_name and (
                span.follows_preposition or span.is_capitalized
            )
            place = select_town(town_index[span.key], home, allows_distant_town=allows_distant_town)
        if place:
            return PlaceMatch(place, span.start, span.stop)
    return None


def is_long_word(span: Span) -> bool:
    return span.stop - span.start == 1 and len(span.key) >= MIN_BARE_MISSPELLED_NAME_LENGTH


def find_misspelled_place(terms: list[Term], marks: list[Place], home: Area) -> PlaceMatch | None:
    """A town must follow a preposition or be one long word. Only the first few are looked up."""
    spans = [
        span
        for span in list_spans(terms)
        if span.has_unknown_word and len(span.key) >= MIN_MISSPELLED_NAME_LENGTH
    ]
    mark_index, town_index = build_mark_index(marks), get_town_index()
    for span in spans if marks else ():
        if key := find_nearest_spelling(span.key, list(mark_index)):
            return PlaceMatch(mark_index[key], span.start, span.stop)
    town_spans = [
        span
        for span in spans
        if not terms[span.stop - 1].tags and (span.follows_preposition or is_long_word(span))
    ]
    for span in town_spans[:MAX_TOWN_LOOKUP_COUNT]:
        key = find_nearest_spelling(span.key, list(town_index))
        if key and (place := select_town(town_index[key], home, allows_distant_town=False)):
            return PlaceMatch(place, span.start, span.stop)
    return None
