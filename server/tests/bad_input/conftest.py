import pytest

from tests.support.scenario_store import ScenarioStore


@pytest.fixture
async def foreign_store(factory):
    """Holds another company, whose ids the requests borrow."""
    store = ScenarioStore(factory)
    await store.create_scenario()
    yield store
    await store.delete_companies()
