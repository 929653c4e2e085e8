"""What a Manager or the Owner changes about anyone's hours. Each change needs a reason."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from siteattest.attendance.models import CheckIn
from siteattest.attendance.operations import reconcile_check_ins
from siteattest.attendance.phone_clock import CLOCK_TOLERANCE
from siteattest.attendance.schemas import Correction, HistoryKind, ManualEntry
from siteattest.attendance.timeline import change_times, find_last_manager_change, set_flag
from siteattest.auth.actor import Actor
from siteattest.errors import DomainError, InvalidInputError, NotFoundError
from siteattest.members.models import Member
from siteattest.sites.models import Site
from siteattest.sync.batch import Batch, Reference, RowFilter
from siteattest.sync.operation import Operation

MAX_MANUAL_DURATION = timedelta(hours=24)


class CheckInOverlapError(DomainError):
    code = "check_in_overlap"


class SelfConfirmationError(DomainError):
    code = "self_confirmation"
    status_code = 403


def can_confirm(actor: Actor, member_id: UUID) -> bool:
    return actor.role == "owner" or actor.member_id != member_id


class HoursOperation(Operation):
    payload: Correction

    def build_overlap_filter(self, member_id: UUID) -> RowFilter:
        ends_later = CheckIn.out_at.is_(None) | (CheckIn.out_at > self.payload.in_at)
        starts_earlier = CheckIn.in_at < self.payload.out_at
        return CheckIn, (CheckIn.member_id == member_id) & starts_earlier & ends_later

    def require_valid_times(self, batch: Batch, member_id: UUID) -> None:
        in_at, out_at = self.payload.in_at, self.payload.out_at
        if out_at > batch.write.now + CLOCK_TOLERANCE:
            raise InvalidInputError(f"out_at must not be in the future, got {out_at.isoformat()}")
        if out_at - in_at > MAX_MANUAL_DURATION:
            raise InvalidInputError(f"out_at must be at most {MAX_MANUAL_DURATION} after in_at")
        for other in batch.list_rows(CheckIn):
            is_overlapping = other.in_at < out_at and (other.out_at is None or other.out_at > in_at)
            if is_overlapping and other.member_id == member_id and other.id != self.entity_id:
                raise CheckInOverlapError(f"The times overlap a check-in of member_id {member_id}")

    def save_times(self, batch: Batch, check_in: CheckIn, kind: HistoryKind) -> None:
        actor = batch.actor
        change_times(
            check_in,
            self.payload.in_at,
            self.payload.out_at,
            kind=kind,
            author_id=actor.member_id,
            changed_at=min(self.updated_at, batch.write.now),
            reason=self.payload.reason,
        )
        if can_confirm(actor, check_in.member_id):
            check_in.confirmed_by_id = actor.member_id
        else:
            check_in.confirmed_by_id = None
            set_flag(check_in, "selfCorrected", True)
        batch.defer_step(reconcile_check_ins, check_in.id)


class CorrectCheckIn(HoursOperation):
    entity: Literal["checkInCorrection"]
    op: Literal["update"]

    def list_references(self) -> list[Reference]:
        return [(CheckIn, self.entity_id)]

    def list_row_filters(self, batch: Batch) -> list[RowFilter]:
        # A check-in that is not stored yet is the actor's own, from earlier in this batch.
        check_in = batch.find_row(CheckIn, self.entity_id)
        return [self.build_overlap_filter((check_in or batch.actor).member_id)]

    async def apply(self, batch: Batch) -> None:
        batch.actor.require_role("manager")
        check_in = batch.get_row(CheckIn, self.entity_id)
        batch.actor.require_site(check_in.site_id)
        last_change = find_last_manager_change(check_in)
        if last_change and last_change.changed_at > self.updated_at:
            return
        if (check_in.in_at, check_in.out_at) != (self.payload.in_at, self.payload.out_at):
            self.require_valid_times(batch, check_in.member_id)
            set_flag(check_in, "corrected", True)
            self.save_times(batch, check_in, "correction")
        elif can_confirm(batch.actor, check_in.member_id):
            self.save_times(batch, check_in, "confirmation")
        else:
            raise SelfConfirmationError(f"check_in_id {check_in.id} is the manager's own")


class CreateManualEntry(HoursOperation):
    entity: Literal["manualEntry"]
    op: Literal["create"]
    payload: ManualEntry

    def list_references(self) -> list[Reference]:
        payload = self.payload
        return [(CheckIn, self.entity_id), (Site, payload.site_id), (Member, payload.member_id)]

    def list_row_filters(self, batch: Batch) -> list[RowFilter]:
        return [self.build_overlap_filter(self.payload.member_id)]

    async def apply(self, batch: Batch) -> None:
        batch.actor.require_role("manager")
        batch.actor.require_site(self.payload.site_id)
        site = batch.get_row(Site, self.payload.site_id)
        member = batch.get_row(Member, self.payload.member_id)
        if not member.has_site(site.id) and site.id not in member.former_site_ids:
            raise NotFoundError(f"member_id {member.id} never had site_id {site.id}")
        self.require_valid_times(batch, member.id)
        check_in = CheckIn(
            id=self.entity_id,
            company_id=site.company_id,
            member_id=member.id,
            site_id=site.id,
            in_at=self.payload.in_at,
            flags=["manualEntry"],
        )
        batch.add_row(check_in)
        self.save_times(batch, check_in, "manualEntry")
