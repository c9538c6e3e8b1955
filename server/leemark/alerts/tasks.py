from typing import Any
from uuid import UUID

from celery import Task, shared_task

from leemark.alerts.delivery import push_pending_deliveries
from leemark.alerts.push.errors import PushUnavailableError
from leemark.alerts.selectors import list_daytime_area_ids
from leemark.alerts.services import create_area_alerts, delete_old_alerts

FIRST_RETRY_DELAY_SECONDS = 60
JOB_LIFETIME_SECONDS = 50 * 60


@shared_task(bind=True, max_retries=4)
def send_area_alerts(task: "Task[Any, None]", area_id: str) -> None:
    """Idempotent: a repeated run only sends the pushes that are still pending."""
    create_area_alerts(area_id=UUID(area_id))
    try:
        push_pending_deliveries(area_id=UUID(area_id))
    except PushUnavailableError as error:
        backoff_seconds = FIRST_RETRY_DELAY_SECONDS * 2**task.request.retries
        countdown = max(backoff_seconds, error.retry_after_seconds)
        raise task.retry(exc=error, countdown=countdown) from error


@shared_task
def queue_alert_jobs() -> None:
    for area_id in list_daytime_area_ids():
        # The next hourly run replaces a job that waited in the queue, and none runs at night.
        send_area_alerts.apply_async((str(area_id),), expires=JOB_LIFETIME_SECONDS)
    delete_old_alerts()
