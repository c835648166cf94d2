"""The people of one circle, and how each of them is reached."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import time
from uuid import UUID

from sqlmodel import Session, col, select

from porchlight.accounts.models import Tone, User
from porchlight.carpools.formatting import TimeFormatter
from porchlight.carpools.models import Carpool, GuestLink
from porchlight.carpools.queries import list_guest_links
from porchlight.circles.models import CircleMember
from porchlight.nudges.schedule import QuietHours

GUEST_QUIET_START = time(21)
GUEST_QUIET_END = time(7)


@dataclass(frozen=True)
class Recipient:
    """An account holder, who has `user`, or a guest, who has `guest_link`."""

    person_id: UUID
    email: str | None
    """None when the recipient takes no ride emails."""
    tone: Tone
    formatter: TimeFormatter
    quiet_hours: QuietHours
    user: User | None = None
    guest_link: GuestLink | None = None


class Roster:
    def __init__(self, session: Session, circle_id: UUID, excluded_id: UUID | None = None) -> None:
        """`excluded_id` is a member who is being removed, and is never a recipient."""
        self._session = session
        self._excluded_id = excluded_id
        statement = (
            select(CircleMember, User)
            .outerjoin(User, col(CircleMember.user_id) == User.id)
            .where(CircleMember.scope_id == circle_id)
        )
        rows = session.exec(statement).all()
        self._members = {member.person_id: member for member, _ in rows}
        self._users = {user.id: user for _, user in rows if user is not None}

    def get_first_name(self, person_id: UUID | None) -> str:
        member = self._members.get(person_id) if person_id else None
        return member.name.split()[0] if member and member.name else "Someone"

    def list_first_names(self, person_ids: Iterable[UUID]) -> list[str]:
        return [self.get_first_name(person_id) for person_id in person_ids]

    def get_guardian_ids(self, rider_ids: Iterable[UUID]) -> set[UUID]:
        """Returns the users who are notified for `rider_ids`: guardians, or the riders."""
        members = [self._members[rider_id] for rider_id in rider_ids if rider_id in self._members]
        return {user_id for each in members if (user_id := each.user_id or each.guardian_id)}

    def create_guest_formatter(self, carpool: Carpool) -> TimeFormatter:
        return TimeFormatter.from_user(self._users[carpool.organizer_id], carpool.time_zone)

    def find_account_recipient(self, person_id: UUID) -> Recipient | None:
        user = self._users.get(person_id)
        if user is None or person_id == self._excluded_id:
            return None
        email = user.email if user.ride_emails_enabled else None
        formatter = TimeFormatter.from_user(user)
        return Recipient(user.id, email, user.tone, formatter, QuietHours.from_user(user), user)

    def find_recipient(self, person_id: UUID, carpool: Carpool) -> Recipient | None:
        """Returns None for a former member, and for a guest who left no email address."""
        if person_id in self._users:
            return self.find_account_recipient(person_id)
        links = list_guest_links(
            self._session,
            col(GuestLink.scope_id) == carpool.scope_id,
            col(GuestLink.group_id) == carpool.get_group_id(),
            col(GuestLink.person_id) == person_id,
            col(GuestLink.email).is_not(None),
        )
        if not links:
            return None
        formatter = self.create_guest_formatter(carpool)
        quiet_hours = QuietHours(GUEST_QUIET_START, GUEST_QUIET_END, formatter.zone)
        link = links[0]
        return Recipient(person_id, link.email, Tone.GENTLE, formatter, quiet_hours, None, link)
