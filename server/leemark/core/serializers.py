"""Serializer base classes: snake_case in Python, camelCase in JSON and in the OpenAPI file."""

import math
from typing import Any, TypeVar

from django.db.models import Model
from pydantic.alias_generators import to_camel
from rest_framework import serializers

ModelType = TypeVar("ModelType", bound=Model)
Fields = dict[str, serializers.Field[Any, Any, Any, Any]]


def rename_fields_to_camel_case(fields: Fields) -> Fields:
    for name, field in fields.items():
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        elif field.source is None and to_camel(name) != name:
            field.source = name
    return {to_camel(name): field for name, field in fields.items()}


class ApiSerializer(serializers.Serializer[Any]):
    # DRF looks up `validate_<name>` by the camelCase name, so use `validators` or `validate`.
    def get_fields(self) -> Fields:
        return rename_fields_to_camel_case(super().get_fields())

    @classmethod
    def parse(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated snake_case values of `data`, or raise `ValidationError`."""
        serializer = cls(data=data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class ApiModelSerializer(serializers.ModelSerializer[ModelType]):
    def get_fields(self) -> Fields:
        return rename_fields_to_camel_case(super().get_fields())


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN, which passes `min_value` and `max_value`, and the infinities."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)
