from datetime import timedelta
from itertools import permutations

import pytest
import time_machine
from sqlalchemy.exc import IntegrityError

from siteattest.attendance.jobs import flag_missed_check_outs
from siteattest.attendance.models import CheckIn
from siteattest.clock import get_now
from tests.attendance.builders import (
    build_check_in_item,
    build_check_out_item,
    build_estimate_item,
    build_manual_entry_item,
    load_check_in,
    load_hours,
    load_is_unconfirmed,
    record_check_in,
)
from tests.support.queries import count_push_queries
from tests.support.times import get_time_ago, parse_site_time


async def test_check_in_elsewhere_closes_the_open_one_at_the_new_in_at(factory, team):
    first_item = await record_check_in(team.owner, team.site, get_time_ago(hours=3))
    second_in_at = get_time_ago(hours=1)

    await record_check_in(team.owner, team.other_site, second_in_at)

    check_in = await load_check_in(factory, first_item)
    assert (check_in.out_at, check_in.flags) == (second_in_at, ["autoClosed"])


async def test_check_in_does_not_close_another_members(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=3))

    await record_check_in(team.supervisor, team.site, get_time_ago(hours=1))

    assert (await load_check_in(factory, item)).out_at is None


async def test_a1_check_in_a_day_later_leaves_an_unconfirmed_missed_check_out(factory, team):
    monday_item = await record_check_in(team.owner, team.site, get_time_ago(hours=24))

    await record_check_in(team.owner, team.other_site, get_now())

    assert (await load_check_in(factory, monday_item)).flags == ["autoClosed", "missedCheckOut"]
    assert await load_is_unconfirmed(factory, monday_item)


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))))
async def test_timeline_is_the_same_in_every_arrival_order(factory, team, arrival_order):
    times = [get_time_ago(hours=hours) for hours in (6, 4, 2)]
    items = [build_check_in_item(team.site, in_at) for in_at in times]

    for index in arrival_order:
        await team.staff.push(items[index])

    out_times = [(await load_check_in(factory, item)).out_at for item in items]
    assert out_times == [times[1], times[2], None]


async def test_one_batch_with_two_open_check_ins_leaves_one_open(factory, team):
    items = [build_check_in_item(team.site, get_time_ago(hours=hours)) for hours in (1, 2)]

    await team.staff.push(*items)

    assert (await load_check_in(factory, items[0])).out_at is None
    assert await load_hours(factory, items[1]) == 1


async def test_auto_closed_check_in_yields_to_its_real_check_out(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=24))
    await record_check_in(team.staff, team.site, get_now())

    await team.staff.push(build_check_out_item(item, get_time_ago(hours=20)))

    assert (await load_check_in(factory, item)).flags == []
    assert await load_hours(factory, item) == 4


async def test_check_out_after_the_next_check_in_does_not_overlap_it(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=5))
    await record_check_in(team.staff, team.site, get_time_ago(hours=3))

    await team.staff.push(build_check_out_item(item))

    assert (await load_check_in(factory, item)).flags == ["autoClosed"]
    assert await load_hours(factory, item) == 2


async def test_database_refuses_two_open_check_ins_of_one_member(factory, team):
    ids = {"company_id": team.company.id, "member_id": team.staff.id, "site_id": team.site.id}

    with pytest.raises(IntegrityError, match="ex_check_ins_one_open"):
        await factory.save(CheckIn(**ids, in_at=get_now()), CheckIn(**ids, in_at=get_now()))


@pytest.mark.parametrize(
    ("in_time", "out_time", "expected_hours"),
    [("2026-10-31 22:00", "2026-11-01 06:00", 9), ("2027-03-13 22:00", "2027-03-14 06:00", 7)],
)
async def test_a3_hours_follow_daylight_saving(factory, team, in_time, out_time, expected_hours):
    in_at, out_at = parse_site_time(in_time), parse_site_time(out_time)
    await factory.update(team.company, expires_at=out_at + timedelta(days=1))

    with time_machine.travel(out_at.timestamp()):
        item = await record_check_in(team.staff, team.site, in_at, out_at)

    assert await load_hours(factory, item) == expected_hours


async def test_check_out_after_16_hours_is_flagged(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=17), get_now())

    assert (await load_check_in(factory, item)).flags == ["missedCheckOut"]


async def test_job_flags_only_check_ins_open_for_over_16_hours(factory, resources, team):
    old_item = await record_check_in(team.staff, team.site, get_time_ago(hours=17))
    recent_item = await record_check_in(team.manager, team.site, get_time_ago(hours=15))

    await flag_missed_check_outs(resources)

    assert (await load_check_in(factory, old_item)).flags == ["missedCheckOut"]
    assert (await load_check_in(factory, recent_item)).flags == []


async def test_estimate_closes_the_check_in_and_stays_unconfirmed(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=20))

    await team.staff.push(build_estimate_item(item, get_time_ago(hours=17)))

    assert await load_hours(factory, item) == 3
    assert await load_is_unconfirmed(factory, item)


async def test_estimate_cannot_lengthen_an_auto_closed_check_in(factory, team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=20))
    await record_check_in(team.staff, team.site, get_time_ago(hours=2))

    await team.staff.push(build_estimate_item(item, get_now()))

    assert await load_hours(factory, item) == 18


async def test_estimate_cannot_replace_an_ordinary_check_out(team):
    item = await record_check_in(team.staff, team.site, get_time_ago(hours=3), get_now())

    outcomes = await team.staff.push_outcomes(build_estimate_item(item, get_time_ago(hours=1)))

    assert outcomes == ["check_out_recorded"]


async def test_query_count_of_a_push_does_not_grow_with_its_items(resources, team):
    async def count_queries(day_offsets):
        items = []
        for days in day_offsets:
            item = build_check_in_item(team.site, get_time_ago(days=days, hours=2))
            times = get_time_ago(days=days, hours=2), get_time_ago(days=days)
            items += [item, build_check_out_item(item, times[1])]
            items.append(build_manual_entry_item(team.staff, team.site, *times))
        return await count_push_queries(resources, team.manager, items)

    assert await count_queries(range(1, 3)) == await count_queries(range(3, 30))
