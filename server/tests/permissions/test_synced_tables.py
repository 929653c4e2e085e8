import pytest
from sqlalchemy import update

from siteattest.sync.registry import TABLES
from siteattest.sync.write import open_company_write
from tests.permissions.attempts import get_caller
from tests.permissions.matrix import CALLER_NAMES, TABLE_MATRIX
from tests.support.valid_requests import Request, send_request


@pytest.fixture
async def scenario(scenario_store):
    return await scenario_store.create_scenario()


def get_target_ids(scenario):
    rows = {
        "companies": scenario.company,
        "members": scenario.staff,
        "announcements": scenario.announcement,
        "announcementReads": scenario.announcement_read,
        "sites": scenario.site,
        "tasks": scenario.task,
        "submissions": scenario.submission,
        "taskSeries": scenario.task_series,
        "shiftSeries": scenario.shift_series,
        "shifts": scenario.shift,
        "checkIns": scenario.check_in,
        "shiftAlerts": scenario.shift_alert,
    }
    return {name: str(row.id) for name, row in rows.items()}


async def pull_pages(http, scenario, previous_pages=None):
    """Return each caller's response body. A refusal has neither cursor nor changes."""
    pages = {}
    for name in CALLER_NAMES:
        since = previous_pages[name].get("cursor", "") if previous_pages else ""
        caller, request = get_caller(scenario, name), Request({"since": since})
        pages[name] = (await send_request(http, caller, "pull_changes", request)).json()
    return pages


def find_readers(scenario, pages):
    return {
        table_name: {
            caller_name
            for caller_name, page in pages.items()
            if any(row["id"] == row_id for row in page.get("changes", {}).get(table_name, []))
        }
        for table_name, row_id in get_target_ids(scenario).items()
    }


async def advance_revisions(resources, scenario):
    """Mark every target as changed, and give the other company a delta to pull too."""
    async with open_company_write(resources, scenario.company.id) as write:
        for table in TABLES:
            is_target = table.model.id == get_target_ids(scenario)[table.name]
            statement = update(table.model).where(is_target).values(revision=write.revision)
            await write.session.execute(statement)
    await scenario.factory.update(scenario.other_company, name="Renamed")


def test_matrix_lists_every_synced_table():
    assert {table.name for table in TABLES} == TABLE_MATRIX.keys()


async def test_snapshot_holds_each_row_for_exactly_its_readers(http, scenario):
    snapshots = await pull_pages(http, scenario)

    assert find_readers(scenario, snapshots) == TABLE_MATRIX


async def test_delta_holds_each_row_for_exactly_its_readers(http, resources, scenario):
    snapshots = await pull_pages(http, scenario)
    await advance_revisions(resources, scenario)

    deltas = await pull_pages(http, scenario, snapshots)

    assert not deltas["owner"]["startsSnapshot"]
    assert find_readers(scenario, deltas) == TABLE_MATRIX
