"""Normalization of settlement names, so that a search ignores case, accents and punctuation."""

import re
import unicodedata
from collections.abc import Iterable

# Letters that have no Unicode decomposition, and apostrophes, which people omit.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "æ": "ae", "œ": "oe", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ı": "i", "ħ": "h"}
    | dict.fromkeys("'’‘ʻ", "")
)
ABBREVIATIONS = {"saint": "st", "sainte": "ste"}


def split_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text.casefold()).translate(CHARACTER_REPLACEMENTS)
    letters = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return re.findall(r"[^\W_]+", letters)


def normalize_name(text: str) -> str:
    return " ".join(split_words(text))


def build_search_text(names: Iterable[str]) -> str:
    """Return `| name | other name |`, in which ` word` matches the start of any word."""
    spellings = []
    for words in map(split_words, names):
        abbreviated = [ABBREVIATIONS.get(word, word) for word in words]
        expanded = ["saint" if word == "st" else word for word in words]
        spellings += [" ".join(words), " ".join(abbreviated), " ".join(expanded)]
    return f"| {' | '.join(dict.fromkeys(spellings))} |"
