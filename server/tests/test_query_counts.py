"""No route's query count grows with the rows that it reads or the items that it is sent."""

from uuid import uuid4

import httpx
import pytest

from benchmarks.dataset import CompanySize, generate_company, load_team
from benchmarks.photos import store_site_photos
from benchmarks.routes.registry import SCENARIOS, list_missing_scenarios
from benchmarks.routes.scenario import Fixture
from tests.factories import Factory
from tests.support.phone import build_jpeg
from tests.support.queries import record_statements

# The history must span the whole previous month, which the reports cover.
DAY_COUNT = 63


async def generate_fixture(factory, staff_count):
    name = uuid4().hex
    size = CompanySize(staff_count, site_count=max(staff_count // 2, 2), day_count=DAY_COUNT)
    async with factory.resources.create_session.begin() as session:
        await generate_company(session, name, size)
    team = await load_team(factory, name)
    await store_site_photos(factory, team.site, build_jpeg())
    return Fixture(factory, team, item_count=staff_count)


@pytest.fixture(scope="module")
async def factory(app):
    transport = httpx.ASGITransport(app, client=(uuid4().hex, 0))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as http:
        yield Factory(app.state.resources, http)


@pytest.fixture(scope="module")
async def few_rows(factory):
    return await generate_fixture(factory, staff_count=2)


@pytest.fixture(scope="module")
async def many_rows(factory):
    return await generate_fixture(factory, staff_count=12)


async def list_scenario_statements(scenario, fixture):
    send_request = await scenario(fixture)
    with record_statements(fixture.factory.resources) as statements:
        (await send_request()).raise_for_status()
    return statements


def test_every_route_and_operation_has_a_scenario():
    assert list_missing_scenarios() == []


@pytest.mark.parametrize("name", SCENARIOS)
async def test_query_count_does_not_grow_with_row_count(name, few_rows, many_rows):
    few_row_statements = await list_scenario_statements(SCENARIOS[name], few_rows)
    many_row_statements = await list_scenario_statements(SCENARIOS[name], many_rows)

    assert len(many_row_statements) <= len(few_row_statements), "\n".join(many_row_statements)
