from datetime import timedelta

import pytest

from siteattest.clock import get_now
from siteattest.submissions.models import Submission
from siteattest.tasks.models import Task
from tests.support.phone import build_item, build_review_item, build_submission_item


@pytest.fixture
async def task(factory, team):
    return await factory.create_task(team)


async def test_complete_submission_marks_the_task_submitted(factory, team, task):
    await team.staff.submit(task)

    assert (await factory.load(Task, task.id)).status == "submitted"


async def test_s2_submission_with_a_missing_photo_is_not_reviewable(team, task):
    item = build_submission_item(task)
    await team.staff.push(item)
    await team.staff.upload_photo(item, index=0)

    assert await team.supervisor.pull_rows("submissions") == {}
    assert await team.supervisor.push_outcomes(build_review_item(item["entityId"])) == ["not_found"]


async def test_submission_with_too_few_photos_is_refused(team, task):
    item = build_submission_item(task, photo_count=1)

    assert await team.staff.push_outcomes(item) == ["photos_required"]


async def test_submission_survives_a_raised_photo_requirement(factory, team, task):
    await team.manager.push(build_item("task", "update", task.id, {"photosRequired": 5}))

    item = await team.staff.submit(task)

    assert "fewerPhotos" in (await factory.load(Submission, item["entityId"])).flags


async def test_submission_for_another_members_task_is_refused(team, task):
    assert await team.supervisor.push_outcomes(build_submission_item(task)) == ["not_found"]


async def test_s12_submission_for_a_deleted_task_reaches_review_with_a_flag(team, task):
    await team.manager.push(build_item("task", "delete", task.id))

    item = await team.staff.submit(task)

    submissions = await team.supervisor.pull_rows("submissions")
    assert "taskDeleted" in submissions[item["entityId"]]["flags"]


async def test_s12_submission_for_a_reassigned_task_reaches_review_with_a_flag(team, task):
    await team.manager.push(build_item("task", "update", task.id, {"assigneeId": team.manager.id}))

    item = await team.staff.submit(task)

    submissions = await team.supervisor.pull_rows("submissions")
    assert "taskReassigned" in submissions[item["entityId"]]["flags"]


@pytest.mark.parametrize(("status", "reason"), [("approved", None), ("rejected", "Bin is full")])
async def test_decision_becomes_the_tasks_status(team, task, status, reason):
    item = await team.staff.submit(task)

    await team.supervisor.push(build_review_item(item["entityId"], status, reason))

    assert (await team.staff.pull_rows("tasks"))[str(task.id)]["status"] == status


async def test_resubmission_returns_a_rejected_task_to_submitted(factory, team, task):
    item = await team.staff.submit(task)
    await team.supervisor.push(build_review_item(item["entityId"], "rejected", "Bin is full"))

    await team.staff.submit(task)

    assert (await factory.load(Task, task.id)).status == "submitted"


@pytest.mark.parametrize("reason", [None, "   ", "x" * 301])
async def test_rejection_without_a_valid_reason_is_refused(team, task, reason):
    item = await team.staff.submit(task)

    review_item = build_review_item(item["entityId"], "rejected", reason)

    assert await team.supervisor.push_outcomes(review_item) == ["invalid_input"]


async def test_reviewer_cannot_decide_their_own_submission(factory, team):
    task = await factory.create_task(team, assignee_id=team.supervisor.id)
    item = await team.supervisor.submit(task)

    review_item = build_review_item(item["entityId"])

    assert await team.supervisor.push_outcomes(review_item) == ["self_review"]


async def test_s14_second_reviewer_is_refused_and_receives_the_first_decision(team, task):
    item = await team.staff.submit(task)
    await team.supervisor.push(build_review_item(item["entityId"]))

    response = await team.manager.push(build_review_item(item["entityId"], "rejected", "Dusty"))

    [submission] = response["changes"]["submissions"]
    assert response["results"][0]["error"]["code"] == "already_reviewed"
    assert (submission["status"], submission["reviewerId"]) == ("approved", str(team.supervisor.id))


async def test_withdrawn_submission_accepts_no_photo(team, task):
    item = build_submission_item(task)

    await team.staff.push(item, build_item("submission", "delete", item["entityId"]))

    assert (await team.staff.upload_photo(item)).status_code == 404


async def test_complete_submission_cannot_be_withdrawn(team, task):
    item = await team.staff.submit(task)

    outcomes = await team.staff.push_outcomes(build_item("submission", "delete", item["entityId"]))

    assert outcomes == ["submission_complete"]


async def test_delta_with_a_resubmission_holds_the_earlier_attempts(factory, team):
    old_task = await factory.create_task(team, due_at=get_now() - timedelta(days=30))
    first_item = await team.staff.submit(old_task)
    await team.supervisor.push(build_review_item(first_item["entityId"], "rejected", "Wet floor"))
    assert await team.manager.pull_rows("submissions") == {}

    second_item = await team.staff.submit(old_task)

    submissions = await team.manager.pull_rows("submissions")
    assert set(submissions) == {first_item["entityId"], second_item["entityId"]}
