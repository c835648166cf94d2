"""The bodies of the sign-in endpoints, and the synced profile."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.accounts.models import Plan, Tone
from porchlight.core.schemas import ApiModel, ClockTime, EmailAddress, Name, TimeZoneName
from porchlight.sync.entity import RowSchema


class SignInEmailRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    secret: str = Field(max_length=200, description="The 6-digit code, or the link's token.")


class SessionReply(ApiModel):
    token: str
    user_id: UUID


class ProfileFields(ApiModel):
    display_name: Name
    time_zone: TimeZoneName
    locale: Annotated[str, Field(pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,8}$")]
    uses_24_hour_clock: bool
    is_onboarded: bool
    tone: Tone
    quiet_start: ClockTime
    quiet_end: ClockTime
    ride_emails_enabled: bool


class UserRow(RowSchema, ProfileFields):
    email: str
    display_name: str
    plan: Plan
    plan_renews_at: datetime | None
    entitled_until: datetime | None
    seat_circle_id: UUID | None
    ai_assists_used: int
    ai_period_start: date | None
