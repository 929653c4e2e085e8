import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterable
from contextlib import aclosing
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from siteattest.resources import Resources
from siteattest.settings import Settings
from siteattest.sync.write import CompanyWrite, open_company_write

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicJob:
    """`run` must be idempotent: it can overlap with itself or be interrupted."""

    run: Callable[[Resources], Awaitable[None]]
    interval: timedelta


def run_with_resources(function: Callable[[Resources], Awaitable[ResultT]]) -> ResultT:
    """Run `function` from synchronous code, on connections that live as long as its event loop."""

    async def run_function() -> ResultT:
        async with aclosing(Resources(Settings())) as resources:
            return await function(resources)

    return asyncio.run(run_function())


async def run_company_writes(
    resources: Resources,
    company_ids: Iterable[UUID],
    step: Callable[[CompanyWrite], Awaitable[None]],
) -> None:
    """Run `step` in one write per company. A failure is logged, and the other companies go on."""
    for company_id in company_ids:
        try:
            async with open_company_write(resources, company_id) as write:
                await step(write)
        except Exception:
            logger.exception("%s failed for company_id %s", step.__name__, company_id)
