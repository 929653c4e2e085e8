"""Calendar arithmetic for repeating tasks and shifts."""

from collections.abc import Collection
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def list_matching_dates(first_date: date, last_date: date, weekdays: Collection[int]) -> list[date]:
    """Both bounds are inclusive. `weekdays` holds ISO numbers: Monday is 1."""
    dates = (first_date + timedelta(offset) for offset in range((last_date - first_date).days + 1))
    return [local_date for local_date in dates if local_date.isoweekday() in weekdays]


def resolve_instant(local_date: date, local_time: time, time_zone: str) -> datetime:
    """A time in a DST gap moves forward by the gap; one in a fold takes the earlier instant."""
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def resolve_period(
    local_date: date, start_time: time, end_time: time, time_zone: str
) -> tuple[datetime, datetime]:
    """An `end_time` at or before `start_time` is on the next day."""
    end_date = local_date if end_time > start_time else local_date + ONE_DAY
    start = resolve_instant(local_date, start_time, time_zone)
    end = resolve_instant(end_date, end_time, time_zone)
    if end <= start:
        # A DST gap moved `start` past `end`, so the period keeps its wall-clock length.
        length = datetime.combine(end_date, end_time) - datetime.combine(local_date, start_time)
        end = start + length
    return start, end


def get_zone_change_offset(instant: datetime, old_time_zone: str, new_time_zone: str) -> timedelta:
    """Return the offset that keeps the wall-clock time of `instant` in `new_time_zone`."""
    local = instant.astimezone(ZoneInfo(old_time_zone))
    return resolve_instant(local.date(), local.time(), new_time_zone) - instant
