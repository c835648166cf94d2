"""Builds a circle that holds a row of every synced entity."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto

from tests.billing.support import build_receipt, purchase_plan
from tests.calendars.support import build_occurrence, create_source, upload_events
from tests.carpools.support import Guest
from tests.checklists.support import TOMORROW, create_checklist, create_item
from tests.circles.support import create_invite, get_member
from tests.support.account import Account, generate_id

DEPART_AT = TOMORROW - timedelta(minutes=20)
EVENT_VALUES = build_occurrence("Recital", day_offset=1)
REFILL_VALUES = {"name": "Inhaler", "supplyDays": 30, "leadDays": 5, "lastFilledAt": "2027-03-01"}
SHUTTLE_VALUES = {
    "title": "Dentist",
    "appointmentAt": TOMORROW,
    "pickupAt": DEPART_AT,
    "pickupText": "Porch",
}
LEG_VALUES = {"direction": "to", "departAt": DEPART_AT, "pickupText": "Gate"}


class Id(Enum):
    """Names an id or a secret of a household. The owner created its row, unless it says so."""

    OWNER = auto()
    PARTNER = auto()
    RELATIVE = auto()
    CHILD = auto()
    GUEST = auto()
    CIRCLE = auto()
    CHILD_MEMBER = auto()
    RELATIVE_MEMBER = auto()
    INVITE = auto()
    INVITE_CODE = auto()
    RECEIVED_INVITE = auto()
    RECEIVED_CODE = auto()
    SUBSCRIPTION = auto()
    RECEIPT = auto()
    FEED_SOURCE = auto()
    FEED_URL = auto()
    MANUAL_SOURCE = auto()
    PARTNER_SOURCE = auto()
    PRIVATE_SOURCE = auto()
    HIDDEN_SOURCE = auto()
    DISMISSAL = auto()
    EVENT = auto()
    PRIVATE_EVENT = auto()
    TASK = auto()
    PRIVATE_TASK = auto()
    NUDGE = auto()
    CHECKLIST = auto()
    PRIVATE_CHECKLIST = auto()
    ITEM = auto()
    CARPOOL = auto()
    SERIES = auto()
    LEG = auto()
    GUEST_LINK = auto()
    GUEST_TOKEN = auto()
    GUEST_EMAIL = auto()
    RIDE_FEED = auto()
    RIDE_FEED_TOKEN = auto()
    REFILL = auto()
    PRIVATE_REFILL = auto()
    SHUTTLE = auto()


@dataclass(frozen=True)
class Household:
    """Both accounts are entitled, so no refusal is due to a missing plan."""

    owner: Account
    partner: Account
    ids: dict[Id, str]


def create_household(server, name, inviter, inviter_circle_id):
    """`inviter` sends the owner an invite to `inviter_circle_id`."""
    owner = server.create_account(name)
    partner = server.create_account(f"{name}Partner")
    relative = server.create_account(f"{name}Relative")
    purchase_plan(owner)
    circle_id = owner.create_circle(f"{name} family", [partner, relative], is_household=True)
    child_id = owner.add_tracked_person(circle_id, f"{name}Child")
    invite = create_invite(owner, circle_id)
    ids = {
        Id.OWNER: owner.id,
        Id.PARTNER: partner.id,
        Id.RELATIVE: relative.id,
        Id.CHILD: child_id,
        Id.GUEST: owner.add_tracked_person(circle_id, f"{name}Guest"),
        Id.CIRCLE: circle_id,
        Id.CHILD_MEMBER: get_member(owner, circle_id, child_id)["id"],
        Id.RELATIVE_MEMBER: get_member(owner, circle_id, relative.id)["id"],
        Id.INVITE: invite["id"],
        Id.INVITE_CODE: invite["code"],
        Id.RECEIVED_CODE: create_invite(inviter, inviter_circle_id, owner.email)["code"],
        Id.RECEIPT: build_receipt(owner, days=60),
    }
    ids |= _create_calendars(owner, partner, ids)
    ids |= _create_tasks_and_checklists(owner, ids)
    ids |= _create_rides(owner, ids)
    ids |= _create_care_records(owner, ids)
    server.advance_clock(seconds=2)
    rows = owner.pull_changes()["rows"]
    ids |= {
        Id.RECEIVED_INVITE: rows["receivedInvite"][0]["id"],
        Id.SUBSCRIPTION: rows["subscription"][0]["id"],
        Id.RIDE_FEED: rows["rideFeed"][0]["id"],
        Id.NUDGE: next(row["id"] for row in rows["nudge"] if row["targetId"] == ids[Id.TASK]),
    }
    return Household(owner, partner, ids)


def _create_calendars(owner, partner, ids):
    circle_id = ids[Id.CIRCLE]
    feed_url = f"https://school.example.org/{generate_id()}.ics"
    feed_source_id = create_source(owner, scopeId=circle_id, connection={"url": feed_url})
    upload_events(owner, feed_source_id, [build_occurrence()])
    manual_source_id = create_source(owner, "manual", scopeId=circle_id)
    private_source_id = create_source(owner, "manual")
    return {
        Id.FEED_URL: feed_url,
        Id.FEED_SOURCE: feed_source_id,
        Id.MANUAL_SOURCE: manual_source_id,
        Id.PRIVATE_SOURCE: private_source_id,
        Id.PARTNER_SOURCE: create_source(partner, "manual", scopeId=circle_id),
        Id.EVENT: owner.create_row("event", sourceId=manual_source_id, **EVENT_VALUES),
        Id.PRIVATE_EVENT: owner.create_row("event", sourceId=private_source_id, **EVENT_VALUES),
        Id.HIDDEN_SOURCE: owner.create_row("hiddenSource", sourceId=feed_source_id),
        Id.DISMISSAL: owner.create_row("overlapDismissal", key="a/b", expiresAt=TOMORROW),
    }


def _create_tasks_and_checklists(owner, ids):
    checklist_id = create_checklist(owner, ids[Id.CIRCLE])
    return {
        Id.TASK: owner.create_row("task", scopeId=ids[Id.CIRCLE], title="Bins", dueAt=TOMORROW),
        Id.PRIVATE_TASK: owner.create_row("task", scopeId=owner.id, title="Gift"),
        Id.CHECKLIST: checklist_id,
        Id.PRIVATE_CHECKLIST: create_checklist(owner),
        Id.ITEM: create_item(owner, checklist_id),
    }


def _create_rides(owner, ids):
    series_id, leg_id = generate_id(), generate_id()
    carpool_id = owner.create_row(
        "carpool",
        scopeId=ids[Id.CIRCLE],
        eventId=ids[Id.EVENT],
        seriesId=series_id,
        riderIds=[ids[Id.CHILD]],
        candidateIds=[ids[Id.PARTNER], ids[Id.GUEST]],
        legs=[{"id": leg_id, **LEG_VALUES}],
    )
    guest = Guest(owner, carpool_id, ids[Id.GUEST])
    guest.email = f"guest-of-{owner.email}"
    guest.subscribe_to_emails()
    feed_url = owner.send_request("POST", "/ride-feed").json()["url"]
    return {
        Id.CARPOOL: carpool_id,
        Id.SERIES: series_id,
        Id.LEG: leg_id,
        Id.GUEST_LINK: guest.link_id,
        Id.GUEST_TOKEN: guest.token,
        Id.GUEST_EMAIL: guest.email,
        Id.RIDE_FEED_TOKEN: feed_url.rpartition("/")[2].removesuffix(".ics"),
    }


def _create_care_records(owner, ids):
    refill_values = {"personId": ids[Id.CHILD], **REFILL_VALUES}
    return {
        Id.REFILL: owner.create_row("medicationRefill", scopeId=ids[Id.CIRCLE], **refill_values),
        Id.PRIVATE_REFILL: owner.create_row("medicationRefill", scopeId=owner.id, **refill_values),
        Id.SHUTTLE: owner.create_row(
            "careShuttle",
            scopeId=ids[Id.CIRCLE],
            legId=generate_id(),
            patientId=ids[Id.CHILD],
            candidateIds=[ids[Id.PARTNER]],
            **SHUTTLE_VALUES,
        ),
    }
