"""The transaction in which a company's synced rows change."""

from collections import defaultdict
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from asyncpg import Connection, Record
from fastapi import BackgroundTasks
from sqlalchemy import bindparam, event, inspect, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from siteattest.auth.actor import Actor, load_actor
from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.compiled_query import CompiledQuery
from siteattest.database import Audience, SyncedModel
from siteattest.errors import NotFoundError
from siteattest.realtime.events import Event, EventName, publish_events
from siteattest.resources import Resources
from siteattest.settings import Settings
from siteattest.sync.bulk_insert import copy_rows

# The update locks the company row until commit, so revision order equals commit order and a
# pull cannot skip a late commit. The lock also serializes every check made inside a write.
NEXT_REVISION_QUERY = (
    update(Company)
    .where(Company.id == bindparam("company_id"))
    .values(head_revision=Company.head_revision + 1)
    .returning(Company.head_revision)
)


@dataclass(kw_only=True)
class CompanyWrite:
    session: AsyncSession
    # The driver's connection under `session`, in the same transaction.
    connection: Connection
    settings: Settings
    company_id: UUID
    revision: int
    now: datetime = field(default_factory=get_now)
    changed_models: set[type[SyncedModel]] = field(default_factory=set)
    stamped_ids: set[UUID] = field(default_factory=set)
    events: dict[EventName, Event] = field(default_factory=lambda: defaultdict(Event))

    def is_first_since(self, revision: int) -> bool:
        """If true, the company's rows are still as they were at `revision`."""
        return self.revision == revision + 1

    def queue_event(self, name: EventName, audience: Audience, row_id: UUID | None = None) -> None:
        """Emit `name` after commit."""
        queued_event = self.events[name]
        queued_event.audience.extend(audience)
        if row_id is not None:
            queued_event.ids.append(row_id)

    def record_change(self, model: type[SyncedModel], audience: Audience) -> None:
        """A flush calls this itself. After a bulk statement, call it and set `revision` too."""
        self.changed_models.add(model)
        self.queue_event("sync:changed", audience)

    def stamp_row(self, row: SyncedModel) -> None:
        row.revision = self.revision
        self.stamped_ids.add(row.id)
        self.record_change(type(row), row.get_audience())

    async def execute(self, query: CompiledQuery, parameters: Mapping[str, object]) -> list[Record]:
        """Faster than `session.execute`, but it neither returns nor refreshes model instances."""
        await self.session.flush()
        return await query.fetch_rows(self.connection, parameters)

    async def insert_rows(self, model: type[SyncedModel], rows: Sequence[SyncedModel]) -> None:
        """Faster than `session.add_all`, but a later change to one of `rows` is not saved."""
        for row in rows:
            self.stamp_row(row)
        # A pending update can free a unique key that one of `rows` takes.
        await self.session.flush()
        await copy_rows(self.connection, model, rows)


@dataclass(kw_only=True)
class MemberWrite(CompanyWrite):
    actor: Actor


def align_changed_columns(rows: list[SyncedModel]) -> None:
    """A flush batches only those updates of a table that set the same columns."""
    names_by_model: dict[type[SyncedModel], set[str]] = defaultdict(set)
    for row in rows:
        state = inspect(row)
        names_by_model[type(row)] |= set(state.mapper.attrs.keys()) - state.unmodified
    for row in rows:
        for name in names_by_model[type(row)] & vars(row).keys():
            flag_modified(row, name)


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
            write.stamp_row(row)
    align_changed_columns(edited_rows)


@asynccontextmanager
async def open_company_write(
    resources: Resources, company_id: UUID, background_tasks: BackgroundTasks | None = None
) -> AsyncIterator[CompanyWrite]:
    """Holds the company's lock: keep hashing, image work and file I/O outside it.

    With `background_tasks`, the events are published after the response instead of before it.
    """
    async with (
        resources.get_write_semaphore(company_id),
        resources.create_session.begin() as session,
    ):
        connection = await session.connection()
        # Not a `CompiledQuery`: SQLAlchemy sends BEGIN only with a statement that it executes.
        revision = await connection.scalar(NEXT_REVISION_QUERY, {"company_id": company_id})
        if revision is None:
            raise NotFoundError(f"company_id {company_id} does not exist")
        write = CompanyWrite(
            session=session,
            connection=(await connection.get_raw_connection()).driver_connection,
            settings=resources.settings,
            company_id=company_id,
            revision=revision,
        )
        session.info["write"] = write
        yield write
    if background_tasks is None:
        await publish_events(resources, company_id, revision, write.events)
    else:
        background_tasks.add_task(publish_events, resources, company_id, revision, write.events)


@asynccontextmanager
async def open_member_write(
    resources: Resources, actor: Actor, background_tasks: BackgroundTasks | None = None
) -> AsyncIterator[MemberWrite]:
    async with open_company_write(resources, actor.company_id, background_tasks) as write:
        if not write.is_first_since(actor.head_revision):
            actor = await load_actor(write.session, actor.session_id)
        yield MemberWrite(**vars(write), actor=actor)
