"""Last write wins per field. Pure functions: they read and write no database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, TypedDict

from leemark.sync.changes import Change, Values


class FieldWrite(TypedDict):
    revision: int
    clock: int
    # None when several devices wrote the same value concurrently.
    device_id: str | None


@dataclass(frozen=True)
class MergeRules:
    field_groups: Sequence[tuple[str, ...]] = (("lat", "lon"),)
    """Fields that win or lose together."""
    privacy_orders: Mapping[str, Sequence[Any]] = field(default_factory=dict)
    """The values of each privacy field, strictest first. They override the clock."""
    derived_fields: Sequence[str] = ("conditions",)
    """Fields that nobody types. The last upload wins, without a conflict."""

    def get_group(self, name: str) -> tuple[str, ...]:
        return next((group for group in self.field_groups if name in group), (name,))

    def prefers_incoming(self, name: str, incoming: Any, stored: Any, *, is_later: bool) -> bool:
        order = self.privacy_orders.get(name)
        return order.index(incoming) < order.index(stored) if order else is_later


@dataclass
class MergeResult:
    accepted_values: Values = field(default_factory=dict)
    losing_values: Values = field(default_factory=dict)
    field_writes: dict[str, FieldWrite] = field(default_factory=dict)


def is_concurrent(write: FieldWrite, change: Change) -> bool:
    return write["revision"] > change.base_version and write["device_id"] != str(change.device_id)


def merge_values(
    *,
    rules: MergeRules,
    record: object,
    field_writes: Mapping[str, FieldWrite],
    change: Change,
    values: Values,
    revision: int,
) -> MergeResult:
    """Decide which of `values` replace those of `record`. A group is keyed by its first field."""
    result = MergeResult(field_writes=dict(field_writes))
    write = FieldWrite(revision=revision, clock=change.clock, device_id=str(change.device_id))
    for group in dict.fromkeys(map(rules.get_group, values)):
        key = group[0]
        stored = {name: getattr(record, name) for name in group}
        incoming = {name: values.get(name, stored[name]) for name in group}
        last_write = field_writes.get(key)
        if key in rules.derived_fields:
            result.accepted_values |= incoming
        elif last_write is None or not is_concurrent(last_write, change):
            result.accepted_values |= incoming
            result.field_writes[key] = write
        elif incoming == stored:
            clock = max(change.clock, last_write["clock"])
            result.field_writes[key] = FieldWrite(revision=revision, clock=clock, device_id=None)
        elif rules.prefers_incoming(
            key, incoming[key], stored[key], is_later=change.clock >= last_write["clock"]
        ):
            result.accepted_values |= incoming
            result.losing_values |= stored
            result.field_writes[key] = write
        else:
            result.losing_values |= incoming
    return result


def get_concurrent_values(
    *, rules: MergeRules, record: object, field_writes: Mapping[str, FieldWrite], change: Change
) -> Values:
    """Return the values of `record` that other devices wrote since the base version."""
    return {
        name: getattr(record, name)
        for key, write in field_writes.items()
        if is_concurrent(write, change)
        for name in rules.get_group(key)
    }
