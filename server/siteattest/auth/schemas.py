from typing import Annotated

from pydantic import Field

from siteattest.companies.sync import CompanyRow
from siteattest.members.sync import MemberRow
from siteattest.schemas import Email, Schema

Password = Annotated[str, Field(min_length=1, max_length=128)]


class LoginRequest(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: str = Field(max_length=100)


class RefreshResponse(Schema):
    access_token: str


class SessionResponse(Schema):
    """Holds the member and the company, so the app can open before its first pull."""

    access_token: str
    refresh_token: str
    member: MemberRow
    company: CompanyRow
