import asyncio
from datetime import timedelta

import pytest
from click.testing import CliRunner

from siteattest.cli import cli
from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.subscriptions.periods import add_months
from tests.subscriptions.builders import create_order, expire_trial, fill_seats, list_mail_subjects


@pytest.fixture
def run_cli(settings):
    runner = CliRunner(
        env={
            "ENVIRONMENT": "development",
            "DATABASE_URL": settings.database_url,
            "REDIS_PREFIX": settings.redis_prefix,
        }
    )

    async def invoke_command(*arguments):
        return await asyncio.to_thread(runner.invoke, cli, [str(value) for value in arguments])

    return invoke_command


async def get_status(team):
    return (await team.owner.get("/subscription")).json()["subscriptionStatus"]


async def test_list_orders_shows_only_pending_orders(team, run_cli):
    await create_order(team, "crew")
    number = await create_order(team, "team")

    result = await run_cli("list-orders")

    [line] = [line for line in result.output.splitlines() if str(team.company.id) in line]
    assert line.split()[:4] == [str(number), "pending", "team", "99"]


async def test_list_orders_replaces_control_characters(factory, team, run_cli):
    await factory.update(team.company, name="Acme\n9999 paid")
    await create_order(team)

    result = await run_cli("list-orders", "--all")

    assert "Acme 9999 paid" in result.output


async def test_mark_paid_activates_expired_company(factory, team, run_cli):
    await expire_trial(factory, team)
    number = await create_order(team, "business")

    await run_cli("mark-paid", number)

    assert (await team.owner.get("/subscription")).json() == {
        "subscriptionStatus": "active",
        "planId": "business",
        "seatLimit": 100,
        "usedSeatCount": 4,
        "pendingOrder": None,
    }


async def test_mark_paid_adds_months_after_remaining_trial(factory, team, run_cli):
    number = await create_order(team)

    await run_cli("mark-paid", number, "--months", 12)

    company = await factory.load(Company, team.company.id)
    assert company.paid_until == add_months(team.company.trial_ends_at, 12)


async def test_mark_paid_reaches_staff_by_pull(team, run_cli):
    number = await create_order(team)
    await team.staff.pull_page()

    await run_cli("mark-paid", number)

    assert (await team.staff.pull_rows("companies"))[str(team.company.id)]["planId"] == "team"


async def test_mark_paid_mails_owner(factory, team, run_cli):
    number = await create_order(team)

    await run_cli("mark-paid", number)

    subjects = await list_mail_subjects(factory, team.owner.user.email)
    assert "Your SiteAttest Team plan is active" in subjects


async def test_mark_paid_refuses_second_payment(team, run_cli):
    number = await create_order(team)
    await run_cli("mark-paid", number)

    result = await run_cli("mark-paid", number)

    assert result.exit_code == 1
    assert result.output == f"Error: Order {number} must be pending, but is paid\n"


async def test_mark_paid_refuses_plan_smaller_than_current_team(factory, team, run_cli):
    number = await create_order(team, "crew")
    await fill_seats(factory, team, 11)

    result = await run_cli("mark-paid", number)

    assert result.output == "Error: seat_limit 10 is less than the 11 seats in use\n"


@pytest.mark.parametrize("initial_status", ["active", "expired"])
@pytest.mark.parametrize("status", ["trial", "active", "past_due", "expired"])
async def test_set_status_applies_each_status(team, run_cli, initial_status, status):
    await run_cli("set-status", team.company.id, initial_status)

    await run_cli("set-status", team.company.id, status)

    assert await get_status(team) == status


async def test_set_status_accepts_email_in_any_case(team, run_cli):
    await run_cli("set-status", team.owner.user.email.upper(), "expired")

    assert await get_status(team) == "expired"


async def test_set_status_reports_unknown_company(run_cli):
    result = await run_cli("set-status", "nobody@example.com", "active")

    assert result.exit_code == 1
    assert "nobody@example.com is neither a company id" in result.output


async def test_extend_trial_adds_days_to_running_trial(factory, team, run_cli):
    await run_cli("extend-trial", team.company.id, "--days", 10)

    company = await factory.load(Company, team.company.id)
    assert company.expires_at == team.company.trial_ends_at + timedelta(days=10)


async def test_extend_trial_counts_from_now_after_expiry(factory, team, run_cli):
    await expire_trial(factory, team, get_now() - timedelta(days=30))

    await run_cli("extend-trial", team.company.id)

    assert await get_status(team) == "trial"


async def test_extend_trial_refuses_company_with_plan(team, run_cli):
    await run_cli("set-status", team.company.id, "active")

    result = await run_cli("extend-trial", team.company.id)

    assert result.output == "Error: The company has the plan crew; only a trial can be extended\n"
