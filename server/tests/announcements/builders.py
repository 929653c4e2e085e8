from datetime import timedelta

from siteattest.announcements.models import Announcement
from siteattest.clock import get_now
from tests.support.phone import build_item


def build_announcement_item(**overrides):
    payload = {"title": "Gate code", "body": "The new code is at reception."}
    return build_item("announcement", "create", payload=payload | overrides)


def build_read_item(announcement_id):
    return build_item("announcement", "update", announcement_id, {"isRead": True})


async def create_announcements(factory, team, count=1, interval=timedelta(days=1)):
    """Return the ids of `count` announcements by the Owner, newest first."""
    now = get_now()
    announcements = [
        Announcement(
            company_id=team.company.id,
            author_id=team.owner.id,
            title=f"Notice {index}",
            body="Text",
            sent_at=now - index * interval,
        )
        for index in range(count)
    ]
    await factory.save(*announcements)
    return [str(announcement.id) for announcement in announcements]
