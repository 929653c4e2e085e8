from itertools import product

import pytest

from siteattest.clock import get_now
from siteattest.members.models import Member
from tests.auth.helpers import get_outcome

ROLES = ["owner", "manager", "supervisor", "staff"]
MANAGED_ROLES = {"owner": ["manager", "supervisor", "staff"], "manager": ["supervisor", "staff"]}


async def patch_member(actor, member, **changes):
    return await actor.request("PATCH", f"/members/{member.id}", changes)


@pytest.mark.parametrize(("actor_role", "current_role"), list(product(ROLES, ROLES)))
async def test_role_changes_only_between_managed_roles(factory, team, actor_role, current_role):
    managed_roles = MANAGED_ROLES.get(actor_role, [])
    members = [await factory.create_member(team.company, current_role, [team.site]) for _ in ROLES]

    accepted_roles = [
        role
        for role, member in zip(ROLES, members, strict=True)
        if (await patch_member(getattr(team, actor_role), member, role=role)).is_success
    ]

    assert accepted_roles == (managed_roles if current_role in managed_roles else [])


@pytest.mark.parametrize("role", ROLES)
async def test_member_cannot_change_their_own_sites(team, role):
    phone = getattr(team, role)

    response = await patch_member(phone, phone, removedSiteIds=[team.site.id])

    assert get_outcome(response) == "forbidden"


async def test_role_change_sends_the_member_a_hint_and_a_snapshot(factory, team, events):
    task = await factory.create_task(team, assignee_id=team.supervisor.id)
    await team.staff.pull_page()
    events.clear()

    await patch_member(team.manager, team.staff, role="supervisor")

    assert str(team.staff.session_id) in dict(events)["sync:changed"]
    assert str(task.id) in await team.staff.pull_rows("tasks")


async def test_manager_cannot_change_the_role_of_a_member_of_another_site(factory, team):
    member = await factory.create_member(team.company, "staff", [team.site, team.other_site])

    assert get_outcome(await patch_member(team.manager, member, role="supervisor")) == "forbidden"


async def test_manager_removes_their_own_site_and_leaves_the_others(factory, team):
    member = await factory.create_member(team.company, "staff", [team.site, team.other_site])

    await patch_member(team.manager, member, removedSiteIds=[team.site.id])

    assert (await factory.load(Member, member.id)).site_ids == [team.other_site.id]


@pytest.mark.parametrize("field", ["addedSiteIds", "removedSiteIds"])
async def test_manager_cannot_change_another_site(team, field):
    response = await patch_member(team.manager, team.staff, **{field: [team.other_site.id]})

    assert get_outcome(response) == "forbidden"


async def test_site_of_another_company_is_not_found(team, other_team):
    response = await patch_member(team.owner, team.staff, addedSiteIds=[other_team.site.id])

    assert get_outcome(response) == "not_found"


async def test_member_of_another_company_is_not_found(team, other_team):
    response = await patch_member(team.owner, other_team.staff, role="manager")

    assert get_outcome(response) == "not_found"


async def test_expired_company_cannot_change_a_role(factory, team):
    await factory.update(team.company, expires_at=get_now())

    response = await patch_member(team.owner, team.staff, role="manager")

    assert get_outcome(response) == "subscription_expired"


async def test_people_is_refused_below_manager(team):
    assert get_outcome(await team.supervisor.get("/people")) == "forbidden"


async def test_manager_gets_no_email_from_another_site(factory, team):
    member = await factory.create_member(team.company, "staff", [team.other_site])

    emails = (await team.manager.get("/people")).json()["emailsByMemberId"]

    assert emails[str(team.staff.id)] == team.staff.user.email
    assert str(member.id) not in emails
