"""Reduces a description of the seabed to one of the app's four classes."""

from functools import lru_cache

from shapely.geometry.base import BaseGeometry

from leemark.areas.search_text import split_words
from leemark.datasets.readers.rows import Row
from leemark.datasets.records import Record, SkipReason
from leemark.maps.chart_data import SeabedShape
from leemark.spots.models import Seabed

TERMS_BY_SEABED = {
    Seabed.SAND: {"sand"},
    Seabed.MUD: {"mud", "silt", "clay", "ooze"},
    Seabed.ROCK: {"rock", "rocky", "bedrock", "boulder", "coral", "lava"},
    Seabed.MIXED: {"mixed", "gravel", "pebble", "cobble", "stone", "shingle"},
}
# These mean mixed ground only on their own: sand with shells is sand, as is coarse sand.
SECONDARY_TERMS = {"shell", "coarse"}
FOLK_MUD_CLASS = "mud to muddy sand"


@lru_cache(maxsize=1024)
def classify_seabed(description: str) -> str | None:
    words = split_words(description.lower().replace(FOLK_MUD_CLASS, "mud"))
    terms = {word.removesuffix("s") for word in words}
    classes = [seabed for seabed, class_terms in TERMS_BY_SEABED.items() if terms & class_terms]
    if len(classes) == 1:
        return classes[0].value
    return Seabed.MIXED.value if classes or terms & SECONDARY_TERMS else None


def build_seabed_record(geometry: BaseGeometry, description: str) -> Record:
    seabed = classify_seabed(description)
    return SeabedShape(geometry, seabed) if seabed else SkipReason.UNKNOWN_SEABED


def parse_seabed_row(row: Row) -> Record:
    description = row.get_text("folk_5cl_txt") or row.get_text("seabed")
    return build_seabed_record(row.parse_geometry(), description)
