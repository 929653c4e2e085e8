"""The demo company, dated relative to now."""

from datetime import datetime, timedelta
from pathlib import Path
from secrets import token_urlsafe

from sqlalchemy import select

from dev.logins import build_demo_user
from dev.seed.announcements import add_announcements
from dev.seed.context import HISTORY_DAY_COUNT, SeedContext
from dev.seed.directory import COMPANY_NAME, PEOPLE, SITES, TIME_ZONE
from dev.seed.photos import store_demo_photos
from dev.seed.shifts import add_shifts
from dev.seed.tasks import add_tasks
from siteattest.attendance.jobs import update_shift_alerts
from siteattest.auth.models import AuthSession
from siteattest.auth.tokens import hash_token
from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.companies.service import TRIAL_DURATION
from siteattest.database import Base
from siteattest.members.models import Member
from siteattest.photos.storage import PhotoStorage
from siteattest.resources import Resources
from siteattest.schedules.jobs import expand_due_series
from siteattest.sites.models import Site


def build_company(now: datetime) -> Company:
    created_at = now - timedelta(days=HISTORY_DAY_COUNT + 1)
    paid_until = now + timedelta(days=24)
    return Company(
        name=COMPANY_NAME,
        time_zone=TIME_ZONE,
        created_at=created_at,
        trial_ends_at=created_at + TRIAL_DURATION,
        plan_id="team",
        seat_limit=30,
        paid_until=paid_until,
        expires_at=paid_until + timedelta(days=14),
    )


def build_context(photo_directory: Path, now: datetime) -> SeedContext:
    company = build_company(now)
    sites = {
        key: Site(company_id=company.id, time_zone=TIME_ZONE, **site._asdict())
        for key, site in SITES.items()
    }
    users = {key: build_demo_user(f"{key}@example.com") for key in PEOPLE}
    members = {
        key: Member(
            company_id=company.id,
            user_id=users[key].id,
            name=person.name,
            role=person.role,
            site_ids=sorted(sites[site_key].id for site_key in person.site_keys),
        )
        for key, person in PEOPLE.items()
    }
    return SeedContext(
        now=now,
        company=company,
        sites=sites,
        members=members,
        photo_digests=store_demo_photos(PhotoStorage(photo_directory, company.id)),
        rows=[company, *sites.values(), *users.values(), *members.values()],
    )


def add_sessions(context: SeedContext) -> None:
    """Every phone has just synced, except that of the cleaner who has not checked in."""
    for key, member in context.members.items():
        idle_duration = timedelta(hours=21) if key == "tomas" else timedelta(minutes=2)
        context.rows.append(
            AuthSession(
                member_id=member.id,
                refresh_token_hash=hash_token(token_urlsafe()),
                synced_at=context.now - idle_duration,
            )
        )


def build_demo_rows(photo_directory: Path, now: datetime) -> list[Base]:
    context = build_context(photo_directory, now)
    add_tasks(context)
    add_shifts(context)
    add_announcements(context)
    add_sessions(context)
    return context.rows


async def seed_demo_company(resources: Resources) -> None:
    """Do nothing if the database holds any company."""
    async with resources.create_session.begin() as session:
        if await session.scalar(select(Company.id).limit(1)):
            return
        session.add_all(build_demo_rows(resources.settings.photo_directory, get_now()))
    # The worker would do this too, but only after the first phone has synced.
    await expand_due_series(resources)
    await update_shift_alerts(resources)
