"""Gets each alert to each device of its user by one channel: a push, or else a fetch."""

import logging
from uuid import UUID

import httpx
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from leemark.accounts.models import RefreshToken
from leemark.alerts.messages import Message, build_message
from leemark.alerts.models import Alert, AlertDelivery, DeliveryStatus, PushPlatform, PushToken
from leemark.alerts.push import apns, fcm
from leemark.alerts.push.errors import (
    PushRejectedError,
    PushUnavailableError,
    TokenUnregisteredError,
)
from leemark.alerts.selectors import select_deliveries
from leemark.live_updates.services import send_to_users

logger = logging.getLogger(__name__)


def has_credentials(platform: str | None) -> bool:
    files: dict[str | None, str] = {
        PushPlatform.IOS: settings.APNS_KEY_FILE,
        PushPlatform.ANDROID: settings.FCM_SERVICE_ACCOUNT_FILE,
    }
    return bool(files.get(platform))


def announce_local_alerts(user_ids: set[UUID]) -> None:
    send_to_users(user_ids, {"type": "alertsChanged"})


def create_deliveries(*, alerts: list[Alert]) -> None:
    """`alerts` has at most one element per user."""
    alerts_by_user_id = {alert.user_id: alert for alert in alerts}
    devices = RefreshToken.objects.filter(user__in=alerts_by_user_id, expires_at__gt=timezone.now())
    deliveries = AlertDelivery.objects.bulk_create(
        AlertDelivery(
            alert=alerts_by_user_id[user_id],
            device_id=pk,
            status=DeliveryStatus.PUSH_PENDING
            if has_credentials(platform)
            else DeliveryStatus.LOCAL,
        )
        for pk, user_id, platform in devices.values_list("pk", "user_id", "push_token__platform")
    )
    announce_local_alerts({d.alert.user_id for d in deliveries if d.status == DeliveryStatus.LOCAL})


def send_push(push_token: PushToken, message: Message) -> bool:
    """Return whether the service accepted `message`, or raise `PushUnavailableError`."""
    service = apns if push_token.platform == PushPlatform.IOS else fcm
    try:
        service.send_message(push_token.token, message)
    except httpx.TransportError as error:
        raise PushUnavailableError(f"platform={push_token.platform}: {error!r}") from error
    except TokenUnregisteredError:
        PushToken.objects.filter(token=push_token.token).delete()
        return False
    except PushRejectedError as error:
        logger.error("The push of alert_id=%s was rejected: %s", message.id, error)
        return False
    return True


@transaction.atomic
def push_delivery(*, delivery_id: int) -> None:
    """The row stays locked during the request, so a concurrent job skips it."""
    pending = select_deliveries(DeliveryStatus.PUSH_PENDING)
    delivery = (
        pending.select_for_update(of=["self"], skip_locked=True).filter(id=delivery_id).first()
    )
    if delivery is None:
        return
    push_token = PushToken.objects.filter(device_id=delivery.device_id).first()
    if (
        push_token
        and has_credentials(push_token.platform)
        and send_push(push_token, build_message(delivery.alert))
    ):
        delivery.status = DeliveryStatus.PUSHED
    else:
        delivery.status = DeliveryStatus.LOCAL
        announce_local_alerts({delivery.alert.user_id})
    delivery.save(update_fields=["status"])


def push_pending_deliveries(*, area_id: UUID) -> None:
    """Raise `PushUnavailableError` at the end, so that one platform's outage spares the other."""
    errors_by_platform: dict[str | None, PushUnavailableError] = {}
    pending = select_deliveries(DeliveryStatus.PUSH_PENDING).filter(alert__area_id=area_id)
    # A random order keeps a device that always fails from blocking the devices after it.
    for pk, platform in pending.order_by("?").values_list("pk", "device__push_token__platform"):
        if platform in errors_by_platform:
            continue
        try:
            push_delivery(delivery_id=pk)
        except PushUnavailableError as error:
            errors_by_platform[platform] = error
    if errors_by_platform:
        raise max(errors_by_platform.values(), key=lambda error: error.retry_after_seconds)
