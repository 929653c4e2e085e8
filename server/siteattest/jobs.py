import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

from siteattest.resources import Resources
from siteattest.settings import Settings

ResultT = TypeVar("ResultT")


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
