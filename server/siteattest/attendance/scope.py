from sqlalchemy import false

from siteattest.attendance.models import CheckIn, ShiftAlert
from siteattest.auth.actor import Actor
from siteattest.sync.tables import Filter


def build_check_in_scope(actor: Actor) -> Filter:
    is_visible: Filter = CheckIn.member_id == actor.member_id
    if actor.has_role("supervisor"):
        is_visible |= actor.build_site_filter(CheckIn.site_id)
    return (CheckIn.company_id == actor.company_id) & is_visible


def build_alert_scope(actor: Actor) -> Filter:
    if not actor.has_role("supervisor"):
        return false()
    return (ShiftAlert.company_id == actor.company_id) & actor.build_site_filter(ShiftAlert.site_id)
