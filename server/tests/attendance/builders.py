from uuid import UUID

from sqlalchemy import select

from siteattest.attendance.hours import IS_UNCONFIRMED, WORKED_SECONDS
from siteattest.attendance.models import CheckIn
from siteattest.clock import get_now
from tests.support.phone import SITE_FIX, build_item

METERS_PER_DEGREE = 111_195


def build_fix(distance_m, accuracy_m=10):
    lat = SITE_FIX["lat"] + distance_m / METERS_PER_DEGREE
    return SITE_FIX | {"lat": lat, "accuracyM": accuracy_m}


def build_check_in_item(site, in_at=None, fix=SITE_FIX):
    payload = {"siteId": site.id, "inAt": in_at or get_now(), "fix": fix}
    return build_item("checkIn", "create", payload=payload)


def build_check_out_item(check_in_item, out_at=None, fix=SITE_FIX):
    payload = {"outAt": out_at or get_now(), "fix": fix}
    return build_item("checkIn", "update", check_in_item["entityId"], payload)


def build_estimate_item(check_in_item, out_at):
    return build_item("checkOutEstimate", "update", check_in_item["entityId"], {"outAt": out_at})


def build_correction_item(check_in_item, in_at, out_at, reason="Checked the door log", **options):
    payload = {"inAt": in_at, "outAt": out_at, "reason": reason}
    return build_item("checkInCorrection", "update", check_in_item["entityId"], payload, **options)


def build_manual_entry_item(member, site, in_at, out_at):
    payload = {"memberId": member.id, "siteId": site.id, "inAt": in_at, "outAt": out_at}
    return build_item("manualEntry", "create", payload=payload | {"reason": "Phone was broken"})


async def record_check_in(phone, site, in_at, out_at=None):
    """Push a check-in, with its check-out if `out_at` is given, and return its queue item."""
    item = build_check_in_item(site, in_at)
    items = [item, build_check_out_item(item, out_at)] if out_at else [item]
    assert set(await phone.push_outcomes(*items)) == {"applied"}
    return item


async def load_check_in(factory, item):
    return await factory.load(CheckIn, UUID(item["entityId"]))


async def load_value(factory, item, expression):
    async with factory.resources.create_session() as session:
        return await session.scalar(select(expression).where(CheckIn.id == UUID(item["entityId"])))


async def load_hours(factory, item):
    return round(await load_value(factory, item, WORKED_SECONDS) / 3600, 2)


async def load_is_unconfirmed(factory, item):
    return await load_value(factory, item, IS_UNCONFIRMED)
