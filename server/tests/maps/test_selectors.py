import numpy as np

from leemark.maps.selectors import iterate_grid_chunks
from leemark.maps.services import replace_depth_grids
from tests.maps.factories import create_grid


def test_chunks_between_the_sample_points_are_not_read(db):
    grid = create_grid(np.full((10, 3 * 128), 30), west=0, east=3)
    replace_depth_grids(source_name="grid.tif", grids=[grid])

    chunks = iterate_grid_chunks(lons=np.array([0.5, 2.5]), lats=np.array([51.0]))

    assert [chunk.west for chunk in chunks] == [0, 2]
