from fastapi import APIRouter

from siteattest.auth.account import (
    confirm_password,
    delete_member_account,
    get_user,
    is_password_required,
    replace_password,
)
from siteattest.auth.dependencies import CurrentActor, CurrentWrite
from siteattest.auth.email_codes import mail_code, redeem_code
from siteattest.auth.rate_limits import (
    CODE_ATTEMPTS_PER_EMAIL,
    CODE_MAILS_PER_EMAIL,
    CurrentRateLimiter,
)
from siteattest.auth.schemas import (
    AccountResponse,
    EmailVerification,
    LanguageChange,
    NameChange,
    PasswordChange,
    PasswordConfirmation,
)
from siteattest.clock import get_now
from siteattest.members.models import Member
from siteattest.resources import CurrentResources, DatabaseSession
from siteattest.sync.write import open_member_write

router = APIRouter()


@router.get("/account")
async def get_account(actor: CurrentActor, session: DatabaseSession) -> AccountResponse:
    user = await get_user(session, actor)
    return AccountResponse(
        email=user.email,
        is_email_verified=user.email_verified_at is not None,
        has_password=user.password_hash is not None,
        is_password_required=await is_password_required(session, actor, user),
    )


@router.put("/account/name", status_code=204)
async def change_name(body: NameChange, write: CurrentWrite) -> None:
    member = await write.session.get_one(Member, write.actor.member_id)
    member.name = body.name


@router.put("/account/language", status_code=204)
async def change_language(
    body: LanguageChange, actor: CurrentActor, session: DatabaseSession
) -> None:
    user = await get_user(session, actor)
    user.language = body.language


@router.put("/account/password", status_code=204)
async def change_password(
    body: PasswordChange,
    actor: CurrentActor,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> None:
    user = await confirm_password(resources, limiter, actor, body.current_password)
    await replace_password(resources, actor, user, body.new_password)


@router.post("/account/email/code", status_code=204)
async def send_verification_code(
    actor: CurrentActor,
    session: DatabaseSession,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> None:
    user = await get_user(session, actor)
    await limiter.consume_for_email(CODE_MAILS_PER_EMAIL, user.email)
    mail_code(session, resources.settings, user.email, "verify_email", user.language)


@router.post("/account/email/verify", status_code=204)
async def verify_email(
    body: EmailVerification,
    actor: CurrentActor,
    session: DatabaseSession,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> None:
    user = await get_user(session, actor)
    await limiter.consume_for_email(CODE_ATTEMPTS_PER_EMAIL, user.email)
    await redeem_code(session, resources.settings, user.email, "verify_email", body.code)
    user.email_verified_at = get_now()


@router.post("/account/delete", status_code=204)
async def delete_account(
    body: PasswordConfirmation,
    actor: CurrentActor,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> None:
    """Allowed in an expired company."""
    await confirm_password(resources, limiter, actor, body.current_password)
    async with open_member_write(resources, actor) as write:
        await delete_member_account(write)
