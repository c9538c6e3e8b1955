"""A change from a phone, and the server's answer to it."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models

from leemark.core.errors import ApiError
from leemark.revisions.models import SyncTable

# Snake_case values of model fields, as a serializer validates them.
Values = dict[str, Any]


class ChangeOperation(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


@dataclass(frozen=True)
class Change:
    id: UUID
    device_id: UUID
    table: SyncTable
    record_id: UUID
    operation: ChangeOperation
    values: dict[str, Any]
    """The changed fields in camelCase, not yet validated."""
    base_version: int
    clock: int


class RecordNotFoundError(ApiError):
    default_code = "record_not_found"
    default_detail = "The account has no record with this recordId."


class RecordIdInUseError(ApiError):
    default_code = "record_id_in_use"
    default_detail = "A record with this recordId already exists."


class UnknownReferenceError(ApiError):
    default_code = "unknown_reference"


class AppendOnlyError(ApiError):
    default_code = "append_only"
    default_detail = "Records of this table cannot be updated."
