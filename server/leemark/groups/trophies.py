from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.db.models import Max, QuerySet

from leemark.accounts.models import User
from leemark.groups.models import Trophy, TrophyKind
from leemark.live_updates.services import send_to_user
from leemark.logbook.models import Catch, FishingSession, SessionStatus
from leemark.species.catalogue import get_species_catalogue


@dataclass(frozen=True)
class Progress:
    """Counts, or for `bigFish` the weights in kg of the `species` nearest to its specimen size."""

    current: float
    target: float
    species: str | None = None


def select_confirmed_catches(user: User) -> QuerySet[Catch]:
    return Catch.objects.filter(user=user, is_draft=False, species__isnull=False)


def measure_first_catch(user: User) -> Progress:
    return Progress(select_confirmed_catches(user).count(), target=1)


def measure_ten_sessions(user: User) -> Progress:
    sessions = FishingSession.objects.filter(
        user=user, status=SessionStatus.COMPLETED, is_implicit=False
    )
    return Progress(sessions.count(), target=10)


def measure_species_five(user: User) -> Progress:
    return Progress(select_confirmed_catches(user).values("species").distinct().count(), target=5)


def measure_big_fish(user: User) -> Progress:
    catalogue = get_species_catalogue()
    weighed_catches = select_confirmed_catches(user).filter(weight_kg__isnull=False)
    candidates = [
        Progress(weight_kg, catalogue[species].specimen_kg, species)
        for species, weight_kg in weighed_catches.values_list("species").annotate(Max("weight_kg"))
        if species in catalogue
    ]
    return max(candidates, key=lambda item: item.current / item.target, default=Progress(0, 1))


PROGRESS_FUNCTIONS: dict[TrophyKind, Callable[[User], Progress]] = {
    TrophyKind.FIRST_CATCH: measure_first_catch,
    TrophyKind.TEN_SESSIONS: measure_ten_sessions,
    TrophyKind.SPECIES_FIVE: measure_species_five,
    TrophyKind.BIG_FISH: measure_big_fish,
}


def get_earned_trophies(user: User) -> dict[str, Trophy]:
    return {trophy.kind: trophy for trophy in Trophy.objects.filter(user=user)}


def award_trophies(*, user: User) -> None:
    """Call it under the user's revision lock, which makes each award happen once."""
    earned_trophies = get_earned_trophies(user)
    for kind, measure_progress in PROGRESS_FUNCTIONS.items():
        if kind not in earned_trophies:
            progress = measure_progress(user)
            if progress.current >= progress.target:
                Trophy.objects.create(user=user, kind=kind)
                send_to_user(user.id, {"type": "trophyEarned"})


def list_trophies(*, user: User) -> list[dict[str, Any]]:
    earned_trophies = get_earned_trophies(user)
    return [
        {
            "kind": kind,
            "earned_at": (trophy := earned_trophies.get(kind)) and trophy.earned_at,
            "is_celebrated": trophy is not None and trophy.is_celebrated,
            "progress": None if trophy else measure_progress(user),
        }
        for kind, measure_progress in PROGRESS_FUNCTIONS.items()
    ]


def mark_trophies_celebrated(*, user: User, kinds: list[str]) -> None:
    Trophy.objects.filter(user=user, kind__in=kinds).update(is_celebrated=True)
