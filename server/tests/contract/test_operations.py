"""Sends generated requests to every operation of `openapi.yaml`.

`CONTRACT_EXAMPLE_COUNT` and `CONTRACT_SEED` widen the search.
"""

import copy
import os

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

SCHEMA = schemathesis.openapi.from_path(settings.SERVER_DIR / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
RECORD_SCHEMA_NAMES = {
    "catches": "CatchRecord",
    "heightMarkers": "HeightMarkerRecord",
    "marks": "MarkRecord",
    "savedSpots": "SavedSpotRecord",
    "sessions": "SessionRecord",
    "trackChunks": "TrackChunkRecord",
}
RESPONSE_CHECKS = [
    checks.content_type_conformance,
    checks.response_schema_conformance,
    checks.status_code_conformance,
]


def run_examples(check_example):
    """Examples share the database, so a failure cannot be replayed for shrinking."""
    options = hypothesis.settings(
        max_examples=int(os.environ.get("CONTRACT_EXAMPLE_COUNT", 10)),
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    seed = hypothesis.seed(int(os.environ.get("CONTRACT_SEED", 1)))
    seed(options(hypothesis.given(strategies.data())(check_example)))()


def check_response(case, account):
    headers = {"Authorization": f"Bearer {account.access_token}", "Accept-Encoding": "identity"}
    response = case.call(app=WSGIHandler(), headers=headers)

    assert response.status_code < 500 or response.json()["code"] == "purchases_unavailable"
    case.validate_response(response, checks=RESPONSE_CHECKS)


def build_sync_operation(table):
    """The OpenAPI file declares `values` as any object. Narrow it to the record of `table`."""
    document = copy.deepcopy(SCHEMA.raw_schema)
    schemas = document["components"]["schemas"]
    schemas["SyncRequestRequest"]["properties"]["changes"] |= {"minItems": 1, "maxItems": 2}
    record_schema = schemas[RECORD_SCHEMA_NAMES[table]]
    schemas["ChangeRequest"]["properties"] |= {
        "table": {"enum": [table]},
        "operation": {"enum": ["create"]},
        "values": record_schema | {"additionalProperties": False},
    }
    return schemathesis.openapi.from_dict(document)["/sync"]["POST"]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_match_the_schema(operation, account):
    cases = strategies.one_of(*map(operation.as_strategy, GenerationMode))
    resource_id = account.resource_ids.get(operation.path)

    def check_example(data):
        case = data.draw(cases)
        account.substitute_values(case.path_parameters, data, id=resource_id)
        account.substitute_values([case.query, case.body], data)
        check_response(case, account)

    run_examples(check_example)


@pytest.mark.parametrize("table", RECORD_SCHEMA_NAMES)
def test_synced_records_match_the_schema(table, account):
    cases = build_sync_operation(table).as_strategy()

    def check_example(data):
        case = data.draw(cases)
        for change in case.body["changes"]:
            account.substitute_values(change["values"], data)
        check_response(case, account)

    run_examples(check_example)
