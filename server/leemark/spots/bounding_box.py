import math
from typing import NamedTuple

from django.db.models import Q

from leemark.core.geometry import KM_PER_DEGREE


def wrap_longitude(lon: float) -> float:
    return (lon + 180) % 360 - 180


class BoundingBox(NamedTuple):
    """A box in degrees. It crosses the antimeridian when `west` is greater than `east`."""

    west: float
    south: float
    east: float
    north: float

    @classmethod
    def from_circle(cls, lat: float, lon: float, radius_km: float) -> "BoundingBox":
        lat_margin = radius_km / KM_PER_DEGREE
        south, north = max(lat - lat_margin, -90), min(lat + lat_margin, 90)
        lon_margin = lat_margin / math.cos(math.radians(max(-south, north)))
        if lon_margin >= 180:
            return cls(-180, south, 180, north)
        return cls(wrap_longitude(lon - lon_margin), south, wrap_longitude(lon + lon_margin), north)

    @property
    def width(self) -> float:
        return self.east - self.west + (360 if self.west > self.east else 0)

    @property
    def center(self) -> tuple[float, float]:
        """The latitude and longitude."""
        return (self.south + self.north) / 2, wrap_longitude(self.west + self.width / 2)

    def build_filter(self) -> Q:
        after_west, before_east = Q(lon__gte=self.west), Q(lon__lte=self.east)
        longitudes = after_west | before_east if self.west > self.east else after_west & before_east
        return Q(lat__range=(self.south, self.north)) & longitudes
