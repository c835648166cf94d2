"""The periodic jobs of this domain."""

from porchlight.core.jobs import Job

JOBS: list[Job] = []
