from datetime import timedelta

import pytest
import time_machine

from siteattest.auth.models import User
from siteattest.clock import get_now
from tests.auth.helpers import (
    PASSWORD,
    build_headers,
    create_invite_code,
    get_outcome,
    post_login,
    set_password,
    sign_in_by_code,
)

NEW_PASSWORD = "a different passphrase"


@pytest.fixture
async def staff(factory, team):
    await set_password(factory, team.staff)
    return team.staff


async def put_password(phone, current_password):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await phone.request("PUT", "/account/password", body)


async def put_password_without_current(http, session):
    body = {"newPassword": NEW_PASSWORD}
    return await http.put("/account/password", json=body, headers=build_headers(session))


async def test_changed_password_replaces_the_old_one(http, staff):
    await put_password(staff, PASSWORD)

    assert get_outcome(await post_login(http, staff.user.email, NEW_PASSWORD)) == "ok"
    assert get_outcome(await post_login(http, staff.user.email)) == "invalid_credentials"


@pytest.mark.parametrize("current_password", [None, "wrong password"])
async def test_password_change_needs_the_current_password(staff, current_password):
    assert get_outcome(await put_password(staff, current_password)) == "wrong_password"


async def test_password_change_ends_only_the_other_sessions(http, staff):
    other_session = (await post_login(http, staff.user.email)).json()

    await put_password(staff, PASSWORD)

    assert (await http.get("/account", headers=build_headers(other_session))).status_code == 401
    assert get_outcome(await staff.get("/account")) == "ok"


async def test_sign_in_by_code_resets_a_forgotten_password(factory, http, staff):
    session = (await sign_in_by_code(factory, staff.user.email))["session"]

    await put_password_without_current(http, session)

    assert get_outcome(await post_login(http, staff.user.email, NEW_PASSWORD)) == "ok"


async def test_reset_ends_15_minutes_after_the_sign_in(factory, http, staff):
    with time_machine.travel(get_now() - timedelta(minutes=16)):
        session = (await sign_in_by_code(factory, staff.user.email))["session"]
    refresh = await http.post("/auth/refresh", json={"refreshToken": session["refreshToken"]})

    response = await put_password_without_current(http, refresh.json())

    assert get_outcome(response) == "wrong_password"


async def test_changed_name_reaches_colleagues(team):
    await team.owner.pull_page()

    await team.staff.request("PUT", "/account/name", {"name": " Ana Núñez "})

    assert (await team.owner.pull_rows("members"))[str(team.staff.id)]["name"] == "Ana Núñez"


async def test_deleting_an_account_removes_the_login(factory, team, staff):
    await staff.post("/account/delete", {"currentPassword": PASSWORD})

    assert await factory.load(User, staff.user.id) is None
    assert get_outcome(await staff.get("/account")) == "unauthenticated"
    assert staff.user.email not in (await team.owner.get("/people")).text


async def test_deleting_an_account_keeps_its_work_records(factory, team):
    item = await team.staff.submit(await factory.create_task(team))

    await team.staff.post("/account/delete", {})

    assert item["entityId"] in await team.owner.pull_rows("submissions")
    assert not (await team.manager.pull_rows("members"))[str(team.staff.id)]["active"]


async def test_deleting_an_account_needs_its_password(staff):
    assert get_outcome(await staff.post("/account/delete", {})) == "wrong_password"


async def test_owner_cannot_delete_their_account_alone(team):
    assert get_outcome(await team.owner.post("/account/delete", {})) == "owner_required"


async def test_account_can_be_deleted_in_an_expired_company(factory, team):
    await factory.update(team.company, expires_at=get_now())

    assert get_outcome(await team.staff.post("/account/delete", {})) == "ok"


async def test_former_member_deletes_their_login(factory, http, team, staff):
    await team.owner.post(f"/members/{staff.id}/deactivate", {})

    await http.post("/auth/delete", json={"email": staff.user.email, "password": PASSWORD})

    assert await factory.load(User, staff.user.id) is None


async def test_active_member_cannot_delete_their_login_as_a_former_member(http, staff):
    body = {"email": staff.user.email, "password": PASSWORD}

    assert get_outcome(await http.post("/auth/delete", json=body)) == "already_member"


async def test_deleting_an_unverified_login_keeps_the_invites_of_other_companies(
    http, team, other_team
):
    code = await create_invite_code(other_team.owner, team.staff.user.email)

    (await team.staff.post("/account/delete", {})).raise_for_status()

    assert get_outcome(await http.post("/invites/preview", json={"code": code})) == "ok"
