"""Threads for work that needs about 20 MB per call. Their number bounds a process's memory.

A limit on the shared pool would not: the allocator keeps that memory for each thread that ran one.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
ResultT = TypeVar("ResultT")

PASSWORD_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def run_in_executor(
    executor: Executor, function: Callable[[*Arguments], ResultT], *arguments: *Arguments
) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(executor, function, *arguments)
