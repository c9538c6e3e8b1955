"""Each publisher's rows of wrecks and reefs."""

from leemark.areas.search_text import split_words
from leemark.datasets.errors import InvalidRowError
from leemark.datasets.readers.protected_sites import parse_protected_row
from leemark.datasets.readers.rows import Row
from leemark.datasets.readers.seabed import classify_seabed
from leemark.datasets.readers.values import (
    METRES_PER_UNIT,
    is_rounded_to_minute,
    parse_depth_m,
    parse_name,
    parse_number,
)
from leemark.datasets.records import DeadSite, Record, Site, SkipReason, Source
from leemark.spots.models import SpotType

WRECK, REEF = SpotType.WRECK.value, SpotType.REEF.value
DEAD_STATUSES = {"dead", "lifted", "removed", "salvaged", "raised", "disproved", "doubtful"}
PROTECTED_STATUSES = {"historic", "protected"}
# The UKHO leaves the status of a live wreck empty.
LIVE_STATUSES = {"live", "active", "charted", "confirmed", "verified"}
MAX_POSITION_ERROR_M = 200
FWC_LOW_ACCURACY, FWC_MEDIUM_ACCURACY = 1, 2


def build_site(
    row: Row, source: Source, spot_type: str, depth_m: float | None, *, is_well_located: bool = True
) -> Record:
    """Apply the rules that all publishers share."""
    lat, lon = row.parse_position()
    has_status = "status" in row.cells
    status = set(split_words(row.cells["status"])) - {"n", "a"} if has_status else set()
    if status & DEAD_STATUSES:
        return DeadSite(lat, lon)
    if status & PROTECTED_STATUSES:
        return parse_protected_row(row)
    if spot_type == WRECK and not has_status and depth_m is None:
        return SkipReason.NO_DEPTH
    if not is_well_located:
        return SkipReason.POORLY_LOCATED
    if row.get_text("water_level").lower() == "always dry":
        return SkipReason.ABOVE_WATER
    return Site(
        lat=lat,
        lon=lon,
        type=spot_type,
        source=source.value,
        name=parse_name(row.get_text("name")),
        depth_m=depth_m,
        is_unverified=not (has_status and status <= LIVE_STATUSES),
        seabed=classify_seabed(row.get_text("seabed")),
    )


def parse_ukho_row(row: Row) -> Record:
    category = f"{row.get_text('wreck_category')} {row.get_text('obstruction_category')}".lower()
    if "wreck" not in category and "fish haven" not in category:
        return SkipReason.NOT_WRECK
    # An unsurveyed loss is recorded at its reported position, to the nearest minute.
    is_surveyed = bool(row.get_text("position_method"))
    return build_site(
        row,
        Source.UKHO,
        WRECK if "wreck" in category else REEF,
        parse_depth_m(row.get_text("depth")) or parse_depth_m(row.get_text("water_depth")),
        is_well_located=is_surveyed or not is_rounded_to_minute(*row.parse_position()),
    )


def parse_noaa_enc_row(row: Row) -> Record:
    """Depths are metres. Here `sounding_type` is the survey method, even when it names feet."""
    if "obstruction" in row.get_text("feature_type").lower():
        return SkipReason.NOT_WRECK
    is_measured = not {"unknown", "reported"} & set(split_words(row.get_text("quasou")))
    depth_m = parse_depth_m(row.get_text("depth")) if is_measured else None
    return build_site(row, Source.NOAA, WRECK, depth_m)


def parse_noaa_awois_row(row: Row) -> Record:
    """`sounding_type` names the unit, as in `Fathoms and tenths`. Without it there is no depth."""
    feature_type = row.get_text("feature_type").lower()
    if feature_type == "not charted":
        return SkipReason.DEAD
    if "obstruction" in feature_type or row.get_text("name").lower() == "obstruction":
        return SkipReason.NOT_WRECK
    units = [word for word in split_words(row.get_text("sounding_type")) if word in METRES_PER_UNIT]
    return build_site(
        row,
        Source.NOAA,
        WRECK,
        parse_depth_m(row.get_text("depth"), units[0]) if len(units) == 1 else None,
        is_well_located=row.get_text("gp_quality").lower() not in ("low", "poor"),
    )


def parse_shom_row(row: Row) -> Record:
    """`brassiage` is a measured depth only if `precis_bra` says `connue`, or nothing."""
    quality = split_words(row.get_text("precis_bra"))
    is_measured = not quality or "connue" in quality
    position_error_m = parse_number(row.get_text("precis_loc") or "0", "precis_loc")
    return build_site(
        row,
        Source.SHOM,
        WRECK,
        parse_depth_m(row.get_text("brassiage")) if is_measured else None,
        is_well_located=position_error_m <= MAX_POSITION_ERROR_M,
    )


def parse_fwc_row(row: Row) -> Record:
    accuracy = parse_number(row.get_text("loc_accuracy") or "0", "loc_accuracy")
    record = build_site(
        row,
        Source.FWC,
        REEF,
        parse_depth_m(row.get_text("depth") or row.get_text("depth_ft"), "ft"),
        is_well_located=accuracy != FWC_LOW_ACCURACY,
    )
    if isinstance(record, Site):
        return record._replace(is_unverified=accuracy <= FWC_MEDIUM_ACCURACY)
    return record


def parse_plain_depth_m(row: Row) -> float | None:
    unit_by_column = {
        "depth": row.get_text("depth_unit") or "m",
        "depth_m": "m",
        "depth_ft": "ft",
        "depth_fathoms": "fm",
    }
    has_decimal_comma = "," in row.get_text("latitude")
    for text in map(row.get_text, unit_by_column):
        if has_decimal_comma and "." in text:
            raise InvalidRowError(f"depth={text!r} is ambiguous in a row with decimal commas")
    depths_m = (parse_depth_m(row.get_text(name), unit) for name, unit in unit_by_column.items())
    return next(filter(None, depths_m), None)


def find_site_type(text: str) -> str | None:
    """Return `protected`, `reef` or `wreck` if `text` contains it."""
    return next((name for name in ("protected", REEF, WRECK) if name in text.lower()), None)


def parse_plain_row(row: Row) -> Record:
    site_type = find_site_type(row.get_text("type"))
    if site_type is None:
        raise InvalidRowError(f"type={row.get_text('type')!r} is not wreck, reef or protected")
    if site_type == "protected":
        return parse_protected_row(row)
    return build_site(row, Source.OPERATOR, site_type, parse_plain_depth_m(row))
