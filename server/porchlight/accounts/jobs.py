"""The periodic jobs of this domain."""

from datetime import timedelta

from porchlight.accounts.email_sign_in import purge_expired_challenges
from porchlight.accounts.sessions import purge_expired_sessions
from porchlight.core.jobs import Job

JOBS = [
    Job(purge_expired_challenges, timedelta(hours=1)),
    Job(purge_expired_sessions, timedelta(hours=1)),
]
