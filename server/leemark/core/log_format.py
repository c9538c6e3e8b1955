"""Formats log records as JSON lines that hold no request data.

Exception messages and the arguments of library log calls quote URLs, rows and email addresses.
No pattern recognises all of those, so the formatter omits both instead of masking them.
"""

import logging
import traceback
from datetime import UTC, datetime
from typing import Any

from leemark.core.json_codec import encode_json

# The arguments of these loggers are ids, file names and connection errors.
INTERPOLATED_LOGGER_PREFIXES = (
    "celery.beat",
    "celery.worker.consumer",
    "leemark.",
    "psycopg.pool",
    "uvicorn.error",
)


def format_message(record: logging.LogRecord) -> str:
    if record.name.startswith(INTERPOLATED_LOGGER_PREFIXES):
        return record.getMessage()
    # asyncio appends the `repr` of the exception to its template, from the second line on.
    return str(record.msg).strip().partition("\n")[0]


def describe_exception(error: BaseException) -> list[dict[str, Any]]:
    """Return the type and stack of `error` and of each of its causes."""
    descriptions = []
    current: traceback.TracebackException | None
    current = traceback.TracebackException.from_exception(error, lookup_lines=False)
    while current is not None:
        stack = [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in current.stack]
        name = f"{current.exc_type.__module__}.{current.exc_type.__qualname__}"
        descriptions.append({"type": name, "stack": stack})
        current = current.__cause__ or current.__context__
    return descriptions


class JsonFormatter(logging.Formatter):
    """A log call adds keys to its line with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            # A file name can hold surrogates, which JSON cannot.
            "message": format_message(record).encode(errors="backslashreplace").decode(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = describe_exception(record.exc_info[1])
        return encode_json(entry).decode()
