"""The one computation behind the Reports screen, the summary CSV and the summary PDF."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from unicodedata import normalize
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.clock import get_now
from siteattest.members.models import Member
from siteattest.reports import queries
from siteattest.reports.schemas import (
    DayCounts,
    Figures,
    ReportRow,
    ReportSummary,
    UnsyncedMember,
    calculate_percent,
    convert_to_hours,
)
from siteattest.reports.scope import ReportScope


@dataclass
class Aggregates:
    """The columns of the grouped queries, for one site, one member or the total."""

    approved_count: int = 0
    rejected_count: int = 0
    pending_count: int = 0
    due_count: int = 0
    completed_count: int = 0
    missed_count: int = 0
    late_count: int = 0
    worked_seconds: float | None = None
    unconfirmed_seconds: float | None = None
    unconfirmed_count: int = 0
    open_check_in_count: int = 0

    def build_figures(self) -> Figures:
        reviewed_count = self.approved_count + self.rejected_count
        rounded_figures = {
            "approval_percent": calculate_percent(self.approved_count, reviewed_count),
            "completion_percent": calculate_percent(self.completed_count, self.due_count),
            "hours": convert_to_hours(self.worked_seconds or 0),
            "unconfirmed_hours": convert_to_hours(self.unconfirmed_seconds or 0),
        }
        return Figures.model_validate(vars(self) | rounded_figures)


async def load_aggregates(
    session: AsyncSession, scope: ReportScope, now: datetime
) -> defaultdict[UUID | None, Aggregates]:
    aggregates: defaultdict[UUID | None, Aggregates] = defaultdict(Aggregates)
    for query in (
        queries.build_submission_query(scope),
        queries.build_task_query(scope, now),
        queries.build_check_in_query(scope),
    ):
        result = await session.execute(query)
        _, *column_names = result.keys()
        for group_id, *values in result:
            vars(aggregates[group_id]).update(zip(column_names, values, strict=True))
    return aggregates


async def load_days(session: AsyncSession, scope: ReportScope) -> list[DayCounts]:
    rows = await session.execute(queries.build_daily_query(scope))
    counts_by_day_number = {day_number: counts for day_number, *counts in rows}
    days = []
    for day in scope.days:
        approved, rejected, pending = counts_by_day_number.get(day.day, (0, 0, 0))
        days.append(
            DayCounts(
                date=day, approved_count=approved, rejected_count=rejected, pending_count=pending
            )
        )
    return days


def get_sort_key(row: ReportRow) -> str:
    """Decomposed, so that an accented letter sorts with its base letter."""
    return normalize("NFKD", row.name).casefold()


async def compute_summary(session: AsyncSession, scope: ReportScope) -> ReportSummary:
    now = get_now()
    aggregates = await load_aggregates(session, scope, now)
    members = await session.execute(
        select(Member.id, Member.name, Member.active).where(Member.company_id == scope.company.id)
    )
    unsynced_members = await session.execute(queries.build_unsynced_member_query(scope, now))

    def build_row(row_id: UUID, name: str, is_active: bool) -> ReportRow:
        figures = aggregates[row_id].build_figures()
        return ReportRow(id=row_id, name=name, is_active=is_active, figures=figures)

    member_rows = [build_row(*member) for member in members if member.id in aggregates]
    site_rows = [
        build_row(site.id, site.name, not site.archived)
        for site in scope.sites
        if site.id in aggregates or not site.archived
    ]
    return ReportSummary(
        month=scope.month,
        company_name=scope.company.name,
        site_name=scope.selected_site.name if scope.selected_site else None,
        generated_on=now.astimezone(ZoneInfo(scope.company.time_zone)).date(),
        totals=aggregates[None].build_figures(),
        days=await load_days(session, scope),
        sites=sorted(site_rows, key=get_sort_key),
        members=sorted(member_rows, key=get_sort_key),
        has_month_ended=now >= scope.ends_at,
        unsynced_members=[
            UnsyncedMember(id=member_id, name=name, synced_at=synced_at)
            for member_id, name, synced_at in unsynced_members
        ],
    )
