"""Who may read each synced entity, and who may send each of its mutations.

A mutation's rows must together hold a placeholder in each of its id fields.
"""

from tests.access.household import (
    EVENT_VALUES,
    LEG_VALUES,
    REFILL_VALUES,
    SHUTTLE_VALUES,
    Id,
)
from tests.access.operations import Audience, CallerId, Mutation, NewId
from tests.checklists.support import TOMORROW

MEMBERS, OWNER, CALLER = Audience.MEMBERS, Audience.OWNER, Audience.CALLER

READERS = [
    ("user", Id.OWNER, OWNER),
    ("subscription", Id.SUBSCRIPTION, OWNER),
    ("circle", Id.CIRCLE, MEMBERS),
    ("circleMember", Id.CHILD_MEMBER, MEMBERS),
    ("invite", Id.INVITE, OWNER),
    ("receivedInvite", Id.RECEIVED_INVITE, OWNER),
    ("nudge", Id.NUDGE, OWNER),
    ("calendarSource", Id.FEED_SOURCE, MEMBERS),
    ("calendarSource", Id.PRIVATE_SOURCE, OWNER),
    ("calendarConnection", Id.FEED_SOURCE, OWNER),
    ("hiddenSource", Id.HIDDEN_SOURCE, OWNER),
    ("overlapDismissal", Id.DISMISSAL, OWNER),
    ("event", Id.EVENT, MEMBERS),
    ("event", Id.PRIVATE_EVENT, OWNER),
    ("task", Id.TASK, MEMBERS),
    ("task", Id.PRIVATE_TASK, OWNER),
    ("checklist", Id.CHECKLIST, MEMBERS),
    ("checklist", Id.PRIVATE_CHECKLIST, OWNER),
    ("checklistItem", Id.ITEM, MEMBERS),
    ("carpool", Id.CARPOOL, MEMBERS),
    ("carpoolSeries", Id.SERIES, MEMBERS),
    ("leg", Id.LEG, MEMBERS),
    ("guestLink", Id.GUEST_LINK, MEMBERS),
    ("rideFeed", Id.RIDE_FEED, OWNER),
    ("medicationRefill", Id.REFILL, MEMBERS),
    ("medicationRefill", Id.PRIVATE_REFILL, OWNER),
    ("careShuttle", Id.SHUTTLE, MEMBERS),
]

SHARED = {"scopeId": Id.CIRCLE}
PRIVATE = {"scopeId": CallerId()}
ASSIGNEE = {"assigneeId": Id.PARTNER}
EVENT_PEOPLE = {"personIds": [Id.CHILD]}
RIDE_PEOPLE = {"riderIds": [Id.CHILD], "candidateIds": [Id.RELATIVE]}
REFILL_PEOPLE = {"personId": Id.CHILD, **ASSIGNEE}
SHUTTLE_PEOPLE = {"patientId": Id.CHILD, "candidateIds": [Id.RELATIVE]}

NEW_PERSON = {**SHARED, "name": "Leo", "color": "blue"}
NEW_SOURCE = {"type": "manual", "label": "Trips", "color": "#5B8DB8", "icon": "home"}
NEW_EVENT = {**EVENT_VALUES, **EVENT_PEOPLE}
NEW_TASK = {"title": "Bins", **ASSIGNEE}
NEW_ITEM = {"text": "Towels", "position": 1, **ASSIGNEE}
NEW_CARPOOL = {
    **SHARED,
    **RIDE_PEOPLE,
    "seriesId": NewId(Id.SERIES),
    "legs": [{"id": NewId(Id.LEG), **LEG_VALUES}],
}
NEW_REFILL = {**SHARED, **REFILL_PEOPLE, **REFILL_VALUES}
NEW_SHUTTLE = {**SHARED, **SHUTTLE_PEOPLE, **SHUTTLE_VALUES, "legId": NewId(Id.LEG)}

