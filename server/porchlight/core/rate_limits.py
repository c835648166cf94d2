"""Fixed-window rate limits, counted in the database so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, col, delete

from porchlight.core.context import Context
from porchlight.core.crypto import hash_secret
from porchlight.core.database import connect_autocommit
from porchlight.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    key_hash: str = Field(primary_key=True)
    request_count: int
    resets_at: datetime = Field(index=True)


def enforce_rate_limit(context: Context, limit: RateLimit, subject: object) -> None:
    """Counts one request by `subject`, and raises `RateLimitedError` past the limit.

    The count is committed on a connection of its own, so it survives a refusal. Call this before
    opening a transaction: waiting for a second connection while holding one can exhaust the pool.
    """
    now = context.clock.get_now()
    count, resets_at = col(RateLimitCounter.request_count), col(RateLimitCounter.resets_at)
    statement = (
        insert(RateLimitCounter)
        .values(
            key_hash=hash_secret(context.settings, f"{limit.name}:{subject}"),
            request_count=1,
            resets_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "request_count": case((resets_at <= now, 1), else_=count + 1),
                "resets_at": case((resets_at <= now, now + limit.window), else_=resets_at),
            },
        )
        .returning(count, resets_at)
    )
    with connect_autocommit(context.engine) as connection:
        counter = connection.execute(statement).one()
    if counter.request_count > limit.max_count:
        minutes = math.ceil((counter.resets_at - now) / timedelta(minutes=1))
        wait = "a minute" if minutes == 1 else f"{minutes} minutes"
        raise RateLimitedError(
            "rate_limited",
            detail=f"{limit.name} exceeded {limit.max_count} requests per {limit.window}",
            message=f"That’s the limit of {limit.max_count} tries for now. Try again in {wait}.",
        )


def purge_rate_limit_counters(context: Context) -> None:
    is_expired = col(RateLimitCounter.resets_at) <= context.clock.get_now()
    with connect_autocommit(context.engine) as connection:
        connection.execute(delete(RateLimitCounter).where(is_expired))
