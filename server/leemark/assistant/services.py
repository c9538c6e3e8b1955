from datetime import date, timedelta

from leemark.accounts.models import FishingStyle, User
from leemark.areas.models import Area
from leemark.areas.selectors import get_area
from leemark.assistant.cards import describe_trip
from leemark.assistant.intent import Intent, Place, RefusalCode, UnanswerableError
from leemark.assistant.parsing.parser import Context, parse_question
from leemark.assistant.ranking.candidate_spots import is_offshore
from leemark.assistant.ranking.trips import list_recommended_trips, rank_trips, resolve_style
from leemark.assistant.usage import count_answer, require_remaining_usage
from leemark.core.local_days import get_local_date
from leemark.forecasts.condition_hours import JsonObject
from leemark.forecasts.tier_limits import get_detail_day_count
from leemark.forecasts.windows import VerdictResult
from leemark.spots.models import Spot


def get_last_date(area: Area, *, is_pro: bool) -> date:
    return get_local_date(area.time_zone) + timedelta(days=get_detail_day_count(is_pro=is_pro) - 1)


def resolve_search(user: User, home: Area, intent: Intent) -> tuple[Area, str]:
    """Return the area and the style to search. An offshore mark implies a boat."""
    style = resolve_style(user, intent)
    if intent.place is None:
        return home, style
    if not intent.place.is_mark:
        return get_area(intent.place.id), style
    mark = Spot.objects.filter(owner=user, id=intent.place.id).select_related("area").first()
    if mark is None or mark.area is None:
        raise UnanswerableError(RefusalCode.NO_SPOT)
    return mark.area, FishingStyle.BOAT if is_offshore(mark) else style


def build_answer(user: User, home: Area, intent: Intent) -> JsonObject:
    """A No has the least bad window, and names a better day if the tier shows one."""
    area, style = resolve_search(user, home, intent)
    last_date = get_last_date(area, is_pro=user.is_pro)
    if intent.dates and min(intent.dates) > last_date:
        is_pro_date = min(intent.dates) <= get_last_date(area, is_pro=True)
        raise UnanswerableError(
            RefusalCode.DATE_NEEDS_PRO if is_pro_date else RefusalCode.DATE_OUT_OF_RANGE
        )
    trips = rank_trips(user=user, area=area, intent=intent, style=style)
    trip = next((trip for trip in trips if not intent.dates or trip.day.date in intent.dates), None)
    if trip is None:
        raise UnanswerableError(RefusalCode.NO_WINDOW)
    card = describe_trip(trip)
    if trip.window.result == VerdictResult.NO and (better_trips := list_recommended_trips(trips)):
        card["reason"]["params"]["better_date"] = better_trips[0].day.date
    return {"card": card, "last_date": last_date}


def answer_question(
    *,
    user: User,
    area: Area,
    question: str,
    previous_intent: Intent | None = None,
    previous_distance_km: float | None = None,
) -> JsonObject:
    """Return the values of `AnswerSerializer`. Only an answer with a card is counted."""
    usage = require_remaining_usage(user)
    marks = Spot.objects.filter(owner=user).values_list("id", "name")
    context = Context(
        language=user.language,
        area=area,
        today=get_local_date(area.time_zone),
        marks=[Place(mark_id, name, is_mark=True) for mark_id, name in marks],
        previous_intent=previous_intent,
        previous_distance_km=previous_distance_km,
    )
    parsed = parse_question(question, context)
    response = {
        "card": None,
        "refusal": parsed.refusal,
        "understood": parsed.intent,
        "unknown_words": parsed.unknown_words,
        "last_date": None,
        "usage": usage,
    }
    if parsed.refusal:
        return response
    try:
        answer = build_answer(user, area, parsed.intent)
    except UnanswerableError as error:
        return response | {"refusal": error.code}
    return response | answer | {"usage": count_answer(user=user)}
