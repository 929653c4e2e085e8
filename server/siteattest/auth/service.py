"""Sign-in by password and by mailed code."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.email_codes import encode_email_token, mail_code, redeem_code
from siteattest.auth.models import User
from siteattest.auth.passwords import verify_password
from siteattest.auth.rate_limits import (
    CODE_ATTEMPTS_PER_EMAIL,
    CODE_MAILS_PER_EMAIL,
    PASSWORD_ATTEMPTS_PER_EMAIL,
    RateLimiter,
)
from siteattest.auth.schemas import (
    LoginRequest,
    MagicCodeRequest,
    MagicCodeResponse,
    MagicLinkRequest,
    PasswordState,
    SessionResponse,
)
from siteattest.auth.sessions import end_user_sessions, start_session
from siteattest.clock import get_now
from siteattest.errors import DomainError
from siteattest.members.models import Member
from siteattest.resources import Resources
from siteattest.settings import Settings


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    status_code = 401


class NoMembershipError(DomainError):
    code = "no_membership"
    status_code = 403


async def find_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def find_active_member(session: AsyncSession, user: User) -> Member | None:
    return await session.scalar(select(Member).where(Member.user_id == user.id, Member.active))


async def attempt_password(
    limiter: RateLimiter, email: str, password: str, user: User | None
) -> bool:
    """Every password check goes through here, so that all of them share one rate limit.

    Hold no database connection across it: a burst of sign-ins would empty the pool.
    """
    await limiter.consume_for_email(PASSWORD_ATTEMPTS_PER_EMAIL, email)
    is_correct = await verify_password(password, user.password_hash if user else None)
    if is_correct:
        await limiter.reset(PASSWORD_ATTEMPTS_PER_EMAIL, email)
    return is_correct


async def lock_unchanged_user(session: AsyncSession, user: User) -> User | None:
    """Reload `user`, unless it was deleted or its password changed after it was checked."""
    is_unchanged = User.password_hash.is_not_distinct_from(user.password_hash)
    query = select(User).where(User.id == user.id, is_unchanged).with_for_update(key_share=True)
    return await session.scalar(query)


async def authenticate_with_password(
    resources: Resources, limiter: RateLimiter, request: LoginRequest
) -> SessionResponse:
    async with resources.create_session() as session:
        user = await find_user(session, request.email)
    is_correct = await attempt_password(limiter, request.email, request.password, user)
    if user is None or not is_correct:
        raise InvalidCredentialsError("email or password is incorrect")

    async with resources.create_session.begin() as session:
        if await lock_unchanged_user(session, user) is None:
            raise InvalidCredentialsError("password changed during the request")
        member = await find_active_member(session, user)
        if member is None:
            raise NoMembershipError("The login has no active membership; call /auth/signup")
        return await start_session(session, member, resources.settings)


async def mail_sign_in_code(
    session: AsyncSession, settings: Settings, limiter: RateLimiter, request: MagicLinkRequest
) -> None:
    """An email without a login gets the same mail, and continues to sign-up."""
    await limiter.consume_for_email(CODE_MAILS_PER_EMAIL, request.email)
    user = await find_user(session, request.email)
    language = user.language if user else request.language
    mail_code(session, settings, request.email, "sign_in", language)


async def claim_login(session: AsyncSession, user: User) -> PasswordState:
    """Give the login to the reader of its email, and return what became of its password."""
    if user.email_verified_at:
        return "kept" if user.password_hash else "none"
    # Whoever signed up with this email never proved that it is theirs.
    had_password = user.password_hash is not None
    user.password_hash = None
    user.email_verified_at = get_now()
    await end_user_sessions(session, user.id)
    return "cleared" if had_password else "none"


async def authenticate_with_code(
    session: AsyncSession, settings: Settings, limiter: RateLimiter, request: MagicCodeRequest
) -> MagicCodeResponse:
    await limiter.consume_for_email(CODE_ATTEMPTS_PER_EMAIL, request.email)
    await redeem_code(session, settings, request.email, "sign_in", request.code)
    await limiter.reset(CODE_ATTEMPTS_PER_EMAIL, request.email)
    await limiter.reset(PASSWORD_ATTEMPTS_PER_EMAIL, request.email)
    user = await find_user(session, request.email)
    password_state = await claim_login(session, user) if user else "none"
    member = await find_active_member(session, user) if user else None
    return MagicCodeResponse(
        session=await start_session(session, member, settings, get_now()) if member else None,
        email_token=None if member else encode_email_token(request.email, settings),
        has_login=user is not None,
        password_state=password_state,
    )
