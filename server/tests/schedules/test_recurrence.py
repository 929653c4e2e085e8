from datetime import UTC, date, datetime, time, timedelta

import pytest

from siteattest.schedules.recurrence import resolve_instant, resolve_period
from tests.factories import TIME_ZONE
from tests.schedules.builders import build_date, build_instant


def test_time_in_a_dst_gap_moves_forward():
    assert resolve_instant(build_date(14), time(2, 30), TIME_ZONE) == build_instant(14, 7, 30)


def test_time_in_a_dst_fold_takes_the_earlier_instant():
    instant = resolve_instant(date(2026, 11, 1), time(1, 30), TIME_ZONE)

    assert instant == datetime(2026, 11, 1, 5, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("local_date", "expected_hours"),
    [(date(2026, 10, 31), 9), (build_date(13), 7), (build_date(8), 8)],
)
def test_night_period_follows_the_wall_clock(local_date, expected_hours):
    start, end = resolve_period(local_date, time(22), time(6), TIME_ZONE)

    assert end - start == timedelta(hours=expected_hours)


def test_period_that_starts_in_a_dst_gap_keeps_a_positive_length():
    start, end = resolve_period(build_date(14), time(2, 30), time(3), TIME_ZONE)

    assert end - start == timedelta(minutes=30)
