"""The dates from which a company's subscription status is derived."""

from calendar import monthrange
from datetime import datetime, timedelta
from typing import Literal

from siteattest.companies.models import Company
from siteattest.subscriptions.plans import Plan

PAST_DUE_DURATION = timedelta(days=14)

SubscriptionStatus = Literal["trial", "active", "past_due", "expired"]


def derive_status(company: Company, now: datetime) -> SubscriptionStatus:
    if now >= company.expires_at:
        return "expired"
    if company.paid_until is None:
        return "trial"
    return "active" if now < company.paid_until else "past_due"


def add_months(instant: datetime, month_count: int) -> datetime:
    """A day that the resulting month lacks becomes that month's last day."""
    year, month_index = divmod(instant.year * 12 + instant.month - 1 + month_count, 12)
    _, day_count = monthrange(year, month_index + 1)
    return instant.replace(year=year, month=month_index + 1, day=min(instant.day, day_count))


def get_next_period_start(company: Company, now: datetime) -> datetime:
    """Unused trial and paid days are kept, past-due days are charged, and expired days are not."""
    if derive_status(company, now) == "expired":
        return now
    return company.paid_until or company.trial_ends_at


def set_paid_period(company: Company, plan: Plan, paid_until: datetime) -> None:
    company.plan_id = plan.id
    company.seat_limit = plan.seat_limit
    company.paid_until = paid_until
    company.expires_at = paid_until + PAST_DUE_DURATION


def set_trial_end(company: Company, trial_ends_at: datetime) -> None:
    company.trial_ends_at = trial_ends_at
    company.expires_at = trial_ends_at


def expire_subscription(company: Company, now: datetime) -> None:
    company.expires_at = min(company.expires_at, now)
    company.trial_ends_at = min(company.trial_ends_at, now)
    if company.paid_until is not None:
        company.paid_until = min(company.paid_until, now)
