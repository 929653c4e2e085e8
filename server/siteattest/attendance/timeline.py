"""Keeps each member's check-ins ordered by `in_at` and free of overlaps."""

from datetime import datetime
from itertools import pairwise
from uuid import UUID

from sqlalchemy import func, select

from siteattest.attendance.hours import MAX_CHECK_IN_DURATION
from siteattest.attendance.models import CheckIn
from siteattest.attendance.schemas import CheckInFlag, HistoryEntry, HistoryKind
from siteattest.sync.write import CompanyWrite


def set_flag(check_in: CheckIn, flag: CheckInFlag, is_raised: bool) -> None:
    if is_raised and flag not in check_in.flags:
        check_in.flags = [*check_in.flags, flag]
    elif not is_raised and flag in check_in.flags:
        check_in.flags = [other for other in check_in.flags if other != flag]


def queue_flag_event(write: CompanyWrite, check_in: CheckIn) -> None:
    write.queue_event("checkin:flag", check_in.get_reviewers(), check_in.id)


def close_check_in(check_in: CheckIn, out_at: datetime, *, is_automatic: bool) -> None:
    check_in.out_at = out_at
    check_in.confirmed_by_id = None
    set_flag(check_in, "autoClosed", is_automatic)
    set_flag(check_in, "missedCheckOut", out_at - check_in.in_at > MAX_CHECK_IN_DURATION)


def change_times(
    check_in: CheckIn,
    in_at: datetime,
    out_at: datetime,
    *,
    kind: HistoryKind,
    author_id: UUID,
    changed_at: datetime,
    reason: str | None = None,
) -> None:
    """Set the times that a person typed, and keep the previous ones in the history."""
    has_previous_times = kind != "manualEntry"
    entry = HistoryEntry(
        kind=kind,
        author_id=author_id,
        changed_at=changed_at,
        reason=reason,
        previous_in_at=check_in.in_at if has_previous_times else None,
        previous_out_at=check_in.out_at if has_previous_times else None,
        in_at=in_at,
        out_at=out_at,
    )
    check_in.history = [*check_in.history, entry.model_dump(mode="json")]
    check_in.in_at, check_in.out_at = in_at, out_at


def find_last_manager_change(check_in: CheckIn) -> HistoryEntry | None:
    entries = map(HistoryEntry.model_validate, reversed(check_in.history))
    return next((entry for entry in entries if entry.kind != "estimate"), None)


async def close_overlapping_check_ins(write: CompanyWrite, changed_ids: set[UUID]) -> None:
    """End each check-in, at the latest, where the same member's next one starts."""
    earliest_changes = (
        select(CheckIn.member_id, func.min(CheckIn.in_at).label("in_at"))
        .where(CheckIn.id.in_(changed_ids))
        .group_by(CheckIn.member_id)
        .subquery()
    )
    check_ins = await write.session.scalars(
        select(CheckIn)
        .join(earliest_changes, earliest_changes.c.member_id == CheckIn.member_id)
        .where(CheckIn.out_at.is_(None) | (CheckIn.out_at >= earliest_changes.c.in_at))
        .order_by(CheckIn.member_id, CheckIn.in_at, CheckIn.out_at.nulls_last(), CheckIn.id)
    )
    for check_in, next_check_in in pairwise(check_ins):
        is_overlapping = check_in.out_at is None or check_in.out_at > next_check_in.in_at
        if check_in.member_id == next_check_in.member_id and is_overlapping:
            close_check_in(check_in, next_check_in.in_at, is_automatic=True)
            queue_flag_event(write, check_in)
