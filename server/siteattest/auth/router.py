from fastapi import APIRouter

from siteattest.auth import account_router, handover
from siteattest.auth.account import delete_user
from siteattest.auth.rate_limits import CurrentRateLimiter
from siteattest.auth.schemas import (
    Credentials,
    LoginRequest,
    MagicCodeRequest,
    MagicCodeResponse,
    MagicLinkRequest,
    RefreshRequest,
    RefreshResponse,
    SessionResponse,
    SignupRequest,
)
from siteattest.auth.service import (
    authenticate_with_code,
    authenticate_with_password,
    mail_sign_in_code,
)
from siteattest.auth.sessions import end_session, refresh_session
from siteattest.auth.signup import authenticate_former_member, sign_up_user
from siteattest.resources import CurrentResources, DatabaseSession

public_router = APIRouter(tags=["auth"])
public_router.include_router(handover.router)
router = APIRouter(tags=["auth"])
router.include_router(account_router.router)


@public_router.post("/auth/signup", status_code=201)
async def sign_up(
    body: SignupRequest, resources: CurrentResources, limiter: CurrentRateLimiter
) -> SessionResponse:
    return await sign_up_user(resources, limiter, body)


@public_router.post("/auth/login")
async def sign_in_with_password(
    body: LoginRequest, resources: CurrentResources, limiter: CurrentRateLimiter
) -> SessionResponse:
    return await authenticate_with_password(resources, limiter, body)


@public_router.post("/auth/magic", status_code=204)
async def send_magic_link(
    body: MagicLinkRequest,
    session: DatabaseSession,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> None:
    await mail_sign_in_code(session, resources.settings, limiter, body)


@public_router.post("/auth/magic/verify")
async def sign_in_with_code(
    body: MagicCodeRequest,
    session: DatabaseSession,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> MagicCodeResponse:
    return await authenticate_with_code(session, resources.settings, limiter, body)


@public_router.post("/auth/refresh")
async def refresh_access_token(
    body: RefreshRequest, session: DatabaseSession, resources: CurrentResources
) -> RefreshResponse:
    access_token = await refresh_session(session, body.refresh_token, resources.settings)
    return RefreshResponse(access_token=access_token)


@public_router.post("/auth/logout", status_code=204)
async def sign_out(body: RefreshRequest, session: DatabaseSession) -> None:
    await end_session(session, body.refresh_token)


@public_router.post("/auth/delete", status_code=204)
async def delete_former_member_account(
    body: Credentials, resources: CurrentResources, limiter: CurrentRateLimiter
) -> None:
    """For a login without a company, which cannot start a session."""
    if user := await authenticate_former_member(resources, limiter, body):
        async with resources.create_session.begin() as session:
            await delete_user(session, user)
