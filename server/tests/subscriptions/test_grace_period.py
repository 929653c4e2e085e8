"""Work is captured an hour before the trial ends, and the phone syncs after the end."""

from datetime import timedelta

import pytest
import time_machine

from siteattest.clock import get_now
from siteattest.subscriptions.administration import override_status
from siteattest.sync.write import open_company_write
from siteattest.tasks.models import Task
from tests.subscriptions.builders import expire_trial
from tests.support.phone import build_review_item, build_submission_item, build_task_item

HOUR = timedelta(hours=1)
CLOCK_OFFSET = timedelta(days=2)


@pytest.fixture
def expires_at():
    return get_now() - 2 * HOUR


async def test_s16_work_captured_before_expiry_is_accepted(factory, team, expires_at):
    task = await factory.create_task(team)
    await expire_trial(factory, team, expires_at)

    await team.staff.submit(task, capturedAt=expires_at - HOUR)

    assert (await factory.load(Task, task.id)).status == "submitted"


async def test_s16_work_captured_after_expiry_is_refused(factory, team, expires_at):
    item = build_submission_item(await factory.create_task(team), capturedAt=expires_at + HOUR)
    await expire_trial(factory, team, expires_at)

    assert await team.staff.push_outcomes(item) == ["subscription_expired"]


async def test_s16_other_writes_queued_before_expiry_are_refused(factory, team, expires_at):
    submission = await team.staff.submit(await factory.create_task(team))
    queued_at = {"updatedAt": expires_at - HOUR}
    items = [build_task_item(team), build_review_item(submission["entityId"])]
    await expire_trial(factory, team, expires_at)

    outcomes = await team.manager.push_outcomes(*(item | queued_at for item in items))

    assert outcomes == ["subscription_expired", "subscription_expired"]


async def test_work_from_a_fast_clock_captured_before_expiry_is_accepted(factory, team, expires_at):
    task = await factory.create_task(team, photos_required=1)
    item = build_submission_item(task, capturedAt=expires_at - HOUR + CLOCK_OFFSET)
    await expire_trial(factory, team, expires_at)

    await team.staff.push(item, sent_at=get_now() + CLOCK_OFFSET)
    await team.staff.upload_photo(item)

    assert (await factory.load(Task, task.id)).status == "submitted"


async def test_work_from_a_fast_clock_captured_after_expiry_is_refused(factory, team, expires_at):
    task = await factory.create_task(team)
    item = build_submission_item(task, capturedAt=expires_at + HOUR + CLOCK_OFFSET)
    await expire_trial(factory, team, expires_at)

    outcomes = await team.staff.push_outcomes(item, sent_at=get_now() + CLOCK_OFFSET)

    assert outcomes == ["subscription_expired"]


async def test_photo_is_refused_after_grace_period(factory, team, expires_at):
    item = build_submission_item(await factory.create_task(team), capturedAt=expires_at - HOUR)
    await team.staff.push(item)
    await expire_trial(factory, team, expires_at)

    with time_machine.travel(expires_at + timedelta(days=7)):
        response = await team.staff.upload_photo(item)

    assert response.json()["code"] == "subscription_expired"


async def test_work_refused_after_grace_period_is_accepted_after_payment(factory, team, resources):
    expires_at = get_now() - timedelta(days=7)
    item = build_submission_item(await factory.create_task(team), capturedAt=expires_at - HOUR)
    await expire_trial(factory, team, expires_at)
    outcomes_before = await team.staff.push_outcomes(item)

    async with open_company_write(resources, team.company.id) as write:
        await override_status(write, "active")

    assert outcomes_before == ["subscription_expired"]
    assert await team.staff.push_outcomes(item) == ["applied"]


async def test_past_due_company_can_write(team, resources):
    async with open_company_write(resources, team.company.id) as write:
        await override_status(write, "past_due")

    assert await team.manager.push_outcomes(build_task_item(team)) == ["applied"]


async def test_expired_company_can_pull(factory, team):
    task = await factory.create_task(team)
    await expire_trial(factory, team)

    assert str(task.id) in await team.staff.pull_rows("tasks")
