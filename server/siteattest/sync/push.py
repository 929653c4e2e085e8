from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, bindparam, func, insert, select

from siteattest.auth.actor import build_placeholder_actor
from siteattest.database import bind_ids
from siteattest.errors import DomainError, ErrorBody, InvalidInputError
from siteattest.members.models import Role
from siteattest.sync.batch import Batch
from siteattest.sync.models import AppliedOperation
from siteattest.sync.operation import Operation
from siteattest.sync.registry import TABLES
from siteattest.sync.rows import select_rows_json
from siteattest.sync.schemas import InvalidOperation, ItemResult, PushRequest
from siteattest.sync.tables import SyncTable
from siteattest.sync.write import MemberWrite

Item = Operation | InvalidOperation

APPLIED_IDS_QUERY = select(AppliedOperation.operation_id).where(
    AppliedOperation.member_id == bindparam("actor_id"),
    AppliedOperation.operation_id == any_(bind_ids("item_ids")),
)
SAVE_APPLIED_IDS_QUERY = insert(AppliedOperation).from_select(
    ["member_id", "operation_id"],
    select(bindparam("actor_id", type_=Uuid), func.unnest(bind_ids("item_ids"))),
)


async def find_applied_ids(write: MemberWrite, items: list[Item]) -> set[UUID]:
    parameters = {"actor_id": write.actor.member_id, "item_ids": [item.id for item in items]}
    return set(await write.session.scalars(APPLIED_IDS_QUERY, parameters))


async def save_applied_ids(write: MemberWrite, item_ids: set[UUID]) -> None:
    # On the session, an insert with parameters would be taken for a bulk insert of one row.
    connection = await write.session.connection()
    parameters = {"actor_id": write.actor.member_id, "item_ids": list(item_ids)}
    await connection.execute(SAVE_APPLIED_IDS_QUERY, parameters)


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
        item.require_access(batch)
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

    await batch.insert_new_rows()
    await batch.run_deferred_steps()
    await save_applied_ids(write, applied_ids - previous_ids)
    return results


@cache
def build_pushed_rows_query(table: SyncTable, role: Role) -> Select[str]:
    model = table.model
    is_pushed = (model.revision == bindparam("revision")) | (model.id == any_(bind_ids("ids")))
    return select_rows_json(table, table.build_scope(build_placeholder_actor(role)), is_pushed)


async def read_pushed_rows(write: MemberWrite, items: list[Item]) -> dict[str, str]:
    """Return the items' entities and the other rows that this write changed, as JSON by table."""
    if write.actor.deactivated_at:
        return {}
    await write.session.flush()
    entity_models = {item.list_references()[0][0] for item in items if isinstance(item, Operation)}
    parameters = write.actor._asdict() | {
        "revision": write.revision,
        "ids": [item.entity_id for item in items],
    }
    json_by_table: dict[str, str] = {}
    for table in TABLES:
        if table.model in entity_models or table.model in write.changed_models:
            query = build_pushed_rows_query(table, write.actor.role)
            json_by_table[table.name] = await write.session.scalar(query, parameters) or "[]"
    return json_by_table
