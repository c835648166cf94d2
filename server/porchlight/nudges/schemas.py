"""The synced nudge."""

from datetime import datetime
from uuid import UUID

from porchlight.nudges.models import NudgeActions, NudgeStatus, TargetType
from porchlight.sync.entity import RowSchema


class NudgeRow(RowSchema):
    target_type: TargetType
    target_id: UUID
    kind: str
    attempt: int
    fire_at: datetime
    expires_at: datetime | None
    status: NudgeStatus
    title: str
    body: str
    actions: NudgeActions
