"""Rate limits. Their counters are shared through Redis when REDIS_URL is set."""

from functools import cache

from flask import Flask, current_app
from limits import parse
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter

from staytale.core.errors import RateLimitedError
from staytale.core.logs import log_exception
from staytale.core.realtime import REDIS_OPTIONS

parse_limit = cache(parse)


class RateLimiter:
    def __init__(self, redis_url: str | None) -> None:
        self.local = FixedWindowRateLimiter(MemoryStorage())
        self.shared = (
            FixedWindowRateLimiter(RedisStorage(redis_url, wrap_exceptions=True, **REDIS_OPTIONS))
            if redis_url
            else self.local
        )

    def record_hit(self, limit: str, key: str) -> bool:
        """Return whether the hit is within `limit`. Without Redis, each process counts alone."""
        try:
            return self.shared.hit(parse_limit(limit), key)
        except StorageError as error:
            log_exception("rate_limit_storage_failed", error)
            return self.local.hit(parse_limit(limit), key)


def init_rate_limits(app: Flask, redis_url: str | None) -> None:
    app.extensions["rate_limiter"] = RateLimiter(redis_url)


def consume_rate_limit(limit: str, key: str, message: str | None = None) -> None:
    """Count one use of `key`; raise RateLimitedError beyond `limit`, such as "5/hour"."""
    if not current_app.extensions["rate_limiter"].record_hit(limit, key):
        raise RateLimitedError(message)
