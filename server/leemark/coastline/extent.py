# West, south, east and north of the boxes for which there is a coastline. They do not overlap.
REGION_BOUNDS = [
    (-32, 27, 45, 72),  # Europe, with the Azores, the Canaries and Iceland
    (-180, 47, -130, 72),  # Alaska
    (-130, 23, -52, 75),  # The contiguous United States and Canada
    (-161, 18, -154, 23),  # Hawaii
]


def has_coastline_data(lat: float, lon: float) -> bool:
    return any(
        west <= lon < east and south <= lat < north for west, south, east, north in REGION_BOUNDS
    )
