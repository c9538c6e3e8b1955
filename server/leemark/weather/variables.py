"""The quantities that the store holds. Units are those of `WeatherSeries`."""

from dataclasses import dataclass
from enum import Enum

# float16 resolves 0.5 hPa at 1000 hPa, so pressure is stored as the difference from this value.
PRESSURE_OFFSET_HPA = 1000.0


@dataclass(frozen=True)
class VariableDefinition:
    series_name: str
    # A vector has the components (eastward, northward), and `series_name` is its magnitude.
    is_vector: bool = False
    direction_series_name: str | None = None
    # Set for a variable that is masked on land: the search radius for the nearest sea cell.
    sea_radius_km: float | None = None
    # Hours between two steps that are further apart than this are unknown.
    max_step_hours: float = 12


class Variable(Enum):
    WIND = VariableDefinition("wind_kn", is_vector=True, direction_series_name="wind_dir_deg")
    # The wind that a wave model was driven with. `WIND` of the same run takes precedence.
    SEA_WIND = VariableDefinition(
        "wind_kn", is_vector=True, direction_series_name="wind_dir_deg", sea_radius_km=50
    )
    GUST = VariableDefinition("gust_kn")
    WAVE_HEIGHT = VariableDefinition("swell_m", sea_radius_km=50)
    WAVE_PERIOD = VariableDefinition("swell_period_s", sea_radius_km=50)
    WAVE_DIRECTION = VariableDefinition("swell_dir_deg", sea_radius_km=50)
    WATER_TEMPERATURE = VariableDefinition("water_temp_c", sea_radius_km=50)
    PRESSURE = VariableDefinition("pressure_hpa")
    CLOUD = VariableDefinition("cloud_pct")
    # A step holds the mean hourly rate since the previous step.
    PRECIPITATION = VariableDefinition("precip_mm")
    # A tidal stream changes within a few kilometres and reverses within about six hours.
    CURRENT = VariableDefinition("current_kn", is_vector=True, sea_radius_km=5, max_step_hours=3)
