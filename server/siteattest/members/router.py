from uuid import UUID

from fastapi import APIRouter

from siteattest.auth.dependencies import CurrentActor, CurrentWrite
from siteattest.companies.models import Company
from siteattest.invites.schemas import InviteRow
from siteattest.invites.service import list_managed_invites
from siteattest.members.reassignment import count_open_tasks, reassign_to_successor
from siteattest.members.schemas import (
    Deactivation,
    MemberChanges,
    PeopleResponse,
    Reassignment,
    WorkSummary,
)
from siteattest.members.seats import count_used_seats
from siteattest.members.service import (
    change_member,
    end_membership,
    get_company_member,
    get_managed_member,
    list_member_emails,
    restore_member,
)
from siteattest.resources import DatabaseSession

router = APIRouter(tags=["members"])


@router.get("/people")
async def get_people(actor: CurrentActor, session: DatabaseSession) -> PeopleResponse:
    actor.require_role("manager")
    invites = await list_managed_invites(session, actor)
    return PeopleResponse(
        emails_by_member_id=await list_member_emails(session, actor),
        invites=[InviteRow.model_validate(invite) for invite in invites],
        used_seat_count=await count_used_seats(session, actor.company_id),
        seat_limit=(await session.get_one(Company, actor.company_id)).seat_limit,
    )


@router.patch("/members/{member_id}", status_code=204)
async def update_member(member_id: UUID, body: MemberChanges, write: CurrentWrite) -> None:
    await change_member(write, member_id, body)


@router.post("/members/{member_id}/deactivate", status_code=204)
async def deactivate_member(member_id: UUID, body: Deactivation, write: CurrentWrite) -> None:
    member = await get_managed_member(write, member_id)
    if body.successor_id:
        await reassign_to_successor(write, member, body.successor_id)
    await end_membership(write, member)


@router.post("/members/{member_id}/reactivate", status_code=204)
async def reactivate_member(member_id: UUID, write: CurrentWrite) -> None:
    await restore_member(write, await get_managed_member(write, member_id))


@router.get("/members/{member_id}/work")
async def get_work_summary(
    member_id: UUID, actor: CurrentActor, session: DatabaseSession
) -> WorkSummary:
    member = await get_company_member(session, actor, member_id)
    return WorkSummary(open_task_count=await count_open_tasks(session, actor, member))


@router.post("/members/{member_id}/work/reassign", status_code=204)
async def reassign_work(member_id: UUID, body: Reassignment, write: CurrentWrite) -> None:
    member = await get_company_member(write.session, write.actor, member_id)
    await reassign_to_successor(write, member, body.successor_id)
