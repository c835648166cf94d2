"""The states, inputs and outputs of a leg's state machine."""

from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum, StrEnum
from uuid import UUID


class LegStatus(StrEnum):
    OPEN = "open"
    CLAIMED = "claimed"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    DONE = "done"
    CANCELLED = "cancelled"


class AlertLevel(IntEnum):
    """The last deadline that was announced for a leg without a driver."""

    NONE = 0
    UNCLAIMED = 1
    ESCALATED = 2


class NoticeKind(StrEnum):
    REQUESTED = "requested"
    ASSIGNED = "assigned"
    ASSIGNMENT_DECLINED = "assignment_declined"
    NUDGED = "nudged"
    CLAIMED = "claimed"
    CLAIM_REFUSED = "claim_refused"
    CONFIRMED = "confirmed"
    RELEASED = "released"
    UNCLAIMED = "unclaimed"
    ESCALATED = "escalated"
    ALL_DECLINED = "all_declined"
    MOVED = "moved"
    REOPENED = "reopened"
    RIDERS_CHANGED = "riders_changed"
    CANCELLED = "cancelled"
    RESTORED = "restored"
    REMINDER = "reminder"


class Refusal(StrEnum):
    TAKEN = "leg_taken"
    DEPARTURE_CHANGED = "departure_changed"
    CANCELLED = "leg_cancelled"
    DEPARTED = "leg_departed"


@dataclass(frozen=True)
class LegState:
    status: LegStatus
    depart_at: datetime
    agreed_depart_at: datetime
    """The departure that the answers refer to. Successive small moves add up against it."""
    candidate_ids: frozenset[UUID] = frozenset()
    declined_ids: frozenset[UUID] = frozenset()
    driver_id: UUID | None = None
    requested_driver_id: UUID | None = None
    alert_level: AlertLevel = AlertLevel.NONE


@dataclass(frozen=True)
class Transition:
    state: LegState
    notices: tuple[NoticeKind, ...] = ()
    refusal: Refusal | None = None
    """When set, `state` is the unchanged input."""


@dataclass(frozen=True)
class Claim:
    person_id: UUID
    seen_depart_at: datetime | None


@dataclass(frozen=True)
class Release:
    person_id: UUID


@dataclass(frozen=True)
class Decline:
    person_id: UUID


@dataclass(frozen=True)
class RetractDecline:
    person_id: UUID


@dataclass(frozen=True)
class RequestDriver:
    person_id: UUID


@dataclass(frozen=True)
class SetCandidates:
    candidate_ids: frozenset[UUID]


@dataclass(frozen=True)
class RemovePerson:
    person_id: UUID


@dataclass(frozen=True)
class Move:
    depart_at: datetime


@dataclass(frozen=True)
class SetCancelled:
    is_cancelled: bool


@dataclass(frozen=True)
class Tick:
    """Only time has passed."""


AnswerInput = Claim | Release | Decline | RetractDecline | RequestDriver
LegInput = AnswerInput | SetCandidates | RemovePerson | Move | SetCancelled | Tick
