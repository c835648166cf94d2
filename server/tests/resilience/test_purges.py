"""Each record stays for its retention period, and the periodic jobs then delete it."""

from datetime import timedelta

import pytest
from sqlmodel import Session, func, select

from porchlight.accounts.models import SignInChallenge, UserSession
from porchlight.core.rate_limits import RateLimitCounter
from porchlight.nudges.models import Nudge
from porchlight.sync.models import MutationResult, SyncCommit, SyncRemoval
from tests.support.server import START_TIME

MARGIN = timedelta(minutes=5)


def count_rows_after(server, model, duration):
    server.clock.set_now(START_TIME + duration)
    server.advance_clock()
    with Session(server.context.engine) as session:
        return session.exec(select(func.count()).select_from(model)).one()


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (SignInChallenge, timedelta(minutes=15)),
        (RateLimitCounter, timedelta(hours=1)),
        (UserSession, timedelta(days=90)),
        (MutationResult, timedelta(days=90)),
        (SyncRemoval, timedelta(days=90)),
        (SyncCommit, timedelta(days=90)),
    ],
)
def test_a_record_is_purged_after_its_retention(server, dana, model, retention):
    server.http.post("/auth/email", json={"email": dana.email})
    dana.delete_row("task", dana.create_row("task", scopeId=dana.id, title="Bins"))

    assert count_rows_after(server, model, retention - MARGIN) > 0
    assert count_rows_after(server, model, retention + MARGIN) == 0


def test_the_last_nudge_of_a_task_is_purged_7_days_after_it_fires(server, dana):
    dana.create_row("task", scopeId=dana.id, title="Bins", dueAt=START_TIME + timedelta(hours=1))
    retention = timedelta(hours=1 + 72, days=7)

    assert count_rows_after(server, Nudge, retention - MARGIN) == 1
    assert count_rows_after(server, Nudge, retention + MARGIN) == 0
