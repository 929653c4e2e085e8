import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.access import UPLOAD_GRACE_PERIOD
from siteattest.auth.models import AuthSession
from siteattest.auth.schemas import SessionResponse
from siteattest.auth.tokens import encode_access_token, hash_token
from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.companies.sync import CompanyRow
from siteattest.errors import UnauthenticatedError
from siteattest.members.models import Member
from siteattest.members.sync import MemberRow
from siteattest.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)


def build_unexpired_session_filter() -> ColumnElement[bool]:
    """The query must join `Member`."""
    now = get_now()
    return (AuthSession.refreshed_at > now - SESSION_IDLE_TIMEOUT) & (
        Member.active | (Member.deactivated_at > now - UPLOAD_GRACE_PERIOD)
    )


async def start_session(
    session: AsyncSession,
    member: Member,
    settings: Settings,
    code_redeemed_at: datetime | None = None,
) -> SessionResponse:
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        member_id=member.id,
        refresh_token_hash=hash_token(refresh_token),
        code_redeemed_at=code_redeemed_at,
    )
    session.add(auth_session)
    return SessionResponse(
        access_token=encode_access_token(auth_session.id, settings),
        refresh_token=refresh_token,
        member=MemberRow.model_validate(member),
        company=CompanyRow.model_validate(await session.get_one(Company, member.company_id)),
    )


async def refresh_session(session: AsyncSession, refresh_token: str, settings: Settings) -> str:
    """Return a new access token. `refresh_token` stays valid, so a lost response costs nothing."""
    auth_session = await session.scalar(
        select(AuthSession)
        .join(Member)
        .where(AuthSession.refresh_token_hash == hash_token(refresh_token))
        .where(build_unexpired_session_filter())
        .with_for_update(of=AuthSession)
    )
    if auth_session is None:
        raise UnauthenticatedError("refresh_token is revoked or expired")
    auth_session.refreshed_at = get_now()
    return encode_access_token(auth_session.id, settings)


async def end_session(session: AsyncSession, refresh_token: str) -> None:
    await session.execute(
        delete(AuthSession).where(AuthSession.refresh_token_hash == hash_token(refresh_token))
    )


async def end_user_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    """End the sessions of every membership of the user, former ones included."""
    await session.execute(
        delete(AuthSession).where(
            AuthSession.member_id.in_(select(Member.id).where(Member.user_id == user_id)),
            AuthSession.id != kept_session_id,
        )
    )
