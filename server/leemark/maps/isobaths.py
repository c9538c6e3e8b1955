"""Depth contours and depth bands of a regular grid."""

import contourpy
import numpy as np
import shapely
from numpy.typing import NDArray

from leemark.maps.tile_geometry import Geometries


class IsobathTracer:
    """Traces `depths_m[row, column]`, in which NaN means no data, at columns `x` and rows `y`."""

    def __init__(
        self, x: NDArray[np.float64], y: NDArray[np.float64], depths_m: NDArray[np.float64]
    ) -> None:
        self.generator = contourpy.contour_generator(
            x, y, depths_m, fill_type=contourpy.FillType.OuterOffset, corner_mask=False
        )

    def trace_contour(self, depth_m: float) -> Geometries:
        lines = self.generator.lines(depth_m)
        return np.array([shapely.LineString(line) for line in lines], dtype=object)

    def trace_band(self, depth_m: float) -> Geometries:
        """Return the polygons in which the water is deeper than `depth_m`."""
        outlines, ring_offsets = self.generator.filled(depth_m, np.inf)[:2]
        polygons = []
        for points, offsets in zip(outlines, ring_offsets, strict=True):
            shell, *holes = np.split(np.asarray(points), np.asarray(offsets)[1:-1])
            polygons.append(shapely.Polygon(shell, holes))
        return shapely.make_valid(np.array(polygons, dtype=object))
