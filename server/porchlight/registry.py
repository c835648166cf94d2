"""Every synced entity and periodic job. A new domain is listed here."""

from datetime import timedelta
from typing import Any

from porchlight.accounts.jobs import JOBS as ACCOUNT_JOBS
from porchlight.billing.entities import ENTITIES as BILLING_ENTITIES
from porchlight.calendars.entities import ENTITIES as CALENDAR_ENTITIES
from porchlight.calendars.jobs import JOBS as CALENDAR_JOBS
from porchlight.care.entities import ENTITIES as CARE_ENTITIES
from porchlight.carpools.entities import ENTITIES as CARPOOL_ENTITIES
from porchlight.carpools.jobs import JOBS as CARPOOL_JOBS
from porchlight.checklists.entities import ENTITIES as CHECKLIST_ENTITIES
from porchlight.checklists.jobs import JOBS as CHECKLIST_JOBS
from porchlight.circles.entities import ENTITIES as CIRCLE_ENTITIES
from porchlight.circles.jobs import JOBS as CIRCLE_JOBS
from porchlight.core.email_outbox import deliver_queued_emails
from porchlight.core.jobs import Job
from porchlight.core.rate_limits import purge_rate_limit_counters
from porchlight.nudges.entities import ENTITIES as NUDGE_ENTITIES
from porchlight.nudges.jobs import JOBS as NUDGE_JOBS
from porchlight.sync.entity import Entity
from porchlight.sync.purge import purge_sync_history
from porchlight.tasks.entities import ENTITIES as TASK_ENTITIES
from porchlight.workflows.calendar_entities import ENTITIES as CALENDAR_WORKFLOW_ENTITIES
from porchlight.workflows.circle_entities import ENTITIES as CIRCLE_WORKFLOW_ENTITIES
from porchlight.workflows.update_profile import USER_ENTITY

ENTITIES: list[Entity[Any]] = [
    USER_ENTITY,
    *CIRCLE_ENTITIES,
    *CIRCLE_WORKFLOW_ENTITIES,
    *BILLING_ENTITIES,
    *NUDGE_ENTITIES,
    *CALENDAR_ENTITIES,
    *CALENDAR_WORKFLOW_ENTITIES,
    *TASK_ENTITIES,
    *CHECKLIST_ENTITIES,
    *CARPOOL_ENTITIES,
    *CARE_ENTITIES,
]

JOBS: list[Job] = [
    *CARPOOL_JOBS,
    *NUDGE_JOBS,
    Job(deliver_queued_emails, timedelta(seconds=2)),
    *ACCOUNT_JOBS,
    *CIRCLE_JOBS,
    *CALENDAR_JOBS,
    *CHECKLIST_JOBS,
    Job(purge_rate_limit_counters, timedelta(hours=1)),
    Job(purge_sync_history, timedelta(hours=1)),
]
