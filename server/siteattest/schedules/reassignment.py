from collections.abc import Iterable
from typing import cast

from sqlalchemy import select

from siteattest.members.models import Member
from siteattest.schedules.expansion import refresh_member_schedules
from siteattest.schedules.models import Occurrence, Series, Shift, ShiftSeries, TaskSeries
from siteattest.schedules.occurrences import merge_schedule_fields
from siteattest.sync.tables import Filter
from siteattest.sync.write import MemberWrite
from siteattest.tasks.models import Task
from siteattest.tasks.service import build_reassignable_filter


async def reassign_member_work(write: MemberWrite, member: Member, successor: Member) -> None:
    """Move the series, remaining shifts and unfinished tasks at the actor's sites to `successor`.

    `successor` gains the sites of that work; the caller checks that the actor may grant them.
    """
    filters_by_model: dict[type[Occurrence | Series], Filter] = {
        Task: build_reassignable_filter(write.now),
        Shift: ~Shift.deleted & (Shift.ends_at > write.now),
        TaskSeries: TaskSeries.next_expansion_at.is_not(None),
        ShiftSeries: ShiftSeries.next_expansion_at.is_not(None),
    }
    has_moved_work = False
    for model, condition in filters_by_model.items():
        query = select(model).where(
            model.member_id == member.id, write.actor.build_site_filter(model.site_id), condition
        )
        field_name = "assignee_id" if model is Task else "member_id"
        for row in cast(Iterable[Occurrence | Series], await write.session.scalars(query)):
            await merge_schedule_fields(write, row, {field_name: successor.id}, write.now)
            has_moved_work = True
            if not successor.has_site(row.site_id):
                successor.set_site_ids({*successor.site_ids, row.site_id})
    if has_moved_work:
        await refresh_member_schedules(write, {member.id, successor.id})
