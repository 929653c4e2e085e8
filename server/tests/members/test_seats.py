import asyncio
from datetime import timedelta

import time_machine

from siteattest.clock import get_now
from tests.auth.helpers import (
    create_email,
    create_invite_code,
    get_outcome,
    post_invites,
    post_signup,
)

TEAM_SIZE = 4


async def get_used_seat_count(team):
    return (await team.owner.get("/people")).json()["usedSeatCount"]


async def test_only_active_members_and_pending_invites_hold_seats(team):
    await team.owner.post(f"/members/{team.staff.id}/deactivate", {})
    await post_invites(team.owner, create_email(), create_email())
    with time_machine.travel(get_now() - timedelta(days=8)):
        await create_invite_code(team.owner)

    assert await get_used_seat_count(team) == TEAM_SIZE - 1 + 2


async def test_list_that_exceeds_the_free_seats_creates_no_invite(factory, team):
    await factory.update(team.company, seat_limit=TEAM_SIZE + 1)

    response = await post_invites(team.owner, create_email(), create_email())

    assert get_outcome(response) == "seat_limit_reached"
    assert await get_used_seat_count(team) == TEAM_SIZE


async def test_invitee_takes_the_last_seat(factory, http, team):
    await factory.update(team.company, seat_limit=TEAM_SIZE + 1)
    code = await create_invite_code(team.owner)

    assert get_outcome(await post_signup(http, inviteCode=code)) == "ok"


async def test_reissue_needs_no_second_seat(factory, team):
    await factory.update(team.company, seat_limit=TEAM_SIZE + 1)
    await post_invites(team.owner)
    [invite] = (await team.owner.get("/people")).json()["invites"]

    assert get_outcome(await team.owner.post(f"/invites/{invite['id']}/reissue")) == "ok"


async def test_concurrent_invites_cannot_exceed_the_limit(factory, team):
    await factory.update(team.company, seat_limit=TEAM_SIZE + 2)

    responses = await asyncio.gather(*(post_invites(team.owner) for _ in range(8)))

    assert sorted(map(get_outcome, responses)) == ["ok"] * 2 + ["seat_limit_reached"] * 6


async def test_concurrent_signups_cannot_exceed_a_lowered_limit(factory, http, team):
    codes = [await create_invite_code(team.owner) for _ in range(8)]
    await factory.update(team.company, seat_limit=TEAM_SIZE + 2)

    responses = await asyncio.gather(*(post_signup(http, inviteCode=code) for code in codes))

    assert sorted(map(get_outcome, responses)) == ["ok"] * 2 + ["seat_limit_reached"] * 6


async def test_concurrent_signups_with_one_code_admit_one_member(http, team):
    code = await create_invite_code(team.owner)

    responses = await asyncio.gather(*(post_signup(http, inviteCode=code) for _ in range(4)))

    assert sorted(map(get_outcome, responses)) == ["invalid_invite"] * 3 + ["ok"]


async def test_reactivation_needs_a_free_seat(factory, team):
    await team.owner.post(f"/members/{team.staff.id}/deactivate", {})
    await factory.update(team.company, seat_limit=TEAM_SIZE - 1)

    response = await team.owner.post(f"/members/{team.staff.id}/reactivate")

    assert get_outcome(response) == "seat_limit_reached"
