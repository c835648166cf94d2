"""Users, their sessions, their provider identities and their pending sign-ins."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from porchlight.core.database import define_enum_field, define_reference_field
from porchlight.sync.models import SyncedRow, define_sync_index


class Plan(StrEnum):
    SOLO = "solo"
    HOUSEHOLD = "household"
    FOUNDERS = "founders"


class Tone(StrEnum):
    GENTLE = "gentle"
    FIRM = "firm"


class ProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(SyncedRow, table=True):
    """An account. Its id is also the id of its private scope, and its person id."""

    __tablename__ = "user_account"
    __table_args__ = (define_sync_index(),)

    email: str = Field(unique=True)
    display_name: str = ""
    time_zone: str = "UTC"
    locale: str = "en-US"
    uses_24_hour_clock: bool = False
    is_onboarded: bool = False
    tone: Tone = define_enum_field(Tone, default=Tone.GENTLE)
    quiet_start: str = "21:00"
    quiet_end: str = "07:00"
    ride_emails_enabled: bool = True
    plan: Plan = define_enum_field(Plan, default=Plan.SOLO)
    plan_renews_at: datetime | None = None
    entitled_until: datetime | None = None
    """The end of paid access, through the user's own plan or a household seat."""
    seat_circle_id: UUID | None = None
    """Of the households that others own, the one whose owner's plan runs longest."""
    ai_assists_used: int = 0
    ai_period_start: date | None = None
    created_at: datetime

    def is_entitled(self, now: datetime) -> bool:
        return self.entitled_until is not None and self.entitled_until > now


class UserSession(SQLModel, table=True):
    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = define_reference_field("user_account.id", ondelete="CASCADE")
    expires_at: datetime = Field(index=True)


class SignInChallenge(SQLModel, table=True):
    """The link token and the code of one sign-in email, with which it shares its id."""

    __tablename__ = "sign_in_challenge"

    id: UUID = Field(primary_key=True)
    email: str = Field(index=True)
    token_hash: str
    code_hash: str
    failure_count: int = 0
    expires_at: datetime


class ProviderIdentity(SQLModel, table=True):
    """An Apple or Google account that signs in as `user_id`."""

    __tablename__ = "provider_identity"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    provider: ProviderName = define_enum_field(ProviderName)
    subject: str
    user_id: UUID = define_reference_field("user_account.id", ondelete="CASCADE")
    refresh_token_ciphertext: bytes | None = None
    """Stored only so that it can be revoked when the account is deleted."""


class PendingRevocation(SQLModel, table=True):
    """The refresh token of a deleted account, until its provider has revoked it."""

    __tablename__ = "pending_revocation"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    provider: ProviderName = define_enum_field(ProviderName)
    refresh_token_ciphertext: bytes
    expires_at: datetime
