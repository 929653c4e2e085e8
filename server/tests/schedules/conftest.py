import pytest
import time_machine

from tests.schedules.builders import MONDAY_NOON, Schedule


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(MONDAY_NOON) as traveller:
        yield traveller


@pytest.fixture
async def schedule(clock, factory, team):
    await factory.update(team.company, expires_at=MONDAY_NOON.replace(year=2030))
    return Schedule(factory, team)


@pytest.fixture
async def colleague(factory, team):
    """A second cleaner at the team's site."""
    return await factory.create_member(team.company, "staff", [team.site])
