"""One synthetic day for the pure scoring functions. It has no margin hours."""

from datetime import date

import numpy as np

from leemark.forecasts.conditions import Conditions, LocalDay, Samples, Tide
from leemark.forecasts.scoring import Position, compute_scores
from leemark.forecasts.tide_trends import TideTrend
from leemark.weather.series import create_series

DATE = date(1970, 1, 1)
HOUR_COUNT = 24
SHORE = Position(lat=0, lon=0, bearing_deg=270, arc_deg=120, is_boat=False)
ENCLOSED = Position(lat=0, lon=0, bearing_deg=0, arc_deg=0, is_boat=False)
BOAT = Position(lat=0, lon=0, bearing_deg=270, arc_deg=120, is_boat=True)
ONSHORE_DEG, OFFSHORE_DEG = 270, 90
CALM = {
    "wind_kn": 5,
    "gust_kn": 7,
    "wind_dir_deg": ONSHORE_DEG,
    "swell_m": 0.3,
    "swell_period_s": 7,
    "swell_dir_deg": ONSHORE_DEG,
    "pressure_hpa": 1015,
}


def create_hourly(default, values_by_hour):
    return np.array([values_by_hour.get(hour, default) for hour in range(HOUR_COUNT)])


def expand_to_samples(value):
    """Accept a constant, a value per hour or a value per sample."""
    values = np.asarray(value)
    return np.broadcast_to(values[:, None] if values.ndim == 1 else values, (HOUR_COUNT, 6))


def create_conditions(
    *,
    stage="flood",
    coefficient=110,
    solunar="none",
    sun_altitude_deg=30,
    is_near_sunrise=False,
    spring_range_m=4,
    **weather,
):
    """The defaults score 81: 35 for the stage, 35 for the coefficient and 11 for the pressure."""
    shape = (1, HOUR_COUNT)
    values = {name: np.broadcast_to(value, shape) for name, value in (CALM | weather).items()}
    return Conditions(
        days=[LocalDay(DATE, slice(0, HOUR_COUNT))],
        samples=Samples(
            times=np.arange(HOUR_COUNT * 6).reshape(-1, 6) * 600.0,
            solunar_periods=expand_to_samples(solunar),
            sun_altitudes_deg=expand_to_samples(sun_altitude_deg),
            is_near_sunrise_or_sunset=expand_to_samples(is_near_sunrise),
        ),
        tide=Tide(
            spring_range_m=spring_range_m,
            stages=expand_to_samples(stage),
            coefficients=np.broadcast_to(coefficient, HOUR_COUNT),
            heights_m=np.zeros(HOUR_COUNT),
            current_strengths=np.full(HOUR_COUNT, "slack"),
            trends={DATE: TideTrend.SPRINGS},
        ),
        weather=create_series(values, shape, run_time=None, is_sample=False),
    )


def score_day(position=SHORE, **values):
    return compute_scores(create_conditions(**values), [position])
