"""Every date in these tests is in March 2027, when New York starts DST on Sunday the 14th."""

from datetime import UTC, date, datetime

from siteattest.schedules.models import Shift
from siteattest.tasks.models import Task
from tests.support.phone import build_item

MONDAY_NOON = datetime(2027, 3, 8, 17, tzinfo=UTC)
EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


def build_date(day):
    return date(2027, 3, day)


def build_instant(day, hour, minute=0):
    return datetime(2027, 3, day, hour, minute, tzinfo=UTC)


def build_series_item(team, entity, **values):
    payload = {
        "siteId": team.site.id,
        "memberId": team.staff.id,
        "weekdays": EVERY_DAY,
        "startsOn": build_date(8),
    }
    return build_item(entity, "create", payload=payload | values)


def build_task_series_item(team, **overrides):
    values = {"title": "Lobby", "instructions": "", "dueTime": "22:00", "photosRequired": 1}
    return build_series_item(team, "taskSeries", **values | overrides)


def build_shift_series_item(team, **overrides):
    values = {"startTime": "22:00", "endTime": "06:00"}
    return build_series_item(team, "shiftSeries", **values | overrides)


def build_shift_item(team, **overrides):
    payload = {
        "siteId": team.site.id,
        "memberId": team.staff.id,
        "startsAt": build_instant(9, 3),
        "endsAt": build_instant(9, 11),
    }
    return build_item("shift", "create", payload=payload | overrides)


def build_series_edit(series_item, from_day, op="update", updated_at=None, **changes):
    payload = {"fromDate": from_day and build_date(from_day)} | changes
    return build_item(series_item["entity"], op, series_item["entityId"], payload, updated_at)


class Schedule:
    """Changes a team's schedule as its Owner, and reads the occurrences by day of the month."""

    def __init__(self, factory, team):
        self.factory = factory
        self.team = team

    async def apply(self, item):
        assert await self.team.owner.push_outcomes(item) == ["applied"]
        return item

    async def create_task_series(self, **overrides):
        return await self.apply(build_task_series_item(self.team, **overrides))

    async def create_shift_series(self, **overrides):
        return await self.apply(build_shift_series_item(self.team, **overrides))

    async def create_shift(self, **overrides):
        item = await self.apply(build_shift_item(self.team, **overrides))
        return await self.factory.load(Shift, item["entityId"])

    async def update_site(self, **changes):
        await self.apply(build_item("site", "update", self.team.site.id, changes))

    async def load_tasks(self):
        return await self.load_occurrences(Task)

    async def load_shifts(self):
        return await self.load_occurrences(Shift)

    async def load_occurrences(self, model):
        rows = await self.factory.load_all(
            model, model.company_id == self.team.company.id, ~model.deleted
        )
        return dict(sorted((row.occurrence_date.day, row) for row in rows))
