from datetime import timedelta

import pytest

from siteattest.schedules.models import Shift
from siteattest.tasks.models import Task
from tests.schedules.builders import MONDAY_NOON, build_instant, build_shift_item
from tests.support.phone import build_item


def build_cover(shift, phone, updated_at=None):
    return build_item("shiftCover", "update", shift.id, {"memberId": phone.id}, updated_at)


async def test_staff_receive_only_their_own_shifts(schedule, team, colleague):
    shift = await schedule.create_shift()
    await schedule.create_shift(memberId=colleague.id)

    assert list(await team.staff.pull_rows("shifts")) == [str(shift.id)]


@pytest.mark.parametrize("ends_at", [build_instant(9, 3), build_instant(10, 5)])
async def test_create_shift_with_an_invalid_duration_is_refused(schedule, team, ends_at):
    item = build_shift_item(team, startsAt=build_instant(9, 3), endsAt=ends_at)

    assert await team.manager.push_outcomes(item) == ["invalid_input"]


async def test_update_shift_changes_its_period(schedule, factory):
    shift = await schedule.create_shift()
    period = {"startsAt": build_instant(9, 12), "endsAt": build_instant(9, 16)}

    await schedule.apply(build_item("shift", "update", shift.id, {"period": period}))

    assert (await factory.load(Shift, shift.id)).get_period() == tuple(period.values())


async def test_cover_gives_the_shift_its_tasks_and_its_site(schedule, factory, team):
    shift = await schedule.create_shift()
    task = await factory.create_task(team, due_at=shift.ends_at)
    newcomer = await factory.create_member(team.company, "staff")

    await team.manager.push(build_cover(shift, newcomer))

    changes = (await newcomer.pull_page())["changes"]
    row_ids = [row["id"] for name in ("shifts", "tasks", "sites") for row in changes[name]]
    assert row_ids == [str(shift.id), str(task.id), str(team.site.id)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"due_at": build_instant(9, 12)},
        {"due_at": build_instant(9, 5), "status": "submitted"},
    ],
)
async def test_cover_leaves_later_and_submitted_tasks(
    schedule, factory, team, colleague, overrides
):
    shift = await schedule.create_shift()
    task = await factory.create_task(team, **overrides)

    await schedule.apply(build_cover(shift, colleague))

    assert (await factory.load(Task, task.id)).assignee_id == team.staff.id


async def test_covered_shift_leaves_the_absent_members_phone(schedule, team, colleague):
    shift = await schedule.create_shift()
    await team.staff.pull_page()

    await schedule.apply(build_cover(shift, colleague))

    page = await team.staff.pull_page()
    assert page["startsSnapshot"]
    assert "shifts" not in page["changes"]


async def test_outdated_cover_moves_no_task(schedule, factory, team, colleague):
    shift = await schedule.create_shift()
    await schedule.apply(build_cover(shift, colleague))
    task = await factory.create_task(team, due_at=shift.ends_at, assignee_id=colleague.id)

    await schedule.apply(build_cover(shift, team.supervisor, MONDAY_NOON - timedelta(hours=1)))

    assert (await factory.load(Task, task.id)).assignee_id == colleague.id


async def test_cover_is_forbidden_below_manager(schedule, team, colleague):
    shift = await schedule.create_shift()

    assert await team.supervisor.push_outcomes(build_cover(shift, colleague)) == ["forbidden"]


async def test_manager_cannot_grant_a_site_to_another_manager(schedule, factory, team):
    shift = await schedule.create_shift()
    other_manager = await factory.create_member(team.company, "manager", [team.other_site])

    assert await team.manager.push_outcomes(build_cover(shift, other_manager)) == ["forbidden"]


async def test_cover_by_a_deactivated_member_is_refused(schedule, factory, team, colleague):
    shift = await schedule.create_shift()
    await factory.update(colleague.member, active=False)

    outcomes = await team.manager.push_outcomes(build_cover(shift, colleague))

    assert outcomes == ["assignee_unavailable"]


async def test_cover_of_a_deleted_shift_is_refused(schedule, team, colleague):
    shift = await schedule.create_shift()
    await schedule.apply(build_item("shift", "delete", shift.id))

    assert await team.manager.push_outcomes(build_cover(shift, colleague)) == ["shift_deleted"]


async def test_list_shifts_returns_the_ranges_shifts_in_scope(schedule, team):
    shift = await schedule.create_shift()
    await schedule.create_shift(siteId=team.other_site.id, memberId=team.owner.id)
    await schedule.create_shift(startsAt=build_instant(20, 3), endsAt=build_instant(20, 4))

    response = await team.manager.get("/shifts", start=MONDAY_NOON, end=build_instant(15, 0))

    assert [row["id"] for row in response.json()["changes"]["shifts"]] == [str(shift.id)]


async def test_list_shifts_returns_422_for_a_range_over_the_limit(schedule, team):
    response = await team.manager.get("/shifts", start=MONDAY_NOON, end=build_instant(20, 0))

    assert response.status_code == 422
