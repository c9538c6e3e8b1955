"""S-57 electronic navigational charts. Object classes and codes are those of its Appendix A."""

from pathlib import Path
from typing import Any

import numpy as np
import pyogrio

from leemark.datasets.errors import DatasetError
from leemark.datasets.readers.protected_sites import build_protected_area
from leemark.datasets.readers.seabed import build_seabed_record
from leemark.datasets.readers.sites import REEF, WRECK
from leemark.datasets.readers.values import parse_name
from leemark.datasets.readers.vector_layers import Feature, read_features
from leemark.datasets.records import Dataset, DeadSite, Record, Site, SkipReason, Source
from leemark.maps.chart_data import DepthShape

# The quality of a position is an attribute of its node, which these options expose.
OPEN_OPTIONS = {"RETURN_PRIMITIVES": "ON", "RETURN_LINKAGES": "ON"}
ISOLATED_NODE_RCNM = 110
METRES_DUNI = 1
NOAA_AGEN = 550
FISH_HAVEN_CATOBS = 5
HISTORIC_WRECK_CATREA = 10
HISTORIC_STATUS, DOUBTFUL_STATUS = 13, 18
ALWAYS_DRY_WATLEV = 2
# Approximate, doubtful, unreliable, reported (twice) and estimated.
POOR_QUAPOS = {4, 5, 6, 7, 8, 9}
# Unknown, doubtful, unreliable, a safe clearance only, and reported (twice).
UNMEASURED_QUASOU = {2, 3, 4, 7, 8, 9}
SEABED_BY_NATSUR = {
    1: "mud",
    2: "clay",
    3: "silt",
    4: "sand",
    5: "stone",
    6: "gravel",
    7: "pebbles",
    8: "cobbles",
    9: "rock",
    11: "lava",
    14: "coral",
    17: "shells",
    18: "boulder",
}


def parse_codes(value: Any) -> set[int]:
    """GDAL returns an attribute as None, NaN, a number or an array of strings."""
    items = [] if value is None else np.atleast_1d(value).tolist()
    return {int(float(item)) for item in items if str(item) not in ("", "nan")}


def parse_site(feature: Feature, spot_type: str, source: Source, poor_node_ids: set[int]) -> Record:
    geometry, fields = feature
    point, status = geometry.representative_point(), parse_codes(fields["STATUS"])
    is_on_node = parse_codes(fields["NAME_RCNM"]) == {ISOLATED_NODE_RCNM}
    if DOUBTFUL_STATUS in status:
        return DeadSite(point.y, point.x)
    if HISTORIC_STATUS in status:
        return build_protected_area(geometry)
    if is_on_node and parse_codes(fields["NAME_RCID"]) & poor_node_ids:
        return SkipReason.POORLY_LOCATED
    if ALWAYS_DRY_WATLEV in parse_codes(fields["WATLEV"]):
        return SkipReason.ABOVE_WATER
    has_depth = fields["VALSOU"] > 0 and not parse_codes(fields["QUASOU"]) & UNMEASURED_QUASOU
    return Site(
        lat=point.y,
        lon=point.x,
        type=spot_type,
        source=source.value,
        name=parse_name(fields["OBJNAM"] or ""),
        depth_m=round(fields["VALSOU"], 1) if has_depth else None,
        is_unverified=False,
    )


def build_depth_shapes(features: list[Feature], attribute: str) -> list[DepthShape]:
    return [
        DepthShape(geometry, fields[attribute])
        for geometry, fields in features
        if np.isfinite(fields[attribute])
    ]


def read_cell(path: Path) -> Dataset:
    """GDAL applies the update files (`.001` and so on) that are beside the cell."""
    layer_names = {name for name, _ in pyogrio.list_layers(path)}

    def read_layer(name: str) -> list[Feature]:
        features = read_features(path, name, **OPEN_OPTIONS) if name in layer_names else []
        return [feature for feature in features if not feature.geometry.is_empty]

    if "M_COVR" not in layer_names:
        raise DatasetError("the cell is incomplete: it lacks the mandatory M_COVR object")
    header = read_features(path, "DSID")[0].fields
    if header["DSPM_DUNI"] != METRES_DUNI:
        raise DatasetError(f"the depth unit is DUNI={header['DSPM_DUNI']}, not metres")
    depth_areas = build_depth_shapes(read_layer("DEPARE") + read_layer("DRGARE"), "DRVAL1")
    dataset = Dataset(
        "S-57 cell",
        scale=header["DSPM_CSCL"],
        contours=build_depth_shapes(read_layer("DEPCNT"), "VALDCO"),
        depth_areas=[shape for shape in depth_areas if shape.geometry.area > 0],
    )
    source = Source.NOAA if header["DSID_AGEN"] == NOAA_AGEN else Source.ENC
    nodes = read_features(path, "IsolatedNode", **OPEN_OPTIONS)
    poor_node_ids = {fields["RCID"] for _, fields in nodes if fields["QUAPOS"] in POOR_QUAPOS}
    for feature in read_layer("WRECKS"):
        dataset.add_record(parse_site(feature, WRECK, source, poor_node_ids))
    for feature in read_layer("OBSTRN"):
        is_reef = feature.fields["CATOBS"] == FISH_HAVEN_CATOBS
        dataset.add_record(
            parse_site(feature, REEF, source, poor_node_ids) if is_reef else SkipReason.NOT_WRECK
        )
    for geometry, fields in read_layer("SBDARE"):
        terms = [SEABED_BY_NATSUR.get(code, "") for code in parse_codes(fields["NATSUR"])]
        dataset.add_record(build_seabed_record(geometry, " ".join(terms)))
    for geometry, fields in read_layer("RESARE"):
        if HISTORIC_WRECK_CATREA in parse_codes(fields["CATREA"]):
            dataset.add_record(build_protected_area(geometry))
    return dataset
