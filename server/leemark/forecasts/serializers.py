from rest_framework import serializers

from leemark.astronomy.choices import SolunarPeriod
from leemark.core.serializers import ApiSerializer, Fields
from leemark.forecasts import choices
from leemark.spots.serializers import SpotSerializer
from leemark.tide_tables.serializers import TideStationSerializer
from leemark.tides.choices import CurrentStrength, TideStage

MAX_SPOT_COUNT = 200


class AreaStationQuerySerializer(ApiSerializer):
    area_id = serializers.UUIDField()
    station_id = serializers.CharField(max_length=120, required=False)
    fishes_at_night = serializers.BooleanField(
        allow_null=True, required=False, help_text="Overrides the account's setting."
    )


class ForecastQuerySerializer(AreaStationQuerySerializer):
    days = serializers.IntegerField(source="day_count", min_value=1, required=False)
    style = serializers.ChoiceField(choices.FORECAST_STYLES, required=False)  # type: ignore[assignment]  # Field.style is a rendering option that this API does not use.
    spot_id = serializers.UUIDField(required=False)

    def get_fields(self) -> Fields:
        # `from` is a Python keyword.
        first_date = serializers.DateField(source="first_date", required=False)
        return {**super().get_fields(), "from": first_date}


class ScoreBreakdownSerializer(ApiSerializer):
    """Signed points. Their sum, limited to the range from 0 to `scoreLimit`, is the score."""

    tide_stage = serializers.FloatField()
    coefficient = serializers.FloatField()
    light = serializers.FloatField()
    pressure = serializers.FloatField()
    solunar = serializers.FloatField()
    wind = serializers.FloatField()
    swell = serializers.FloatField()


class ConditionHourSerializer(ApiSerializer):
    time = serializers.DateTimeField()
    utc_offset_minutes = serializers.IntegerField()
    tide_height_m = serializers.FloatField(allow_null=True, help_text="Null without a station.")
    tide_stage = serializers.ChoiceField(TideStage.choices, allow_null=True)
    coefficient = serializers.IntegerField(allow_null=True)
    current_kn = serializers.FloatField(allow_null=True)
    current_strength = serializers.ChoiceField(CurrentStrength.choices, allow_null=True)
    solunar = serializers.ChoiceField(SolunarPeriod.choices)
    light = serializers.ChoiceField(choices.LIGHT_BANDS)
    sun_altitude_deg = serializers.IntegerField()
    moon_phase = serializers.FloatField(help_text="0 is new and 0.5 is full.")
    wind_kn = serializers.FloatField(allow_null=True)
    effective_wind_kn = serializers.FloatField(allow_null=True)
    gust_kn = serializers.FloatField(allow_null=True)
    wind_dir_deg = serializers.IntegerField(allow_null=True)
    swell_m = serializers.FloatField(allow_null=True)
    effective_swell_m = serializers.FloatField(allow_null=True)
    swell_period_s = serializers.FloatField(allow_null=True)
    swell_dir_deg = serializers.IntegerField(allow_null=True)
    water_temp_c = serializers.FloatField(allow_null=True)
    pressure_hpa = serializers.FloatField(allow_null=True)
    pressure_change_hpa = serializers.FloatField(allow_null=True, help_text="Over 3 hours.")
    cloud_pct = serializers.IntegerField(allow_null=True)
    precip_mm = serializers.FloatField(allow_null=True)
    is_sample = serializers.BooleanField(help_text="The weather is development sample data.")
    is_eligible = serializers.BooleanField(help_text="The hour can be part of a window.")
    score = serializers.IntegerField()
    score_limit = serializers.IntegerField()
    score_limit_cause = serializers.ChoiceField(choices.LIMIT_CAUSES, allow_null=True)
    breakdown = ScoreBreakdownSerializer()