MUTATIONS = [
    Mutation("user.update", OWNER, Id.OWNER, {"tone": "firm"}),
    # Circles
    Mutation("circle.update", OWNER, Id.CIRCLE, {"name": "Renamed"}),
    Mutation(
        "circleMember.create",
        MEMBERS,
        NewId(Id.CHILD_MEMBER),
        {**NEW_PERSON, "personId": NewId(Id.CHILD)},
    ),
    Mutation(
        "circleMember.create",
        MEMBERS,
        NewId(Id.RELATIVE_MEMBER),
        {**NEW_PERSON, "personId": NewId(Id.OWNER)},
    ),
    Mutation("circleMember.update", OWNER, Id.CHILD_MEMBER, {"guardianId": Id.PARTNER}),
    Mutation("circleMember.update", OWNER, Id.RELATIVE_MEMBER, {"color": "orange"}),
    Mutation("circleMember.delete", OWNER, Id.CHILD_MEMBER),
    Mutation("receivedInvite.update", OWNER, Id.RECEIVED_INVITE, {"status": "declined"}),
    # Calendars
    Mutation(
        "calendarSource.create", MEMBERS, NewId(Id.FEED_SOURCE), SHARED | EVENT_PEOPLE | NEW_SOURCE
    ),
    Mutation("calendarSource.update", OWNER, Id.FEED_SOURCE, SHARED | EVENT_PEOPLE),
    Mutation("calendarSource.delete", OWNER, Id.FEED_SOURCE),
    Mutation("calendarConnection.update", OWNER, Id.FEED_SOURCE, {"url": "https://example.org/a"}),
    Mutation("hiddenSource.create", MEMBERS, NewId(Id.HIDDEN_SOURCE), {"sourceId": Id.FEED_SOURCE}),
    Mutation("hiddenSource.delete", OWNER, Id.HIDDEN_SOURCE),
    Mutation(
        "overlapDismissal.create", CALLER, NewId(Id.DISMISSAL), {"key": "c", "expiresAt": TOMORROW}
    ),
    Mutation("overlapDismissal.delete", OWNER, Id.DISMISSAL),
    Mutation("event.create", MEMBERS, NewId(Id.EVENT), {**NEW_EVENT, "sourceId": Id.MANUAL_SOURCE}),
    Mutation("event.create", OWNER, NewId(Id.EVENT), {**NEW_EVENT, "sourceId": Id.PRIVATE_SOURCE}),
    Mutation("event.update", MEMBERS, Id.EVENT, {"title": "Renamed", **EVENT_PEOPLE}),
    Mutation("event.update", OWNER, Id.EVENT, {"sourceId": Id.PARTNER_SOURCE}),
    Mutation("event.delete", MEMBERS, Id.EVENT),
    Mutation("event.delete", OWNER, Id.PRIVATE_EVENT),
    # Tasks
    Mutation("task.create", MEMBERS, NewId(Id.TASK), SHARED | NEW_TASK),
    Mutation("task.create", OWNER, NewId(Id.PRIVATE_TASK), {"scopeId": Id.OWNER, **NEW_TASK}),
    Mutation("task.update", MEMBERS, Id.TASK, SHARED | ASSIGNEE),
    Mutation("task.update", OWNER, Id.TASK, PRIVATE),
    Mutation("task.update", OWNER, Id.PRIVATE_TASK, SHARED),
    Mutation("task.delete", MEMBERS, Id.TASK),
    # Checklists
    Mutation(
        "checklist.create",
        MEMBERS,
        NewId(Id.CHECKLIST),
        {**SHARED, "title": "Recital", "eventId": Id.EVENT},
        ignored_fields=("values.eventId",),
    ),
    Mutation("checklist.update", MEMBERS, Id.CHECKLIST, {**SHARED, "title": "Renamed"}),
    Mutation("checklist.update", OWNER, Id.CHECKLIST, PRIVATE),
    Mutation("checklist.delete", OWNER, Id.CHECKLIST),
    Mutation(
        "checklistItem.create", MEMBERS, NewId(Id.ITEM), {**NEW_ITEM, "checklistId": Id.CHECKLIST}
    ),
    Mutation("checklistItem.update", MEMBERS, Id.ITEM, ASSIGNEE),
    Mutation("checklistItem.delete", MEMBERS, Id.ITEM),
    # Carpools
    Mutation("carpool.create", MEMBERS, NewId(Id.CARPOOL), {**NEW_CARPOOL, "eventId": Id.EVENT}),
    Mutation(
        "carpool.create", OWNER, NewId(Id.SERIES), {**NEW_CARPOOL, "eventId": Id.PRIVATE_EVENT}
    ),
    Mutation("carpool.update", OWNER, Id.CARPOOL, RIDE_PEOPLE),
    Mutation("carpool.delete", OWNER, Id.CARPOOL),
    Mutation("leg.update", OWNER, Id.LEG, {"pickupText": "Library"}),
    Mutation("carpoolSeries.update", OWNER, Id.SERIES, RIDE_PEOPLE),
    Mutation("carpoolSeries.delete", OWNER, Id.SERIES),
    # Care
    Mutation("medicationRefill.create", MEMBERS, NewId(Id.REFILL), NEW_REFILL),
    Mutation("medicationRefill.update", MEMBERS, Id.REFILL, SHARED | REFILL_PEOPLE),
    Mutation("medicationRefill.update", OWNER, Id.REFILL, PRIVATE),
    Mutation("medicationRefill.delete", MEMBERS, Id.REFILL),
    Mutation("careShuttle.create", MEMBERS, NewId(Id.SHUTTLE), NEW_SHUTTLE),
    Mutation("careShuttle.update", MEMBERS, Id.SHUTTLE, SHUTTLE_PEOPLE),
    Mutation("careShuttle.delete", MEMBERS, Id.SHUTTLE),
]
