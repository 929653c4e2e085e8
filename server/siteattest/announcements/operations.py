from typing import Literal

from siteattest.announcements.models import Announcement, AnnouncementRead, derive_read_id
from siteattest.announcements.schemas import NewAnnouncement, ReadMark
from siteattest.clock import get_now
from siteattest.sync.batch import Batch, Reference
from siteattest.sync.operation import Operation


class CreateAnnouncement(Operation):
    entity: Literal["announcement"]
    op: Literal["create"]
    payload: NewAnnouncement

    def list_references(self) -> list[Reference]:
        return [(Announcement, self.entity_id)]

    async def apply(self, batch: Batch) -> None:
        batch.actor.require_role("manager")
        announcement = Announcement(
            id=self.entity_id,
            company_id=batch.actor.company_id,
            author_id=batch.actor.member_id,
            title=self.payload.title,
            body=self.payload.body,
            # `write.now` is the same for a whole batch, which would lose the order within it.
            sent_at=get_now(),
        )
        batch.add_row(announcement)
        batch.write.queue_event("announcement:new", announcement.get_audience(), announcement.id)


class MarkAnnouncementRead(Operation):
    entity: Literal["announcement"]
    op: Literal["update"]
    payload: ReadMark

    def list_references(self) -> list[Reference]:
        return [(Announcement, self.entity_id)]

    def list_indirect_references(self, batch: Batch) -> list[Reference]:
        return [(AnnouncementRead, derive_read_id(self.entity_id, batch.actor.member_id))]

    async def apply(self, batch: Batch) -> None:
        actor = batch.actor
        announcement = batch.get_row(Announcement, self.entity_id)
        read_id = derive_read_id(announcement.id, actor.member_id)
        if batch.find_row(AnnouncementRead, read_id) is None:
            read = AnnouncementRead(
                id=read_id,
                company_id=actor.company_id,
                announcement_id=announcement.id,
                member_id=actor.member_id,
            )
            batch.add_row(read)
