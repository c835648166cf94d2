"""Circles and their members."""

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
