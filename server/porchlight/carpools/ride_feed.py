"""A user's drives as a private ICS feed."""

from datetime import UTC, timedelta
from functools import cache, partial

from icalendar import Calendar, Event, vDuration
from sqlmodel import Session, col, select

from porchlight.carpools.departures import TIMED_OFFSETS
from porchlight.carpools.formatting import join_names
from porchlight.carpools.models import Leg, LegDirection, Ride, RideFeed
from porchlight.carpools.queries import list_rides
from porchlight.carpools.roster import Roster
from porchlight.carpools.schemas import RideFeedReply
from porchlight.carpools.tokens import build_feed_url, derive_token_hash
from porchlight.carpools.wording import describe_occasion
from porchlight.core.context import Context
from porchlight.core.crypto import hash_secret
from porchlight.core.errors import NotFoundError
from porchlight.sync.transaction import Transaction

UID_SUFFIX = "@rides.porchlight"
"""By this suffix the app recognizes its own drives when it subscribes to the feed."""

WORD_JOINER = "\u2060"
HISTORY_DURATION = timedelta(days=14)
REFRESH_INTERVAL = timedelta(hours=1)
DEFAULT_DRIVE_DURATION = -TIMED_OFFSETS[LegDirection.TO]


def create_ride_feed(transaction: Transaction) -> RideFeedReply:
    """Returns the URL of the user's feed, creating the feed if they have none."""
    settings = transaction.context.settings
    feed = _find_own_feed(transaction) or RideFeed(
        scope_id=transaction.user_id, token_hash="", created_at=transaction.now
    )
    feed.token_hash = derive_token_hash(settings, feed.id)
    transaction.session.add(feed)
    return RideFeedReply(url=build_feed_url(settings, feed.id))


def revoke_ride_feed(transaction: Transaction) -> None:
    if feed := _find_own_feed(transaction):
        transaction.session.delete(feed)


def render_ride_feed(context: Context, token: str) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Porchlight//My rides//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", "My rides")
    calendar.add("refresh-interval", vDuration(REFRESH_INTERVAL), {"VALUE": "DURATION"})
    with Session(context.engine) as session:
        is_match = RideFeed.token_hash == hash_secret(context.settings, token)
        feed = session.exec(select(RideFeed).where(is_match)).first()
        if feed is None:
            raise NotFoundError(
                "feed_not_found",
                detail="No ride feed has this token",
                message="This link no longer works.",
            )
        get_roster = cache(partial(Roster, session))
        is_recent = col(Leg.depart_at) > context.clock.get_now() - HISTORY_DURATION
        for ride in list_rides(session, col(Leg.driver_id) == feed.scope_id, is_recent):
            calendar.add_component(_build_event(ride, get_roster(ride.leg.scope_id)))
    content: bytes = calendar.to_ical()
    return content


def _find_own_feed(transaction: Transaction) -> RideFeed | None:
    statement = select(RideFeed).where(RideFeed.scope_id == transaction.user_id)
    return transaction.session.exec(statement).first()


def _build_event(ride: Ride, roster: Roster) -> Event:
    carpool, leg = ride.carpool, ride.leg
    is_outbound = leg.direction is LegDirection.TO
    ends_at_event = is_outbound and not carpool.all_day and carpool.start_at > leg.depart_at
    end_at = carpool.start_at if ends_at_event else leg.depart_at + DEFAULT_DRIVE_DURATION
    prefix = "Drive to" if is_outbound else "Drive home from"
    details = [f"Riding: {join_names(roster.list_first_names(leg.rider_ids))}"]
    if leg.pickup_text:
        details.append(f"Pickup: {leg.pickup_text}")

    event = Event()
    event.add("uid", f"{leg.id}{UID_SUFFIX}")
    event.add("dtstamp", leg.changed_at.astimezone(UTC))
    event.add("dtstart", leg.depart_at.astimezone(UTC))
    event.add("dtend", end_at.astimezone(UTC))
    event.add("summary", _escape_backslash_n(f"{prefix} {describe_occasion(carpool, roster)}"))
    event.add("description", _escape_backslash_n("\n".join(details)))
    if carpool.location:
        event.add("location", _escape_backslash_n(carpool.location))
    return event


def _escape_backslash_n(text: str) -> str:
    """icalendar writes a backslash before N as a line break, so an invisible joiner splits them."""
    return text.replace("\\N", f"\\{WORD_JOINER}N")
