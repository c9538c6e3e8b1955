"""How many days each tier sees. Today is day 1."""

from datetime import date, timedelta

from rest_framework.exceptions import ValidationError

from leemark.accounts.access import ProRequiredError
from leemark.spots.shelter_days import FREE_DETAIL_DAY_COUNT

PRO_DAY_COUNT = 10
FREE_SCORE_DAY_COUNT = 7


def get_detail_day_count(*, is_pro: bool) -> int:
    """Return the number of days with hours and windows."""
    return PRO_DAY_COUNT if is_pro else FREE_DETAIL_DAY_COUNT


def get_score_day_count(*, is_pro: bool) -> int:
    return PRO_DAY_COUNT if is_pro else FREE_SCORE_DAY_COUNT


def resolve_day_range(
    *, today: date, first_date: date | None, day_count: int | None, allowed_day_count: int
) -> range:
    """Return the requested days as offsets from `today`, by default all that are allowed."""
    start = (first_date - today).days if first_date else 0
    stop = start + day_count if day_count else max(allowed_day_count, start + 1)
    if start < 0:
        raise ValidationError({"from": f"from={first_date} is before the local date {today}."})
    if stop > allowed_day_count:
        last_date = today + timedelta(days=allowed_day_count - 1)
        if allowed_day_count < PRO_DAY_COUNT:
            raise ProRequiredError(f"Days after {last_date} require tier=pro.")
        raise ValidationError({"days": f"The forecast ends on {last_date}."})
    return range(start, stop)
