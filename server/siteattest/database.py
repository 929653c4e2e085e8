"""Base classes and column helpers for every model."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    ForeignKey,
    MetaData,
    Text,
    Uuid,
    bindparam,
    cast,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedAsDataclass, mapped_column

from siteattest.clock import get_now


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False, repr=False):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        dict[str, str]: JSONB,
    }


def build_foreign_key(column: str, ondelete: str = "CASCADE") -> ForeignKey:
    """Deferred to commit, so that one flush can insert related rows in any order."""
    return ForeignKey(column, ondelete=ondelete, deferrable=True, initially="DEFERRED")


def bind_ids(name: str) -> ColumnElement[Any]:
    """A parameter that holds a list of ids, for `any_`.

    The subquery hides the ids from PostgreSQL's planner, which therefore reuses the statement's
    plan. Planning for the given ids would take longer than the lookups.
    """
    return cast(select(bindparam(name, type_=ARRAY(Uuid))).scalar_subquery(), ARRAY(Uuid))


@dataclass
class Audience:
    """The members who receive a realtime event."""

    is_whole_company: bool = False
    member_ids: set[UUID] = field(default_factory=set)
    reviewer_site_ids: set[UUID] = field(default_factory=set)

    def extend(self, other: "Audience") -> None:
        self.is_whole_company |= other.is_whole_company
        self.member_ids |= other.member_ids
        self.reviewer_site_ids |= other.reviewer_site_ids


class SyncedModel(Base, kw_only=True):
    """A row that phones pull. It changes only inside a `CompanyWrite`, which sets `revision`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4, sort_order=-2)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    def get_audience(self) -> Audience:
        """Return the members who must pull after this row changes."""
        return Audience(is_whole_company=True)


class CompanyModel(SyncedModel, kw_only=True):
    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(build_foreign_key("companies.id"), sort_order=-1)


class EditableModel(CompanyModel, kw_only=True):
    """A row that several phones can edit offline. See `sync.conflicts`."""

    __abstract__ = True

    updated_at: Mapped[datetime] = mapped_column(default_factory=get_now)
    field_updated_at: Mapped[dict[str, str]] = mapped_column(default_factory=dict)
