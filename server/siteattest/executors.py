"""Threads for work that can need 20 MB per call. Their number bounds a process's memory.

A limit on the shared pool would not: the allocator keeps that memory for each thread that ran one.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
ResultT = TypeVar("ResultT")

PASSWORD_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="render")
# Its own threads, so that an upload does not wait behind a page of thumbnails.
VALIDATION_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="validation")


async def run_in_executor(
    executor: Executor, function: Callable[[*Arguments], ResultT], *arguments: *Arguments
) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(executor, function, *arguments)
