from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Identity, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.clock import get_now
from siteattest.database import Base, build_foreign_key
from siteattest.subscriptions.plans import PlanId

OrderStatus = Literal["pending", "paid", "cancelled"]


class Order(Base, kw_only=True):
    """A request for a plan, to be paid by invoice. It changes only under the company's lock."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(
            "uq_orders_pending",
            "company_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    # The reference that the invoice quotes.
    number: Mapped[int] = mapped_column(Identity(start=1001), primary_key=True, init=False)
    company_id: Mapped[UUID] = mapped_column(build_foreign_key("companies.id"), index=True)
    plan_id: Mapped[PlanId] = mapped_column(Text)
    # The price when the order was placed.
    monthly_price_usd: Mapped[int]
    status: Mapped[OrderStatus] = mapped_column(Text, default="pending")
    created_at: Mapped[datetime] = mapped_column(default_factory=get_now)
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
