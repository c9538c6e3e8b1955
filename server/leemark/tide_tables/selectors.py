"""The tide stations that serve an area."""

from typing import Any

from leemark.areas.models import Area
from leemark.tide_tables.errors import UnknownStationChoiceError
from leemark.tides.coefficients import get_spring_range, is_tide_negligible
from leemark.tides.stations import TideStation, get_station

MAX_EXACT_DISTANCE_KM = 25


def resolve_station(area: Area, station_id: str | None) -> TideStation | None:
    """Return the chosen station, or else the area's default. An area can have no station."""
    if not station_id:
        return get_station(area.tide_station_id) if area.tide_station_id else None
    if station_id not in get_station_distances(area):
        raise UnknownStationChoiceError(
            f"stationId={station_id} is not one of the tide stations of areaId={area.id}."
        )
    return get_station(station_id)


def list_station_descriptions(area: Area) -> list[dict[str, Any]]:
    """Return the area's default station first, then its alternatives."""
    return [
        describe_station(area, get_station(station_id))
        for station_id in get_station_distances(area)
    ]


def describe_station(area: Area, station: TideStation) -> dict[str, Any]:
    distance_km = get_station_distances(area)[station.id]
    return {
        "id": station.id,
        "name": station.name,
        "lat": station.lat,
        "lon": station.lon,
        "distanceKm": round(distance_km, 1),
        "isApproximate": distance_km > MAX_EXACT_DISTANCE_KM,
        "isDefault": station.id == area.tide_station_id,
        "datum": station.datum,
        "source": station.source,
        "springRangeM": round(get_spring_range(station), 2),
        "isTideNegligible": is_tide_negligible(station),
    }


def get_station_distances(area: Area) -> dict[str, float]:
    """Return the distance by water, in kilometres, to each of the area's stations."""
    default = (
        {area.tide_station_id: area.tide_station_distance_km or 0} if area.tide_station_id else {}
    )
    return default | {entry["id"]: entry["distance_km"] for entry in area.alternative_tide_stations}
