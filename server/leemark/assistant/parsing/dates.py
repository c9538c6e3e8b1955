"""Reads the days and the time of day from a question's terms."""

import re
from datetime import date, timedelta

from leemark.assistant.intent import TimeOfDay
from leemark.assistant.parsing.terms import Term, get_term

SATURDAY = 5
MAX_DAY_COUNT = 31
NUMERIC_DATE_PATTERN = re.compile(r"(\d{1,2})/(\d{1,2})(?:/\d+)?")
CLOCK_TIME_PATTERN = re.compile(r"(\d{1,2})([:.]\d\d)?")
TIMES_OF_DAY_BY_MERIDIEM = {"am": TimeOfDay.MORNING, "pm": TimeOfDay.AFTERNOON}
TIMES_OF_DAY_BY_END_HOUR = {
    4: TimeOfDay.NIGHT,
    7: TimeOfDay.DAWN,
    12: TimeOfDay.MORNING,
    18: TimeOfDay.AFTERNOON,
    22: TimeOfDay.EVENING,
    25: TimeOfDay.NIGHT,
}


def get_integer(term: Term) -> int | None:
    text = term.tags.get("number", "")
    return int(text) if text.isdecimal() and len(text) <= 2 else None


def list_period_offsets(period: str, weekday: int, previous_offset: int) -> range:
    next_monday = 7 - weekday
    return {
        "today": range(1),
        "tomorrow": range(1, 2),
        "day_after_tomorrow": range(2, 3),
        "following_day": range(previous_offset + 1, previous_offset + 2),
        "weekend": range(max(SATURDAY - weekday, 0), next_monday),
        "this_week": range(next_monday),
        "later_this_week": range(1, max(next_monday, 2)),
        "next_week": range(next_monday, next_monday + 7),
        "next_days": range(4),
        "any": range(0),
    }[period]


def find_calendar_offsets(today: date, day: int | None, month: int | None) -> list[int]:
    """Return the offset of the next date with this day of the month, this month, or both."""
    dates = (today + timedelta(days=offset) for offset in range(366))
    return [
        offset
        for offset, candidate in enumerate(dates)
        if day in (None, candidate.day) and month in (None, candidate.month)
    ][: 1 if day else MAX_DAY_COUNT]


def starts_day_range(terms: list[Term], index: int) -> bool:
    """True for the 17 of "du 17 au 20", and false for the 5 of "de 5 a 10 km"."""
    return (
        get_term(terms, index - 1).has_tag("range_start")
        and get_term(terms, index).has_tag("number")
        and get_term(terms, index + 1).has_tag("until", "on")
        and get_term(terms, index + 2).has_tag("number")
        and not get_term(terms, index + 3).has_tag("unit", "clock")
    )


def read_number_offsets(terms: list[Term], index: int, today: date) -> list[int]:
    """Read "in 3 days", "next 3 days", "15 May", "May 15", "the 15th" or "15/5"."""
    before, after = get_term(terms, index - 1), get_term(terms, index + 1)
    if match := NUMERIC_DATE_PATTERN.fullmatch(terms[index].tags["number"]):
        first, second = map(int, match.groups())
        readings = find_calendar_offsets(today, first, second)
        return sorted(readings + find_calendar_offsets(today, second, first))[:1]
    number = get_integer(terms[index])
    if not number or after.has_tag("unit", "clock"):
        return []
    if after.has_tag("day_unit"):
        return list(range(min(number, MAX_DAY_COUNT))) if before.has_tag("next") else [number]
    is_next_days = after.has_tag("next") and get_term(terms, index + 2).has_tag("day_unit")
    if is_next_days or after.tags.get("day") == "next_days":
        return list(range(min(number, MAX_DAY_COUNT)))
    neighbours = [before, *terms[index + 1 : index + 4]]
    month = next((int(term.tags["month"]) for term in neighbours if term.has_tag("month")), None)
    is_range_bound = starts_day_range(terms, index) or starts_day_range(terms, index - 2)
    if month or is_range_bound or after.has_tag("ordinal") or before.has_tag("day_unit", "weekday"):
        return find_calendar_offsets(today, number, month)
    return []


