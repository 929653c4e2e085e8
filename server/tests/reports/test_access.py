from datetime import timedelta

import pytest

from siteattest.clock import get_now
from tests.reports.builders import (
    DUE_AT,
    MONTH,
    build_range,
    create_check_in,
    create_submitted_task,
    export_csv,
    get_summary,
)

EXPORT_KINDS = ["summary_csv", "summary_pdf", "timesheet_csv", "evidence_pdf"]


def request_export(phone, kind, site):
    return phone.get("/reports/export", kind=kind, month=MONTH, **build_range(site))


async def test_work_at_another_site_changes_nothing_in_a_managers_report(factory, team):
    expected = await get_summary(team.manager)
    await create_submitted_task(factory, team, site_id=team.other_site.id)
    await factory.create_task(team, due_at=DUE_AT, site_id=team.other_site.id)
    await create_check_in(factory, team, site_id=team.other_site.id)

    summary = await get_summary(team.manager)

    assert summary == expected
    assert [site["name"] for site in summary["sites"]] == ["Harbor Point"]


async def test_another_companys_work_changes_nothing_in_an_owners_report(factory, team, other_team):
    expected = await get_summary(team.owner)
    await create_submitted_task(factory, other_team)
    await create_check_in(factory, other_team)

    assert await get_summary(team.owner) == expected


async def test_timesheet_omits_a_managers_own_check_in_at_another_site(factory, team):
    await create_check_in(factory, team, site_id=team.other_site.id, member_id=team.manager.id)

    rows = await export_csv(team.manager, "timesheet_csv")

    assert [row["Person"] for row in rows] == ["Total"]


async def test_manager_without_sites_gets_an_empty_report(factory, team):
    await create_submitted_task(factory, team)
    manager = await factory.create_member(team.company, "manager")

    summary = await get_summary(manager)

    assert (summary["totals"]["approvedCount"], summary["sites"]) == (0, [])


async def test_summary_of_another_site_returns_404(team):
    response = await team.manager.get("/reports/summary", month=MONTH, siteId=team.other_site.id)

    assert response.status_code == 404


async def test_summary_returns_403_for_a_supervisor(team):
    assert (await team.supervisor.get("/reports/summary", month=MONTH)).status_code == 403


@pytest.mark.parametrize("kind", EXPORT_KINDS)
async def test_export_of_another_site_returns_404(team, kind):
    assert (await request_export(team.manager, kind, team.other_site)).status_code == 404


@pytest.mark.parametrize("kind", EXPORT_KINDS)
async def test_export_of_another_companys_site_returns_404(team, other_team, kind):
    assert (await request_export(team.owner, kind, other_team.site)).status_code == 404


@pytest.mark.parametrize("kind", EXPORT_KINDS)
async def test_export_returns_403_for_a_supervisor(team, kind):
    assert (await request_export(team.supervisor, kind, team.site)).status_code == 403


@pytest.mark.parametrize("kind", EXPORT_KINDS)
async def test_expired_company_can_export(factory, team, kind):
    await factory.update(team.company, expires_at=get_now() - timedelta(days=30))

    assert (await request_export(team.manager, kind, team.site)).status_code == 200
