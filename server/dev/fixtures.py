"""Routes that give an end-to-end test its company and members without sign-up and invites."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from dev.logins import build_demo_user
from siteattest.auth.models import User
from siteattest.auth.schemas import SessionResponse
from siteattest.auth.sessions import start_session
from siteattest.companies.service import TRIAL_SEAT_LIMIT, build_trial_company
from siteattest.members.models import Member, Role
from siteattest.resources import CurrentResources, DatabaseSession
from siteattest.schemas import Email, Name, Schema, TimeZone
from siteattest.sync.write import open_company_write

router = APIRouter(prefix="/dev")


class NewTestCompany(Schema):
    name: Name
    time_zone: TimeZone
    seat_limit: int = TRIAL_SEAT_LIMIT


class NewTestMember(Schema):
    company_id: UUID
    name: Name
    email: Email
    role: Role
    site_ids: list[UUID]


class NewTestSession(Schema):
    email: Email


@router.post("/companies")
async def create_test_company(body: NewTestCompany, session: DatabaseSession) -> UUID:
    company = build_trial_company(body.name, body.time_zone)
    company.seat_limit = body.seat_limit
    session.add(company)
    return company.id


@router.post("/members")
async def create_test_member(body: NewTestMember, resources: CurrentResources) -> SessionResponse:
    user = build_demo_user(body.email)
    member = Member(
        company_id=body.company_id,
        user_id=user.id,
        name=body.name,
        role=body.role,
        site_ids=body.site_ids,
    )
    async with open_company_write(resources, body.company_id) as write:
        write.session.add_all([user, member])
        await write.session.flush()
        return await start_session(write.session, member, resources.settings)


@router.post("/sessions")
async def create_test_session(
    body: NewTestSession, session: DatabaseSession, resources: CurrentResources
) -> SessionResponse:
    """Sign in without a password, and so without counting toward the sign-in rate limit."""
    query = select(Member).join(User).where(User.email == body.email, Member.active)
    return await start_session(session, (await session.scalars(query)).one(), resources.settings)
