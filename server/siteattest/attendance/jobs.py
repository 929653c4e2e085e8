from datetime import datetime, timedelta

from sqlalchemy import select, union

from siteattest.attendance.alerts import (
    raise_due_alerts,
    refresh_open_alerts,
    select_company_ids_to_update,
)
from siteattest.attendance.hours import MAX_CHECK_IN_DURATION
from siteattest.attendance.models import CheckIn
from siteattest.attendance.timeline import queue_flag_event, set_flag
from siteattest.clock import get_now
from siteattest.jobs import PeriodicJob, run_company_writes
from siteattest.resources import Resources
from siteattest.sync.tables import Filter
from siteattest.sync.write import CompanyWrite


async def update_company_alerts(write: CompanyWrite) -> None:
    await refresh_open_alerts(write)
    await raise_due_alerts(write)


async def update_shift_alerts(resources: Resources) -> None:
    async with resources.create_session() as session:
        company_ids = (await session.scalars(union(*select_company_ids_to_update(get_now())))).all()
    await run_company_writes(resources, company_ids, update_company_alerts)


def build_unflagged_overdue_filter(now: datetime) -> Filter:
    is_overdue = CheckIn.out_at.is_(None) & (CheckIn.in_at < now - MAX_CHECK_IN_DURATION)
    return is_overdue & ~CheckIn.flags.contains(["missedCheckOut"])


async def flag_company_check_ins(write: CompanyWrite) -> None:
    query = select(CheckIn).where(
        CheckIn.company_id == write.company_id, build_unflagged_overdue_filter(write.now)
    )
    for check_in in await write.session.scalars(query):
        set_flag(check_in, "missedCheckOut", True)
        queue_flag_event(write, check_in)


async def flag_missed_check_outs(resources: Resources) -> None:
    query = select(CheckIn.company_id).where(build_unflagged_overdue_filter(get_now())).distinct()
    async with resources.create_session() as session:
        company_ids = (await session.scalars(query)).all()
    await run_company_writes(resources, company_ids, flag_company_check_ins)


JOBS = [
    PeriodicJob(update_shift_alerts, interval=timedelta(seconds=15)),
    PeriodicJob(flag_missed_check_outs, interval=timedelta(minutes=5)),
]
