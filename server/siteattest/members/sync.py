from uuid import UUID

from siteattest.members.models import Member, Role
from siteattest.schemas import Schema
from siteattest.sync.tables import SyncTable


class MemberRow(Schema):
    """Every member of the company receives this row, so it holds no contact details."""

    id: UUID
    name: str
    role: Role
    site_ids: list[UUID]
    active: bool


TABLES = [
    SyncTable(Member, MemberRow, build_scope=lambda actor: Member.company_id == actor.company_id),
]
