from leemark.areas.bundles import write_bundle

BREST_ROW = {
    "geonames_id": 3030300,
    "name": "Brest",
    "other_names": "[]",
    "subdivision": "Finistère",
    "country_code": "FR",
    "population": 144899,
    "lat": 48.39,
    "lon": -4.49,
    "time_zone": "Europe/Paris",
    "region_code": "FR-ATL-N48",
    "shore_lat": 48.38,
    "shore_lon": -4.49,
    "seaward_bearing_deg": 180,
    "exposure_arc_deg": 90,
    "tide_stations": '[{"id": "near", "distance_km": 1}, {"id": "far", "distance_km": 20}]',
}


def write_areas_file(directory, **overrides):
    path = directory / "test_areas.csv.gz"
    write_bundle(path, [BREST_ROW | overrides])
    return path
