from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from siteattest.auth.access import require_active_member, require_subscription
from siteattest.auth.actor import Actor, load_actor
from siteattest.auth.tokens import decode_access_token
from siteattest.errors import UnauthenticatedError
from siteattest.resources import CurrentResources
from siteattest.sync.write import MemberWrite, open_member_write

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_session(credentials: Credentials, resources: CurrentResources) -> Actor:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header must hold a bearer token")
    session_id = decode_access_token(credentials.credentials, resources.settings)
    async with resources.autocommit_engine.connect() as connection:
        return await load_actor(connection, session_id)


# May be a deactivated member. Only routes that accept recorded work use it.
SessionActor = Annotated[Actor, Depends(authenticate_session)]


async def authenticate_active_member(actor: SessionActor) -> Actor:
    require_active_member(actor)
    return actor


CurrentActor = Annotated[Actor, Depends(authenticate_active_member)]


async def open_write_even_if_expired(
    actor: CurrentActor, resources: CurrentResources
) -> AsyncIterator[MemberWrite]:
    async with open_member_write(resources, actor) as write:
        require_active_member(write.actor)
        yield write


# For the few writes that an expired company keeps, such as purchasing a plan.
WriteEvenIfExpired = Annotated[MemberWrite, Depends(open_write_even_if_expired, scope="function")]


async def require_writable_company(write: WriteEvenIfExpired) -> MemberWrite:
    require_subscription(write.actor)
    return write


CurrentWrite = Annotated[MemberWrite, Depends(require_writable_company)]
