"""Runs the statements of sync and upload on asyncpg directly, which saves SQLAlchemy's overhead."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, closing
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from asyncpg import Connection, Record
from sqlalchemy import CompoundSelect, Insert, Select, Update, make_url
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.sql.compiler import SQLCompiler

DIALECT = make_url("postgresql+asyncpg://").get_dialect()()


@dataclass(frozen=True)
class CompiledQuery:
    """Values bypass SQLAlchemy's type conversion and column defaults, and errors are asyncpg's."""

    statement: Select[*tuple[Any, ...]] | CompoundSelect[*tuple[Any, ...]] | Insert | Update

    @cached_property
    def _compiled(self) -> SQLCompiler:
        """Compiled on first use, because a join needs every model to be imported."""
        return self.statement.compile(dialect=DIALECT)

    async def fetch_rows(
        self, connection: Connection, parameters: Mapping[str, object]
    ) -> list[Record]:
        state = self._compiled.construct_expanded_state(parameters)
        rows: list[Record] = await connection.fetch(state.statement, *state.positional_parameters)
        return rows


@asynccontextmanager
async def open_driver_connection(engine: AsyncEngine) -> AsyncIterator[Connection]:
    """Yield a connection of the engine's pool. Do not begin a transaction on it."""
    with closing(await engine.raw_connection()) as connection:
        yield connection.driver_connection
