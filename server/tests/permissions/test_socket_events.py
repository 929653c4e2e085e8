from typing import get_args

import pytest
import socketio

from siteattest.realtime.events import EventName
from tests.attendance.builders import build_check_in_item
from tests.permissions.attempts import (
    attempt_operation,
    attempt_route,
    find_allowed_callers,
    get_caller,
)
from tests.permissions.matrix import CALLER_NAMES, EVENT_MATRIX


def check_in_without_location(store):
    return store.scenario.staff.push(build_check_in_item(store.scenario.site, fix=None))


TRIGGERS = {
    "submission:new": lambda store: attempt_route(store, "staff", "upload_photo"),
    "submission:reviewed": lambda store: attempt_operation(store, "owner", "submission.update"),
    "sync:changed": lambda store: attempt_operation(store, "owner", "task.update"),
    "checkin:flag": check_in_without_location,
    "announcement:new": lambda store: attempt_operation(store, "owner", "announcement.create"),
}


async def attempt_connection(store, caller_name, server_url):
    caller = get_caller(store.scenario, caller_name)
    auth = {"token": caller.access_token} if caller else None
    async with socketio.AsyncSimpleClient() as client:
        try:
            await client.connect(server_url, auth=auth, transports=["websocket"])
        except socketio.exceptions.ConnectionError:
            return False
    return True


def test_matrix_lists_every_event():
    assert {"connect", *get_args(EventName)} == EVENT_MATRIX.keys()


async def test_socket_accepts_exactly_its_callers(scenario_store, server_url):
    callers = await find_allowed_callers(scenario_store, attempt_connection, server_url)

    assert callers == EVENT_MATRIX["connect"]


@pytest.mark.parametrize("name", get_args(EventName))
async def test_event_reaches_exactly_its_recipients(scenario_store, events, name):
    scenario = await scenario_store.create_scenario()
    callers = {caller_name: get_caller(scenario, caller_name) for caller_name in CALLER_NAMES}

    await TRIGGERS[name](scenario_store)

    expected_ids = {str(callers[caller_name].session_id) for caller_name in EVENT_MATRIX[name]}
    assert dict(events)[name] == expected_ids
