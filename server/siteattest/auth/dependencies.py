from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from siteattest.auth.access import require_active_member, require_subscription
from siteattest.auth.actor import Actor
from siteattest.auth.tokens import decode_access_token
from siteattest.errors import UnauthenticatedError
from siteattest.resources import CurrentResources, get_resources
from siteattest.sync.write import MemberWrite, open_member_write


class BearerAuthentication(HTTPBearer):
    """It has no sub-dependencies, because FastAPI resolves those again at each use."""

    def __init__(self, *, allows_deactivated: bool) -> None:
        super().__init__(scheme_name="HTTPBearer", auto_error=False)
        self.allows_deactivated = allows_deactivated

    async def __call__(self, request: Request) -> Actor:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError("The Authorization header must hold a bearer token")
        resources = await get_resources(request)
        session_id = decode_access_token(credentials.credentials, resources.settings)
        actor = await resources.actor_loader.load_actor(session_id)
        if not self.allows_deactivated:
            require_active_member(actor)
        return actor


authenticate_session = BearerAuthentication(allows_deactivated=True)
authenticate_active_member = BearerAuthentication(allows_deactivated=False)

# May be a deactivated member. Only routes that accept recorded work use it.
SessionActor = Annotated[Actor, Depends(authenticate_session)]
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
