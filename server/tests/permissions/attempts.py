"""Makes one request as one caller, and decides whether it was allowed."""

import re

from tests.permissions.matrix import CALLER_NAMES
from tests.support.valid_operations import build_valid_items
from tests.support.valid_requests import build_push_request, build_valid_requests, send_request

# Any other code means that the request was invalid, and so proves nothing about access.
ACCESS_ERROR_CODES = {
    "unauthenticated",
    "forbidden",
    "not_found",
    "member_deactivated",
    "owner_required",
    "self_review",
}


def get_caller(scenario, caller_name):
    return None if caller_name == "anonymous" else getattr(scenario, caller_name)


def find_error(response):
    if response.is_error:
        return response.json()
    return response.json()["results"][0]["error"] if response.url.path == "/sync/push" else None


async def attempt_request(store, caller_name, name, request):
    """Return whether the request disclosed or changed the data of the scenario's company."""
    caller = get_caller(store.scenario, caller_name)
    response = await send_request(store.factory.http, caller, name, request)
    changed_rows = await store.load_changed_rows()
    if error := find_error(response):
        assert error["code"] in ACCESS_ERROR_CODES, f"{caller_name}: {error}"
        assert changed_rows == set()
        return False
    if request.disclosure:
        return re.search(str(request.disclosure), response.text) is not None
    return bool(changed_rows)


async def attempt_route(store, caller_name, name, **parameters):
    request = build_valid_requests(store.scenario)[name]
    request.parameters |= parameters
    return await attempt_request(store, caller_name, name, request)


async def attempt_operation(store, caller_name, tag):
    request = build_push_request(store.scenario, build_valid_items(store.scenario)[tag])
    return await attempt_request(store, caller_name, "push_items", request)


async def find_allowed_callers(store, attempt, name, **options):
    allowed_names = set()
    for caller_name in CALLER_NAMES:
        await store.get_unchanged_scenario()
        if await attempt(store, caller_name, name, **options):
            allowed_names.add(caller_name)
    return allowed_names
