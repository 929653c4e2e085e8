from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.database import CompanyModel
from siteattest.errors import NotFoundError

TRIAL_DURATION = timedelta(days=7)
TRIAL_SEAT_LIMIT = 30

RowT = TypeVar("RowT", bound=CompanyModel)


def build_trial_company(name: str, time_zone: str) -> Company:
    trial_ends_at = get_now() + TRIAL_DURATION
    return Company(
        name=name,
        time_zone=time_zone,
        trial_ends_at=trial_ends_at,
        expires_at=trial_ends_at,
        seat_limit=TRIAL_SEAT_LIMIT,
    )


async def get_company_row(
    session: AsyncSession, company_id: UUID, model: type[RowT], row_id: UUID
) -> RowT:
    """Another company's row counts as missing."""
    row = await session.get(model, row_id)
    if row is None or row.company_id != company_id:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row
