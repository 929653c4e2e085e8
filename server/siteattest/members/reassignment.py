"""Handing a member's open tasks to another member."""

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.clock import get_now
from siteattest.members.models import Member
from siteattest.members.schemas import OpenTaskSummary
from siteattest.sync.conflicts import merge_fields
from siteattest.sync.write import MemberWrite
from siteattest.tasks.models import Task
from siteattest.tasks.service import AssigneeUnavailableError, record_former_assignee


def build_open_task_filter(actor: Actor, member: Member) -> ColumnElement[bool]:
    """A past occurrence of a series stays with the member who missed it."""
    return and_(
        Task.assignee_id == member.id,
        Task.status.in_(["open", "rejected"]),
        ~Task.deleted,
        Task.series_id.is_(None) | (Task.due_at > get_now()),
        actor.build_site_filter(Task.site_id),
    )


async def summarize_open_tasks(
    session: AsyncSession, actor: Actor, member: Member
) -> OpenTaskSummary:
    query = select(Task.site_id, func.count()).where(build_open_task_filter(actor, member))
    rows = (await session.execute(query.group_by(Task.site_id))).all()
    return OpenTaskSummary(
        task_count=sum(task_count for _, task_count in rows),
        site_ids=[site_id for site_id, _ in rows],
    )


async def move_open_tasks(write: MemberWrite, former_assignee: Member, assignee: Member) -> int:
    """Move the tasks at the sites that `assignee` has, and return their count."""
    if not assignee.active or assignee is former_assignee:
        raise AssigneeUnavailableError(f"member_id {assignee.id} is not another active member")
    query = select(Task).where(build_open_task_filter(write.actor, former_assignee))
    tasks = [task for task in await write.session.scalars(query) if assignee.has_site(task.site_id)]
    for task in tasks:
        merge_fields(task, {"assignee_id": assignee.id}, write.now)
        record_former_assignee(task, former_assignee)
    return len(tasks)
