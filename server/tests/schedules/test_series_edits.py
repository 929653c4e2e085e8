from datetime import timedelta

import pytest

from siteattest.schedules.jobs import expand_due_series
from siteattest.tasks.models import Task
from tests.schedules.builders import (
    EVERY_DAY,
    MONDAY_NOON,
    build_instant,
    build_series_edit,
    build_task_series_item,
)
from tests.support.phone import build_item, build_submission_item


def list_days_with_title(tasks, title):
    return [day for day, task in tasks.items() if task.title == title]


async def test_edit_changes_the_selected_and_later_occurrences(schedule):
    series = await schedule.create_task_series()

    await schedule.apply(build_series_edit(series, 13, title="Atrium"))

    assert list_days_with_title(await schedule.load_tasks(), "Atrium") == [13, 14, 15]


async def test_edit_applies_to_occurrences_created_later(schedule, resources, clock):
    series = await schedule.create_task_series()
    await schedule.apply(build_series_edit(series, 13, title="Atrium"))
    clock.shift(timedelta(days=1))

    await expand_due_series(resources)

    assert (await schedule.load_tasks())[16].title == "Atrium"


async def test_edit_of_the_whole_series_keeps_overdue_occurrences(schedule, clock):
    series = await schedule.create_task_series(weekdays=[1, 5])
    clock.shift(timedelta(days=1))

    await schedule.apply(build_series_edit(series, None, title="Atrium"))

    assert list_days_with_title(await schedule.load_tasks(), "Lobby") == [8]


async def test_edit_of_the_time_keeps_occurrence_ids(schedule):
    series = await schedule.create_task_series()
    task_id = (await schedule.load_tasks())[9].id

    await schedule.apply(build_series_edit(series, 8, dueTime="18:30"))

    task = (await schedule.load_tasks())[9]
    assert (task.id, task.due_at) == (task_id, build_instant(9, 23, 30))


async def test_edit_skips_an_occurrence_whose_photos_are_still_uploading(schedule, team):
    series = await schedule.create_task_series()
    await team.staff.push(build_submission_item((await schedule.load_tasks())[8]))

    await schedule.apply(build_series_edit(series, 8, title="Atrium"))

    assert list_days_with_title(await schedule.load_tasks(), "Lobby") == [8]


async def test_edit_keeps_other_fields_edited_on_one_occurrence(schedule):
    series = await schedule.create_task_series()
    task_id = (await schedule.load_tasks())[10].id
    await schedule.apply(build_item("task", "update", task_id, {"instructions": "Wax too"}))

    await schedule.apply(build_series_edit(series, 8, title="Atrium"))

    task = (await schedule.load_tasks())[10]
    assert (task.title, task.instructions) == ("Atrium", "Wax too")


async def test_later_edit_wins_over_one_that_arrives_after_it(schedule):
    series = await schedule.create_task_series()
    await schedule.apply(build_series_edit(series, 8, title="Later"))
    earlier = MONDAY_NOON - timedelta(hours=1)

    await schedule.apply(build_series_edit(series, 8, updated_at=earlier, title="Earlier"))

    assert {task.title for task in (await schedule.load_tasks()).values()} == {"Later"}


async def test_edit_of_weekdays_applies_from_the_selected_date(schedule):
    series = await schedule.create_task_series(weekdays=[1, 3, 5])

    await schedule.apply(build_series_edit(series, 10, weekdays=[2, 4, 6]))

    assert list(await schedule.load_tasks()) == [8, 11, 13]


async def test_weekday_that_is_removed_and_added_again_returns(schedule):
    series = await schedule.create_task_series()
    await schedule.apply(build_series_edit(series, None, weekdays=[1]))

    await schedule.apply(build_series_edit(series, None, weekdays=EVERY_DAY))

    assert list(await schedule.load_tasks()) == list(range(8, 16))


async def test_edit_of_shift_times_moves_both_ends(schedule):
    series = await schedule.create_shift_series()
    times = {"startTime": "06:00", "endTime": "14:00"}

    await schedule.apply(build_series_edit(series, 10, times=times))

    shift = (await schedule.load_shifts())[10]
    assert shift.get_period() == (build_instant(10, 11), build_instant(10, 19))


async def test_reassigned_occurrences_leave_the_former_members_phone(schedule, team, colleague):
    series = await schedule.create_task_series()
    await team.staff.pull_page()

    await schedule.apply(build_series_edit(series, 9, memberId=colleague.id))

    page = await team.staff.pull_page()
    assert page["startsSnapshot"]
    assert [row["occurrenceDate"] for row in page["changes"]["tasks"]] == ["2027-03-08"]


@pytest.mark.parametrize("change", ["member", "photos", "end"])
async def test_offline_submission_is_accepted_after_a_series_change(
    schedule, team, colleague, change
):
    series = await schedule.create_task_series()
    submission = build_submission_item((await schedule.load_tasks())[8])
    edits = {
        "member": build_series_edit(series, 8, memberId=colleague.id),
        "photos": build_series_edit(series, 8, photosRequired=5),
        "end": build_series_edit(series, 8, op="delete"),
    }

    await schedule.apply(edits[change])

    assert await team.staff.push_outcomes(submission) == ["applied"]


async def test_ended_series_keeps_only_earlier_occurrences(schedule, resources, clock):
    series = await schedule.create_shift_series()

    await schedule.apply(build_series_edit(series, 10, op="delete"))
    clock.shift(timedelta(days=1))
    await expand_due_series(resources)

    assert list(await schedule.load_shifts()) == [8, 9]


async def test_ended_series_keeps_a_submitted_occurrence(schedule, team):
    series = await schedule.create_task_series()
    await team.staff.submit((await schedule.load_tasks())[8])

    await schedule.apply(build_series_edit(series, None, op="delete"))

    assert list(await schedule.load_tasks()) == [8]


async def test_overdue_occurrence_deleted_with_its_series_stays_missed(schedule, factory, clock):
    series = await schedule.create_task_series()
    task_id = (await schedule.load_tasks())[8].id
    clock.shift(timedelta(days=1))

    await schedule.apply(build_series_edit(series, 8, op="delete"))

    task = await factory.load(Task, task_id)
    assert task.deleted_at > task.due_at


@pytest.mark.parametrize("op", ["update", "delete"])
async def test_series_at_another_site_cannot_be_changed(schedule, team, op):
    series = await schedule.create_task_series(siteId=team.other_site.id, memberId=team.owner.id)

    assert await team.manager.push_outcomes(build_series_edit(series, None, op)) == ["not_found"]


async def test_series_created_and_edited_in_one_batch_follows_the_edit(schedule, team):
    series = build_task_series_item(team)

    await team.manager.push(series, build_series_edit(series, None, weekdays=[2]))

    assert list(await schedule.load_tasks()) == [9]
