"""Identifies GRIB fields by their numeric codes, since `shortName` varies between centres."""

from dataclasses import dataclass
from enum import Enum, auto

import eccodes

KNOTS_PER_METRE_PER_SECOND = 3600 / 1852
ECMWF_CENTRE = 98


class Parameter(Enum):
    WIND_U = auto()
    WIND_V = auto()
    SEA_WIND_U = auto()
    SEA_WIND_V = auto()
    GUST = auto()
    PRESSURE = auto()
    CLOUD = auto()
    PRECIPITATION = auto()
    WAVE_HEIGHT = auto()
    PEAK_PERIOD = auto()
    MEAN_PERIOD = auto()
    PRIMARY_DIRECTION = auto()
    MEAN_DIRECTION = auto()
    SWELL_HEIGHT = auto()
    SWELL_PERIOD = auto()
    SWELL_DIRECTION = auto()
    WIND_WAVE_HEIGHT = auto()
    WIND_WAVE_PERIOD = auto()
    WIND_WAVE_DIRECTION = auto()
    WATER_TEMPERATURE = auto()
    SURFACE_TEMPERATURE = auto()
    LAND_FRACTION = auto()
    CURRENT_U = auto()
    CURRENT_V = auto()


@dataclass(frozen=True)
class Unit:
    """The conversion to the store's unit, and the range beyond which the result is corrupt."""

    minimum: float
    maximum: float
    scale: float = 1
    offset: float = 0


SPEED = Unit(-300, 300, scale=KNOTS_PER_METRE_PER_SECOND)
PASCALS = Unit(800, 1150, scale=0.01)
KELVINS = Unit(-120, 100, offset=-273.15)
PERCENT = Unit(-1, 101)
FRACTION = Unit(-1, 101, scale=100)
RAIN_MILLIMETRES = Unit(-1, 20_000)
RAIN_METRES = Unit(-1, 20_000, scale=1000)
METRES = Unit(-1, 50)
SECONDS = Unit(-1, 60)
DEGREES = Unit(-181, 361)

Codes = tuple[int, ...]

# GRIB2 codes are (discipline, category, number). GRIB1 codes are (table, number), where table 2
# stands for the international versions 1 to 3.
TEN_METRE_PARAMETERS: dict[Codes, tuple[Parameter, Unit]] = {
    (0, 2, 2): (Parameter.WIND_U, SPEED),
    (0, 2, 3): (Parameter.WIND_V, SPEED),
    (0, 2, 22): (Parameter.GUST, SPEED),
    (2, 33): (Parameter.WIND_U, SPEED),
    (2, 34): (Parameter.WIND_V, SPEED),
    (2, 180): (Parameter.GUST, SPEED),
}
SURFACE_PARAMETERS: dict[Codes, tuple[Parameter, Unit]] = {
    (0, 0, 0): (Parameter.SURFACE_TEMPERATURE, KELVINS),
    (0, 0, 17): (Parameter.SURFACE_TEMPERATURE, KELVINS),
    (0, 1, 8): (Parameter.PRECIPITATION, RAIN_MILLIMETRES),
    (0, 1, 52): (Parameter.PRECIPITATION, RAIN_MILLIMETRES),
    (0, 2, 2): (Parameter.SEA_WIND_U, SPEED),
    (0, 2, 3): (Parameter.SEA_WIND_V, SPEED),
    (0, 2, 22): (Parameter.GUST, SPEED),
    (0, 3, 1): (Parameter.PRESSURE, PASCALS),
    (0, 6, 1): (Parameter.CLOUD, PERCENT),
    (2, 0, 0): (Parameter.LAND_FRACTION, FRACTION),
    (10, 0, 3): (Parameter.WAVE_HEIGHT, METRES),
    (10, 0, 4): (Parameter.WIND_WAVE_DIRECTION, DEGREES),
    (10, 0, 5): (Parameter.WIND_WAVE_HEIGHT, METRES),
    (10, 0, 6): (Parameter.WIND_WAVE_PERIOD, SECONDS),
    (10, 0, 7): (Parameter.SWELL_DIRECTION, DEGREES),
    (10, 0, 8): (Parameter.SWELL_HEIGHT, METRES),
    (10, 0, 9): (Parameter.SWELL_PERIOD, SECONDS),
    (10, 0, 10): (Parameter.PRIMARY_DIRECTION, DEGREES),
    (10, 0, 11): (Parameter.PEAK_PERIOD, SECONDS),
    (10, 0, 14): (Parameter.MEAN_DIRECTION, DEGREES),
    (10, 0, 15): (Parameter.MEAN_PERIOD, SECONDS),
    (10, 0, 34): (Parameter.PEAK_PERIOD, SECONDS),
    (10, 1, 2): (Parameter.CURRENT_U, SPEED),
    (10, 1, 3): (Parameter.CURRENT_V, SPEED),
    (10, 3, 0): (Parameter.WATER_TEMPERATURE, KELVINS),
    (2, 2): (Parameter.PRESSURE, PASCALS),
    (2, 49): (Parameter.CURRENT_U, SPEED),
    (2, 50): (Parameter.CURRENT_V, SPEED),
    (2, 61): (Parameter.PRECIPITATION, RAIN_MILLIMETRES),
    (2, 71): (Parameter.CLOUD, PERCENT),
    (2, 80): (Parameter.WATER_TEMPERATURE, KELVINS),
    (2, 100): (Parameter.WAVE_HEIGHT, METRES),
    (2, 107): (Parameter.PRIMARY_DIRECTION, DEGREES),
    (2, 108): (Parameter.PEAK_PERIOD, SECONDS),
    (2, 180): (Parameter.GUST, SPEED),
}
# Numbers from 192 are defined by each centre.
ECMWF_SURFACE_PARAMETERS: dict[Codes, tuple[Parameter, Unit]] = {
    **SURFACE_PARAMETERS,
    (0, 1, 193): (Parameter.PRECIPITATION, RAIN_METRES),
    (0, 6, 192): (Parameter.CLOUD, FRACTION),
}

