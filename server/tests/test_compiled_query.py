import asyncio
from contextlib import aclosing

import pytest
from sqlalchemy import Float, Text, bindparam, func, select, update

from siteattest.companies.models import Company
from siteattest.compiled_query import CompiledQuery, open_driver_connection
from siteattest.resources import Resources
from siteattest.sync.write import open_company_write

PROCESS_ID_QUERY = CompiledQuery(select(func.pg_backend_pid()))


@pytest.fixture
async def engine(settings):
    """Its pool has one connection, so each query reuses the previous one's."""
    async with aclosing(
        Resources(settings.model_copy(update={"database_pool_size": 1}))
    ) as resources:
        yield resources.engine


async def fetch_value(engine, query, **parameters):
    async with open_driver_connection(engine) as connection:
        [[value]] = await query.fetch_rows(connection, parameters)
    return value


async def test_parameters_and_literals_keep_their_positions(engine):
    first, second = bindparam("first", type_=Text), bindparam("second", type_=Text)
    query = CompiledQuery(select(func.concat(second, "-", first, second)))

    assert await fetch_value(engine, query, first="'a'", second="$1") == "$1-'a'$1"


async def test_query_is_rolled_back_with_its_write(resources, factory, team):
    query = CompiledQuery(update(Company).where(Company.id == team.company.id).values(name="New"))

    async with open_company_write(resources, team.company.id) as write:
        await write.execute(query, {})
        await write.session.rollback()

    assert (await factory.load(Company, team.company.id)).name == team.company.name


async def test_connection_is_usable_after_a_cancelled_query(engine):
    process_id = await fetch_value(engine, PROCESS_ID_QUERY)
    sleep_query = CompiledQuery(select(func.pg_sleep(bindparam("seconds", type_=Float))))

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(fetch_value(engine, sleep_query, seconds=60), 0.05)

    assert await fetch_value(engine, PROCESS_ID_QUERY) == process_id


async def test_connection_that_postgresql_closed_is_replaced(resources, engine):
    process_id = await fetch_value(engine, PROCESS_ID_QUERY)
    timeout_ms = 5000

    async with resources.engine.connect() as connection:
        await connection.execute(select(func.pg_terminate_backend(process_id, timeout_ms)))

    assert await fetch_value(engine, PROCESS_ID_QUERY) != process_id
