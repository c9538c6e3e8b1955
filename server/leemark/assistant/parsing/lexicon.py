"""The phrases of one language and their tags, from its vocabulary file and the catalogues."""

import re
import tomllib
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from leemark.areas.search_text import normalize_name
from leemark.species.angling import get_tackle
from leemark.species.bundled_data import NamedRecord
from leemark.species.catalogue import get_species_catalogue

VOCABULARY_DIRECTORY = Path(__file__).parent / "vocabulary"
TOKEN_PATTERN = re.compile(r"\d+(?:[.,/:]\d+)*|[^\W\d_]+")
MIN_FOREIGN_NAME_LENGTH = 5
# A shorter foreign name is often one edit from an ordinary word, as "sargo" is from "sarò".
MIN_FOREIGN_SPELLING_LENGTH = 6
# A misspelling is never corrected to these tags, which reverse or refuse a question.
EXACT_TAGS = {"negation", "off_topic", "aside", "month", "past", "unavailable"}
# A phrase of a vocabulary file with one of these tags also matches in the plural.
INFLECTED_TAGS = {"species", "bait"}

# Per language: the ending of a singular and its replacement. The first match applies.
PLURAL_ENDINGS = {
    "en": [("ay", "ays"), ("ey", "eys"), ("y", "ies"), ("s", "ses"), ("sh", "shes"), ("", "s")],
    "fr": [("au", "aux"), ("", "s")],
    "es": [("z", "ces"), ("a", "as"), ("e", "es"), ("o", "os"), ("", "es")],
    "it": [
        *[("go", "ghi"), ("ga", "ghe"), ("ca", "che"), ("cia", "ce"), ("io", "i")],
        *[("a", "e"), ("o", "i"), ("e", "i"), ("", "")],
    ],
    "pt": [("ao", "oes"), ("l", "is"), ("m", "ns"), ("r", "res"), ("", "s")],
}
# Per language: letters and their phonetic spelling in text messages, as in "noxe" for "noche".
PHONETIC_SPELLINGS = {
    "en": [("ight", "ite")],
    "fr": [("qu", "k"), ("eau", "o")],
    "es": [("ll", "y"), ("ch", "x"), ("qu", "k")],
    "it": [("ch", "k")],
    "pt": [("ch", "x"), ("qu", "k")],
}

Phrase = tuple[str, ...]
Tags = dict[str, str]


@dataclass(frozen=True)
class Lexicon:
    tags: dict[Phrase, Tags]
    """The value of a `species` tag lists the ids that have the name, in order of precedence."""
    spellings: list[str]
    """The words to which a misspelling may be corrected."""


def split_phrase(text: str) -> Phrase:
    return tuple(normalize_name(token) for token in TOKEN_PATTERN.findall(text))


def pluralize_word(word: str, language: str) -> str:
    ending, plural = next(pair for pair in PLURAL_ENDINGS[language] if word.endswith(pair[0]))
    return word.removesuffix(ending) + plural


def list_inflections(name: str, language: str) -> set[Phrase]:
    words = split_phrase(name)
    plurals = tuple(pluralize_word(word, language) for word in words)
    return {words, plurals, (*words[:-1], plurals[-1]), (plurals[0], *words[1:])}


def build_phonetic_variants(
    tags_by_phrase: dict[Phrase, Tags], language: str
) -> dict[Phrase, Tags]:
    """Spelling correction misses a variant that is two edits from its phrase."""
    return {
        tuple(word.replace(letters, replacement) for word in phrase): tags
        for phrase, tags in tags_by_phrase.items()
        for letters, replacement in PHONETIC_SPELLINGS[language]
    }


def read_vocabulary(language: str) -> dict[Phrase, Tags]:
    vocabulary: dict[Phrase, Tags] = defaultdict(dict)
    for name in ("common", language):
        text = (VOCABULARY_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8")
        for key, phrases in tomllib.loads(text).items():
            for phrase in phrases.split(","):
                add_tags(vocabulary[split_phrase(phrase)], parse_tags(key))
    return dict(vocabulary)


def parse_tags(key: str) -> Tags:
    """A vocabulary's species is the primary meaning of its phrase."""
    tags = {name: value for name, _, value in (tag.partition("=") for tag in key.split())}
    return tags | {"primary_species": tags["species"]} if "species" in tags else tags


def add_tags(tags: Tags, new_tags: Tags) -> None:
    """Append species ids. Any other tag keeps its first value."""
    for name, value in new_tags.items():
        if name == "species" and name in tags:
            tags[name] += f" {value}"
        else:
            tags.setdefault(name, value)


def list_catalogue_names(language: str) -> Iterator[tuple[str, Tags]]:
    """Yield names in `language`, synonyms, generic names ("salmon"), then foreign names.

    A species is the `primary_species` of its own name in `language`.
    """
    tackle, all_species = get_tackle(), get_species_catalogue().values()
    records: list[tuple[NamedRecord, Tags]] = [
        *((species, {"species": species.id}) for species in all_species),
        *((bait, {"bait": bait.id}) for bait in tackle.baits),
        *((technique, {"technique": technique.id}) for technique in tackle.techniques),
    ]
    for species in all_species:
        yield getattr(species.names, language), {"primary_species": species.id}
    yield from ((getattr(record.names, language), tags) for record, tags in records)
    yield from ((synonym, tags) for record, tags in records for synonym in record.synonyms)
    for species in all_species:
        words = split_phrase(getattr(species.names, language))
        yield words[-1 if language == "en" else 0], {"species": species.id}
        yield species.scientific_name, {"species": species.id}
    for record, tags in records:
        names = record.names.model_dump().values()
        yield from ((name, tags) for name in names if len(name) >= MIN_FOREIGN_NAME_LENGTH)


def collect_native_words(vocabulary: dict[Phrase, Tags], language: str) -> set[str]:
    """Omit the catalogues' synonyms, which have no language."""
    tackle = get_tackle()
    records = [*get_species_catalogue().values(), *tackle.baits, *tackle.techniques]
    names = [split_phrase(getattr(record.names, language)) for record in records]
    words = {word for phrase in [*vocabulary, *names] for word in phrase}
    return words | {pluralize_word(word, language) for word in words}


@cache
def get_lexicon(language: str) -> Lexicon:
    """A phrase of the vocabulary file hides a catalogue name, unless it is a species name too."""
    vocabulary = read_vocabulary(language)
    tags_by_phrase = {phrase: dict(tags) for phrase, tags in vocabulary.items()}
    for name, tags in list_catalogue_names(language):
        for phrase in list_inflections(name, language):
            if phrase not in vocabulary or "species" in vocabulary[phrase]:
                add_tags(tags_by_phrase.setdefault(phrase, {}), tags)
    for singular, tags in vocabulary.items():
        if INFLECTED_TAGS & tags.keys():
            for phrase in list_inflections(" ".join(singular), language):
                tags_by_phrase.setdefault(phrase, dict(tags))
    native_words = collect_native_words(vocabulary, language)
    spellings = {
        word
        for phrase, tags in tags_by_phrase.items()
        if not EXACT_TAGS & tags.keys()
        for word in phrase
        if word in native_words or len(word) >= MIN_FOREIGN_SPELLING_LENGTH
    }
    variants = build_phonetic_variants(tags_by_phrase, language)
    return Lexicon(variants | tags_by_phrase, sorted(spellings))
