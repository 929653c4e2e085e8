from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.errors import InvalidInputError, NotFoundError
from siteattest.evidence.queries import SortKey, select_entries, select_history_page
from siteattest.evidence.schemas import EvidenceEntry, EvidenceFilter, EvidencePage
from siteattest.sites.models import Site
from siteattest.submissions.models import Submission


async def resolve_cursor(session: AsyncSession, actor: Actor, cursor: UUID) -> SortKey:
    """A cursor is the id of the previous page's last entry, whose `captured_at` never changes."""
    captured_at = await session.scalar(
        select(Submission.captured_at).where(
            Submission.id == cursor, Submission.company_id == actor.company_id
        )
    )
    if captured_at is None:
        raise InvalidInputError(f"cursor must be the nextCursor of a previous page, got {cursor}")
    return captured_at, cursor


async def load_time_zones(session: AsyncSession, actor: Actor) -> set[str]:
    """Include UTC, so that a company without sites still gives a valid CASE expression."""
    query = select(Site.time_zone).where(Site.company_id == actor.company_id).distinct()
    return {"UTC", *await session.scalars(query)}


async def read_history_page(
    session: AsyncSession, actor: Actor, filters: EvidenceFilter
) -> EvidencePage:
    before = await resolve_cursor(session, actor, filters.cursor) if filters.cursor else None
    has_date_filter = filters.start_date or filters.end_date
    time_zones = await load_time_zones(session, actor) if has_date_filter else set()
    rows = (await session.execute(select_history_page(actor, filters, before, time_zones))).all()
    entries = [EvidenceEntry.model_validate(row) for row in rows[: filters.limit]]
    has_next_page = len(rows) > filters.limit
    return EvidencePage(entries=entries, next_cursor=entries[-1].id if has_next_page else None)


async def read_attempts(session: AsyncSession, actor: Actor, task_id: UUID) -> list[EvidenceEntry]:
    rows = await session.execute(select_entries(actor).where(Submission.task_id == task_id))
    attempts = [EvidenceEntry.model_validate(row) for row in rows]
    if not attempts:
        raise NotFoundError(f"task_id {task_id} has no submission in the member's scope")
    return attempts
