import asyncio
import os
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import create_async_engine

from siteattest.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[2]


async def execute_admin_statement(settings, statement):
    url = settings.asyncpg_url.set(database="postgres")
    engine = create_async_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    async with engine.connect() as connection:
        await connection.execute(text(statement))


async def migrate_database(settings, revision="head"):
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})
    await asyncio.to_thread(command.upgrade, config, revision)


@asynccontextmanager
async def open_temporary_database(photo_directory, revision="head"):
    """Yield the settings of a new database that is migrated to `revision`."""
    name = f"siteattest_test_{uuid4().hex[:12]}"
    base_url = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432"))
    settings = Settings(
        environment="development",
        database_url=base_url.set(database=name).render_as_string(hide_password=False),
        database_pool_size=5,
        redis_prefix=name,
        photo_directory=photo_directory,
        smtp_security="none",
    )
    await execute_admin_statement(settings, f"CREATE DATABASE {name}")
    try:
        await migrate_database(settings, revision)
        yield settings
    finally:
        await execute_admin_statement(settings, f"DROP DATABASE {name} WITH (FORCE)")
