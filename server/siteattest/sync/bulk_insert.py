"""Builds and inserts many rows without the change tracking and the unit of work of a session."""

from collections.abc import Callable, Sequence
from dataclasses import MISSING, fields
from functools import cache
from typing import Any, ParamSpec, TypeVar

from asyncpg import Connection
from pydantic_core import to_json
from sqlalchemy import ColumnDefault, inspect
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapper

from siteattest.database import Base

Fields = ParamSpec("Fields")
RowT = TypeVar("RowT", bound=Base)


@cache
def get_default_factories(model: type[Base]) -> dict[str, Callable[[], object]]:
    return {
        field.name: field.default_factory
        for field in fields(model)
        if field.default_factory is not MISSING
    }


def build_row(model: Callable[Fields, RowT], *_: Fields.args, **values: Fields.kwargs) -> RowT:
    """Equals `model(**values)`, but fills the instance as a query does, without change events."""
    mapper: Mapper[RowT] = inspect(model)
    for name, create_default in get_default_factories(mapper.class_).items():
        if name not in values:
            values[name] = create_default()
    row = mapper.class_manager.new_instance()
    vars(row).update(values)
    return row


@cache
def get_column_defaults(model: type[Base]) -> dict[str, Any]:
    """An instance holds no value for a column that was left at its constant default."""
    return {
        column.name: column.default.arg if isinstance(column.default, ColumnDefault) else None
        for column in inspect(model).columns
    }


async def copy_rows(connection: Connection, model: type[Base], rows: Sequence[Base]) -> None:
    defaults = get_column_defaults(model)
    json_names = [
        column.name for column in inspect(model).columns if isinstance(column.type, JSONB)
    ]
    records = []
    for row in rows:
        values = defaults | vars(row)
        for name in json_names:
            values[name] = to_json(values[name]).decode()
        records.append([values[name] for name in defaults])
    await connection.copy_records_to_table(
        model.__tablename__, columns=list(defaults), records=records
    )