# GRIB2 product templates of a forecast or an ensemble member, at an instant or over an interval.
# Others reuse the same codes for something else, such as the wave height in a band of periods.
FORECAST_TEMPLATES = {0, 1, 8, 11}

# Level types by edition. "Surface" includes mean sea level and the whole atmosphere.
SURFACE_LEVEL_TYPES = {1: {1, 102, 200}, 2: {1, 10, 101, 200}}
HEIGHT_LEVEL_TYPES = {1: 105, 2: 103}
GRIB2_SEA_LEVEL_TYPE = 101
DEPTH_LEVEL_TYPE = 160
MAX_SURFACE_DEPTH_M = 3


def identify_parameter(handle: int) -> tuple[Parameter, Unit] | None:
    """Return None for a field that Leemark does not use."""

    def get_code(key: str) -> int:
        return int(eccodes.codes_get_long(handle, key))

    edition = get_code("edition")
    codes: Codes
    if edition == 1:
        table = get_code("table2Version")
        codes = (2 if table <= 3 else table, get_code("indicatorOfParameter"))
        level_type = get_code("indicatorOfTypeOfLevel")
    elif get_code("productDefinitionTemplateNumber") in FORECAST_TEMPLATES:
        codes = (get_code("discipline"), get_code("parameterCategory"), get_code("parameterNumber"))
        level_type = get_code("typeOfFirstFixedSurface")
    else:
        return None

    # Pressure, which is sea-level pressure only at this level type.
    if codes == (0, 3, 0) and level_type == GRIB2_SEA_LEVEL_TYPE:
        return Parameter.PRESSURE, PASCALS
    if level_type == HEIGHT_LEVEL_TYPES[edition] and get_code("level") == 10:
        return TEN_METRE_PARAMETERS.get(codes)
    if level_type in SURFACE_LEVEL_TYPES[edition] or (
        level_type == DEPTH_LEVEL_TYPE and get_code("level") <= MAX_SURFACE_DEPTH_M
    ):
        is_ecmwf = get_code("centre") == ECMWF_CENTRE
        return (ECMWF_SURFACE_PARAMETERS if is_ecmwf else SURFACE_PARAMETERS).get(codes)
    return None
