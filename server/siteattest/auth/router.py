from fastapi import APIRouter

from siteattest.auth.schemas import LoginRequest, RefreshRequest, RefreshResponse, SessionResponse
from siteattest.auth.service import authenticate_with_password
from siteattest.auth.sessions import end_session, refresh_session, start_session
from siteattest.resources import CurrentResources, DatabaseSession

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["auth"])


@public_router.post("/auth/login")
async def sign_in_with_password(
    body: LoginRequest, session: DatabaseSession, resources: CurrentResources
) -> SessionResponse:
    member = await authenticate_with_password(session, body)
    return await start_session(session, member, resources.settings)


@public_router.post("/auth/refresh")
async def refresh_access_token(
    body: RefreshRequest, session: DatabaseSession, resources: CurrentResources
) -> RefreshResponse:
    access_token = await refresh_session(session, body.refresh_token, resources.settings)
    return RefreshResponse(access_token=access_token)


@public_router.post("/auth/logout", status_code=204)
async def sign_out(body: RefreshRequest, session: DatabaseSession) -> None:
    await end_session(session, body.refresh_token)
