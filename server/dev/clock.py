"""Shifts `timezone.now()` for one request, by the seconds in its `X-Clock-Offset` header."""

from collections.abc import Callable
from contextvars import ContextVar
from datetime import UTC, datetime, timedelta

from django.http import HttpRequest, HttpResponse
from django.utils import timezone

clock_offset: ContextVar[timedelta] = ContextVar("clock_offset", default=timedelta())


def get_shifted_time() -> datetime:
    return datetime.now(UTC) + clock_offset.get()


class ClockOffsetMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response
        timezone.now = get_shifted_time

    def __call__(self, request: HttpRequest) -> HttpResponse:
        token = clock_offset.set(timedelta(seconds=float(request.headers.get("X-Clock-Offset", 0))))
        try:
            return self.get_response(request)
        finally:
            clock_offset.reset(token)
