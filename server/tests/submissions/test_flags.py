from datetime import timedelta

import pytest

from siteattest.clock import get_now
from siteattest.submissions.models import Submission
from tests.attendance.builders import (
    build_check_in_item,
    build_check_out_item,
    build_correction_item,
    build_fix,
    build_manual_entry_item,
    record_check_in,
)
from tests.support.phone import SITE_FIX, build_item, build_jpeg, build_submission_item
from tests.support.queries import count_push_queries
from tests.support.times import get_time_ago


@pytest.fixture
async def task(factory, team):
    return await factory.create_task(team, photos_required=1)


async def load_flags(factory, item):
    return (await factory.load(Submission, item["entityId"])).flags


async def submit_files(phone, task, *contents):
    item = build_submission_item(task, photo_count=len(contents))
    await phone.push(item)
    for index, content in enumerate(contents):
        (await phone.upload_photo(item, index, content)).raise_for_status()
    return item


@pytest.mark.parametrize(
    ("fix", "expected_flags"),
    [
        (SITE_FIX, []),
        (None, ["noLocation"]),
        (build_fix(500), ["outsideFence"]),
        (SITE_FIX | {"isMocked": True}, ["mockLocation"]),
    ],
)
async def test_fix_decides_the_flags_of_a_checked_in_member(
    factory, team, task, fix, expected_flags
):
    await record_check_in(team.staff, team.site, get_time_ago(hours=1))

    item = await team.staff.submit(task, fix=fix)

    assert await load_flags(factory, item) == expected_flags


async def test_submission_without_a_check_in_reaches_review_with_a_flag(team, task):
    item = await team.staff.submit(task)

    submissions = await team.supervisor.pull_rows("submissions")
    assert submissions[item["entityId"]]["flags"] == ["noCheckIn"]


async def test_check_in_at_another_site_does_not_count(factory, team, task):
    await factory.update(team.staff.member, site_ids=[team.site.id, team.other_site.id])
    await record_check_in(team.staff, team.other_site, get_time_ago(hours=1))

    item = await team.staff.submit(task)

    assert await load_flags(factory, item) == ["noCheckIn"]


async def test_check_in_of_another_member_does_not_count(factory, team, task):
    await record_check_in(team.supervisor, team.site, get_time_ago(hours=1))

    item = await team.staff.submit(task)

    assert await load_flags(factory, item) == ["noCheckIn"]


async def test_open_check_in_from_the_previous_night_does_not_count(factory, team, task):
    await record_check_in(team.staff, team.site, get_time_ago(hours=24))

    item = await team.staff.submit(task)

    assert await load_flags(factory, item) == ["noCheckIn"]


@pytest.mark.parametrize(("minutes", "expected_flags"), [(2, []), (30, ["noCheckIn"])])
async def test_check_out_covers_only_the_next_minutes(factory, team, task, minutes, expected_flags):
    out_at = get_time_ago(minutes=minutes)
    await record_check_in(team.staff, team.site, get_time_ago(hours=2), out_at)

    item = await team.staff.submit(task)

    assert await load_flags(factory, item) == expected_flags


async def test_check_in_later_in_the_same_batch_counts(factory, team, task):
    item = build_submission_item(task)

    await team.staff.push(item, build_check_in_item(team.site, get_time_ago(hours=1)))

    assert await load_flags(factory, item) == []


async def test_late_offline_check_in_clears_the_flag_on_the_reviewers_phone(team, task):
    item = await team.staff.submit(task)
    await team.supervisor.pull_page()

    await record_check_in(team.staff, team.site, get_time_ago(hours=1))

    assert (await team.supervisor.pull_rows("submissions"))[item["entityId"]]["flags"] == []


async def test_late_offline_check_out_raises_the_flag(factory, team, task):
    check_in_item = await record_check_in(team.staff, team.site, get_time_ago(hours=3))
    item = await team.staff.submit(task)

    await team.staff.push(build_check_out_item(check_in_item, get_time_ago(hours=2)))

    assert await load_flags(factory, item) == ["noCheckIn"]


