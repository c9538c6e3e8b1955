"""How well the conditions of each window match a species' profile."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from leemark.forecasts.condition_hours import LightBand, classify_light
from leemark.forecasts.conditions import IntArray, StringArray
from leemark.forecasts.forecast import Forecast
from leemark.species.angling import AnglingProfile
from leemark.spots.models import Spot, SpotType
from leemark.spots.shelter import FloatArray

MODERATE_SWELL_M = 0.5
ROUGH_SWELL_M = 1.5


class Factor(StrEnum):
    TIDE_STAGE = "tide_stage"
    LIGHT = "light"
    SEA_STATE = "sea_state"
    WATER_TEMPERATURE = "water_temperature"
    GROUND = "ground"
    DEPTH = "depth"
    SPOT_TYPE = "spot_type"


POINTS_BY_FACTOR = {
    Factor.TIDE_STAGE: 4,
    Factor.LIGHT: 4,
    Factor.SEA_STATE: 2,
    Factor.WATER_TEMPERATURE: 5,
    Factor.GROUND: 4,
    Factor.DEPTH: 2,
    Factor.SPOT_TYPE: 4,
}


@dataclass(frozen=True)
class Habitat:
    """One value per window. An empty string or NaN is unknown."""

    tide_stages: StringArray
    lights: StringArray
    sea_states: StringArray
    water_temps_c: FloatArray
    grounds: StringArray
    depths_m: FloatArray
    spot_types: StringArray


def sample_habitat(
    forecast: Forecast, spots: list[Spot], spot_indices: IntArray, hours: IntArray
) -> Habitat:
    tide, weather = forecast.conditions.tide, forecast.conditions.weather
    bands = classify_light(forecast.conditions)[hours]
    swell_m = forecast.scores.shelter.effective_swell_m[spot_indices, hours]
    sea_states = [swell_m < MODERATE_SWELL_M, swell_m < ROUGH_SWELL_M, swell_m >= ROUGH_SWELL_M]
    spot_types = ["" if spot.type == SpotType.MARK else spot.type for spot in spots]
    has_tide = tide is not None and not tide.is_negligible
    return Habitat(
        tide_stages=tide.stages[hours, 0] if tide and has_tide else np.full(len(hours), ""),
        lights=np.where((bands == LightBand.DAWN) | (bands == LightBand.DUSK), "twilight", bands),
        sea_states=np.select(sea_states, ["calm", "moderate", "rough"], ""),
        water_temps_c=weather.water_temp_c[spot_indices, hours],
        grounds=np.array([spot.seabed or "" for spot in spots])[spot_indices],
        depths_m=np.array([spot.depth_m for spot in spots], dtype=np.float64)[spot_indices],
        spot_types=np.array(spot_types)[spot_indices],
    )


def match_values(values: StringArray, favoured_values: list[Collection[str]]) -> IntArray:
    distinct_values, indices = np.unique(values, return_inverse=True)
    names = distinct_values.tolist()
    is_favoured = np.array([[name in favoured for name in names] for favoured in favoured_values])
    return np.where(is_favoured, 1, np.where(distinct_values == "", 0, -1))[:, indices]


def match_intervals(values: FloatArray, intervals: list[tuple[float, float]]) -> IntArray:
    minimums, maximums = np.array(intervals).T[..., None]
    is_favoured = (values >= minimums) & (values <= maximums)
    return np.where(is_favoured, 1, np.where(np.isnan(values), 0, -1))


def match_profiles(habitat: Habitat, profiles: list[AnglingProfile]) -> dict[Factor, IntArray]:
    """Return 1 where a factor favours the species, -1 where not, and 0 where it is unknown.

    Each array has the shape (profiles, windows).
    """
    return {
        Factor.TIDE_STAGE: match_values(habitat.tide_stages, [p.tide_stages for p in profiles]),
        Factor.LIGHT: match_values(habitat.lights, [p.light for p in profiles]),
        Factor.SEA_STATE: match_values(habitat.sea_states, [p.sea_states for p in profiles]),
        Factor.WATER_TEMPERATURE: match_intervals(
            habitat.water_temps_c, [p.water_temp_c for p in profiles]
        ),
        Factor.GROUND: match_values(habitat.grounds, [p.grounds for p in profiles]),
        Factor.DEPTH: match_intervals(habitat.depths_m, [p.depth_m for p in profiles]),
        Factor.SPOT_TYPE: match_values(habitat.spot_types, [p.spot_types for p in profiles]),
    }
