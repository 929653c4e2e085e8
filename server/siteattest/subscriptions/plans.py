from typing import Literal

from siteattest.errors import DomainError
from siteattest.schemas import Schema

PlanId = Literal["crew", "team", "business", "enterprise"]


class PlanTooSmallError(DomainError):
    code = "plan_too_small"


class Plan(Schema):
    """Every plan has every feature."""

    id: PlanId
    name: str
    seat_limit: int
    monthly_price_usd: int


# Smallest first.
PLANS = [
    Plan(id="crew", name="Crew", seat_limit=10, monthly_price_usd=39),
    Plan(id="team", name="Team", seat_limit=30, monthly_price_usd=99),
    Plan(id="business", name="Business", seat_limit=100, monthly_price_usd=249),
    Plan(id="enterprise", name="Enterprise", seat_limit=500, monthly_price_usd=599),
]
PLANS_BY_ID: dict[str, Plan] = {plan.id: plan for plan in PLANS}


def get_smallest_plan(used_seat_count: int) -> Plan:
    return next((plan for plan in PLANS if plan.seat_limit >= used_seat_count), PLANS[-1])


def require_enough_seats(seat_limit: int, used_seat_count: int) -> None:
    if seat_limit < used_seat_count:
        raise PlanTooSmallError(
            f"seat_limit {seat_limit} is less than the {used_seat_count} seats in use"
        )
