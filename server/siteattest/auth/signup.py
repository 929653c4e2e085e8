"""Gives a new login, or one without a company, its membership."""

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.email_codes import mail_code, require_email_token
from siteattest.auth.models import User
from siteattest.auth.passwords import hash_password
from siteattest.auth.rate_limits import CODE_MAILS_PER_EMAIL, RateLimiter
from siteattest.auth.schemas import Credentials, NewCompany, SessionResponse, SignupRequest
from siteattest.auth.service import attempt_password, claim_login, find_active_member, find_user
from siteattest.auth.sessions import start_session
from siteattest.clock import get_now
from siteattest.companies.service import build_trial_company
from siteattest.errors import DomainError
from siteattest.invites.redemption import get_pending_invite, redeem_invite
from siteattest.members.models import Member
from siteattest.members.service import propagate_access_change
from siteattest.resources import Resources
from siteattest.settings import Settings
from siteattest.sync.write import open_company_write


class EmailTakenError(DomainError):
    code = "email_taken"


class AlreadyMemberError(DomainError):
    code = "already_member"


async def authenticate_former_member(
    resources: Resources, limiter: RateLimiter, credentials: Credentials
) -> User | None:
    """Return the login of `credentials`, which must have no company, or None for a new email."""
    email, password = credentials.email, credentials.password
    async with resources.create_session() as session:
        user = await find_user(session, email)
        member = await find_active_member(session, user) if user else None

    if credentials.email_token is not None:
        require_email_token(credentials.email_token, email, resources.settings)
    elif user and not (password and await attempt_password(limiter, email, password, user)):
        raise EmailTakenError("email has a login with another password")
    if member:
        raise AlreadyMemberError("The login already has an active membership")
    return user


async def prepare_user(resources: Resources, limiter: RateLimiter, request: SignupRequest) -> User:
    """Return a detached or unsaved user. Hashing happens here, outside the company's lock."""
    has_email_token = request.email_token is not None
    user = await authenticate_former_member(resources, limiter, request)
    if user and has_email_token:
        async with resources.create_session.begin() as session:
            session.add(user)
            await claim_login(session, user)
    user = user or User(
        email=request.email, email_verified_at=get_now() if has_email_token else None
    )
    user.language = request.language
    if request.password:
        user.password_hash = await hash_password(request.password)
    if user.email_verified_at is None:
        await limiter.consume(CODE_MAILS_PER_EMAIL, user.email)
    return user


async def complete_signup(
    session: AsyncSession, settings: Settings, user: User, member: Member
) -> SessionResponse:
    session.add_all([user, member])
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError("A concurrent request signed up with email") from error
    if user.email_verified_at is None:
        mail_code(session, settings, user.email, "verify_email", user.language)
    return await start_session(session, member, settings)


async def create_company(
    resources: Resources, user: User, name: str, new_company: NewCompany
) -> SessionResponse:
    company = build_trial_company(new_company.name, new_company.time_zone)
    owner = Member(company_id=company.id, user_id=user.id, name=name, role="owner")
    async with resources.create_session.begin() as session:
        session.add(company)
        return await complete_signup(session, resources.settings, user, owner)


async def join_company(resources: Resources, user: User, name: str, code: str) -> SessionResponse:
    async with resources.create_session() as session:
        invite = await get_pending_invite(session, resources.settings, code)
    async with open_company_write(resources, invite.company_id) as write:
        member = await redeem_invite(write, code, user.id, name)
        response = await complete_signup(write.session, resources.settings, user, member)
        await propagate_access_change(write, member)
        return response


async def sign_up_user(
    resources: Resources, limiter: RateLimiter, request: SignupRequest
) -> SessionResponse:
    await limiter.consume_for_address()
    user = await prepare_user(resources, limiter, request)
    if request.company:
        return await create_company(resources, user, request.name, request.company)
    return await join_company(resources, user, request.name, request.invite_code or "")
