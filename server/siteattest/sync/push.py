from uuid import UUID

from sqlalchemy import Uuid, any_, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from siteattest.errors import DomainError, ErrorBody, InvalidInputError
from siteattest.sync.batch import Batch
from siteattest.sync.models import AppliedOperation
from siteattest.sync.operation import Operation
from siteattest.sync.registry import TABLES
from siteattest.sync.rows import read_visible_rows
from siteattest.sync.schemas import InvalidOperation, ItemResult, PushRequest
from siteattest.sync.write import MemberWrite

Item = Operation | InvalidOperation


async def find_applied_ids(write: MemberWrite, items: list[Item]) -> set[UUID]:
    query = select(AppliedOperation.operation_id).where(
        AppliedOperation.member_id == write.actor.member_id,
        AppliedOperation.operation_id == any_(literal([item.id for item in items], ARRAY(Uuid))),
    )
    return set(await write.session.scalars(query))


async def save_applied_ids(write: MemberWrite, operation_ids: set[UUID]) -> None:
    rows = select(
        literal(write.actor.member_id), func.unnest(literal(list(operation_ids), ARRAY(Uuid)))
    )
    await write.session.execute(
        insert(AppliedOperation).from_select(["member_id", "operation_id"], rows)
    )


def depends_on(item: Item, earlier_item: Item) -> bool:
    if item.entity_id == earlier_item.entity_id:
        return True
    if earlier_item.op != "create" or isinstance(item, InvalidOperation):
        return False
    return any(row_id == earlier_item.entity_id for _, row_id in item.list_references())


async def apply_item(batch: Batch, item: Item) -> ItemResult:
    try:
        if isinstance(item, InvalidOperation):
            raise InvalidInputError(f"Item {item.id} does not match the schema of any operation")
        item.require_access(batch.actor)
        await batch.load_rows(item.list_indirect_references(batch))
        await item.apply(batch)
    except DomainError as error:
        return ItemResult(id=item.id, status="refused", error=ErrorBody.from_error(error))
    return ItemResult(id=item.id, status="applied")


async def apply_items(write: MemberWrite, request: PushRequest) -> list[ItemResult]:
    batch = Batch(write, clock_offset=request.sent_at - write.now)
    operations = [item for item in request.items if isinstance(item, Operation)]
    previous_ids = await find_applied_ids(write, request.items)
    await batch.load_rows(row for item in operations for row in item.list_references())
    await batch.load_rows(
        row for item in operations for row in item.list_indirect_references(batch)
    )
    await batch.load_matching_rows(
        row for item in operations for row in item.list_row_filters(batch)
    )

    results: list[ItemResult] = []
    applied_ids = set(previous_ids)
    unapplied_items: list[Item] = []
    for item in request.items:
        if item.id in applied_ids:
            result = ItemResult(id=item.id, status="applied")
        elif any(depends_on(item, earlier_item) for earlier_item in unapplied_items):
            result = ItemResult(id=item.id, status="blocked")
        else:
            result = await apply_item(batch, item)
        if result.status == "applied":
            applied_ids.add(item.id)
        else:
            unapplied_items.append(item)
        results.append(result)

    await batch.run_deferred_steps()
    await save_applied_ids(write, applied_ids - previous_ids)
    return results


async def read_pushed_rows(write: MemberWrite, items: list[Item]) -> dict[str, str]:
    """Return the items' entities and the other rows that this write changed, as JSON by table."""
    if write.actor.deactivated_at:
        return {}
    await write.session.flush()
    entity_models = {item.list_references()[0][0] for item in items if isinstance(item, Operation)}
    entity_ids = literal([item.entity_id for item in items], ARRAY(Uuid))
    filters_by_table = {
        table: (table.model.revision == write.revision) | (table.model.id == any_(entity_ids))
        for table in TABLES
        if table.model in entity_models or table.model in write.changed_models
    }
    return await read_visible_rows(write.session, write.actor, filters_by_table)
