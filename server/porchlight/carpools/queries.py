"""Loads carpools with their legs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, or_, select

from porchlight.carpools.models import Carpool, GuestLink, Leg, Ride


def list_rides(session: Session, *conditions: ColumnElement[bool]) -> list[Ride]:
    """Returns the matching rides in order of departure."""
    statement = (
        select(Carpool, Leg)
        .where(Leg.carpool_id == Carpool.id, *conditions)
        .order_by(col(Leg.depart_at), col(Leg.id))
    )
    return [Ride(carpool, leg) for carpool, leg in session.exec(statement)]


def list_carpool_rides(session: Session, carpool: Carpool) -> list[Ride]:
    return list_rides(session, col(Carpool.id) == carpool.id)


def group_by_carpool(rides: Sequence[Ride]) -> list[list[Ride]]:
    groups: dict[UUID, list[Ride]] = {}
    for ride in rides:
        groups.setdefault(ride.carpool.id, []).append(ride)
    return list(groups.values())


def build_link_condition(link: GuestLink) -> ColumnElement[bool]:
    """Matches the carpools that `link` covers."""
    is_in_group = or_(col(Carpool.series_id) == link.group_id, col(Carpool.id) == link.group_id)
    return is_in_group & (col(Carpool.scope_id) == link.scope_id)


def list_guest_links(session: Session, *conditions: ColumnElement[bool]) -> Sequence[GuestLink]:
    return session.exec(select(GuestLink).where(*conditions)).all()