def read_term_offsets(
    terms: list[Term], index: int, today: date, previous_offset: int
) -> list[int]:
    tags, weekday = terms[index].tags, today.weekday()
    is_next = any(get_term(terms, index + step).has_tag("next") for step in (-1, 1))
    if "number" in tags:
        return read_number_offsets(terms, index, today)
    if "weekday" in tags and not read_following_date(terms, index, today):
        offset = (int(tags["weekday"]) - weekday) % 7
        return [7 if is_next and offset == 0 else offset]
    if tags.get("day") == "weekend" and is_next and weekday >= SATURDAY:
        return [SATURDAY + 7 - weekday, SATURDAY + 8 - weekday]
    if tags.get("day") == "next_days" and get_term(terms, index - 1).has_tag("number"):
        return []
    if "day" in tags:
        return list(list_period_offsets(tags["day"], weekday, previous_offset))
    has_number = any(term.has_tag("number") for term in terms)
    if "month" in tags and not has_number and get_term(terms, index - 1).has_tag("at"):
        return find_calendar_offsets(today, None, int(tags["month"]))
    return []


def read_following_date(terms: list[Term], index: int, today: date) -> list[int]:
    """In "Saturday 22" the number decides."""
    is_number = get_term(terms, index + 1).has_tag("number")
    return read_number_offsets(terms, index + 1, today) if is_number else []


def is_range_end(terms: list[Term], index: int) -> bool:
    """True for Sunday in "Friday to Sunday" or "Fri-Sun", and false in "Friday or on Sunday"."""
    if any(term.has_tag("between") for term in terms[:index]):
        return True
    connector, start = get_term(terms, index - 1), get_term(terms, index - 2)
    if connector.has_tag("until") or connector.tokens[-1].precedes_dash:
        return True
    return connector.has_tag("on") and not start.has_tag("and")


def read_dates(
    terms: list[Term], today: date, previous_dates: tuple[date, ...]
) -> tuple[date, ...] | None:
    """Return None when no term names a day, and an empty tuple for "any day"."""
    previous_offset = (previous_dates[-1] - today).days if previous_dates else 0
    offsets: set[int] = set()
    for index in range(len(terms)):
        term_offsets = read_term_offsets(terms, index, today, previous_offset)
        if not offsets and term_offsets and get_term(terms, index - 1).has_tag("deadline"):
            offsets.update(range(term_offsets[0]))
        elif offsets and term_offsets and is_range_end(terms, index):
            if terms[index].has_tag("weekday") and term_offsets[0] < max(offsets):
                term_offsets = [term_offsets[0] + 7]
            offsets.update(range(max(offsets), term_offsets[0]))
        offsets.update(term_offsets)
    periods = {term.tags.get("day") for term in terms}
    weekdays = {int(term.tags["weekday"]) for term in terms if term.has_tag("weekday")}
    if weekdays and periods & {"next_week", "this_week", "weekend"}:
        first_offset = 7 - today.weekday() if "next_week" in periods else 0
        offsets = {first_offset + (day - today.weekday() - first_offset) % 7 for day in weekdays}
    if not offsets and any(term.has_tag("default_day") for term in terms):
        offsets = {0}
    if not offsets and "any" not in periods:
        return None
    return tuple(today + timedelta(days=offset) for offset in sorted(offsets))


def read_clock_time(term: Term, following: Term) -> TimeOfDay | None:
    """Read "6 pm", "18:30" or the "am" of "Sunday am"."""
    if term.has_tag("weekday", "day"):
        return TIMES_OF_DAY_BY_MERIDIEM.get(following.tags.get("clock", ""))
    match = CLOCK_TIME_PATTERN.fullmatch(term.tags.get("number", ""))
    if not match or not (following.has_tag("clock") or ":" in match[0]):
        return None
    hour = int(match[1])
    if following.tags.get("clock") in ("am", "pm"):
        hour = hour % 12 + (12 if following.tags["clock"] == "pm" else 0)
    return next((name for end, name in TIMES_OF_DAY_BY_END_HOUR.items() if hour < end), None)


def read_time_of_day(terms: list[Term]) -> str | None:
    """Dawn or "early" narrows "morning", and evening narrows "afternoon" or "tonight".

    A `default_time` such as "after work" applies only when no other term names a time.
    """
    names = [term.tags["time"] for term in terms if term.has_tag("time")]
    for index, term in enumerate(terms):
        if not names and (name := read_clock_time(term, get_term(terms, index + 1))):
            names.append(name)
    names = names or [term.tags["default_time"] for term in terms if term.has_tag("default_time")]
    if set(names) <= {TimeOfDay.MORNING} and any(term.has_tag("early") for term in terms):
        return TimeOfDay.DAWN
    narrow_names = [name for name in names if name in (TimeOfDay.DAWN, TimeOfDay.EVENING)]
    return next(iter(narrow_names + names), None)
