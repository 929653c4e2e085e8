from fastapi import APIRouter

from siteattest.auth.dependencies import CurrentActor, WriteEvenIfExpired
from siteattest.resources import DatabaseSession
from siteattest.subscriptions.plans import PLANS, PLANS_BY_ID, Plan
from siteattest.subscriptions.schemas import NewOrder, Subscription
from siteattest.subscriptions.service import (
    cancel_pending_order,
    load_subscription,
    save_pending_order,
)

router = APIRouter(tags=["subscriptions"])


@router.get("/subscription/plans")
async def list_plans(actor: CurrentActor) -> list[Plan]:
    actor.require_role("owner")
    return PLANS


@router.get("/subscription")
async def get_subscription(actor: CurrentActor, session: DatabaseSession) -> Subscription:
    """A purchase belongs to the company, so this also restores it on any phone."""
    actor.require_role("owner")
    return await load_subscription(session, actor.company_id)


@router.put("/subscription/order")
async def submit_order(body: NewOrder, write: WriteEvenIfExpired) -> Subscription:
    """Order a plan by invoice, replacing a pending order for another plan."""
    write.actor.require_role("owner")
    await save_pending_order(write, PLANS_BY_ID[body.plan_id])
    return await load_subscription(write.session, write.company_id)


@router.delete("/subscription/order")
async def cancel_order(write: WriteEvenIfExpired) -> Subscription:
    write.actor.require_role("owner")
    await cancel_pending_order(write)
    return await load_subscription(write.session, write.company_id)
