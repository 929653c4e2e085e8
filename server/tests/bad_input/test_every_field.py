"""Sends each field the values that cannot be stored, which a random search may never pair."""

from math import inf, nan

import pytest

from tests.bad_input.inputs import (
    INPUT_ROUTE_NAMES,
    build_input_schema,
    get_operation_schema,
    get_permitted_caller,
    resolve_schema,
)
from tests.permissions.matrix import OPERATION_MATRIX, ROUTE_MATRIX
from tests.support.api_schema import OPERATION_TYPES, ROUTES
from tests.support.valid_operations import build_valid_items
from tests.support.valid_requests import (
    Request,
    build_push_request,
    build_valid_requests,
    send_request,
)

UNSTORABLE_VALUES = {
    "string": ["a\x00bcdefgh", "a\ud800bcdefgh"],
    "email": ["a\x00@example.com", "a\ud800@example.com"],
    "integer": [2**63],
    "number": [nan, inf],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
}


def generate_variants(schema, value):
    """Yield copies of `value`, each with one field replaced by an unstorable value."""
    schema = resolve_schema(schema)
    if "properties" in schema:
        for name, property_schema in schema["properties"].items():
            for variant in generate_variants(property_schema, (value or {}).get(name)):
                yield (value or {}) | {name: variant}
    elif "items" in schema:
        for variant in generate_variants(schema["items"], value[0] if value else None):
            yield [variant]
    elif "const" not in schema:
        yield from UNSTORABLE_VALUES.get(schema.get("format", schema["type"]), [])


@pytest.mark.parametrize("name", INPUT_ROUTE_NAMES)
async def test_route_stores_no_unstorable_value(http, scenario_store, name):
    scenario = await scenario_store.create_scenario()
    caller = get_permitted_caller(scenario, ROUTE_MATRIX[name])
    valid_request = build_valid_requests(scenario)[name]

    for variant in generate_variants(build_input_schema(ROUTES[name]), vars(valid_request)):
        request = Request()
        vars(request).update(variant)
        response = await send_request(http, caller, name, request)

        assert not response.is_server_error
    assert not await scenario_store.load_changed_rows()


@pytest.mark.parametrize("tag", OPERATION_TYPES)
async def test_operation_refuses_each_unstorable_value(http, scenario_store, tag):
    scenario = await scenario_store.create_scenario()
    caller = get_permitted_caller(scenario, OPERATION_MATRIX[tag])

    for item in generate_variants(get_operation_schema(tag), build_valid_items(scenario)[tag]):
        request = build_push_request(scenario, item)
        [result] = (await send_request(http, caller, "push_items", request)).json()["results"]

        assert result["error"]["code"] == "invalid_input"
