"""The authenticated member of a request, and the checks on their role and sites."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    literal_column,
    select,
    true,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from siteattest.auth.models import AuthSession
from siteattest.companies.models import Company
from siteattest.compiled_query import CompiledQuery, open_driver_connection
from siteattest.database import bind_ids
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
        if self.role == "owner":
            return true()
        return site_id == any_(type_coerce(self.site_ids, ARRAY(Uuid)))


def build_placeholder_actor(role: Role) -> Actor:
    """Return an actor whose other fields are bind parameters, to build a query once per role.

    Execute that query with a real actor's `_asdict()`. Building it costs more than running it.
    """
    parameters: dict[str, Any] = {name: bindparam(name) for name in Actor._fields}
    return Actor(**parameters)._replace(role=role)


# A restore from a dump changes the table's OID, and one from a base backup restarts PostgreSQL.
# Either can move revisions backwards, which invalidates every pull cursor.
DATABASE_EPOCH = "companies.tableoid || '-' || extract(epoch FROM pg_postmaster_start_time())"

ACTOR_QUERY = CompiledQuery(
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
    .where(AuthSession.id == any_(bind_ids("session_ids")))
)


def build_actor(row: Sequence[Any] | None) -> Actor:
    if row is None:
        raise UnauthenticatedError("The session has been revoked")
    actor = Actor._make(row)
    # Concurrent requests can share `row`, and a push extends this list.
    return actor._replace(site_ids=list(actor.site_ids))


async def load_actor(session: AsyncSession, session_id: UUID) -> Actor:
    result = await session.execute(ACTOR_QUERY.statement, {"session_ids": [session_id]})
    return build_actor(result.first())


# Bounds the wait, so that one stalled connection does not stall every request.
MAX_BATCH_DELAY_SECONDS = 0.02


class ActorLoader:
    """Loads the actors of all requests that arrive during one query with the next query.

    It caches nothing: a request's query starts after the request has arrived.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._waiting_ids: list[UUID] = []
        self._previous_query: asyncio.Task[Any] | None = None
        self._next_query: asyncio.Task[dict[UUID, Sequence[Any]]] | None = None

    async def load_actor(self, session_id: UUID) -> Actor:
        self._waiting_ids.append(session_id)
        if self._next_query is None:
            self._next_query = asyncio.create_task(self._load_waiting_rows())
        # The shield keeps one cancelled request from cancelling the others' query.
        rows_by_session_id = await asyncio.shield(self._next_query)
        return build_actor(rows_by_session_id.get(session_id))

    async def _load_waiting_rows(self) -> dict[UUID, Sequence[Any]]:
        if self._previous_query and not self._previous_query.done():
            await asyncio.wait([self._previous_query], timeout=MAX_BATCH_DELAY_SECONDS)
        session_ids, self._waiting_ids = self._waiting_ids, []
        self._previous_query, self._next_query = self._next_query, None
        async with open_driver_connection(self._engine) as connection:
            rows = await ACTOR_QUERY.fetch_rows(connection, {"session_ids": session_ids})
        return {row[0]: row for row in rows}
