from datetime import timedelta

from sqlalchemy import delete

from siteattest.auth.models import AuthSession, EmailCode
from siteattest.auth.sessions import build_unexpired_session_filter
from siteattest.clock import get_now
from siteattest.invites.models import Invite
from siteattest.jobs import PeriodicJob
from siteattest.members.models import Member
from siteattest.resources import Resources

# An expired invite stays listed for this long, so that it can be reissued.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


async def delete_expired_credentials(resources: Resources) -> None:
    """Every use checks the expiry itself, so nothing stays valid while the worker is down."""
    now = get_now()
    async with resources.create_session.begin() as session:
        await session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        await session.execute(
            delete(Invite).where(Invite.expires_at <= now - EXPIRED_INVITE_RETENTION)
        )
        await session.execute(
            delete(AuthSession).where(
                AuthSession.member_id == Member.id, ~build_unexpired_session_filter()
            )
        )


JOBS = [PeriodicJob(delete_expired_credentials, interval=timedelta(minutes=15))]
