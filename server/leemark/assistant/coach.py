"""The coach's suggestions: the ranking of the assistant, in date order."""

from leemark.accounts.models import User
from leemark.areas.models import Area
from leemark.assistant.cards import describe_trip
from leemark.assistant.intent import Intent, UnanswerableError
from leemark.assistant.ranking.trips import list_recommended_trips, rank_trips, resolve_style
from leemark.forecasts.condition_hours import JsonObject

# The phone shows the later suggestions when the first has passed while it is offline.
SUGGESTION_COUNT = 4


def suggest_next_trips(*, user: User, area: Area, species: tuple[str, ...]) -> JsonObject:
    intent = Intent(species=species)
    try:
        trips = rank_trips(user=user, area=area, intent=intent, style=resolve_style(user, intent))
    except UnanswerableError as error:
        return {"cards": [], "refusal": error.code}
    next_trips = sorted(list_recommended_trips(trips), key=lambda trip: trip.day.date)
    return {"cards": list(map(describe_trip, next_trips[:SUGGESTION_COUNT])), "refusal": None}
