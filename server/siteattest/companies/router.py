from fastapi import APIRouter, BackgroundTasks

from siteattest.auth.access import require_subscription
from siteattest.auth.account import confirm_password
from siteattest.auth.dependencies import CurrentActor
from siteattest.auth.rate_limits import CurrentRateLimiter
from siteattest.auth.schemas import PasswordConfirmation
from siteattest.companies.ownership import (
    delete_company_photos,
    delete_company_rows,
    transfer_ownership,
)
from siteattest.companies.schemas import OwnershipTransfer
from siteattest.photos.storage import PhotoStorage
from siteattest.resources import CurrentResources
from siteattest.sync.write import open_member_write

router = APIRouter(tags=["companies"])


@router.post("/company/transfer", status_code=204)
async def transfer_company(
    body: OwnershipTransfer,
    actor: CurrentActor,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
) -> None:
    await confirm_password(resources, limiter, actor, body.current_password)
    async with open_member_write(resources, actor) as write:
        require_subscription(write.actor)
        await transfer_ownership(write, body.member_id)


@router.post("/company/delete", status_code=204)
async def delete_company(
    body: PasswordConfirmation,
    actor: CurrentActor,
    resources: CurrentResources,
    limiter: CurrentRateLimiter,
    background_tasks: BackgroundTasks,
) -> None:
    """Allowed in an expired company."""
    await confirm_password(resources, limiter, actor, body.current_password)
    async with open_member_write(resources, actor) as write:
        await delete_company_rows(write)
    storage = PhotoStorage(resources.settings.photo_directory, actor.company_id)
    background_tasks.add_task(delete_company_photos, storage)
