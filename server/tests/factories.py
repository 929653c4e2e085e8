from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, update

from siteattest.auth.models import User
from siteattest.auth.sessions import start_session
from siteattest.auth.tokens import decode_access_token
from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.companies.service import build_trial_company
from siteattest.members.models import Member
from siteattest.schedules.models import Shift
from siteattest.sites.models import Site
from siteattest.sync.write import open_company_write
from siteattest.tasks.models import Task
from tests.support.phone import SITE_FIX, Phone

TIME_ZONE = "America/New_York"


@dataclass
class Team:
    """A company with one member of each role. Only the Owner has `other_site`."""

    company: Company
    site: Site
    other_site: Site
    owner: Phone
    manager: Phone
    supervisor: Phone
    staff: Phone


class Factory:
    def __init__(self, resources, http):
        self.resources = resources
        self.http = http

    async def save(self, *rows):
        """Insert rows of one company, and return the first."""
        async with open_company_write(self.resources, rows[0].company_id) as write:
            write.session.add_all(rows)
        return rows[0]

    async def update(self, row, **values):
        company_id = row.id if isinstance(row, Company) else row.company_id
        async with open_company_write(self.resources, company_id) as write:
            stored_row = await write.session.get_one(type(row), row.id)
            for name, value in values.items():
                setattr(stored_row, name, value)

    async def update_unsynced(self, model, row_id, **values):
        """For a row that phones do not pull, which needs no company write."""
        async with self.resources.create_session.begin() as session:
            await session.execute(update(model).where(model.id == row_id).values(values))

    async def load(self, model, row_id):
        async with self.resources.create_session() as session:
            return await session.get(model, row_id)

    async def load_all(self, model, *filters):
        async with self.resources.create_session() as session:
            return list(await session.scalars(select(model).where(*filters)))

    async def create_site(self, company, **overrides):
        values = {
            "name": "Harbor Point",
            "address_text": "40 Wharf Road",
            "lat": SITE_FIX["lat"],
            "lng": SITE_FIX["lng"],
            "radius_m": 100,
            "time_zone": TIME_ZONE,
        }
        return await self.save(Site(company_id=company.id, **values | overrides))

    async def create_member(self, company, role, sites=(), name=None):
        settings = self.resources.settings
        user = User(email=f"{uuid4().hex}@example.com")
        member = Member(
            company_id=company.id,
            user_id=user.id,
            name=name or f"Test {role.title()}",
            role=role,
            site_ids=[site.id for site in sites],
        )
        async with open_company_write(self.resources, company.id) as write:
            write.session.add_all([user, member])
            tokens = await start_session(write.session, member, settings)
        session_id = decode_access_token(tokens.access_token, settings)
        return Phone(self.http, settings, member, user, session_id, tokens.refresh_token)

    async def create_team(self):
        company = build_trial_company("Brightway Cleaning", TIME_ZONE)
        async with self.resources.create_session.begin() as session:
            session.add(company)
        site = await self.create_site(company)
        return Team(
            company=company,
            site=site,
            other_site=await self.create_site(company, name="Northgate Clinic", lat=40.8),
            owner=await self.create_member(company, "owner"),
            manager=await self.create_member(company, "manager", [site]),
            supervisor=await self.create_member(company, "supervisor", [site]),
            staff=await self.create_member(company, "staff", [site]),
        )

    async def create_task(self, team, **overrides):
        values = {
            "site_id": team.site.id,
            "title": "Level 2 washrooms",
            "instructions": "",
            "assignee_id": team.staff.id,
            "due_at": get_now() + timedelta(hours=1),
            "photos_required": 2,
        }
        return await self.save(Task(company_id=team.company.id, **values | overrides))

    async def create_shift(self, team, starts_at):
        shift = Shift(
            company_id=team.company.id,
            site_id=team.site.id,
            member_id=team.staff.id,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(hours=8),
        )
        return await self.save(shift)
