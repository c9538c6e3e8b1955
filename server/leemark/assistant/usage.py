"""The daily limit on answered questions."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from django.db import transaction

from leemark.accounts.models import User
from leemark.areas.models import Area
from leemark.assistant.models import AiUsage
from leemark.core.errors import ApiError
from leemark.core.local_days import get_day_start, get_local_date

FREE_DAILY_LIMIT = 1


class DailyLimitError(ApiError):
    status_code = 429
    default_code = "daily_limit_reached"
    default_detail = f"tier=free allows {FREE_DAILY_LIMIT} answered question per local day."


@dataclass(frozen=True)
class Usage:
    date: date
    count: int
    limit: int | None
    resets_at: datetime


def get_account_time_zone(user: User) -> str:
    if user.home_area_id is None:
        return "UTC"
    time_zones = Area.objects.filter(id=user.home_area_id).values_list("time_zone", flat=True)
    return time_zones.first() or "UTC"


def get_usage(user: User) -> Usage:
    """The date never moves backwards, so a change of home area cannot reopen a past day."""
    time_zone = get_account_time_zone(user)
    today = get_local_date(time_zone)
    rows = AiUsage.objects.filter(user=user, date__gte=today).order_by("-date")
    usage_date, count = rows.values_list("date", "count").first() or (today, 0)
    return Usage(
        date=usage_date,
        count=count,
        limit=None if user.is_pro else FREE_DAILY_LIMIT,
        resets_at=get_day_start(usage_date + timedelta(days=1), time_zone),
    )


def require_remaining_usage(user: User) -> Usage:
    usage = get_usage(user)
    if usage.limit is not None and usage.count >= usage.limit:
        raise DailyLimitError
    return usage


@transaction.atomic
def count_answer(*, user: User) -> Usage:
    """The lock on the user's row serializes simultaneous questions."""
    usage = require_remaining_usage(User.objects.select_for_update(no_key=True).get(pk=user.pk))
    count = usage.count + 1
    AiUsage.objects.update_or_create(user=user, date=usage.date, defaults={"count": count})
    return replace(usage, count=count)
