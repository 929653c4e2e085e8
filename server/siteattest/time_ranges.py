"""Half-open ranges of instants, for queries."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression

from siteattest.errors import InvalidInputError


def resolve_midnight(local_date: date, time_zone: str) -> datetime:
    """Use it instead of SQL's `timezone`: PostgreSQL may know other zone names than Python does."""
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone))


def build_range_filter(
    instant: SQLColumnExpression[datetime], start: datetime, end: datetime
) -> ColumnElement[bool]:
    return (instant >= start) & (instant < end)


def require_valid_range(start: datetime, end: datetime, max_range: timedelta) -> None:
    if not timedelta(0) < end - start <= max_range:
        raise InvalidInputError(f"end must be after start, by at most {max_range.days} days")
