from datetime import timedelta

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
from siteattest.jobs import PeriodicJob
from siteattest.resources import Resources
from siteattest.sync.write import open_company_write


async def update_shift_alerts(resources: Resources) -> None:
    async with resources.create_session() as session:
        company_ids = (await session.scalars(union(*select_company_ids_to_update(get_now())))).all()
    for company_id in company_ids:
        async with open_company_write(resources, company_id) as write:
            await refresh_open_alerts(write)
            await raise_due_alerts(write)


async def flag_missed_check_outs(resources: Resources) -> None:
    overdue_check_ins = select(CheckIn).where(
        CheckIn.out_at.is_(None),
        CheckIn.in_at < get_now() - MAX_CHECK_IN_DURATION,
        ~CheckIn.flags.contains(["missedCheckOut"]),
    )
    async with resources.create_session() as session:
        query = overdue_check_ins.with_only_columns(CheckIn.company_id).distinct()
        company_ids = (await session.scalars(query)).all()
    for company_id in company_ids:
        async with open_company_write(resources, company_id) as write:
            check_ins = await write.session.scalars(
                overdue_check_ins.where(CheckIn.company_id == company_id)
            )
            for check_in in check_ins:
                set_flag(check_in, "missedCheckOut", True)
                queue_flag_event(write, check_in)


JOBS = [
    PeriodicJob(update_shift_alerts, interval=timedelta(seconds=15)),
    PeriodicJob(flag_missed_check_outs, interval=timedelta(minutes=5)),
]
