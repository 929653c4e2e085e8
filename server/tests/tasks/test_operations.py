from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from siteattest.clock import get_now
from siteattest.tasks.models import Task
from tests.support.phone import build_item, build_submission_item, build_task_item


def build_edit(task, updated_at=None, **changes):
    return build_item("task", "update", task.id, changes, updated_at)


@pytest.mark.parametrize("role", ["supervisor", "staff"])
async def test_create_task_is_forbidden_below_manager(team, role):
    assert await getattr(team, role).push_outcomes(build_task_item(team)) == ["forbidden"]


async def test_create_task_at_another_site_is_refused(team):
    item = build_task_item(team, siteId=team.other_site.id)

    assert await team.manager.push_outcomes(item) == ["not_found"]


async def test_create_task_for_a_member_without_the_site_is_refused(team):
    item = build_task_item(team, siteId=team.other_site.id)

    assert await team.owner.push_outcomes(item) == ["assignee_unavailable"]


async def test_later_edit_of_a_field_wins_over_one_that_arrives_after_it(factory, team):
    task = await factory.create_task(team)
    await team.owner.push(build_edit(task, title="Later"))

    await team.manager.push(build_edit(task, get_now() - timedelta(hours=1), title="Earlier"))

    assert (await factory.load(Task, task.id)).title == "Later"


async def test_edits_of_different_fields_both_stand(factory, team):
    task = await factory.create_task(team)
    await team.owner.push(build_edit(task, title="Lobby"))

    await team.manager.push(build_edit(task, get_now() - timedelta(hours=1), photosRequired=4))

    stored_task = await factory.load(Task, task.id)
    assert (stored_task.title, stored_task.photos_required) == ("Lobby", 4)


async def test_edit_from_a_fast_clock_does_not_outrank_later_edits(factory, team):
    task = await factory.create_task(team)
    await team.owner.push(build_edit(task, get_now() + timedelta(days=2), title="Fast clock"))

    await team.manager.push(build_edit(task, title="Later"))

    assert (await factory.load(Task, task.id)).title == "Later"


async def test_edit_of_a_deleted_task_is_refused(factory, team):
    task = await factory.create_task(team, deleted=True)

    assert await team.manager.push_outcomes(build_edit(task, title="Lobby")) == ["task_deleted"]


async def test_reassigned_task_leaves_the_former_assignees_phone(factory, team):
    task = await factory.create_task(team)
    await team.staff.pull_page()

    await team.manager.push(build_edit(task, assigneeId=team.supervisor.id))

    page = await team.staff.pull_page()
    assert page["startsSnapshot"]
    assert "tasks" not in page["changes"]


async def test_manager_whose_offline_self_assignment_loses_can_submit(factory, team):
    task = await factory.create_task(team)
    await team.owner.push(build_edit(task, assigneeId=team.supervisor.id))
    self_assignment = build_edit(task, get_now() - timedelta(hours=1), assigneeId=team.manager.id)

    outcomes = await team.manager.push_outcomes(self_assignment, build_submission_item(task))

    assert outcomes == ["applied", "applied"]


async def test_database_refuses_a_task_at_another_companys_site(factory, team, other_team):
    with pytest.raises(IntegrityError, match="fk_tasks_site_id"):
        await factory.create_task(team, site_id=other_team.site.id)
