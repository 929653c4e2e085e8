"""Tests share one migrated database per process; each test creates its own companies."""

import asyncio
import os
from contextlib import aclosing
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import create_async_engine

from siteattest.app import create_app
from siteattest.settings import Settings
from tests.factories import Factory

SERVER_DIRECTORY = Path(__file__).parent.parent


async def execute_admin_statement(settings, statement):
    url = settings.asyncpg_url.set(database="postgres")
    engine = create_async_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        await connection.execute(text(statement))


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    name = f"siteattest_test_{uuid4().hex[:12]}"
    base_url = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432"))
    settings = Settings(
        environment="development",
        database_url=base_url.set(database=name).render_as_string(hide_password=False),
        database_pool_size=5,
        redis_prefix=name,
        photo_directory=tmp_path_factory.mktemp("photos"),
        smtp_security="none",
    )
    await execute_admin_statement(settings, f"CREATE DATABASE {name}")
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})
    await asyncio.to_thread(command.upgrade, config, "head")
    yield settings
    await execute_admin_statement(settings, f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with aclosing(app.state.resources):
        yield app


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
def events(resources, monkeypatch):
    """Records each realtime event as (name, session ids of its recipients)."""
    recorded_events = []

    async def record_event(name, _payload, to):
        recorded_events.append((name, {room.rsplit(":", 1)[1] for room in to}))

    monkeypatch.setattr(resources.socket_server, "emit", record_event)
    return recorded_events
