import asyncio
from datetime import timedelta

import time_machine

from siteattest.clock import get_now
from siteattest.sync.write import open_company_write
from siteattest.tasks.models import Task
from tests.support.phone import build_item


async def test_first_pull_is_a_snapshot_of_the_members_scope(factory, team):
    own_task = await factory.create_task(team)
    await factory.create_task(team, assignee_id=team.supervisor.id)

    page = await team.staff.pull_page()

    assert page["startsSnapshot"]
    assert [task["id"] for task in page["changes"]["tasks"]] == [str(own_task.id)]
    assert [site["id"] for site in page["changes"]["sites"]] == [str(team.site.id)]


async def test_pull_holds_nothing_of_another_company(factory, team, other_team):
    await factory.create_task(other_team)

    changes = (await team.owner.pull_page())["changes"]

    assert "tasks" not in changes
    assert [company["id"] for company in changes["companies"]] == [str(team.company.id)]


async def test_idle_pull_is_empty(team):
    await team.owner.pull_page()

    page = await team.owner.pull_page()

    assert (page["changes"], page["startsSnapshot"]) == ({}, False)


async def test_snapshot_omits_old_finished_tasks(factory, team):
    due_at = get_now() - timedelta(days=30)
    await factory.create_task(team, due_at=due_at, status="approved")
    overdue_task = await factory.create_task(team, due_at=due_at)

    assert list(await team.staff.pull_rows("tasks")) == [str(overdue_task.id)]


async def test_snapshot_holds_an_old_pending_submission_with_its_task(factory, team):
    task = await factory.create_task(team, due_at=get_now() - timedelta(days=30))
    item = await team.staff.submit(task)

    changes = (await team.supervisor.pull_page())["changes"]

    assert [row["id"] for row in changes["submissions"]] == [item["entityId"]]
    assert [row["id"] for row in changes["tasks"]] == [str(task.id)]


async def test_delta_holds_a_deleted_task(factory, team):
    task = await factory.create_task(team)
    await team.staff.pull_page()

    await team.manager.push(build_item("task", "delete", task.id))

    assert (await team.staff.pull_rows("tasks"))[str(task.id)]["deleted"]


async def test_pages_together_hold_every_row_once(factory, team, monkeypatch):
    monkeypatch.setattr("siteattest.sync.pull.PAGE_SIZE", 3)
    tasks = [await factory.create_task(team) for _ in range(7)]

    pages = [await team.owner.pull_page()]
    while pages[-1]["hasMore"]:
        pages.append(await team.owner.pull_page())

    task_ids = [task["id"] for page in pages for task in page["changes"].get("tasks", [])]
    assert task_ids == sorted(str(task.id) for task in tasks)


async def test_row_changed_between_pages_arrives_in_the_next_pull(factory, team, monkeypatch):
    monkeypatch.setattr("siteattest.sync.pull.PAGE_SIZE", 3)
    await team.owner.pull_page()
    await factory.update(team.company, name="Renamed")
    while (await team.owner.pull_page())["hasMore"]:
        pass

    companies = await team.owner.pull_rows("companies")

    assert companies[str(team.company.id)]["name"] == "Renamed"


async def test_next_day_starts_a_snapshot(team):
    await team.staff.pull_page()

    with time_machine.travel(get_now() + timedelta(days=1)):
        assert (await team.staff.pull_page())["startsSnapshot"]


async def test_unreadable_cursor_starts_a_snapshot(team):
    team.staff.cursor = "not a cursor ✗"

    assert (await team.staff.pull_page())["startsSnapshot"]


async def test_s11_moving_a_supervisor_swaps_the_sites_rows(factory, team):
    await factory.create_task(team)
    older_task = await factory.create_task(team, site_id=team.other_site.id)
    await team.supervisor.pull_page()

    await team.owner.push(
        build_item("site", "update", team.site.id, {"removedMemberIds": [team.supervisor.id]}),
        build_item("site", "update", team.other_site.id, {"addedMemberIds": [team.supervisor.id]}),
    )
    page = await team.supervisor.pull_page()

    assert page["startsSnapshot"]
    assert [task["id"] for task in page["changes"]["tasks"]] == [str(older_task.id)]


async def test_s15_pull_between_two_overlapping_writes_misses_neither(factory, resources, team):
    slow_task = await factory.create_task(team)
    await team.owner.pull_page()

    async with open_company_write(resources, team.company.id) as slow_write:
        (await slow_write.session.get_one(Task, slow_task.id)).title = "Edited"
        await slow_write.session.flush()
        later_write = asyncio.create_task(factory.create_task(team))
        await asyncio.wait([later_write], timeout=0.2)
        first_rows = await team.owner.pull_rows("tasks")
    later_task = await later_write
    second_rows = await team.owner.pull_rows("tasks")

    assert {*first_rows, *second_rows} == {str(slow_task.id), str(later_task.id)}
