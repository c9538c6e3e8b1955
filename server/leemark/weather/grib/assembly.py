"""Combines the fields of each run and grid into the store's variables."""

from collections import defaultdict
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime

import numpy as np

from leemark.weather.cubes import CubeSteps, Values
from leemark.weather.grib.messages import Field
from leemark.weather.grib.parameters import Parameter
from leemark.weather.grib.precipitation import Accumulation, compute_hourly_rates
from leemark.weather.grids import Grid
from leemark.weather.series import convert_to_epoch_hours
from leemark.weather.variables import PRESSURE_OFFSET_HPA, Variable

Decoder = Callable[[Field], Values]
RunFields = dict[Parameter, dict[float, Field]]

# A colder surface is sea ice.
MIN_WATER_TEMPERATURE_C = -2.5


def stack_components(*components: Values) -> Values:
    return np.stack(components, dtype=np.float16)


def offset_pressure(pressure_hpa: Values) -> Values:
    return stack_components(pressure_hpa - PRESSURE_OFFSET_HPA)


def select_dominant_partition(
    swell_height: Values, wind_wave_height: Values, swell_values: Values, wind_wave_values: Values
) -> Values:
    is_wind_sea = np.nan_to_num(wind_wave_height) > np.nan_to_num(swell_height)
    return stack_components(np.where(is_wind_sea, wind_wave_values, swell_values))


def mask_land(surface_temperature: Values, land_pct: Values) -> Values:
    is_water = (land_pct < 50) & (surface_temperature >= MIN_WATER_TEMPERATURE_C)
    return stack_components(np.where(is_water, surface_temperature, np.nan))


@dataclass(frozen=True)
class Derivation:
    parameters: list[Parameter]
    combine: Callable[..., Values] = stack_components


PARTITION_HEIGHTS = [Parameter.SWELL_HEIGHT, Parameter.WIND_WAVE_HEIGHT]

# The first derivation whose parameters are all in the run is used.
DERIVATIONS = {
    Variable.WIND: [Derivation([Parameter.WIND_U, Parameter.WIND_V])],
    Variable.SEA_WIND: [Derivation([Parameter.SEA_WIND_U, Parameter.SEA_WIND_V])],
    Variable.GUST: [Derivation([Parameter.GUST])],
    Variable.WAVE_HEIGHT: [Derivation([Parameter.WAVE_HEIGHT])],
    Variable.WAVE_PERIOD: [
        Derivation([Parameter.PEAK_PERIOD]),
        Derivation([Parameter.MEAN_PERIOD]),
        Derivation(
            [*PARTITION_HEIGHTS, Parameter.SWELL_PERIOD, Parameter.WIND_WAVE_PERIOD],
            select_dominant_partition,
        ),
    ],
    Variable.WAVE_DIRECTION: [
        Derivation([Parameter.PRIMARY_DIRECTION]),
        Derivation([Parameter.MEAN_DIRECTION]),
        Derivation(
            [*PARTITION_HEIGHTS, Parameter.SWELL_DIRECTION, Parameter.WIND_WAVE_DIRECTION],
            select_dominant_partition,
        ),
    ],
    Variable.WATER_TEMPERATURE: [
        Derivation([Parameter.WATER_TEMPERATURE]),
        Derivation([Parameter.SURFACE_TEMPERATURE, Parameter.LAND_FRACTION], mask_land),
    ],
    Variable.PRESSURE: [Derivation([Parameter.PRESSURE], offset_pressure)],
    Variable.CLOUD: [Derivation([Parameter.CLOUD])],
    Variable.CURRENT: [Derivation([Parameter.CURRENT_U, Parameter.CURRENT_V])],
}


def assemble_cubes(fields: list[Field], decode: Decoder) -> Iterator[CubeSteps]:
    """Yield one cube at a time, decoding only the fields that it needs."""
    for (run_time, grid), run_fields in group_fields(fields).items():
        for variable in Variable:
            if variable is Variable.PRECIPITATION:
                values_by_hour = derive_precipitation(run_fields, run_time, decode)
            else:
                values_by_hour = derive_steps(variable, run_fields, decode)
            if values_by_hour:
                yield CubeSteps(variable, run_time, grid, values_by_hour)


def group_fields(fields: list[Field]) -> dict[tuple[datetime, Grid], RunFields]:
    """Of two fields for one hour, keep that with the shorter interval: GFS publishes both."""
    groups: dict[tuple[datetime, Grid], RunFields] = defaultdict(lambda: defaultdict(dict))
    for field in sorted(fields, key=lambda field: (field.valid_hour, field.start_hour)):
        groups[field.run_time, field.crop.grid][field.parameter][field.valid_hour] = field
    return groups


def derive_steps(variable: Variable, run_fields: RunFields, decode: Decoder) -> dict[float, Values]:
    derivation = next(
        (d for d in DERIVATIONS[variable] if all(run_fields[p] for p in d.parameters)), None
    )
    if derivation is None:
        return {}
    values_by_hour: dict[float, Values] = {}
    for hour in run_fields[derivation.parameters[0]]:
        inputs = [find_field(run_fields, parameter, hour) for parameter in derivation.parameters]
        if all(inputs):
            values = derivation.combine(*[decode(field) for field in inputs if field])
            # ECMWF has no gusts at step 0, and fills the field with zeros.
            if variable is not Variable.GUST or (values > 0).any():
                values_by_hour[hour] = values
    return values_by_hour


def find_field(run_fields: RunFields, parameter: Parameter, hour: float) -> Field | None:
    """The land mask is constant, and may be published at one step only."""
    if parameter is Parameter.LAND_FRACTION:
        return next(iter(run_fields[parameter].values()))
    return run_fields[parameter].get(hour)


def derive_precipitation(
    run_fields: RunFields, run_time: datetime, decode: Decoder
) -> dict[float, Values]:
    accumulations = [
        Accumulation(field.start_hour, field.valid_hour, decode(field)[np.newaxis])
        for field in run_fields[Parameter.PRECIPITATION].values()
    ]
    rates = compute_hourly_rates(accumulations)
    run_hour = convert_to_epoch_hours(run_time)
    if rates and accumulations[0].start_hour == run_hour:
        # The first interval is covered only with a step at its start.
        rates[run_hour] = rates[min(rates)]
    return rates
