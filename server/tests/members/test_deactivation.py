from datetime import timedelta

import pytest
import time_machine

from siteattest.clock import get_now
from siteattest.submissions.models import Submission
from siteattest.tasks.models import Task
from tests.attendance.builders import build_check_in_item, build_check_out_item
from tests.auth.helpers import create_invite_code, get_outcome, post_signup, set_password
from tests.schedules.builders import build_task_series_item
from tests.support.phone import build_review_item, build_submission_item


async def deactivate_member(actor, member):
    return await actor.post(f"/members/{member.id}/deactivate", {})


async def reassign_work(actor, member, successor):
    return await actor.post(f"/members/{member.id}/work/reassign", {"successorId": successor.id})


async def test_deactivation_ends_reads_at_once(team):
    await deactivate_member(team.manager, team.staff)

    assert get_outcome(await team.staff.get("/sync/pull")) == "member_deactivated"


@pytest.mark.parametrize(
    ("actor", "member"),
    [("owner", "owner"), ("manager", "owner"), ("manager", "manager"), ("supervisor", "staff")],
)
async def test_deactivation_is_refused_without_a_higher_managing_role(team, actor, member):
    response = await deactivate_member(getattr(team, actor), getattr(team, member))

    assert get_outcome(response) == "forbidden"


async def test_manager_cannot_deactivate_a_member_of_another_site(factory, team):
    member = await factory.create_member(team.company, "staff", [team.other_site])

    assert get_outcome(await deactivate_member(team.manager, member)) == "forbidden"


async def test_s16_work_captured_before_deactivation_is_accepted_and_flagged(factory, team):
    task = await factory.create_task(team)
    captured_at = get_now() - timedelta(hours=1)
    await deactivate_member(team.owner, team.staff)

    with time_machine.travel(get_now() + timedelta(hours=2)):
        item = await team.staff.submit(task, capturedAt=captured_at)

    submission = await factory.load(Submission, item["entityId"])
    assert submission.is_complete
    assert "memberDeactivated" in submission.flags


async def test_shift_from_a_fast_clock_recorded_before_deactivation_is_accepted(team):
    phone_now = get_now() + timedelta(days=2)
    check_in = build_check_in_item(team.site, phone_now - timedelta(hours=9))
    check_out = build_check_out_item(check_in, phone_now - timedelta(hours=1))
    await deactivate_member(team.owner, team.staff)

    outcomes = await team.staff.push_outcomes(check_in, check_out, sent_at=phone_now)

    assert outcomes == ["applied", "applied"]


async def test_s16_work_captured_after_deactivation_is_refused(factory, team):
    task = await factory.create_task(team)

    await deactivate_member(team.owner, team.staff)

    assert await team.staff.push_outcomes(build_submission_item(task)) == ["member_deactivated"]


async def test_s16_review_made_before_deactivation_is_refused(factory, team):
    submission_item = await team.staff.submit(await factory.create_task(team))
    item = build_review_item(submission_item["entityId"])

    await deactivate_member(team.owner, team.supervisor)

    assert await team.supervisor.push_outcomes(item) == ["member_deactivated"]


async def test_recorded_work_is_refused_7_days_after_deactivation(factory, team):
    item = build_submission_item(await factory.create_task(team))
    await factory.update(team.company, expires_at=get_now() + timedelta(days=30))
    await deactivate_member(team.owner, team.staff)

    with time_machine.travel(get_now() + timedelta(days=7)):
        assert await team.staff.push_outcomes(item) == ["member_deactivated"]


async def test_reactivation_restores_access(team):
    await deactivate_member(team.owner, team.staff)

    await team.owner.post(f"/members/{team.staff.id}/reactivate")

    assert get_outcome(await team.staff.get("/sync/pull")) == "ok"


async def test_member_of_another_company_cannot_be_reactivated(factory, http, team, other_team):
    await set_password(factory, team.staff)
    await deactivate_member(team.owner, team.staff)
    code = await create_invite_code(other_team.owner)
    await post_signup(http, team.staff.user.email, inviteCode=code)

    response = await team.owner.post(f"/members/{team.staff.id}/reactivate")

    assert get_outcome(response) == "member_unavailable"


async def test_deleted_account_cannot_be_reactivated(team):
    await team.staff.post("/account/delete", {})

    response = await team.owner.post(f"/members/{team.staff.id}/reactivate")

    assert get_outcome(response) == "member_unavailable"


async def test_summary_counts_open_and_rejected_tasks_at_the_actors_sites(factory, team):
    for status in ("open", "rejected", "submitted", "approved"):
        await factory.create_task(team, status=status)
    await factory.create_task(team, deleted=True)
    await factory.create_task(team, site_id=team.other_site.id)

    summary = (await team.manager.get(f"/members/{team.staff.id}/work")).json()

    assert summary == {"openTaskCount": 2}


async def test_reassignment_moves_only_tasks_at_the_actors_sites(factory, team):
    task = await factory.create_task(team)
    other_task = await factory.create_task(team, site_id=team.other_site.id)

    await reassign_work(team.manager, team.staff, team.supervisor)

    assert (await factory.load(Task, task.id)).assignee_id == team.supervisor.id
    assert (await factory.load(Task, other_task.id)).assignee_id == team.staff.id


async def test_last_shift_is_accepted_after_reassignment(factory, team):
    item = build_submission_item(await factory.create_task(team))
    await deactivate_member(team.owner, team.staff)

    await reassign_work(team.owner, team.staff, team.supervisor)

    assert await team.staff.push_outcomes(item) == ["applied"]


async def test_reassignment_to_a_deactivated_member_is_refused(team):
    await deactivate_member(team.owner, team.supervisor)

    response = await reassign_work(team.owner, team.staff, team.supervisor)

    assert get_outcome(response) == "assignee_unavailable"


async def test_deactivation_hands_open_tasks_to_the_successor(factory, team):
    task = await factory.create_task(team)

    await team.owner.post(f"/members/{team.staff.id}/deactivate", {"successorId": team.manager.id})

    assert (await factory.load(Task, task.id)).assignee_id == team.manager.id


async def test_manager_cannot_grant_sites_to_a_manager_through_reassignment(factory, team):
    other_manager = await factory.create_member(team.company, "manager", [team.other_site])

    assert get_outcome(await reassign_work(team.manager, team.staff, other_manager)) == "forbidden"


async def create_daily_series(team):
    item = build_task_series_item(team, startsOn=get_now().date())
    assert await team.owner.push_outcomes(item) == ["applied"]


async def get_open_task_count(team, member):
    return (await team.owner.get(f"/members/{member.id}/work")).json()["openTaskCount"]


async def test_series_pauses_at_deactivation_and_resumes_at_reactivation(team):
    await create_daily_series(team)

    await deactivate_member(team.owner, team.staff)
    paused_task_count = await get_open_task_count(team, team.staff)
    await team.owner.post(f"/members/{team.staff.id}/reactivate")

    assert paused_task_count == 0
    assert await get_open_task_count(team, team.staff) >= 7


async def test_paused_series_can_be_reassigned(team):
    await create_daily_series(team)
    await deactivate_member(team.owner, team.staff)

    await reassign_work(team.owner, team.staff, team.supervisor)

    assert await get_open_task_count(team, team.supervisor) >= 7
