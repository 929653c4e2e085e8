"""What a deactivated member, or a member of an expired company, may still do."""

from datetime import datetime, timedelta

from siteattest.auth.actor import Actor
from siteattest.clock import get_now
from siteattest.errors import DomainError

UPLOAD_GRACE_PERIOD = timedelta(days=7)


class MemberDeactivatedError(DomainError):
    code = "member_deactivated"
    status_code = 403


class SubscriptionExpiredError(DomainError):
    code = "subscription_expired"
    status_code = 402


def is_within_grace_period(captured_at: datetime | None, ended_at: datetime) -> bool:
    if captured_at is None:
        return False
    return captured_at <= ended_at and get_now() < ended_at + UPLOAD_GRACE_PERIOD


def require_active_member(actor: Actor, captured_at: datetime | None = None) -> None:
    """Pass `captured_at` for recorded work, which is accepted during the grace period."""
    if actor.deactivated_at and not is_within_grace_period(captured_at, actor.deactivated_at):
        raise MemberDeactivatedError(f"member_id {actor.member_id} is deactivated")


def require_subscription(actor: Actor, captured_at: datetime | None = None) -> None:
    """Pass `captured_at` for recorded work, which is accepted during the grace period."""
    expires_at = actor.company_expires_at
    if get_now() >= expires_at and not is_within_grace_period(captured_at, expires_at):
        raise SubscriptionExpiredError(f"The subscription expired at {expires_at.isoformat()}")
