from datetime import UTC, datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

FIRST_YEAR = 1950
LAST_YEAR = 2099


class InstantField(serializers.DateTimeField):
    """Renders like JavaScript's `toISOString`, so that the phone can sort instants as text."""

    default_error_messages = {"year": f"The year must be from {FIRST_YEAR} to {LAST_YEAR}."}

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not FIRST_YEAR <= instant.year <= LAST_YEAR:
            self.fail("year")
        return instant

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class DocumentField(serializers.Field[Any, Any, Any, Any]):
    """A JSON column. `schema` validates its input; stored values are rendered unchanged."""

    def __init__(self, schema: serializers.BaseSerializer[Any], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.schema = schema
        # The decorator is typed for classes, and annotates an instance in the same way.
        extend_schema_field(schema)(self)  # type: ignore[type-var]

    def to_internal_value(self, data: Any) -> Any:
        return self.schema.to_representation(self.schema.run_validation(data))

    def to_representation(self, value: Any) -> Any:
        return value
