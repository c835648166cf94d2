"""Periodic jobs. Their state is in PostgreSQL, so every worker runs all of them."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from porchlight.core.context import Context


@dataclass(frozen=True)
class Job:
    run: Callable[[Context], None]
    interval: timedelta


def start_scheduler(context: Context, jobs: Iterable[Job]) -> BackgroundScheduler:
    """Runs each job now, to catch up after downtime, and then once per interval."""
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    return scheduler