class ForecastContextSerializer(ApiSerializer):
    area_id = serializers.UUIDField()
    is_boat = serializers.BooleanField(help_text="The scores have the boat limits and no shelter.")
    station = TideStationSerializer(allow_null=True)
    is_tide_negligible = serializers.BooleanField()
    weather_run_time = serializers.DateTimeField(allow_null=True)
    is_sample = serializers.BooleanField()


class SolunarIntervalSerializer(ApiSerializer):
    type = serializers.ChoiceField(SolunarPeriod.choices)
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()


class ForecastSerializer(ForecastContextSerializer):
    hours = ConditionHourSerializer(many=True)
    solunar_periods = SolunarIntervalSerializer(many=True)


class ReasonParamsSerializer(ApiSerializer):
    """A value is absent when it is unknown or when the day is locked."""

    wind_kn = serializers.FloatField(required=False)
    effective_wind_kn = serializers.FloatField(required=False)
    gust_kn = serializers.FloatField(required=False)
    swell_m = serializers.FloatField(required=False)
    pressure_change_hpa = serializers.FloatField(required=False)
    coefficient = serializers.IntegerField(required=False)
    tide_trend = serializers.ChoiceField(choices.TIDE_TRENDS, required=False)
    better_date = serializers.DateField(required=False)


class ReasonSerializer(ApiSerializer):
    code = serializers.ChoiceField(choices.REASON_CODES)
    params = ReasonParamsSerializer()


class VerdictSerializer(ApiSerializer):
    date = serializers.DateField()
    day_start = serializers.DateTimeField()
    day_end = serializers.DateTimeField()
    result = serializers.ChoiceField(choices.VERDICT_RESULTS)
    score = serializers.IntegerField()
    best_start = serializers.DateTimeField(allow_null=True)
    best_end = serializers.DateTimeField(allow_null=True)
    utc_offset_minutes = serializers.IntegerField(help_text="At `bestStart`, or else `dayStart`.")
    tide_stage = serializers.ChoiceField(TideStage.choices, allow_null=True)
    reason = ReasonSerializer()
    weather_coverage = serializers.ChoiceField(choices.WEATHER_COVERAGES)
    is_windy = serializers.BooleanField()
    has_dangerous_hours = serializers.BooleanField()
    is_locked = serializers.BooleanField()


class VerdictListSerializer(ForecastContextSerializer):
    verdicts = VerdictSerializer(many=True)


class FishingWindowSerializer(ApiSerializer):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    utc_offset_minutes = serializers.IntegerField()
    score = serializers.IntegerField()
    result = serializers.ChoiceField(choices.VERDICT_RESULTS)
    tide_stage = serializers.ChoiceField(TideStage.choices, allow_null=True)
    weather_coverage = serializers.ChoiceField(choices.WEATHER_COVERAGES)
    weather_run_time = serializers.DateTimeField(allow_null=True)
    is_sample = serializers.BooleanField()


class SpotWindowsQuerySerializer(ApiSerializer):
    spot_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_SPOT_COUNT)
    style = serializers.ChoiceField(choices.FORECAST_STYLES, required=False)  # type: ignore[assignment]  # Field.style is a rendering option that this API does not use.


class SpotWindowSerializer(ApiSerializer):
    spot_id = serializers.UUIDField()
    window = FishingWindowSerializer(allow_null=True)


class SpotWindowListSerializer(ApiSerializer):
    windows = SpotWindowSerializer(many=True)


class ShelteredSpotSerializer(ApiSerializer):
    spot = SpotSerializer()
    distance_km = serializers.FloatField()
    wind_dir_deg = serializers.IntegerField(allow_null=True)
    window = FishingWindowSerializer(help_text="The spot is green throughout; it can be a No.")


class ShelteredDaySerializer(ApiSerializer):
    date = serializers.DateField()
    suggestions = ShelteredSpotSerializer(many=True)


class ShelteredDayListSerializer(ApiSerializer):
    days = ShelteredDaySerializer(many=True)
