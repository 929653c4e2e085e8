"""Every table that phones pull and every operation that they push."""

from siteattest.announcements import sync as announcements
from siteattest.attendance import sync as attendance
from siteattest.companies import sync as companies
from siteattest.members import sync as members
from siteattest.schedules import sync as schedules
from siteattest.sites import sync as sites
from siteattest.submissions import sync as submissions
from siteattest.sync.operation import Operation
from siteattest.sync.tables import SyncTable
from siteattest.tasks import sync as tasks

TABLES: list[SyncTable] = [
    *companies.TABLES,
    *members.TABLES,
    *sites.TABLES,
    *tasks.TABLES,
    *submissions.TABLES,
    *schedules.TABLES,
    *attendance.TABLES,
    *announcements.TABLES,
]

OPERATIONS: list[type[Operation]] = [
    *sites.OPERATIONS,
    *tasks.OPERATIONS,
    *submissions.OPERATIONS,
    *schedules.OPERATIONS,
    *attendance.OPERATIONS,
    *announcements.OPERATIONS,
]
