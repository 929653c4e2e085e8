from datetime import timedelta

import pytest
import time_machine

from siteattest.auth.models import AuthSession
from tests.reports.builders import (
    DUE_AT,
    MONTH,
    create_check_in,
    create_submission,
    create_submitted_task,
    get_summary,
)
from tests.support.times import parse_site_time

HOUR = timedelta(hours=1)


async def get_totals(phone, month=MONTH, **params):
    return (await get_summary(phone, month, **params))["totals"]


async def test_approval_rate_ignores_pending_submissions(factory, team):
    for status in ("approved", "approved", "approved", "rejected", "pending"):
        await create_submitted_task(factory, team, status)

    totals = await get_totals(team.manager)

    assert (totals["approvedCount"], totals["rejectedCount"], totals["pendingCount"]) == (3, 1, 1)
    assert totals["approvalPercent"] == 75


async def test_rates_are_null_in_an_empty_month(team):
    totals = await get_totals(team.manager)

    assert (totals["approvalPercent"], totals["completionPercent"]) == (None, None)


async def test_r4_completion_rate_shows_the_work_that_approval_rate_hides(factory, team):
    for _ in range(10):
        await create_submitted_task(factory, team)
    for _ in range(90):
        await factory.create_task(team, due_at=DUE_AT)

    totals = await get_totals(team.manager)

    assert (totals["approvalPercent"], totals["completionPercent"]) == (100, 10)
    assert totals["missedCount"] == 90


@pytest.mark.parametrize("overrides", [{"is_complete": False}, {"deleted": True}])
async def test_incomplete_or_withdrawn_submission_is_not_counted(factory, team, overrides):
    task = await factory.create_task(team, due_at=DUE_AT)
    await create_submission(factory, task, "pending", **overrides)

    assert (await get_totals(team.manager))["pendingCount"] == 0


async def test_task_that_is_not_due_yet_is_not_counted(factory, team):
    await factory.create_task(team, due_at=DUE_AT)

    with time_machine.travel(DUE_AT - HOUR):
        summary = await get_summary(team.manager)

    assert summary["totals"]["dueCount"] == 0
    assert not summary["hasMonthEnded"]


@pytest.mark.parametrize(("deleted_at", "missed_count"), [(DUE_AT - HOUR, 0), (DUE_AT + HOUR, 1)])
async def test_task_is_missed_if_deleted_after_it_was_due(factory, team, deleted_at, missed_count):
    await factory.create_task(team, due_at=DUE_AT, deleted=True, deleted_at=deleted_at)

    assert (await get_totals(team.manager))["missedCount"] == missed_count


async def test_deleted_task_keeps_its_approved_work(factory, team):
    await create_submitted_task(factory, team, deleted=True, deleted_at=DUE_AT - HOUR)

    totals = await get_totals(team.manager)

    assert (totals["approvedCount"], totals["completedCount"]) == (1, 1)


async def test_task_submitted_in_the_next_month_is_late_in_its_own_month(factory, team):
    task = await factory.create_task(team, due_at=DUE_AT, status="approved")
    await create_submission(factory, task, captured_at=parse_site_time("2025-02-02 10:00"))

    totals = await get_totals(team.manager)

    assert (totals["lateCount"], totals["missedCount"], totals["approvedCount"]) == (1, 0, 0)


async def test_redoing_on_time_work_after_the_due_time_is_not_late(factory, team):
    task = await factory.create_task(team, due_at=DUE_AT, status="approved")
    await create_submission(factory, task, "rejected")
    await create_submission(factory, task, captured_at=DUE_AT + HOUR)

    assert (await get_totals(team.manager))["lateCount"] == 0


async def test_night_shift_belongs_to_the_month_of_its_check_in(factory, team):
    await create_check_in(factory, team, parse_site_time("2025-01-31 22:00"), 8 * HOUR)

    assert (await get_totals(team.manager, "2025-01"))["hours"] == 8
    assert (await get_totals(team.manager, "2025-02"))["hours"] == 0


