import pytest

from leemark.regulations.serializers import RegulationListSerializer, RegulationSerializer
from tests.regulations.factories import RegulationFactory


def get_rules(client, region_code):
    return client.get("/regulations", {"regionCode": region_code}).json()["regulations"]


def test_returns_rules_of_the_region_and_its_wider_sets(api_client):
    for region_code in ("FR-ATL-N48", "FR-ATL", "EU-NWW", "FR-MED", "FR-ATL-S48"):
        RegulationFactory(region_code=region_code)
    codes = {rule["regionCode"] for rule in get_rules(api_client, "FR-ATL-N48")}
    assert codes == {"FR-ATL-N48", "FR-ATL", "EU-NWW"}


def test_response_matches_the_documented_shape(api_client):
    RegulationFactory(closed_periods=[{"start": "12-01", "end": "02-29"}], notes_fr="Maille")
    rules = get_rules(api_client, "UK-ENG")
    assert RegulationListSerializer(data={"regulations": rules}).is_valid()
    assert rules[0].keys() == RegulationSerializer().fields.keys()


def test_bag_limit_of_zero_is_not_null(api_client):
    RegulationFactory(bag_limit=0)
    assert get_rules(api_client, "UK-ENG")[0]["bagLimit"] == 0


def test_omits_inactive_rule(api_client):
    RegulationFactory(is_active=False)
    assert get_rules(api_client, "UK-ENG") == []


def test_region_code_ignores_case(api_client):
    RegulationFactory()
    assert len(get_rules(api_client, "uk-eng")) == 1


@pytest.mark.parametrize("query", [{}, {"regionCode": "A" * 33}, {"regionCode": "UK\0"}])
def test_rejects_invalid_region_code(api_client, query):
    assert "regionCode" in api_client.get("/regulations", query).json()["fields"]


def test_requires_authentication(anonymous_client):
    assert anonymous_client.get("/regulations?regionCode=IE").status_code == 401
