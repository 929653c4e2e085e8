"""The wording and the date and number formats of the exports and the proof page."""

from dataclasses import dataclass
from datetime import date, datetime

from siteattest.proof_links.proof import ProofStatus
from siteattest.schemas import Language


@dataclass(frozen=True, kw_only=True)
class ReportCopy:
    """One language. A string with braces is a `str.format` template."""

    language: Language
    month_names: str
    weekday_names: str
    month_format: str
    date_format: str
    thousands_separator: str
    decimal_separator: str
    page_number: str
    generated_on: str

    summary_title: str
    all_sites: str
    daily_heading: str
    by_site: str
    by_person: str
    formula_note: str
    unconfirmed_note: str

    month: str
    group: str
    name: str
    total: str
    site: str
    person: str
    submissions: str
    approved: str
    rejected: str
    pending: str
    approval_rate: str
    due_tasks: str
    completed_tasks: str
    missed: str
    late: str
    completion_rate: str
    hours: str
    unconfirmed_hours: str
    open_check_ins: str

    checked_in: str
    checked_out: str
    time_zone: str
    seconds: str
    flags: str
    note: str
    check_in_flags: dict[str, str]

    proof_title: str
    proof_note: str
    proof_empty: str
    due_at: str
    photo_description: str
    link_expiry: str
    task_statuses: dict[ProofStatus, str]
    unavailable_title: str
    unavailable_message: str

    def format_number(self, value: float, decimal_count: int = 0) -> str:
        separators = str.maketrans(",.", self.thousands_separator + self.decimal_separator)
        return f"{value:,.{decimal_count}f}".translate(separators)

    def format_percent(self, percent: float | None) -> str:
        if percent is None:
            return "\N{EM DASH}"
        return f"{percent:g}%".replace(".", self.decimal_separator)

    def get_month_name(self, day: date) -> str:
        return self.month_names.split()[day.month - 1]

    def format_month(self, day: date) -> str:
        return self.month_format.format(month=self.get_month_name(day), year=day.year)

    def format_date(self, day: date) -> str:
        return self.date_format.format(day=day.day, month=self.get_month_name(day), year=day.year)

    def format_weekday_and_date(self, day: date) -> str:
        return f"{self.weekday_names.split()[day.weekday()]}, {self.format_date(day)}"

    def format_period(self, start_date: date, end_date: date) -> str:
        if start_date == end_date:
            return self.format_date(start_date)
        return f"{self.format_date(start_date)} \N{EN DASH} {self.format_date(end_date)}"

    def format_day_and_time(self, instant: datetime) -> str:
        return f"{instant.day} {self.get_month_name(instant)[:3]}, {instant:%H:%M}"
