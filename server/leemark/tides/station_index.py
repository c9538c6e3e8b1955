from typing import Generic, Protocol, TypeVar

import numpy as np

from leemark.core.geometry import convert_chord_to_km, convert_to_unit_vectors


class Station(Protocol):
    @property
    def id(self) -> str: ...
    @property
    def lat(self) -> float: ...
    @property
    def lon(self) -> float: ...


StationType = TypeVar("StationType", bound=Station)


class StationIndex(Generic[StationType]):
    """Looks up stations by id or by distance."""

    def __init__(self, stations: list[StationType]) -> None:
        self.stations = stations
        self.station_by_id = {station.id: station for station in stations}
        self.unit_vectors = convert_to_unit_vectors(
            [station.lat for station in stations], [station.lon for station in stations]
        )

    def find_nearest(self, lat: float, lon: float, count: int) -> list[tuple[StationType, float]]:
        position = convert_to_unit_vectors(lat, lon)
        indices = np.argpartition(-self.unit_vectors @ position, count)[:count]
        chords = np.linalg.norm(self.unit_vectors[indices] - position, axis=1)
        return [
            (self.stations[index], float(distance_km))
            for distance_km, index in sorted(zip(convert_chord_to_km(chords), indices, strict=True))
        ]
