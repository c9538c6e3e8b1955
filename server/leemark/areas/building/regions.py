"""Gives a shore its most specific region code. `data/regions.json` describes each code."""

from typing import NamedTuple


class RegionRule(NamedTuple):
    # A country code, or a country code and a GeoNames first-level division.
    jurisdiction: str
    region_code: str
    west: float = -180
    south: float = -90
    east: float = 180
    north: float = 90


UNDIVIDED_COUNTRIES = (
    "AL BA BE BG CY EE FI FO GG GI GR HR IE IM IS IT JE LT LV MC ME MT NL NO PL RO SI UA"
)
UNDIVIDED_STATES = "AK AL CT DC DE GA HI LA MD ME MS NC NH NJ NY OR PA RI SC TX VA"

# The first rule that matches wins.
REGION_RULES = [
    RegionRule("GB.ENG", "UK-ENG-NWIFCA", west=-3.8, south=53.2, east=-2.5),
    RegionRule("GB.ENG", "UK-ENG-SIFCA", west=-2.95, east=-0.93, north=51),
    RegionRule("GB.ENG", "UK-ENG", west=-2.2, south=51),
    RegionRule("GB.ENG", "UK-ENG-NWW"),
    RegionRule("GB.SCT", "UK-SCT", west=-4.6, south=57.3, north=58.2),  # Inner Moray Firth
    RegionRule("GB.SCT", "UK-SCT", west=-4, south=55.5),
    RegionRule("GB.SCT", "UK-SCT-WEST"),
    RegionRule("GB.WLS", "UK-WLS"),
    RegionRule("GB.NIR", "UK-NIR"),
    RegionRule("GB", "CY", north=36),  # Akrotiri and Dhekelia
    RegionRule("FR", "FR-MED", west=2.5, north=45),
    RegionRule("FR", "FR-ATL-NS", south=51),
    RegionRule("FR", "FR-ATL-N48", south=48),
    RegionRule("FR", "FR-ATL-S48"),
    RegionRule("DE.10", "DE-SH-NS", east=9.3),
    RegionRule("DE.10", "DE-SH-NS", east=10.4, north=54.1),  # Elbe
    RegionRule("DE.10", "DE-SH"),
    RegionRule("DE.12", "DE-MV"),
    RegionRule("DE", "DE-NS"),
    RegionRule("DK", "DK-KATTEGAT", west=8.27, south=56.45, north=56.85),  # Limfjord
    RegionRule("DK", "DK-NS", east=8.6, north=57.12),
    RegionRule("DK", "DK-NS", east=9, north=56.2),
    RegionRule("DK", "DK-BALTIC", north=56.1),
    RegionRule("DK", "DK-KATTEGAT"),
    RegionRule("SE", "SE-WEST", south=56.2, east=13.2),
    RegionRule("SE", "SE-BALTIC"),
    RegionRule("AX", "FI"),
    RegionRule("RU", "RU-NORTH", south=62),
    RegionRule("RU", "RU-BALTIC", south=52),
    RegionRule("RU", "RU-BLACK"),
    RegionRule("ES", "ES-CN", north=30),
    RegionRule("ES", "ES-ATL-NORTH", south=43),
    RegionRule("ES", "ES-ATL", east=-5.6),
    RegionRule("ES", "ES-MED"),
    RegionRule("PT", "PT-AZORES", east=-20),
    RegionRule("PT", "PT-MADEIRA", north=34),
    RegionRule("PT", "PT"),
    RegionRule("TR", "TR-BLACK", west=27.9, south=41.15),
    RegionRule("TR", "TR-BLACK", west=30.2, south=40.5),
    RegionRule("TR", "TR-MED"),
    RegionRule("US.MA", "US-MA-GOM", west=-70.58, south=41.7, east=-69.99),  # Cape Cod Bay
    RegionRule("US.MA", "US-MA-GOM", south=41.93),
    RegionRule("US.MA", "US-MA-SNE"),
    RegionRule("US.FL", "US-FL-GULF-NORTH", south=27.11, east=-82),
    RegionRule("US.FL", "US-FL-GULF-SOUTH", south=25.3, east=-80.9, north=27.11),
    RegionRule("US.FL", "US-FL"),
    RegionRule("US.CA", "US-CA-SOUTH", west=-120.47, north=34.5),
    RegionRule("US.CA", "US-CA"),
    RegionRule("US.WA", "US-WA-COAST", east=-124.4),
    RegionRule("US.WA", "US-WA-COAST", east=-123.5, north=48),
    RegionRule("US.WA", "US-WA"),
    RegionRule("CA.02", "CA-BC-AREA-23", west=-125.6, south=48.75, east=-124.7, north=49.3),
    RegionRule("CA.02", "CA-BC"),
    RegionRule("CA", "CA-NORTH", south=51, east=-65),
    RegionRule("CA", "CA-NORTH", south=61),
    RegionRule("CA", "CA-ATL"),
    *(RegionRule(code, code) for code in UNDIVIDED_COUNTRIES.split()),
    *(RegionRule(f"US.{code}", f"US-{code}") for code in UNDIVIDED_STATES.split()),
]
COASTAL_COUNTRY_CODES = frozenset(rule.jurisdiction[:2] for rule in REGION_RULES)


def get_region_code(country_code: str, division_code: str, lat: float, lon: float) -> str:
    for rule in REGION_RULES:
        is_inside = rule.west <= lon <= rule.east and rule.south <= lat <= rule.north
        if is_inside and rule.jurisdiction in (country_code, f"{country_code}.{division_code}"):
            return rule.region_code
    raise LookupError(f"No region rule matches {country_code}.{division_code} at {lat}, {lon}.")
