"""The rows that one push works on, loaded up front so that its query count is constant."""

from collections import defaultdict
from collections.abc import Awaitable, Callable, Iterable
from datetime import timedelta
from functools import cache
from itertools import chain
from typing import TypeVar, cast
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, false, inspect, or_, select
from sqlalchemy.orm import aliased

from siteattest.database import CompanyModel, bind_ids
from siteattest.errors import IdConflictError, NotFoundError
from siteattest.sync.write import MemberWrite

RowT = TypeVar("RowT", bound=CompanyModel)
Reference = tuple[type[CompanyModel], UUID]
RowFilter = tuple[type[CompanyModel], ColumnElement[bool]]
DeferredStep = Callable[[MemberWrite, set[UUID]], Awaitable[None]]


def build_id_subquery(model: type[CompanyModel]) -> type[CompanyModel]:
    query = select(model).where(model.id == any_(bind_ids(model.__tablename__)))
    return aliased(model, query.subquery())


@cache
def select_by_ids(
    models: frozenset[type[CompanyModel]],
) -> Select[*tuple[CompanyModel | None, ...]]:
    """Read several tables in one round trip. Each table's ids are a parameter with its name.

    No row matches in the full joins, so a result row holds one instance and otherwise None.
    """
    first_entity, *other_entities = map(build_id_subquery, models)
    query = select(first_entity, *other_entities).select_from(first_entity)
    for entity in other_entities:
        query = query.join(entity, false(), full=True)
    return query


class Batch:
    def __init__(self, write: MemberWrite, clock_offset: timedelta) -> None:
        self.write = write
        self.actor = write.actor
        # The phone's clock minus the server's, when the batch was sent.
        self.clock_offset = clock_offset
        self._rows: dict[Reference, CompanyModel | None] = {}
        self._new_rows: dict[type[CompanyModel], list[CompanyModel]] = defaultdict(list)
        self._deferred_ids: dict[DeferredStep, set[UUID]] = defaultdict(set)

    async def load_rows(self, references: Iterable[Reference]) -> None:
        ids_by_model: dict[type[CompanyModel], list[UUID]] = defaultdict(list)
        for model, row_id in references:
            if (model, row_id) not in self._rows:
                self._rows[model, row_id] = None
                ids_by_model[model].append(row_id)
        if not ids_by_model:
            return
        parameters = {model.__tablename__: row_ids for model, row_ids in ids_by_model.items()}
        query = select_by_ids(frozenset(ids_by_model))
        result = await self.write.session.execute(query, parameters)
        for row in filter(None, chain.from_iterable(result)):
            self._rows[type(row), row.id] = row

    async def load_matching_rows(self, row_filters: Iterable[RowFilter]) -> None:
        conditions_by_model: dict[type[CompanyModel], list[ColumnElement[bool]]] = defaultdict(list)
        for model, condition in row_filters:
            conditions_by_model[model].append(condition)
        for model, conditions in conditions_by_model.items():
            query = select(model).where(model.company_id == self.actor.company_id, or_(*conditions))
            for row in await self.write.session.scalars(query):
                self._rows[model, row.id] = row

    def list_rows(self, model: type[RowT]) -> list[RowT]:
        """Return the company's rows of `model` that this batch has loaded or added."""
        rows = [row for row in self._rows.values() if isinstance(row, model)]
        return [row for row in rows if row.company_id == self.actor.company_id]

    def find_row(self, model: type[RowT], row_id: UUID) -> RowT | None:
        """`row_id` must have been loaded. Another company's row counts as missing."""
        row = self._rows[model, row_id]
        return cast(RowT, row) if row and row.company_id == self.actor.company_id else None

    def get_row(self, model: type[RowT], row_id: UUID) -> RowT:
        row = self.find_row(model, row_id)
        if row is None:
            raise NotFoundError(f"{model.__name__} {row_id} does not exist")
        return row

    def add_row(self, row: CompanyModel) -> None:
        """Later operations find `row` through this batch. Only deferred steps can query it."""
        if self._rows[type(row), row.id] is not None:
            raise IdConflictError(f"{type(row).__name__} {row.id} already exists")
        self._rows[type(row), row.id] = row
        self._new_rows[type(row)].append(row)

    def has_changed(self, row: CompanyModel) -> bool:
        """Return whether an earlier operation of this batch added or edited `row`."""
        state = inspect(row)
        return state.transient or state.modified or row.revision == self.write.revision

    async def insert_new_rows(self) -> None:
        for model, rows in self._new_rows.items():
            await self.write.insert_rows(model, rows)

    def defer_step(self, step: DeferredStep, row_id: UUID) -> None:
        """Run `step` once after the last operation, with every id passed for it."""
        self._deferred_ids[step].add(row_id)

    async def run_deferred_steps(self) -> None:
        for step, row_ids in self._deferred_ids.items():
            await step(self.write, row_ids)
