"""The transaction in which a company's synced rows change."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, event, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from siteattest.auth.actor import Actor, load_actor
from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.database import Audience, SyncedModel
from siteattest.errors import NotFoundError
from siteattest.realtime.events import Event, EventName, publish_events
from siteattest.resources import Resources
from siteattest.settings import Settings

# The update locks the company row until commit, so revision order equals commit order and a
# pull cannot skip a late commit. The lock also serializes every check made inside a write.
NEXT_REVISION_QUERY = (
    update(Company)
    .where(Company.id == bindparam("company_id"))
    .values(head_revision=Company.head_revision + 1)
    .returning(Company.head_revision)
    .execution_options(synchronize_session=False)
)


@dataclass(kw_only=True)
class CompanyWrite:
    session: AsyncSession
    settings: Settings
    company_id: UUID
    revision: int
    now: datetime = field(default_factory=get_now)
    changed_models: set[type[SyncedModel]] = field(default_factory=set)
    events: dict[EventName, Event] = field(default_factory=dict)

    def queue_event(self, name: EventName, audience: Audience, row_id: UUID | None = None) -> None:
        """Emit `name` after commit."""
        queued_event = self.events.setdefault(name, Event())
        queued_event.audience.extend(audience)
        if row_id is not None:
            queued_event.ids.append(row_id)

    def record_change(self, model: type[SyncedModel], audience: Audience) -> None:
        """A flush calls this itself. After a bulk statement, call it and set `revision` too."""
        self.changed_models.add(model)
        self.queue_event("sync:changed", audience)


@dataclass(kw_only=True)
class MemberWrite(CompanyWrite):
    actor: Actor


@event.listens_for(Session, "before_flush")
def stamp_revisions(session: Session, *_flush_arguments: object) -> None:
    write: CompanyWrite | None = session.info.get("write")
    edited_rows = [row for row in session.dirty if isinstance(row, SyncedModel)]
    if write is None:
        if edited_rows:
            raise RuntimeError(f"{type(edited_rows[0]).__name__} changed outside a CompanyWrite")
        return
    for row in (*session.new, *edited_rows):
        if isinstance(row, SyncedModel):
            row.revision = write.revision
            write.record_change(type(row), row.get_audience())


@asynccontextmanager
async def open_company_write(resources: Resources, company_id: UUID) -> AsyncIterator[CompanyWrite]:
    """Holds the company's lock: keep hashing, image work and file I/O outside it."""
    async with resources.create_session.begin() as session:
        revision = await session.scalar(NEXT_REVISION_QUERY, {"company_id": company_id})
        if revision is None:
            raise NotFoundError(f"company_id {company_id} does not exist")
        write = CompanyWrite(
            session=session, settings=resources.settings, company_id=company_id, revision=revision
        )
        session.info["write"] = write
        yield write
    await publish_events(resources, company_id, revision, write.events)


@asynccontextmanager
async def open_member_write(resources: Resources, actor: Actor) -> AsyncIterator[MemberWrite]:
    async with open_company_write(resources, actor.company_id) as write:
        # Any change to the member's rights since authentication took a revision in between.
        if write.revision != actor.head_revision + 1:
            actor = await load_actor(write.session, actor.session_id)
        yield MemberWrite(**vars(write), actor=actor)
