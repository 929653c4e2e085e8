"""What a signed-in member does to their own login."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.auth.models import AuthSession, EmailCode, User
from siteattest.auth.rate_limits import RateLimiter
from siteattest.auth.service import attempt_password
from siteattest.auth.sessions import end_user_sessions
from siteattest.clock import get_now
from siteattest.errors import DomainError
from siteattest.invites.models import Invite
from siteattest.members.models import Member
from siteattest.members.service import end_membership
from siteattest.sync.write import MemberWrite

PASSWORD_RESET_PERIOD = timedelta(minutes=15)


class WrongPasswordError(DomainError):
    code = "wrong_password"
    # The app answers a 401 by refreshing its token.
    status_code = 403


class OwnerRequiredError(DomainError):
    code = "owner_required"


async def get_user(session: AsyncSession, actor: Actor) -> User:
    query = select(User).join(Member).where(Member.id == actor.member_id)
    return (await session.scalars(query)).one()


async def is_password_required(session: AsyncSession, actor: Actor, user: User) -> bool:
    """A recent sign-in by mailed code stands in for the password, which is how it is reset."""
    redeemed_at = (await session.get_one(AuthSession, actor.session_id)).code_redeemed_at
    is_resetting = redeemed_at is not None and get_now() < redeemed_at + PASSWORD_RESET_PERIOD
    return user.password_hash is not None and not is_resetting


async def confirm_password(
    session: AsyncSession, limiter: RateLimiter, actor: Actor, password: str | None
) -> User:
    user = await get_user(session, actor)
    if not await is_password_required(session, actor, user):
        return user
    if password is None or not await attempt_password(limiter, user.email, password, user):
        raise WrongPasswordError("current_password is missing or incorrect")
    return user


async def delete_user(session: AsyncSession, user: User) -> None:
    """Its members remain, without `user_id`, for their companies' work records."""
    await end_user_sessions(session, user.id)
    await session.execute(delete(EmailCode).where(EmailCode.email == user.email))
    await session.execute(delete(Invite).where(Invite.email == user.email))
    await session.delete(user)


async def delete_member_account(write: MemberWrite) -> None:
    if write.actor.role == "owner":
        raise OwnerRequiredError("An owner must transfer or delete the company first")
    await end_membership(write, await write.session.get_one(Member, write.actor.member_id))
    await delete_user(write.session, await get_user(write.session, write.actor))
