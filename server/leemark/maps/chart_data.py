"""Imported chart data. Geometry is in degrees; depths are in metres, positive downwards."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry


@dataclass(frozen=True)
class DepthGrid:
    """Row 0 of `depths_m` is the northernmost, NaN is no data, and bounds are outer cell edges."""

    depths_m: NDArray[np.float32]
    west: float
    south: float
    east: float
    north: float

    @property
    def cell_width(self) -> float:
        return float((self.east - self.west) / self.depths_m.shape[1])

    @property
    def cell_height(self) -> float:
        return float((self.north - self.south) / self.depths_m.shape[0])


class DepthShape(NamedTuple):
    """A contour and its depth, or a depth area and its shallowest depth."""

    geometry: BaseGeometry
    depth_m: float


class SeabedShape(NamedTuple):
    """A sample (point) or an area (polygon) of sand, rock, mud or mixed seabed."""

    geometry: BaseGeometry
    seabed: str
