"""Merges the records that describe one wreck or reef."""

from collections import defaultdict

from leemark.areas.search_text import normalize_name
from leemark.datasets.catalogue.positions import get_positions, list_close_pairs
from leemark.datasets.records import Site, Source

SAME_POSITION_KM = 0.1
SAME_NAME_KM = 0.5
SOURCE_RANKS = {source.value: rank for rank, source in enumerate(Source)}


def get_rank(site: Site) -> tuple[object, ...]:
    """The best record sorts first. The order does not depend on the order of the files."""
    return (
        site.is_unverified,
        SOURCE_RANKS[site.source],
        not site.name,
        site.depth_m is None,
        *map(str, site),
    )


def combine_sites(sites: list[Site]) -> Site:
    """Fill the gaps of the first site from the others."""
    return sites[0]._replace(
        name=next((site.name for site in sites if site.name), ""),
        depth_m=next((site.depth_m for site in sites if site.depth_m), None),
        seabed=next((site.seabed for site in sites if site.seabed), None),
    )


def merge_duplicates(sites: list[Site]) -> list[Site]:
    """Each best remaining record absorbs its own duplicates, so that merges do not chain."""
    sites = sorted(sites, key=get_rank)
    names = [normalize_name(site.name) for site in sites]
    positions = get_positions(sites)
    duplicates = defaultdict(set)
    for index, other, distance_km in list_close_pairs(positions, positions, SAME_NAME_KM):
        if distance_km <= SAME_POSITION_KM or (names[index] and names[index] == names[other]):
            duplicates[index].add(other)
    merged_sites: list[Site] = []
    merged_indices: set[int] = set()
    for index in range(len(sites)):
        if index not in merged_indices:
            group = sorted(duplicates[index] - merged_indices)
            merged_indices.update(group)
            merged_sites.append(combine_sites([sites[member] for member in group]))
    return merged_sites
