from datetime import timedelta
from typing import NamedTuple

from dev.seed.context import SeedContext
from siteattest.announcements.models import Announcement, AnnouncementRead, derive_read_id


class AnnouncementPlan(NamedTuple):
    author_key: str
    age: timedelta
    title: str
    body: str
    unread_by_keys: set[str]


ANNOUNCEMENT_PLANS = [
    AnnouncementPlan(
        "priya",
        timedelta(hours=3),
        "Use the side door at Harbor Point",
        "The main entrance is closed for repairs this week. Use the side door on Wharf Road and "
        "sign in with security. Your usual badge works there.",
        {"jordan", "dana", "ana", "tomas", "grace", "jean", "ibrahim"},
    ),
    AnnouncementPlan(
        "jordan",
        timedelta(days=2, hours=5),
        "Northgate Clinic has renewed for two years",
        "They told us that seeing the photos every morning made the decision easy. That is your "
        "work. Thank you, all of you.",
        {"tomas", "ibrahim"},
    ),
    AnnouncementPlan(
        "priya",
        timedelta(days=6, hours=1),
        "New floor cleaner: one cap per bucket",
        "The green bottles replace the blue ones at every site. It is twice as strong, so use one "
        "cap per bucket of warm water.\n\nWear gloves, and never mix it with bleach. The safety "
        "sheet is on the door of each supply closet.",
        {"ibrahim"},
    ),
    AnnouncementPlan(
        "jordan",
        timedelta(days=19, hours=7),
        "Check your hours before payday",
        "Open My hours by the 25th and tell your manager if a check-out is missing, so that we can "
        "correct it before payroll runs.",
        set(),
    ),
]


def add_announcements(context: SeedContext) -> None:
    for plan in ANNOUNCEMENT_PLANS:
        announcement = Announcement(
            company_id=context.company.id,
            author_id=context.members[plan.author_key].id,
            title=plan.title,
            body=plan.body,
            sent_at=context.now - plan.age,
        )
        context.rows.append(announcement)
        context.rows.extend(
            AnnouncementRead(
                id=derive_read_id(announcement.id, member.id),
                company_id=context.company.id,
                announcement_id=announcement.id,
                member_id=member.id,
            )
            for key, member in context.members.items()
            if key not in plan.unread_by_keys and key != plan.author_key
        )
