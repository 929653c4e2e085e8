"""How a domain declares a table that phones hold, and how its rows are read as JSON."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cached_property
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    SQLColumnExpression,
    any_,
    func,
    select,
    union_all,
)

from siteattest.auth.actor import Actor
from siteattest.database import SyncedModel
from siteattest.schemas import Schema

Filter = ColumnElement[bool]


def build_id_filter(
    column: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None], id_query: Select[Any]
) -> Filter:
    """Like `column.in_(id_query)`, but `id_query` runs once, whatever the plan.

    With IN, PostgreSQL repeats it per row for a company that its statistics do not know yet.
    """
    return column == any_(func.array(id_query.correlate(None).scalar_subquery()))


@dataclass(frozen=True)
class WorkingSet:
    """The date ranges of a snapshot, wide enough to cover local days in every time zone."""

    actor: Actor
    utc_date: date

    def build_own_range(self, instant: SQLColumnExpression[datetime]) -> Filter:
        """Seven days each way."""
        return self.build_range(instant, days_before=8, days_after=9)

    def build_team_range(self, instant: SQLColumnExpression[datetime]) -> Filter:
        """Yesterday, today and tomorrow."""
        return self.build_range(instant, days_before=2, days_after=3)

    def build_range(
        self, instant: SQLColumnExpression[datetime], days_before: int, days_after: int
    ) -> Filter:
        midnight = datetime.combine(self.utc_date, time.min, UTC)
        return instant.between(midnight - timedelta(days_before), midnight + timedelta(days_after))


@dataclass(frozen=True)
class SyncTable:
    model: type[SyncedModel]
    # Each field names an attribute of `model`. PostgreSQL serializes them.
    row_schema: type[Schema]
    build_scope: Callable[[Actor], Filter]
    # A snapshot holds the rows in scope that match any of these filters; without any, all rows.
    list_snapshot_filters: Callable[[WorkingSet], list[Filter]] | None = None

    @cached_property
    def name(self) -> str:
        return to_camel(self.model.__tablename__)

    @cached_property
    def columns(self) -> list[Label[Any]]:
        field_names = self.row_schema.model_fields
        return [getattr(self.model, name).label(to_camel(name)) for name in field_names]

    def list_snapshot_conditions(self, working_set: WorkingSet) -> list[Filter]:
        """Query them as a union, in which each uses its own index. One OR condition would not."""
        scope = self.build_scope(working_set.actor)
        if self.list_snapshot_filters is None:
            return [scope]
        return [scope & condition for condition in self.list_snapshot_filters(working_set)]

    def select_snapshot_ids(self, working_set: WorkingSet) -> Select[Any]:
        query = select(self.model.id).correlate(None)
        conditions = self.list_snapshot_conditions(working_set)
        return select(union_all(*map(query.where, conditions)).subquery())
