"""The routes behind the fake billing service. They act on the caller's company."""

from fastapi import APIRouter

from siteattest.auth.dependencies import WriteEvenIfExpired
from siteattest.schemas import Schema
from siteattest.subscriptions.administration import override_status, record_payment
from siteattest.subscriptions.periods import SubscriptionStatus
from siteattest.subscriptions.plans import PLANS_BY_ID
from siteattest.subscriptions.schemas import NewOrder, Subscription
from siteattest.subscriptions.service import load_subscription, save_pending_order

router = APIRouter(tags=["dev"])


class StatusChange(Schema):
    status: SubscriptionStatus


@router.post("/dev/subscription")
async def set_subscription_status(body: StatusChange, write: WriteEvenIfExpired) -> Subscription:
    await override_status(write, body.status)
    return await load_subscription(write.session, write.company_id)


@router.post("/dev/subscription/purchase")
async def activate_plan(body: NewOrder, write: WriteEvenIfExpired) -> Subscription:
    """Order the plan and record its payment at once."""
    order = await save_pending_order(write, PLANS_BY_ID[body.plan_id])
    await record_payment(write, order.number, month_count=1)
    return await load_subscription(write.session, write.company_id)
