from datetime import timedelta

import pytest

from siteattest.clock import get_now
from tests.attendance.builders import (
    build_check_out_item,
    build_correction_item,
    build_manual_entry_item,
    load_check_in,
    load_hours,
    load_is_unconfirmed,
    record_check_in,
)
from tests.support.times import get_time_ago


@pytest.fixture
def times():
    """Instants one hour apart, by the number of hours before now."""
    now = get_now()
    return [now - timedelta(hours=hours) for hours in range(31)]


async def test_a1_correction_confirms_a_missed_check_out(factory, team, times):
    item = await record_check_in(team.staff, team.site, times[24], times[0])

    await team.manager.push(build_correction_item(item, times[24], times[20]))

    assert await load_hours(factory, item) == 4
    assert not await load_is_unconfirmed(factory, item)


async def test_correction_keeps_the_original_times_and_the_reason(factory, team, times):
    item = await record_check_in(team.staff, team.site, times[5], times[0])

    await team.manager.push(build_correction_item(item, times[6], times[2], "Left early"))

    [entry] = (await load_check_in(factory, item)).history
    assert (entry["kind"], entry["reason"]) == ("correction", "Left early")
    assert entry["previousInAt"] == item["payload"]["inAt"]
    assert entry["authorId"] == str(team.manager.id)


async def test_unchanged_times_confirm_without_the_corrected_flag(factory, team, times):
    item = await record_check_in(team.staff, team.site, times[17], times[0])

    await team.manager.push(build_correction_item(item, times[17], times[0]))

    check_in = await load_check_in(factory, item)
    assert (check_in.flags, check_in.confirmed_by_id) == (["missedCheckOut"], team.manager.id)


async def test_managers_correction_of_their_own_hours_is_unconfirmed(factory, team, times):
    item = await record_check_in(team.manager, team.site, times[5], times[2])

    await team.manager.push(build_correction_item(item, times[5], times[0]))

    assert await load_is_unconfirmed(factory, item)


async def test_manager_cannot_confirm_their_own_hours(team, times):
    item = await record_check_in(team.manager, team.site, times[17], times[0])

    outcomes = await team.manager.push_outcomes(build_correction_item(item, times[17], times[0]))

    assert outcomes == ["self_confirmation"]


async def test_owner_confirms_their_own_correction(factory, team, times):
    item = await record_check_in(team.owner, team.site, times[17], times[0])

    await team.owner.push(build_correction_item(item, times[17], times[12]))

    assert not await load_is_unconfirmed(factory, item)


async def test_correction_survives_a_late_check_out(factory, team, times):
    item = await record_check_in(team.staff, team.site, times[8])
    await team.manager.push(build_correction_item(item, times[8], times[5]))

    await team.staff.push(build_check_out_item(item, times[0]))

    assert await load_hours(factory, item) == 3
    assert (await load_check_in(factory, item)).claimed_out_at == times[0]


async def test_later_correction_wins_whatever_the_arrival_order(factory, team, times):
    item = await record_check_in(team.staff, team.site, times[8], times[3])
    await team.owner.push(build_correction_item(item, times[8], times[6]))

    await team.manager.push(build_correction_item(item, times[8], times[4], updated_at=times[1]))

    assert await load_hours(factory, item) == 2


async def test_correction_that_overlaps_the_next_check_in_is_refused(team, times):
    item = await record_check_in(team.staff, team.site, times[8], times[6])
    await record_check_in(team.staff, team.site, times[4], times[2])

    outcomes = await team.manager.push_outcomes(build_correction_item(item, times[8], times[3]))

    assert outcomes == ["check_in_overlap"]


async def test_correction_with_a_blank_reason_is_refused(team, times):
    item = await record_check_in(team.staff, team.site, times[8])

    correction = build_correction_item(item, times[8], times[3], reason="  ")

    assert await team.manager.push_outcomes(correction) == ["invalid_input"]


@pytest.mark.parametrize("role", ["staff", "supervisor"])
async def test_role_below_manager_cannot_change_hours(team, times, role):
    item = await record_check_in(team.staff, team.site, times[8])
    correction = build_correction_item(item, times[8], times[3])
    entry = build_manual_entry_item(team.staff, team.site, times[12], times[10])

    assert await getattr(team, role).push_outcomes(correction, entry) == ["forbidden"] * 2


async def test_manager_cannot_change_hours_at_another_site(team, times):
    item = await record_check_in(team.owner, team.other_site, times[8])
    correction = build_correction_item(item, times[8], times[3])
    entry = build_manual_entry_item(team.owner, team.other_site, times[12], times[10])

    assert await team.manager.push_outcomes(correction, entry) == ["not_found"] * 2


async def test_manual_entry_reaches_the_members_phone(team, times):
    item = build_manual_entry_item(team.staff, team.site, times[5], times[2])

    await team.manager.push(item)

    row = (await team.staff.pull_rows("checkIns"))[item["entityId"]]
    assert (row["flags"], row["confirmedById"]) == (["manualEntry"], str(team.manager.id))


async def test_managers_own_manual_entry_is_unconfirmed(factory, team, times):
    item = build_manual_entry_item(team.manager, team.site, times[5], times[2])

    await team.manager.push(item)

    assert await load_is_unconfirmed(factory, item)


async def test_second_overlapping_entry_of_one_batch_is_refused(team, times):
    items = [build_manual_entry_item(team.staff, team.site, times[5], times[2]) for _ in range(2)]

    assert await team.manager.push_outcomes(*items) == ["applied", "check_in_overlap"]


async def test_manual_entry_for_another_companys_member_is_refused(team, other_team, times):
    item = build_manual_entry_item(other_team.owner, team.site, times[5], times[2])

    assert await team.owner.push_outcomes(item) == ["not_found"]


@pytest.mark.parametrize(("in_hours_ago", "out_hours_ago"), [(1, 2), (1, -1), (26, 1)])
async def test_reversed_future_or_overlong_entry_is_refused(team, in_hours_ago, out_hours_ago):
    in_at, out_at = get_time_ago(hours=in_hours_ago), get_time_ago(hours=out_hours_ago)
    item = build_manual_entry_item(team.staff, team.site, in_at, out_at)

    assert await team.manager.push_outcomes(item) == ["invalid_input"]
