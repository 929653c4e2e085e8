import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

import siteattest.models  # noqa: F401
from siteattest.database import Base
from siteattest.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: Settings) -> None:
    engine = create_async_engine(settings.asyncpg_url, poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


# A caller inside Python passes its settings as a config attribute.
asyncio.run(migrate_database(context.config.attributes.get("settings") or Settings()))
