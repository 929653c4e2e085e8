from datetime import timedelta

from siteattest.auth.actor import load_actor
from siteattest.members.models import Member
from siteattest.schedules.expansion import refresh_member_schedules
from siteattest.schedules.jobs import expand_due_series
from siteattest.schedules.reassignment import reassign_member_work
from siteattest.sync.write import open_company_write, open_member_write
from siteattest.tasks.models import Task
from tests.schedules.builders import build_instant
from tests.support.phone import build_item


async def deactivate_member(factory, phone):
    await factory.update(phone.member, active=False)
    async with open_company_write(factory.resources, phone.member.company_id) as write:
        await refresh_member_schedules(write, {phone.id})


async def reassign_work(resources, actor_phone, member_phone, successor_phone):
    async with resources.create_session() as session:
        actor = await load_actor(session, actor_phone.session_id)
    async with open_member_write(resources, actor) as write:
        member = await write.session.get_one(Member, member_phone.id)
        successor = await write.session.get_one(Member, successor_phone.id)
        await reassign_member_work(write, member, successor)


async def test_archived_site_keeps_only_past_occurrences(schedule, resources, clock):
    await schedule.create_task_series()
    clock.shift(timedelta(days=1))

    await schedule.update_site(archived=True)
    clock.shift(timedelta(days=1))
    await expand_due_series(resources)

    assert list(await schedule.load_tasks()) == [8]


async def test_restored_site_resumes_its_series(schedule):
    await schedule.create_shift_series()
    await schedule.update_site(archived=True)

    await schedule.update_site(archived=False)

    assert list(await schedule.load_shifts()) == list(range(8, 16))


async def test_time_zone_change_keeps_ids_and_wall_clock_times(schedule):
    await schedule.create_task_series(dueTime="22:00")
    task_id = (await schedule.load_tasks())[9].id

    await schedule.update_site(timeZone="America/Chicago")

    task = (await schedule.load_tasks())[9]
    assert (task.id, task.due_at) == (task_id, build_instant(10, 4))


async def test_series_pauses_when_its_member_leaves_the_site(schedule, team):
    await schedule.create_task_series()

    await schedule.update_site(removedMemberIds=[team.staff.id])

    assert await schedule.load_tasks() == {}


async def test_deactivation_keeps_a_shift_that_a_colleague_covers(
    schedule, factory, team, colleague
):
    await schedule.create_shift_series()
    shift_id = (await schedule.load_shifts())[10].id
    await schedule.apply(build_item("shiftCover", "update", shift_id, {"memberId": colleague.id}))

    await deactivate_member(factory, team.staff)

    assert list(await schedule.load_shifts()) == [10]


async def test_shift_returns_to_the_series_member_when_its_cover_is_deactivated(
    schedule, factory, team, colleague
):
    await schedule.create_shift_series()
    shift_id = (await schedule.load_shifts())[10].id
    await schedule.apply(build_item("shiftCover", "update", shift_id, {"memberId": colleague.id}))

    await deactivate_member(factory, colleague)

    assert (await schedule.load_shifts())[10].member_id == team.staff.id


async def test_reassignment_resumes_a_paused_series(schedule, factory, resources, team, colleague):
    await schedule.create_shift_series(weekdays=[2])
    await deactivate_member(factory, team.staff)

    await reassign_work(resources, team.manager, team.staff, colleague)

    assert (await schedule.load_shifts())[9].member_id == colleague.id


async def test_reassignment_leaves_missed_occurrences(schedule, resources, clock, team, colleague):
    await schedule.create_task_series()
    clock.shift(timedelta(days=1))

    await reassign_work(resources, team.manager, team.staff, colleague)

    tasks = await schedule.load_tasks()
    assert (tasks[8].assignee_id, tasks[9].assignee_id) == (team.staff.id, colleague.id)


async def test_reassignment_leaves_work_outside_the_actors_sites(
    schedule, factory, resources, team, colleague
):
    task = await factory.create_task(team, site_id=team.other_site.id)

    await reassign_work(resources, team.manager, team.staff, colleague)

    assert (await factory.load(Task, task.id)).assignee_id == team.staff.id
