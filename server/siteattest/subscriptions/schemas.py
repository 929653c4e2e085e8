from datetime import datetime

from siteattest.schemas import Schema
from siteattest.subscriptions.periods import SubscriptionStatus
from siteattest.subscriptions.plans import PlanId


class NewOrder(Schema):
    plan_id: PlanId


class PendingOrder(Schema):
    number: int
    plan_id: PlanId
    monthly_price_usd: int
    created_at: datetime


class Subscription(Schema):
    subscription_status: SubscriptionStatus
    plan_id: str | None
    seat_limit: int
    # Active members and unexpired invites.
    used_seat_count: int
    pending_order: PendingOrder | None
