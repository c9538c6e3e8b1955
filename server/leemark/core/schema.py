from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction

from leemark.core.error_responses import ErrorSerializer


class ErrorAwareAutoSchema(AutoSchema):
    """Adds the common error body to every operation, as its 4XX and 5XX responses."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            direction: Direction = "response"
            schema = self.resolve_serializer(ErrorSerializer, direction).ref
            error = {"description": "Error", "content": {"application/json": {"schema": schema}}}
            operation["responses"] |= {"4XX": error, "5XX": error}
        return operation
