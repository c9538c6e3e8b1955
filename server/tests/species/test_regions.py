from leemark.species.regions import get_applicable_codes, get_ranges_by_code


def test_northern_france_takes_national_and_eu_rules():
    assert {"FR-ATL-N48", "FR-ATL", "EU-NWW"} <= set(get_applicable_codes("FR-ATL-N48"))


def test_north_sea_coast_of_a_baltic_state_does_not_take_baltic_rules():
    assert "EU-BALTIC" not in get_applicable_codes("DE-SH-NS")


def test_rule_set_code_applies_only_itself():
    assert get_applicable_codes("EU-MED") == ["EU-MED"]


def test_rule_set_covers_the_ranges_of_its_regions():
    assert get_ranges_by_code()["FR-ATL"] == {"northwest-europe", "biscay-iberia"}
