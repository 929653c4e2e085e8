import asyncio

import pytest

from siteattest.auth.models import User
from siteattest.clock import get_now
from siteattest.members.models import Member
from siteattest.photos.storage import PhotoStorage
from siteattest.submissions.models import Submission
from siteattest.sync.models import AppliedOperation
from siteattest.tasks.models import Task
from tests.auth.helpers import get_outcome, post_invites, set_password
from tests.support.phone import build_task_item


async def post_transfer(actor, member):
    return await actor.post("/company/transfer", {"memberId": member.id})


async def test_transfer_leaves_the_former_owner_a_manager_of_every_site(factory, team):
    await post_transfer(team.owner, team.staff)

    former_owner = await factory.load(Member, team.owner.id)
    assert (await factory.load(Member, team.staff.id)).role == "owner"
    assert former_owner.role == "manager"
    assert set(former_owner.site_ids) == {team.site.id, team.other_site.id}


async def test_concurrent_transfers_leave_one_owner(factory, team):
    await asyncio.gather(
        post_transfer(team.owner, team.staff), post_transfer(team.owner, team.supervisor)
    )

    members = await factory.load_all(Member, Member.company_id == team.company.id)
    assert [member.role for member in members].count("owner") == 1


async def test_transfer_to_a_deactivated_member_is_refused(team):
    await team.owner.post(f"/members/{team.staff.id}/deactivate", {})

    assert get_outcome(await post_transfer(team.owner, team.staff)) == "member_unavailable"


@pytest.mark.parametrize("path", ["/company/transfer", "/company/delete"])
async def test_manager_is_refused(team, path):
    assert get_outcome(await team.manager.post(path, {"memberId": team.staff.id})) == "forbidden"


@pytest.mark.parametrize("path", ["/company/transfer", "/company/delete"])
async def test_owner_must_confirm_their_password(factory, team, path):
    await set_password(factory, team.owner)

    response = await team.owner.post(path, {"memberId": team.staff.id})

    assert get_outcome(response) == "wrong_password"


async def test_deletion_removes_the_records_and_photo_files(factory, settings, team):
    item = await team.staff.submit(await factory.create_task(team))
    await post_invites(team.owner)

    await team.owner.post("/company/delete", {})

    assert await factory.load(Submission, item["entityId"]) is None
    assert not PhotoStorage(settings.photo_directory, team.company.id).company_directory.exists()


async def test_deletion_removes_only_the_companys_idempotency_keys(factory, team, other_team):
    item, other_item = build_task_item(team), build_task_item(other_team)
    await team.manager.push(item)
    await other_team.manager.push(other_item)

    await team.owner.post("/company/delete", {})

    is_pushed = AppliedOperation.operation_id.in_([item["id"], other_item["id"]])
    keys = await factory.load_all(AppliedOperation, is_pushed)
    assert [key.member_id for key in keys] == [other_team.manager.id]


async def test_deletion_removes_the_tasks(factory, team):
    task = await factory.create_task(team)

    await team.owner.post("/company/delete", {})

    assert await factory.load(Task, task.id) is None


async def test_deletion_ends_every_session_and_removes_only_the_owners_login(factory, team):
    await team.owner.post("/company/delete", {})

    assert get_outcome(await team.staff.get("/sync/pull")) == "unauthenticated"
    assert await factory.load(User, team.owner.user.id) is None
    assert await factory.load(User, team.staff.user.id) is not None


async def test_deletion_leaves_another_company_its_photos(factory, settings, team, other_team):
    await other_team.staff.submit(await factory.create_task(other_team))

    await team.owner.post("/company/delete", {})

    assert PhotoStorage(settings.photo_directory, other_team.company.id).company_directory.exists()


async def test_expired_company_can_be_deleted_but_not_transferred(factory, team):
    await factory.update(team.company, expires_at=get_now())

    assert get_outcome(await post_transfer(team.owner, team.staff)) == "subscription_expired"
    assert get_outcome(await team.owner.post("/company/delete", {})) == "ok"
