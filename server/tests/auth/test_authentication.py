import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from siteattest.auth.tokens import decode_access_token, encode_access_token
from siteattest.clock import get_now
from siteattest.errors import UnauthenticatedError


async def test_concurrent_loads_return_each_session_its_own_actor(resources, team, other_team):
    phones = [team.staff, team.owner, other_team.manager]

    actors = await asyncio.gather(
        *(resources.actor_loader.load_actor(phone.session_id) for phone in phones)
    )

    assert [actor.member_id for actor in actors] == [phone.id for phone in phones]


async def test_revoked_session_fails_only_its_own_load(resources, team):
    revoked, valid = await asyncio.gather(
        resources.actor_loader.load_actor(uuid4()),
        resources.actor_loader.load_actor(team.staff.session_id),
        return_exceptions=True,
    )

    assert isinstance(revoked, UnauthenticatedError)
    assert valid.member_id == team.staff.id


async def test_cancelled_load_does_not_cancel_a_concurrent_one(resources, team):
    cancelled = asyncio.create_task(resources.actor_loader.load_actor(team.owner.session_id))
    remaining = asyncio.create_task(resources.actor_loader.load_actor(team.staff.session_id))
    await asyncio.sleep(0)

    cancelled.cancel()

    assert (await remaining).member_id == team.staff.id


async def test_concurrent_loads_of_one_session_do_not_share_site_ids(resources, team):
    first, second = await asyncio.gather(
        resources.actor_loader.load_actor(team.manager.session_id),
        resources.actor_loader.load_actor(team.manager.session_id),
    )

    first.site_ids.append(uuid4())

    assert second.site_ids == [team.site.id]


def test_access_token_expires_after_it_has_been_verified(settings):
    token = encode_access_token(uuid4(), settings)
    decode_access_token(token, settings)
    expires_at = get_now() + timedelta(seconds=settings.access_token_lifetime_seconds)

    with time_machine.travel(expires_at), pytest.raises(UnauthenticatedError):
        decode_access_token(token, settings)
