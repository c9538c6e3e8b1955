"""Region codes: the coast that each denotes, its species range and its wider rule sets."""

from functools import cache
from typing import Literal

from pydantic import TypeAdapter

from leemark.species.bundled_data import BundledRecord, read_bundled_file

RangeId = Literal[
    "nordic",
    "baltic",
    "northwest-europe",
    "biscay-iberia",
    "macaronesia",
    "mediterranean",
    "black-sea",
    "arctic",
    "canada-atlantic",
    "us-northeast",
    "us-southeast",
    "florida",
    "us-gulf",
    "california",
    "pacific-northwest",
    "alaska",
    "hawaii",
]


class Region(BundledRecord):
    coast: str
    range: RangeId
    wider_codes: tuple[str, ...]


@cache
def get_regions() -> dict[str, Region]:
    """Return the regions that an area can have, by code."""
    return TypeAdapter(dict[str, Region]).validate_json(read_bundled_file("regions.json"))


def get_applicable_codes(region_code: str) -> list[str]:
    """Return `region_code` and the codes of the wider rule sets that apply there."""
    region = get_regions().get(region_code)
    return [region_code, *(region.wider_codes if region else ())]


@cache
def get_ranges_by_code() -> dict[str, set[RangeId]]:
    """Return the species ranges that each region or wider rule set covers."""
    ranges_by_code: dict[str, set[RangeId]] = {}
    for region_code, region in get_regions().items():
        for code in get_applicable_codes(region_code):
            ranges_by_code.setdefault(code, set()).add(region.range)
    return ranges_by_code
