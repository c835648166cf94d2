"""The bodies of the circle endpoints, and the synced rows."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.circles.models import MemberColor, MemberKind, MemberRole, ReceivedInviteStatus
from porchlight.core.schemas import ApiModel, EmailAddress, Name, SingleLine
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


class InviteRow(RowSchema):
    code: str
    email: str | None
    created_at: datetime
    expires_at: datetime
    used_by: UUID | None
    revoked_at: datetime | None


class ReceivedInviteRow(RowSchema):
    circle_id: UUID
    code: str
    circle_name: str
    inviter_name: str
    expires_at: datetime
    status: ReceivedInviteStatus


class CircleFields(ApiModel):
    name: Name
    is_household: bool


class TrackedPersonValues(ApiModel):
    scope_id: UUID
    person_id: UUID
    """A new id, or that of a tracked person in another of the user's circles."""
    name: Name
    color: MemberColor


class CircleMemberFields(ApiModel):
    name: Name
    color: MemberColor
    guardian_id: UUID


class ReceivedInviteFields(ApiModel):
    status: ReceivedInviteStatus


class CreateCircleRequest(ApiModel):
    id: UUID
    member_id: UUID
    """The id of the owner's member row, which the phone shows before the server replies."""
    name: Name
    is_household: bool


class TransferOwnershipRequest(ApiModel):
    owner_id: UUID


class CreateInviteRequest(ApiModel):
    circle_id: UUID
    email: EmailAddress | None = None


class InviteCodeRequest(ApiModel):
    code: Annotated[str, Field(min_length=1, max_length=500), SingleLine]
    """The code as typed, or any text that contains the invite's link."""


class InvitePreview(ApiModel):
    circle_name: str
    inviter_name: str
    is_household: bool
    member_count: int


class RedeemInviteReply(ApiModel):
    circle_id: UUID
    circle_name: str
