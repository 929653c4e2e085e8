from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from siteattest.auth.dependencies import CurrentActor, CurrentWrite, WriteEvenIfExpired
from siteattest.errors import NotFoundError
from siteattest.photos.router import JpegResponse
from siteattest.photos.schemas import PhotoSize
from siteattest.photos.service import read_photo
from siteattest.photos.storage import PhotoStorage
from siteattest.proof_links.page import PRIVACY_HEADERS, render_page
from siteattest.proof_links.queries import find_proof_photo_digest, load_proof
from siteattest.proof_links.schemas import (
    CreatedProofLink,
    ProofLinkRequest,
    ProofLinkRow,
    ProofRange,
)
from siteattest.proof_links.service import (
    delete_link,
    find_valid_link,
    issue_link,
    list_valid_links,
)
from siteattest.reports.translations import REPORT_COPY, load_member_copy
from siteattest.resources import CurrentResources, DatabaseSession
from siteattest.sites.models import Site

router = APIRouter(tags=["proof_links"])
public_router = APIRouter(tags=["proof_links"])


@router.post("/proof-links", status_code=201)
async def create_proof_link(request: ProofLinkRequest, write: CurrentWrite) -> CreatedProofLink:
    return await issue_link(write, request)


@router.get("/proof-links")
async def list_proof_links(actor: CurrentActor, session: DatabaseSession) -> list[ProofLinkRow]:
    """The valid links of the caller's sites, newest first."""
    return [ProofLinkRow.model_validate(link) for link in await list_valid_links(session, actor)]


@router.delete("/proof-links/{link_id}", status_code=204)
async def revoke_proof_link(link_id: UUID, write: WriteEvenIfExpired) -> None:
    await delete_link(write, link_id)


@public_router.get("/proof/{token}", response_class=HTMLResponse)
async def get_proof_page(token: str, session: DatabaseSession) -> HTMLResponse:
    link = await find_valid_link(session, token)
    if link is None:
        # Unknown, expired and revoked tokens get the same page, so it is in every language.
        return render_page("unavailable.html", 404, copies=list(REPORT_COPY.values()))
    site = await session.get_one(Site, link.site_id)
    return render_page(
        "proof.html",
        proof=await load_proof(session, site, ProofRange.model_validate(link)),
        copy=await load_member_copy(session, link.creator_id),
        token=token,
        expires_at=link.expires_at.astimezone(ZoneInfo(site.time_zone)),
    )


@public_router.get("/proof/{token}/photos/{photo_id}", response_class=JpegResponse)
async def download_proof_photo(
    token: str,
    photo_id: UUID,
    resources: CurrentResources,
    size: PhotoSize = "full",
) -> JpegResponse:
    # The connection returns to the pool before the image is rendered.
    async with resources.create_session() as session:
        link = await find_valid_link(session, token)
        if link is None:
            raise NotFoundError("token is unknown, expired or revoked")
        site = await session.get_one(Site, link.site_id)
        proof_range = ProofRange.model_validate(link)
        digest = await find_proof_photo_digest(session, site, proof_range, photo_id)
    if digest is None:
        raise NotFoundError(f"photo_id {photo_id} does not exist")
    storage = PhotoStorage(resources.settings.photo_directory, link.company_id)
    return JpegResponse(await read_photo(storage, digest, size), headers=PRIVACY_HEADERS)
