from functools import cache

from sqlalchemy import any_, bindparam

from siteattest.auth.actor import build_placeholder_actor
from siteattest.compiled_query import CompiledQuery
from siteattest.database import CompanyModel, bind_ids
from siteattest.errors import DomainError, ErrorBody, InvalidInputError
from siteattest.members.models import Role
from siteattest.sync.batch import Batch
from siteattest.sync.idempotency import delete_item_ids, save_item_ids
from siteattest.sync.operation import Operation
from siteattest.sync.registry import TABLES
from siteattest.sync.rows import select_rows_json
from siteattest.sync.schemas import InvalidOperation, ItemResult, PushRequest
from siteattest.sync.tables import SyncTable
from siteattest.sync.write import MemberWrite

Item = Operation | InvalidOperation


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
        if references := item.list_indirect_references(batch):
            await batch.load_rows(references)
        await item.apply(batch)
    except DomainError as error:
        return ItemResult(id=item.id, status="refused", error=ErrorBody.from_error(error))
    return ItemResult(id=item.id, status="applied")


async def apply_items(write: MemberWrite, request: PushRequest) -> list[ItemResult]:
    batch = Batch(write, clock_offset=request.sent_at - write.now)
    operations = [item for item in request.items if isinstance(item, Operation)]
    applied_ids = await save_item_ids(write, [item.id for item in request.items])
    await batch.load_rows(row for item in operations for row in item.list_references())
    await batch.load_rows(
        row for item in operations for row in item.list_indirect_references(batch)
    )
    await batch.load_matching_rows(
        row for item in operations for row in item.list_row_filters(batch)
    )

    results: list[ItemResult] = []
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
    if unapplied_items:
        await delete_item_ids(write, {item.id for item in unapplied_items} - applied_ids)
    return results


@cache
def build_pushed_rows_query(table: SyncTable, role: Role) -> CompiledQuery:
    model = table.model
    actor = build_placeholder_actor(role)
    company_id = model.company_id if issubclass(model, CompanyModel) else model.id
    is_changed = (company_id == actor.company_id) & (model.revision == bindparam("revision"))
    is_pushed = is_changed | (model.id == any_(bind_ids("ids")))
    # IS TRUE keeps the planner from reading a site's whole history through the scope's indexes.
    is_in_scope = table.build_scope(actor).self_group().is_(True)
    return CompiledQuery(select_rows_json(table, is_pushed, is_in_scope))


async def read_pushed_rows(write: MemberWrite, items: list[Item]) -> dict[str, str]:
    """Return the items' entities and the other rows that this write changed, as JSON by table."""
    if write.actor.deactivated_at:
        return {}
    # The flush completes `changed_models`.
    await write.session.flush()
    unchanged_items = [item for item in items if item.entity_id not in write.stamped_ids]
    models = write.changed_models | {
        item.list_references()[0][0] for item in unchanged_items if isinstance(item, Operation)
    }
    parameters = write.actor._asdict() | {
        "revision": write.revision,
        "ids": [item.entity_id for item in unchanged_items],
    }
    json_by_table: dict[str, str] = {}
    for table in TABLES:
        if table.model in models:
            query = build_pushed_rows_query(table, write.actor.role)
            [[rows_json]] = await query.fetch_rows(write.connection, parameters)
            json_by_table[table.name] = rows_json or "[]"
    return json_by_table
