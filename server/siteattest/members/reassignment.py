"""Reassigning a member's work to a successor."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.clock import get_now
from siteattest.members.models import Member
from siteattest.members.permissions import require_manageable
from siteattest.members.service import get_company_member
from siteattest.schedules.reassignment import reassign_member_work
from siteattest.sync.write import MemberWrite
from siteattest.tasks.models import Task
from siteattest.tasks.service import AssigneeUnavailableError, build_reassignable_filter


async def count_open_tasks(session: AsyncSession, actor: Actor, member: Member) -> int:
    """Count the tasks that `reassign_to_successor` would move."""
    query = select(func.count()).where(
        Task.assignee_id == member.id,
        build_reassignable_filter(get_now()),
        actor.build_site_filter(Task.site_id),
    )
    return (await session.scalars(query)).one()


async def reassign_to_successor(write: MemberWrite, member: Member, successor_id: UUID) -> None:
    successor = await get_company_member(write.session, write.actor, successor_id)
    if not successor.active or successor is member:
        raise AssigneeUnavailableError(f"successor_id {successor_id} is not another active member")
    # The successor gains the sites of the work, all of which the actor has.
    if successor.id != write.actor.member_id:
        require_manageable(write.actor, successor.role, site_ids=())
    await reassign_member_work(write, member, successor)
