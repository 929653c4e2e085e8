"""The aggregates behind a monthly report."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, aliased

from siteattest.attendance.hours import IS_UNCONFIRMED, WORKED_SECONDS
from siteattest.attendance.models import CheckIn
from siteattest.auth.models import AuthSession
from siteattest.members.models import Member
from siteattest.reports.rules import IS_COMPLETED_TASK, IS_COUNTED_SUBMISSION, IS_COUNTED_TASK
from siteattest.reports.scope import ReportScope
from siteattest.schedules.models import Shift
from siteattest.submissions.models import Submission
from siteattest.tasks.models import Task
from siteattest.time_ranges import build_range_filter

AnyQuery = Select[*tuple[Any, ...]]

SUBMISSION_COUNTS = [
    func.count().filter(Submission.status == status).label(f"{status}_count")
    for status in ("approved", "rejected", "pending")
]


def select_grouped(
    site_id: InstrumentedAttribute[UUID],
    member_id: InstrumentedAttribute[UUID],
    *aggregates: Label[Any],
) -> AnyQuery:
    """One row per site, one per member, and the total, whose `group_id` is null."""
    group_id = func.coalesce(site_id, member_id).label("group_id")
    return select(group_id, *aggregates).group_by(func.grouping_sets(site_id, member_id, tuple_()))


def build_submission_query(scope: ReportScope) -> AnyQuery:
    query = select_grouped(Submission.site_id, Submission.member_id, *SUBMISSION_COUNTS)
    return scope.restrict_query(query, Submission.captured_at).where(IS_COUNTED_SUBMISSION)


def build_daily_query(scope: ReportScope) -> AnyQuery:
    day_number = scope.build_day_number(Submission.captured_at).label("day_number")
    query = select(day_number, *SUBMISSION_COUNTS).group_by("day_number")
    return scope.restrict_query(query, Submission.captured_at).where(IS_COUNTED_SUBMISSION)


def select_late_task_ids(scope: ReportScope) -> Select[UUID]:
    """A task is late if its first attempt was: redoing rejected work does not make it late."""
    attempt = aliased(Submission)
    first_captured_at = (
        select(func.min(attempt.captured_at))
        .where(attempt.task_id == Submission.task_id, attempt.is_complete)
        .scalar_subquery()
    )
    return select(Submission.task_id).where(
        Submission.company_id == scope.company.id,
        build_range_filter(Submission.task_due_at, scope.starts_at, scope.ends_at),
        Submission.captured_at > Submission.task_due_at,
        IS_COUNTED_SUBMISSION,
        Submission.captured_at == first_captured_at,
    )


def build_task_query(scope: ReportScope, now: datetime) -> AnyQuery:
    query = select_grouped(
        Task.site_id,
        Task.assignee_id,
        func.count().label("due_count"),
        func.count().filter(IS_COMPLETED_TASK).label("completed_count"),
        func.count().filter(Task.status == "open").label("missed_count"),
        func.count().filter(Task.id.in_(select_late_task_ids(scope))).label("late_count"),
    )
    return scope.restrict_query(query, Task.due_at).where(IS_COUNTED_TASK, Task.due_at <= now)


def build_check_in_query(scope: ReportScope) -> AnyQuery:
    is_closed_and_unconfirmed = CheckIn.out_at.is_not(None) & IS_UNCONFIRMED
    query = select_grouped(
        CheckIn.site_id,
        CheckIn.member_id,
        func.sum(WORKED_SECONDS).label("worked_seconds"),
        func.sum(WORKED_SECONDS).filter(IS_UNCONFIRMED).label("unconfirmed_seconds"),
        func.count().filter(is_closed_and_unconfirmed).label("unconfirmed_count"),
        func.count().filter(CheckIn.out_at.is_(None)).label("open_check_in_count"),
    )
    return scope.restrict_query(query, CheckIn.in_at)


def build_unsynced_member_query(scope: ReportScope, now: datetime) -> AnyQuery:
    last_shifts = (
        scope.restrict_query(
            select(Shift.member_id, func.max(Shift.ends_at).label("ends_at")), Shift.starts_at
        )
        .where(~Shift.deleted, Shift.ends_at <= now)
        .group_by(Shift.member_id)
        .subquery()
    )
    synced_at = func.max(AuthSession.synced_at)
    return (
        select(Member.id, Member.name, synced_at.label("synced_at"))
        .join(last_shifts, last_shifts.c.member_id == Member.id)
        .outerjoin(AuthSession)
        # A deactivated member's phone can no longer pull, so it would be listed forever.
        .where(Member.active)
        .group_by(Member.id, last_shifts.c.ends_at)
        .having(synced_at.is_(None) | (synced_at < last_shifts.c.ends_at))
        .order_by(Member.name)
    )
