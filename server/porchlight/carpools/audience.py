"""Who receives each kind of notice, and when it is valid."""

from uuid import UUID

from porchlight.carpools.leg_state import LegState, LegStatus, NoticeKind
from porchlight.carpools.models import Leg

DRIVER_NEEDED_KINDS = (
    NoticeKind.REOPENED,
    NoticeKind.RESTORED,
    NoticeKind.ALL_DECLINED,
    NoticeKind.ESCALATED,
    NoticeKind.RELEASED,
    NoticeKind.ASSIGNED,
    NoticeKind.ASSIGNMENT_DECLINED,
    NoticeKind.NUDGED,
    NoticeKind.REQUESTED,
    NoticeKind.UNCLAIMED,
)
"""In descending priority. One operation sends a person at most one of these per leg."""


def get_audience_ids(
    kind: NoticeKind, before: LegState, after: LegState, organizer_id: UUID, guardian_ids: set[UUID]
) -> set[UUID]:
    """Returns the recipients of a notice that the transition from `before` to `after` yielded."""
    available_ids = set(after.candidate_ids - after.declined_ids)
    former_driver_ids = _collect_ids(before.driver_id, before.requested_driver_id)
    match kind:
        case NoticeKind.REQUESTED:
            return available_ids - before.candidate_ids
        case NoticeKind.ASSIGNED | NoticeKind.REOPENED:
            return _collect_ids(after.requested_driver_id)
        case NoticeKind.ASSIGNMENT_DECLINED:
            return available_ids | {organizer_id}
        case NoticeKind.UNCLAIMED:
            return available_ids
        case NoticeKind.ESCALATED | NoticeKind.ALL_DECLINED:
            return {organizer_id}
        case NoticeKind.CLAIMED | NoticeKind.MOVED:
            return guardian_ids | former_driver_ids | {organizer_id}
        case NoticeKind.CONFIRMED:
            return guardian_ids | _collect_ids(after.driver_id)
        case NoticeKind.REMINDER:
            return _collect_ids(after.driver_id)
        case NoticeKind.RELEASED | NoticeKind.CANCELLED | NoticeKind.RESTORED:
            return guardian_ids | former_driver_ids | after.candidate_ids | {organizer_id}
        case _:
            raise ValueError(f"No transition yields a notice of kind {kind}")


def is_notice_valid(kind: NoticeKind, leg: Leg) -> bool:
    if kind is NoticeKind.CLAIM_REFUSED:
        return True
    if leg.status is LegStatus.CANCELLED or kind is NoticeKind.CANCELLED:
        return leg.status is LegStatus.CANCELLED and kind is NoticeKind.CANCELLED
    if kind in (NoticeKind.CLAIMED, NoticeKind.CONFIRMED):
        return leg.driver_id is not None
    return leg.is_driver_needed() or kind not in DRIVER_NEEDED_KINDS


def _collect_ids(*person_ids: UUID | None) -> set[UUID]:
    return {person_id for person_id in person_ids if person_id is not None}
