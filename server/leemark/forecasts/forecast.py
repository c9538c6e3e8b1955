"""Scores positions of one area over a run of local days."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from django.utils import timezone

from leemark.accounts.models import FishingStyle, User
from leemark.areas.models import Area
from leemark.forecasts.conditions import SAMPLE_S, Conditions
from leemark.forecasts.scoring import Position, Scores, compute_scores
from leemark.forecasts.timeline import load_conditions
from leemark.forecasts.windows import Window, find_best_windows, find_eligible_samples
from leemark.spots.models import Spot, SpotType
from leemark.spots.shelter import OPEN_WATER_ARC_DEG, BoolArray, ShelterLevel
from leemark.tide_tables.selectors import resolve_station
from leemark.tides.stations import TideStation


@dataclass(frozen=True)
class Preferences:
    """The settings of an angler that change a score or a window."""

    is_boat: bool = False
    fishes_at_night: bool = False


def get_preferences(
    user: User, style: str | None = None, fishes_at_night: bool | None = None
) -> Preferences:
    """An argument overrides the user's setting. The style `both` defaults to shore."""
    return Preferences(
        is_boat=(style or user.style) == FishingStyle.BOAT,
        fishes_at_night=user.fishes_at_night if fishes_at_night is None else fishes_at_night,
    )


@dataclass(frozen=True)
class Forecast:
    area: Area
    station: TideStation | None
    positions: list[Position]
    conditions: Conditions
    scores: Scores
    is_eligible: BoolArray
    """The samples in which a window may lie, whether they have passed or not."""

    @property
    def is_available(self) -> BoolArray:
        """The eligible samples of the current hour and the later ones."""
        is_remaining = self.conditions.is_remaining(timezone.now().timestamp())
        return self.is_eligible & is_remaining[:, None]

    def find_windows(self, *, is_sheltered_only: bool = False) -> list[list[Window | None]]:
        """Return the best window of each day (outer list) at each position (inner list)."""
        return list(self.iterate_windows(is_sheltered_only=is_sheltered_only))

    def iterate_windows(self, *, is_sheltered_only: bool = False) -> Iterator[list[Window | None]]:
        """Yield the items of `find_windows`, computing each day on demand."""
        is_available = self.is_available
        if is_sheltered_only:
            is_available = (
                is_available & (self.scores.shelter.level == ShelterLevel.GREEN)[..., None]
            )
        for day in self.conditions.days:
            yield find_best_windows(self.conditions, self.scores, day, is_available)

    def get_tide_stage(self, window: Window) -> str | None:
        """Return the stage in the middle of `window`."""
        if self.conditions.tide is None:
            return None
        middle = (window.start.timestamp() + window.end.timestamp()) / 2
        index = int((middle - self.conditions.times[0]) // SAMPLE_S)
        return str(self.conditions.tide.stages.flat[index])


def get_area_position(area: Area, preferences: Preferences) -> Position:
    return Position(
        area.shore_lat,
        area.shore_lon,
        area.seaward_bearing_deg,
        area.exposure_arc_deg,
        preferences.is_boat,
    )


def get_spot_position(spot: Spot, preferences: Preferences) -> Position:
    """A spot that only a boat can reach has the boat limits, whatever the angler's style."""
    is_offshore = (
        spot.type in (SpotType.WRECK, SpotType.REEF) or spot.exposure_arc_deg == OPEN_WATER_ARC_DEG
    )
    return Position(
        spot.lat,
        spot.lon,
        spot.seaward_bearing_deg,
        spot.exposure_arc_deg,
        preferences.is_boat or is_offshore,
    )


def compute_forecast(
    *,
    area: Area,
    preferences: Preferences,
    first_date: date,
    day_count: int,
    spots: list[Spot] | None = None,
    station_id: str | None = None,
) -> Forecast:
    """Score `spots` in their order, or the area's own shore without any. Applies no tier limit."""
    positions = [get_spot_position(spot, preferences) for spot in spots or []]
    positions = positions or [get_area_position(area, preferences)]
    station = resolve_station(area, station_id)
    conditions = load_conditions(
        area=area, station=station, positions=positions, first_date=first_date, day_count=day_count
    )
    return Forecast(
        area=area,
        station=station,
        positions=positions,
        conditions=conditions,
        scores=compute_scores(conditions, positions),
        is_eligible=find_eligible_samples(conditions, fishes_at_night=preferences.fishes_at_night),
    )
