from typing import Any

from drf_spectacular.utils import inline_serializer
from rest_framework import serializers

from leemark.core.error_responses import ErrorSerializer
from leemark.core.serializers import ApiSerializer, Fields
from leemark.revisions.models import SyncTable
from leemark.sync.changes import ChangeOperation
from leemark.sync.handlers.registry import HANDLER_CLASSES

MAX_CHANGE_COUNT = 500


def create_counter_field(**kwargs: Any) -> serializers.IntegerField:
    """An integer that JavaScript represents exactly."""
    return serializers.IntegerField(min_value=0, max_value=2**53 - 1, **kwargs)


class ChangeSerializer(ApiSerializer):
    id = serializers.UUIDField()
    table = serializers.ChoiceField(SyncTable.choices)
    record_id = serializers.UUIDField()
    operation = serializers.ChoiceField(ChangeOperation.choices)
    values = serializers.DictField(help_text="The changed fields of the table's record.")
    base_version = create_counter_field()
    clock = create_counter_field(help_text="Unix time in ms times 1000, plus a counter.")


class SyncRequestSerializer(ApiSerializer):
    device_id = serializers.UUIDField()
    cursor = create_counter_field()
    changes = ChangeSerializer.many_init(max_length=MAX_CHANGE_COUNT)


class ChangeResultSerializer(ApiSerializer):
    change_id = serializers.UUIDField()
    rejection = ErrorSerializer(allow_null=True)
    losing_values = serializers.DictField(allow_null=True, help_text="Set after a conflict.")


class RecordsByTableSerializer(ApiSerializer):
    def get_fields(self) -> Fields:
        return {
            handler_class.table.value: inline_serializer(
                f"Versioned{handler_class.serializer_class.__name__}",
                {"version": serializers.IntegerField(), "record": handler_class.serializer_class()},
                many=True,
            )
            for handler_class in HANDLER_CLASSES
        }


class DeletionSerializer(ApiSerializer):
    table = serializers.ChoiceField(SyncTable.choices)
    record_id = serializers.UUIDField()


class SyncResponseSerializer(ApiSerializer):
    results = ChangeResultSerializer(many=True)
    records = RecordsByTableSerializer()
    deletions = DeletionSerializer(many=True)
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()
    clock = serializers.IntegerField()
