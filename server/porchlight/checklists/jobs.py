"""The periodic jobs of this domain."""

from datetime import timedelta

from porchlight.checklists.assists import purge_charged_drafts
from porchlight.core.jobs import Job

JOBS: list[Job] = [Job(purge_charged_drafts, timedelta(hours=1))]
