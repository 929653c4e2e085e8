from codecs import BOM_UTF8
from datetime import timedelta
from typing import get_args

import pytest

from siteattest.attendance.schemas import CheckInFlag
from siteattest.reports.translations import REPORT_COPY
from siteattest.schemas import Language
from tests.reports.builders import (
    DUE_AT,
    MONTH,
    create_check_in,
    create_submitted_task,
    export_csv,
    set_language,
)


async def test_summary_shows_the_approval_rate_for_total_site_and_person(factory, team):
    for status in ("approved", "approved", "approved", "rejected"):
        await create_submitted_task(factory, team, status)

    rows = await export_csv(team.manager)

    assert [(row["Group"], row["Name"], row["Approval rate"]) for row in rows] == [
        ("Total", "All sites", "75%"),
        ("Site", "Harbor Point", "75%"),
        ("Person", "Test Staff", "75%"),
    ]


async def test_approval_rate_is_an_empty_cell_when_nothing_was_reviewed(team):
    assert (await export_csv(team.manager))[0]["Approval rate"] == ""


async def test_export_is_a_named_utf8_file_with_a_bom(team):
    response = await team.manager.get("/reports/export", kind="summary_csv", month=MONTH)

    assert response.content.startswith(BOM_UTF8)
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.headers["content-disposition"] == 'attachment; filename="report-2025-01.csv"'


async def test_r1_timesheet_keeps_accents_and_text_and_sums_before_rounding(factory, team):
    await factory.update(team.staff.member, name="José Nuñez")
    for index in range(3):
        in_at = DUE_AT + timedelta(hours=index)
        history = [{"reason": "=1+1"}]
        await create_check_in(factory, team, in_at, timedelta(minutes=20), history=history)

    *entries, total = await export_csv(team.manager, "timesheet_csv")

    assert [(row["Person"], row["Note"], row["Hours"]) for row in entries] == 3 * [
        ("José Nuñez", "'=1+1", "0.33")
    ]
    assert (total["Person"], total["Hours"]) == ("Total", "1.00")


@pytest.mark.parametrize("name", ["=A1", "+1", "-1", "@SUM(A1)", "\t=A1"])
async def test_name_that_a_spreadsheet_would_run_is_neutralized(factory, team, name):
    await factory.update(team.site, name=name)

    assert (await export_csv(team.manager))[1]["Name"] == f"'{name}"


async def test_timesheet_row_has_site_times_flags_and_the_latest_reason(factory, team):
    history = [{"reason": "First"}, {"reason": 'Left early, "unwell"'}, {"reason": None}]
    await create_check_in(factory, team, flags=["outsideFence", "autoClosed"], history=history)

    entry, _total = await export_csv(team.manager, "timesheet_csv")

    assert entry == {
        "Person": "Test Staff",
        "Site": "Harbor Point",
        "Checked in": "2025-01-15 22:00",
        "Checked out": "2025-01-15 23:00",
        "Time zone": "America/New_York",
        "Seconds": "3600",
        "Hours": "1.00",
        "Unconfirmed hours": "1.00",
        "Flags": "Outside the site; Closed by the next check-in",
        "Note": 'Left early, "unwell"',
    }


async def test_timesheet_lists_an_open_check_in_without_an_end(factory, team):
    await create_check_in(factory, team, out_at=None)

    entry, _total = await export_csv(team.manager, "timesheet_csv")

    assert (entry["Checked out"], entry["Hours"]) == ("", "0.00")


async def test_headers_follow_the_requesters_language(factory, team):
    await set_language(factory, team.manager, "es")

    assert "Tasa de aprobación" in (await export_csv(team.manager))[0]


async def test_monthly_export_without_a_month_returns_422(team):
    assert (await team.manager.get("/reports/export", kind="summary_csv")).status_code == 422


@pytest.mark.parametrize("language", get_args(Language))
def test_every_check_in_flag_has_a_label(language):
    assert set(REPORT_COPY[language].check_in_flags) == set(get_args(CheckInFlag))
