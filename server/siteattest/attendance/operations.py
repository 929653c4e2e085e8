"""What a member records about their own attendance. Flags never block any of it."""

from typing import Literal
from uuid import UUID

from siteattest.attendance.alerts import refresh_open_alerts
from siteattest.attendance.models import CheckIn
from siteattest.attendance.phone_clock import (
    convert_to_server_time,
    get_earliest_estimate,
    is_clock_wrong,
)
from siteattest.attendance.schemas import CheckOut, CheckOutEstimate, NewCheckIn
from siteattest.attendance.timeline import (
    change_times,
    close_check_in,
    close_overlapping_check_ins,
    find_last_manager_change,
    queue_flag_event,
    set_flag,
)
from siteattest.auth.access import require_active_member, require_subscription
from siteattest.errors import DomainError, NotFoundError
from siteattest.geography import evaluate_fence
from siteattest.sites.flags import list_access_flags
from siteattest.sites.models import Site
from siteattest.submissions.check_in_flag import refresh_submission_flags
from siteattest.sync.batch import Batch, Reference
from siteattest.sync.operation import Operation
from siteattest.sync.write import CompanyWrite


class CheckOutRecordedError(DomainError):
    code = "check_out_recorded"


async def reconcile_check_ins(write: CompanyWrite, changed_ids: set[UUID]) -> None:
    await close_overlapping_check_ins(write, changed_ids)
    await refresh_open_alerts(write)
    await refresh_submission_flags(write, changed_ids)


def get_own_check_in(batch: Batch, check_in_id: UUID) -> CheckIn:
    check_in = batch.get_row(CheckIn, check_in_id)
    if check_in.member_id != batch.actor.member_id:
        raise NotFoundError(f"check_in_id {check_in_id} belongs to another member")
    return check_in


def has_recorded_check_out(check_in: CheckIn) -> bool:
    """Return whether `out_at` comes from a Manager, or from an unflagged check-out."""
    if find_last_manager_change(check_in):
        return True
    is_flagged = "autoClosed" in check_in.flags or "missedCheckOut" in check_in.flags
    return check_in.out_at is not None and not is_flagged


class CreateCheckIn(Operation):
    entity: Literal["checkIn"]
    op: Literal["create"]
    payload: NewCheckIn

    def list_references(self) -> list[Reference]:
        return [(CheckIn, self.entity_id), (Site, self.payload.site_id)]

    def require_access(self, batch: Batch) -> None:
        in_at = get_earliest_estimate(batch, self.payload.in_at)
        require_active_member(batch.actor, in_at)
        require_subscription(batch.actor, in_at)

    async def apply(self, batch: Batch) -> None:
        actor, claimed_at, fix = batch.actor, self.payload.in_at, self.payload.fix
        site = batch.get_row(Site, self.payload.site_id)
        if site.id not in actor.former_site_ids:
            actor.require_site(site.id)
        fence = evaluate_fence(fix, site, site.radius_m)
        clock_flags = ["wrongClock"] if is_clock_wrong(batch, claimed_at) else []
        check_in = CheckIn(
            id=self.entity_id,
            company_id=actor.company_id,
            member_id=actor.member_id,
            site_id=site.id,
            in_at=convert_to_server_time(batch, claimed_at),
            claimed_in_at=claimed_at,
            received_at=batch.write.now,
            lat=fix.lat if fix else None,
            lng=fix.lng if fix else None,
            accuracy_m=fix.accuracy_m if fix else None,
            distance_m=fence.distance_m,
            flags=[*fence.flags, *clock_flags, *list_access_flags(actor, site)],
        )
        batch.add_row(check_in)
        batch.defer_step(reconcile_check_ins, check_in.id)
        if check_in.flags:
            queue_flag_event(batch.write, check_in)


class RecordCheckOut(Operation):
    entity: Literal["checkIn"]
    op: Literal["update"]
    payload: CheckOut

    def list_references(self) -> list[Reference]:
        return [(CheckIn, self.entity_id)]

    def list_indirect_references(self, batch: Batch) -> list[Reference]:
        check_in = batch.find_row(CheckIn, self.entity_id)
        return [(Site, check_in.site_id)] if check_in else []

    def require_access(self, batch: Batch) -> None:
        """An expired company may still end an open check-in."""
        require_active_member(batch.actor, get_earliest_estimate(batch, self.payload.out_at))

    async def apply(self, batch: Batch) -> None:
        check_in = get_own_check_in(batch, self.entity_id)
        # The member checked out on two phones: the first to arrive stands.
        if check_in.claimed_out_at is not None:
            return
        previous_flags = set(check_in.flags)
        self.save_claim(batch, check_in)
        if find_last_manager_change(check_in) is None:
            self.save_time(batch, check_in)
            batch.defer_step(reconcile_check_ins, check_in.id)
        if check_in.out_flags or set(check_in.flags) - previous_flags:
            queue_flag_event(batch.write, check_in)

    def save_claim(self, batch: Batch, check_in: CheckIn) -> None:
        site, fix = batch.get_row(Site, check_in.site_id), self.payload.fix
        fence = evaluate_fence(fix, site, site.radius_m)
        check_in.claimed_out_at = self.payload.out_at
        check_in.out_received_at = batch.write.now
        check_in.out_distance_m = fence.distance_m
        check_in.out_flags = [*fence.flags]
        if fix:
            check_in.out_lat, check_in.out_lng = fix.lat, fix.lng
            check_in.out_accuracy_m = fix.accuracy_m

    def save_time(self, batch: Batch, check_in: CheckIn) -> None:
        out_at = convert_to_server_time(batch, self.payload.out_at)
        is_out_time_wrong = is_clock_wrong(batch, self.payload.out_at)
        if "wrongClock" in check_in.flags and not is_out_time_wrong:
            # Only the check-out's time is reliable, so it decides the position in the timeline.
            check_in.in_at = min(check_in.in_at, out_at)
        if is_out_time_wrong or out_at < check_in.in_at:
            set_flag(check_in, "wrongClock", True)
        close_check_in(check_in, max(out_at, check_in.in_at), is_automatic=False)


class EstimateCheckOut(Operation):
    """The member's answer after a missed check-out. It stays unconfirmed."""

    entity: Literal["checkOutEstimate"]
    op: Literal["update"]
    payload: CheckOutEstimate

    def list_references(self) -> list[Reference]:
        return [(CheckIn, self.entity_id)]

    def require_access(self, batch: Batch) -> None:
        """An expired company may still end an open check-in."""
        require_active_member(batch.actor, get_earliest_estimate(batch, self.updated_at))

    async def apply(self, batch: Batch) -> None:
        check_in, now = get_own_check_in(batch, self.entity_id), batch.write.now
        if has_recorded_check_out(check_in):
            raise CheckOutRecordedError(f"check_in_id {check_in.id} already has its check-out")
        # An estimate can only shorten the check-in, so it never overlaps the next one.
        out_at = max(check_in.in_at, min(self.payload.out_at, check_in.out_at or now))
        change_times(
            check_in,
            check_in.in_at,
            out_at,
            kind="estimate",
            author_id=check_in.member_id,
            changed_at=min(self.updated_at, now),
        )
        set_flag(check_in, "missedCheckOut", True)
        batch.defer_step(reconcile_check_ins, check_in.id)
        queue_flag_event(batch.write, check_in)
