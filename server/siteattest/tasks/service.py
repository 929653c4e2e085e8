from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, case, exists, update

from siteattest.compiled_query import CompiledQuery
from siteattest.database import Audience, bind_ids
from siteattest.errors import DomainError
from siteattest.members.models import Member
from siteattest.schedules.models import Series, Shift
from siteattest.submissions.models import Submission, SubmissionStatus
from siteattest.sync.batch import Batch
from siteattest.sync.write import CompanyWrite
from siteattest.tasks.models import Task

UNFINISHED_STATUSES = ("open", "rejected")

SiteRowT = TypeVar("SiteRowT", bound=Task | Shift | Series)


class AssigneeUnavailableError(DomainError):
    code = "assignee_unavailable"


def get_managed_row(batch: Batch, model: type[SiteRowT], row_id: UUID) -> SiteRowT:
    batch.actor.require_role("manager")
    row = batch.get_row(model, row_id)
    batch.actor.require_site(row.site_id)
    return row


def require_assignable(member: Member, site_id: UUID) -> None:
    if not (member.active and member.has_site(site_id)):
        raise AssigneeUnavailableError(
            f"member_id {member.id} is deactivated or not assigned to site_id {site_id}"
        )


def build_reassignable_filter(now: datetime) -> ColumnElement[bool]:
    """A past occurrence stays with its member, so that nobody inherits another's missed tasks."""
    is_current = Task.series_id.is_(None) | (Task.due_at > now)
    return Task.status.in_(UNFINISHED_STATUSES) & ~Task.deleted & is_current


def build_submission_exists(status: SubmissionStatus) -> ColumnElement[bool]:
    return exists().where(
        Submission.task_id == Task.id, Submission.is_complete, Submission.status == status
    )


REFRESH_STATUSES_QUERY = CompiledQuery(
    update(Task)
    .where(Task.id == any_(bind_ids("task_ids")))
    .values(
        status=case(
            (build_submission_exists("approved"), "approved"),
            (build_submission_exists("pending"), "submitted"),
            (build_submission_exists("rejected"), "rejected"),
            else_="open",
        ),
        revision=bindparam("new_revision"),
    )
    .returning(Task.assignee_id, Task.site_id)
)


async def refresh_task_statuses(write: CompanyWrite, task_ids: set[UUID]) -> None:
    parameters = {"task_ids": list(task_ids), "new_revision": write.revision}
    for assignee_id, site_id in await write.execute(REFRESH_STATUSES_QUERY, parameters):
        write.record_change(Task, Audience(member_ids={assignee_id}, reviewer_site_ids={site_id}))
