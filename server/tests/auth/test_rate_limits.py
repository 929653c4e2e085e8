import socket

import pytest
from limits import RateLimitItemPerMinute

from siteattest.auth import rate_limits
from tests.auth.helpers import (
    create_email,
    get_outcome,
    post_code,
    post_login,
    post_signup,
    request_code,
    set_password,
)


@pytest.fixture
def unreachable_redis(settings, monkeypatch):
    """Points the limiter at a port that this test holds and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
        monkeypatch.setattr(settings, "redis_url", url)
        yield


async def guess_passwords(http, email, count=10):
    for _ in range(count):
        await post_login(http, email, "wrong password")


async def test_correct_password_is_refused_after_10_wrong_ones(factory, http, team):
    await set_password(factory, team.staff)

    await guess_passwords(http, team.staff.user.email)

    assert (await post_login(http, team.staff.user.email)).status_code == 429


async def test_blocked_email_does_not_block_a_colleague_at_the_same_address(factory, http, team):
    await set_password(factory, team.supervisor)

    await guess_passwords(http, team.staff.user.email, count=15)

    assert get_outcome(await post_login(http, team.supervisor.user.email)) == "ok"


async def test_mailed_code_signs_in_while_passwords_are_blocked(factory, http, team):
    email = team.staff.user.email
    await guess_passwords(http, email)

    response = await post_code(http, email, await request_code(factory, email))

    assert get_outcome(response) == "ok"


async def test_correct_password_resets_the_count(factory, http, team):
    await set_password(factory, team.staff)
    await guess_passwords(http, team.staff.user.email, count=9)

    await post_login(http, team.staff.user.email)

    assert get_outcome(await post_login(http, team.staff.user.email)) == "ok"


async def test_signup_shares_the_password_limit(http, team):
    await guess_passwords(http, team.staff.user.email)

    assert get_outcome(await post_signup(http, team.staff.user.email)) == "rate_limited"


async def test_correct_code_is_refused_after_10_wrong_ones(factory, http):
    email = create_email()
    code = await request_code(factory, email)

    for _ in range(10):
        await post_code(http, email, "AAAA-AAAA")

    assert get_outcome(await post_code(http, email, code)) == "rate_limited"


async def test_email_receives_at_most_5_codes(http):
    body = {"email": create_email()}

    outcomes = [get_outcome(await http.post("/auth/magic", json=body)) for _ in range(6)]

    assert outcomes == ["ok"] * 5 + ["rate_limited"]


async def test_invite_code_guesses_count_against_the_address(http, monkeypatch):
    monkeypatch.setattr(rate_limits, "REQUESTS_PER_ADDRESS", RateLimitItemPerMinute(1))

    await http.post("/invites/preview", json={"code": "AAAA-AAAA"})

    assert get_outcome(await post_signup(http, inviteCode="AAAA-AAAC")) == "rate_limited"


@pytest.mark.usefixtures("unreachable_redis")
async def test_login_works_while_redis_is_down(factory, http, team):
    await set_password(factory, team.staff)

    assert get_outcome(await post_login(http, team.staff.user.email)) == "ok"


@pytest.mark.usefixtures("unreachable_redis")
async def test_guesses_stay_limited_while_redis_is_down(http):
    email = create_email()

    await guess_passwords(http, email)

    assert get_outcome(await post_login(http, email)) == "rate_limited"
