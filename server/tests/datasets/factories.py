import json

import numpy as np
import rasterio
from rasterio.transform import from_origin

from leemark.spots.models import Spot

# In open water, 12 km south-east of the Isle of Wight.
LAT, LON = 50.5512, -1.0034
POSITION = f"{LAT},{LON}"


def format_site_csv(name="Camswan", lat=LAT, lon=LON, depth=18, status="live"):
    return f"name,type,lat,lon,depth,status\n{name},wreck,{lat},{lon},{depth},{status}\n"


def format_geojson(geometry, **properties):
    feature = {"type": "Feature", "properties": properties, "geometry": geometry.__geo_interface__}
    return json.dumps({"type": "FeatureCollection", "features": [feature]})


def format_geonames_line(name, lat, lon, code):
    return f"1\t{name}\t{name}\t\t{lat}\t{lon}\tT\t{code}\tGB\n"


def write_raster(path, elevation_m, transform, crs="EPSG:4326", unit="m"):
    shape = {"width": 20, "height": 20, "count": 1, "dtype": "float32"}
    with rasterio.open(path, "w", driver="GTiff", crs=crs, transform=transform, **shape) as raster:
        raster.write(np.full((20, 20), elevation_m, "float32"), 1)
        raster.units = [unit]


def write_grid(path, elevation_m, cell_deg, lat=LAT, lon=LON, unit="m"):
    transform = from_origin(lon - 10 * cell_deg, lat + 10 * cell_deg, cell_deg, cell_deg)
    write_raster(path, elevation_m, transform, unit=unit)


def list_spot_values(*field_names):
    return list(Spot.objects.order_by("name").values_list(*field_names, flat=len(field_names) == 1))
