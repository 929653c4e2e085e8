"""The test client re-raises any exception that would be a 500."""

import pytest
from hypothesis import event, given, note
from hypothesis import strategies as st

from tests.bad_input.inputs import SCHEMAS, get_operation_schema
from tests.bad_input.strategies import Mutator, limit_examples
from tests.permissions.matrix import OPERATION_MATRIX
from tests.support.api_schema import OPERATION_TYPES
from tests.support.valid_operations import build_valid_items
from tests.support.valid_requests import build_push_request, build_valid_requests, send_request

READ_ROUTE_NAMES = ["list_evidence", "export_report", "get_proof_page"]
# The entities whose operations act on the same rows, or refer to each other's.
ENTITY_GROUPS = [
    ("site", "task", "taskSeries"),
    ("task", "submission", "taskSeries"),
    ("site", "shift", "shiftCover", "shiftSeries"),
    ("checkIn", "checkOutEstimate", "checkInCorrection", "manualEntry"),
    ("announcement",),
]
# For each entity that can be created, the later entities and fields that can hold its id.
REFERRING_ENTITIES = {
    "checkIn": {"checkIn", "checkOutEstimate", "checkInCorrection"},
    "manualEntry": {"checkIn", "checkOutEstimate", "checkInCorrection"},
    "shift": {"shift", "shiftCover"},
}
REFERRING_FIELDS = {
    "site": ["siteId"],
    "task": ["taskId", "firstOccurrenceId"],
    "shift": ["firstOccurrenceId"],
}


def mutate_item(mutator, tag, item):
    properties = get_operation_schema(tag)["properties"]
    name = mutator.choose_value(["payload", "payload", "payload", "entityId", "updatedAt"])
    name = name if name in properties else "entityId"
    return item | {name: mutator.mutate_repeatedly(properties[name], item[name])}


def refer_to_created_row(item, creation):
    entity, row_id = creation["entity"], creation["entityId"]
    if item["entity"] in REFERRING_ENTITIES.get(entity, {entity}):
        return item | {"entityId": row_id}
    references = dict.fromkeys(REFERRING_FIELDS.get(entity, []), row_id)
    return item | {"payload": (item["payload"] or {}) | references}


def draw_batch(mutator, scenario):
    entities = mutator.choose_value(ENTITY_GROUPS)
    tags = [tag for tag in OPERATION_TYPES if tag.split(".")[0] in entities]
    items = []
    for _ in range(mutator.choose_value(range(2, 9))):
        tag = mutator.choose_value(tags)
        item = build_valid_items(scenario)[tag]
        creations = [earlier for earlier in items if earlier["op"] == "create"]
        if creations and mutator.choose_value([True, True, False]):
            item = refer_to_created_row(item, mutator.choose_value(creations))
        properties = get_operation_schema(tag)["properties"]
        if "payload" in properties and mutator.choose_value([False, True]):
            item["payload"] = mutator.mutate_value(properties["payload"], item["payload"])
        items += [item] * mutator.choose_value([1, 1, 1, 2])
    return items


async def push_items(http, caller, request):
    """Return the status of each item, or nothing if the whole request is refused."""
    note(ascii(request.body)[:5000])
    response = await send_request(http, caller, "push_items", request)
    assert not response.is_server_error
    statuses = [result["status"] for result in response.json().get("results", [])]
    event(f"statuses: {sorted(set(statuses))}")
    return statuses


async def assert_company_is_readable(http, scenario):
    """An accepted value must not break a later read."""
    await scenario.owner.pull_page()
    requests = build_valid_requests(scenario)
    for name in READ_ROUTE_NAMES:
        (await send_request(http, scenario.owner, name, requests[name])).raise_for_status()


@pytest.mark.parametrize("tag", OPERATION_TYPES)
@limit_examples(8)
@given(data=st.data())
async def test_operation_is_applied_or_refused_without_a_change(
    http, scenario_store, foreign_store, tag, data
):
    scenario = await scenario_store.get_unchanged_scenario()
    mutator = Mutator(data, scenario, foreign_store.scenario)
    caller = getattr(scenario, mutator.choose_value(sorted(OPERATION_MATRIX[tag])))
    item = mutate_item(mutator, tag, build_valid_items(scenario)[tag])
    request = build_push_request(scenario, item)
    if mutator.choose_value([False, False, False, True]):
        request.body["sentAt"] = mutator.draw_typed_value(
            SCHEMAS["PushRequest"]["properties"]["sentAt"]
        )

    statuses = await push_items(http, caller, request)

    assert not await foreign_store.load_changed_rows()
    if statuses == ["applied"]:
        await assert_company_is_readable(http, scenario)
    else:
        assert not await scenario_store.load_changed_rows()


@limit_examples(40)
@given(data=st.data())
async def test_batch_of_related_and_repeated_items_answers_each(
    http, scenario_store, foreign_store, data
):
    worker_name = data.draw(st.sampled_from(["owner", "manager"]))
    scenario = await scenario_store.create_scenario(worker_name)
    # The worker is also the assignee of new tasks, so that one member can do every operation.
    scenario.staff = scenario.worker
    items = draw_batch(Mutator(data, scenario, foreign_store.scenario), scenario)

    statuses = await push_items(http, scenario.worker, build_push_request(scenario, *items))

    assert len(statuses) == len(items)
    await assert_company_is_readable(http, scenario)
