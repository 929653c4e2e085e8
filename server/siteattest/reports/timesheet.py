from datetime import datetime
from typing import NamedTuple

from sqlalchemy import func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.attendance.hours import IS_UNCONFIRMED, WORKED_SECONDS
from siteattest.attendance.models import CheckIn
from siteattest.members.models import Member
from siteattest.reports.scope import ReportScope
from siteattest.sites.models import Site


class TimesheetEntry(NamedTuple):
    member_name: str
    site_name: str
    time_zone: str
    in_at: datetime
    out_at: datetime | None
    worked_seconds: float | None
    is_unconfirmed: bool
    flags: list[str]
    # The latest reason given for a correction or a manual entry.
    reason: str | None


async def load_timesheet(session: AsyncSession, scope: ReportScope) -> list[TimesheetEntry]:
    reasons = func.jsonb_path_query_array(
        CheckIn.history, literal_column("'$[*].reason ? (@ != null)'")
    )
    query = select(
        Member.name,
        Site.name,
        Site.time_zone,
        CheckIn.in_at,
        CheckIn.out_at,
        WORKED_SECONDS,
        IS_UNCONFIRMED,
        CheckIn.flags,
        reasons.op("->>")(-1),
    )
    rows = await session.execute(
        scope.restrict_query(query, CheckIn.in_at)
        .join(Member, Member.id == CheckIn.member_id)
        .order_by(Member.name, Member.id, CheckIn.in_at)
    )
    return [TimesheetEntry._make(row) for row in rows]
