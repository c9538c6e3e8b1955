"""Renders every error as `{code, detail, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, serializers
from rest_framework.response import Response
from rest_framework.views import exception_handler

from leemark.core.errors import DatabaseUnavailableError, PayloadTooLargeError

logger = logging.getLogger(__name__)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would hide `Serializer.fields`.
        messages = serializers.ListField(child=serializers.CharField())
        return {
            **super().get_fields(),
            "fields": serializers.DictField(child=messages, required=False),
        }


def flatten_field_errors(detail: Any, path: str = "") -> Iterator[tuple[str, list[str]]]:
    """Yield `(dotted path, messages)` for each invalid field of a nested validation error."""
    if isinstance(detail, list) and detail and all(isinstance(item, str) for item in detail):
        yield path or "nonFieldErrors", [str(message) for message in detail]
    elif isinstance(detail, str):
        yield path, [str(detail)]
    else:
        for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
            yield from flatten_field_errors(child, f"{path}.{key}" if path else str(key))


def describe_error(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        fields = dict(flatten_field_errors(error.detail))
        detail = " ".join(f"{path}: {messages[0]}" for path, messages in fields.items())
        return {"code": "invalid", "detail": detail, "fields": fields}
    message = error.detail["detail"] if isinstance(error.detail, dict) else error.detail
    return {"code": getattr(message, "code", error.default_code), "detail": str(message)}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound(*error.args)
    elif isinstance(error, RequestDataTooBig):
        error = PayloadTooLargeError()
    elif isinstance(error, OperationalError):
        logger.error("A database operation failed", exc_info=error)
        error = DatabaseUnavailableError()
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = describe_error(error)
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    detail = f"The request was refused with {type(exception).__name__}."
    return JsonResponse({"code": "bad_request", "detail": detail}, status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "No route matches the path."}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "detail": "Internal server error."}, status=500)
