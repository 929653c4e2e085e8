from datetime import UTC, datetime, timedelta

import pytest

from siteattest.companies.service import build_trial_company
from siteattest.subscriptions.periods import (
    add_months,
    derive_status,
    get_next_period_start,
    set_paid_period,
    set_trial_end,
)
from siteattest.subscriptions.plans import PLANS_BY_ID

END = datetime(2027, 3, 1, tzinfo=UTC)
SECOND = timedelta(seconds=1)
DAY = timedelta(days=1)


def build_trial():
    company = build_trial_company("Brightway", "UTC")
    set_trial_end(company, END)
    return company


def build_paid():
    company = build_trial_company("Brightway", "UTC")
    set_paid_period(company, PLANS_BY_ID["crew"], END)
    return company


@pytest.mark.parametrize(
    ("build_company", "now", "expected_status"),
    [
        (build_trial, END - SECOND, "trial"),
        (build_trial, END, "expired"),
        (build_paid, END - SECOND, "active"),
        (build_paid, END, "past_due"),
        (build_paid, END + 14 * DAY - SECOND, "past_due"),
        (build_paid, END + 14 * DAY, "expired"),
    ],
)
def test_status_is_derived_from_dates(build_company, now, expected_status):
    assert derive_status(build_company(), now) == expected_status


@pytest.mark.parametrize(
    ("build_company", "now", "expected_start"),
    [
        pytest.param(build_trial, END - DAY, END, id="trial"),
        pytest.param(build_paid, END - DAY, END, id="active"),
        pytest.param(build_paid, END + DAY, END, id="past_due"),
        pytest.param(build_paid, END + 20 * DAY, END + 20 * DAY, id="expired"),
    ],
)
def test_next_period_starts_at_previous_end_unless_expired(build_company, now, expected_start):
    assert get_next_period_start(build_company(), now) == expected_start


@pytest.mark.parametrize(
    ("start", "month_count", "expected"),
    [
        ("2027-01-15", 1, "2027-02-15"),
        ("2027-01-31", 1, "2027-02-28"),
        ("2027-11-30", 1, "2027-12-30"),
        ("2027-12-31", 2, "2028-02-29"),
    ],
)
def test_add_months_stays_within_resulting_month(start, month_count, expected):
    result = add_months(datetime.fromisoformat(start), month_count)

    assert result == datetime.fromisoformat(expected)
