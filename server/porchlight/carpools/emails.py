"""Composes ride emails."""

from collections.abc import Sequence

from porchlight.carpools.formatting import join_names
from porchlight.carpools.leg_state import NoticeKind
from porchlight.carpools.models import Ride
from porchlight.carpools.roster import Recipient, Roster
from porchlight.carpools.tokens import build_guest_url
from porchlight.carpools.wording import (
    NOTICE_TEXTS,
    compose_sentence,
    describe_direction,
    describe_occasion,
)
from porchlight.core.email import Email
from porchlight.core.settings import Settings
from porchlight.core.templates import Link, ListItem, compose_email

MAX_LISTED_RIDE_COUNT = 24
ACCOUNT_FOOTER = "You can turn ride emails off in Porchlight’s Settings."
GUEST_FOOTER = "The link is just for you. To stop these emails, open it and choose Stop emails."


def compose_ride_email(
    settings: Settings,
    address: str,
    kind: NoticeKind,
    rides: Sequence[Ride],
    roster: Roster,
    recipient: Recipient,
) -> Email:
    first_ride = rides[0]
    headline = NOTICE_TEXTS[kind].headline
    occasion = describe_occasion(first_ride.carpool, roster)
    date = recipient.formatter.format_date(first_ride.leg.depart_at)
    extent = date if len(rides) == 1 else f"{len(rides)} rides"
    items = [_describe_ride(ride, roster, recipient) for ride in rides[:MAX_LISTED_RIDE_COUNT]]
    if len(rides) > len(items):
        items.append(ListItem(f"And {len(rides) - len(items)} more", ""))
    return compose_email(
        to=address,
        subject=f"{headline} · {occasion}, {extent}",
        label=occasion,
        heading=headline,
        paragraphs=[compose_sentence(kind, rides, roster, recipient)],
        items=items,
        link=_build_link(settings, first_ride, recipient),
        footer=GUEST_FOOTER if recipient.guest_link else ACCOUNT_FOOTER,
    )


def _describe_ride(ride: Ride, roster: Roster, recipient: Recipient) -> ListItem:
    leg, formatter = ride.leg, recipient.formatter
    details = [
        describe_direction(ride),
        join_names(roster.list_first_names(leg.rider_ids)),
        leg.pickup_text,
    ]
    title = f"{formatter.format_date(leg.depart_at)} · {formatter.format_time(leg.depart_at)}"
    return ListItem(title, " · ".join(filter(None, details)))


def _build_link(settings: Settings, ride: Ride, recipient: Recipient) -> Link:
    if recipient.guest_link:
        return Link("See the rides", build_guest_url(settings, recipient.guest_link.id))
    return Link("Open in Porchlight", f"{settings.public_url}/rides/{ride.leg.id}")
