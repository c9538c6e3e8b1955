import numpy as np

from leemark.core.time_series import Floats


def format_instants(times: Floats) -> list[str]:
    """Format Unix times as ISO 8601 UTC instants, rounded to the minute as tide tables are."""
    minutes = np.round(times / 60).astype(np.int64).astype("datetime64[m]")
    instants: list[str] = np.datetime_as_string(minutes, unit="s", timezone="UTC").tolist()
    return instants
