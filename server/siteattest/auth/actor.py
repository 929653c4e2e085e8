"""The authenticated member of a request, and the checks on their role and sites."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from siteattest.auth.models import AuthSession
from siteattest.companies.models import Company
from siteattest.errors import ForbiddenError, NotFoundError, UnauthenticatedError
from siteattest.members.models import Member, Role

ROLE_RANKS: dict[Role, int] = {"staff": 0, "supervisor": 1, "manager": 2, "owner": 3}


class Actor(NamedTuple):
    session_id: UUID
    synced_at: datetime | None
    member_id: UUID
    role: Role
    site_ids: list[UUID]
    former_site_ids: list[UUID]
    scope_version: int
    deactivated_at: datetime | None
    company_id: UUID
    company_expires_at: datetime
    head_revision: int
    database_epoch: str

    def has_role(self, minimum_role: Role) -> bool:
        return ROLE_RANKS[self.role] >= ROLE_RANKS[minimum_role]

    def has_site(self, site_id: UUID) -> bool:
        """For an Owner this is true of any id: check the row's `company_id` as well."""
        return self.role == "owner" or site_id in self.site_ids

    def require_role(self, minimum_role: Role) -> None:
        if not self.has_role(minimum_role):
            raise ForbiddenError(f"role must be {minimum_role} or above, got {self.role}")

    def require_site(self, site_id: UUID) -> None:
        if not self.has_site(site_id):
            raise NotFoundError(f"site_id {site_id} is outside the member's sites")

    def build_site_filter(self, site_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        """Combine it with a filter on `company_id`."""
        return true() if self.role == "owner" else site_id.in_(self.site_ids)


# A restore from a dump changes the table's OID, and one from a base backup restarts PostgreSQL.
# Either can move revisions backwards, which invalidates every pull cursor.
DATABASE_EPOCH = "companies.tableoid || '-' || extract(epoch FROM pg_postmaster_start_time())"

ACTOR_QUERY = (
    select(
        AuthSession.id,
        AuthSession.synced_at,
        Member.id,
        Member.role,
        Member.site_ids,
        Member.former_site_ids,
        Member.scope_version,
        Member.deactivated_at,
        Company.id,
        Company.expires_at,
        Company.head_revision,
        literal_column(DATABASE_EPOCH),
    )
    .select_from(AuthSession)
    .join(Member)
    .join(Company)
    .where(AuthSession.id == bindparam("session_id"))
)


async def load_actor(connection: AsyncConnection | AsyncSession, session_id: UUID) -> Actor:
    row = (await connection.execute(ACTOR_QUERY, {"session_id": session_id})).first()
    if row is None:
        raise UnauthenticatedError("The session has been revoked")
    return Actor._make(row)
