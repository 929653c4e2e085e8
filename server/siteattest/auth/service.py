from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.models import User
from siteattest.auth.passwords import verify_password
from siteattest.auth.schemas import LoginRequest
from siteattest.errors import DomainError
from siteattest.members.models import Member


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    status_code = 401


async def authenticate_with_password(session: AsyncSession, request: LoginRequest) -> Member:
    query = select(Member, User.password_hash).join(User).where(User.email == request.email)
    row = (await session.execute(query.where(Member.active))).first()
    is_valid = await verify_password(request.password, row.password_hash if row else None)
    if row is None or not is_valid:
        raise InvalidCredentialsError("email or password is incorrect")
    return row[0]
