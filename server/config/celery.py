import logging
import os
from typing import Any

from celery import Celery, signals

from leemark.core.task_log import log_task_result, record_task_start

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("leemark")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

signals.task_prerun.connect(record_task_start)
signals.task_postrun.connect(log_task_result)


@signals.setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """Celery replaces the handlers of `settings.LOGGING` unless this signal has a receiver."""
    logging.captureWarnings(True)
