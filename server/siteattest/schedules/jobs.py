from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, union

from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.jobs import PeriodicJob, run_company_writes
from siteattest.resources import Resources
from siteattest.schedules.expansion import expand_series
from siteattest.schedules.models import SERIES_MODELS
from siteattest.sync.write import CompanyWrite


async def list_due_company_ids(resources: Resources) -> list[UUID]:
    """An expired company is omitted: its members could only miss the new tasks."""
    now = get_now()
    due_company_ids = union(
        *(select(model.company_id).where(model.next_expansion_at <= now) for model in SERIES_MODELS)
    )
    query = select(Company.id).where(Company.id.in_(due_company_ids), Company.expires_at > now)
    async with resources.create_session() as session:
        return list(await session.scalars(query))


async def expand_company_series(write: CompanyWrite) -> None:
    for model in SERIES_MODELS:
        await expand_series(write, model, model.next_expansion_at <= write.now)


async def expand_due_series(resources: Resources) -> None:
    company_ids = await list_due_company_ids(resources)
    await run_company_writes(resources, company_ids, expand_company_series)


JOBS = [PeriodicJob(expand_due_series, interval=timedelta(minutes=1))]
