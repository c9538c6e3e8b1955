"""The species that an angler could target, each with a method and its local rules."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from leemark.accounts.models import Level, User
from leemark.assistant.intent import Intent, RefusalCode, UnanswerableError
from leemark.logbook.models import Catch
from leemark.regulations.models import Regulation, RegulationScope
from leemark.regulations.selectors import list_regulations
from leemark.species.angling import AnglingMethod, AnglingProfile, get_angling_profiles, get_tackle
from leemark.species.catalogue import Species, find_occurrence, get_species_catalogue

HISTORY_CATCH_LIMIT = 500
REQUESTED_TACKLE_POINTS = 100
PROVEN_TACKLE_POINTS = 4
POINTS_PER_LEVEL_ABOVE = -6


@dataclass(frozen=True)
class Limits:
    min_size_cm: float | None
    is_closed_season: bool
    is_retention_prohibited: bool


@dataclass(frozen=True)
class Target:
    species: Species
    profile: AnglingProfile
    method: AnglingMethod
    method_points: float
    catch_count: int
    rules: list[Regulation]

    def get_limits(self, day: date) -> Limits:
        """The strictest rule wins, and an expired one still applies, as on the phone."""
        rules = [rule for rule in self.rules if not rule.valid_from or rule.valid_from <= day]
        month_day = f"{day:%m-%d}"
        return Limits(
            min_size_cm=max((rule.min_size_cm for rule in rules if rule.min_size_cm), default=None),
            is_closed_season=any(
                is_within_period(month_day, **period)
                for rule in rules
                for period in rule.closed_periods
            ),
            is_retention_prohibited=any(
                rule.is_retention_prohibited or rule.bag_limit == 0 for rule in rules
            ),
        )


def is_within_period(month_day: str, start: str, end: str) -> bool:
    return start <= month_day <= end if start <= end else not end < month_day < start


def list_profiles(intent: Intent, region_code: str) -> list[AnglingProfile]:
    catalogue, profiles = get_species_catalogue(), get_angling_profiles()
    local_ids = [
        species_id
        for species_id in intent.species or profiles
        if species_id not in intent.excluded_species
        and find_occurrence(catalogue[species_id], region_code)
    ]
    if not local_ids:
        raise UnanswerableError(RefusalCode.SPECIES_OUT_OF_RANGE)
    if not profiles.keys() & local_ids:
        raise UnanswerableError(RefusalCode.NO_PROFILE)
    return [profiles[species_id] for species_id in local_ids if species_id in profiles]


def list_targets(*, user: User, intent: Intent, region_code: str, style: str) -> list[Target]:
    """Return the species that have a method for `style` and the intent's kind of bait."""
    catches = Catch.objects.filter(user=user, is_draft=False).order_by("-time")
    history = list(catches.values_list("species", "bait")[:HISTORY_CATCH_LIMIT])
    catch_counts, proven_baits = Counter(species for species, _ in history), set(history)
    rules = list(list_regulations(region_code).filter(scope__in=[RegulationScope.ALL, style]))
    bait_kinds = {bait.id: bait.kind for bait in get_tackle().baits}
    levels = {item.id: Level.values.index(item.level) for item in get_tackle().techniques}

    def score_method(species_id: str, method: AnglingMethod) -> float:
        requested_count = (method.bait == intent.bait) + (method.technique == intent.technique)
        levels_above = max(levels[method.technique] - Level.values.index(user.level), 0)
        return (
            REQUESTED_TACKLE_POINTS * requested_count
            + PROVEN_TACKLE_POINTS * ((species_id, method.bait) in proven_baits)
            + POINTS_PER_LEVEL_ABOVE * levels_above
        )

    targets = []
    for profile in list_profiles(intent, region_code):
        points = {
            method: score_method(profile.species, method)
            for method in profile.methods
            if style in method.styles and intent.bait_kind in (None, bait_kinds[method.bait])
        }
        if points:
            method = max(points, key=points.__getitem__)
            targets.append(
                Target(
                    species=get_species_catalogue()[profile.species],
                    profile=profile,
                    method=method,
                    method_points=points[method],
                    catch_count=catch_counts[profile.species],
                    rules=[rule for rule in rules if rule.species == profile.species],
                )
            )
    if not targets:
        raise UnanswerableError(RefusalCode.NO_METHOD)
    return targets
