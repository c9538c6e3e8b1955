from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from leemark.alerts.delivery import create_deliveries
from leemark.alerts.models import Alert
from leemark.alerts.selectors import select_eligible_users
from leemark.alerts.windows import AlertWindow, find_alert_windows
from leemark.areas.models import Area
from leemark.forecasts.forecast import get_preferences

# Longer than the time in which an alert can suppress another.
RETENTION_PERIOD = timedelta(days=7)


def is_same_window(window: AlertWindow, alert: Alert) -> bool:
    """A new forecast moves a window within its day, and midnight splits one into two days."""
    return window.date == alert.date or (
        window.start <= alert.window_end and window.end >= alert.window_start
    )


@transaction.atomic
def create_area_alerts(*, area_id: UUID) -> list[Alert]:
    """Give each eligible user the best window that is new to them.

    The lock on the area's row makes a concurrent job wait, and then find these users ineligible.
    """
    area = Area.objects.select_for_update(no_key=True).get(id=area_id)
    users = select_eligible_users(area).only("style", "fishes_at_night")
    preferences_by_user_id = {user.id: get_preferences(user) for user in users}
    if not preferences_by_user_id:
        return []
    windows = find_alert_windows(area, set(preferences_by_user_id.values()))
    if not any(windows.values()):
        return []

    now = timezone.now()
    sent_alerts = defaultdict(list)
    for alert in Alert.objects.filter(area=area, window_end__gt=now):
        sent_alerts[alert.user_id].append(alert)
    alerts = []
    for user_id, preferences in preferences_by_user_id.items():
        new_windows = (
            window
            for window in windows[preferences]
            if not any(is_same_window(window, alert) for alert in sent_alerts[user_id])
        )
        if window := next(new_windows, None):
            alerts.append(
                Alert(
                    user_id=user_id,
                    area_id=area_id,
                    date=window.date,
                    window_start=window.start,
                    window_end=window.end,
                    score=window.score,
                    is_sample=window.is_sample,
                    sent_at=now,
                )
            )
    create_deliveries(alerts=Alert.objects.bulk_create(alerts))
    return alerts


def delete_old_alerts() -> None:
    Alert.objects.filter(sent_at__lt=timezone.now() - RETENTION_PERIOD).delete()
