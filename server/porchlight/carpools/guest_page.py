"""What a guest driver's page shows: the occasion, first names, times and pickup text."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from babel.dates import get_timezone_name
from sqlmodel import Session, col

from porchlight.carpools.formatting import TimeFormatter, join_names
from porchlight.carpools.leg_state import LegStatus
from porchlight.carpools.models import GuestLink, Leg, LegResponse, Ride
from porchlight.carpools.queries import build_link_condition, list_rides
from porchlight.carpools.roster import Roster
from porchlight.carpools.transitions import COMPLETION_DELAY
from porchlight.carpools.wording import describe_direction, describe_occasion


@dataclass(frozen=True)
class LegView:
    id: UUID
    form_value: str
    """The id and the departure shown, which a claim is checked against."""
    direction: str
    time: str
    riders: str
    pickup_text: str
    driver: str | None
    is_cancelled: bool
    has_departed: bool
    is_own: bool
    is_declined: bool
    is_requested: bool


@dataclass(frozen=True)
class GuestPage:
    guest: str
    organizer: str
    occasion: str
    zone_name: str
    has_email: bool
    legs_by_date: list[tuple[str, list[LegView]]]
    requested_legs: list[LegView]


def list_guest_rides(session: Session, link: GuestLink, now: datetime) -> list[Ride]:
    """Returns the upcoming rides for which the guest is a candidate."""
    is_upcoming = col(Leg.depart_at) > now - COMPLETION_DELAY
    return [
        ride
        for ride in list_rides(session, build_link_condition(link), is_upcoming)
        if link.person_id in ride.leg.candidate_ids
        and ride.leg.direction in ride.carpool.direction.list_leg_directions()
    ]


def build_guest_page(session: Session, link: GuestLink, now: datetime) -> GuestPage | None:
    """Returns None when the guest has no upcoming rides."""
    rides = list_guest_rides(session, link, now)
    if not rides:
        return None
    roster, carpool = Roster(session, link.scope_id), rides[0].carpool
    formatter = roster.create_guest_formatter(carpool)
    views = [_build_leg_view(ride, link.person_id, roster, formatter, now) for ride in rides]
    legs_by_date: list[tuple[str, list[LegView]]] = []
    for ride, view in zip(rides, views, strict=True):
        date = formatter.format_date(ride.leg.depart_at)
        if not legs_by_date or legs_by_date[-1][0] != date:
            legs_by_date.append((date, []))
        legs_by_date[-1][1].append(view)
    return GuestPage(
        guest=roster.get_first_name(link.person_id),
        organizer=roster.get_first_name(carpool.organizer_id),
        occasion=describe_occasion(carpool, roster),
        zone_name=get_timezone_name(formatter.zone, locale="en"),
        has_email=link.has_email,
        legs_by_date=legs_by_date,
        requested_legs=[view for view in views if view.is_requested],
    )


def _build_leg_view(
    ride: Ride, guest_id: UUID, roster: Roster, formatter: TimeFormatter, now: datetime
) -> LegView:
    leg = ride.leg
    return LegView(
        id=leg.id,
        form_value=f"{leg.id} {leg.depart_at.isoformat()}",
        direction=describe_direction(ride),
        time=formatter.format_time(leg.depart_at),
        riders=join_names(roster.list_first_names(leg.rider_ids)),
        pickup_text=leg.pickup_text,
        driver=roster.get_first_name(leg.driver_id) if leg.driver_id else None,
        is_cancelled=leg.status is LegStatus.CANCELLED,
        has_departed=leg.depart_at <= now,
        is_own=leg.driver_id == guest_id,
        is_declined=leg.get_response(guest_id) is LegResponse.DECLINED,
        is_requested=leg.requested_driver_id == guest_id and leg.depart_at > now,
    )
