"""Applies one change. Each function validates before its first write, and returns losing values."""

from typing import Any

from pydantic.alias_generators import to_camel
from rest_framework.exceptions import ValidationError

from leemark.core.error_responses import describe_error
from leemark.core.errors import ApiError
from leemark.sync.changes import (
    AppendOnlyError,
    Change,
    ChangeOperation,
    RecordIdInUseError,
    RecordNotFoundError,
    Values,
)
from leemark.sync.handlers.base import TableHandler
from leemark.sync.merging import get_concurrent_values, merge_values


def apply_change(handler: TableHandler[Any], change: Change) -> dict[str, Any]:
    """Return the result of `change`, in the shape of `ChangeResultSerializer`."""
    result = {"changeId": str(change.id), "rejection": None, "losingValues": None}
    try:
        losing_values = OPERATIONS[change.operation](handler, change)
    except (ApiError, ValidationError) as error:
        return {**result, "rejection": describe_error(error)}
    return {**result, "losingValues": handler.render_values(losing_values) or None}


def assign_values(handler: TableHandler[Any], record: Any, values: Values) -> None:
    for name, value in values.items():
        setattr(record, name, value)
    handler.prepare_record(record, values)


def create_record(handler: TableHandler[Any], change: Change) -> Values:
    values = handler.parse_values(change.values)
    if missing_names := [name for name in handler.required_fields if name not in values]:
        raise ValidationError(dict.fromkeys(map(to_camel, missing_names), "Required field."))
    # A revision covers a deleted record, and one that this batch created.
    entry = handler.log.get_entry(change.table, change.record_id)
    if entry.revision or change.record_id in handler.used_ids:
        raise RecordIdInUseError
    if handler.is_obsolete(values):
        handler.log.record_deletion(change.table, change.record_id)
        return {}
    record = handler.build_record(change.record_id)
    assign_values(handler, record, values)
    record.save(force_insert=True)
    handler.log.record_change(change.table, change.record_id)
    return {}


def update_record(handler: TableHandler[Any], change: Change) -> Values:
    if handler.is_append_only and change.values:
        raise AppendOnlyError
    values = handler.parse_values(change.values)
    entry = handler.log.get_entry(change.table, change.record_id)
    if entry.is_deleted:
        derived_fields = handler.merge_rules.derived_fields
        return {name: value for name, value in values.items() if name not in derived_fields}
    record = handler.get_records().filter(pk=change.record_id).first()
    if record is None:
        raise RecordNotFoundError
    merge = merge_values(
        rules=handler.merge_rules,
        record=record,
        field_writes=entry.field_writes,
        change=change,
        values=values,
        revision=handler.log.revision + 1,
    )
    accepted_items = merge.accepted_values.items()
    new_values = {name: value for name, value in accepted_items if getattr(record, name) != value}
    assign_values(handler, record, new_values)
    record.save()
    handler.log.record_change(change.table, change.record_id).field_writes = merge.field_writes
    return merge.losing_values


def delete_record(handler: TableHandler[Any], change: Change) -> Values:
    record = handler.get_records().filter(pk=change.record_id).first()
    if record is None:
        return {}
    entry = handler.log.get_entry(change.table, change.record_id)
    losing_values = get_concurrent_values(
        rules=handler.merge_rules, record=record, field_writes=entry.field_writes, change=change
    )
    handler.release_dependents(record)
    record.delete()
    handler.log.record_deletion(change.table, change.record_id)
    return losing_values


OPERATIONS = {
    ChangeOperation.CREATE: create_record,
    ChangeOperation.UPDATE: update_record,
    ChangeOperation.DELETE: delete_record,
}
