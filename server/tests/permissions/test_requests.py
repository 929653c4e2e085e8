import pytest
from fastapi.routing import iter_route_contexts

from tests.permissions.attempts import (
    attempt_operation,
    attempt_request,
    attempt_route,
    find_allowed_callers,
)
from tests.permissions.matrix import OPERATION_MATRIX, ROUTE_MATRIX
from tests.support.api_schema import OPERATION_TYPES
from tests.support.valid_requests import build_valid_requests

# FastAPI's own schema route, and the mount that `EVENT_MATRIX` covers.
FRAMEWORK_PATHS = {"/openapi.json", "/socket.io"}
RECORDED_WORK_TAGS = ["submission.create", "checkIn.update", "checkOutEstimate.update"]


async def attempt_site_export(store, caller_name, kind):
    site, today = store.scenario.site, str(store.scenario.now.date())
    request = build_valid_requests(store.scenario)["export_report"]
    request.parameters |= {"kind": kind, "siteId": site.id, "startDate": today, "endDate": today}
    request.disclosure = "."
    return await attempt_request(store, caller_name, "export_report", request)


async def attempt_manager_grant(store, caller_name, name):
    request = build_valid_requests(store.scenario)[name]
    request.body["role"] = "manager"
    return await attempt_request(store, caller_name, name, request)


async def attempt_change_of_manager(store, caller_name, name):
    return await attempt_route(store, caller_name, name, member_id=store.scenario.manager.id)


def test_matrix_lists_every_route(app):
    routes = iter_route_contexts(app.routes)

    names = {route.name for route in routes if route.path not in FRAMEWORK_PATHS}

    assert names == ROUTE_MATRIX.keys()


def test_matrix_lists_every_operation():
    assert OPERATION_TYPES.keys() == OPERATION_MATRIX.keys()


@pytest.mark.parametrize("name", ROUTE_MATRIX)
async def test_route_allows_exactly_its_callers(scenario_store, name):
    assert await find_allowed_callers(scenario_store, attempt_route, name) == ROUTE_MATRIX[name]


@pytest.mark.parametrize("tag", OPERATION_MATRIX)
async def test_operation_allows_exactly_its_callers(scenario_store, tag):
    callers = await find_allowed_callers(scenario_store, attempt_operation, tag)

    assert callers == OPERATION_MATRIX[tag]


async def test_thumbnail_allows_the_same_callers_as_its_photo(scenario_store):
    callers = await find_allowed_callers(
        scenario_store, attempt_route, "download_photo", size="thumbnail"
    )

    assert callers == ROUTE_MATRIX["download_photo"]


@pytest.mark.parametrize("kind", ["summary_pdf", "timesheet_csv", "evidence_pdf"])
async def test_export_of_one_site_allows_exactly_its_callers(scenario_store, kind):
    callers = await find_allowed_callers(scenario_store, attempt_site_export, kind)

    assert callers == ROUTE_MATRIX["export_report"]


@pytest.mark.parametrize("name", ["create_invites", "update_member"])
async def test_only_the_owner_makes_a_manager(scenario_store, name):
    assert await find_allowed_callers(scenario_store, attempt_manager_grant, name) == {"owner"}


@pytest.mark.parametrize("name", ["update_member", "deactivate_member"])
async def test_only_the_owner_removes_a_manager(scenario_store, name):
    assert await find_allowed_callers(scenario_store, attempt_change_of_manager, name) == {"owner"}


@pytest.mark.parametrize("caller_name", ["owner", "manager", "supervisor"])
async def test_reviewer_cannot_review_their_own_submission(scenario_store, caller_name):
    await scenario_store.create_scenario(worker_name=caller_name)

    assert not await attempt_operation(scenario_store, caller_name, "submission.update")


@pytest.mark.parametrize("tag", RECORDED_WORK_TAGS)
async def test_deactivated_member_cannot_record_new_work_of_their_own(scenario_store, tag):
    await scenario_store.create_scenario(worker_name="deactivated")

    assert not await attempt_operation(scenario_store, "deactivated", tag)


@pytest.mark.parametrize("name", ["upload_photo", "download_photo"])
async def test_deactivated_member_cannot_transfer_a_new_photo_of_their_own(scenario_store, name):
    await scenario_store.create_scenario(worker_name="deactivated")

    assert not await attempt_route(scenario_store, "deactivated", name)
