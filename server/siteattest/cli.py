"""The operator's commands: `siteattest --help`, or `python -m siteattest.cli --help`."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import get_args

import click

import siteattest.models  # noqa: F401
from siteattest.clock import get_now
from siteattest.companies.models import Company
from siteattest.errors import DomainError
from siteattest.jobs import run_with_resources
from siteattest.resources import Resources
from siteattest.subscriptions.administration import (
    add_trial_days,
    get_order,
    load_orders,
    override_status,
    record_payment,
    resolve_company_id,
)
from siteattest.subscriptions.periods import SubscriptionStatus, derive_status
from siteattest.subscriptions.plans import PLANS_BY_ID
from siteattest.sync.write import CompanyWrite, open_company_write

MAX_ORDER_NUMBER = 2**31 - 1
ORDER_ROW = "{:<7} {:<10} {:<10} {:>9} {:<10} {:<36} {}"


def run_command(function: Callable[[Resources], Awaitable[str]]) -> None:
    try:
        click.echo(run_with_resources(function))
    except DomainError as error:
        raise click.ClickException(str(error)) from error


def replace_control_characters(text: str) -> str:
    """A company name is user input, and must not reach the terminal as an escape sequence."""
    return "".join(character if character.isprintable() else " " for character in text)


def describe_company(company: Company) -> str:
    fields = [
        f"status={derive_status(company, get_now())}",
        f"plan={company.plan_id or 'none'}",
        f"seat_limit={company.seat_limit}",
        f"paid_until={company.paid_until.date() if company.paid_until else 'none'}",
        f"expires_at={company.expires_at:%Y-%m-%dT%H:%MZ}",
    ]
    return f"{replace_control_characters(company.name)}: {' '.join(fields)}"


@asynccontextmanager
async def open_identified_write(
    resources: Resources, company_identifier: str
) -> AsyncIterator[CompanyWrite]:
    async with resources.create_session() as session:
        company_id = await resolve_company_id(session, company_identifier)
    async with open_company_write(resources, company_id) as write:
        yield write


@click.group()
def cli() -> None:
    """Manage subscriptions. Settings come from the environment, as for the API."""


@cli.command()
@click.option("--all", "include_closed", is_flag=True, help="Include paid and cancelled orders.")
def list_orders(include_closed: bool) -> None:
    """List the orders that await payment."""

    async def build_table(resources: Resources) -> str:
        async with resources.create_session() as session:
            rows = await load_orders(session, include_closed)
        headings = ["ORDER", "STATUS", "PLAN", "USD/MONTH", "PLACED", "COMPANY ID", "COMPANY"]
        lines = [
            ORDER_ROW.format(
                order.number,
                order.status,
                order.plan_id,
                order.monthly_price_usd,
                str(order.created_at.date()),
                str(order.company_id),
                replace_control_characters(company_name),
            )
            for order, company_name in rows
        ]
        return "\n".join([ORDER_ROW.format(*headings), *lines])

    run_command(build_table)


@cli.command()
@click.argument("order_number", type=click.IntRange(1, MAX_ORDER_NUMBER))
@click.option("--months", "month_count", type=click.IntRange(1, 36), default=1, show_default=True)
def mark_paid(order_number: int, month_count: int) -> None:
    """Record the payment of an order, activate its plan and mail the Owner."""

    async def apply_payment(resources: Resources) -> str:
        async with resources.create_session() as session:
            order = await get_order(session, order_number)
        async with open_company_write(resources, order.company_id) as write:
            return describe_company(await record_payment(write, order_number, month_count))

    run_command(apply_payment)


@cli.command()
@click.argument("company")
@click.argument("status", type=click.Choice(get_args(SubscriptionStatus), case_sensitive=False))
@click.option(
    "--plan",
    "plan_id",
    type=click.Choice(list(PLANS_BY_ID), case_sensitive=False),
    help="For active and past_due. Defaults to the current plan, then the smallest that fits.",
)
def set_status(company: str, status: SubscriptionStatus, plan_id: str | None) -> None:
    """Start a status now. COMPANY is a company id or a member's email."""
    if plan_id is not None and status not in ("active", "past_due"):
        raise click.UsageError(f"--plan requires the status active or past_due, got {status}")

    async def apply_status(resources: Resources) -> str:
        async with open_identified_write(resources, company) as write:
            return describe_company(await override_status(write, status, plan_id))

    run_command(apply_status)


@cli.command()
@click.argument("company")
@click.option("--days", "day_count", type=click.IntRange(1, 365), default=7, show_default=True)
def extend_trial(company: str, day_count: int) -> None:
    """Add days to a running or ended trial. COMPANY is a company id or a member's email."""

    async def apply_extension(resources: Resources) -> str:
        async with open_identified_write(resources, company) as write:
            return describe_company(await add_trial_days(write, day_count))

    run_command(apply_extension)


if __name__ == "__main__":
    cli()
