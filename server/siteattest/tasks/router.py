from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from siteattest.auth.dependencies import CurrentActor
from siteattest.resources import DatabaseSession
from siteattest.schemas import Instant
from siteattest.submissions.models import Submission
from siteattest.submissions.sync import SUBMISSION_TABLE
from siteattest.sync.rows import build_changes_response, read_visible_rows
from siteattest.sync.schemas import ChangesResponse
from siteattest.sync.tables import build_id_filter
from siteattest.tasks.models import Task
from siteattest.tasks.sync import TASK_TABLE
from siteattest.time_ranges import build_range_filter, require_valid_range

MAX_RANGE = timedelta(days=8)

router = APIRouter(tags=["tasks"])


@router.get("/tasks", response_model=ChangesResponse)
async def list_tasks(
    start: Annotated[Instant, Query()],
    end: Annotated[Instant, Query()],
    actor: CurrentActor,
    session: DatabaseSession,
) -> Response:
    """The tasks due from `start` until `end`, with their submissions."""
    require_valid_range(start, end, MAX_RANGE)
    is_due = build_range_filter(Task.due_at, start, end) & ~Task.deleted
    task_ids = select(Task.id).where(TASK_TABLE.build_scope(actor), is_due)
    filters_by_table = {
        TASK_TABLE: is_due,
        SUBMISSION_TABLE: build_id_filter(Submission.task_id, task_ids),
    }
    return build_changes_response(await read_visible_rows(session, actor, filters_by_table))
