import asyncio
from datetime import timedelta

import pytest

from siteattest.schedules.jobs import expand_due_series, list_due_company_ids
from tests.schedules.builders import (
    MONDAY_NOON,
    build_date,
    build_instant,
    build_series_edit,
    build_shift_series_item,
    build_task_series_item,
)
from tests.support.phone import build_item


async def test_daily_series_covers_today_and_seven_days_ahead(schedule):
    await schedule.create_task_series()

    assert list(await schedule.load_tasks()) == [8, 9, 10, 11, 12, 13, 14, 15]


async def test_weekly_series_covers_only_its_weekdays(schedule):
    await schedule.create_task_series(weekdays=[5, 1])

    assert list(await schedule.load_tasks()) == [8, 12, 15]


async def test_series_has_no_occurrence_before_its_start_date(schedule):
    await schedule.create_task_series(startsOn=build_date(14))

    assert list(await schedule.load_tasks()) == [14, 15]


async def test_series_that_arrives_late_creates_no_overdue_task(schedule):
    await schedule.create_task_series(startsOn=build_date(1), dueTime="09:00")

    assert min(await schedule.load_tasks()) == 9


async def test_a4_daily_task_keeps_its_local_time_across_dst(schedule):
    await schedule.create_task_series(dueTime="22:00")

    tasks = await schedule.load_tasks()
    assert (tasks[13].due_at, tasks[14].due_at) == (build_instant(14, 3), build_instant(15, 2))


async def test_night_shift_ends_on_the_next_day(schedule):
    await schedule.create_shift_series(startTime="22:00", endTime="06:00")

    shift = (await schedule.load_shifts())[8]
    assert shift.get_period() == (build_instant(9, 3), build_instant(9, 11))


async def test_series_created_after_midnight_includes_the_running_shift(schedule, clock):
    clock.move_to(build_instant(9, 6))

    await schedule.create_shift_series(startsOn=build_date(8))

    assert min(await schedule.load_shifts()) == 8


async def test_push_response_holds_the_new_occurrences(schedule, team):
    response = await team.manager.push(build_task_series_item(team, weekdays=[2]))

    assert [row["occurrenceDate"] for row in response["changes"]["tasks"]] == ["2027-03-09"]


async def test_job_adds_the_next_day_once_when_runs_overlap(schedule, resources, clock):
    await schedule.create_task_series()
    clock.shift(timedelta(days=1))

    await asyncio.gather(expand_due_series(resources), expand_due_series(resources))

    assert list(await schedule.load_tasks()) == list(range(8, 17))


async def test_job_skips_a_company_until_its_sites_midnight(schedule, resources, clock, team):
    await schedule.create_task_series()

    clock.move_to(build_instant(9, 4, 59))

    assert team.company.id not in await list_due_company_ids(resources)


async def test_job_catches_up_after_an_outage_without_overdue_tasks(schedule, resources, clock):
    await schedule.create_task_series()
    clock.shift(timedelta(days=12))

    await expand_due_series(resources)

    assert [day for day in await schedule.load_tasks() if day > 15] == list(range(20, 28))


async def test_job_does_not_expand_for_an_expired_company(
    schedule, resources, clock, factory, team
):
    await schedule.create_task_series()
    await factory.update(team.company, expires_at=MONDAY_NOON)
    clock.shift(timedelta(days=1))

    await expand_due_series(resources)

    assert max(await schedule.load_tasks()) == 15


async def test_deleted_occurrence_is_not_created_again(schedule):
    series = await schedule.create_task_series()
    await schedule.apply(build_item("task", "delete", (await schedule.load_tasks())[10].id))

    await schedule.apply(build_series_edit(series, 8, dueTime="23:00"))

    assert 10 not in await schedule.load_tasks()


@pytest.mark.parametrize("role", ["supervisor", "staff"])
async def test_create_series_is_forbidden_below_manager(schedule, team, role):
    assert await getattr(team, role).push_outcomes(build_task_series_item(team)) == ["forbidden"]


async def test_create_series_for_a_member_without_the_site_is_refused(schedule, team):
    item = build_task_series_item(team, siteId=team.other_site.id)

    assert await team.owner.push_outcomes(item) == ["assignee_unavailable"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"weekdays": []},
        {"weekdays": [0]},
        {"startTime": "22:00+02:00"},
        {"endTime": "22:00"},
        {"startsOn": "9999-12-31"},
    ],
)
async def test_create_series_with_an_invalid_rule_is_refused(schedule, team, overrides):
    item = build_shift_series_item(team, **overrides)

    assert await team.manager.push_outcomes(item) == ["invalid_input"]


async def test_staff_receive_only_their_own_series(schedule, team, colleague):
    own_series = await schedule.create_task_series()
    await schedule.create_task_series(memberId=colleague.id)

    assert list(await team.staff.pull_rows("taskSeries")) == [own_series["entityId"]]


async def test_one_off_task_becomes_the_first_occurrence(schedule, factory, team):
    task = await factory.create_task(team)

    await schedule.create_task_series(firstOccurrenceId=task.id)

    assert (await schedule.load_tasks())[8].id == task.id


async def test_occurrence_cannot_start_a_second_series(schedule, team):
    await schedule.create_task_series()
    item = build_task_series_item(team, firstOccurrenceId=(await schedule.load_tasks())[8].id)

    assert await team.manager.push_outcomes(item) == ["already_repeating"]


async def test_task_at_another_site_cannot_start_a_series(schedule, factory, team):
    task = await factory.create_task(team, site_id=team.other_site.id)
    item = build_task_series_item(team, firstOccurrenceId=task.id)

    assert await team.manager.push_outcomes(item) == ["not_found"]