async def test_manual_entry_clears_the_flag(factory, team, task):
    item = await team.staff.submit(task, capturedAt=get_time_ago(hours=2))

    await team.manager.push(
        build_manual_entry_item(team.staff, team.site, get_time_ago(hours=3), get_time_ago(hours=1))
    )

    assert await load_flags(factory, item) == []


async def test_correction_to_a_later_start_raises_the_flag(factory, team, task):
    out_at = get_time_ago(hours=1)
    check_in_item = await record_check_in(team.staff, team.site, get_time_ago(hours=5), out_at)
    item = await team.staff.submit(task, capturedAt=get_time_ago(hours=4))
    submission = await factory.load(Submission, item["entityId"])
    await factory.update(submission, received_at=submission.captured_at)

    await team.manager.push(build_correction_item(check_in_item, get_time_ago(hours=2), out_at))

    assert await load_flags(factory, item) == ["noCheckIn"]


@pytest.mark.parametrize("offset", [timedelta(days=2), timedelta(days=-2)], ids=["fast", "slow"])
async def test_wrong_clock_is_flagged_and_still_matches_its_check_in(factory, team, task, offset):
    phone_time = get_now() + offset
    check_in_item = build_check_in_item(team.site, phone_time - timedelta(hours=1))
    item = build_submission_item(task, capturedAt=phone_time)

    await team.staff.push(check_in_item, item, sent_at=phone_time)

    submission = await factory.load(Submission, item["entityId"])
    assert (submission.flags, submission.captured_at) == (["wrongClock"], phone_time)


async def test_late_sync_from_a_phone_with_a_right_clock_is_not_flagged(factory, team, task):
    check_in_item = build_check_in_item(team.site, get_time_ago(hours=6))
    item = build_submission_item(task, capturedAt=get_time_ago(hours=5))

    await team.staff.push(check_in_item, item)

    assert await load_flags(factory, item) == []


async def test_reused_file_flags_only_the_later_submission(factory, team, task):
    content = build_jpeg()
    first_item = await submit_files(team.staff, task, content)
    other_task = await factory.create_task(team, assignee_id=team.supervisor.id)

    second_item = await submit_files(team.supervisor, other_task, content, build_jpeg())

    assert "photoReused" not in await load_flags(factory, first_item)
    assert "photoReused" in await load_flags(factory, second_item)


async def test_same_file_twice_in_one_submission_is_flagged(factory, team, task):
    content = build_jpeg()

    item = await submit_files(team.staff, task, content, content)

    assert "photoReused" in await load_flags(factory, item)


async def test_file_of_another_company_is_not_a_reuse(factory, team, other_team, task):
    content = build_jpeg()
    other_task = await factory.create_task(other_team, photos_required=1)
    await submit_files(other_team.staff, other_task, content)

    item = await submit_files(team.staff, task, content)

    assert "photoReused" not in await load_flags(factory, item)


async def test_file_of_a_withdrawn_submission_is_not_a_reuse(factory, team, task):
    content = build_jpeg()
    withdrawn_item = build_submission_item(task, photo_count=2)
    await team.staff.push(withdrawn_item)
    await team.staff.upload_photo(withdrawn_item, 0, content)
    await team.staff.push(build_item("submission", "delete", withdrawn_item["entityId"]))

    item = await submit_files(team.staff, task, content)

    assert "photoReused" not in await load_flags(factory, item)


async def test_retried_upload_is_not_a_reuse(factory, team, task):
    content = build_jpeg()
    item = await submit_files(team.staff, task, content)

    await team.staff.upload_photo(item, 0, content)

    assert "photoReused" not in await load_flags(factory, item)


async def test_push_query_count_does_not_grow_with_flagged_submissions(resources, team, task):
    few_items = [build_submission_item(task) for _ in range(2)]
    many_items = [build_submission_item(task) for _ in range(30)]

    few_count = await count_push_queries(resources, team.staff, few_items)
    many_count = await count_push_queries(resources, team.staff, many_items)

    assert many_count == few_count
