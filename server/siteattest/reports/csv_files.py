"""The summary CSV and the timesheet CSV. These functions block: call them in a thread."""

import csv
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from zoneinfo import ZoneInfo

from siteattest.reports.copy import ReportCopy
from siteattest.reports.schemas import Figures, ReportSummary, convert_to_hours
from siteattest.reports.timesheet import TimesheetEntry

Cell = str | int | Decimal | None

FORMULA_PREFIXES = ("=", "+", "-", "@")


def neutralize_formula(cell: Cell) -> Cell:
    """A leading apostrophe makes a spreadsheet show the cell as text."""
    is_formula = isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def write_table(output_path: Path, rows: Sequence[dict[str, Cell]]) -> None:
    """The keys of the first row are the header. Excel needs the BOM to read UTF-8."""
    with output_path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.DictWriter(file, rows[0].keys())
        writer.writeheader()
        for row in rows:
            writer.writerow({column: neutralize_formula(cell) for column, cell in row.items()})


def format_percent(percent: float | None) -> str | None:
    return None if percent is None else f"{percent:g}%"


def format_hours(hours: float) -> Decimal:
    return Decimal(f"{hours:.2f}")


def format_local_time(instant: datetime | None, time_zone: str) -> str | None:
    return None if instant is None else f"{instant.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M}"


def write_summary_csv(output_path: Path, summary: ReportSummary, copy: ReportCopy) -> None:
    def build_row(group: str, name: str, figures: Figures) -> dict[str, Cell]:
        submission_count = figures.approved_count + figures.rejected_count + figures.pending_count
        return {
            copy.month: summary.month,
            copy.group: group,
            copy.name: name,
            copy.submissions: submission_count,
            copy.approved: figures.approved_count,
            copy.rejected: figures.rejected_count,
            copy.pending: figures.pending_count,
            copy.approval_rate: format_percent(figures.approval_percent),
            copy.due_tasks: figures.due_count,
            copy.completed_tasks: figures.completed_count,
            copy.missed: figures.missed_count,
            copy.late: figures.late_count,
            copy.completion_rate: format_percent(figures.completion_percent),
            copy.hours: format_hours(figures.hours),
            copy.unconfirmed_hours: format_hours(figures.unconfirmed_hours),
            copy.open_check_ins: figures.open_check_in_count,
        }

    rows = [
        build_row(copy.total, summary.site_name or copy.all_sites, summary.totals),
        *(build_row(copy.site, site.name, site.figures) for site in summary.sites),
        *(build_row(copy.person, member.name, member.figures) for member in summary.members),
    ]
    write_table(output_path, rows)


def write_timesheet_csv(
    output_path: Path, entries: Sequence[TimesheetEntry], copy: ReportCopy
) -> None:
    def sum_durations(summed_entries: Sequence[TimesheetEntry]) -> dict[str, Cell]:
        seconds = sum(entry.worked_seconds or 0 for entry in summed_entries)
        unconfirmed_seconds = sum(
            entry.worked_seconds or 0 for entry in summed_entries if entry.is_unconfirmed
        )
        return {
            copy.seconds: round(seconds),
            copy.hours: format_hours(convert_to_hours(seconds)),
            copy.unconfirmed_hours: format_hours(convert_to_hours(unconfirmed_seconds)),
        }

    def build_row(entry: TimesheetEntry) -> dict[str, Cell]:
        return {
            copy.person: entry.member_name,
            copy.site: entry.site_name,
            copy.checked_in: format_local_time(entry.in_at, entry.time_zone),
            copy.checked_out: format_local_time(entry.out_at, entry.time_zone),
            copy.time_zone: entry.time_zone,
            **sum_durations([entry]),
            copy.flags: "; ".join(copy.check_in_flags[flag] for flag in entry.flags),
            copy.note: entry.reason,
        }

    total_row: dict[str, Cell] = {
        copy.person: copy.total,
        **dict.fromkeys([copy.site, copy.checked_in, copy.checked_out, copy.time_zone]),
        **sum_durations(entries),
        **dict.fromkeys([copy.flags, copy.note]),
    }
    write_table(output_path, [*map(build_row, entries), total_row])
