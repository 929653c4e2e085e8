from datetime import timedelta

import time_machine

from siteattest.clock import get_now
from tests.attendance.builders import record_check_in
from tests.support.times import get_time_ago, parse_site_time


async def list_check_in_ids(phone, start, end, **params):
    response = await phone.get("/check-ins", start=start, end=end, **params)
    return [row["id"] for row in response.raise_for_status().json()["changes"]["checkIns"]]


async def test_a2_night_across_two_months_belongs_to_the_month_of_in_at(team):
    in_at, out_at = parse_site_time("2026-01-31 22:00"), parse_site_time("2026-02-01 06:00")
    with time_machine.travel(out_at.timestamp()):
        item = await record_check_in(team.staff, team.site, in_at, out_at)
    january, february, march = (parse_site_time(f"2026-0{month}-01") for month in (1, 2, 3))

    january_ids = await list_check_in_ids(team.staff, january, february, memberId=team.staff.id)
    february_ids = await list_check_in_ids(team.staff, february, march, memberId=team.staff.id)

    assert (january_ids, february_ids) == ([item["entityId"]], [])


async def test_staff_cannot_list_another_members_check_ins(team):
    await record_check_in(team.manager, team.site, get_time_ago(hours=1))

    ids = await list_check_in_ids(
        team.staff, get_time_ago(days=1), get_now(), memberId=team.manager.id
    )

    assert ids == []


async def test_manager_lists_only_their_own_sites(team, other_team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=1))
    await record_check_in(team.owner, team.other_site, get_time_ago(hours=1))
    await record_check_in(other_team.staff, other_team.site, get_time_ago(hours=1))

    ids = await list_check_in_ids(team.manager, get_time_ago(days=1), get_now())

    assert ids == [item["entityId"]]


async def test_range_over_the_limit_returns_422(team):
    end = get_now()

    response = await team.owner.get("/check-ins", start=end - timedelta(days=9), end=end)

    assert response.status_code == 422


async def test_snapshot_holds_an_old_open_check_in_but_no_old_closed_one(team):
    await record_check_in(team.staff, team.site, get_time_ago(days=30), get_time_ago(days=29.9))
    open_item = await record_check_in(team.staff, team.site, get_time_ago(days=20))

    assert list(await team.supervisor.pull_rows("checkIns")) == [open_item["entityId"]]


async def test_snapshot_holds_old_unconfirmed_hours(team):
    item = await record_check_in(
        team.staff, team.site, get_time_ago(days=30), get_time_ago(days=29)
    )

    assert list(await team.manager.pull_rows("checkIns")) == [item["entityId"]]
