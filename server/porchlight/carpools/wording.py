"""The text of ride notifications. It stays true on a phone that has not synced since."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from porchlight.accounts.models import Tone
from porchlight.carpools.formatting import join_names
from porchlight.carpools.leg_state import NoticeKind
from porchlight.carpools.models import Carpool, CarpoolKind, LegDirection, LegResponse, Ride
from porchlight.carpools.roster import Recipient, Roster
from porchlight.nudges.models import NudgeActions
from porchlight.nudges.planner import Wording


@dataclass(frozen=True)
class NoticeText:
    """Format strings. Users' text is only ever substituted into them."""

    headline: str
    gentle: str
    plural: str
    """For a notice that covers several rides."""
    firm: str | None = None


_OPEN_RIDES = "{count} rides may still need a driver, starting {when}."

NOTICE_TEXTS = {
    NoticeKind.REQUESTED: NoticeText(
        "Can you drive?",
        "Could you drive {riders} {when}?",
        "{organizer} is looking for drivers for {count} rides, starting {when}.",
        firm="Please answer: can you drive {riders} {when}?",
    ),
    NoticeKind.ASSIGNED: NoticeText(
        "Does this work for you?",
        "{organizer} shared out the season. Could you drive {riders} {when}?",
        "{organizer} shared out the season. Could you take {count} rides, starting {when}?",
    ),
    NoticeKind.ASSIGNMENT_DECLINED: NoticeText(
        "Can you drive?",
        "The ride {when} is up for grabs. Could you take it?",
        _OPEN_RIDES,
        firm="The ride {when} is open. Please answer.",
    ),
    NoticeKind.NUDGED: NoticeText(
        "Can you drive?",
        "{organizer} is wondering: could you drive {riders} {when}?",
        _OPEN_RIDES,
        firm="{organizer} needs an answer: can you drive {riders} {when}?",
    ),
    NoticeKind.CLAIMED: NoticeText(
        "There’s a driver",
        "{driver} said yes to driving {riders} {when}.",
        "{driver} said yes to {count} rides, starting {when}.",
    ),
    NoticeKind.CLAIM_REFUSED: NoticeText(
        "Some rides changed",
        "The ride {when} was taken or changed first, so it isn’t yours.",
        "{count} rides were taken or changed first, so they aren’t yours.",
    ),
    NoticeKind.CONFIRMED: NoticeText(
        "Ride confirmed",
        "Confirmed. Last we heard, {driver_is} driving {riders} {when}.",
        "{count} rides are confirmed, starting {when}.",
    ),
    NoticeKind.RELEASED: NoticeText(
        "Driver needed again",
        "Plans changed: the ride {when} may need a new driver.",
        "Plans changed: {count} rides may need a new driver, starting {when}.",
        firm="Check the ride {when}: it may need a new driver.",
    ),
    NoticeKind.UNCLAIMED: NoticeText(
        "Still looking for a driver",
        "The ride {when} may still need a driver.",
        _OPEN_RIDES,
        firm="Check the ride {when}: it may need a driver.",
    ),
    NoticeKind.ESCALATED: NoticeText(
        "A ride is coming up",
        "The ride {when} is close, and may still need a driver.",
        _OPEN_RIDES,
        firm="Check the ride {when} now: it may have no driver.",
    ),
    NoticeKind.ALL_DECLINED: NoticeText(
        "Time for another plan",
        "The usual drivers can’t make it {when}. Is there someone else to ask?",
        "The usual drivers can’t make {count} rides, starting {when}.",
        firm="The usual drivers can’t make it {when}. It needs another plan.",
    ),
    NoticeKind.MOVED: NoticeText(
        "New time",
        "The ride now leaves {when}.{driver_status}",
        "{count} rides have new times. The first leaves {when}.",
    ),
    NoticeKind.REOPENED: NoticeText(
        "Can you still drive?",
        "The ride now leaves {when}. Does that still work for you?",
        "{count} of your drives have new times, starting {when}. Do they still work for you?",
        firm="The ride now leaves {when}. Please say if you can still drive.",
    ),
    NoticeKind.RIDERS_CHANGED: NoticeText(
        "Who’s riding changed",
        "Now riding {when}: {riders}.",
        "Who’s riding changed for {count} rides, starting {when}.",
    ),
    NoticeKind.CANCELLED: NoticeText(
        "Cancelled",
        "The ride {when} was cancelled.",
        "{count} rides were cancelled, starting {when}.",
    ),
    NoticeKind.RESTORED: NoticeText(
        "Back on",
        "The ride {when} is back on, and may need a driver.",
        "{count} rides are back on, starting {when}. They may need a driver.",
    ),
    NoticeKind.REMINDER: NoticeText(
        "Leaving soon",
        "Last we heard, you’re driving {riders} {when}.{pickup}",
        "{count} of your drives leave soon, starting {when}.",
        firm="Get ready. Last we heard, you’re driving {riders} {when}.{pickup}",
    ),
}


def describe_occasion(carpool: Carpool, roster: Roster) -> str:
    """Outside the app, a shuttle is named by its patient: its title is health information."""
    if carpool.kind is CarpoolKind.CARPOOL:
        return carpool.title
    names = join_names(roster.list_first_names(carpool.rider_ids))
    return f"{names}’s appointment" if names else "the appointment"


def describe_direction(ride: Ride) -> str:
    if ride.carpool.kind is CarpoolKind.SHUTTLE:
        return "Shuttle"
    return "There" if ride.leg.direction is LegDirection.TO else "Home"


def describe_ride(ride: Ride, roster: Roster) -> str:
    prefix = "Ride to" if ride.leg.direction is LegDirection.TO else "Ride home from"
    return f"{prefix} {describe_occasion(ride.carpool, roster)}"


def compose_sentence(
    kind: NoticeKind,
    rides: Sequence[Ride],
    roster: Roster,
    recipient: Recipient,
    read_at: datetime | None = None,
) -> str:
    text, leg = NOTICE_TEXTS[kind], rides[0].leg
    singular = text.firm if text.firm and recipient.tone is Tone.FIRM else text.gentle
    driver = roster.get_first_name(leg.driver_id)
    rider_names = [
        "you" if rider_id == recipient.person_id else roster.get_first_name(rider_id)
        for rider_id in leg.rider_ids
    ]
    return (singular if len(rides) == 1 else text.plural).format(
        count=len(rides),
        when=recipient.formatter.format_instant(leg.depart_at, read_at),
        riders=join_names(rider_names),
        organizer=roster.get_first_name(rides[0].carpool.organizer_id),
        driver=driver,
        driver_is="you’re" if leg.driver_id == recipient.person_id else f"{driver} is",
        driver_status=" It may need a driver." if leg.is_driver_needed() else "",
        pickup=f" Pickup: {leg.pickup_text}" if leg.pickup_text else "",
    )


def compose_nudge_wording(
    kind: NoticeKind, rides: Sequence[Ride], roster: Roster, recipient: Recipient, fire_at: datetime
) -> Wording:
    body = compose_sentence(kind, rides, roster, recipient, fire_at)
    if len(rides) > 1:
        return Wording(describe_occasion(rides[0].carpool, roster), body, NudgeActions.NONE)
    leg = rides[0].leg
    can_drive = (
        leg.is_driver_needed()
        and recipient.person_id not in leg.rider_ids
        and leg.get_response(recipient.person_id) is LegResponse.UNANSWERED
    )
    actions = NudgeActions.DRIVE if can_drive else NudgeActions.NONE
    return Wording(describe_ride(rides[0], roster), body, actions)
