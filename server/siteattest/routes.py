"""Every route, grouped by who may call it. A route is protected unless it is listed as public."""

from fastapi import APIRouter, Depends, FastAPI

from siteattest.announcements import router as announcements
from siteattest.attendance import router as attendance
from siteattest.auth import router as auth
from siteattest.auth.dependencies import authenticate_active_member, authenticate_session
from siteattest.companies import router as companies
from siteattest.evidence import router as evidence
from siteattest.invites import router as invites
from siteattest.members import router as members
from siteattest.photos import router as photos
from siteattest.proof_links import router as proof_links
from siteattest.reports import router as reports
from siteattest.schedules import router as schedules
from siteattest.subscriptions import router as subscriptions
from siteattest.sync import router as sync
from siteattest.tasks import router as tasks

PUBLIC_ROUTERS = [auth.public_router, invites.public_router, proof_links.public_router]

# A deactivated member reaches these, to upload work recorded before the deactivation.
UPLOAD_ROUTERS = [sync.upload_router, photos.upload_router]

MEMBER_ROUTERS = [
    sync.router,
    photos.router,
    auth.router,
    companies.router,
    members.router,
    invites.router,
    subscriptions.router,
    announcements.router,
    tasks.router,
    schedules.router,
    attendance.router,
    evidence.router,
    reports.router,
    proof_links.router,
]

health_router = APIRouter(tags=["health"])


@health_router.get("/health")
@health_router.head("/health", include_in_schema=False)
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


def include_routers(app: FastAPI) -> None:
    """The routers have no common parent, because FastAPI would walk it on every request."""
    for router in UPLOAD_ROUTERS:
        app.include_router(router, dependencies=[Depends(authenticate_session)])
    for router in MEMBER_ROUTERS:
        app.include_router(router, dependencies=[Depends(authenticate_active_member)])
    for router in [*PUBLIC_ROUTERS, health_router]:
        app.include_router(router)
