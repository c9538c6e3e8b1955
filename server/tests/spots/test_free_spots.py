import numpy as np

from leemark.spots.building.free_spots import select_free_pair


def select_pair(*spots):
    """Each spot is its distance in km, its bearing and its arc."""
    distances_km, bearings, arcs = np.array(spots, dtype=float).T
    return select_free_pair(distances_km, bearings, arcs, np.zeros(len(spots), dtype=bool))


def test_second_spot_faces_another_way_even_if_it_is_farther():
    assert select_pair((0.5, 180, 150), (1, 185, 150), (4, 20, 150)) == [0, 2]


def test_open_spot_is_preferred_to_a_nearer_enclosed_one():
    assert select_pair((0.5, 180, 0), (2, 180, 90), (3, 0, 90)) == [1, 2]


def test_straight_coast_still_gives_two_spots():
    assert select_pair((0.5, 270, 180), (1, 270, 180), (2, 270, 180)) == [0, 1]
