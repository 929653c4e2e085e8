"""What the operator can do. No product route calls this module."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.models import User
from siteattest.companies.models import Company
from siteattest.companies.service import TRIAL_DURATION, TRIAL_SEAT_LIMIT
from siteattest.errors import InvalidInputError, NotFoundError
from siteattest.members.models import Member
from siteattest.members.seats import count_used_seats
from siteattest.subscriptions.mail import queue_order_mails
from siteattest.subscriptions.models import Order
from siteattest.subscriptions.periods import (
    SubscriptionStatus,
    add_months,
    expire_subscription,
    get_next_period_start,
    set_paid_period,
    set_trial_end,
)
from siteattest.subscriptions.plans import PLANS_BY_ID, get_smallest_plan, require_enough_seats
from siteattest.sync.write import CompanyWrite


async def load_orders(session: AsyncSession, include_closed: bool) -> Sequence[Row[Order, str]]:
    """Return each order with its company's name, oldest first."""
    query = select(Order, Company.name).join(Company).order_by(Order.number)
    if not include_closed:
        query = query.where(Order.status == "pending")
    return (await session.execute(query)).all()


async def get_order(session: AsyncSession, order_number: int) -> Order:
    order = await session.get(Order, order_number)
    if order is None:
        raise NotFoundError(f"Order {order_number} does not exist")
    return order


async def resolve_company_id(session: AsyncSession, identifier: str) -> UUID:
    """`identifier` is a company id or the email of an active member."""
    identifier = identifier.strip().lower()
    try:
        return UUID(identifier)
    except ValueError:
        query = select(Member.company_id).join(User).where(User.email == identifier, Member.active)
        company_id = await session.scalar(query)
    if company_id is None:
        raise NotFoundError(f"{identifier} is neither a company id nor an active member's email")
    return company_id


async def record_payment(write: CompanyWrite, order_number: int, month_count: int) -> Company:
    order = await get_order(write.session, order_number)
    if order.status != "pending":
        raise InvalidInputError(f"Order {order_number} must be pending, but is {order.status}")
    plan = PLANS_BY_ID[order.plan_id]
    # The team can grow between the order and its payment.
    require_enough_seats(plan.seat_limit, await count_used_seats(write.session, write.company_id))
    company = await write.session.get_one(Company, write.company_id)
    paid_until = add_months(get_next_period_start(company, write.now), month_count)
    set_paid_period(company, plan, paid_until)
    order.status = "paid"
    order.closed_at = write.now
    await queue_order_mails(write, order, "paid")
    return company


async def override_status(
    write: CompanyWrite, status: SubscriptionStatus, plan_id: str | None = None
) -> Company:
    """Start `status` now. `plan_id` defaults to the company's plan, then the smallest that fits."""
    company = await write.session.get_one(Company, write.company_id)
    used_seat_count = await count_used_seats(write.session, company.id)
    if status == "expired":
        expire_subscription(company, write.now)
    elif status == "trial":
        require_enough_seats(TRIAL_SEAT_LIMIT, used_seat_count)
        company.plan_id = None
        company.paid_until = None
        company.seat_limit = TRIAL_SEAT_LIMIT
        set_trial_end(company, write.now + TRIAL_DURATION)
    else:
        plan = PLANS_BY_ID[plan_id or company.plan_id or get_smallest_plan(used_seat_count).id]
        require_enough_seats(plan.seat_limit, used_seat_count)
        if status == "active":
            paid_until = max(add_months(write.now, 1), company.paid_until or write.now)
        else:
            paid_until = write.now
        set_paid_period(company, plan, paid_until)
    return company


async def add_trial_days(write: CompanyWrite, day_count: int) -> Company:
    company = await write.session.get_one(Company, write.company_id)
    if company.plan_id is not None:
        raise InvalidInputError(
            f"The company has the plan {company.plan_id}; only a trial can be extended"
        )
    set_trial_end(company, max(company.trial_ends_at, write.now) + timedelta(days=day_count))
    return company
