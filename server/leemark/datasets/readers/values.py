"""Parses the cells of a table as publishers and people write them."""

import re
import unicodedata

from leemark.datasets.errors import InvalidRowError

METRES_PER_FOOT = 0.3048
METRES_PER_FATHOM = 6 * METRES_PER_FOOT
METRES_PER_UNIT = (
    dict.fromkeys(["m", "metre", "metres", "meter", "meters"], 1.0)
    | dict.fromkeys(["ft", "foot", "feet", "'"], METRES_PER_FOOT)
    | dict.fromkeys(["fm", "fms", "fathom", "fathoms"], METRES_PER_FATHOM)
)
MAX_DEPTH_M = 11_000
MAX_NAME_LENGTH = 60
MAX_SCALE = 10**9
# Five decimals of a degree round a whole minute by up to 0.0003 minutes.
WHOLE_MINUTE_TOLERANCE = 0.0005

NUMBER = r"\d+(?:\.\d*)?"
DEPTH_PATTERN = re.compile(r"([-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?)\s*([a-z']*)")
AMBIGUOUS_COMMA_PATTERN = re.compile(r"[1-9]\d{0,2},\d{3}(?!\d)")
SEXAGESIMAL_PATTERN = re.compile(
    rf"([-+NSEW]?) ?({NUMBER})(?: ({NUMBER}))?(?: ({NUMBER}))? ?([NSEW]?)"
)
SCALE_PATTERN = re.compile(r"(?:1 ?[:/] ?)?(\d{1,3}(?:[ .]\d{3})+|\d{1,20})(?:\.\d*)?")
CONTROL_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
PLACEHOLDER_NAME_PATTERN = re.compile(
    r"(unknown|unnamed|unidentified)\b.*|wrecks?|obstruction|inconnue?|[ée]pave|\W*", re.IGNORECASE
)
# Ship prefixes and Roman numerals, which stay in capitals.
ABBREVIATION_PATTERN = re.compile(
    r"HM[A-Z]{0,2}|USS|USCGC?|RMS|SS|M?FV|M?V|MTB|L[CS][AIMT]|U[BCJ]|[IVX]+"
)


def normalize_number(text: str) -> str:
    return unicodedata.normalize("NFKC", text).replace(",", ".").replace("−", "-")


def parse_number(text: str, column: str) -> float:
    try:
        return float(normalize_number(text))
    except ValueError:
        raise InvalidRowError(f"{column}={text!r} is not a number") from None


def parse_sexagesimal(text: str, hemispheres: str) -> float | None:
    """Parse `50 48.6 N` or `N50°48'36"`. `hemispheres` is the positive and the negative letter."""
    # `normalize_number` turns `º`, which people type for the degree sign, into `o`.
    match = SEXAGESIMAL_PATTERN.fullmatch(re.sub(r"[°O'’′\"”″:\s]+", " ", text.upper()).strip())
    if not match:
        return None
    prefix, *parts, suffix = match.groups(default="0")
    degrees, minutes, seconds = map(float, parts)
    sign = prefix + suffix
    if sign not in ("", "+", "-", *hemispheres) or max(minutes, seconds) >= 60:
        return None
    return (degrees + minutes / 60 + seconds / 3600) * (-1 if sign in ("-", hemispheres[1]) else 1)


def parse_coordinate(text: str, column: str) -> float:
    """`column` is `latitude` or `longitude`."""
    hemispheres, limit = ("NS", 90) if column == "latitude" else ("EW", 180)
    number = normalize_number(text)
    try:
        degrees: float | None = float(number)
    except ValueError:
        degrees = parse_sexagesimal(number, hemispheres)
    if degrees is None or not -limit <= degrees <= limit:
        raise InvalidRowError(f"{column}={text!r} is not an angle from -{limit} to {limit} degrees")
    return degrees


def is_rounded_to_minute(lat: float, lon: float) -> bool:
    """Such a position can be more than 1 km from the feature."""
    return all(abs(angle * 60 - round(angle * 60)) < WHOLE_MINUTE_TOLERANCE for angle in (lat, lon))


def parse_depth_m(text: str, default_unit: str = "m") -> float | None:
    """Return None for an empty cell, for 0, which means unknown, and for a drying height."""
    if not text:
        return None
    if AMBIGUOUS_COMMA_PATTERN.match(text):
        raise InvalidRowError(f"depth={text!r} is ambiguous: remove the comma or use a point")
    match = DEPTH_PATTERN.fullmatch(normalize_number(text).lower())
    unit = match and (match[2] or default_unit.lower())
    if not match or unit not in METRES_PER_UNIT:
        raise InvalidRowError(f"depth={text!r} is not a number of metres, feet or fathoms")
    depth_m = round(float(match[1]) * METRES_PER_UNIT[unit], 1)
    if depth_m > MAX_DEPTH_M:
        raise InvalidRowError(f"depth={text!r} exceeds {MAX_DEPTH_M} m")
    return depth_m if depth_m > 0 else None


def parse_scale(text: str) -> int | None:
    """Return the denominator of `250000` or `1:250,000`, or None if `text` is not a map scale."""
    match = SCALE_PATTERN.fullmatch(normalize_number(text))
    return min(int(re.sub(r"\D", "", match[1])), MAX_SCALE) if match else None


def capitalize_word(match: re.Match[str]) -> str:
    return match[0] if ABBREVIATION_PATTERN.fullmatch(match[0]) else match[0].capitalize()


def parse_name(text: str) -> str:
    """Return an empty string for a placeholder, and title case for a name in capitals."""
    if "\N{REPLACEMENT CHARACTER}" in text:
        raise InvalidRowError(f"name={text!r} is not UTF-8 text: save the file as UTF-8")
    name = " ".join(CONTROL_PATTERN.sub(" ", unicodedata.normalize("NFC", text)).split())
    if PLACEHOLDER_NAME_PATTERN.fullmatch(name):
        return ""
    if name.isupper():
        name = re.sub(r"[^\W\d]+(?:'S\b)?", capitalize_word, name)
    return name if len(name) <= MAX_NAME_LENGTH else f"{name[: MAX_NAME_LENGTH - 1]}…"
