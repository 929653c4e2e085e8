from siteattest.announcements.models import Announcement, AnnouncementRead
from siteattest.announcements.operations import CreateAnnouncement, MarkAnnouncementRead
from siteattest.announcements.schemas import AnnouncementReadRow, AnnouncementRow
from siteattest.announcements.service import select_recent_ids
from siteattest.sync.operation import Operation
from siteattest.sync.tables import SyncTable, build_id_filter

ANNOUNCEMENT_TABLE = SyncTable(
    Announcement,
    AnnouncementRow,
    build_scope=lambda actor: Announcement.company_id == actor.company_id,
    list_snapshot_filters=lambda working_set: [
        build_id_filter(Announcement.id, select_recent_ids(working_set.actor.company_id))
    ],
)
READ_TABLE = SyncTable(
    AnnouncementRead,
    AnnouncementReadRow,
    build_scope=lambda actor: AnnouncementRead.member_id == actor.member_id,
    list_snapshot_filters=lambda working_set: [
        build_id_filter(
            AnnouncementRead.announcement_id, select_recent_ids(working_set.actor.company_id)
        )
    ],
)
TABLES = [ANNOUNCEMENT_TABLE, READ_TABLE]
OPERATIONS: list[type[Operation]] = [CreateAnnouncement, MarkAnnouncementRead]
