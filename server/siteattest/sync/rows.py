"""PostgreSQL serializes synced rows, so that Python never builds an object per row."""

from collections.abc import Mapping

from fastapi import Response
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, Subquery, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.sync.tables import Filter, SyncTable


def aggregate_json(rows: Subquery) -> ColumnElement[str]:
    return cast(func.json_agg(rows.table_valued()), Text)


def select_rows_json(table: SyncTable, *filters: Filter) -> Select[str]:
    """Select a JSON array of the matching rows, or NULL."""
    return select(aggregate_json(select(*table.columns).where(*filters).subquery()))


async def read_visible_rows(
    session: AsyncSession, actor: Actor, filters_by_table: Mapping[SyncTable, Filter]
) -> dict[str, str]:
    """Return the rows in the actor's scope that match each table's filter, as JSON by table."""
    json_by_table: dict[str, str] = {}
    for table, condition in filters_by_table.items():
        query = select_rows_json(table, table.build_scope(actor), condition)
        json_by_table[table.name] = await session.scalar(query) or "[]"
    return json_by_table


def build_changes_response(json_by_table: Mapping[str, str], **fields: object) -> Response:
    changes = ",".join(f'"{name}":{rows_json}' for name, rows_json in json_by_table.items())
    members = [f'"{name}":{to_json(value).decode()}' for name, value in fields.items()]
    body = ",".join([f'"changes":{{{changes}}}', *members])
    return Response(f"{{{body}}}", media_type="application/json")
