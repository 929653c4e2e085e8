from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from siteattest.clock import get_now
from siteattest.submissions.models import Submission
from siteattest.sync.bulk_insert import build_row
from siteattest.sync.write import open_company_write


@pytest.fixture
async def values(factory, team):
    task = await factory.create_task(team)
    return {
        "id": uuid4(),
        "company_id": team.company.id,
        "task_id": task.id,
        "site_id": team.site.id,
        "member_id": team.staff.id,
        "task_title": task.title,
        "task_due_at": task.due_at,
        "note": 'Baño\t"2"\n\\N 🧹',
        "captured_at": datetime.fromisoformat("2027-01-10T03:00:00+23:59"),
        "received_at": get_now(),
        "clock_error": timedelta(microseconds=-1),
        "photos": [{"id": str(uuid4()), "width": 60}],
    }


def test_built_row_equals_a_constructed_one(values):
    assert asdict(build_row(Submission, **values)) == asdict(Submission(**values))


async def test_inserted_row_keeps_its_values_and_defaults(resources, factory, team, values):
    row = build_row(Submission, **values)

    async with open_company_write(resources, team.company.id) as write:
        await write.insert_rows(Submission, [row])

    assert asdict(await factory.load(Submission, row.id)) == asdict(row)


async def test_inserted_row_is_rolled_back_with_its_write(resources, factory, team, values):
    async with open_company_write(resources, team.company.id) as write:
        await write.insert_rows(Submission, [build_row(Submission, **values)])
        await write.session.rollback()

    assert await factory.load(Submission, values["id"]) is None
