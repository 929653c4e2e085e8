from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from siteattest.attendance.models import CheckIn
from siteattest.attendance.sync import CHECK_IN_TABLE
from siteattest.auth.dependencies import CurrentActor
from siteattest.resources import DatabaseSession
from siteattest.schemas import Instant
from siteattest.sync.rows import build_changes_response, read_visible_rows
from siteattest.sync.schemas import ChangesResponse
from siteattest.time_ranges import build_range_filter, require_valid_range

MAX_TEAM_RANGE = timedelta(days=8)
# A month, with a margin on each side for sites in other time zones.
MAX_MEMBER_RANGE = timedelta(days=36)

router = APIRouter(tags=["attendance"])


@router.get("/check-ins", response_model=ChangesResponse)
async def list_check_ins(
    start: Annotated[Instant, Query()],
    end: Annotated[Instant, Query()],
    actor: CurrentActor,
    session: DatabaseSession,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
) -> Response:
    """The check-ins in the caller's scope whose `inAt` is from `start` until `end`."""
    max_range = MAX_MEMBER_RANGE if member_id else MAX_TEAM_RANGE
    require_valid_range(start, end, max_range)
    condition = build_range_filter(CheckIn.in_at, start, end)
    if member_id:
        condition &= CheckIn.member_id == member_id
    json_by_table = await read_visible_rows(session, actor, {CHECK_IN_TABLE: condition})
    return build_changes_response(json_by_table)
