"""Queries and changes that apply to tasks and shifts alike."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, true

from siteattest.members.models import Member
from siteattest.schedules.models import Occurrence, Series, Shift
from siteattest.submissions.models import Submission
from siteattest.sync.batch import RowFilter
from siteattest.sync.conflicts import merge_fields
from siteattest.sync.tables import Filter
from siteattest.sync.write import CompanyWrite
from siteattest.tasks.models import Task

# With these loaded, `merge_schedule_fields` finds a former member without a query.
ALL_MEMBERS: RowFilter = (Member, true())


def build_upcoming_filter(model: type[Occurrence], now: datetime) -> Filter:
    return Task.due_at > now if model is Task else Shift.starts_at > now


def build_changeable_filter(model: type[Occurrence]) -> Filter:
    """A series never changes a deleted occurrence, or a task that has a submission."""
    if model is Shift:
        return ~Shift.deleted
    return ~Task.deleted & ~exists().where(Submission.task_id == Task.id, ~Submission.deleted)


def cancel_occurrence(occurrence: Occurrence) -> None:
    """Unlike a member's deletion, this releases the date, so the series can use it again."""
    occurrence.mark_deleted()
    occurrence.occurrence_date = None


async def merge_schedule_fields(
    write: CompanyWrite,
    row: Occurrence | Series,
    values: Mapping[str, object],
    updated_at: datetime,
) -> None:
    """Call `merge_fields`, and remove a reassigned `row` from its former member's phones."""
    former_member_id = row.member_id
    merge_fields(row, values, updated_at)
    if row.member_id != former_member_id:
        former_member = await write.session.get_one(Member, former_member_id)
        former_member.scope_version += 1
    if isinstance(row, Task) and isinstance(assignee_id := values.get("assignee_id"), UUID):
        # An assignee whose edit lost can have worked on the task too: a Manager, while offline.
        assignee_ids = {*row.former_assignee_ids, former_member_id, assignee_id}
        row.former_assignee_ids = sorted(assignee_ids - {row.assignee_id})
