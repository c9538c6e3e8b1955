"""The spots that a trip may use, within the user's tier."""

from functools import partial

from leemark.accounts.models import User
from leemark.areas.models import Area
from leemark.assistant.intent import Intent, RefusalCode, UnanswerableError
from leemark.core.geometry import compute_distance_km
from leemark.forecasts.forecast import Preferences, get_spot_position
from leemark.spots.models import Spot, SpotType
from leemark.spots.selectors import NearbySpot, list_nearby_spots

DEFAULT_RADIUS_KM = 25
OWN_SPOT_RADIUS_KM = 100
MAX_SPOT_COUNT = 60
MAX_OFFSHORE_SPOT_COUNT = 40


def is_offshore(spot: Spot) -> bool:
    return get_spot_position(spot, Preferences()).is_boat


def list_requested_types(intent: Intent) -> list[SpotType]:
    is_requested = {SpotType.WRECK: intent.is_wreck, SpotType.REEF: intent.is_reef}
    return [spot_type for spot_type in is_requested if is_requested[spot_type]]


def list_marks(user: User, area: Area) -> list[NearbySpot]:
    marks = list(Spot.objects.filter(owner=user))
    lats, lons = [mark.lat for mark in marks], [mark.lon for mark in marks]
    distances_km = compute_distance_km(area.lat, area.lon, lats, lons).tolist()
    return sorted(map(NearbySpot, marks, distances_km), key=lambda mark: mark.distance_km)


def list_catalogue_spots(
    user: User, area: Area, radius_km: float, intent: Intent, *, is_boat: bool, limit: int
) -> list[NearbySpot]:
    """A boat gets wrecks and reefs first, because the far denser shore spots would hide them."""
    list_nearest = partial(list_nearby_spots, user, area.lat, area.lon, radius_km=radius_km)
    if requested_types := list_requested_types(intent):
        return list_nearest(limit=limit, spot_types=requested_types)
    spots = []
    if is_boat:
        offshore_types = [SpotType.WRECK, SpotType.REEF]
        spots = list_nearest(limit=min(limit, MAX_OFFSHORE_SPOT_COUNT), spot_types=offshore_types)
    if len(spots) < limit:
        spots += list_nearest(limit=limit - len(spots), spot_types=[SpotType.SHORE])
    return spots


def list_candidate_spots(
    *, user: User, area: Area, intent: Intent, is_boat: bool
) -> list[NearbySpot]:
    """Return the user's marks in range and the nearest spots."""

    def filter_reachable(spots: list[NearbySpot]) -> list[NearbySpot]:
        return [nearby for nearby in spots if is_boat or not is_offshore(nearby.spot)]

    marks = filter_reachable(list_marks(user, area))
    if intent.place and intent.place.is_mark:
        candidates = [mark for mark in marks if mark.spot.id == intent.place.id]
    else:
        radius_km = intent.max_distance_km
        if radius_km is None:
            radius_km = OWN_SPOT_RADIUS_KM if intent.is_own_spot else DEFAULT_RADIUS_KM
        is_offshore_only = bool(list_requested_types(intent))
        candidates = [
            mark
            for mark in marks
            if mark.distance_km <= radius_km and (not is_offshore_only or is_offshore(mark.spot))
        ]
        limit = MAX_SPOT_COUNT - len(candidates)
        if limit > 0 and not intent.is_own_spot:
            candidates += filter_reachable(
                list_catalogue_spots(user, area, radius_km, intent, is_boat=is_boat, limit=limit)
            )
    if not candidates:
        raise UnanswerableError(RefusalCode.NO_SPOT)
    return candidates[:MAX_SPOT_COUNT]
