"""What a signed-in member does to their own login."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.actor import Actor
from siteattest.auth.models import AuthSession, EmailCode, User
from siteattest.auth.passwords import hash_password
from siteattest.auth.rate_limits import RateLimiter
from siteattest.auth.service import attempt_password, lock_unchanged_user
from siteattest.auth.sessions import end_user_sessions
from siteattest.clock import get_now
from siteattest.errors import DomainError
from siteattest.invites.models import Invite
from siteattest.members.models import Member
from siteattest.members.service import end_membership
from siteattest.resources import Resources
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
    """A recent sign-in by mailed code replaces the password check, which is how it is reset."""
    redeemed_at = (await session.get_one(AuthSession, actor.session_id)).code_redeemed_at
    is_resetting = redeemed_at is not None and get_now() < redeemed_at + PASSWORD_RESET_PERIOD
    return user.password_hash is not None and not is_resetting


async def confirm_password(
    resources: Resources, limiter: RateLimiter, actor: Actor, password: str | None
) -> User:
    """Return the detached login."""
    async with resources.create_session() as session:
        user = await get_user(session, actor)
        if not await is_password_required(session, actor, user):
            return user
    if password is None or not await attempt_password(limiter, user.email, password, user):
        raise WrongPasswordError("current_password is missing or incorrect")
    return user


async def replace_password(
    resources: Resources, actor: Actor, confirmed_user: User, new_password: str
) -> None:
    password_hash = await hash_password(new_password)
    async with resources.create_session.begin() as session:
        user = await lock_unchanged_user(session, confirmed_user)
        if user is None:
            raise WrongPasswordError("current_password changed during the request")
        user.password_hash = password_hash
        await end_user_sessions(session, user.id, kept_session_id=actor.session_id)


async def delete_user(session: AsyncSession, user: User) -> None:
    """Its members remain, without `user_id`, for their companies' work records."""
    await end_user_sessions(session, user.id)
    await session.execute(delete(EmailCode).where(EmailCode.email == user.email))
    is_own_invite = Invite.email == user.email
    if user.email_verified_at is None:
        # The email may be another person's, whose invites to other companies must stay.
        company_ids = select(Member.company_id).where(Member.user_id == user.id)
        is_own_invite &= Invite.company_id.in_(company_ids)
    await session.execute(delete(Invite).where(is_own_invite))
    await session.delete(user)


async def delete_member_account(write: MemberWrite) -> None:
    if write.actor.role == "owner":
        raise OwnerRequiredError("An owner must transfer or delete the company first")
    await end_membership(write, await write.session.get_one(Member, write.actor.member_id))
    await delete_user(write.session, await get_user(write.session, write.actor))
