"""The land and sea of Europe, the United States and Canada, as one bundled geometry."""

from functools import cache

import shapely
from django.conf import settings

COVERAGE_PATH = settings.SERVER_DATA_DIR / "coverage.wkb"


@cache
def load_coverage() -> shapely.Geometry:
    coverage = shapely.from_wkb(COVERAGE_PATH.read_bytes())
    shapely.prepare(coverage)
    return coverage


def is_covered(lat: float, lon: float) -> bool:
    return bool(shapely.contains_xy(load_coverage(), lon, lat))
