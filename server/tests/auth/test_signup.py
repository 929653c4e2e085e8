import asyncio
from datetime import datetime, timedelta

import pytest

from tests.auth.helpers import (
    NEW_COMPANY,
    build_headers,
    create_email,
    create_invite_code,
    get_outcome,
    load_mailed_code,
    post_login,
    post_signup,
    set_password,
    sign_in_by_code,
)


async def test_signup_creates_an_owner_with_a_7_day_trial_in_the_given_time_zone(http):
    session = (await post_signup(http)).json()

    company = session["company"]
    created_at = datetime.fromisoformat(company["createdAt"])
    trial_duration = datetime.fromisoformat(company["trialEndsAt"]) - created_at
    assert session["member"]["role"] == "owner"
    assert company["timeZone"] == "Europe/Madrid"
    assert abs(trial_duration - timedelta(days=7)) < timedelta(minutes=1)


async def test_signup_session_pulls_its_company(http):
    session = (await post_signup(http)).json()

    page = (await http.get("/sync/pull", headers=build_headers(session))).json()

    assert [row["id"] for row in page["changes"]["companies"]] == [session["company"]["id"]]


async def test_email_is_trimmed_and_case_insensitive(http):
    email = create_email()
    await post_signup(http, f" {email.upper()} ")

    assert get_outcome(await post_login(http, email)) == "ok"


@pytest.mark.parametrize(
    "overrides",
    [
        {"password": "short"},
        {"password": None},
        {"password": "has a \x00 byte"},
        {"name": "  "},
        {"company": None},
        {"company": NEW_COMPANY, "inviteCode": "ACDE-FHJK"},
        {"company": NEW_COMPANY | {"timeZone": "Mars/Olympus"}},
    ],
)
async def test_signup_refuses_invalid_input(http, overrides):
    assert get_outcome(await post_signup(http, **overrides)) == "invalid_input"


async def test_signup_refuses_the_email_of_another_login(http, team):
    assert get_outcome(await post_signup(http, team.staff.user.email)) == "email_taken"


async def test_signup_refuses_a_second_active_membership(http):
    email = create_email()
    await post_signup(http, email)

    assert get_outcome(await post_signup(http, email)) == "already_member"


async def test_concurrent_signups_with_one_email_create_one_login(http):
    email = create_email()

    responses = await asyncio.gather(*(post_signup(http, email) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_mailed_code_verifies_the_email_from_the_signup_session(factory, http):
    email = create_email()
    headers = build_headers((await post_signup(http, email)).json())
    code = await load_mailed_code(factory, email)

    await http.post("/account/email/verify", json={"code": code}, headers=headers)

    assert (await http.get("/account", headers=headers)).json()["isEmailVerified"]


async def test_email_token_signs_up_a_verified_login_without_a_password(factory, http):
    email = create_email()
    token = (await sign_in_by_code(factory, email))["emailToken"]

    session = (await post_signup(http, email, password=None, emailToken=token)).json()

    account = (await http.get("/account", headers=build_headers(session))).json()
    assert (account["isEmailVerified"], account["hasPassword"]) == (True, False)


async def test_email_token_is_bound_to_its_email(factory, http):
    token = (await sign_in_by_code(factory, create_email()))["emailToken"]

    assert get_outcome(await post_signup(http, emailToken=token)) == "invalid_email_token"


async def test_access_token_is_not_an_email_token(http, team):
    response = await post_signup(http, team.staff.user.email, emailToken=team.staff.access_token)

    assert get_outcome(response) == "invalid_email_token"


async def test_former_member_joins_another_company(factory, http, team, other_team):
    await set_password(factory, team.staff)
    await team.owner.post(f"/members/{team.staff.id}/deactivate", {})
    code = await create_invite_code(other_team.owner)

    await post_signup(http, team.staff.user.email, inviteCode=code)

    session = (await post_login(http, team.staff.user.email)).json()
    assert session["company"]["id"] == str(other_team.company.id)


async def test_former_member_who_rejoins_keeps_their_member_id(factory, http, team):
    await set_password(factory, team.staff)
    await team.owner.post(f"/members/{team.staff.id}/deactivate", {})
    code = await create_invite_code(team.owner, role="supervisor")

    member = (await post_signup(http, team.staff.user.email, inviteCode=code)).json()["member"]

    assert (member["id"], member["role"]) == (str(team.staff.id), "supervisor")


async def test_invite_code_does_not_open_an_existing_login(http, team, other_team):
    await team.owner.post(f"/members/{team.staff.id}/deactivate", {})
    code = await create_invite_code(other_team.owner, team.staff.user.email)

    response = await post_signup(http, team.staff.user.email, inviteCode=code)

    assert get_outcome(response) == "email_taken"
