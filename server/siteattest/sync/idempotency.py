"""A push saves the ids of all its items first, and deletes those that it did not apply."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from siteattest.compiled_query import CompiledQuery
from siteattest.database import bind_ids
from siteattest.members.models import Member
from siteattest.sync.models import AppliedOperation
from siteattest.sync.write import MemberWrite

ITEM_IDS = select(func.unnest(bind_ids("item_ids")).label("id")).cte()
NEW_IDS = (
    insert(AppliedOperation)
    .from_select(
        ["member_id", "operation_id"], select(bindparam("actor_id", type_=Uuid), ITEM_IDS.c.id)
    )
    .on_conflict_do_nothing()
    .returning(AppliedOperation.operation_id)
    .cte()
)
SAVE_IDS_QUERY = CompiledQuery(select(ITEM_IDS).except_(select(NEW_IDS)))


async def save_item_ids(write: MemberWrite, item_ids: list[UUID]) -> set[UUID]:
    """Return those of `item_ids` that an earlier push has saved, and therefore applied."""
    parameters = {"actor_id": write.actor.member_id, "item_ids": item_ids}
    return {row["id"] for row in await write.execute(SAVE_IDS_QUERY, parameters)}


async def delete_item_ids(write: MemberWrite, item_ids: set[UUID]) -> None:
    await write.session.execute(
        delete(AppliedOperation).where(
            AppliedOperation.member_id == write.actor.member_id,
            AppliedOperation.operation_id.in_(item_ids),
        )
    )


async def delete_company_item_ids(write: MemberWrite) -> None:
    """Call it before the company's members are deleted."""
    member_ids = select(Member.id).where(Member.company_id == write.company_id)
    await write.session.execute(
        delete(AppliedOperation).where(AppliedOperation.member_id.in_(member_ids))
    )
