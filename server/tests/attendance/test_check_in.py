from datetime import timedelta

import pytest
import time_machine

from siteattest.clock import get_now
from tests.attendance.builders import (
    build_check_in_item,
    build_check_out_item,
    build_fix,
    load_check_in,
    load_hours,
    record_check_in,
)
from tests.support.phone import SITE_FIX
from tests.support.times import get_time_ago


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected_flags"),
    [(133, 50, []), (500, 20, ["outsideFence"]), (2000, 3000, ["lowAccuracy"])],
)
async def test_a6_server_evaluates_the_fence(factory, team, distance_m, accuracy_m, expected_flags):
    item = build_check_in_item(team.site, fix=build_fix(distance_m, accuracy_m))

    await team.staff.push(item)

    check_in = await load_check_in(factory, item)
    assert (check_in.distance_m, check_in.flags) == (distance_m, expected_flags)


async def test_a7_mocked_fix_on_the_pin_is_saved_and_flagged(factory, team):
    item = build_check_in_item(team.site, fix=SITE_FIX | {"isMocked": True})

    await team.staff.push(item)

    assert (await load_check_in(factory, item)).flags == ["mockLocation"]


async def test_check_in_without_a_fix_is_flagged_no_location(factory, team):
    item = build_check_in_item(team.site, fix=None)

    await team.staff.push(item)

    assert (await load_check_in(factory, item)).flags == ["noLocation"]


async def test_a9_check_out_without_a_fix_keeps_the_hours(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=3))

    await team.staff.push(build_check_out_item(item, fix=None))

    check_in = await load_check_in(factory, item)
    assert (check_in.flags, check_in.out_flags) == ([], ["noLocation"])
    assert await load_hours(factory, item) == 3


async def test_flag_event_reaches_only_the_sites_reviewers(factory, team, events):
    await factory.create_member(team.company, "supervisor", [team.other_site])

    await team.staff.push(build_check_in_item(team.site, fix=build_fix(500)))

    reviewers = (team.owner, team.manager, team.supervisor)
    assert dict(events)["checkin:flag"] == {str(phone.session_id) for phone in reviewers}


async def test_check_in_on_site_emits_no_flag_event(team, events):
    await record_check_in(team.staff, team.site, get_time_ago(hours=1), get_now())

    assert [name for name, _ in events] == ["sync:changed"]


async def test_check_in_at_a_site_the_member_never_had_is_refused(team):
    assert await team.staff.push_outcomes(build_check_in_item(team.other_site)) == ["not_found"]


async def test_owner_cannot_check_in_at_another_companys_site(team, other_team):
    assert await team.owner.push_outcomes(build_check_in_item(other_team.site)) == ["not_found"]


async def test_check_in_after_a_move_and_an_archive_is_kept_with_flags(factory, team):
    await factory.update(team.staff.member, site_ids=[], former_site_ids=[team.site.id])
    await factory.update(team.site, archived=True)

    item = await record_check_in(team.staff, team.site, get_time_ago(hours=1))

    assert (await load_check_in(factory, item)).flags == ["memberMoved", "siteArchived"]


async def test_deactivated_member_uploads_only_earlier_check_ins(factory, team):
    await factory.update(team.staff.member, active=False, deactivated_at=get_time_ago(hours=2))
    items = [build_check_in_item(team.site, get_time_ago(hours=hours)) for hours in (3, 1)]

    assert await team.staff.push_outcomes(*items) == ["applied", "member_deactivated"]


async def test_expired_company_accepts_only_earlier_check_ins(factory, team):
    await factory.update(team.company, expires_at=get_time_ago(hours=2))
    items = [build_check_in_item(team.site, get_time_ago(hours=hours)) for hours in (3, 1)]

    assert await team.staff.push_outcomes(*items) == ["applied", "subscription_expired"]


async def test_expired_company_accepts_a_check_out(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=3))
    await factory.update(team.company, expires_at=get_time_ago(hours=2))

    assert await team.staff.push_outcomes(build_check_out_item(item)) == ["applied"]


async def test_member_cannot_check_out_another_member(team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=3))

    assert await team.owner.push_outcomes(build_check_out_item(item)) == ["not_found"]


async def test_first_of_two_check_outs_stands(factory, team):
    item = await record_check_in(
        team.staff, team.site, get_time_ago(hours=3), get_time_ago(hours=1)
    )

    await team.staff.push(build_check_out_item(item))

    assert await load_hours(factory, item) == 2


async def test_a8_clock_ahead_at_check_in_keeps_the_claim_and_counts_real_hours(factory, team):
    with time_machine.travel(get_time_ago(hours=4)):
        phone_time = get_now() + timedelta(days=2)
        item = build_check_in_item(team.site, phone_time)
        await team.staff.push(item, sent_at=phone_time)

    await team.staff.push(build_check_out_item(item))

    check_in = await load_check_in(factory, item)
    assert (check_in.claimed_in_at, check_in.flags) == (phone_time, ["wrongClock"])
    assert await load_hours(factory, item) == 4


async def test_a8_clock_set_right_before_the_sync_never_gives_negative_hours(factory, team):
    in_at, out_at = get_now() + timedelta(days=2), get_time_ago(hours=1)

    item = await record_check_in(team.staff, team.site, in_at, out_at)

    check_in = await load_check_in(factory, item)
    assert (check_in.claimed_in_at, check_in.claimed_out_at) == (in_at, out_at)
    assert (check_in.in_at, check_in.out_at, check_in.flags) == (out_at, out_at, ["wrongClock"])


async def test_check_out_before_its_check_in_is_flagged_and_counts_zero_hours(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=1), get_time_ago(days=9))

    assert (await load_check_in(factory, item)).flags == ["wrongClock"]
    assert await load_hours(factory, item) == 0


async def test_a8_honest_phone_that_syncs_five_hours_late_gets_no_flag(factory, team):
    item = await record_check_in(
        team.staff, team.site, get_time_ago(hours=8), get_time_ago(hours=5)
    )

    assert (await load_check_in(factory, item)).flags == []
