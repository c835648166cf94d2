"""Circles, their members and their invites."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from porchlight.core.database import define_enum_field
from porchlight.sync.models import SyncedRow, define_sync_index


class MemberKind(StrEnum):
    ACCOUNT = "account"
    TRACKED = "tracked"


class MemberRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class MemberColor(StrEnum):
    GREEN = "green"
    BLUE = "blue"
    PINK = "pink"
    YELLOW = "yellow"
    PURPLE = "purple"
    ORANGE = "orange"


class ReceivedInviteStatus(StrEnum):
    WAITING = "waiting"
    POSTPONED = "postponed"
    DECLINED = "declined"


class Circle(SyncedRow, table=True):
    """A group that shares records. Its id is also the id of its scope."""

    __tablename__ = "circle"
    __table_args__ = (define_sync_index(),)

    name: str
    owner_id: UUID = Field(index=True)
    is_household: bool
    created_at: datetime


class CircleMember(SyncedRow, table=True):
    """A person in the circle `scope_id`."""

    __tablename__ = "circle_member"
    __table_args__ = (define_sync_index(), UniqueConstraint("scope_id", "person_id"))

    person_id: UUID = Field(index=True)
    """The user's id for an account holder, and a generated id for a tracked person."""
    user_id: UUID | None = Field(default=None, index=True)
    guardian_id: UUID | None = None
    """The user who receives a tracked person's nudges."""
    name: str
    kind: MemberKind = define_enum_field(MemberKind)
    role: MemberRole = define_enum_field(MemberRole, default=MemberRole.MEMBER)
    color: MemberColor = define_enum_field(MemberColor)
    created_at: datetime


class Invite(SyncedRow, table=True):
    """A single-use code for the circle `scope_id`. Only its creator, `recipient_id`, reads it."""

    __tablename__ = "invite"
    __table_args__ = (define_sync_index(),)

    code: str = Field(unique=True)
    creator_id: UUID = Field(index=True)
    email: str | None = Field(default=None, index=True)
    created_at: datetime
    expires_at: datetime = Field(index=True)
    used_by: UUID | None = Field(default=None, index=True)
    revoked_at: datetime | None = None

    def is_open(self, now: datetime) -> bool:
        return self.used_by is None and self.revoked_at is None and self.expires_at > now


class ReceivedInvite(SyncedRow, table=True):
    """The addressee's copy of an `Invite`, in their private scope.

    Delivering or answering it leaves the `Invite` unchanged, so its creator cannot tell whether
    the address has an account.
    """

    __tablename__ = "received_invite"
    __table_args__ = (define_sync_index(),)

    invite_id: UUID = Field(unique=True)
    circle_id: UUID = Field(index=True)
    code: str
    circle_name: str
    inviter_name: str
    expires_at: datetime
    status: ReceivedInviteStatus = define_enum_field(
        ReceivedInviteStatus, default=ReceivedInviteStatus.WAITING
    )
