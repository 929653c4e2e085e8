import asyncio
import threading
import time
from contextlib import aclosing

import httpx
import pytest

from siteattest.app import create_app
from siteattest.auth.passwords import hash_password, password_context, verify_password
from siteattest.sync.write import open_company_write
from tests.support.phone import build_task_item


async def test_writes_that_wait_for_one_company_leave_connections_for_another(
    settings, resources, team, other_team
):
    async def write_nothing():
        async with open_company_write(resources, team.company.id):
            pass

    async with asyncio.TaskGroup() as writes, open_company_write(resources, team.company.id):
        for _ in range(settings.database_pool_size):
            writes.create_task(write_nothing())
        outcomes = await other_team.manager.push_outcomes(build_task_item(other_team))

    assert outcomes == ["applied"]


async def test_request_without_a_free_connection_returns_503(settings, team, monkeypatch):
    monkeypatch.setattr("siteattest.resources.POOL_TIMEOUT_SECONDS", 0.01)
    app = create_app(settings.model_copy(update={"database_pool_size": 1}))
    headers = {"Authorization": f"Bearer {team.staff.access_token}"}

    async with (
        aclosing(app.state.resources) as resources,
        resources.engine.connect(),
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as http,
    ):
        response = await http.get("/sync/pull", headers=headers)

    assert (response.status_code, response.json()["code"]) == (503, "server_unavailable")


class ThreadRecorder:
    """Stands in for a slow function, and records the threads that run it."""

    def __init__(self):
        self.thread_ids = set()

    def __call__(self, *_arguments):
        self.thread_ids.add(threading.get_ident())
        time.sleep(0.02)
        return b""


@pytest.fixture
def recorder():
    return ThreadRecorder()


async def test_concurrent_password_hashes_use_one_thread(recorder, monkeypatch):
    monkeypatch.setattr(password_context, "hash", recorder)
    monkeypatch.setattr(password_context, "verify", recorder)

    await asyncio.gather(hash_password("a"), hash_password("b"), verify_password("c", None))

    assert len(recorder.thread_ids) == 1


async def test_concurrent_photo_downloads_use_at_most_two_threads(
    factory, team, recorder, monkeypatch
):
    item = await team.staff.submit(await factory.create_task(team))
    path = f"/photos/{item['payload']['photos'][0]['id']}"
    monkeypatch.setattr("siteattest.photos.storage.render_jpeg", recorder)

    await asyncio.gather(*(team.supervisor.get(path) for _ in range(20)))

    assert len(recorder.thread_ids) in (1, 2)
