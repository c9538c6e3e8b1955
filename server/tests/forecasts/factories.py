from tests.areas.factories import AreaFactory

# name: (lat, lon, time zone, tide station, seaward bearing)
TOWNS = {
    "Brest": (48.36, -4.52, "Europe/Paris", "ticon/brest-3-fra-refmar", 230),
    "Cuxhaven": (53.89, 8.69, "Europe/Berlin", "ticon/cuxhaven-825-deu-uhslc_fd", 330),
    "Galveston": (29.28, -94.79, "America/Chicago", "noaa/8771450", 150),
    "Marseille": (43.28, 5.35, "Europe/Paris", "ticon/marseille-824-fra-uhslc_fd", 240),
    "Portsmouth": (50.8, -1.09, "Europe/London", "ticon/portsmouth-ptm-gbr-bodc", 180),
    "St John's": (47.56, -52.69, "America/St_Johns", "ticon/st_johns-905-can-meds", 90),
    "Tromsø": (69.65, 18.96, "Europe/Oslo", "kartverket/TOS", 200),
}


def create_town(name):
    """Create an area with a real tide station."""
    lat, lon, time_zone, station_id, bearing_deg = TOWNS[name]
    return AreaFactory(
        name=name,
        lat=lat,
        lon=lon,
        time_zone=time_zone,
        tide_station_id=station_id,
        tide_station_distance_km=2,
        seaward_bearing_deg=bearing_deg,
    )
