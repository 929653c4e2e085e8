"""Tests share one migrated database per process; each test creates its own companies."""

import asyncio
from contextlib import aclosing
from uuid import uuid4

import httpx
import pytest
import uvicorn

from siteattest.app import create_app
from tests.factories import Factory
from tests.support.database import open_temporary_database
from tests.support.scenario_store import ScenarioStore


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with open_temporary_database(tmp_path_factory.mktemp("photos")) as settings:
        yield settings


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with aclosing(app.state.resources):
        yield app


@pytest.fixture(scope="module")
async def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, port=0, lifespan="off", log_level="warning"))
    serving = asyncio.create_task(server.serve())
    while not server.started:  # noqa: ASYNC110 (uvicorn exposes only this flag)
        await asyncio.sleep(0.01)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    await serving


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
async def http(app):
    """A client without credentials, at an address of its own so that rate limits are per test."""
    transport = httpx.ASGITransport(app, client=(uuid4().hex, 0))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


@pytest.fixture
def factory(resources, http):
    return Factory(resources, http)


@pytest.fixture
async def team(factory):
    return await factory.create_team()


@pytest.fixture
async def other_team(factory):
    return await factory.create_team()


@pytest.fixture
async def scenario_store(factory):
    store = ScenarioStore(factory)
    yield store
    await store.delete_companies()


@pytest.fixture
def events(resources, monkeypatch):
    """Records each realtime event as (name, session ids of its recipients)."""
    recorded_events = []

    async def record_event(name, _payload, to):
        recorded_events.append((name, {room.rsplit(":", 1)[1] for room in to}))

    monkeypatch.setattr(resources.socket_server, "emit", record_event)
    return recorded_events
