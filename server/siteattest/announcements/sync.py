from siteattest.announcements.models import Announcement, AnnouncementRead
from siteattest.announcements.operations import CreateAnnouncement, MarkAnnouncementRead
from siteattest.announcements.schemas import AnnouncementReadRow, AnnouncementRow
from siteattest.announcements.service import select_recent_ids
from siteattest.sync.operation import Operation
from siteattest.sync.tables import SyncTable

ANNOUNCEMENT_TABLE = SyncTable(
    Announcement,
    AnnouncementRow,
    build_scope=lambda actor: Announcement.company_id == actor.company_id,
    list_snapshot_filters=lambda working_set: [
        Announcement.id.in_(select_recent_ids(working_set.actor.company_id))
    ],
)
READ_TABLE = SyncTable(
    AnnouncementRead,
    AnnouncementReadRow,
    build_scope=lambda actor: AnnouncementRead.member_id == actor.member_id,
    list_snapshot_filters=lambda working_set: [
        AnnouncementRead.announcement_id.in_(select_recent_ids(working_set.actor.company_id))
    ],
)
TABLES = [ANNOUNCEMENT_TABLE, READ_TABLE]
OPERATIONS: list[type[Operation]] = [CreateAnnouncement, MarkAnnouncementRead]
