from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from leemark.accounts.models import RefreshToken, User
from leemark.alerts.models import Alert, AlertDelivery, DeliveryStatus
from leemark.areas.models import Area

ALERT_INTERVAL = timedelta(days=3)
# An alert that was not delivered in this time is dropped, because the forecast has changed.
ALERT_LIFETIME = timedelta(hours=24)
DAYTIME_HOURS = range(8, 20)


def select_subscribers() -> QuerySet[User]:
    return User.objects.filter(alerts_on=True, is_active=True)


def list_daytime_area_ids() -> list[UUID]:
    """Return the areas that have a subscriber and whose local hour is in `DAYTIME_HOURS`."""
    now = timezone.now()
    areas = Area.objects.filter(id__in=select_subscribers().values("home_area_id"))
    return [
        area_id
        for area_id, time_zone in areas.values_list("id", "time_zone")
        if now.astimezone(ZoneInfo(time_zone)).hour in DAYTIME_HOURS
    ]


def select_eligible_users(area: Area) -> QuerySet[User]:
    """Select the area's subscribers who had no alert for it within `ALERT_INTERVAL`."""
    recent_alerts = Alert.objects.filter(
        user=OuterRef("pk"), area=area, sent_at__gt=timezone.now() - ALERT_INTERVAL
    )
    return select_subscribers().filter(~Exists(recent_alerts), home_area_id=area.id)


def select_deliveries(status: DeliveryStatus) -> QuerySet[AlertDelivery]:
    """Select the unexpired deliveries to users who still have alerts on."""
    return AlertDelivery.objects.filter(
        status=status,
        alert__sent_at__gt=timezone.now() - ALERT_LIFETIME,
        alert__user__alerts_on=True,
    ).select_related("alert__area", "alert__user")


def list_local_alerts(device: RefreshToken) -> list[Alert]:
    deliveries = select_deliveries(DeliveryStatus.LOCAL).filter(device=device)
    return [delivery.alert for delivery in deliveries.order_by("id")]
