import asyncio
from collections import ChainMap
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache
from itertools import dropwhile

from asyncpg import Record
from sqlalchemy import Text, bindparam, cast, func, select, union_all, update
from sqlalchemy.dialects.postgresql import distinct_on

from siteattest.auth.actor import Actor, build_placeholder_actor
from siteattest.auth.models import AuthSession
from siteattest.clock import get_now
from siteattest.compiled_query import CompiledQuery, open_driver_connection
from siteattest.members.models import Role
from siteattest.resources import Resources
from siteattest.sync.cursor import Cursor, Position
from siteattest.sync.registry import TABLES
from siteattest.sync.rows import aggregate_json
from siteattest.sync.tables import SyncTable, WorkingSet

# The most rows of one table in a page.
PAGE_SIZE = 5000
# PostgreSQL serializes a query's rows on one core, and this snapshot can hold thousands.
REVIEWER_SNAPSHOT_CONNECTION_COUNT = 3
SYNC_TIME_RESOLUTION = timedelta(minutes=1)


@dataclass(frozen=True)
class Page:
    json_by_table: dict[str, str]
    next_cursor: Cursor
    # True on the first page of a snapshot, including one that interrupts another pull.
    starts_snapshot: bool = False


@lru_cache(maxsize=256)
def build_page_query(
    table: SyncTable, role: Role, snapshot_date: date | None, is_resumed: bool
) -> CompiledQuery:
    """Select the rows as JSON, their count and their last id. Without a date, of a delta."""
    actor = build_placeholder_actor(role)
    if snapshot_date:
        conditions = table.list_snapshot_conditions(WorkingSet(actor, snapshot_date))
    else:
        conditions = [table.build_scope(actor) & (table.model.revision > bindparam("revision"))]
    query = select(*table.columns)
    if is_resumed:
        query = query.where(table.model.id > bindparam("last_id"))
    rows = union_all(*map(query.where, conditions)).subquery()
    page = (
        select(rows)
        .ext(distinct_on(rows.c.id))
        .order_by(rows.c.id)
        .limit(bindparam("row_limit"))
        .subquery()
    )
    last_id = func.max(cast(page.c.id, Text).collate("C"))
    return CompiledQuery(select(aggregate_json(page), func.count(), last_id))


async def read_tables(
    resources: Resources, tables: list[SyncTable], cursor: Cursor, actor: Actor, utc_date: date
) -> dict[SyncTable, Record]:
    position = cursor.position
    snapshot_date = utc_date if cursor.revision is None else None
    parameters = actor._asdict() | {
        "revision": cursor.revision,
        "last_id": position and position.last_id,
        "row_limit": PAGE_SIZE,
    }
    results_by_table = {}
    async with open_driver_connection(resources.engine) as connection:
        for table in tables:
            is_resumed = position is not None and position.table_name == table.name
            query = build_page_query(table, actor.role, snapshot_date, is_resumed)
            [results_by_table[table]] = await query.fetch_rows(connection, parameters)
    return results_by_table


async def read_page(resources: Resources, cursor: Cursor, actor: Actor, utc_date: date) -> Page:
    """The page ends with the first table that fills `PAGE_SIZE`.

    A row that changes meanwhile is sent again by the next pull.
    """
    position = cursor.position
    tables = list(dropwhile(lambda table: position and table.name != position.table_name, TABLES))
    is_large = cursor.revision is None and actor.has_role("supervisor")
    connection_count = REVIEWER_SNAPSHOT_CONNECTION_COUNT if is_large else 1
    reads = [
        read_tables(resources, tables[index::connection_count], cursor, actor, utc_date)
        for index in range(connection_count)
    ]
    results_by_table = ChainMap(*await asyncio.gather(*reads))

    target_revision = position.target_revision if position else actor.head_revision
    next_cursor = Cursor(scope_key=cursor.scope_key, revision=target_revision)
    json_by_table: dict[str, str] = {}
    for table in tables:
        rows_json, row_count, last_id = results_by_table[table]
        if rows_json:
            json_by_table[table.name] = rows_json
        if row_count == PAGE_SIZE:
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
    return await read_page(resources, cursor, actor, utc_date)