async def test_each_site_has_its_own_month_boundary(factory, team):
    await factory.update(team.other_site, time_zone="Asia/Tokyo")
    in_at = parse_site_time("2025-01-31 20:00")
    await create_check_in(factory, team, in_at, HOUR)
    await create_check_in(factory, team, in_at + HOUR, 2 * HOUR, site_id=team.other_site.id)

    assert (await get_totals(team.owner, "2025-01"))["hours"] == 1
    assert (await get_totals(team.owner, "2025-02"))["hours"] == 2


async def test_daily_counts_use_the_date_at_each_site(factory, team):
    await factory.update(team.other_site, time_zone="Asia/Tokyo")
    await create_submitted_task(factory, team)
    await create_submitted_task(factory, team, site_id=team.other_site.id)

    days = (await get_summary(team.owner))["days"]

    assert len(days) == 31
    assert [day["date"] for day in days if day["approvedCount"]] == ["2025-01-15", "2025-01-16"]


async def test_hours_include_unconfirmed_hours(factory, team):
    await create_check_in(factory, team, DUE_AT, 2 * HOUR, flags=["autoClosed"])
    await create_check_in(
        factory, team, DUE_AT + 2 * HOUR, flags=["autoClosed"], confirmed_by_id=team.manager.id
    )

    totals = await get_totals(team.manager)

    assert (totals["hours"], totals["unconfirmedHours"], totals["unconfirmedCount"]) == (3, 2, 1)


async def test_open_check_in_is_reported_and_adds_no_hours(factory, team):
    await create_check_in(factory, team, out_at=None)

    totals = await get_totals(team.manager)

    assert (totals["openCheckInCount"], totals["hours"]) == (1, 0)


@pytest.mark.parametrize(("offset", "expected_names"), [(-HOUR, ["Test Staff"]), (HOUR, [])])
async def test_member_is_unsynced_until_a_pull_after_their_last_shift(
    factory, team, offset, expected_names
):
    shift = await factory.create_shift(team, DUE_AT)
    await factory.update_unsynced(
        AuthSession, team.staff.session_id, synced_at=shift.ends_at + offset
    )

    members = (await get_summary(team.manager))["unsyncedMembers"]

    assert [member["name"] for member in members] == expected_names


async def test_member_who_never_synced_is_unsynced(factory, team):
    await factory.create_shift(team, DUE_AT)

    members = (await get_summary(team.manager))["unsyncedMembers"]

    assert members == [{"id": str(team.staff.id), "name": "Test Staff", "syncedAt": None}]


async def test_r2_deactivated_member_and_archived_site_stay_in_the_month(factory, team):
    for day_index in range(5):
        await create_check_in(factory, team, DUE_AT + timedelta(days=day_index), 8 * HOUR)
    await factory.update(team.staff.member, active=False, deactivated_at=DUE_AT)
    await factory.update(team.site, archived=True)

    summary = await get_summary(team.manager, siteId=team.site.id)

    rows = summary["members"] + summary["sites"]
    assert [(row["name"], row["isActive"], row["figures"]["hours"]) for row in rows] == [
        ("Test Staff", False, 40),
        ("Harbor Point", False, 40),
    ]


async def test_site_filter_leaves_out_the_other_sites(factory, team):
    await create_submitted_task(factory, team)
    await create_submitted_task(factory, team, "rejected", site_id=team.other_site.id)

    totals = await get_totals(team.owner, siteId=team.other_site.id)

    assert (totals["approvedCount"], totals["rejectedCount"]) == (0, 1)


@pytest.mark.parametrize("month", ["2025-13", "2025-1", "9999-01", "2025-01-01", ""])
async def test_malformed_month_returns_422(team, month):
    assert (await team.manager.get("/reports/summary", month=month)).status_code == 422
