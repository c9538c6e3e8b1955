import numpy as np
import shapely

from leemark.maps.chart_data import DepthGrid
from leemark.maps.tile_geometry import TILE_EXTENT, Tile, unproject_coordinates

SOLENT_TILE = Tile(10, 508, 344)


def create_grid(depths_m, west=-3.0, south=50.0, east=0.0, north=52.0):
    return DepthGrid(np.asarray(depths_m, np.float32), west, south, east, north)


def create_flat_grid(depth_m, size=10):
    return create_grid(np.full((size, size), depth_m))


def convert_to_degrees(geometry, tile=SOLENT_TILE):
    """Return `geometry`, which is given in the units of `tile`, in degrees."""
    return shapely.transform(
        geometry,
        lambda units: unproject_coordinates((units / TILE_EXTENT + (tile.x, tile.y)) * tile.width),
    )


def request_tile(client, tile=SOLENT_TILE):
    return client.get(f"/chart-tiles/{tile.zoom}/{tile.x}/{tile.y}").json()
