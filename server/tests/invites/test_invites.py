from datetime import timedelta

import pytest
import time_machine

from siteattest.clock import get_now
from tests.auth.helpers import (
    build_headers,
    create_email,
    create_invite_code,
    get_outcome,
    load_latest_mail,
    load_mailed_code,
    post_invites,
    post_signup,
)


async def list_invites(phone):
    return (await phone.get("/people")).json()["invites"]


async def test_mailed_code_joins_with_the_invited_role_and_sites(factory, http, team):
    email = create_email()
    await post_invites(team.manager, email, role="supervisor", sites=[team.site])

    response = await post_signup(http, email, inviteCode=await load_mailed_code(factory, email))

    member = response.json()["member"]
    assert (member["role"], member["siteIds"]) == ("supervisor", [str(team.site.id)])


async def test_new_member_reaches_the_phones_of_the_company(http, team):
    code = await create_invite_code(team.owner)
    await team.owner.pull_page()

    session = (await post_signup(http, inviteCode=code)).json()

    assert session["member"]["id"] in await team.owner.pull_rows("members")


async def test_invite_code_does_not_verify_the_email(http, team):
    email = create_email()
    code = await create_invite_code(team.owner, email)

    session = (await post_signup(http, email, inviteCode=code)).json()

    account = (await http.get("/account", headers=build_headers(session))).json()
    assert not account["isEmailVerified"]


async def test_preview_describes_the_invite(http, team):
    email = create_email()
    code = await create_invite_code(team.owner, email)

    preview = (await http.post("/invites/preview", json={"code": code.lower()})).json()

    assert preview == {"companyName": "Brightway Cleaning", "email": email, "role": "staff"}


async def test_code_is_single_use(http, team):
    code = await create_invite_code(team.owner)
    await post_signup(http, inviteCode=code)

    assert get_outcome(await post_signup(http, inviteCode=code)) == "invalid_invite"


async def test_code_expires_after_7_days(http, team):
    with time_machine.travel(get_now() - timedelta(days=7)):
        code = await create_invite_code(team.owner)

    assert get_outcome(await post_signup(http, inviteCode=code)) == "invalid_invite"


async def test_pasted_list_skips_duplicates_members_and_pending_invites(team):
    new_email, invited_email, member_email = create_email(), create_email(), team.staff.user.email
    await post_invites(team.owner, invited_email)

    emails = [new_email, new_email.upper(), invited_email, member_email]
    result = (await post_invites(team.owner, *emails)).json()

    assert [invite["email"] for invite in result["invites"]] == [new_email]
    assert result["skippedEmails"] == [invited_email, member_email]


async def test_names_stay_text_in_the_mail(factory, team):
    email = create_email()
    await factory.update(team.company, name="<b>{Shine}</b>")

    await post_invites(team.owner, email)

    assert "&lt;b&gt;{Shine}" in (await load_latest_mail(factory, email)).html_body


@pytest.mark.parametrize(
    ("inviter", "role", "expected"),
    [
        ("owner", "manager", "ok"),
        ("owner", "owner", "invalid_input"),
        ("manager", "supervisor", "ok"),
        ("manager", "manager", "forbidden"),
        ("supervisor", "staff", "forbidden"),
        ("staff", "staff", "forbidden"),
    ],
)
async def test_inviter_grants_only_lower_roles(team, inviter, role, expected):
    assert get_outcome(await post_invites(getattr(team, inviter), role=role)) == expected


async def test_manager_cannot_invite_to_another_site(team):
    assert get_outcome(await post_invites(team.manager, sites=[team.other_site])) == "forbidden"


async def test_owner_cannot_invite_to_a_site_of_another_company(team, other_team):
    assert get_outcome(await post_invites(team.owner, sites=[other_team.site])) == "not_found"


async def test_reissue_replaces_the_code(http, team):
    old_code = await create_invite_code(team.owner)
    [invite] = await list_invites(team.owner)

    new_code = (await team.owner.post(f"/invites/{invite['id']}/reissue")).json()["code"]

    assert get_outcome(await post_signup(http, inviteCode=old_code)) == "invalid_invite"
    assert get_outcome(await post_signup(http, inviteCode=new_code)) == "ok"


async def test_revoked_code_is_refused(http, team):
    code = await create_invite_code(team.owner)
    [invite] = await list_invites(team.owner)

    await team.owner.request("DELETE", f"/invites/{invite['id']}")

    assert get_outcome(await post_signup(http, inviteCode=code)) == "invalid_invite"


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/reissue"), ("DELETE", "")])
async def test_changing_an_invite_takes_the_right_to_create_it(team, other_team, method, suffix):
    await post_invites(team.owner, role="manager")
    [invite] = await list_invites(team.owner)
    path = f"/invites/{invite['id']}{suffix}"

    assert get_outcome(await team.manager.request(method, path)) == "forbidden"
    assert get_outcome(await other_team.owner.request(method, path)) == "not_found"


async def test_manager_lists_only_the_invites_that_they_could_create(team):
    email = create_email()
    await post_invites(team.owner, email, sites=[team.site])
    await post_invites(team.owner, sites=[team.other_site])

    assert [invite["email"] for invite in await list_invites(team.manager)] == [email]


async def test_deactivating_the_inviter_revokes_the_invite(team):
    await post_invites(team.manager, sites=[team.site])

    await team.owner.post(f"/members/{team.manager.id}/deactivate", {})

    assert await list_invites(team.owner) == []


async def test_demoting_the_inviter_revokes_the_invite(team):
    await post_invites(team.manager, sites=[team.site])

    await team.owner.request("PATCH", f"/members/{team.manager.id}", {"role": "supervisor"})

    assert await list_invites(team.owner) == []


async def test_code_is_refused_after_the_inviter_lost_its_site(factory, http, team):
    code = await create_invite_code(team.manager, sites=[team.site])

    await factory.update(team.manager.member, site_ids=[])

    assert get_outcome(await post_signup(http, inviteCode=code)) == "invalid_invite"


async def test_expired_company_neither_invites_nor_admits(factory, http, team):
    code = await create_invite_code(team.owner)

    await factory.update(team.company, expires_at=get_now())

    assert get_outcome(await post_invites(team.owner)) == "subscription_expired"
    assert get_outcome(await post_signup(http, inviteCode=code)) == "subscription_expired"
