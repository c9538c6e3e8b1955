"""What the readers produce. Geometry is in WGS 84 degrees, and depths are in metres."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from leemark.areas.coverage import is_covered
from leemark.coastline.extent import has_coastline_data
from leemark.maps.chart_data import DepthGrid, DepthShape, SeabedShape


class Source(StrEnum):
    """The values of `Spot.source`. Among duplicates, an earlier source supplies the position."""

    FWC = "fwc"
    ENC = "enc"
    SHOM = "shom"
    UKHO = "ukho"
    NOAA = "noaa"
    OPERATOR = "operator"


class SkipReason(StrEnum):
    ABOVE_WATER = "always dry"
    DEAD = "dead, lifted or doubtful"
    DUPLICATE = "merged as duplicates"
    INLAND = "on land or in inland water"
    INVALID = "invalid"
    NO_DEPTH = "without status or depth"
    NOT_COASTAL = "not a coastal feature"
    NOT_COVERED = "outside the covered regions"
    NOT_WRECK = "not a wreck or reef"
    POORLY_LOCATED = "poorly located"
    PROTECTED = "in a protected site"
    UNKNOWN_SEABED = "of unknown seabed"


class Site(NamedTuple):
    """A wreck or a reef. `name` is empty when the source has none."""

    lat: float
    lon: float
    type: str
    source: str
    name: str
    depth_m: float | None
    is_unverified: bool
    seabed: str | None = None


class DeadSite(NamedTuple):
    lat: float
    lon: float


class PlaceName(NamedTuple):
    lat: float
    lon: float
    name: str
    radius_km: float


class ProtectedArea(NamedTuple):
    geometry: BaseGeometry


Record = Site | DeadSite | PlaceName | ProtectedArea | SeabedShape | SkipReason


@dataclass
class Dataset:
    """The content of one file."""

    label: str
    # The denominator of the map scale, where the file states one.
    scale: int | None = None
    sites: list[Site] = field(default_factory=list)
    dead_sites: list[DeadSite] = field(default_factory=list)
    place_names: list[PlaceName] = field(default_factory=list)
    protected_areas: list[ProtectedArea] = field(default_factory=list)
    seabed: list[SeabedShape] = field(default_factory=list)
    contours: list[DepthShape] = field(default_factory=list)
    depth_areas: list[DepthShape] = field(default_factory=list)
    # Lazy, because a global grid does not fit in memory. None unless the file is a grid.
    grids: Iterable[DepthGrid] | None = None
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)
    row_errors: list[str] = field(default_factory=list)

    def add_record(self, record: Record) -> None:
        match record:
            case SkipReason():
                self.skip_counts[record] += 1
            case Site(lat, lon) if not (has_coastline_data(lat, lon) and is_covered(lat, lon)):
                self.skip_counts[SkipReason.NOT_COVERED] += 1
            case Site():
                self.sites.append(record)
            case DeadSite():
                self.dead_sites.append(record)
                self.skip_counts[SkipReason.DEAD] += 1
            case PlaceName():
                self.place_names.append(record)
            case ProtectedArea():
                self.protected_areas.append(record)
            case SeabedShape():
                self.seabed.append(record)

    def count_records(self) -> dict[str, int]:
        return {
            "wrecks and reefs": len(self.sites),
            "names": len(self.place_names),
            "protected sites": len(self.protected_areas),
            "seabed features": len(self.seabed),
            "contours": len(self.contours),
            "depth areas": len(self.depth_areas),
        }
