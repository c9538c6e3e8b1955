"""The notification of an alert, in its user's language. Pushes and local notifications share it."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from django.utils import dateformat, translation
from django.utils.text import capfirst
from django.utils.translation import gettext

from leemark.alerts.models import Alert
from leemark.alerts.selectors import ALERT_LIFETIME

TWELVE_HOUR_COUNTRY_CODES = {"CA", "US"}


@dataclass(frozen=True)
class Message:
    id: str
    title: str
    body: str
    path: str
    """The route of the app that a tap opens."""
    expires_at: datetime


def format_time(instant: datetime, alert: Alert) -> str:
    area = alert.area
    is_twelve_hour = alert.user.language == "en" and area.country_code in TWELVE_HOUR_COUNTRY_CODES
    local_time = instant.astimezone(ZoneInfo(area.time_zone))
    return dateformat.format(local_time, "g:i A" if is_twelve_hour else "H:i")


def build_message(alert: Alert) -> Message:
    with translation.override(alert.user.language):
        title = gettext("%(weekday)s looks good") % {"weekday": dateformat.format(alert.date, "l")}
        body = gettext("%(area)s: best window %(start)s–%(end)s, score %(score)d.") % {
            "area": alert.area.name,
            "start": format_time(alert.window_start, alert),
            "end": format_time(alert.window_end, alert),
            "score": alert.score,
        }
        if alert.is_sample:
            body += " " + gettext("Sample weather.")
    return Message(
        id=str(alert.id),
        title=str(capfirst(title)),
        body=body,
        path=f"/day/{alert.date}?areaId={alert.area_id}",
        expires_at=alert.sent_at + ALERT_LIFETIME,
    )
