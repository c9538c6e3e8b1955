from django.db import transaction

from leemark.regulations.forms import COLUMN_NAMES
from leemark.regulations.models import KEY_FIELDS, Regulation

BATCH_SIZE = 500


def upsert_regulations(regulations: list[Regulation], extra_fields: list[str]) -> None:
    Regulation.objects.bulk_create(
        regulations,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=KEY_FIELDS,
        update_fields=[*COLUMN_NAMES, "updated_at", *extra_fields],
    )


@transaction.atomic
def import_regulations(*, regulations: list[Regulation]) -> None:
    """Store an operator's rules. Each replaces the stored rule with the same key."""
    upsert_regulations(regulations, extra_fields=["is_edited", "is_active"])


def has_same_values(regulation: Regulation, other: Regulation | None) -> bool:
    return other is not None and all(
        getattr(regulation, name) == getattr(other, name) for name in COLUMN_NAMES
    )


@transaction.atomic
def load_bundled_regulations(*, regulations: list[Regulation]) -> int:
    """Make the unedited rules equal to `regulations`, and return the count of rows written."""
    stored = {regulation.key: regulation for regulation in Regulation.objects.select_for_update()}
    edited_keys = {
        key for rule in stored.values() if rule.is_edited for key in (rule.key, rule.bundled_key)
    }
    changed = [
        regulation
        for regulation in regulations
        if regulation.key not in edited_keys
        and not has_same_values(regulation, stored.get(regulation.key))
    ]
    for regulation in changed:
        regulation.is_edited = False
        regulation.bundled_key = regulation.key
    upsert_regulations(changed, extra_fields=[])
    bundled_keys = [regulation.key for regulation in regulations]
    Regulation.objects.filter(is_edited=False).exclude(bundled_key__in=bundled_keys).delete()
    return len(changed)
