from datetime import datetime
from uuid import UUID

from siteattest.companies.models import Company
from siteattest.schemas import Schema
from siteattest.sync.tables import SyncTable


class CompanyRow(Schema):
    id: UUID
    name: str
    time_zone: str
    created_at: datetime
    trial_ends_at: datetime
    plan_id: str | None
    seat_limit: int
    paid_until: datetime | None
    expires_at: datetime


TABLES = [
    SyncTable(Company, CompanyRow, build_scope=lambda actor: Company.id == actor.company_id),
]
