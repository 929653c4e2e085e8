from sqlalchemy import select

from siteattest.submissions.models import Submission
from siteattest.submissions.scope import build_submission_scope
from siteattest.sync.operation import Operation
from siteattest.sync.tables import Filter, SyncTable, WorkingSet, build_id_filter
from siteattest.tasks.models import Task
from siteattest.tasks.operations import CreateTask, DeleteTask, UpdateTask
from siteattest.tasks.schemas import TaskRow
from siteattest.tasks.scope import build_task_scope
from siteattest.tasks.service import UNFINISHED_STATUSES


def list_snapshot_filters(working_set: WorkingSet) -> list[Filter]:
    actor = working_set.actor
    is_own = (Task.assignee_id == actor.member_id) & ~Task.deleted
    is_unfinished_one_off = Task.series_id.is_(None) & Task.status.in_(UNFINISHED_STATUSES)
    pending_task_ids = select(Submission.task_id).where(
        build_submission_scope(actor), Submission.status == "pending"
    )
    filters: list[Filter] = [
        is_own & (working_set.build_own_range(Task.due_at) | is_unfinished_one_off),
        build_id_filter(Task.id, pending_task_ids),
    ]
    if actor.has_role("supervisor"):
        filters.append(working_set.build_team_range(Task.due_at) & ~Task.deleted)
    return filters


TASK_TABLE = SyncTable(Task, TaskRow, build_task_scope, list_snapshot_filters)
TABLES = [TASK_TABLE]
OPERATIONS: list[type[Operation]] = [CreateTask, UpdateTask, DeleteTask]
