"""Hashing takes tens of milliseconds, during which other requests run."""

import pytest

from siteattest.auth import passwords
from siteattest.auth.models import User
from tests.auth.helpers import PASSWORD, get_outcome, post_login, post_signup, set_password

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "a different passphrase"}


@pytest.fixture
async def staff(factory, team):
    await set_password(factory, team.staff)
    return team.staff


@pytest.fixture
async def former_member(team, staff):
    await team.owner.post(f"/members/{staff.id}/deactivate", {})
    return staff


@pytest.fixture
def before_hashing(monkeypatch):
    """Registers a coroutine function that runs before each hash."""
    run_in_executor = passwords.run_in_executor

    def register_callback(callback):
        async def run_after_callback(*arguments):
            await callback()
            return await run_in_executor(*arguments)

        monkeypatch.setattr(passwords, "run_in_executor", run_after_callback)

    return register_callback


@pytest.fixture
def connection_counts(staff, resources, before_hashing):
    """The number of pooled connections in use at each hash."""
    counts = []

    async def record_count():
        counts.append(resources.engine.pool.checkedout())

    before_hashing(record_count)
    return counts


@pytest.fixture
def concurrent_password_reset(factory, staff, before_hashing):
    async def clear_password():
        await factory.update_unsynced(User, staff.user.id, password_hash=None)

    before_hashing(clear_password)


async def test_sign_in_holds_no_connection(http, staff, connection_counts):
    (await post_login(http, staff.user.email)).raise_for_status()

    assert connection_counts == [0]


async def test_password_change_holds_no_connection(staff, connection_counts):
    (await staff.request("PUT", "/account/password", PASSWORD_CHANGE)).raise_for_status()

    assert connection_counts == [0, 0]


async def test_account_deletion_holds_no_connection(staff, connection_counts):
    (await staff.post("/account/delete", {"currentPassword": PASSWORD})).raise_for_status()

    assert connection_counts == [0]


async def test_signup_of_a_former_member_holds_no_connection(
    http, former_member, connection_counts
):
    (await post_signup(http, former_member.user.email)).raise_for_status()

    assert connection_counts == [0, 0]


@pytest.mark.usefixtures("concurrent_password_reset")
async def test_sign_in_is_refused_when_the_password_is_reset_meanwhile(http, staff):
    response = await post_login(http, staff.user.email)

    assert get_outcome(response) == "invalid_credentials"


@pytest.mark.usefixtures("concurrent_password_reset")
async def test_password_change_is_refused_when_the_password_is_reset_meanwhile(staff):
    response = await staff.request("PUT", "/account/password", PASSWORD_CHANGE)

    assert get_outcome(response) == "wrong_password"
