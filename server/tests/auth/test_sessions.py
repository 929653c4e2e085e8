from datetime import timedelta

import time_machine

from siteattest.auth.jobs import delete_expired_credentials
from siteattest.auth.models import AuthSession, EmailCode
from siteattest.clock import get_now
from tests.auth.helpers import build_headers, create_email, get_outcome, request_code


async def post_refresh(http, phone):
    return await http.post("/auth/refresh", json={"refreshToken": phone.refresh_token})


async def test_s9_refresh_works_again_after_a_lost_response(http, team):
    await post_refresh(http, team.staff)

    tokens = (await post_refresh(http, team.staff)).json()

    assert get_outcome(await http.get("/account", headers=build_headers(tokens))) == "ok"


async def test_sign_out_revokes_both_tokens(http, team):
    await http.post("/auth/logout", json={"refreshToken": team.staff.refresh_token})

    assert get_outcome(await post_refresh(http, team.staff)) == "unauthenticated"
    assert get_outcome(await team.staff.get("/account")) == "unauthenticated"


async def test_refresh_is_refused_after_90_idle_days(http, team):
    with time_machine.travel(get_now() + timedelta(days=90)):
        assert get_outcome(await post_refresh(http, team.staff)) == "unauthenticated"


async def test_job_deletes_only_idle_sessions(factory, resources, team):
    refreshed_at = get_now() - timedelta(days=91)
    await factory.update_unsynced(AuthSession, team.staff.session_id, refreshed_at=refreshed_at)

    await delete_expired_credentials(resources)

    assert await factory.load(AuthSession, team.staff.session_id) is None
    assert await factory.load(AuthSession, team.owner.session_id) is not None


async def test_job_deletes_only_expired_codes(factory, resources):
    emails = [create_email(), create_email()]
    with time_machine.travel(get_now() - timedelta(minutes=16)):
        await request_code(factory, emails[0])
    await request_code(factory, emails[1])

    await delete_expired_credentials(resources)

    rows = await factory.load_all(EmailCode, EmailCode.email.in_(emails))
    assert [row.email for row in rows] == [emails[1]]
