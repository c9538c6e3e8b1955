"""Small GRIB2 files, generated with ecCodes."""

from datetime import UTC, datetime

import eccodes
import numpy as np
from django.core.management import call_command

RUN_TIME = datetime(2026, 5, 1, 6, tzinfo=UTC)
MISSING_VALUE = 9999

# Discipline, category, number, level type and level.
WIND_U = (0, 2, 2, 103, 10)
WIND_V = (0, 2, 3, 103, 10)
GUST = (0, 2, 22, 1, 0)
PRESSURE = (0, 3, 1, 101, 0)
CLOUD = (0, 6, 1, 10, 0)
PRECIPITATION = (0, 1, 8, 1, 0)
SURFACE_TEMPERATURE = (0, 0, 0, 1, 0)
LAND = (2, 0, 0, 1, 0)
WAVE_HEIGHT = (10, 0, 3, 1, 0)
WAVE_DIRECTION = (10, 0, 10, 1, 0)
WAVE_PERIOD = (10, 0, 11, 1, 0)
CURRENT_U = (10, 1, 2, 160, 0)
CURRENT_V = (10, 1, 3, 160, 0)
WATER_TEMPERATURE = (10, 3, 0, 1, 0)


def encode_message(
    codes,
    values,
    *,
    step=0,
    start_step=None,
    run_time=RUN_TIME,
    lats=(49, 48),
    lons=(355, 356),
    shape=(5, 5),
    **extra_keys,
):
    """`lats` and `lons` are the first and last points. NaN in `values` is masked."""
    discipline, category, number, level_type, level = codes
    is_interval = start_step is not None
    keys = {
        "centre": 7,
        "dataDate": int(f"{run_time:%Y%m%d}"),
        "dataTime": run_time.hour * 100,
        "productDefinitionTemplateNumber": 8 if is_interval else 0,
        "discipline": discipline,
        "parameterCategory": category,
        "parameterNumber": number,
        "typeOfFirstFixedSurface": level_type,
        "scaleFactorOfFirstFixedSurface": 0,
        "scaledValueOfFirstFixedSurface": level,
        **({"typeOfStatisticalProcessing": 1} if is_interval else {}),
        "stepRange": f"{start_step}-{step}" if is_interval else str(step),
        "Nj": shape[0],
        "Ni": shape[1],
        "jScansPositively": int(lats[1] > lats[0]),
        "latitudeOfFirstGridPointInDegrees": lats[0],
        "latitudeOfLastGridPointInDegrees": lats[1],
        "longitudeOfFirstGridPointInDegrees": lons[0],
        "longitudeOfLastGridPointInDegrees": lons[1],
        "bitmapPresent": int(np.isnan(values).any()),
        "bitsPerValue": 16,
        **extra_keys,
    }
    handle = eccodes.codes_grib_new_from_samples("regular_ll_sfc_grib2")
    for key, value in keys.items():
        eccodes.codes_set(handle, key, value)
    grid_values = np.broadcast_to(np.asarray(values, float), shape)
    eccodes.codes_set_values(handle, np.nan_to_num(grid_values, nan=MISSING_VALUE).ravel())
    message = eccodes.codes_get_message(handle)
    eccodes.codes_release(handle)
    return message


def import_paths(*paths):
    call_command("import_weather", *paths, verbosity=0)
