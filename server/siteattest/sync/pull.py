from dataclasses import dataclass
from datetime import timedelta
from itertools import dropwhile

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from siteattest.auth.actor import Actor
from siteattest.auth.models import AuthSession
from siteattest.clock import get_now
from siteattest.resources import Resources
from siteattest.sync.cursor import Cursor, Position
from siteattest.sync.registry import TABLES
from siteattest.sync.rows import select_rows_json
from siteattest.sync.tables import Filter, SyncTable, WorkingSet

PAGE_SIZE = 5000
SYNC_TIME_RESOLUTION = timedelta(minutes=1)


@dataclass(frozen=True)
class Page:
    json_by_table: dict[str, str]
    next_cursor: Cursor
    # True on the first page of a snapshot, including one that interrupts another pull.
    starts_snapshot: bool = False


def list_page_filters(table: SyncTable, cursor: Cursor, working_set: WorkingSet) -> list[Filter]:
    if cursor.revision is None:
        filters: list[Filter] = [table.model.id.in_(table.select_snapshot_ids(working_set))]
    else:
        filters = [table.build_scope(working_set.actor), table.model.revision > cursor.revision]
    if cursor.position and cursor.position.table_name == table.name:
        filters.append(table.model.id > cursor.position.last_id)
    return filters


async def read_page(connection: AsyncConnection, cursor: Cursor, working_set: WorkingSet) -> Page:
    """Read the tables in order. A row that changes meanwhile is sent again by the next pull."""
    position = cursor.position
    target_revision = position.target_revision if position else working_set.actor.head_revision
    json_by_table: dict[str, str] = {}
    next_cursor = Cursor(scope_key=cursor.scope_key, revision=target_revision)
    remaining_count = PAGE_SIZE
    for table in dropwhile(lambda table: position and table.name != position.table_name, TABLES):
        filters = list_page_filters(table, cursor, working_set)
        query = select_rows_json(table, *filters, limit=remaining_count)
        rows_json, row_count, last_id = (await connection.execute(query)).one()
        if rows_json:
            json_by_table[table.name] = rows_json
        remaining_count -= row_count
        if remaining_count == 0:
            next_cursor.revision = cursor.revision
            next_cursor.position = Position(
                target_revision=target_revision, table_name=table.name, last_id=last_id
            )
            break
    return Page(json_by_table, next_cursor, cursor.revision is None and position is None)


async def record_sync_time(resources: Resources, actor: Actor) -> None:
    now = get_now()
    if actor.synced_at is None or now - actor.synced_at >= SYNC_TIME_RESOLUTION:
        async with resources.autocommit_engine.connect() as connection:
            await connection.execute(
                update(AuthSession).where(AuthSession.id == actor.session_id).values(synced_at=now)
            )


async def pull_page(resources: Resources, actor: Actor, since: str) -> Page:
    await record_sync_time(resources, actor)
    utc_date = get_now().date()
    cursor = Cursor.resume(since, actor, utc_date)
    if cursor.revision == actor.head_revision:
        return Page({}, cursor)
    async with resources.autocommit_engine.connect() as connection:
        return await read_page(connection, cursor, WorkingSet(actor, utc_date))
