import asyncio
from contextlib import aclosing

import httpx

from siteattest.app import create_app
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
