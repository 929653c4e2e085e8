"""What an Owner can do. Nothing here changes the subscription: see `administration`."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.members.seats import count_used_seats
from siteattest.subscriptions.mail import queue_order_mails
from siteattest.subscriptions.models import Order
from siteattest.subscriptions.periods import derive_status
from siteattest.subscriptions.plans import Plan, require_enough_seats
from siteattest.subscriptions.schemas import PendingOrder, Subscription
from siteattest.sync.write import CompanyWrite


async def find_pending_order(session: AsyncSession, company_id: UUID) -> Order | None:
    query = select(Order).where(Order.company_id == company_id, Order.status == "pending")
    return (await session.scalars(query)).one_or_none()


async def load_subscription(session: AsyncSession, company_id: UUID) -> Subscription:
    company = await session.get_one(Company, company_id)
    order = await find_pending_order(session, company_id)
    return Subscription(
        subscription_status=derive_status(company, get_now()),
        plan_id=company.plan_id,
        seat_limit=company.seat_limit,
        used_seat_count=await count_used_seats(session, company_id),
        pending_order=PendingOrder.model_validate(order) if order else None,
    )


async def cancel_pending_order(write: CompanyWrite) -> None:
    order = await find_pending_order(write.session, write.company_id)
    if order is not None:
        order.status = "cancelled"
        order.closed_at = write.now
        await queue_order_mails(write, order, "cancelled")


async def save_pending_order(write: CompanyWrite, plan: Plan) -> Order:
    """Keep a pending order for the same `plan`, so that a retry is harmless; replace any other."""
    require_enough_seats(plan.seat_limit, await count_used_seats(write.session, write.company_id))
    order = await find_pending_order(write.session, write.company_id)
    if order is not None and order.plan_id == plan.id:
        return order
    await cancel_pending_order(write)
    order = Order(
        company_id=write.company_id, plan_id=plan.id, monthly_price_usd=plan.monthly_price_usd
    )
    write.session.add(order)
    # The database assigns the number that the mails quote.
    await write.session.flush()
    await queue_order_mails(write, order, "placed")
    return order
