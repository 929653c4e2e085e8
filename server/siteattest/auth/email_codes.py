"""Proof that a caller reads an email address: a mailed code, and the token issued for it."""

from datetime import timedelta

import jwt
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from siteattest.auth.codes import format_code, generate_code, hash_code
from siteattest.auth.handover import build_handover_url
from siteattest.auth.mail_copy import SIGN_IN_COPY, VERIFY_EMAIL_COPY
from siteattest.auth.models import CodePurpose, EmailCode
from siteattest.auth.tokens import ALGORITHM, load_signing_key
from siteattest.clock import get_now
from siteattest.errors import DomainError
from siteattest.mail.service import queue_mail
from siteattest.schemas import Language
from siteattest.settings import Settings

CODE_LIFETIME_MINUTES = 15
EMAIL_TOKEN_LIFETIME = timedelta(minutes=30)
EMAIL_TOKEN_AUDIENCE = "email"


class InvalidCodeError(DomainError):
    code = "invalid_code"
    status_code = 400


class InvalidEmailTokenError(DomainError):
    code = "invalid_email_token"
    status_code = 400


def mail_code(
    session: AsyncSession, settings: Settings, email: str, purpose: CodePurpose, language: Language
) -> None:
    """Earlier codes stay valid, because mails can arrive late or out of order."""
    code = generate_code()
    expires_at = get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    code_hash = hash_code(code, settings)
    session.add(EmailCode(email=email, purpose=purpose, code_hash=code_hash, expires_at=expires_at))
    if purpose == "sign_in":
        copy = SIGN_IN_COPY[language]
        url = build_handover_url(settings, "sign-in", language, code=code, email=email)
    else:
        copy, url = VERIFY_EMAIL_COPY[language], None
    values = {"minutes": CODE_LIFETIME_MINUTES}
    queue_mail(session, email, copy, values, code=format_code(code), action_url=url)


async def redeem_code(
    session: AsyncSession, settings: Settings, email: str, purpose: CodePurpose, code: str
) -> None:
    """A correct code invalidates every code of `email`. The transaction must roll back on error."""
    deleted_codes = await session.scalars(
        delete(EmailCode).where(EmailCode.email == email).returning(EmailCode)
    )
    valid_hashes = {
        row.code_hash
        for row in deleted_codes
        if row.purpose == purpose and row.expires_at > get_now()
    }
    if hash_code(code, settings) not in valid_hashes:
        raise InvalidCodeError("code is incorrect, used or expired")


def encode_email_token(email: str, settings: Settings) -> str:
    payload = {"email": email, "aud": EMAIL_TOKEN_AUDIENCE, "exp": get_now() + EMAIL_TOKEN_LIFETIME}
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def require_email_token(token: str, email: str, settings: Settings) -> None:
    key = load_signing_key(settings)
    try:
        payload = jwt.decode(token, key, [ALGORITHM], audience=EMAIL_TOKEN_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidEmailTokenError("email_token is invalid or expired") from error
    if payload["email"] != email:
        raise InvalidEmailTokenError("email_token was issued for another email")
