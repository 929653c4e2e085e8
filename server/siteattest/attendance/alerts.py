"""Alerts a site's reviewers, once per shift, when nobody has checked in for it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select

from siteattest.attendance.alert_mail import queue_alert_mails
from siteattest.attendance.hours import MAX_CHECK_IN_DURATION
from siteattest.attendance.models import CheckIn, ShiftAlert
from siteattest.auth.models import AuthSession
from siteattest.companies.models import Company
from siteattest.members.models import Member
from siteattest.schedules.models import Shift
from siteattest.sites.models import Site
from siteattest.sync.write import CompanyWrite

ALERT_DELAY = timedelta(minutes=30)
# Bounds the scan of shifts. It is the longest that a shift can last.
MAX_ALERT_AGE = timedelta(hours=24)

# A check-in that was forgotten the day before does not count for the shift.
SHIFT_HAS_CHECK_IN = exists().where(
    CheckIn.member_id == Shift.member_id,
    CheckIn.site_id == Shift.site_id,
    CheckIn.in_at > Shift.starts_at - MAX_CHECK_IN_DURATION,
    CheckIn.in_at < Shift.ends_at,
    CheckIn.out_at.is_(None) | (CheckIn.out_at > Shift.starts_at),
)

PHONE_SYNCED_AT = (
    select(func.max(AuthSession.synced_at))
    .where(AuthSession.member_id == Shift.member_id)
    .scalar_subquery()
)

IS_ALERT_OBSOLETE = (
    Shift.deleted
    | (Shift.member_id != ShiftAlert.member_id)
    | (Shift.starts_at != ShiftAlert.starts_at)
    | SHIFT_HAS_CHECK_IN
)


def select_unattended_shifts(now: datetime) -> Select[Shift]:
    """Select the shifts that are due for an alert and have none."""
    return (
        select(Shift)
        .join(Company, Company.id == Shift.company_id)
        .join(Site, Site.id == Shift.site_id)
        .join(Member, Member.id == Shift.member_id)
        .where(
            Shift.starts_at.between(now - MAX_ALERT_AGE, now - ALERT_DELAY),
            # Leaves time for the job to run on a shift that is no longer than the delay.
            Shift.ends_at > now - ALERT_DELAY,
            Company.expires_at > now,
            ~Shift.deleted,
            ~Site.archived,
            Member.active,
            ~SHIFT_HAS_CHECK_IN,
            ~exists().where(ShiftAlert.shift_id == Shift.id),
        )
    )


def select_outdated_alerts(now: datetime) -> Select[ShiftAlert, bool, datetime | None]:
    """Select each open alert that must change, whether to resolve it, and the last sync."""
    has_new_sync = (Shift.ends_at > now) & ShiftAlert.phone_synced_at.is_distinct_from(
        PHONE_SYNCED_AT
    )
    return (
        select(ShiftAlert, IS_ALERT_OBSOLETE, PHONE_SYNCED_AT)
        .join(Shift, Shift.id == ShiftAlert.shift_id)
        .where(ShiftAlert.resolved_at.is_(None), IS_ALERT_OBSOLETE | has_new_sync)
    )


def select_company_ids_to_update(now: datetime) -> list[Select[UUID]]:
    return [
        select_unattended_shifts(now).with_only_columns(Shift.company_id),
        select_outdated_alerts(now).with_only_columns(ShiftAlert.company_id),
    ]


async def refresh_open_alerts(write: CompanyWrite) -> None:
    query = select_outdated_alerts(write.now).where(ShiftAlert.company_id == write.company_id)
    for alert, is_obsolete, phone_synced_at in await write.session.execute(query):
        if is_obsolete:
            alert.resolved_at = write.now
        else:
            alert.phone_synced_at = phone_synced_at


async def raise_due_alerts(write: CompanyWrite) -> None:
    query = (
        select_unattended_shifts(write.now)
        .add_columns(Site, Member.name, PHONE_SYNCED_AT)
        .where(Shift.company_id == write.company_id)
    )
    raised_alerts: list[tuple[ShiftAlert, Site, str]] = []
    for shift, site, member_name, phone_synced_at in await write.session.execute(query):
        alert = ShiftAlert(
            company_id=write.company_id,
            shift_id=shift.id,
            member_id=shift.member_id,
            site_id=shift.site_id,
            starts_at=shift.starts_at,
            phone_synced_at=phone_synced_at,
        )
        write.session.add(alert)
        raised_alerts.append((alert, site, member_name))
    if raised_alerts:
        await queue_alert_mails(write, raised_alerts)
