from leemark.core.local_days import get_local_date
from leemark.forecasts.forecast import compute_forecast
from leemark.forecasts.verdicts import build_verdicts


def list_day_verdicts(*, area, preferences, day_count):
    """Return the verdicts of the area's own shore, starting with today's."""
    today = get_local_date(area.time_zone)
    return build_verdicts(
        compute_forecast(area=area, preferences=preferences, first_date=today, day_count=day_count)
    )
