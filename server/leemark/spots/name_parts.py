from typing import TypedDict


class NameParts(TypedDict):
    """The parts of a generated name, from which the app writes it in its language and units."""

    settlement: str
    distanceKm: float
    bearingDeg: int


def build_name_parts(
    settlement: str | None, distance_km: float | None, bearing_deg: int | None
) -> NameParts | None:
    if settlement is None or distance_km is None or bearing_deg is None:
        return None
    return {"settlement": settlement, "distanceKm": distance_km, "bearingDeg": bearing_deg}
