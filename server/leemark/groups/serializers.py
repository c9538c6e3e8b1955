"""Request rules, and the OpenAPI shapes of the values that `redaction` and `selectors` build."""

import re

from rest_framework import serializers

from leemark.core.serializers import ApiSerializer
from leemark.groups.memberships import MAX_GROUPS_PER_USER
from leemark.groups.models import MemberRole, ReportReason, SharedRecordType, TrophyKind
from leemark.tides.choices import TideStage

MAX_SHARE_ID = 2**53


class InviteCodeField(serializers.CharField):
    """Accepts any letter case, spaces and hyphens."""

    def to_internal_value(self, data: str) -> str:
        return re.sub(r"[\s-]", "", super().to_internal_value(data)).upper()


class GroupNameSerializer(ApiSerializer):
    name = serializers.CharField(max_length=60)


class GroupJoinSerializer(ApiSerializer):
    code = InviteCodeField(max_length=40)


class GroupSummarySerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    member_count = serializers.IntegerField()


class GroupListSerializer(ApiSerializer):
    groups = GroupSummarySerializer(many=True)


class AnglerSerializer(ApiSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField(allow_blank=True)


class BlockListSerializer(ApiSerializer):
    anglers = AnglerSerializer(many=True)


class LongestCatchSerializer(ApiSerializer):
    species = serializers.CharField()
    length_cm = serializers.FloatField()


class GroupMemberSerializer(AnglerSerializer):
    role = serializers.ChoiceField(MemberRole.choices)
    species_count = serializers.IntegerField()
    longest_catch = LongestCatchSerializer(allow_null=True)


class GroupDetailsSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    invite_code = serializers.CharField()
    owner_id = serializers.UUIDField()
    season_year = serializers.IntegerField()
    members = GroupMemberSerializer(many=True)


class SharedCatchSerializer(ApiSerializer):
    id = serializers.UUIDField()
    species = serializers.CharField(allow_null=True)
    quantity = serializers.IntegerField()
    length_cm = serializers.FloatField(allow_null=True)
    weight_kg = serializers.FloatField(allow_null=True)
    bait = serializers.CharField(allow_null=True)
    technique = serializers.CharField(allow_null=True)
    released = serializers.BooleanField()
    photo_id = serializers.UUIDField(allow_null=True)


class SharedCellSerializer(ApiSerializer):
    """The centre of a cell of the 5 km grid."""

    lat = serializers.FloatField()
    lon = serializers.FloatField()
    area_name = serializers.CharField(allow_null=True)


class SharedConditionsSerializer(ApiSerializer):
    tide_stage = serializers.ChoiceField(TideStage.choices, allow_null=True)
    wind_kn = serializers.FloatField(allow_null=True)
    wind_dir_deg = serializers.IntegerField(allow_null=True)
    swell_m = serializers.FloatField(allow_null=True)
    water_temp_c = serializers.FloatField(allow_null=True)
    is_sample = serializers.BooleanField()


class WhereaboutsSerializer(ApiSerializer):
    start = serializers.DateTimeField(allow_null=True)
    end = serializers.DateTimeField(allow_null=True)
    utc_offset_minutes = serializers.IntegerField()
    cell = SharedCellSerializer(allow_null=True)
    conditions = SharedConditionsSerializer(allow_null=True)


class SharedRecordSerializer(ApiSerializer):
    record_type = serializers.ChoiceField(SharedRecordType.choices)
    record_id = serializers.UUIDField()


class PostSerializer(SharedRecordSerializer):
    author = AnglerSerializer()
    date = serializers.DateField(allow_null=True)
    fish_count = serializers.IntegerField()
    catches = SharedCatchSerializer(many=True)
    whereabouts = WhereaboutsSerializer(allow_null=True, help_text="Null when hidden.")


class FeedQuerySerializer(ApiSerializer):
    group_id = serializers.UUIDField(required=False, help_text="Omit it for the public feed.")
    cursor = serializers.IntegerField(required=False, min_value=1, max_value=MAX_SHARE_ID)


class FeedItemSerializer(ApiSerializer):
    share_id = serializers.IntegerField()
    post = PostSerializer()


class FeedPageSerializer(ApiSerializer):
    items = FeedItemSerializer(many=True)
    next_cursor = serializers.IntegerField(allow_null=True)


class SharePreviewQuerySerializer(SharedRecordSerializer):
    hide_location = serializers.BooleanField()


class SharePreviewSerializer(ApiSerializer):
    post = PostSerializer()
    is_near_private_mark = serializers.BooleanField()


class AudienceSerializer(SharedRecordSerializer):
    group_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=2 * MAX_GROUPS_PER_USER
    )
    is_public = serializers.BooleanField()


class AudienceChangeSerializer(AudienceSerializer):
    hide_location = serializers.BooleanField(help_text="False keeps the session's value.")


class AudienceListSerializer(ApiSerializer):
    audiences = AudienceSerializer(many=True)


class ShareReportSerializer(ApiSerializer):
    share_id = serializers.IntegerField(min_value=1, max_value=MAX_SHARE_ID)
    reason = serializers.ChoiceField(ReportReason.choices)


class TrophyProgressSerializer(ApiSerializer):
    current = serializers.FloatField()
    target = serializers.FloatField()
    species = serializers.CharField(allow_null=True)


class TrophySerializer(ApiSerializer):
    kind = serializers.ChoiceField(TrophyKind.choices)
    earned_at = serializers.DateTimeField(allow_null=True)
    is_celebrated = serializers.BooleanField()
    progress = TrophyProgressSerializer(allow_null=True, help_text="Null once earned.")


class TrophyListSerializer(ApiSerializer):
    trophies = TrophySerializer(many=True)


class TrophyCelebrationSerializer(ApiSerializer):
    kinds = serializers.ListField(
        child=serializers.ChoiceField(TrophyKind.choices), max_length=len(TrophyKind)
    )
