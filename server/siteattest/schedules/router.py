from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Response

from siteattest.auth.dependencies import CurrentActor
from siteattest.resources import DatabaseSession
from siteattest.schedules.models import Shift
from siteattest.schedules.sync import SHIFT_TABLE
from siteattest.schemas import Instant
from siteattest.sync.rows import build_changes_response, read_visible_rows
from siteattest.sync.schemas import ChangesResponse
from siteattest.time_ranges import build_range_filter, require_valid_range

# A week, with a margin for sites in different time zones.
MAX_RANGE = timedelta(days=10)

router = APIRouter(tags=["schedules"])


@router.get("/shifts", response_model=ChangesResponse)
async def list_shifts(
    start: Annotated[Instant, Query()],
    end: Annotated[Instant, Query()],
    actor: CurrentActor,
    session: DatabaseSession,
) -> Response:
    """The shifts that start from `start` until `end`."""
    require_valid_range(start, end, MAX_RANGE)
    is_in_range = build_range_filter(Shift.starts_at, start, end) & ~Shift.deleted
    return build_changes_response(
        await read_visible_rows(session, actor, {SHIFT_TABLE: is_in_range})
    )
