"""The repeat rules that task and shift plans share."""

from collections.abc import Iterator
from datetime import date
from typing import Literal

from dev.seed.context import HISTORY_DAY_COUNT, SeedContext
from siteattest.schedules.models import Series

Repeat = Literal["daily", "weekdays"]

ISO_WEEKDAYS: dict[Repeat, list[int]] = {
    "daily": [1, 2, 3, 4, 5, 6, 7],
    "weekdays": [1, 2, 3, 4, 5],
}


def get_first_date(context: SeedContext, minutes: int) -> date:
    return context.get_time(minutes, days_ago=HISTORY_DAY_COUNT - 1).date()


def iterate_elapsed_dates(
    context: SeedContext, series: Series, minutes: int
) -> Iterator[tuple[int, date]]:
    """Yield `days_ago` and the date of each occurrence up to the current shift, oldest first."""
    for days_ago in reversed(range(HISTORY_DAY_COUNT)):
        occurrence_date = context.get_time(minutes, days_ago).date()
        if occurrence_date.isoweekday() in series.weekdays:
            yield days_ago, occurrence_date
