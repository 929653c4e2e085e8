from functools import reduce
from operator import or_
from typing import Annotated, Any, Literal, get_args
from uuid import UUID

from pydantic import Discriminator, Field, GetPydanticSchema, Tag, create_model
from pydantic.json_schema import SkipJsonSchema

from siteattest.errors import ErrorBody
from siteattest.schemas import Instant, Schema
from siteattest.sync.operation import Operation
from siteattest.sync.registry import OPERATIONS, TABLES

MAX_BATCH_SIZE = 100


def get_type_tag(operation_type: type[Operation]) -> str:
    [entity] = get_args(operation_type.model_fields["entity"].annotation)
    [op] = get_args(operation_type.model_fields["op"].annotation)
    return f"{entity}.{op}"


def get_item_tag(item: object) -> str | None:
    return f"{item.get('entity')}.{item.get('op')}" if isinstance(item, dict) else None


tagged_types: list[Any] = [Annotated[member, Tag(get_type_tag(member))] for member in OPERATIONS]
operation_union = Annotated[reduce(or_, tagged_types), Discriminator(get_item_tag)]  # type: ignore[valid-type]
AnyOperation = Annotated[Operation, GetPydanticSchema(lambda _, handler: handler(operation_union))]


class InvalidOperation(Schema):
    """What remains of an item that fails validation. It is refused without failing its batch."""

    id: UUID
    entity_id: UUID
    op: str


class PushRequest(Schema):
    # The phone's clock when it sent the request.
    sent_at: Instant
    items: list[
        Annotated[
            AnyOperation | SkipJsonSchema[InvalidOperation], Field(union_mode="left_to_right")
        ]
    ] = Field(max_length=MAX_BATCH_SIZE)


class ItemResult(Schema):
    id: UUID
    # A blocked item was not tried, because it depends on a refused one.
    status: Literal["applied", "refused", "blocked"]
    error: ErrorBody | None = None


table_fields: dict[str, Any] = {
    table.name: (list[table.row_schema], Field(default_factory=list))  # type: ignore[name-defined]
    for table in TABLES
}
Changes = create_model("Changes", **table_fields)


class ChangesResponse(Schema):
    changes: Changes


class PushResponse(ChangesResponse):
    results: list[ItemResult]


class PullResponse(ChangesResponse):
    cursor: str
    has_more: bool
    # When true, this page and the following ones replace the cache and any earlier pages.
    starts_snapshot: bool
