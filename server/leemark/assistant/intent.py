"""The constraints that a question puts on a trip."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID


class TimeOfDay(StrEnum):
    DAWN = "dawn"
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"
    NIGHT = "night"


class BaitKind(StrEnum):
    BAIT = "bait"
    LURE = "lure"


@dataclass(frozen=True)
class Place:
    """A town, or one of the user's marks."""

    id: UUID
    name: str
    is_mark: bool = False


@dataclass(frozen=True)
class Intent:
    """A slot with its default value does not constrain the trip."""

    species: tuple[str, ...] = ()
    excluded_species: tuple[str, ...] = ()
    dates: tuple[date, ...] = ()
    time_of_day: str | None = None
    tide_stage: str | None = None
    style: str | None = None
    bait_kind: str | None = None
    bait: str | None = None
    technique: str | None = None
    place: Place | None = None
    max_distance_km: float | None = None
    is_sheltered: bool = False
    is_wreck: bool = False
    is_reef: bool = False
    is_own_spot: bool = False


class RefusalCode(StrEnum):
    NOT_UNDERSTOOD = "not_understood"
    UNKNOWN_PLACE = "unknown_place"
    DATE_NEEDS_PRO = "date_needs_pro"
    DATE_OUT_OF_RANGE = "date_out_of_range"
    SPECIES_OUT_OF_RANGE = "species_out_of_range"
    NO_PROFILE = "no_profile"
    NO_METHOD = "no_method"
    NO_SPOT = "no_spot"
    NO_WINDOW = "no_window"


class UnanswerableError(Exception):
    def __init__(self, code: RefusalCode) -> None:
        super().__init__(f"The question has no answer: code={code}.")
        self.code = code
