from datetime import datetime, timedelta
from typing import Literal

from dev.seed.context import SeedContext
from siteattest.attendance.models import CheckIn
from siteattest.attendance.timeline import change_times, close_check_in, set_flag
from siteattest.geography import evaluate_fence
from siteattest.schedules.models import Shift
from siteattest.schemas import LocationFix
from siteattest.sites.models import Site

Anomaly = Literal[
    "absent",
    "late",
    "outsideFence",
    "noLocation",
    "lowAccuracy",
    "mockLocation",
    "wrongClock",
    "autoClosed",
    "missedCheckOut",
    "corrected",
]

# By member key, site key and days ago. Every other shift is worked on time and on site.
ANOMALIES: dict[tuple[str, str, int], Anomaly] = {
    ("tomas", "elm", 0): "absent",
    ("lena", "northgate", 0): "outsideFence",
    ("rosa", "northgate", 0): "noLocation",
    ("jean", "canal", 0): "late",
    ("olena", "canal", 1): "lowAccuracy",
    ("jean", "canal", 1): "mockLocation",
    ("kim", "mill", 1): "wrongClock",
    ("samuel", "harbor", 2): "missedCheckOut",
    ("ana", "harbor", 2): "autoClosed",
    ("mateo", "harbor", 1): "corrected",
    ("ana", "harbor", 9): "corrected",
    ("lena", "northgate", 33): "missedCheckOut",
}


def build_fix(context: SeedContext, site: Site, anomaly: Anomaly | None) -> LocationFix | None:
    match anomaly:
        case "noLocation":
            return None
        case "outsideFence":
            return context.build_fix(site, distance_m=520)
        case "lowAccuracy":
            return context.build_fix(site, distance_m=700).model_copy(update={"accuracy_m": 1400})
        case "mockLocation":
            return context.build_fix(site, distance_m=0).model_copy(update={"is_mocked": True})
        case _:
            return context.build_fix(site)


def record_check_out(context: SeedContext, check_in: CheckIn, site: Site, at: datetime) -> None:
    fix = context.build_fix(site)
    check_in.claimed_out_at = check_in.out_received_at = at
    check_in.out_lat, check_in.out_lng, check_in.out_accuracy_m = fix.lat, fix.lng, fix.accuracy_m
    check_in.out_distance_m = evaluate_fence(fix, site, site.radius_m).distance_m
    close_check_in(check_in, at, is_automatic=False)


def record_correction(context: SeedContext, check_in: CheckIn, shift: Shift) -> None:
    check_in.confirmed_by_id = context.members["priya"].id
    change_times(
        check_in,
        check_in.in_at,
        shift.ends_at,
        kind="correction",
        author_id=check_in.confirmed_by_id,
        changed_at=shift.ends_at + timedelta(hours=12),
        reason="Checked out from home. The alarm log shows when they left.",
    )


def end_check_in(
    context: SeedContext, check_in: CheckIn, shift: Shift, site: Site, anomaly: Anomaly | None
) -> None:
    # An automatic close must precede the next check-in, which is up to 8 minutes early.
    match anomaly:
        case "autoClosed":
            close_check_in(check_in, shift.ends_at + timedelta(minutes=22), is_automatic=True)
        case "missedCheckOut":
            close_check_in(check_in, shift.starts_at + timedelta(hours=22), is_automatic=True)
        case "corrected":
            record_check_out(context, check_in, site, shift.ends_at + timedelta(minutes=25))
            record_correction(context, check_in, shift)
        case _:
            overtime = timedelta(minutes=context.random.randint(-3, 12))
            record_check_out(context, check_in, site, shift.ends_at + overtime)


def add_check_in(
    context: SeedContext, shift: Shift, member_key: str, site_key: str, days_ago: int
) -> None:
    anomaly = ANOMALIES.get((member_key, site_key, days_ago))
    if anomaly == "absent":
        return
    site = context.sites[site_key]
    fix = build_fix(context, site, anomaly)
    fence = evaluate_fence(fix, site, site.radius_m)
    delay_minutes = 22 if anomaly == "late" else context.random.randint(-8, 2)
    in_at = shift.starts_at + timedelta(minutes=delay_minutes)
    check_in = CheckIn(
        company_id=shift.company_id,
        member_id=shift.member_id,
        site_id=site.id,
        in_at=in_at,
        claimed_in_at=in_at + timedelta(hours=3) if anomaly == "wrongClock" else in_at,
        received_at=in_at,
        lat=fix.lat if fix else None,
        lng=fix.lng if fix else None,
        accuracy_m=fix.accuracy_m if fix else None,
        distance_m=fence.distance_m,
        flags=list(fence.flags),
    )
    set_flag(check_in, "wrongClock", anomaly == "wrongClock")
    if days_ago > 0:
        end_check_in(context, check_in, shift, site, anomaly)
    context.rows.append(check_in)
