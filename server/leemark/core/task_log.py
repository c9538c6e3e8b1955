"""Celery signal receivers that log one line per task."""

import logging
import time
from typing import Any

logger = logging.getLogger(__name__)


def record_task_start(task: Any, **kwargs: Any) -> None:
    task.request.start_time = time.perf_counter()


def log_task_result(task: Any, task_id: str, state: str, **kwargs: Any) -> None:
    fields = {
        "task": task.name,
        "task_id": task_id,
        "state": state,
        "duration_ms": round((time.perf_counter() - task.request.start_time) * 1000, 1),
    }
    logger.info("Task finished", extra={"fields": fields})
