"""Tidal currents at the bundled NOAA stations, in knots, with the flood positive."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import ArrayLike, NDArray

from leemark.core.time_series import SECONDS_PER_DAY, Floats, find_zero_crossings
from leemark.tides.data_files import CURRENT_STATIONS_PATH, read_records
from leemark.tides.extremes import find_extremes
from leemark.tides.harmonics import Curve, Harmonics, parse_reference_harmonics, synthesize_curve
from leemark.tides.station_index import StationIndex

# A current changes within a short distance, so a station represents only its own channel.
MAX_STATION_DISTANCE_KM = 3
# "noaa/PUG1703@16" is a second depth of a station. It serves only as another station's reference.
ALTERNATE_DEPTH_SEPARATOR = "@"
MARGIN_S = SECONDS_PER_DAY
MAX_SLACK_SPEED_KN = 0.3
MIN_STRONG_SPEED_KN = 1.5

SLACK_BEFORE_FLOOD, FLOOD, SLACK_BEFORE_EBB, EBB = range(4)
EVENT_TYPES = np.array(["slack", "flood", "slack", "ebb"])


@dataclass(frozen=True)
class CurrentOffsets:
    # In the order slack before flood, flood, slack before ebb, ebb.
    delays_s: list[float]
    flood_ratio: float
    ebb_ratio: float


@dataclass(frozen=True, eq=False)
class CurrentStation:
    id: str
    name: str
    lat: float
    lon: float
    harmonics: Harmonics
    offsets: CurrentOffsets | None


@dataclass(frozen=True)
class CurrentEvents:
    """Slack waters and peak flows, in order of time."""

    times: Floats
    velocities: Floats
    kinds: NDArray[np.intp]

    @property
    def types(self) -> NDArray[np.str_]:
        return EVENT_TYPES[self.kinds]

    def select(self, indices: NDArray[np.intp]) -> "CurrentEvents":
        return CurrentEvents(self.times[indices], self.velocities[indices], self.kinds[indices])


@dataclass(frozen=True)
class CurrentPrediction:
    curve: Curve
    events: CurrentEvents

    def compute_velocities(self, times: ArrayLike) -> Floats:
        return self.curve.interpolate(times)


def find_current_station(lat: float, lon: float) -> CurrentStation | None:
    [(station, distance_km)] = load_current_stations().find_nearest(lat, lon, count=1)
    return station if distance_km <= MAX_STATION_DISTANCE_KM else None


def predict_current(station: CurrentStation, start: float, end: float) -> CurrentPrediction:
    curve = synthesize_curve(station.harmonics, start - MARGIN_S, end + MARGIN_S)
    events = find_events(curve)
    if station.offsets is not None:
        events = apply_offsets(events, station.offsets)
        curve = Curve(curve.times, interpolate_quarter_sines(events, curve.times))
    indices = np.flatnonzero((events.times >= start) & (events.times < end))
    return CurrentPrediction(curve, events.select(indices))


def classify_current_speeds(speeds_kn: ArrayLike) -> NDArray[np.str_]:
    bin_indices = np.digitize(np.abs(speeds_kn), [MAX_SLACK_SPEED_KN, MIN_STRONG_SPEED_KN])
    return np.array(["slack", "moderate", "strong"])[bin_indices]


def find_events(curve: Curve) -> CurrentEvents:
    flood_starts, ebb_starts = find_zero_crossings(curve.times, curve.values)
    extremes = find_extremes(curve)
    floods = extremes.select(extremes.is_high & (extremes.heights > 0))
    ebbs = extremes.select(~extremes.is_high & (extremes.heights < 0))
    times = [flood_starts, floods.times, ebb_starts, ebbs.times]
    velocities = [
        np.zeros(flood_starts.size),
        floods.heights,
        np.zeros(ebb_starts.size),
        ebbs.heights,
    ]
    kinds = np.repeat([SLACK_BEFORE_FLOOD, FLOOD, SLACK_BEFORE_EBB, EBB], [len(t) for t in times])
    events = CurrentEvents(np.concatenate(times), np.concatenate(velocities), kinds)
    return events.select(np.argsort(events.times))


def apply_offsets(events: CurrentEvents, offsets: CurrentOffsets) -> CurrentEvents:
    times = events.times + np.array(offsets.delays_s)[events.kinds]
    ratios = np.where(events.kinds == FLOOD, offsets.flood_ratio, offsets.ebb_ratio)
    return CurrentEvents(times, events.velocities * ratios, events.kinds).select(np.argsort(times))


def interpolate_quarter_sines(events: CurrentEvents, times: Floats) -> Floats:
    """Join each slack to the adjacent peaks with a quarter of a sine wave (NOAA's table 3)."""
    linear_velocities = np.interp(times, events.times, events.velocities)
    is_peak = events.types != "slack"
    peak_fractions = np.interp(times, events.times, is_peak)
    # sin(pi / 2 * x) / x, which is finite at x = 0.
    return np.asarray(linear_velocities * np.pi / 2 * np.sinc(peak_fractions / 2))


@cache
def load_current_stations() -> StationIndex[CurrentStation]:
    records = read_records(CURRENT_STATIONS_PATH)
    harmonics_by_id = parse_reference_harmonics(records)
    return StationIndex(
        [
            CurrentStation(
                **record["properties"],
                harmonics=harmonics_by_id[record["reference_id"]],
                offsets=CurrentOffsets(**record["offsets"]) if "offsets" in record else None,
            )
            for record in records
            if ALTERNATE_DEPTH_SEPARATOR not in record["properties"]["id"]
        ]
    )
