from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from leemark.core.serializers import ApiSerializer, Fields
from leemark.tide_tables.choices import MoonQuarter, SpringNeap
from leemark.tides.choices import CurrentEventType, ExtremeType, TideDatum, TideStage
from leemark.tides.prediction import FIRST_DATE, LAST_DATE

MAX_DAY_COUNT = 366


class TideStationsQuerySerializer(ApiSerializer):
    area_id = serializers.UUIDField()


class TideTableQuerySerializer(TideStationsQuerySerializer):
    days = serializers.IntegerField(min_value=1, max_value=MAX_DAY_COUNT, default=7)
    station_id = serializers.CharField(max_length=100, required=False, allow_blank=True)

    def get_fields(self) -> Fields:
        # `from` is a Python keyword, so it cannot be declared as a class attribute.
        first_date = serializers.DateField(
            required=False,
            validators=[MinValueValidator(FIRST_DATE), MaxValueValidator(LAST_DATE)],
            help_text="The first local date. Defaults to today in the area.",
        )
        return super().get_fields() | {"from": first_date}


class TideStationSerializer(ApiSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    distance_km = serializers.FloatField(help_text="By water, from the area's shore.")
    is_approximate = serializers.BooleanField(help_text="True beyond 25 km.")
    is_default = serializers.BooleanField()
    datum = serializers.ChoiceField(TideDatum.choices)
    source = serializers.CharField(help_text="The credit to display.")  # type: ignore[assignment]  # DRF's metaclass removes declared fields from the class.
    spring_range_m = serializers.FloatField()
    is_tide_negligible = serializers.BooleanField(help_text="True under a spring range of 0.3 m.")


class TideStationListSerializer(ApiSerializer):
    stations = TideStationSerializer(many=True)


class TideExtremeSerializer(ApiSerializer):
    time = serializers.DateTimeField()
    type = serializers.ChoiceField(ExtremeType.choices)
    height_m = serializers.FloatField()
    coefficient = serializers.IntegerField(help_text="That of the nearest high water.")


class TideStageChangeSerializer(ApiSerializer):
    start = serializers.DateTimeField()
    stage = serializers.ChoiceField(TideStage.choices)


class UtcOffsetChangeSerializer(ApiSerializer):
    start = serializers.DateTimeField()
    minutes = serializers.IntegerField()


class TideTableDaySerializer(ApiSerializer):
    date = serializers.DateField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    sunrise = serializers.DateTimeField(allow_null=True)
    sunset = serializers.DateTimeField(allow_null=True)
    is_sun_up_at_midday = serializers.BooleanField(
        help_text="Without a sunrise and a sunset, tells polar day from polar night."
    )
    moonrise = serializers.DateTimeField(allow_null=True)
    moonset = serializers.DateTimeField(allow_null=True)
    moon_phase = serializers.FloatField(help_text="At midday: 0 is new moon, 0.5 is full moon.")
    moon_quarter = serializers.ChoiceField(MoonQuarter.choices, allow_null=True)
    spring_neap = serializers.ChoiceField(SpringNeap.choices, allow_null=True)


class CurrentEventSerializer(ApiSerializer):
    time = serializers.DateTimeField()
    type = serializers.ChoiceField(CurrentEventType.choices)
    speed_kn = serializers.FloatField()


class CurrentTableSerializer(ApiSerializer):
    station_name = serializers.CharField()
    events = CurrentEventSerializer(many=True)


class TideTableSerializer(ApiSerializer):
    station = TideStationSerializer(
        allow_null=True, help_text="Null where no station is on the area's body of water."
    )
    utc_offsets = UtcOffsetChangeSerializer(many=True)
    days = TideTableDaySerializer(many=True)
    extremes = TideExtremeSerializer(many=True)
    stages = TideStageChangeSerializer(many=True)
    height_step_minutes = serializers.IntegerField()
    heights = serializers.ListField(
        child=serializers.FloatField(),
        help_text="Metres above the datum, from the first day's start to the last day's end.",
    )
    current = CurrentTableSerializer(allow_null=True, help_text="Only near a current station.")
