"""The bodies of the circle endpoints, and the synced rows."""

from datetime import datetime
from uuid import UUID

from porchlight.circles.models import MemberColor, MemberKind, MemberRole
from porchlight.core.schemas import ApiModel, Name
from porchlight.sync.entity import RowSchema


class CircleRow(RowSchema):
    name: str
    owner_id: UUID
    is_household: bool
    created_at: datetime


class CircleMemberRow(RowSchema):
    person_id: UUID
    user_id: UUID | None
    guardian_id: UUID | None
    name: str
    kind: MemberKind
    role: MemberRole
    color: MemberColor
    created_at: datetime


class CreateCircleRequest(ApiModel):
    id: UUID
    member_id: UUID
    """The id of the owner's member row, which the phone shows before the server replies."""
    name: Name
    is_household: bool
