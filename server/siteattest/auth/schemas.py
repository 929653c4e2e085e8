from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from siteattest.auth.codes import Code
from siteattest.companies.sync import CompanyRow
from siteattest.members.sync import MemberRow
from siteattest.schemas import Email, Language, Name, Schema, TimeZone

# Argon2 takes any character, but passlib refuses NUL.
Password = Annotated[str, Field(min_length=1, max_length=128, pattern=r"^[^\x00]*$")]
NewPassword = Annotated[Password, Field(min_length=8)]
PasswordState = Literal["none", "kept", "cleared"]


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


class MagicLinkRequest(Schema):
    email: Email
    # The language of the mail when `email` has no login.
    language: Language = "en"


class MagicCodeRequest(Schema):
    email: Email
    code: Code


class MagicCodeResponse(Schema):
    """Holds `session` for an active member, and otherwise `email_token` for `/auth/signup`."""

    session: SessionResponse | None
    email_token: str | None
    has_login: bool
    password_state: PasswordState


class Credentials(Schema):
    email: Email
    password: NewPassword | None = None
    email_token: str | None = Field(default=None, max_length=1000)

    @model_validator(mode="after")
    def require_password_or_token(self) -> Self:
        if self.password is None and self.email_token is None:
            raise ValueError("password or email_token is required")
        return self


class NewCompany(Schema):
    name: Name
    time_zone: TimeZone


class SignupRequest(Credentials):
    name: Name
    language: Language = "en"
    company: NewCompany | None = None
    invite_code: Code | None = None

    @model_validator(mode="after")
    def require_company_or_invite(self) -> Self:
        if (self.company is None) == (self.invite_code is None):
            raise ValueError("exactly one of company and invite_code is required")
        return self


class AccountResponse(Schema):
    email: str
    is_email_verified: bool
    has_password: bool
    is_password_required: bool


class NameChange(Schema):
    name: Name


class LanguageChange(Schema):
    language: Language


class PasswordConfirmation(Schema):
    """`current_password` is needed when the account's `is_password_required` is true."""

    current_password: Password | None = None


class PasswordChange(PasswordConfirmation):
    new_password: NewPassword


class EmailVerification(Schema):
    code: Code
