"""The values of this app's enumerations, for serializers and for the OpenAPI file."""

from leemark.accounts.models import FishingStyle
from leemark.forecasts.condition_hours import LightBand
from leemark.forecasts.reasons import ScoreCause
from leemark.forecasts.score_limits import LimitCause
from leemark.forecasts.tide_trends import TideTrend
from leemark.forecasts.verdicts import WeatherCoverage
from leemark.forecasts.windows import VerdictResult

FORECAST_STYLES = [FishingStyle.SHORE.value, FishingStyle.BOAT.value]
LIGHT_BANDS = [band.value for band in LightBand]
LIMIT_CAUSES = [cause.value for cause in LimitCause]
REASON_CODES = [*LIMIT_CAUSES, *(cause.value for cause in ScoreCause)]
TIDE_TRENDS = [trend.value for trend in TideTrend]
VERDICT_RESULTS = [result.value for result in VerdictResult]
WEATHER_COVERAGES = [coverage.value for coverage in WeatherCoverage]
