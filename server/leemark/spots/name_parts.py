"""The generated name of a shore spot, such as `Brest 3.0 km SW`."""

from typing import TypedDict

COMPASS_POINTS = {0: "N", 45: "NE", 90: "E", 135: "SE", 180: "S", 225: "SW", 270: "W", 315: "NW"}


class NameParts(TypedDict):
    """From these the app writes the name in its language and units."""

    settlement: str
    distanceKm: float
    bearingDeg: int


def format_spot_name(settlement: str, distance_km: float, bearing_deg: int) -> str:
    return f"{settlement} {distance_km} km {COMPASS_POINTS[bearing_deg]}"


def build_name_parts(
    name: str, distance_km: float | None, bearing_deg: int | None
) -> NameParts | None:
    """Return None unless `name` comes from `format_spot_name`."""
    if distance_km is None or bearing_deg is None:
        return None
    settlement = name.rsplit(" ", 3)[0]
    return {"settlement": settlement, "distanceKm": distance_km, "bearingDeg": bearing_deg}
