"""Splits a question into terms: known phrases, numbers and unknown words."""

import re
import unicodedata
from dataclasses import dataclass, replace

from django.conf import settings
from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from leemark.areas.search_text import normalize_name
from leemark.assistant.parsing.lexicon import TOKEN_PATTERN, Lexicon, Phrase, Tags, get_lexicon

MAX_PHRASE_WORD_COUNT = 6
MIN_CORRECTED_LENGTH = 4
MIN_TWO_EDIT_LENGTH = 8
MIN_INITIAL_EDIT_LENGTH = 6
CLAUSE_SEPARATORS = tuple(",.;!?")
DASH_PATTERN = re.compile(r" ?[-\N{EN DASH}]")


@dataclass(frozen=True)
class Token:
    text: str
    """As typed."""
    word: str
    """Without case and accents."""
    ends_clause: bool
    precedes_dash: bool


@dataclass(frozen=True)
class Term:
    tokens: tuple[Token, ...]
    tags: Tags
    """Empty for an unknown word."""

    @property
    def text(self) -> str:
        return " ".join(token.text for token in self.tokens)

    @property
    def is_corrected(self) -> bool:
        return any(token.word != normalize_word(token.text) for token in self.tokens)

    @property
    def is_unknown_name(self) -> bool:
        return not self.tags and self.text.istitle()

    def has_tag(self, *names: str) -> bool:
        return not self.tags.keys().isdisjoint(names)


EMPTY_TERM = Term((), {})


def get_term(terms: list[Term], index: int) -> Term:
    """Return `EMPTY_TERM` for an index outside `terms`."""
    return terms[index] if 0 <= index < len(terms) else EMPTY_TERM


def normalize_word(text: str) -> str:
    return text if text[0].isdecimal() else normalize_name(text)


def split_tokens(question: str) -> list[Token]:
    text = unicodedata.normalize("NFC", question)
    return [
        Token(
            text=match[0],
            word=normalize_word(match[0]),
            ends_clause=text.startswith(CLAUSE_SEPARATORS, match.end()),
            precedes_dash=bool(DASH_PATTERN.match(text, match.end())),
        )
        for match in TOKEN_PATTERN.finditer(text)
    ]


def find_phrase_stop(words: Phrase, start: int, lexicon: Lexicon) -> int:
    """Return the end of the longest known phrase at `start`, or `start + 1` without one."""
    stops = range(min(start + MAX_PHRASE_WORD_COUNT, len(words)), start, -1)
    return next((stop for stop in stops if words[start:stop] in lexicon.tags), start + 1)


def match_terms(tokens: list[Token], lexicon: Lexicon) -> list[Term]:
    """Of two overlapping phrases the longer wins: "out of the wind" over "get out"."""
    words = tuple(token.word for token in tokens)
    stops = [find_phrase_stop(words, start, lexicon) for start in range(len(words))]
    terms: list[Term] = []
    start = 0
    while start < len(tokens):
        stop = stops[start]
        for index in range(start + 1, stop):
            if stops[index] - index > stop - start:
                stop = find_phrase_stop(words[:index], start, lexicon)
                break
        default_tags = {"number": words[start]} if words[start][:1].isdecimal() else {}
        terms.append(
            Term(tuple(tokens[start:stop]), lexicon.tags.get(words[start:stop], default_tags))
        )
        start = stop
    return terms


def is_unknown_place_name(terms: list[Term], index: int) -> bool:
    """True for an unknown, capitalized word after a preposition of place.

    The name can start with capitalized filler words, as in "en La Roda".
    """
    start = index
    while (before := get_term(terms, start - 1)).has_tag("filler") and not before.has_tag("at"):
        start -= 1
    is_name_start = terms[start].text.istitle() and before.has_tag("at")
    return terms[index].is_unknown_name and is_name_start


def detect_lexicon(tokens: list[Token], preferred_language: str) -> Lexicon:
    """Return the lexicon that knows the most tokens. `preferred_language` wins a tie."""

    def count_known_tokens(lexicon: Lexicon) -> int:
        return sum(len(term.tokens) for term in match_terms(tokens, lexicon) if term.tags)

    languages = [preferred_language, *(code for code, _ in settings.LANGUAGES)]
    return max(map(get_lexicon, languages), key=count_known_tokens)


def is_plausible_correction(word: str, spelling: str, edit_count: int) -> bool:
    """Replacing a letter of a four-letter word too often gives another real word."""
    if len(spelling) < MIN_CORRECTED_LENGTH:
        return False
    if len(word) == len(spelling) == MIN_CORRECTED_LENGTH and sorted(word) != sorted(spelling):
        return False
    return spelling[0] == word[0] or (len(word) >= MIN_INITIAL_EDIT_LENGTH and edit_count == 1)


def find_nearest_spelling(word: str, spellings: list[str]) -> str | None:
    """Allow one edit, or two in a long word."""
    if len(word) < MIN_CORRECTED_LENGTH:
        return None
    max_edit_count = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
    matches = [
        (edit_count, sorted(spelling) != sorted(word), -fuzz.ratio(word, spelling), spelling)
        for spelling, edit_count, _ in process.extract(
            word, spellings, scorer=OSA.distance, score_cutoff=max_edit_count, limit=None
        )
        if is_plausible_correction(word, spelling, edit_count)
    ]
    return min(matches)[-1] if matches else None


def correct_spelling(terms: list[Term], lexicon: Lexicon) -> list[Term]:
    tokens = [
        token
        if term.tags or is_unknown_place_name(terms, index)
        else replace(token, word=find_nearest_spelling(token.word, lexicon.spellings) or token.word)
        for index, term in enumerate(terms)
        for token in term.tokens
    ]
    return match_terms(tokens, lexicon)
