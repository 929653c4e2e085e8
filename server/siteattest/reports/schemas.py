from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from siteattest.schemas import Schema

Month = Annotated[str, Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", examples=["2026-12"])]


def calculate_percent(part: int, whole: int) -> float | None:
    return round(100 * part / whole, 1) if whole else None


def convert_to_hours(seconds: float) -> float:
    return round(seconds / 3600, 2)


class SummaryQuery(Schema):
    month: Month
    site_id: UUID | None = None


class ExportQuery(Schema):
    """`evidence_pdf` requires `siteId`, `startDate` and `endDate`; other kinds require `month`."""

    kind: Literal["summary_csv", "summary_pdf", "timesheet_csv", "evidence_pdf"]
    month: Month | None = None
    site_id: UUID | None = None
    start_date: date | None = None
    end_date: date | None = None


class Figures(Schema):
    """Rates and hours are rounded here, once, for the app and for every export."""

    # Submissions captured in the month.
    approved_count: int
    rejected_count: int
    pending_count: int
    approval_percent: float | None
    # Tasks of the month that are due so far.
    due_count: int
    completed_count: int
    missed_count: int
    late_count: int
    completion_percent: float | None
    # Check-ins that began in the month. `hours` includes `unconfirmed_hours`.
    hours: float
    unconfirmed_hours: float
    unconfirmed_count: int
    open_check_in_count: int


class ReportRow(Schema):
    id: UUID
    name: str
    # False for an archived site or a deactivated member.
    is_active: bool
    figures: Figures


class DayCounts(Schema):
    date: date
    approved_count: int
    rejected_count: int
    pending_count: int


class UnsyncedMember(Schema):
    id: UUID
    name: str
    # Null when the member has no signed-in phone that has synced.
    synced_at: datetime | None


class ReportSummary(Schema):
    month: Month
    company_name: str
    # Null when the report covers all of the caller's sites.
    site_name: str | None
    generated_on: date
    totals: Figures
    days: list[DayCounts]
    sites: list[ReportRow]
    members: list[ReportRow]
    has_month_ended: bool
    # Members whose phones have not synced since their last shift of the month.
    unsynced_members: list[UnsyncedMember]
