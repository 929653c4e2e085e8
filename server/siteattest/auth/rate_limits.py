"""Limits on guesses and mails: strict per email, and loose per address, which a crew shares."""

import logging
from contextlib import suppress
from dataclasses import dataclass
from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem, RateLimitItemPerDay, RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from siteattest.errors import DomainError
from siteattest.resources import CurrentResources

REDIS_TIMEOUT_SECONDS = 0.5
WINDOW_MINUTES = 15

PASSWORD_ATTEMPTS_PER_EMAIL = RateLimitItemPerMinute(10, WINDOW_MINUTES, "password")
CODE_ATTEMPTS_PER_EMAIL = RateLimitItemPerMinute(10, WINDOW_MINUTES, "code")
CODE_MAILS_PER_EMAIL = RateLimitItemPerMinute(5, WINDOW_MINUTES, "code-mail")
REQUESTS_PER_ADDRESS = RateLimitItemPerMinute(600, WINDOW_MINUTES, "address")
INVITE_MAILS_PER_COMPANY = RateLimitItemPerDay(600, 1, "invite-mail")

logger = logging.getLogger(__name__)

# Counts per process while Redis is unreachable, so sign-in stays both available and limited.
process_limiter = FixedWindowRateLimiter(MemoryStorage())


class RateLimitedError(DomainError):
    code = "rate_limited"
    status_code = 429


@cache
def get_redis_limiter(redis_url: str, redis_prefix: str) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        redis_url,
        implementation="redispy",
        key_prefix=f"{redis_prefix}:limits",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


@dataclass(frozen=True)
class RateLimiter:
    redis_limiter: FixedWindowRateLimiter
    client_address: str

    async def consume(self, limit: RateLimitItem, key: str, cost: int = 1) -> None:
        try:
            is_allowed = await self.redis_limiter.hit(limit, key, cost=cost)
        except StorageError:
            logger.warning("Redis is unreachable: counting %s per process", limit.namespace)
            is_allowed = await process_limiter.hit(limit, key, cost=cost)
        if not is_allowed:
            raise RateLimitedError(f"The {limit.namespace} limit of {limit} is exceeded")

    async def consume_for_address(self) -> None:
        await self.consume(REQUESTS_PER_ADDRESS, self.client_address)

    async def consume_for_email(self, limit: RateLimitItem, email: str) -> None:
        # The email comes first, so that one blocked phone does not use up its address's limit.
        await self.consume(limit, email)
        await self.consume_for_address()

    async def reset(self, limit: RateLimitItem, key: str) -> None:
        await process_limiter.clear(limit, key)
        with suppress(StorageError):
            await self.redis_limiter.clear(limit, key)


async def get_rate_limiter(request: Request, resources: CurrentResources) -> RateLimiter:
    settings = resources.settings
    return RateLimiter(
        redis_limiter=get_redis_limiter(settings.redis_url, settings.redis_prefix),
        client_address=request.client.host if request.client else "unknown",
    )


CurrentRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
