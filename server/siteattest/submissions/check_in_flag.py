"""Keeps the `noCheckIn` flag consistent with the check-ins, in whichever order the two arrive."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Text,
    any_,
    bindparam,
    case,
    exists,
    func,
    literal,
    or_,
    select,
    update,
)

from siteattest.attendance.hours import MAX_CHECK_IN_DURATION
from siteattest.attendance.models import CheckIn
from siteattest.attendance.phone_clock import CLOCK_TOLERANCE
from siteattest.attendance.schemas import HistoryEntry
from siteattest.compiled_query import CompiledQuery
from siteattest.database import bind_ids
from siteattest.submissions.models import Submission, build_audience
from siteattest.submissions.schemas import SubmissionFlag
from siteattest.sync.write import CompanyWrite

NO_CHECK_IN: SubmissionFlag = "noCheckIn"

# Check-in times are on the server's clock, so the submission's time must be too.
CORRECTED_CAPTURE_TIME = Submission.captured_at - Submission.clock_error

# The lower bound on `in_at` keeps a missed check-out from covering the following nights.
HAS_CHECK_IN = exists().where(
    CheckIn.member_id == Submission.member_id,
    CheckIn.site_id == Submission.site_id,
    CheckIn.in_at <= CORRECTED_CAPTURE_TIME + CLOCK_TOLERANCE,
    CheckIn.in_at >= CORRECTED_CAPTURE_TIME - MAX_CHECK_IN_DURATION,
    CheckIn.out_at.is_(None) | (CheckIn.out_at >= CORRECTED_CAPTURE_TIME - CLOCK_TOLERANCE),
)
IS_FLAGGED = literal(NO_CHECK_IN) == any_(Submission.flags)
TOGGLE_STALE_FLAGS_QUERY = (
    update(Submission)
    .where(IS_FLAGGED.self_group() == HAS_CHECK_IN)
    .values(
        flags=case(
            (IS_FLAGGED, func.array_remove(Submission.flags, literal(NO_CHECK_IN, Text))),
            else_=func.array_append(Submission.flags, literal(NO_CHECK_IN, Text)),
        ),
        revision=bindparam("new_revision"),
    )
    .returning(Submission.member_id, Submission.site_id, Submission.is_complete)
)
TOGGLE_BY_ID_QUERY = CompiledQuery(
    TOGGLE_STALE_FLAGS_QUERY.where(Submission.id == any_(bind_ids("ids")))
)


def record_toggled_rows(write: CompanyWrite, rows: Iterable[Sequence[Any]]) -> None:
    for member_id, site_id, is_complete in set(rows):
        write.record_change(Submission, build_audience(member_id, site_id, is_complete))


async def flag_submissions_without_check_in(write: CompanyWrite, submission_ids: set[UUID]) -> None:
    parameters = {"new_revision": write.revision, "ids": list(submission_ids)}
    record_toggled_rows(write, await write.execute(TOGGLE_BY_ID_QUERY, parameters))


def get_earliest_in_at(check_in: CheckIn) -> datetime:
    """Include the times before any correction, which may have covered other submissions."""
    entries = map(HistoryEntry.model_validate, check_in.history)
    return min([check_in.in_at, *(entry.previous_in_at or entry.in_at for entry in entries)])


async def refresh_submission_flags(write: CompanyWrite, check_in_ids: set[UUID]) -> None:
    """Re-evaluate the submissions that a change to these check-ins can affect."""
    check_ins = await write.session.scalars(select(CheckIn).where(CheckIn.id.in_(check_in_ids)))
    starts_by_member_id: dict[UUID, list[datetime]] = {}
    for check_in in check_ins:
        starts_by_member_id.setdefault(check_in.member_id, []).append(get_earliest_in_at(check_in))
    # `received_at` is never before the corrected capture time, whatever the phone's clock says.
    conditions = [
        (Submission.member_id == member_id)
        & (Submission.received_at >= min(starts) - CLOCK_TOLERANCE)
        for member_id, starts in starts_by_member_id.items()
    ]
    query = TOGGLE_STALE_FLAGS_QUERY.where(or_(*conditions))
    connection = await write.session.connection()
    record_toggled_rows(write, await connection.execute(query, {"new_revision": write.revision}))
