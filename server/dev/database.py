"""Checks the services, then creates, migrates and seeds the database: `python -m dev.database`."""

import asyncio
import sys

import click
from alembic import command
from alembic.config import Config
from asyncpg import PostgresError
from redis import Redis, RedisError
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import create_async_engine

from dev.seed.demo_company import seed_demo_company
from siteattest.jobs import run_with_resources
from siteattest.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5


def exit_with_service_error(service: str, setting: str, url: str, error: BaseException) -> None:
    reason = " ".join(str(error).split()) or type(error).__name__
    address = make_url(url).render_as_string(hide_password=True)
    sys.exit(f"Cannot use {service} at {address}. Start it or set {setting}. ({reason})")


def check_redis(settings: Settings) -> None:
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except RedisError as error:
        exit_with_service_error("Redis", "REDIS_URL", settings.redis_url, error)


async def create_database(settings: Settings, should_reset: bool) -> None:
    engine = create_async_engine(
        settings.asyncpg_url.set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
    )
    name = settings.asyncpg_url.database or ""
    quoted_name = engine.dialect.identifier_preparer.quote(name)
    async with engine.connect() as connection:
        if should_reset:
            await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@click.command()
@click.option("--reset", "should_reset", is_flag=True, help="Drop the database first.")
@click.option("--seed", "should_seed", is_flag=True, help="Add the demo if there is no company.")
def prepare_database(should_reset: bool, should_seed: bool) -> None:
    settings = Settings()
    check_redis(settings)
    try:
        asyncio.run(create_database(settings, should_reset))
    except (OSError, DBAPIError, PostgresError) as error:
        cause = getattr(error, "orig", error)
        exit_with_service_error("PostgreSQL", "DATABASE_URL", settings.database_url, cause)
    command.upgrade(Config("alembic.ini"), "head")
    if should_seed:
        run_with_resources(seed_demo_company)


if __name__ == "__main__":
    prepare_database()
