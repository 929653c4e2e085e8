"""The connections that one API process or background job shares."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated, Any
from uuid import UUID
from weakref import WeakValueDictionary

import socketio
from fastapi import Depends, Request
from sqlalchemy import event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from siteattest.auth.actor import ActorLoader
from siteattest.settings import Settings

SESSION_SETTINGS = {
    "timezone": "UTC",
    # Compiling a plan or starting parallel workers takes longer than our queries do.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default of 4 models a spinning disk, and prefers table scans to index lookups.
    "random_page_cost": "1.1",
}
# Shorter than the app's request timeout, so that the phone receives the refusal.
POOL_TIMEOUT_SECONDS = 20
# One write holds the company's lock, and the next waits for it.
MAX_WRITE_CONNECTIONS_PER_COMPANY = 2


def require_open_connection(connection_record: ConnectionPoolEntry, **_context: object) -> None:
    """Makes the pool replace a connection that PostgreSQL has closed, as at a restart."""
    driver_connection: Any = connection_record.driver_connection
    if driver_connection.is_closed():
        raise DisconnectionError("The pooled connection is closed")


class Resources:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_async_engine(
            settings.asyncpg_url,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            # The most recently used connection has the statements prepared already.
            pool_use_lifo=True,
            hide_parameters=True,
            connect_args={"server_settings": SESSION_SETTINGS},
        )
        event.listen(self.engine.sync_engine, "checkout", require_open_connection, named=True)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.actor_loader = ActorLoader(self.engine)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.socket_manager = socketio.AsyncRedisManager(
            settings.redis_url, channel=f"{settings.redis_prefix}:socketio"
        )
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self.socket_manager,
            transports=["websocket"],
            # Connections authenticate with a token, not a cookie, so the origin grants nothing.
            cors_allowed_origins="*",
        )
        self._write_semaphores = WeakValueDictionary[UUID, asyncio.Semaphore]()

    def get_write_semaphore(self, company_id: UUID) -> asyncio.Semaphore:
        """Keeps the writes that wait for one company's lock from taking the whole pool."""
        semaphore = asyncio.Semaphore(MAX_WRITE_CONNECTIONS_PER_COMPANY)
        return self._write_semaphores.setdefault(company_id, semaphore)

    async def aclose(self) -> None:
        await self.engine.dispose()
        if self.socket_manager.redis is not None:
            await self.socket_manager.redis.aclose()


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


CurrentResources = Annotated[Resources, Depends(get_resources)]


async def open_transaction(resources: CurrentResources) -> AsyncIterator[AsyncSession]:
    async with resources.create_session.begin() as session:
        yield session


# The function scope commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
